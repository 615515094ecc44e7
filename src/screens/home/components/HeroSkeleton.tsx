import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton} from '../../../components/Skeleton';

export function HeroSkeleton() {
  const {t} = useTranslation('programme');
  return (
    <Skeleton label={t('loading')}>
      <Card padding="none">
        <View className="aspect-video w-full rounded-t-card bg-border" />
        <View className="gap-2.5 p-4">
          <View className="h-3.5 w-5/12 rounded-full bg-border" />
          <View className="h-5 w-8/12 rounded-full bg-border" />
          <View className="h-3.5 w-4/12 rounded-full bg-border" />
        </View>
      </Card>
    </Skeleton>
  );
}
