import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {
  answerFollowUp,
  answerLevelOffer,
  type CareState,
  fetchGentlerAlternative,
  fetchProgramme,
  type FollowUpAnswer,
  type LevelDecision,
  markResolutionsSeen,
  type Programme,
  setSessionSkipped,
  swapSession,
} from '../api/programme';
import {applyCareChanges, programmeKeys} from '../query/programmeCache';
import {addSessionLog} from '../utils/programme';
import {showErrorToast} from '../utils/toast';
import {profileKeys} from './profileQueries';
import {usePendingSessionLogs} from './sessionLogQueries';
import {useOutboxEntries} from './useOutbox';

/** The current week, including the sessions and reports that are still in the outbox. */
export function useProgrammeQuery() {
  const pendingLogs = usePendingSessionLogs();
  const hasPendingUnwellReport = useOutboxEntries('reportUnwell').length > 0;
  const addPendingWrites = useCallback(
    (programme: Programme): Programme => ({
      ...pendingLogs.reduce(addSessionLog, programme),
      care: hasPendingUnwellReport
        ? {...programme.care, doctorFirstReason: 'unwell'}
        : programme.care,
    }),
    [pendingLogs, hasPendingUnwellReport],
  );
  return useQuery({
    queryKey: programmeKeys.current,
    queryFn: () => fetchProgramme(),
    select: addPendingWrites,
    meta: {persist: true},
  });
}

export function usePastWeekQuery(weekStart: string | null) {
  return useQuery({
    queryKey: programmeKeys.week(weekStart),
    queryFn: weekStart ? () => fetchProgramme(weekStart) : skipToken,
  });
}

export function useGentlerAlternativeQuery(
  contentId: string,
  plannedSessionId?: string,
) {
  return useQuery({
    queryKey: programmeKeys.gentlerAlternative(contentId, plannedSessionId),
    queryFn: () => fetchGentlerAlternative(contentId, plannedSessionId),
    gcTime: 0,
  });
}

/**
 * A write whose response is the current week. `onSaved` runs even if the new week unmounts the
 * caller. A refusal means that the cached week is stale.
 */
function useProgrammeMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Programme>,
  onSaved: (variables: Variables) => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(programme, variables) {
      await queryClient.cancelQueries({queryKey: programmeKeys.current});
      queryClient.setQueryData(programmeKeys.current, programme);
      onSaved(variables);
    },
    onError(error) {
      showErrorToast(error);
      queryClient.invalidateQueries({queryKey: programmeKeys.all});
    },
  });
}

export function useSetSessionSkipped(
  sessionId: string,
  onSaved: (isSkipped: boolean) => void,
) {
  return useProgrammeMutation(
    isSkipped => setSessionSkipped(sessionId, isSkipped),
    onSaved,
  );
}

export function useSwapSession(
  sessionId: string,
  onSaved: (contentId: string) => void,
) {
  return useProgrammeMutation(
    contentId => swapSession(sessionId, contentId),
    onSaved,
  );
}

export function useAnswerLevelOffer(
  onSaved: (decision: LevelDecision) => void,
) {
  const queryClient = useQueryClient();
  return useProgrammeMutation(answerLevelOffer, decision => {
    queryClient.invalidateQueries({queryKey: profileKeys.all});
    onSaved(decision);
  });
}

/** A write that answers or dismisses the part of the care state named `key`. */
function useCareMutation<Variables>(
  key: keyof Pick<CareState, 'followUpQuestion' | 'coachFollowUp'>,
  mutationFn: (variables: Variables) => Promise<void>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => applyCareChanges(queryClient, {[key]: null}),
    onError: showErrorToast,
  });
}

export function useAnswerFollowUp() {
  return useCareMutation(
    'followUpQuestion',
    ({flagId, answer}: {flagId: string; answer: FollowUpAnswer}) =>
      answerFollowUp(flagId, answer),
  );
}

export function useDismissCoachFollowUp() {
  return useCareMutation<void>('coachFollowUp', markResolutionsSeen);
}
