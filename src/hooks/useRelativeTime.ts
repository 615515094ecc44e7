import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const UPDATE_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, UPDATE_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** `formatTime(time)`, recomputed each minute and when the app returns to the foreground. */
export function useRelativeTime(
  time: string,
  formatTime: (time: string) => string,
): string {
  return useSyncExternalStore(subscribeToClock, () => formatTime(time));
}
