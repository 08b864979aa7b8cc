export interface Series {
  name: string;
  color: string;
  /** One for each column; null where there was nothing to measure. */
  values: (number | null)[];
  /** The figure for the whole period. */
  overall: number | null;
  dashed?: boolean;
}

/** Where a chart's marks go. */
export interface Plot {
  columnWidth: number;
  /** The middle of a column. */
  x: (column: number) => number;
  y: (value: number) => number;
}

export interface MarksProps {
  series: Series[];
  plot: Plot;
  chosen: number | null;
}

export function stackedHeight(series: Series[], column: number): number {
  return series.reduce((sum, { values }) => sum + (values[column] ?? 0), 0);
}
