import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {SettingsRow} from '../../../components/SettingsRow';
import {useHasNotificationPermission} from '../../../hooks/notificationQueries';

export function NotificationsRow() {
  const {t} = useTranslation('notifications');
  const {navigate} = useNavigation();
  const hasPermission = useHasNotificationPermission();
  return (
    <SettingsRow
      icon={Bell}
      label={t('title')}
      value={t(hasPermission ? 'on' : 'off')}
      onPress={() => navigate('NotificationSettings')}
    />
  );
}
