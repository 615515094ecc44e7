import {onlineManager} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';
import type {ReactVideoProps, VideoRef} from 'react-native-video';
import {hasErrorCode} from '../api/errors';
import {useCatalogueItem} from './contentQueries';
import {useIsOnline} from './useIsOnline';
import {useMediaSource} from './useMediaSource';
import {useSavedTimeline} from './useSavedTimeline';

/** AVPlayer can wait for ever on an expired or unreachable segment without reporting an error. */
const STALL_TIMEOUT_MS = 30_000;
/** Half of a signature's lifetime. A stall on an older URL renews it at once. */
const MAX_URL_AGE_MS = 60 * 60 * 1000;
const MAX_AUTOMATIC_RELOADS = 2;
/** Play restarts an item that is paused this close to its end. */
const END_MARGIN_SEC = 1;

type PlayerState = 'loading' | 'ready' | 'buffering' | 'failed';
export type PlaybackStatus = PlayerState | 'offline' | 'locked' | 'unavailable';

interface PlaybackCallbacks {
  /** Called after each step of real playback, with the share of distinct seconds played. */
  onPlayed?(watchedShare: number): void;
  onEnd?(): void;
}

function isLoaded(playerState: PlayerState): boolean {
  return playerState === 'ready' || playerState === 'buffering';
}

function getStatus(
  playerState: PlayerState,
  sourceError: Error | null,
  isOnline: boolean,
): PlaybackStatus {
  if (!isOnline && playerState !== 'ready') {
    return 'offline';
  }
  if (hasErrorCode(sourceError, 'entitlement_required')) {
    return 'locked';
  }
  if (hasErrorCode(sourceError, 'not_found')) {
    return 'unavailable';
  }
  return sourceError ? 'failed' : playerState;
}

/**
 * Plays one video or audio item from its saved position, and recovers from an expired URL or a
 * lost connection. The caller renders `<Video {...videoProps} />` while `videoProps` is not null,
 * and is remounted when `contentId` changes.
 */
export function useMediaPlayback(
  contentId: string,
  {onPlayed, onEnd}: PlaybackCallbacks = {},
) {
  const {timeline, durationSec, setDurationSec, saveProgress, markWatched} =
    useSavedTimeline(contentId);
  const {detail, source, signedAt, error, renewSource} = useMediaSource(
    contentId,
    timeline,
  );
  const catalogueItem = useCatalogueItem(contentId);
  const content = detail ?? catalogueItem;
  const isOnline = useIsOnline();
  const videoRef = useRef<VideoRef>(null);
  const errorCount = useRef(0);
  const [playerState, setPlayerState] = useState<PlayerState>('loading');
  const [isPaused, setIsPaused] = useState(false);

  const reload = useCallback(() => {
    setPlayerState('loading');
    renewSource();
  }, [renewSource]);

  const isStalled = source !== null && playerState !== 'ready';
  useEffect(() => {
    if (isStalled) {
      const isUrlOld = Date.now() - signedAt > MAX_URL_AGE_MS;
      const timer = setTimeout(reload, isUrlOld ? 0 : STALL_TIMEOUT_MS);
      const unsubscribe = onlineManager.subscribe(
        isConnected => isConnected && reload(),
      );
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }
  }, [isStalled, reload, signedAt]);

  useEffect(() => {
    if (isPaused) {
      saveProgress();
    }
  }, [isPaused, saveProgress]);

  function seekTo(positionSec: number): void {
    if (isLoaded(playerState)) {
      errorCount.current = 0;
      timeline.jumpTo(Math.min(Math.max(positionSec, 0), durationSec));
      videoRef.current?.seek(timeline.positionSec);
    }
  }

  function togglePaused(): void {
    if (isPaused && durationSec - timeline.positionSec < END_MARGIN_SEC) {
      seekTo(0);
    }
    setIsPaused(!isPaused);
  }

  const videoProps =
    source &&
    ({
      ref: videoRef,
      source,
      paused: isPaused,
      ignoreSilentSwitch: 'ignore',
      onLoad({duration}) {
        setDurationSec(duration);
        setPlayerState('ready');
      },
      onBuffer({isBuffering}) {
        const loadedState = isBuffering ? 'buffering' : 'ready';
        setPlayerState(state => (isLoaded(state) ? loadedState : state));
      },
      onProgress({currentTime}) {
        // A stalled player can go on reporting progress.
        if (playerState === 'ready' && timeline.advanceTo(currentTime)) {
          errorCount.current = 0;
          onPlayed?.(timeline.getWatchedSeconds() / durationSec);
        }
      },
      onPlaybackRateChange: ({playbackRate}) =>
        timeline.setPlaybackRate(playbackRate),
      // The native players do not report an expired signature's 410, so every error renews the URL.
      onError() {
        errorCount.current += 1;
        if (errorCount.current <= MAX_AUTOMATIC_RELOADS) {
          reload();
        } else {
          setPlayerState('failed');
        }
      },
      onAudioBecomingNoisy: () => setIsPaused(true),
      onAudioFocusChanged({hasAudioFocus}) {
        if (!hasAudioFocus) {
          setIsPaused(true);
        }
      },
      onEnd() {
        setIsPaused(true);
        onEnd?.();
      },
    } satisfies ReactVideoProps & {ref: typeof videoRef});

  return {
    detail,
    /** The item's metadata, which the cached catalogue supplies until `detail` loads. */
    content,
    status: getStatus(playerState, error, isOnline),
    timeline,
    durationSec: durationSec || (content?.durationSec ?? 0),
    isPaused,
    setIsPaused,
    togglePaused,
    seekTo,
    seekBy: (offsetSec: number) => seekTo(timeline.positionSec + offsetSec),
    reload,
    markWatched,
    videoProps,
  };
}

export type MediaPlayback = ReturnType<typeof useMediaPlayback>;

/** Whether playback has stopped and will not resume by itself. */
export function hasPlaybackFailed({status}: MediaPlayback): boolean {
  return status === 'failed' || status === 'unavailable';
}
