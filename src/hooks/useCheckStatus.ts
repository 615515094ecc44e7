import type {FitnessCheck} from '../api/progress';
import {MIN_FLAGGED_PAIN, reopensFlag} from '../utils/pain';
import {usePendingSessionLogs} from './sessionLogQueries';
import {useOutboxEntries} from './useOutbox';

/** The server's status of the check, corrected for writes that are still in the outbox. */
export function useCheckStatus(
  check: FitnessCheck,
): FitnessCheck['status'] | 'unsent' {
  const logs = usePendingSessionLogs();
  const unwellReports = useOutboxEntries('reportUnwell');
  const answers = useOutboxEntries('answerFollowUp');
  const results = useOutboxEntries('saveFitnessTestResult');
  if (
    unwellReports.length > 0 ||
    answers.some(({payload}) => reopensFlag(payload)) ||
    logs.some(log => (log.pain ?? 0) >= MIN_FLAGGED_PAIN)
  ) {
    return 'open-flag';
  }
  return results.length > 0 ? 'unsent' : check.status;
}
