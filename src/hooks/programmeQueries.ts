import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {
  answerLevelOffer,
  fetchGentlerAlternative,
  fetchProgramme,
  type LevelDecision,
  markResolutionsSeen,
  type Programme,
  setSessionSkipped,
  swapSession,
} from '../api/programme';
import {applyCareChanges, programmeKeys} from '../query/programmeCache';
import {reopensFlag} from '../utils/pain';
import {addSessionLog} from '../utils/programme';
import {showErrorToast} from '../utils/toast';
import {profileKeys} from './profileQueries';
import {usePendingSessionLogs} from './sessionLogQueries';
import {useOutboxEntries} from './useOutbox';

/** The current week, including the sessions, reports and answers that are still in the outbox. */
export function useProgrammeQuery() {
  const pendingLogs = usePendingSessionLogs();
  const hasPendingUnwellReport = useOutboxEntries('reportUnwell').length > 0;
  const pendingAnswers = useOutboxEntries('answerFollowUp');
  const addPendingWrites = useCallback(
    (programme: Programme): Programme => {
      const {doctorFirstReason, followUpQuestion, hasOpenFlag} = programme.care;
      const isAnswered = pendingAnswers.some(
        ({payload}) => payload.flagId === followUpQuestion?.id,
      );
      return {
        ...pendingLogs.reduce(addSessionLog, programme),
        care: {
          ...programme.care,
          doctorFirstReason: hasPendingUnwellReport
            ? 'unwell'
            : doctorFirstReason,
          followUpQuestion: isAnswered ? null : followUpQuestion,
          hasOpenFlag:
            hasOpenFlag ||
            pendingAnswers.some(({payload}) => reopensFlag(payload)),
        },
      };
    },
    [pendingLogs, hasPendingUnwellReport, pendingAnswers],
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

export function useDismissCoachFollowUp() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markResolutionsSeen,
    onSuccess: () => applyCareChanges(queryClient, {coachFollowUp: null}),
    onError: showErrorToast,
  });
}
