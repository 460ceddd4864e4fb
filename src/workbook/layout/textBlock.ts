import sumBy from 'lodash/sumBy';

import type { CellValue } from '../cell';
import type { Size } from '../drawing';
import type { ResolvedStyle } from '../style';
import {
  measureLineHeight,
  measureWidestLine,
  type TextLine,
  type TextSpan,
  wrapSpans,
} from './textLines';

/** Half of the 5 px that Excel adds to a column's width. */
export const CELL_PADDING = 2.5;
const INDENT_WIDTH = 9;
const STACKED_ROTATION = 255;
const WRAPPING_ALIGNMENTS: readonly string[] = ['justify', 'distributed'];

export const isStacked = (style: ResolvedStyle): boolean => style.textRotation === STACKED_ROTATION;

/** In clockwise degrees, from -90 to 90. */
export const getRotation = ({ textRotation }: ResolvedStyle): number => {
  if (textRotation === 0 || textRotation > 180) return 0;
  return textRotation > 90 ? textRotation - 90 : -textRotation;
};

export const getIndentWidth = ({ indent, horizontalAlignment }: ResolvedStyle): number =>
  horizontalAlignment === 'center' ? 0 : indent * INDENT_WIDTH;

/** Excel never wraps a number. */
export const isWrapped = (value: CellValue, style: ResolvedStyle): boolean =>
  typeof value === 'string' &&
  (style.wrap ||
    WRAPPING_ALIGNMENTS.includes(style.horizontalAlignment) ||
    WRAPPING_ALIGNMENTS.includes(style.verticalAlignment));

/** The length in px of the longest line that fits in a cell of `size`. */
export const getLineCapacity = (size: Size, style: ResolvedStyle): number => {
  const rotation = getRotation(style);
  if (rotation === 0) return size.width - 2 * CELL_PADDING - getIndentWidth(style);
  return (size.height - CELL_PADDING) / Math.abs(Math.sin((rotation * Math.PI) / 180));
};

export const breakLines = (
  spans: TextSpan[],
  { value, style, capacity }: { value: CellValue; style: ResolvedStyle; capacity: number },
): TextLine[] => {
  if (isStacked(style)) {
    return spans.flatMap(({ text, font }) =>
      Array.from(text, (character) => [{ text: character.trim(), font }]),
    );
  }
  if (isWrapped(value, style)) return wrapSpans(spans, capacity);
  return [spans.map(({ text, font }) => ({ text: text.replace(/\n/g, ' '), font }))];
};

export const measureLines = (lines: readonly TextLine[]): Size => ({
  width: measureWidestLine(lines),
  height: sumBy(lines, measureLineHeight),
});

/** The size of the box that encloses `size` after it is rotated by `degrees`. */
export const getRotatedSize = (size: Size, degrees: number): Size => {
  if (degrees === 0) return size;
  const sine = Math.abs(Math.sin((degrees * Math.PI) / 180));
  const cosine = Math.abs(Math.cos((degrees * Math.PI) / 180));
  return {
    width: size.width * cosine + size.height * sine,
    height: size.width * sine + size.height * cosine,
  };
};
