import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  dismissMessages,
  editMemberProgramme,
  fetchInboxCounts,
  fetchMember,
  fetchMemberProgramme,
  fetchOpenFlags,
  fetchWaitingThreads,
  type ProgrammeEdit,
  resolveFlag,
  searchMembers,
  searchSafeVideos,
} from '../api/coach';
import {chatKeys} from '../query/chatCache';
import {cursorPagination, selectPageItems} from '../query/pagination';
import {useSearchPlaceholder} from './useSearchPlaceholder';

// Socket events stop while Redis is down.
const INBOX_REFETCH_INTERVAL_MS = 30_000;

const coachKeys = {
  inbox: ['inbox'],
  inboxCounts: ['inbox', 'counts'],
  openFlags: ['inbox', 'flags'],
  waitingThreads: ['inbox', 'threads'],
  members: ['members'],
  memberSearch: (search: string) => ['members', 'search', search],
  member: (memberId: string) => ['members', memberId],
  programme: (memberId: string) => ['members', memberId, 'programme'],
  safeVideos: (memberId: string, search: string) => [
    'members',
    memberId,
    'safeVideos',
    search,
  ],
} as const;

export function useInboxCountsQuery() {
  return useQuery({
    queryKey: coachKeys.inboxCounts,
    queryFn: fetchInboxCounts,
    refetchInterval: INBOX_REFETCH_INTERVAL_MS,
  });
}

export function useInboxCount(): number | undefined {
  const {data: counts} = useInboxCountsQuery();
  return counts && counts.flagCount + counts.waitingCount;
}

/** The inbox's lists stay current only while their screen is focused. */
function useInboxListOptions() {
  return {
    ...cursorPagination,
    staleTime: 0,
    refetchInterval: INBOX_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  };
}

export function useOpenFlagsQuery() {
  return useInfiniteQuery({
    ...useInboxListOptions(),
    queryKey: coachKeys.openFlags,
    queryFn: ({pageParam}) => fetchOpenFlags(pageParam),
    select: selectPageItems,
  });
}

export function useWaitingThreadsQuery() {
  return useInfiniteQuery({
    ...useInboxListOptions(),
    queryKey: coachKeys.waitingThreads,
    queryFn: ({pageParam}) => fetchWaitingThreads(pageParam),
    select: selectPageItems,
  });
}

export function useRefetchInbox(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey: coachKeys.inbox});
}

export function useDismissMessages() {
  const queryClient = useQueryClient();
  const refetchInbox = useRefetchInbox();
  return useMutation({
    mutationFn: dismissMessages,
    onSuccess: (_result, {threadId}) =>
      Promise.all([
        queryClient.invalidateQueries({queryKey: chatKeys.thread(threadId)}),
        refetchInbox(),
      ]),
  });
}

export function useMemberSearchQuery(search: string) {
  const placeholderData = useSearchPlaceholder();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: coachKeys.memberSearch(search),
    queryFn: ({pageParam}) => searchMembers(search, pageParam),
    select: selectPageItems,
    placeholderData,
    gcTime: 0,
  });
}

export function useMemberQuery(memberId: string) {
  return useQuery({
    queryKey: coachKeys.member(memberId),
    queryFn: () => fetchMember(memberId),
    staleTime: 0,
  });
}

export function useRefetchMember(memberId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({queryKey: coachKeys.member(memberId)});
}

export function useResolveFlag(flagId: string) {
  const queryClient = useQueryClient();
  const refetchInbox = useRefetchInbox();
  return useMutation({
    mutationFn: (note: string) => resolveFlag(flagId, note),
    onSuccess() {
      queryClient.invalidateQueries({queryKey: coachKeys.members});
      queryClient.invalidateQueries({queryKey: chatKeys.all});
      refetchInbox();
    },
  });
}

export function useMemberProgrammeQuery(memberId: string) {
  return useQuery({
    queryKey: coachKeys.programme(memberId),
    queryFn: () => fetchMemberProgramme(memberId),
    staleTime: 0,
  });
}

export function useEditMemberProgramme(memberId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (edit: ProgrammeEdit) => editMemberProgramme(memberId, edit),
    onSuccess: programme =>
      queryClient.setQueryData(coachKeys.programme(memberId), programme),
  });
}

export function useSafeVideosQuery(memberId: string, search: string) {
  const placeholderData = useSearchPlaceholder();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: coachKeys.safeVideos(memberId, search),
    queryFn: ({pageParam}) => searchSafeVideos(memberId, search, pageParam),
    select: selectPageItems,
    placeholderData,
    gcTime: 0,
  });
}
