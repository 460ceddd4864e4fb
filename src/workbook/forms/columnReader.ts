import { isContentEmpty } from '../cell';
import { getInheritedFormat } from '../sheetCells';
import type { ResolvedStyle } from '../style';
import { getCellSource, type Sheet } from '../workbook';

/** Reads the cells of one column, with their edits, without parsing rows. */
export interface ColumnReader {
  isEmpty: (row: number) => boolean;
  getStyle: (row: number) => ResolvedStyle;
}

export const createColumnReader = async (sheet: Sheet, column: number): Promise<ColumnReader> => {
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
