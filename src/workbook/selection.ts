import uniqBy from 'lodash/uniqBy';

import { expandToMerges, findOverlappingMerges } from './merges';
import { type CellPosition, containsRange, createRange, overlapsRange, type Range } from './range';
import { formatRangeReference } from './reference';
import { getUsedRange } from './usedRange';
import type { Sheet } from './workbook';

/** A cell, or the header of its row or column. The corner between the headers sets both flags. */
export interface SelectionTarget extends CellPosition {
  isRowHeader?: boolean;
  isColumnHeader?: boolean;
}

export const isHeader = ({
  isRowHeader = false,
  isColumnHeader = false,
}: SelectionTarget): boolean => isRowHeader || isColumnHeader;

/** The range from `start` to `end`. A header spans its rows or columns within the used range. */
export const createSelectionRange = (
  sheet: Sheet,
  start: SelectionTarget,
  end: CellPosition = start,
): Range => {
  const { lastRow, lastColumn } = getUsedRange(sheet);
  return expandToMerges(sheet, {
    ...createRange(start, end),
    ...(start.isRowHeader && { firstColumn: 0, lastColumn }),
    ...(start.isColumnHeader && { firstRow: 0, lastRow }),
  });
};

/** The parts of `range` above, before, after and below `removedRange`, which must overlap it. */
const splitRange = (range: Range, removedRange: Range): Range[] => {
  const sharedRows = {
    firstRow: Math.max(range.firstRow, removedRange.firstRow),
    lastRow: Math.min(range.lastRow, removedRange.lastRow),
  };
  return [
    { ...range, lastRow: removedRange.firstRow - 1 },
    { ...range, ...sharedRows, lastColumn: removedRange.firstColumn - 1 },
    { ...range, ...sharedRows, firstColumn: removedRange.lastColumn + 1 },
    { ...range, firstRow: removedRange.lastRow + 1 },
  ].filter((part) => part.firstRow <= part.lastRow && part.firstColumn <= part.lastColumn);
};

/** A merged area that the remaining parts would cut through becomes a range of its own. */
const subtractRange = (sheet: Sheet, range: Range, removedRange: Range): Range[] => {
  if (!overlapsRange(range, removedRange)) return [range];
  return splitRange(range, removedRange).flatMap((part) => {
    const splitMerge = findOverlappingMerges(sheet, part).find(
      (merge) => !containsRange(part, merge),
    );
    return splitMerge ? [splitMerge, ...subtractRange(sheet, part, splitMerge)] : [part];
  });
};

const removeRange = (sheet: Sheet, ranges: readonly Range[], removedRange: Range): Range[] =>
  uniqBy(
    ranges.flatMap((range) => subtractRange(sheet, range, removedRange)),
    formatRangeReference,
  );

/** Appends `addedRange`, trimming `ranges` so that no cell is selected twice. */
export const addRange = (sheet: Sheet, ranges: readonly Range[], addedRange: Range): Range[] => [
  ...removeRange(sheet, ranges, addedRange),
  addedRange,
];

/** Removes `toggledRange` if one of `ranges` contains it, and otherwise adds it. */
export const toggleRange = (
  sheet: Sheet,
  ranges: readonly Range[],
  toggledRange: Range,
): Range[] =>
  ranges.some((range) => containsRange(range, toggledRange))
    ? removeRange(sheet, ranges, toggledRange)
    : addRange(sheet, ranges, toggledRange);
