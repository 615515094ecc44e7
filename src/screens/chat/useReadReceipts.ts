import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import type {Message} from '../../api/chat';
import {useMarkMessagesRead} from '../../hooks/chatQueries';
import {useIsOnline} from '../../hooks/useIsOnline';

/** Reports the messages up to `lastReceivedMessage` as read, once they are on screen. */
export function useReadReceipts(lastReceivedMessage?: Message): void {
  const {mutate: markMessagesRead} = useMarkMessagesRead();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isOnline = useIsOnline();
  const canReport = isScreenFocused && isAppActive && isOnline;

  useEffect(() => {
    if (canReport && lastReceivedMessage?.readAt === null) {
      markMessagesRead(lastReceivedMessage);
    }
  }, [canReport, lastReceivedMessage, markMessagesRead]);
}
