import { isColumnHidden, isRowHidden } from './geometry';
import { listHiddenRows } from './hiddenRows';
import { findOverlappingMerges, getCellArea } from './merges';
import { countRows, intersectRanges, type Range } from './range';
import { getDisjointRanges, splitIntoRowBands } from './rangeUnion';
import { getCellSource, type Sheet } from './workbook';

const listVisibleColumns = (sheet: Sheet, range: Range): number[] => {
  const columns: number[] = [];
  for (let column = range.firstColumn; column <= range.lastColumn; column += 1) {
    if (!isColumnHidden(sheet, column)) columns.push(column);
  }
  return columns;
};

const countVisibleRows = (sheet: Sheet, range: Range): number => {
  const lastRow = Math.min(range.lastRow, getCellSource(sheet).visibleRowEnd - 1);
  const clippedRange = { ...range, lastRow };
  return Math.max(0, countRows(clippedRange) - listHiddenRows(sheet, clippedRange).length);
};

const countVisibleCells = (sheet: Sheet, range: Range): number =>
  countVisibleRows(sheet, range) * listVisibleColumns(sheet, range).length;

/** The first `maxCount` visible cells and merged areas of `ranges`, each once, in row-major order. */
export const listPhotoTargets = (
  sheet: Sheet,
  ranges: readonly Range[],
  maxCount = Infinity,
): Range[] => {
  // `getCellArea` returns the same object for all cells of a merged area.
  const targets = new Set<Range>();
  for (const band of splitIntoRowBands(ranges)) {
    const columns = band.ranges.flatMap((range) => listVisibleColumns(sheet, range));
    for (let row = band.firstRow; row <= band.lastRow; row += 1) {
      if (isRowHidden(sheet, row)) continue;
      for (const column of columns) {
        if (targets.size >= maxCount) return [...targets];
        targets.add(getCellArea(sheet, { row, column }));
      }
    }
  }
  return [...targets];
};

/** The length of `listPhotoTargets`, computed without visiting each cell. */
export const countPhotoTargets = (sheet: Sheet, ranges: readonly Range[]): number => {
  const visibleMerges = new Set<Range>();
  let unmergedCellCount = 0;
  for (const range of getDisjointRanges(ranges)) {
    unmergedCellCount += countVisibleCells(sheet, range);
    for (const merge of findOverlappingMerges(sheet, range)) {
      const overlap = intersectRanges(merge, range);
      const mergedCellCount = overlap ? countVisibleCells(sheet, overlap) : 0;
      if (mergedCellCount > 0) visibleMerges.add(merge);
      unmergedCellCount -= mergedCellCount;
    }
  }
  return unmergedCellCount + visibleMerges.size;
};
