import type { Cell } from '../cell';
import { resolveStyle } from '../style';
import { convertPointsToPixels, MAX_ROW_HEIGHT_POINTS } from '../units';
import type { Sheet } from '../workbook';
import { getCellSpans } from './cellSpans';
import { getLineHeight } from './fontMetrics';
import {
  breakLines,
  CELL_PADDING,
  getLineCapacity,
  getRotatedSize,
  getRotation,
  isWrapped,
  measureLines,
} from './textBlock';

/** With this, a line of Calibri 11 takes Excel's 20 px. */
const LINE_SPACING = 2;
const MAX_HEIGHT = convertPointsToPixels(MAX_ROW_HEIGHT_POINTS);

const measureTextHeight = (sheet: Sheet, { content, format }: Cell, width: number): number => {
  const style = resolveStyle(sheet.source.styles, format);
  const capacity = getLineCapacity({ width, height: MAX_HEIGHT }, style);
  const spans = getCellSpans(sheet, content, style);
  const lines = breakLines(spans, { value: content.value, style, capacity });
  const rotation = getRotation(style);
  const spacing = rotation === 0 ? lines.length * LINE_SPACING : 2 * CELL_PADDING;
  return getRotatedSize(measureLines(lines), rotation).height + spacing;
};

/**
 * The row height in px that `cell` needs, or 0 for one line that is no larger than the default font.
 * `getWidth` returns null for a merged cell, whose text Excel does not fit.
 */
export const getRequiredHeight = (
  sheet: Sheet,
  cell: Cell,
  getWidth: () => number | null,
): number => {
  const { styles } = sheet.source;
  const { value, runs } = cell.content;
  const style = resolveStyle(styles, cell.format);
  const isFontLarge = style.font.size > styles.getStyle(0).font.size;
  const fontHeight = isFontLarge ? getLineHeight(style.font) + LINE_SPACING : 0;
  const isPlainLine = !runs && style.textRotation === 0 && !isWrapped(value, style);
  const width = isPlainLine || value === null ? null : getWidth();
  const textHeight = width ? measureTextHeight(sheet, cell, width) : 0;
  return Math.min(Math.round(Math.max(fontHeight, textHeight)), MAX_HEIGHT);
};
