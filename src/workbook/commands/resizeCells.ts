import type { Size } from '../drawing';
import { getRangeSize } from '../geometry';
import type { UndoEntry } from '../history';
import { isSingleArea } from '../merges';
import { applySheetPatch, type PatchEntry } from '../patch';
import { createRange, getFirstCell, type Range } from '../range';
import type { Sheet } from '../workbook';
import { CommandError } from './CommandError';
import { assertCellCount } from './commandLimits';
import { composeChanges } from './composeChanges';
import { refitPictures } from './refitPictures';
import {
  COLUMNS,
  createSizeEntries,
  type Dimension,
  type IndexedLength,
  MIN_LENGTH,
  ROWS,
  scaleLengths,
} from './sizeEntries';
import { createUndoEntry } from './undoEntry';

export const PHOTO_CELL_SIZES = [
  { width: 120, height: 90 },
  { width: 200, height: 150 },
  { width: 320, height: 240 },
] as const;

/** Excel's limits in px. */
export const getCellSizeLimits = (sheet: Sheet): { min: Size; max: Size } => ({
  min: { width: MIN_LENGTH, height: MIN_LENGTH },
  max: { width: COLUMNS.getMaxLength(sheet), height: ROWS.getMaxLength(sheet) },
});

/** The size, in whole px, that `resizeCells` would replace in the first of `ranges`. */
export const getSelectedCellSize = (sheet: Sheet, [range]: readonly Range[]): Size => {
  if (!range) return { width: 0, height: 0 };
  const area = isSingleArea(sheet, range) ? range : createRange(getFirstCell(range));
  const { width, height } = getRangeSize(sheet, area);
  return { width: Math.round(width), height: Math.round(height) };
};

const assertLength = (sheet: Sheet, dimension: Dimension, length: number): void => {
  const maxLength = dimension.getMaxLength(sheet);
  if (Number.isInteger(length) && length >= MIN_LENGTH && length <= maxLength) return;
  throw new CommandError(
    dimension === ROWS ? 'rowHeightOutOfRange' : 'columnWidthOutOfRange',
    `length ${length} must be an integer from ${MIN_LENGTH} to ${maxLength}`,
  );
};

const resizeDimension = (
  sheet: Sheet,
  dimension: Dimension,
  ranges: readonly Range[],
  length: number | undefined,
): PatchEntry<number, number>[] => {
  if (length === undefined) return [];
  assertLength(sheet, dimension, length);
  const lengths = ranges.flatMap((range) =>
    isSingleArea(sheet, range)
      ? scaleLengths(sheet, dimension, range, length)
      : dimension.listIndexes(range).map((index): IndexedLength => [index, length]),
  );
  return createSizeEntries(sheet, dimension, lengths);
};

/**
 * Sets the width of each column and the height of each row of `ranges`, in px. A range that is one
 * merged area counts as one cell, and gets that size as a whole.
 */
export const resizeCells = (
  sheet: Sheet,
  ranges: readonly Range[],
  { width, height }: Partial<Size>,
): UndoEntry => {
  // Each resized row counts as one changed cell.
  if (height) assertCellCount(ranges.map((range) => ({ ...range, firstColumn: 0, lastColumn: 0 })));
  const columnWidths = resizeDimension(sheet, COLUMNS, ranges, width);
  const rowHeights = resizeDimension(
    applySheetPatch(sheet, { columnWidths }),
    ROWS,
    ranges,
    height,
  );
  const changes = composeChanges(sheet, { columnWidths, rowHeights }, (resized) =>
    refitPictures(sheet, resized),
  );
  return createUndoEntry('Size', sheet, ranges, changes);
};
