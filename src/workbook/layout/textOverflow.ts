import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';

import { isContentEmpty, type RowCells } from '../cell';
import { MAX_COLUMN_COUNT } from '../limits';
import { findOverlappingMerges } from '../merges';
import { type CellPosition, createRange, type Range } from '../range';
import { getRowCells } from '../sheetCells';
import { resolveStyle } from '../style';
import type { Sheet } from '../workbook';

const contentColumnCache = new WeakMap<RowCells, number[]>();

/** The ascending indexes of the columns that have content in `row`. */
const getContentColumns = (sheet: Sheet, row: number): number[] => {
  const cells = getRowCells(sheet, row);
  const cachedColumns = contentColumnCache.get(cells);
  if (cachedColumns) return cachedColumns;
  const columns: number[] = [];
  cells.forEach((cell, column) => {
    if (!isContentEmpty(cell.content)) columns.push(column);
  });
  columns.sort((first, second) => first - second);
  contentColumnCache.set(cells, columns);
  return columns;
};

/** The columns of `row` whose content is in the given columns, or could overflow into them. */
export const listTextColumns = (
  sheet: Sheet,
  row: number,
  { firstColumn, lastColumn }: Pick<Range, 'firstColumn' | 'lastColumn'>,
): number[] => {
  const columns = getContentColumns(sheet, row);
  const startIndex = Math.max(sortedLastIndex(columns, firstColumn) - 1, 0);
  return columns.slice(startIndex, sortedIndex(columns, lastColumn) + 1);
};

/** The unmerged cell at `position` with the empty, unmerged cells on both sides of it. */
export const getOverflowRange = (sheet: Sheet, { row, column }: CellPosition): Range => {
  const columns = getContentColumns(sheet, row);
  const index = sortedIndex(columns, column);
  const range = createRange(
    { row, column: (columns[index - 1] ?? -1) + 1 },
    { row, column: (columns[index + 1] ?? MAX_COLUMN_COUNT) - 1 },
  );
  for (const { firstColumn, lastColumn } of findOverlappingMerges(sheet, range)) {
    if (lastColumn < column) range.firstColumn = Math.max(range.firstColumn, lastColumn + 1);
    else range.lastColumn = Math.min(range.lastColumn, firstColumn - 1);
  }
  return range;
};

/** The cells over which `centerContinuous` centers the text at `position`. */
export const getContinuousRange = (sheet: Sheet, position: CellPosition): Range => {
  const cells = getRowCells(sheet, position.row);
  const isContinuation = (column: number): boolean => {
    const cell = cells.get(column);
    if (!cell || !isContentEmpty(cell.content)) return false;
    const { horizontalAlignment } = resolveStyle(sheet.source.styles, cell.format);
    return horizontalAlignment === 'centerContinuous';
  };
  const range = createRange(position);
  while (isContinuation(range.lastColumn + 1)) range.lastColumn += 1;
  return range;
};
