import {useMemo} from 'react';
import type {SessionLogInput} from '../api/sessionLogs';
import {useOutboxEntries} from './useOutbox';

/** The logs that the server has not acknowledged, each with its rating if it has one. */
export function usePendingSessionLogs(): SessionLogInput[] {
  const entries = useOutboxEntries('saveSessionLog');
  return useMemo(
    () => [
      ...new Map(entries.map(({payload}) => [payload.id, payload])).values(),
    ],
    [entries],
  );
}
