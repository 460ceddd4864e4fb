import type { Size } from '../drawing';
import { getUsedRange } from '../usedRange';
import { getCellSource } from '../workbook';
import { findIndex, getOffset } from './axis';
import { getBottom, getRight } from './rectangle';
import { getRangeBounds, type SheetLayout } from './sheetAxes';
import type { GridMetrics, Viewport } from './viewport';

/** The grid's size, and how much of it is covered. */
export type GridFrame = Pick<GridMetrics, 'size' | 'coveredHeight'>;

const COLUMN_HEADER_HEIGHT = 24;
const MIN_DIGIT_COUNT = 3;
const DIGIT_WIDTH = 7;
const ROW_HEADER_PADDING = 9;

/** The row header is as wide as the longest row number up to `lastRow`. */
export const getHeaderSize = (lastRow: number): Size => ({
  width: Math.max(String(lastRow + 1).length, MIN_DIGIT_COUNT) * DIGIT_WIDTH + ROW_HEADER_PADDING,
  height: COLUMN_HEADER_HEIGHT,
});

export const computeGridMetrics = (
  layout: SheetLayout,
  { size, coveredHeight }: GridFrame,
  viewport: Viewport,
): GridMetrics => {
  const { sheet, rows, columns } = layout;
  const { isRightToLeft, frozenRowCount, frozenColumnCount } = getCellSource(sheet).view;
  const usedRange = getUsedRange(sheet);
  const usedBounds = getRangeBounds(layout, usedRange);
  const lastVisibleRow = findIndex(rows, viewport.y + size.height / viewport.zoom);
  return {
    size,
    headerSize: getHeaderSize(Math.max(usedRange.lastRow, lastVisibleRow)),
    coveredHeight,
    isRightToLeft,
    frozenSize: {
      width: getOffset(columns, frozenColumnCount) - columns.origin,
      height: getOffset(rows, frozenRowCount) - rows.origin,
    },
    sheetStart: { x: columns.origin, y: rows.origin },
    sheetEnd: { x: getOffset(columns, columns.count), y: getOffset(rows, rows.count) },
    usedEnd: { x: getRight(usedBounds), y: getBottom(usedBounds) },
  };
};
