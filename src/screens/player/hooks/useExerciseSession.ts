import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import type {SessionLogInput} from '../../../api/sessionLogs';
import {useMediaPlayback} from '../../../hooks/useMediaPlayback';
import {useOutbox} from '../../../hooks/useOutbox';
import {useSessionRecorder} from '../../../hooks/useSessionRecorder';
import type {RootScreenProps} from '../../../navigation/types';

const COMPLETION_SHARE = 0.9;

type PlayerProps = RootScreenProps<'Player'>;
type Prompt = 'leaving' | 'ended' | 'unwell';

/** The rules of one visit to the player: when the session is done, and what leaving it asks. */
export function useExerciseSession({
  contentId,
  plannedSessionId,
}: PlayerProps['route']['params']) {
  const navigation = useNavigation<PlayerProps['navigation']>();
  const recorder = useSessionRecorder();
  const unwellReports = useOutbox('reportUnwell');
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const [isDone, setIsDone] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const completionLog = useRef<SessionLogInput>(null);
  const hasPlayed = useRef(false);
  const hasStopped = useRef(false);
  const hasReportedUnwell = useRef(false);

  const playback = useMediaPlayback(contentId, {
    onPlayed(watchedShare) {
      hasPlayed.current = true;
      if (watchedShare >= COMPLETION_SHARE) {
        complete();
      }
    },
    onEnd: () => (completionLog.current ? markDone() : setPrompt('ended')),
  });
  const target = {contentId, plannedSessionId};

  function complete(): SessionLogInput {
    if (!completionLog.current) {
      completionLog.current = recorder.recordCompletion(
        target,
        playback.durationSec,
      );
      playback.markWatched();
      setIsDone(true);
    }
    return completionLog.current;
  }

  function markDone(): void {
    setPrompt(null);
    navigation.replace('SessionRating', {log: complete()});
  }

  function stop({isInPain}: {isInPain: boolean}): void {
    if (completionLog.current) {
      markDone();
      return;
    }
    setPrompt(null);
    hasStopped.current = true;
    const log = recorder.recordStop(
      target,
      playback.timeline.getWatchedSeconds(),
    );
    if (isInPain) {
      navigation.replace('SessionRating', {log});
    } else {
      navigation.goBack();
    }
  }

  function openPrompt(nextPrompt: Prompt): void {
    playback.setIsPaused(true);
    setPrompt(nextPrompt);
  }

  function reportUnwell(): void {
    openPrompt('unwell');
    if (!hasReportedUnwell.current) {
      hasReportedUnwell.current = true;
      unwellReports.enqueue({
        id: generateUuid(),
        contentId,
        reportedAt: new Date().toISOString(),
      });
    }
  }

  // This covers the close button, Android's back button and the iOS back gesture.
  usePreventRemove(true, ({data: {action}}) => {
    if (action.type === 'REPLACE' || hasStopped.current) {
      navigation.dispatch(action);
    } else if (isFullScreen) {
      setIsFullScreen(false);
    } else if (completionLog.current) {
      markDone();
    } else if (hasPlayed.current) {
      openPrompt('leaving');
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    playback,
    isDone,
    isFullScreen,
    setIsFullScreen,
    prompt,
    closePrompt: () => setPrompt(null),
    markDone,
    stop,
    reportUnwell,
  };
}

export type ExerciseSession = ReturnType<typeof useExerciseSession>;
