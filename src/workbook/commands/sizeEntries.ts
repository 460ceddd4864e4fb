import clamp from 'lodash/clamp';
import createSequence from 'lodash/range';
import sum from 'lodash/sum';

import {
  getColumnWidth,
  getRowHeight,
  getStoredRowHeight,
  isColumnHidden,
  isRowHidden,
} from '../geometry';
import type { PatchEntry } from '../patch';
import type { Range } from '../range';
import {
  convertPixelsToColumnWidth,
  convertPixelsToPoints,
  convertPointsToPixels,
  MAX_ROW_HEIGHT_POINTS,
} from '../units';
import type { Sheet } from '../workbook';

/** The rows or the columns of a sheet. Lengths are in px. */
export interface Dimension {
  listIndexes: (range: Range) => number[];
  /** Returns 0 for a hidden row or column. */
  getLength: (sheet: Sheet, index: number) => number;
  hasLength: (sheet: Sheet, index: number, length: number) => boolean;
  isHidden: (sheet: Sheet, index: number) => boolean;
  getMaxLength: (sheet: Sheet) => number;
  convertToStoredUnit: (sheet: Sheet, length: number) => number;
}

export type IndexedLength = readonly [index: number, length: number];

export const MIN_LENGTH = 1;

const MAX_COLUMN_CHARACTER_COUNT = 255;
const COLUMN_PADDING = 5;

export const ROWS: Dimension = {
  listIndexes: (range) => createSequence(range.firstRow, range.lastRow + 1),
  getLength: getRowHeight,
  // The stored height is compared first, because an automatic height needs the row to be parsed.
  hasLength: (sheet, row, length) =>
    getStoredRowHeight(sheet, row) === length && getRowHeight(sheet, row) === length,
  isHidden: isRowHidden,
  getMaxLength: () => Math.floor(convertPointsToPixels(MAX_ROW_HEIGHT_POINTS)),
  convertToStoredUnit: (_sheet, length) => convertPixelsToPoints(length),
};

export const COLUMNS: Dimension = {
  listIndexes: (range) => createSequence(range.firstColumn, range.lastColumn + 1),
  getLength: getColumnWidth,
  hasLength: (sheet, column, length) => getColumnWidth(sheet, column) === length,
  isHidden: isColumnHidden,
  getMaxLength: ({ source }) =>
    MAX_COLUMN_CHARACTER_COUNT * source.styles.maxDigitWidth + COLUMN_PADDING,
  convertToStoredUnit: ({ source }, length) =>
    convertPixelsToColumnWidth(length, source.styles.maxDigitWidth),
};

/** Scales the rows or columns of `area` in proportion, to whole px that add up to `totalLength`. */
export const scaleLengths = (
  sheet: Sheet,
  dimension: Dimension,
  area: Range,
  totalLength: number,
): IndexedLength[] => {
  const indexes = dimension.listIndexes(area);
  const previousTotal = sum(indexes.map((index) => dimension.getLength(sheet, index)));
  if (previousTotal === 0 || Math.round(previousTotal) === totalLength) return [];
  let end = 0;
  return indexes.map((index) => {
    const start = end;
    end += (dimension.getLength(sheet, index) * totalLength) / previousTotal;
    const length = Math.round(end) - Math.round(start);
    return [index, clamp(length, MIN_LENGTH, dimension.getMaxLength(sheet))];
  });
};

/** The entries of the visible rows or columns that `lengths` change. An index's last length wins. */
export const createSizeEntries = (
  sheet: Sheet,
  dimension: Dimension,
  lengths: readonly IndexedLength[],
): PatchEntry<number, number>[] =>
  [...new Map(lengths)]
    .filter(([index]) => !dimension.isHidden(sheet, index))
    .filter(([index, length]) => !dimension.hasLength(sheet, index, length))
    .map(([key, length]) => ({ key, value: dimension.convertToStoredUnit(sheet, length) }));
