import {useSyncExternalStore} from 'react';
import type {PlaybackTimeline} from '../utils/PlaybackTimeline';

/** The position in whole seconds. The calling component renders once per second of playback. */
export function usePlaybackPosition(timeline: PlaybackTimeline): number {
  return useSyncExternalStore(timeline.subscribe, () =>
    Math.floor(timeline.positionSec),
  );
}
