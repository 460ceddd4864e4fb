import { memoizeWeakly } from '@/helpers/memoizeWeakly';

import type { Anchor } from './drawing';
import { getMerges } from './merges';
import { getPictures } from './pictures';
import type { CellPosition, Range } from './range';
import { getCellSource, type Sheet } from './workbook';

const getLastAnchorCell = (anchor: Anchor): CellPosition => {
  if (anchor.kind === 'absolute') return { row: 0, column: 0 };
  if (anchor.kind === 'oneCell') return anchor.from;
  // An end marker without an offset is on the far edge of the previous cell.
  const { row, column, rowOffset, columnOffset } = anchor.to;
  return { row: rowOffset > 0 ? row : row - 1, column: columnOffset > 0 ? column : column - 1 };
};

const computeUsedRange = (sheet: Sheet): Range => {
  const { rowCount, columnCount, shapes } = getCellSource(sheet);
  const range = { firstRow: 0, firstColumn: 0, lastRow: 0, lastColumn: 0 };
  const includeCell = (row: number, column: number): void => {
    if (row > range.lastRow) range.lastRow = row;
    if (column > range.lastColumn) range.lastColumn = column;
  };
  includeCell(rowCount - 1, columnCount - 1);
  sheet.overlay.cells.forEach((edits, row) => includeCell(row, Math.max(...edits.keys())));
  for (const merge of getMerges(sheet)) includeCell(merge.lastRow, merge.lastColumn);
  for (const { anchor } of [...getPictures(sheet), ...shapes]) {
    const { row, column } = getLastAnchorCell(anchor);
    includeCell(row, column);
  }
  return range;
};

/** The range from A1 that contains every stored or edited cell, merged area and anchor cell. */
export const getUsedRange = memoizeWeakly(computeUsedRange);
