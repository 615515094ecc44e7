import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../Button';
import {NextPageButton, type PagedQuery} from '../NextPageButton';
import {Text} from '../Text';

export function FeedFooter({paging}: {paging: PagedQuery}) {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  if (paging.hasNextPage) {
    return <NextPageButton query={paging} label={t('feed.showOlder')} />;
  }
  return (
    <View className="items-center gap-1 pt-2">
      <Text variant="label" weight="medium" className="text-center">
        {t('feed.end')}
      </Text>
      <Button
        isSmall
        variant="text"
        label={t('guidelines.title')}
        onPress={() => navigation.navigate('CommunityGuidelines')}
      />
    </View>
  );
}
