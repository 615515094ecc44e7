import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {ItemReference} from '../api/community';
import {
  fetchModerationQueue,
  fetchSuspendedMembers,
  liftSuspension,
  type ModerationQueue,
  removeItem,
  restoreItem,
  suspendMember,
} from '../api/moderation';
import {communityKeys, evictItem} from '../query/communityCache';

const moderationKeys = {
  all: ['moderation'],
  queue: ['moderation', 'queue'],
  suspendedMembers: ['moderation', 'suspendedMembers'],
} as const;

function refetchModeration(client: QueryClient): Promise<void> {
  return client.invalidateQueries({queryKey: moderationKeys.all});
}

function dequeueItem(client: QueryClient, itemId: string): void {
  client.setQueryData<ModerationQueue>(moderationKeys.queue, queue =>
    queue?.items.some(({id}) => id === itemId)
      ? {
          items: queue.items.filter(({id}) => id !== itemId),
          totalCount: queue.totalCount - 1,
        }
      : queue,
  );
  refetchModeration(client);
}

export function useModerationQueueQuery() {
  return useQuery({
    queryKey: moderationKeys.queue,
    queryFn: fetchModerationQueue,
  });
}

export function useRestoreItem(item: ItemReference) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => restoreItem(item),
    onSuccess: () => {
      dequeueItem(client, item.id);
      client.invalidateQueries({queryKey: communityKeys.live});
    },
  });
}

export function useRemoveItem(item: ItemReference) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => removeItem(item),
    onSuccess: () => {
      dequeueItem(client, item.id);
      evictItem(client, item);
    },
  });
}

export function useSuspendedMembersQuery() {
  return useQuery({
    queryKey: moderationKeys.suspendedMembers,
    queryFn: fetchSuspendedMembers,
  });
}

export function useSuspendMember() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: suspendMember,
    onSuccess: () => refetchModeration(client),
  });
}

export function useLiftSuspension() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: liftSuspension,
    onSuccess: () => refetchModeration(client),
  });
}
