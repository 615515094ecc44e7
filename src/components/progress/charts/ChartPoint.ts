/** One column of a chart. The last point of a chart is the current one. */
export interface ChartPoint {
  /** The short label below the column. */
  label: string;
  /** The column in words, for screen readers. */
  description: string;
  value: number | null;
}

export interface PlotProps {
  points: ChartPoint[];
  maxValue: number;
}
