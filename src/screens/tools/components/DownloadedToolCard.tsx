import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {Button} from '../../../components/Button';
import {useShareDownloadMutation} from '../../../hooks/downloadQueries';
import type {Download} from '../../../store/downloadsSlice';
import {formatContentLength} from '../../../utils/contentDetails';
import {joinDetails} from '../../../utils/format';
import {ToolCard} from './ToolCard';
import {ToolStatus} from './ToolStatus';

export function DownloadedToolCard({download}: {download: Download}) {
  const {t} = useTranslation('spaces', {keyPrefix: 'tools'});
  const navigation = useNavigation();
  const shareMutation = useShareDownloadMutation(download);
  const {contentId, title} = download;
  return (
    <ToolCard
      title={title}
      details={
        <ToolStatus
          icon={CircleCheck}
          color="success"
          label={joinDetails(t('downloaded'), formatContentLength(download))}
        />
      }>
      <AdaptiveRow>
        <Button
          icon={FileText}
          label={t('open')}
          accessibilityLabel={t('actionLabel', {action: t('open'), title})}
          onPress={() => navigation.navigate('Tool', {contentId})}
        />
        <Button
          variant="soft"
          icon={Share}
          label={t('share')}
          accessibilityLabel={t('actionLabel', {action: t('share'), title})}
          onPress={shareMutation.mutate}
        />
      </AdaptiveRow>
    </ToolCard>
  );
}
