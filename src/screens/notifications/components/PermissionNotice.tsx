import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {useRequestNotificationPermission} from '../../../hooks/notificationQueries';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useServices} from '../../../native/services';

export function PermissionNotice({hasPermission}: {hasPermission: boolean}) {
  const {t} = useTranslation('notifications');
  const {notificationScheduler} = useServices();
  const messageKey =
    useCurrentUser().role === 'member' ? 'memberMessage' : 'coachMessage';
  const permissionRequest = useRequestNotificationPermission();

  if (hasPermission) {
    return (
      <NoticeBanner
        icon={Bell}
        title={t('enabled.title')}
        message={t(`enabled.${messageKey}`)}
      />
    );
  }
  // After a refusal the system shows no prompt, so only its settings can grant the permission.
  const isDenied = permissionRequest.data === false;
  return (
    <NoticeBanner
      tone="warning"
      icon={BellOff}
      title={t('disabled.title')}
      message={t(
        isDenied ? 'disabled.deniedMessage' : `disabled.${messageKey}`,
      )}>
      <Button
        isSmall
        label={t(isDenied ? 'disabled.openSettings' : 'prompt.allow')}
        onPress={
          isDenied
            ? () => notificationScheduler.openSettings()
            : permissionRequest.mutate
        }
      />
    </NoticeBanner>
  );
}
