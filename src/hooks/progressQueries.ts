import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {fetchPastSessions, fetchProgress} from '../api/progress';
import {cursorPagination, selectPageItems} from '../query/pagination';

export const progressKeys = {
  all: ['progress'],
  summary: (memberId?: string) =>
    memberId ? ['members', memberId, 'progress'] : ['progress', 'summary'],
  history: (memberId?: string) =>
    memberId ? ['members', memberId, 'history'] : ['progress', 'history'],
} as const;

/** The current member's progress or, for a coach, that of `memberId`, which is never stored. */
export function useProgressQuery(memberId?: string) {
  return useQuery({
    queryKey: progressKeys.summary(memberId),
    queryFn: () => fetchProgress(memberId),
    meta: {persist: memberId === undefined},
  });
}

export function usePastSessionsQuery(memberId?: string) {
  return useInfiniteQuery({
    queryKey: progressKeys.history(memberId),
    queryFn: ({pageParam}) => fetchPastSessions(pageParam, memberId),
    ...cursorPagination,
    select: selectPageItems,
    meta: {persist: memberId === undefined},
  });
}
