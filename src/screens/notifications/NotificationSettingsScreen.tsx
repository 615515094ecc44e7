import {useTranslation} from 'react-i18next';
import {NavigationHeader} from '../../components/NavigationHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {useHasNotificationPermission} from '../../hooks/notificationQueries';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {EmailSettings} from './components/EmailSettings';
import {PermissionNotice} from './components/PermissionNotice';
import {ReminderSettings} from './components/ReminderSettings';

export function NotificationSettingsScreen() {
  const {t} = useTranslation('notifications');
  const isMember = useCurrentUser().role === 'member';
  const hasPermission = useHasNotificationPermission();
  return (
    <ScrollScreen header={<NavigationHeader title={t('title')} />}>
      {hasPermission !== undefined && (
        <PermissionNotice hasPermission={hasPermission} />
      )}
      {isMember && hasPermission && <ReminderSettings />}
      {isMember && (
        <>
          <Text variant="heading" className="px-1 pt-2">
            {t('email.heading')}
          </Text>
          <EmailSettings />
        </>
      )}
    </ScrollScreen>
  );
}
