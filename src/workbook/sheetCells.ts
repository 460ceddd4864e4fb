import { type Cell, EMPTY_CONTENT, type RowCells } from './cell';
import type { CellPosition } from './range';
import type { CellSource, ColumnSpan } from './source';
import { type CellFormat, type ResolvedStyle, resolveStyle } from './style';
import { getCellSource, type RowEdits, type Sheet } from './workbook';

export const findColumnSpan = (
  { columnSpans }: CellSource,
  column: number,
): ColumnSpan | undefined => {
  let low = 0;
  let high = columnSpans.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const span = columnSpans[middle];
    if (!span || column < span.firstColumn) high = middle - 1;
    else if (column > span.lastColumn) low = middle + 1;
    else return span;
  }
  return undefined;
};

/** The format of a cell that the file does not store: its row's, or else its column's. */
export const getInheritedFormat = (cellSource: CellSource, position: CellPosition): CellFormat => ({
  styleIndex:
    cellSource.rowProperties.get(position.row)?.styleIndex ??
    findColumnSpan(cellSource, position.column)?.styleIndex ??
    0,
});

/** The cell as the original file has it, ignoring the overlay. */
export const getOriginalCell = (cellSource: CellSource, position: CellPosition): Cell =>
  cellSource.getRowCells(position.row).get(position.column) ?? {
    content: EMPTY_CONTENT,
    format: getInheritedFormat(cellSource, position),
  };

export const getCell = (sheet: Sheet, position: CellPosition): Cell => {
  const original = getOriginalCell(getCellSource(sheet), position);
  const edit = sheet.overlay.cells.get(position.row)?.get(position.column);
  return edit ? { ...original, ...edit } : original;
};

export const getCellStyle = (sheet: Sheet, position: CellPosition): ResolvedStyle =>
  resolveStyle(sheet.source.styles, getCell(sheet, position).format);

const editedRowCache = new WeakMap<RowEdits, RowCells>();

/** The stored and edited cells of `row`. The result keeps its identity until that row is edited. */
export const getRowCells = (sheet: Sheet, row: number): RowCells => {
  const originalCells = getCellSource(sheet).getRowCells(row);
  const edits = sheet.overlay.cells.get(row);
  if (!edits) return originalCells;
  const cachedCells = editedRowCache.get(edits);
  if (cachedCells) return cachedCells;
  const cells = new Map(originalCells);
  for (const column of edits.keys()) cells.set(column, getCell(sheet, { row, column }));
  editedRowCache.set(edits, cells);
  return cells;
};
