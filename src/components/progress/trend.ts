export type Trend = 'single' | 'up' | 'down' | 'same';

/** Compares the last of `values` with the first. */
export function getTrend(values: number[]): Trend {
  if (values.length === 1) {
    return 'single';
  }
  const change = values[values.length - 1] - values[0];
  if (change === 0) {
    return 'same';
  }
  return change > 0 ? 'up' : 'down';
}
