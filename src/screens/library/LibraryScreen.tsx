import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {TileGrid} from '../../components/TileGrid';
import {useCatalogueQuery} from '../../hooks/contentQueries';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import type {LibraryStackParamList} from '../../navigation/LibraryNavigator';
import {DISCIPLINE_IDS} from '../../utils/content';
import {countVideos} from '../../utils/videoFilters';
import {DisciplineTile} from './components/DisciplineTile';
import {SearchButton} from './components/SearchButton';

export function LibraryScreen({
  navigation,
}: NativeStackScreenProps<LibraryStackParamList, 'LibraryRoot'>) {
  const {t} = useTranslation('library');
  const catalogueQuery = useCatalogueQuery();
  const refresh = useManualRefresh(catalogueQuery.refetch);
  const {data: items} = catalogueQuery;
  const videoCounts = useMemo(() => items && countVideos(items), [items]);

  const subtitle = videoCounts
    ? t('subtitle', {
        videos: t('videoCount', {count: videoCounts.total}),
        count: DISCIPLINE_IDS.length,
      })
    : t('subtitleWithoutCount');
  return (
    <ScrollScreen background="gradient" {...refresh}>
      <ScreenHeader title={t('title')} subtitle={subtitle} />
      <StaleDataBanner
        query={catalogueQuery}
        offlineMessage={t('offlineBanner')}
      />
      <SearchButton onPress={() => navigation.navigate('VideoList', {})} />
      <TileGrid columnCount={2} gap={12}>
        {DISCIPLINE_IDS.map(disciplineId => (
          <DisciplineTile
            key={disciplineId}
            disciplineId={disciplineId}
            videoCount={
              videoCounts && (videoCounts.byDiscipline[disciplineId] ?? 0)
            }
            onPress={() => navigation.navigate('VideoList', {disciplineId})}
          />
        ))}
      </TileGrid>
    </ScrollScreen>
  );
}
