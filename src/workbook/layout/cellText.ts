import type { CellValue } from '../cell';
import type { Rectangle, Size } from '../drawing';
import { countCells, getFirstCell, type Range } from '../range';
import { getCell } from '../sheetCells';
import type { HorizontalAlignment, ResolvedStyle, VerticalAlignment } from '../style';
import { getCellSource } from '../workbook';
import { getCellSpans } from './cellSpans';
import { getRangeBounds, type SheetLayout } from './sheetAxes';
import { getDisplayStyle } from './tableStyle';
import {
  CELL_PADDING,
  getIndentWidth,
  getRotatedSize,
  getRotation,
  isStacked,
  measureLines,
} from './textBlock';
import { fitText } from './textFit';
import { joinLines, type TextSpan } from './textLines';
import { getContinuousRange } from './textOverflow';

type TextAlignment = 'left' | 'center' | 'right';

/** Text that is already wrapped and cut to what its cell shows, so that one view can draw it. */
export interface TextBox {
  spans: TextSpan[];
  /** The unrotated box. It is lower than its line when the row is too low for the font. */
  bounds: Rectangle;
  lineCount: number;
  /** As seen on screen, also on a right-to-left sheet. */
  alignment: TextAlignment;
  /** In clockwise degrees, about the center of `bounds`. */
  rotation: number;
}

export interface CellText extends TextBox {
  /** The displayed value before it was wrapped or cut. */
  fullText: string;
}

const VERTICAL_PADDING = 1;
const RIGHT_TO_LEFT_PATTERN = /^[^A-Za-z\u00C0-\u058F]*[\u0590-\u08FF]/;

/** The share of the unused width or height that lies before the text. */
export const ALIGNMENT_FRACTIONS: Record<TextAlignment | VerticalAlignment, number> = {
  left: 0,
  top: 0,
  justify: 0,
  center: 0.5,
  distributed: 0.5,
  right: 1,
  bottom: 1,
};

const TEXT_ALIGNMENTS: Record<Exclude<HorizontalAlignment, 'general'>, TextAlignment> = {
  left: 'left',
  fill: 'left',
  justify: 'left',
  center: 'center',
  centerContinuous: 'center',
  distributed: 'center',
  right: 'right',
};

/** True when the first letter of `text` is Hebrew, Arabic or of another right-to-left script. */
export const isRightToLeftText = (text: string): boolean => RIGHT_TO_LEFT_PATTERN.test(text);

const getTextAlignment = (value: CellValue, style: ResolvedStyle): TextAlignment => {
  if (style.horizontalAlignment !== 'general') return TEXT_ALIGNMENTS[style.horizontalAlignment];
  if (isStacked(style)) return 'center';
  if (value === null) return 'left';
  if (typeof value === 'string') return isRightToLeftText(value) ? 'right' : 'left';
  return typeof value === 'number' ? 'right' : 'center';
};

const alignBox = (
  size: Size,
  cell: Rectangle,
  style: ResolvedStyle,
  fractionX: number,
): Rectangle => {
  const rotatedSize = getRotatedSize(size, getRotation(style));
  const paddingX = CELL_PADDING + getIndentWidth(style);
  const unusedHeight = Math.max(cell.height - rotatedSize.height, 0);
  const paddingY = Math.min(VERTICAL_PADDING, unusedHeight / 2);
  const left = paddingX + (cell.width - 2 * paddingX - rotatedSize.width) * fractionX;
  const top =
    paddingY + (unusedHeight - 2 * paddingY) * ALIGNMENT_FRACTIONS[style.verticalAlignment];
  return {
    x: cell.x + left + (rotatedSize.width - size.width) / 2,
    y: cell.y + top + (rotatedSize.height - size.height) / 2,
    width: size.width,
    height: getRotation(style) === 0 ? Math.min(size.height, cell.height) : size.height,
  };
};

/** Lays out the text of a cell or merged area, if it has any. A single line may be wider than `area`. */
export const layOutCellText = (layout: SheetLayout, area: Range): CellText | null => {
  const { sheet } = layout;
  const position = getFirstCell(area);
  const { content } = getCell(sheet, position);
  const style = getDisplayStyle(sheet, position);
  const isContinuous = style.horizontalAlignment === 'centerContinuous' && countCells(area) === 1;
  const cell = getRangeBounds(layout, isContinuous ? getContinuousRange(sheet, position) : area);
  const spans = getCellSpans(sheet, content, style);
  if (spans.length === 0 || cell.width === 0 || cell.height === 0) return null;

  const fitOptions = { value: content.value, style, styles: sheet.source.styles, size: cell };
  const lines = fitText(spans, fitOptions);
  const alignment = getTextAlignment(content.value, style);
  const fraction = ALIGNMENT_FRACTIONS[alignment];
  const fractionX = getCellSource(sheet).view.isRightToLeft ? 1 - fraction : fraction;
  return {
    fullText: spans.map((span) => span.text).join(''),
    spans: joinLines(lines),
    bounds: alignBox(measureLines(lines), cell, style, fractionX),
    lineCount: lines.length,
    alignment,
    rotation: getRotation(style),
  };
};
