import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TimeRange} from '../utils/timeRanges';

/** How far the member is through one video or audio item. Finishing it starts a new viewing. */
export interface WatchProgress {
  positionSec: number;
  durationSec: number;
  playedRanges: TimeRange[];
  /** The seconds of this viewing that logs of stopped sessions have already counted. */
  loggedSeconds: number;
  /** Whether any viewing was finished. */
  isWatched: boolean;
}

interface ProgrammeState {
  watchProgress: Partial<Record<string, WatchProgress>>;
  areCaptionsOn: boolean;
}

const initialState: ProgrammeState = {watchProgress: {}, areCaptionsOn: true};

const INITIAL_WATCH_PROGRESS: WatchProgress = {
  positionSec: 0,
  durationSec: 0,
  playedRanges: [],
  loggedSeconds: 0,
  isWatched: false,
};

export const programmeSlice = createSlice({
  name: 'programme',
  initialState,
  reducers: {
    watchProgressSaved(
      {watchProgress},
      {payload}: PayloadAction<{contentId: string} & Partial<WatchProgress>>,
    ) {
      const {contentId, ...changes} = payload;
      watchProgress[contentId] = {
        ...(watchProgress[contentId] ?? INITIAL_WATCH_PROGRESS),
        ...changes,
      };
    },
    contentWatched(
      {watchProgress},
      {payload: contentId}: PayloadAction<string>,
    ) {
      watchProgress[contentId] = {...INITIAL_WATCH_PROGRESS, isWatched: true};
    },
    captionsToggled(state) {
      state.areCaptionsOn = !state.areCaptionsOn;
    },
  },
  selectors: {
    selectWatchProgress: ({watchProgress}, contentId: string) =>
      watchProgress[contentId],
    /** Null unless the item is part watched. */
    selectRemainingSeconds({watchProgress}, contentId: string) {
      const progress = watchProgress[contentId];
      return progress?.positionSec
        ? progress.durationSec - progress.positionSec
        : null;
    },
  },
});

export const {watchProgressSaved, contentWatched, captionsToggled} =
  programmeSlice.actions;

export const {selectWatchProgress, selectRemainingSeconds} =
  programmeSlice.selectors;
