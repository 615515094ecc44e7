import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentItem} from '../../../api/content';
import {hasErrorCode} from '../../../api/errors';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {LinearProgress} from '../../../components/LinearProgress';
import {Text} from '../../../components/Text';
import {useDownloadToolMutation} from '../../../hooks/downloadQueries';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useOpenContent} from '../../../hooks/useOpenContent';
import {getErrorMessage} from '../../../utils/errorMessages';
import {showToast} from '../../../utils/toast';
import {ToolCard} from './ToolCard';
import {ToolStatus} from './ToolStatus';

interface AvailableToolCardProps {
  tool: ContentItem;
  /** Starts the download without a tap, and leaves the result for the viewer to show. */
  isAutomatic?: boolean;
}

export function AvailableToolCard({
  tool,
  isAutomatic = false,
}: AvailableToolCardProps) {
  const {t} = useTranslation(['spaces', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {isLocked, openContent} = useOpenContent();
  const {mutateAsync, isPending, error, progress} = useDownloadToolMutation(
    tool.id,
  );
  const {title} = tool;

  async function startDownload(): Promise<void> {
    try {
      await mutateAsync();
      if (!isAutomatic) {
        showToast(t('tools.downloadSuccess', {title}));
      }
    } catch (downloadError) {
      if (hasErrorCode(downloadError, 'entitlement_required')) {
        navigation.navigate('Paywall', {contentId: tool.id});
      }
    }
  }

  const startAutomaticDownload = useEffectEvent(startDownload);
  useEffect(() => {
    if (isAutomatic) {
      startAutomaticDownload();
    }
  }, [isAutomatic]);

  function getAction() {
    if (isLocked(tool)) {
      const onPress = () => openContent(tool);
      return {label: t('tools.unlock'), icon: Lock, onPress};
    }
    return error
      ? {
          label: t('common:actions.retry'),
          icon: RefreshCw,
          onPress: startDownload,
        }
      : {label: t('tools.download'), icon: Download, onPress: startDownload};
  }

  if (!isOnline) {
    return (
      <ToolCard
        title={title}
        details={
          <ToolStatus
            icon={CloudOff}
            color="textSecondary"
            label={t('tools.connectToDownload')}
          />
        }
      />
    );
  }
  const action = getAction();
  const isRefused =
    hasErrorCode(error, 'not_found') ||
    hasErrorCode(error, 'entitlement_required');
  return (
    <ToolCard
      title={title}
      details={
        <Text variant="label" color="textSecondary">
          {tool.summary}
        </Text>
      }>
      <FieldError
        message={
          error &&
          (isRefused ? getErrorMessage(error) : t('tools.downloadError'))
        }
      />
      {isPending ? (
        <View aria-busy className="min-h-12 justify-center gap-1.5 px-1">
          <Text variant="label" weight="medium" color="primary">
            {t('tools.downloading', {percent: Math.round(progress * 100)})}
          </Text>
          <LinearProgress progress={progress} />
        </View>
      ) : (
        <Button
          isSmall
          variant={isLocked(tool) ? 'soft' : 'primary'}
          accessibilityLabel={t('tools.actionLabel', {
            action: action.label,
            title,
          })}
          {...action}
        />
      )}
    </ToolCard>
  );
}
