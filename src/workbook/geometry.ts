import type { Size } from './drawing';
import type { Range } from './range';
import { findColumnSpan } from './sheetCells';
import { convertColumnWidthToPixels, convertPointsToPixels } from './units';
import { getCellSource, type Sheet } from './workbook';

export const isRowHidden = (sheet: Sheet, row: number): boolean => {
  const properties = getCellSource(sheet).rowProperties.get(row);
  return properties !== undefined && (properties.isHidden || properties.height === 0);
};

export const isColumnHidden = (sheet: Sheet, column: number): boolean => {
  const span = findColumnSpan(getCellSource(sheet), column);
  return span !== undefined && (span.isHidden || span.width === 0);
};

/** The width in px of a column that has no stored width. */
export const getDefaultColumnWidth = (sheet: Sheet): number => {
  const { defaultColumnWidth, baseColumnWidth } = getCellSource(sheet);
  const { maxDigitWidth } = sheet.source.styles;
  if (defaultColumnWidth !== null)
    return convertColumnWidthToPixels(defaultColumnWidth, maxDigitWidth);
  const padding = 2 * Math.ceil(maxDigitWidth / 4) + 1;
  return Math.ceil((baseColumnWidth * maxDigitWidth + padding) / 8) * 8;
};

/** The width of `column` in px, or 0 when it is hidden. */
export const getColumnWidth = (sheet: Sheet, column: number): number => {
  if (isColumnHidden(sheet, column)) return 0;
  const width =
    sheet.overlay.columnWidths.get(column) ?? findColumnSpan(getCellSource(sheet), column)?.width;
  return width
    ? convertColumnWidthToPixels(width, sheet.source.styles.maxDigitWidth)
    : getDefaultColumnWidth(sheet);
};

/** The height of `row` in px, or 0 when it is hidden. */
export const getRowHeight = (sheet: Sheet, row: number): number => {
  if (isRowHidden(sheet, row)) return 0;
  const { rowProperties, defaultRowHeight } = getCellSource(sheet);
  return convertPointsToPixels(
    sheet.overlay.rowHeights.get(row) ?? rowProperties.get(row)?.height ?? defaultRowHeight,
  );
};

export const getRangeSize = (sheet: Sheet, range: Range): Size => {
  const size = { width: 0, height: 0 };
  for (let column = range.firstColumn; column <= range.lastColumn; column += 1) {
    size.width += getColumnWidth(sheet, column);
  }
  for (let row = range.firstRow; row <= range.lastRow; row += 1) {
    size.height += getRowHeight(sheet, row);
  }
  return size;
};
