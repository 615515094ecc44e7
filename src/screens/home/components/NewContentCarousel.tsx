import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useCatalogueQuery} from '../../../hooks/contentQueries';
import {useLocalDate} from '../../../hooks/useLocalDate';
import {selectNewContent} from '../../../utils/contentSelection';
import {NewContentCard} from './NewContentCard';

const MAX_CARD_COUNT = 12;

export function NewContentCarousel() {
  const {t} = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const {data: items = []} = useCatalogueQuery();
  // Items also leave the carousel while the catalogue is unchanged.
  useLocalDate();

  const newItems = selectNewContent(items).slice(0, MAX_CARD_COUNT);
  if (newItems.length === 0) {
    return null;
  }
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between pl-1">
        <Text variant="heading" className="max-w-full">
          {t('newContent.title')}
        </Text>
        <Button
          isSmall
          variant="text"
          label={t('common:actions.seeAll')}
          accessibilityLabel={t('newContent.seeAll')}
          onPress={() => navigation.navigate('NewContent')}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        // The margins extend it to the screen's edges, and leave room for the cards' shadows.
        style={{marginHorizontal: -16, marginBottom: -12}}
        contentContainerStyle={{gap: 12, padding: 16, paddingTop: 4}}>
        {newItems.map(item => (
          <NewContentCard key={item.id} item={item} />
        ))}
      </ScrollView>
    </View>
  );
}
