import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {Text} from '../../components/Text';
import {useCatalogueQuery} from '../../hooks/contentQueries';
import {useManualRefresh} from '../../hooks/useManualRefresh';
import {useAppSelector} from '../../store/store';
import {AvailableToolCard} from './components/AvailableToolCard';
import {DownloadedToolCard} from './components/DownloadedToolCard';

export function ToolsScreen() {
  const {t} = useTranslation('spaces');
  const catalogueQuery = useCatalogueQuery();
  const refresh = useManualRefresh(catalogueQuery.refetch);
  const downloadsById = useAppSelector(state => state.downloads);

  const downloads = Object.values(downloadsById).filter(
    download => download !== undefined,
  );
  const availableTools = catalogueQuery.data?.filter(
    item => item.kind === 'tool' && !downloadsById[item.id],
  );
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('tools.title')} />}
      {...refresh}>
      <StaleDataBanner
        query={catalogueQuery}
        offlineMessage={t('tools.offlineBanner')}
      />
      {downloads.length > 0 && (
        <Text role="heading" variant="subheading" className="px-1">
          {t('tools.downloadedSection')}
        </Text>
      )}
      {downloads.map(download => (
        <DownloadedToolCard key={download.contentId} download={download} />
      ))}
      {Boolean(availableTools?.length) && (
        <Text role="heading" variant="subheading" className="px-1">
          {t('tools.availableSection')}
        </Text>
      )}
      {availableTools?.map(tool => (
        <AvailableToolCard key={tool.id} tool={tool} />
      ))}
      {availableTools?.length === 0 && downloads.length === 0 && (
        <EmptyState
          scene="emptySearch"
          title={t('tools.emptyTitle')}
          message={t('emptyMessage')}
        />
      )}
      {!availableTools && (
        <QueryFallback
          query={catalogueQuery}
          errorTitle={t('tools.loadError')}
        />
      )}
    </ScrollScreen>
  );
}
