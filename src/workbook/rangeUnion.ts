import groupBy from 'lodash/groupBy';

import type { Range } from './range';

/** Consecutive rows in which a union of ranges covers the same columns. */
interface RowBand {
  firstRow: number;
  lastRow: number;
  /** Disjoint, from left to right, each spanning all rows of the band. */
  ranges: Range[];
}

const createBand = (sourceRanges: Range[], firstRow: number, lastRow: number): RowBand => {
  const ranges: Range[] = [];
  sourceRanges.sort((first, second) => first.firstColumn - second.firstColumn);
  for (const { firstColumn, lastColumn } of sourceRanges) {
    const previous = ranges.at(-1);
    if (previous && firstColumn <= previous.lastColumn) {
      previous.lastColumn = Math.max(previous.lastColumn, lastColumn);
    } else {
      ranges.push({ firstRow, firstColumn, lastRow, lastColumn });
    }
  }
  return { firstRow, lastRow, ranges };
};

/** Partitions the union of `ranges` into bands, from top to bottom, with a sweep line. */
export const splitIntoRowBands = (ranges: readonly Range[]): RowBand[] => {
  const rangesByFirstRow = groupBy(ranges, (range) => range.firstRow);
  const boundaries = new Set(ranges.flatMap((range) => [range.firstRow, range.lastRow + 1]));
  const bands: RowBand[] = [];
  let activeRanges: Range[] = [];
  let firstRow = 0;
  for (const row of [...boundaries].sort((first, second) => first - second)) {
    if (activeRanges.length > 0) bands.push(createBand(activeRanges, firstRow, row - 1));
    activeRanges = activeRanges
      .filter((range) => range.lastRow >= row)
      .concat(rangesByFirstRow[row] ?? []);
    firstRow = row;
  }
  return bands;
};

/** Ranges that cover each cell of `ranges` exactly once. */
export const getDisjointRanges = (ranges: readonly Range[]): Range[] =>
  splitIntoRowBands(ranges).flatMap((band) => band.ranges);
