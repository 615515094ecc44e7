import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {
  useHasNotificationPermission,
  useRequestNotificationPermission,
} from '../../../hooks/notificationQueries';
import {notificationSettingsChanged} from '../../../store/notificationsSlice';
import {useAppDispatch, useAppSelector} from '../../../store/store';

/** Explains notifications before the system asks: a dialog after onboarding, otherwise a card. */
export function NotificationPrompt() {
  const {t} = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const promptStatus = useAppSelector(
    state => state.notifications.promptStatus,
  );
  const hasPermission = useHasNotificationPermission();
  const {mutate: requestPermission} = useRequestNotificationPermission();

  function declinePermission(): void {
    dispatch(notificationSettingsChanged({promptStatus: 'answered'}));
  }

  if (hasPermission !== false || promptStatus === 'answered') {
    return null;
  }
  return promptStatus === 'due' ? (
    <ConfirmDialog
      isVisible
      title={t('prompt.title')}
      message={t('prompt.message')}
      confirmLabel={t('prompt.allow')}
      cancelLabel={t('prompt.decline')}
      onConfirm={requestPermission}
      onCancel={declinePermission}
    />
  ) : (
    <NoticeBanner
      icon={Bell}
      title={t('prompt.title')}
      message={t('prompt.message')}>
      <Button isSmall label={t('prompt.allow')} onPress={requestPermission} />
      <Button
        isSmall
        variant="text"
        label={t('prompt.decline')}
        onPress={declinePermission}
      />
    </NoticeBanner>
  );
}
