import type { Clipboard } from '../clipboard';
import { excludeFilteredRows } from '../hiddenRows';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';
import { findOverlappingMerges, getCellArea, isSingleArea } from '../merges';
import {
  type CellPosition,
  compareRanges,
  containsRange,
  countCells,
  countColumns,
  countRows,
  getFirstCell,
  listCells,
  type Range,
  shiftRange,
} from '../range';
import { getDisjointRanges } from '../rangeUnion';
import { formatRangeReference } from '../reference';
import type { Sheet } from '../workbook';
import { CommandError } from './CommandError';
import { assertCellCount } from './commandLimits';

export const hasSameShape = (first: Range, second: Range): boolean =>
  countRows(first) === countRows(second) && countColumns(first) === countColumns(second);

const moveRange = (range: Range, { row, column }: CellPosition): Range =>
  shiftRange(range, row - range.firstRow, column - range.firstColumn);

const assertInsideSheet = ({ lastRow, lastColumn }: Range): void => {
  if (lastRow >= MAX_ROW_COUNT) {
    throw new CommandError('rowLimit', `lastRow ${lastRow} must be below ${MAX_ROW_COUNT}`);
  }
  if (lastColumn >= MAX_COLUMN_COUNT) {
    const message = `lastColumn ${lastColumn} must be below ${MAX_COLUMN_COUNT}`;
    throw new CommandError('columnLimit', message);
  }
};

const assertWholeMerges = (sheet: Sheet, target: Range): void => {
  const merge = findOverlappingMerges(sheet, target).find((area) => !containsRange(target, area));
  if (!merge) return;
  throw new CommandError(
    'partialMerge',
    `target ${formatRangeReference(target)} covers part of merge ${formatRangeReference(merge)}`,
  );
};

/** Repeats the copied area where unmerged `range` holds it exactly, or else keeps the layout. */
const listFillTargets = (sheet: Sheet, range: Range, sourceRange: Range): Range[] => {
  const rowCount = countRows(sourceRange);
  const columnCount = countColumns(sourceRange);
  const isTiled =
    countRows(range) % rowCount === 0 &&
    countColumns(range) % columnCount === 0 &&
    findOverlappingMerges(sheet, range).length === 0;
  if (!isTiled) return listCells(range).map((position) => getCellArea(sheet, position));
  return listCells(range)
    .filter(({ row }) => (row - range.firstRow) % rowCount === 0)
    .filter(({ column }) => (column - range.firstColumn) % columnCount === 0)
    .map((position) => moveRange(sourceRange, position));
};

/**
 * `targets` are the disjoint ranges that each receive the clipboard once. One whose shape differs
 * from the clipboard's is a single cell or merged area. `ranges` cover the same cells.
 */
export const findPasteTargets = (
  sheet: Sheet,
  selection: readonly Range[],
  { sourceSheet, sourceRange }: Clipboard,
): { targets: Range[]; ranges: readonly Range[] } => {
  const [firstRange] = [...selection].sort(compareRanges);
  if (!firstRange) return { targets: [], ranges: [] };
  const hasSeveralCells = selection.length > 1 || countCells(firstRange) > 1;
  if (hasSeveralCells && isSingleArea(sourceSheet, sourceRange)) {
    assertCellCount(selection);
    const targets = getDisjointRanges(excludeFilteredRows(sheet, selection)).flatMap((range) =>
      listFillTargets(sheet, range, sourceRange),
    );
    return { targets: [...new Set(targets)], ranges: selection };
  }
  const target = moveRange(sourceRange, getFirstCell(firstRange));
  assertInsideSheet(target);
  assertWholeMerges(sheet, target);
  return { targets: [target], ranges: [target] };
};

/** Where the part `range` of `sourceRange` lands in a `target` of the same shape. */
export const mapToTarget = (range: Range, sourceRange: Range, target: Range): Range =>
  shiftRange(
    range,
    target.firstRow - sourceRange.firstRow,
    target.firstColumn - sourceRange.firstColumn,
  );
