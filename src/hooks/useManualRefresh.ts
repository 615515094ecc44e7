import {onlineManager} from '@tanstack/react-query';
import {useState} from 'react';

/** Pull-to-refresh state that ignores background refetches. Spread it on a list or `ScrollScreen`. */
export function useManualRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh(): Promise<void> {
    // Offline, a refetch is paused and would keep the spinner on screen.
    if (onlineManager.isOnline()) {
      setRefreshing(true);
      await refetch();
      setRefreshing(false);
    }
  }
  return {refreshing, onRefresh};
}
