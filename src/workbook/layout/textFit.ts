import takeWhile from 'lodash/takeWhile';

import type { CellValue } from '../cell';
import type { Size } from '../drawing';
import type { ResolvedStyle, StyleSource } from '../style';
import { fitNumber } from './numberFit';
import { breakLines, getLineCapacity, getRotation } from './textBlock';
import {
  clipLine,
  measureLineHeight,
  measureLineWidth,
  scaleLine,
  type TextLine,
  type TextSpan,
} from './textLines';

/** The fraction of a line box that its glyphs occupy. */
const INK_FRACTION = 0.7;

interface TextFitOptions {
  value: CellValue;
  style: ResolvedStyle;
  styles: StyleSource;
  size: Size;
}

/** Keeps the first line, and the further ones whose glyphs end within `maxHeight`. */
export const takeFittingLines = (lines: TextLine[], maxHeight: number): TextLine[] => {
  let top = 0;
  return takeWhile(lines, (line, index) => {
    const height = measureLineHeight(line);
    const inkBottom = top + height * INK_FRACTION;
    top += height;
    return index === 0 || inkBottom <= maxHeight;
  });
};

const fitSingleLine = (
  line: TextLine,
  { value, style, styles, size }: TextFitOptions,
): TextLine => {
  const capacity = Math.max(getLineCapacity(size, style), 1);
  const [firstSpan] = line;
  if (style.shrinkToFit) return scaleLine(line, Math.min(capacity / measureLineWidth(line), 1));
  if (firstSpan && value !== null && typeof value !== 'string') {
    return fitNumber(firstSpan, { value, numberFormat: style.numberFormat, styles, capacity });
  }
  if (style.horizontalAlignment === 'fill') {
    const repeatCount = Math.floor(capacity / Math.max(measureLineWidth(line), 1));
    return Array.from({ length: Math.max(repeatCount, 1) }, () => line).flat();
  }
  return getRotation(style) === 0 ? line : clipLine(line, 0, capacity);
};

/** Wraps, shrinks or shortens `spans` for a cell of `size`. A horizontal line may remain too wide. */
export const fitText = (spans: TextSpan[], options: TextFitOptions): TextLine[] => {
  const { value, style, size } = options;
  const lines = breakLines(spans, { value, style, capacity: getLineCapacity(size, style) });
  if (lines.length === 1) return lines.map((line) => fitSingleLine(line, options));
  return takeFittingLines(lines, Math.abs(getRotation(style)) > 45 ? size.width : size.height);
};
