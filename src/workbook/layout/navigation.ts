import { expandToMerges } from '../merges';
import { createRange, type Range } from '../range';
import { findNextIndex, findPreviousIndex } from './axis';
import type { SheetLayout } from './sheetAxes';

export type SelectionMove = 'next' | 'previous' | 'down' | 'up' | 'extendDown' | 'extendAcross';

/** The selection one visible row or column away from `range`. It stays put at the edge of the sheet. */
export const moveSelection = (
  { sheet, rows, columns }: SheetLayout,
  range: Range,
  move: SelectionMove,
): Range => {
  const { firstRow: row, firstColumn: column } = range;
  const nextRow = findNextIndex(rows, range.lastRow);
  const nextColumn = findNextIndex(columns, range.lastColumn);
  const rangesByMove: Record<SelectionMove, Range> = {
    next: createRange({ row, column: nextColumn }),
    previous: createRange({ row, column: findPreviousIndex(columns, column) }),
    down: createRange({ row: nextRow, column }),
    up: createRange({ row: findPreviousIndex(rows, row), column }),
    extendDown: { ...range, lastRow: Math.max(nextRow, range.lastRow) },
    extendAcross: { ...range, lastColumn: Math.max(nextColumn, range.lastColumn) },
  };
  return expandToMerges(sheet, rangesByMove[move]);
};
