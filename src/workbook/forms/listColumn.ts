import min from 'lodash/min';
import range from 'lodash/range';

import { yieldWhenDue } from '@/helpers/task';

import { isContentEmpty } from '../cell';
import { getCellArea } from '../merges';
import { type CellPosition, containsCell, countCells, createRange, type Range } from '../range';
import { getCell, getInheritedFormat, getRowCells } from '../sheetCells';
import type { ResolvedStyle } from '../style';
import { getUsedRange } from '../usedRange';
import { getCellSource, type Sheet } from '../workbook';
import { getPlaceholder, hasBorder, isPhotoSized, isSimilarStyle } from './similarAreas';

/** Reads the cells of one column, with their edits, without parsing rows. */
interface ColumnReader {
  isEmpty: (row: number) => boolean;
  getStyle: (row: number) => ResolvedStyle;
}

const createColumnReader = async (sheet: Sheet, column: number): Promise<ColumnReader> => {
  const cellSource = getCellSource(sheet);
  const storedCells = await cellSource.scanColumn(column);
  const findEdit = (row: number) => sheet.overlay.cells.get(row)?.get(column);
  return {
    isEmpty: (row) => {
      const content = findEdit(row)?.content;
      return content ? isContentEmpty(content) : (storedCells.get(row)?.isEmpty ?? true);
    },
    getStyle: (row) => {
      const format =
        findEdit(row)?.format ??
        storedCells.get(row) ??
        getInheritedFormat(cellSource, { row, column });
      return sheet.source.styles.getStyle(format.styleIndex);
    },
  };
};

/** The leftmost column, other than that of `position`, in which the row has content. */
const findKeyColumn = (sheet: Sheet, { row, column }: CellPosition): number | undefined =>
  min(
    [...getRowCells(sheet, row)]
      .filter(([key, { content }]) => key !== column && !isContentEmpty(content))
      .map(([key]) => key),
  );

/** The data rows of the table or filter range that contains `position`. */
const findDeclaredDataRange = (sheet: Sheet, position: CellPosition): Range | undefined => {
  const { autoFilterRange } = getCellSource(sheet);
  const dataRanges = sheet.source.tables.map((table) => ({
    ...table.range,
    firstRow: table.range.firstRow + table.headerRowCount,
    lastRow: table.range.lastRow - table.totalsRowCount,
  }));
  if (autoFilterRange) {
    const lastRow = Math.min(autoFilterRange.lastRow, getUsedRange(sheet).lastRow);
    dataRanges.push({ ...autoFilterRange, firstRow: autoFilterRange.firstRow + 1, lastRow });
  }
  return dataRanges.find((dataRange) => containsCell(dataRange, position));
};

/** Whether the cell is in a table, or in one of consecutive rows that each hold a record. */
export const isListCell = (sheet: Sheet, position: CellPosition): boolean => {
  if (findDeclaredDataRange(sheet, position)) return true;
  if (findKeyColumn(sheet, position) === undefined) return false;
  if (!isPhotoSized(sheet, createRange(position))) return true;
  return [position.row - 1, position.row + 1].some(
    (row) => row >= 0 && isPhotoSized(sheet, createRange({ ...position, row })),
  );
};

/** A total row has a formula in a column where the data row `dataRow` has none. */
const isTotalRow = (sheet: Sheet, row: number, dataRow: number): boolean =>
  [...getRowCells(sheet, row)].some(
    ([column, { content }]) =>
      content.formula && !getCell(sheet, { row: dataRow, column }).content.formula,
  );

/**
 * Without a table, a list starts under its header. It ends at the first blank row, unless its cells
 * have borders: then it continues through later sections.
 */
const inferDataRows = async (
  sheet: Sheet,
  position: CellPosition,
  cells: ColumnReader,
): Promise<number[]> => {
  const keyCells = await createColumnReader(
    sheet,
    findKeyColumn(sheet, position) ?? position.column,
  );
  const hasRecord = (row: number): boolean =>
    !keyCells.isEmpty(row) || findKeyColumn(sheet, { ...position, row }) !== undefined;
  const style = cells.getStyle(position.row);

  let firstRow = position.row;
  let lastRow = position.row;
  while (firstRow > 0 && hasRecord(firstRow - 1)) firstRow -= 1;
  while (hasRecord(lastRow + 1)) lastRow += 1;
  const blockRows = hasBorder(style)
    ? range(getUsedRange(sheet).lastRow + 1)
    : range(firstRow, lastRow + 1);
  const headerRow = blockRows.find((row) => row < position.row && !cells.isEmpty(row)) ?? -1;

  const isTall = isPhotoSized(sheet, createRange(position));
  const dataRows = blockRows.filter(
    (row) =>
      row > headerRow &&
      hasBorder(cells.getStyle(row)) === hasBorder(style) &&
      isSimilarStyle(cells.getStyle(row), style) &&
      hasRecord(row) &&
      (!isTall || isPhotoSized(sheet, createRange({ ...position, row }))),
  );
  return isTotalRow(sheet, dataRows.at(-1) ?? position.row, position.row)
    ? dataRows.slice(0, -1)
    : dataRows;
};

/** The cells of a list's column that are empty, or hold the same placeholder as `position`. */
export const listEmptyColumnCells = async (
  sheet: Sheet,
  position: CellPosition,
): Promise<Range[]> => {
  const cells = await createColumnReader(sheet, position.column);
  const dataRange = findDeclaredDataRange(sheet, position);
  const rows = dataRange
    ? range(dataRange.firstRow, dataRange.lastRow + 1)
    : await inferDataRows(sheet, position, cells);
  const placeholder = getPlaceholder(sheet, createRange(position));
  const emptyCells: Range[] = [];
  for (const row of rows) {
    const area = getCellArea(sheet, { row, column: position.column });
    const isEmpty =
      cells.isEmpty(row) || (placeholder !== '' && getPlaceholder(sheet, area) === placeholder);
    if (isEmpty && countCells(area) === 1) emptyCells.push(area);
    await yieldWhenDue();
  }
  return emptyCells;
};
