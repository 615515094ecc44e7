import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {TileGrid} from '../../components/TileGrid';
import {ToolsCard} from '../../components/ToolsCard';
import {useCatalogueQuery} from '../../hooks/contentQueries';
import type {SpacesStackParamList} from '../../navigation/SpacesNavigator';
import {SPACE_IDS} from '../../utils/content';
import {SpaceTile} from './components/SpaceTile';

/** On a narrower screen, the longest word of a space's name does not fit a third of the width. */
const MIN_THREE_COLUMN_WIDTH = 390;

export function SpacesScreen({
  navigation,
}: NativeStackScreenProps<SpacesStackParamList, 'SpacesRoot'>) {
  const {t} = useTranslation('spaces');
  const {width} = useWindowDimensions();
  const catalogueQuery = useCatalogueQuery();
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title={t('title')} subtitle={t('subtitle')} />
      <StaleDataBanner
        query={catalogueQuery}
        offlineMessage={t('offlineBanner')}
      />
      <TileGrid columnCount={width < MIN_THREE_COLUMN_WIDTH ? 2 : 3} gap={8}>
        {SPACE_IDS.map(spaceId => (
          <SpaceTile
            key={spaceId}
            spaceId={spaceId}
            onPress={() => navigation.navigate('Space', {spaceId})}
          />
        ))}
      </TileGrid>
      <ToolsCard />
    </ScrollScreen>
  );
}
