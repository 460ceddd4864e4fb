import sortBy from 'lodash/sortBy';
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

/** The merged areas that are only partly inside `range`. */
const findCutMerges = (sheet: Sheet, range: Range): Range[] =>
  findOverlappingMerges(sheet, range).filter((merge) => !containsRange(range, merge));

/** Removes from `range` the rows, or the columns, in which it cuts through a merged area. */
const skipCutMerges = (sheet: Sheet, range: Range, unit: 'Row' | 'Column'): Range[] => {
  const [firstKey, lastKey] = [`first${unit}`, `last${unit}`] as const;
  const parts: Range[] = [];
  let nextIndex = range[firstKey];
  for (const merge of sortBy(findCutMerges(sheet, range), firstKey)) {
    parts.push({ ...range, [firstKey]: nextIndex, [lastKey]: merge[firstKey] - 1 });
    nextIndex = Math.max(nextIndex, merge[lastKey] + 1);
  }
  parts.push({ ...range, [firstKey]: nextIndex });
  return parts.filter((part) => part[firstKey] <= part[lastKey]);
};

/**
 * The cells from `start` to `end`, grown to whole merged areas. A header spans its rows or columns
 * within the used range, and if it can, skips a merged area such as a title instead of growing to it.
 */
export const createSelectionRanges = (
  sheet: Sheet,
  start: SelectionTarget,
  end: CellPosition = start,
): Range[] => {
  const { lastRow, lastColumn } = getUsedRange(sheet);
  const range = {
    ...createRange(start, end),
    ...(start.isRowHeader && { firstColumn: 0, lastColumn }),
    ...(start.isColumnHeader && { firstRow: 0, lastRow }),
  };
  if (!isHeader(start)) return [expandToMerges(sheet, range)];
  const parts = skipCutMerges(sheet, range, start.isColumnHeader ? 'Row' : 'Column');
  const areWhole = parts.every((part) => findCutMerges(sheet, part).length === 0);
  return parts.length > 0 && areWhole ? parts : [expandToMerges(sheet, range)];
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
    const [splitMerge] = findCutMerges(sheet, part);
    return splitMerge ? [splitMerge, ...subtractRange(sheet, part, splitMerge)] : [part];
  });
};

const removeRanges = (
  sheet: Sheet,
  ranges: readonly Range[],
  removedRanges: readonly Range[],
): Range[] =>
  uniqBy(
    removedRanges.reduce(
      (remainingRanges, removedRange) =>
        remainingRanges.flatMap((range) => subtractRange(sheet, range, removedRange)),
      ranges,
    ),
    formatRangeReference,
  );

/** Appends `addedRanges`, trimming `ranges` so that no cell is selected twice. */
export const addRanges = (
  sheet: Sheet,
  ranges: readonly Range[],
  addedRanges: readonly Range[],
): Range[] => [...removeRanges(sheet, ranges, addedRanges), ...addedRanges];

/** Removes `toggledRanges` if each is inside one of `ranges`, and otherwise adds them. */
export const toggleRanges = (
  sheet: Sheet,
  ranges: readonly Range[],
  toggledRanges: readonly Range[],
): Range[] =>
  toggledRanges.every((toggledRange) => ranges.some((range) => containsRange(range, toggledRange)))
    ? removeRanges(sheet, ranges, toggledRanges)
    : addRanges(sheet, ranges, toggledRanges);
