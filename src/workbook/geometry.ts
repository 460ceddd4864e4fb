import { memoizeByIdentity } from '@/helpers/memoizeByIdentity';

import type { RowCells } from './cell';
import type { Size } from './drawing';
import { getRequiredHeight } from './layout/automaticHeight';
import { getCellArea } from './merges';
import { countCells, countRows, type Range } from './range';
import { findColumnSpan, getRowCells } from './sheetCells';
import { convertColumnWidthToPixels, convertPointsToPixels } from './units';
import { EMPTY_OVERLAY, getCellSource, type Overlay, type Sheet } from './workbook';

export const isRowHidden = (sheet: Sheet, row: number): boolean => {
  const { rowProperties, visibleRowEnd } = getCellSource(sheet);
  if (row >= visibleRowEnd) return true;
  const properties = rowProperties.get(row);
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

/** The height in px that `row` has without looking at its cells, or 0 when it is hidden. */
export const getStoredRowHeight = (sheet: Sheet, row: number): number => {
  if (isRowHidden(sheet, row)) return 0;
  const { rowProperties, defaultRowHeight } = getCellSource(sheet);
  return convertPointsToPixels(
    sheet.overlay.rowHeights.get(row) ?? rowProperties.get(row)?.height ?? defaultRowHeight,
  );
};

const computeAutomaticHeight = (sheet: Sheet, row: number): number => {
  let height = convertPointsToPixels(getCellSource(sheet).defaultRowHeight);
  getRowCells(sheet, row).forEach((cell, column) => {
    const getArea = (): Range => getCellArea(sheet, { row, column });
    const getWidth = (): number | null =>
      countCells(getArea()) === 1 ? getColumnWidth(sheet, column) : null;
    const requiredHeight = getRequiredHeight(sheet, cell, getWidth);
    if (requiredHeight > height && countRows(getArea()) === 1) height = requiredHeight;
  });
  return height;
};

/** An automatic height depends only on the row's cells, the column widths and the merges. */
const getAutomaticHeightCache = memoizeByIdentity<
  Overlay['columnWidths'],
  Overlay['merges'],
  WeakMap<RowCells, number>
>(() => new WeakMap());

const getAutomaticHeight = (sheet: Sheet, row: number): number => {
  const cells = getRowCells(sheet, row);
  if (cells.size === 0) return convertPointsToPixels(getCellSource(sheet).defaultRowHeight);
  const cache = getAutomaticHeightCache(sheet.overlay.columnWidths, sheet.overlay.merges);
  const height = cache.get(cells) ?? computeAutomaticHeight(sheet, row);
  cache.set(cells, height);
  return height;
};

const isRowHeightFixed = (sheet: Sheet, row: number): boolean => {
  const { rowProperties, isDefaultRowHeightCustom } = getCellSource(sheet);
  const properties = rowProperties.get(row);
  const isCustom = properties?.height ? properties.isCustomHeight : isDefaultRowHeightCustom;
  return isCustom || sheet.overlay.rowHeights.has(row) || isRowHidden(sheet, row);
};

const hasStoredHeight = (sheet: Sheet, row: number): boolean =>
  Boolean(getCellSource(sheet).rowProperties.get(row)?.height);

/** True when the file stores an automatic height for `row`, and edits in that row have changed it. */
export const isStoredRowHeightOutdated = (sheet: Sheet, row: number): boolean => {
  if (!sheet.overlay.cells.has(row)) return false;
  if (!hasStoredHeight(sheet, row) || isRowHeightFixed(sheet, row)) return false;
  const originalSheet = { ...sheet, overlay: EMPTY_OVERLAY };
  return getAutomaticHeight(sheet, row) !== getAutomaticHeight(originalSheet, row);
};

/** The height of `row` in px as it is drawn, or 0 when it is hidden. It may parse the row. */
export const getRowHeight = (sheet: Sheet, row: number): number => {
  const isAutomatic = hasStoredHeight(sheet, row)
    ? isStoredRowHeightOutdated(sheet, row)
    : !isRowHeightFixed(sheet, row);
  return isAutomatic ? getAutomaticHeight(sheet, row) : getStoredRowHeight(sheet, row);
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
