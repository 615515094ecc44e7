import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

/** Feeds connectivity and foreground changes to TanStack Query. Returns the unsubscribe function. */
export function subscribeToDeviceState(): () => void {
  // The default reachability check polls a Google address.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // isConnected is null while the state is unknown, which must not count as offline.
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({isConnected}) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', status => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') {
      // iOS delivers no connectivity events to an app in the background.
      NetInfo.refresh();
    }
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
