import {useStore} from 'react-redux';
import {v4 as generateUuid} from 'uuid';
import type {SessionLogInput} from '../api/sessionLogs';
import {selectWatchProgress, watchProgressSaved} from '../store/programmeSlice';
import type {RootState} from '../store/store';
import {useOutbox} from './useOutbox';

type SessionTarget = Pick<SessionLogInput, 'contentId' | 'plannedSessionId'>;

/** Queues session logs. A viewing that is stopped and resumed counts each second once. */
export function useSessionRecorder() {
  const store = useStore<RootState>();
  const sessionLogs = useOutbox('saveSessionLog');

  function enqueueLog(
    target: SessionTarget,
    totalSeconds: number,
    stoppedEarly: boolean,
  ): SessionLogInput {
    const progress = selectWatchProgress(store.getState(), target.contentId);
    const newSeconds = totalSeconds - (progress?.loggedSeconds ?? 0);
    const log = {
      ...target,
      id: generateUuid(),
      completedAt: new Date().toISOString(),
      stoppedEarly,
      activeSeconds: Math.max(Math.round(newSeconds), 0),
    };
    sessionLogs.enqueue(log);
    return log;
  }

  return {
    recordCompletion: (target: SessionTarget, durationSec: number) =>
      enqueueLog(target, durationSec, false),
    recordStop(target: SessionTarget, watchedSeconds: number) {
      const log = enqueueLog(target, watchedSeconds, true);
      store.dispatch(
        watchProgressSaved({
          contentId: target.contentId,
          loggedSeconds: watchedSeconds,
        }),
      );
      return log;
    },
  };
}
