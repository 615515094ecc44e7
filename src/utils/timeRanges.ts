export type TimeRange = [startSec: number, endSec: number];

/** Adds `range` to sorted, disjoint `ranges`, merging those that it touches. */
export function addTimeRange(
  ranges: TimeRange[],
  [startSec, endSec]: TimeRange,
): TimeRange[] {
  const earlierRanges = ranges.filter(range => range[1] < startSec);
  const laterRanges = ranges.filter(range => range[0] > endSec);
  const bounds = ranges
    .slice(earlierRanges.length, ranges.length - laterRanges.length)
    .flat();
  return [
    ...earlierRanges,
    [Math.min(startSec, ...bounds), Math.max(endSec, ...bounds)],
    ...laterRanges,
  ];
}

export function sumTimeRanges(ranges: TimeRange[]): number {
  return ranges.reduce((sum, [startSec, endSec]) => sum + endSec - startSec, 0);
}
