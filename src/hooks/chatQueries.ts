import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {User} from '../api/auth';
import {fetchMessages, fetchThread, markMessagesRead} from '../api/chat';
import {chatKeys} from '../query/chatCache';
import {cursorPagination, selectPageItems} from '../query/pagination';
import {useCurrentUser} from './useCurrentUser';

/** A member's phone stores their own thread. A coach's phone stores nobody's. */
function createThreadMeta(threadId: string, user: User) {
  return {persist: threadId === user.threadId};
}

function createThreadOptions(threadId: string, user: User) {
  return queryOptions({
    queryKey: chatKeys.thread(threadId),
    queryFn: () => fetchThread(threadId),
    meta: createThreadMeta(threadId, user),
  });
}

export function useOwnThreadId(): string {
  const {threadId} = useCurrentUser();
  if (!threadId) {
    throw new Error('useOwnThreadId must be called for a member');
  }
  return threadId;
}

export function useThreadQuery(threadId: string) {
  return useQuery(createThreadOptions(threadId, useCurrentUser()));
}

/** The number of coach messages that the signed-in member has not read. */
export function useUnreadCount(): number {
  const {data: unreadCount = 0} = useQuery({
    ...createThreadOptions(useOwnThreadId(), useCurrentUser()),
    select: thread => thread.unreadCount,
  });
  return unreadCount;
}

/** The thread's messages, newest first. */
export function useMessagesQuery(threadId: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: chatKeys.messages(threadId),
    queryFn: ({pageParam}) => fetchMessages(threadId, pageParam),
    select: selectPageItems,
    meta: createThreadMeta(threadId, useCurrentUser()),
  });
}

export function useMarkMessagesRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markMessagesRead,
    onSuccess: (_result, {threadId}) =>
      queryClient.invalidateQueries({queryKey: chatKeys.thread(threadId)}),
  });
}
