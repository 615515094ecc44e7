import {addTimeRange, sumTimeRanges, type TimeRange} from './timeRanges';

/** Progress events arrive four times a second, so a longer step at normal speed is a seek. */
const MAX_STEP_SEC = 2;

/** The position and the played ranges. They live outside React, so a tick renders only subscribers. */
export class PlaybackTimeline {
  private readonly listeners = new Set<() => void>();
  private playbackRate = 1;

  constructor(
    public positionSec = 0,
    public playedRanges: TimeRange[] = [],
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The distinct seconds that were played. */
  getWatchedSeconds(): number {
    return sumTimeRanges(this.playedRanges);
  }

  setPlaybackRate(playbackRate: number): void {
    this.playbackRate = Math.max(playbackRate, 1);
  }

  /** Applies a progress event, and returns whether it was playback rather than a seek or a stall. */
  advanceTo(positionSec: number): boolean {
    const stepSec = positionSec - this.positionSec;
    const wasPlayed =
      stepSec > 0 && stepSec <= MAX_STEP_SEC * this.playbackRate;
    if (wasPlayed) {
      this.playedRanges = addTimeRange(this.playedRanges, [
        this.positionSec,
        positionSec,
      ]);
    }
    this.jumpTo(positionSec);
    return wasPlayed;
  }

  jumpTo(positionSec: number): void {
    this.positionSec = positionSec;
    this.listeners.forEach(listener => listener());
  }
}
