import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Skeleton} from '../../../components/Skeleton';

export function SessionSkeleton() {
  const {t} = useTranslation('programme');
  return (
    <Skeleton label={t('detail.loading')}>
      <View className="aspect-video w-full rounded-card bg-border" />
      <View className="gap-3 px-1 pt-2">
        <View className="h-7 w-8/12 rounded-full bg-border" />
        <View className="h-4 w-11/12 rounded-full bg-border" />
        <View className="h-4 w-7/12 rounded-full bg-border" />
      </View>
    </Skeleton>
  );
}
