import {useNavigation} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import dayjs from 'dayjs';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/IconButton';
import {ScreenTitle} from '../../../components/ScreenTitle';
import {Text} from '../../../components/Text';
import {useUnreadCount} from '../../../hooks/chatQueries';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {getFirstName} from '../../../utils/text';

function getPartOfDay() {
  const hour = dayjs().hour();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {displayName} = useCurrentUser();
  const unreadCount = useUnreadCount();
  const partOfDay = useSyncExternalStore(focusManager.subscribe, getPartOfDay);
  const greeting = t(`greeting.${partOfDay}`);
  const firstName = getFirstName(displayName);
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full pl-1">
        <Text aria-hidden variant="label" maxScale={1.4}>
          {greeting}
        </Text>
        <ScreenTitle variant="title" aria-label={`${greeting} ${firstName}`}>
          {firstName}
        </ScreenTitle>
      </View>
      <View className="flex-row gap-2.5">
        <IconButton
          icon={MessageCircle}
          accessibilityLabel={t('messages')}
          count={unreadCount}
          onPress={() => navigation.navigate('Tabs', {screen: 'Coach'})}
        />
        <Pressable
          role="button"
          aria-label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
          className="rounded-full active:opacity-70">
          <Avatar name={displayName} size={48} hasRing />
        </Pressable>
      </View>
    </View>
  );
}
