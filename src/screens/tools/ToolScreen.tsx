import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {UnavailableContent} from '../../components/UnavailableContent';
import {useCatalogueItem} from '../../hooks/contentQueries';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/store';
import {AvailableToolCard} from './components/AvailableToolCard';
import {ToolViewer} from './components/ToolViewer';

/** Shows a tool, after downloading it if it is not on the phone. */
export function ToolScreen({route}: RootScreenProps<'Tool'>) {
  const {contentId} = route.params;
  const {t} = useTranslation(['spaces', 'common']);
  const tool = useCatalogueItem(contentId);
  const isOnline = useIsOnline();
  const download = useAppSelector(state => state.downloads[contentId]);

  if (download) {
    return <ToolViewer key={download.mediaVersion} download={download} />;
  }
  return (
    <ScrollScreen header={<NavigationHeader title={t('tools.title')} />}>
      {!tool && <UnavailableContent />}
      {tool && isOnline && <AvailableToolCard isAutomatic tool={tool} />}
      {tool && !isOnline && (
        <Card>
          <EmptyState
            scene="offline"
            title={t('common:offline.title')}
            message={t('tools.offlineMessage', {title: tool.title})}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}
