import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import type {Message} from '../api/chat';
import {useMarkMessagesRead} from './chatQueries';
import {useAnnouncement} from './useAnnouncement';
import {useIsOnline} from './useIsOnline';

/** Once an unread `lastReceivedMessage` is on screen, announces it and reports the thread as read. */
export function useReadReceipts(lastReceivedMessage?: Message): void {
  const {t} = useTranslation('chat');
  const {mutate: markMessagesRead} = useMarkMessagesRead();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isOnline = useIsOnline();
  const canReport = isScreenFocused && isAppActive && isOnline;
  const unreadMessage =
    canReport && lastReceivedMessage?.readAt === null
      ? lastReceivedMessage
      : null;

  useAnnouncement(unreadMessage && t('newMessage', {text: unreadMessage.text}));
  useEffect(() => {
    if (unreadMessage) {
      markMessagesRead(unreadMessage);
    }
  }, [unreadMessage, markMessagesRead]);
}
