import type { CellContent } from '../cell';
import { formatCellValue } from '../displayText';
import type { HexColor, ResolvedStyle } from '../style';
import { getCellSource, type Sheet } from '../workbook';
import type { TextSpan } from './textLines';

/** For dark text on a light fill, and for light text on a dark one. */
const DARK_GRAY: HexColor = '#737373';
const LIGHT_GRAY: HexColor = '#BDBDBD';
/** The green channel dominates perceived brightness. */
const LIGHT_COLOR_PATTERN = /^#..[D-F]/;

/** More than a cell of the largest size can show. It bounds the cost of measuring. */
const MAX_SPAN_LENGTH = 4096;

const normalizeText = (text: string): string =>
  text
    .slice(0, MAX_SPAN_LENGTH)
    .replace(/[^\n -\uFFFF]/g, (control) => (control === '\t' ? ' ' : ''));

export const grayOutSpans = (spans: TextSpan[]): TextSpan[] =>
  spans.map(({ text, font }) => ({
    text,
    font: { ...font, color: LIGHT_COLOR_PATTERN.test(font.color) ? LIGHT_GRAY : DARK_GRAY },
  }));

/** The text that a cell displays, before it is fitted to the cell. Empty when it displays none. */
export const getCellSpans = (
  sheet: Sheet,
  { value, formula, runs, mediaPath }: CellContent,
  { font, numberFormat }: ResolvedStyle,
): TextSpan[] => {
  if (mediaPath || (value === 0 && !getCellSource(sheet).view.showZeros)) return [];
  if (value === null) {
    return formula ? grayOutSpans([{ text: normalizeText(`=${formula.text}`), font }]) : [];
  }
  const { text, color } = formatCellValue(value, numberFormat, sheet.source.styles);
  if (text === '') return [];
  if (runs && text === value) {
    return runs.map((run) => ({ text: normalizeText(run.text), font: run.font ?? font }));
  }
  return [{ text: normalizeText(text), font: color ? { ...font, color } : font }];
};
