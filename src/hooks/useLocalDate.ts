import {focusManager} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useSyncExternalStore} from 'react';

/** Today's date as YYYY-MM-DD, read again when the app returns to the foreground. */
export function useLocalDate(): string {
  return useSyncExternalStore(focusManager.subscribe, () =>
    dayjs().format('YYYY-MM-DD'),
  );
}
