import {useCallback, useEffect, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {
  contentWatched,
  selectWatchProgress,
  watchProgressSaved,
} from '../store/programmeSlice';
import type {RootState} from '../store/store';
import {PlaybackTimeline} from '../utils/PlaybackTimeline';

const SAVE_INTERVAL_SEC = 5;
/** A viewing that was left this close to the end resumes from this far before it. */
const MIN_REMAINING_SEC = 5;

/** A timeline that starts from the saved progress, and saves it while playing, on pause and on unmount. */
export function useSavedTimeline(contentId: string) {
  const store = useStore<RootState>();
  const [timeline] = useState(() => {
    const progress = selectWatchProgress(store.getState(), contentId);
    if (!progress) {
      return new PlaybackTimeline();
    }
    const latestStartSec = Math.max(
      progress.durationSec - MIN_REMAINING_SEC,
      0,
    );
    return new PlaybackTimeline(
      Math.min(progress.positionSec, latestStartSec),
      progress.playedRanges,
    );
  });
  const savedPositionSec = useRef(timeline.positionSec);
  const isFinished = useRef(false);
  const [durationSec, setDurationSec] = useState(0);

  const saveProgress = useCallback(() => {
    const {positionSec, playedRanges} = timeline;
    if (!isFinished.current && positionSec !== savedPositionSec.current) {
      savedPositionSec.current = positionSec;
      store.dispatch(
        watchProgressSaved({contentId, positionSec, playedRanges, durationSec}),
      );
    }
  }, [contentId, durationSec, store, timeline]);

  useEffect(() => {
    const unsubscribe = timeline.subscribe(() => {
      const distanceSec = timeline.positionSec - savedPositionSec.current;
      if (Math.abs(distanceSec) >= SAVE_INTERVAL_SEC) {
        saveProgress();
      }
    });
    return () => {
      unsubscribe();
      saveProgress();
    };
  }, [saveProgress, timeline]);

  /** Ends this viewing: the next one starts from the beginning. */
  function markWatched(): void {
    isFinished.current = true;
    store.dispatch(contentWatched(contentId));
  }

  return {timeline, durationSec, setDurationSec, saveProgress, markWatched};
}
