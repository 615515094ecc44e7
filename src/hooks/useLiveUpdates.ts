import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {openSocket} from '../api/socket';
import {useServices} from '../native/services';
import {useIsOnline} from './useIsOnline';

/** The topics that the server announces. A query's topic is the first element of its key. */
const LIVE_TOPICS = [
  'catalogue',
  'chat',
  'editorContent',
  'entitlement',
  'feed',
  'inbox',
  'members',
  'moderation',
  'postingStatus',
  'profile',
  'programme',
  'progress',
];

/** Refetches the queries that the server reports as changed, while `userId` is signed in. */
export function useLiveUpdates(userId: string | undefined): void {
  const {apiUrl} = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!userId || !isOnline) {
      return;
    }
    return openSocket(apiUrl, {
      // The server does not replay the events that a closed socket missed.
      onConnect: () =>
        LIVE_TOPICS.forEach(topic =>
          queryClient.invalidateQueries(
            {queryKey: [topic]},
            {
              cancelRefetch: false,
            },
          ),
        ),
      onChange: topic => queryClient.invalidateQueries({queryKey: [topic]}),
    });
  }, [apiUrl, isOnline, queryClient, userId]);
}
