import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useUnreadCount} from '../../../hooks/chatQueries';

export function MessagesButton() {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={MessageCircle}
      accessibilityLabel={t('messages')}
      count={useUnreadCount()}
      onPress={() => navigation.navigate('Tabs', {screen: 'Coach'})}
    />
  );
}
