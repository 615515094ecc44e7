import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useCatalogueItem} from '../../hooks/contentQueries';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/store';
import {AvailableToolCard} from './components/AvailableToolCard';
import {ToolViewer} from './components/ToolViewer';

/** Shows a tool, after downloading it if it is not on the phone. */
export function ToolScreen({route}: RootScreenProps<'Tool'>) {
  const {contentId} = route.params;
  const {t} = useTranslation(['spaces', 'errors']);
  const tool = useCatalogueItem(contentId);
  const download = useAppSelector(state => state.downloads[contentId]);

  if (download) {
    return <ToolViewer key={download.mediaVersion} download={download} />;
  }
  return (
    <ScrollScreen header={<NavigationHeader title={t('tools.title')} />}>
      <OfflineBanner message={t('tools.offlineBanner')} />
      {tool ? (
        <AvailableToolCard isAutomatic tool={tool} />
      ) : (
        <EmptyState scene="emptySearch" title={t('errors:not_found')} />
      )}
    </ScrollScreen>
  );
}
