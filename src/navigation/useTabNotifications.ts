import {useNavigation} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useHasNotificationPermission} from '../hooks/notificationQueries';
import {useServices} from '../native/services';
import {navigationRef} from './navigators';

const TAB_NAMES = {
  chat: 'Coach',
  inbox: 'Inbox',
  programme: 'Programme',
} as const;

/**
 * Mirrors a tab's count on the app icon, notifies when it rises while that tab is not on screen,
 * and opens the tab of a tapped notification. `count` is undefined until it has loaded.
 */
export function useTabNotifications(
  target: 'chat' | 'inbox',
  count: number | undefined,
): void {
  const {t} = useTranslation('notifications');
  const {notificationScheduler} = useServices();
  const navigation = useNavigation();
  const hasPermission = useHasNotificationPermission();
  const previousCountRef = useRef(count);

  useEffect(() => {
    if (count === undefined) {
      return;
    }
    const hasRisen = count > (previousCountRef.current ?? count);
    previousCountRef.current = count;
    if (!hasPermission) {
      return;
    }
    notificationScheduler.setBadgeCount(count);
    const isTabOnScreen =
      focusManager.isFocused() &&
      navigationRef.getCurrentRoute()?.name === TAB_NAMES[target];
    if (hasRisen && !isTabOnScreen) {
      notificationScheduler.showNotification({
        title: t(`${target}.title`),
        body: t(`${target}.body`),
        target,
      });
    }
  }, [count, hasPermission, notificationScheduler, t, target]);

  useEffect(
    () =>
      notificationScheduler.setTapListener(tappedTarget =>
        navigation.navigate(
          'Tabs',
          {screen: TAB_NAMES[tappedTarget]},
          {pop: true},
        ),
      ),
    [navigation, notificationScheduler],
  );
}
