import type { CellContent, TextRun } from '../cell';
import { formatCellValue } from '../displayText';
import type { Font, HexColor, ResolvedStyle } from '../style';
import { getCellSource, type Sheet } from '../workbook';
import type { TextSpan } from './textLines';

/** For dark text on a light fill, and for light text on a dark one. */
const DARK_GRAY: HexColor = '#737373';
const LIGHT_GRAY: HexColor = '#BDBDBD';
/** The green channel dominates perceived brightness. */
const LIGHT_COLOR_PATTERN = /^#..[D-F]/;

/** More than a cell of the largest size can show. It bounds the cost of measuring. */
const MAX_SPAN_LENGTH = 4096;

const SCRIPT_DIGITS = { superscript: '⁰¹²³⁴⁵⁶⁷⁸⁹', subscript: '₀₁₂₃₄₅₆₇₈₉' };
const SCRIPT_SCALE = 0.66;

const normalizeText = (text: string): string =>
  text
    .slice(0, MAX_SPAN_LENGTH)
    .replace(/[^\n -\uFFFF]/g, (control) => (control === '\t' ? ' ' : ''));

export const grayOutSpans = (spans: TextSpan[]): TextSpan[] =>
  spans.map(({ text, font }) => ({
    text,
    font: { ...font, color: LIGHT_COLOR_PATTERN.test(font.color) ? LIGHT_GRAY : DARK_GRAY },
  }));

/** A phone cannot shift the baseline of a run, so raised and lowered digits use their own glyphs. */
const convertRunToSpan = (run: TextRun, font: Font): TextSpan => {
  const text = normalizeText(run.text);
  if (!run.verticalAlignment) return { text, font };
  if (/^\d+\s*$/.test(text)) {
    const digits = SCRIPT_DIGITS[run.verticalAlignment];
    return { text: text.replace(/\d/g, (digit) => digits.charAt(Number(digit))), font };
  }
  return { text, font: { ...font, size: font.size * SCRIPT_SCALE } };
};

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
  if (runs && text === value) return runs.map((run) => convertRunToSpan(run, run.font ?? font));
  return [{ text: normalizeText(text), font: color ? { ...font, color } : font }];
};
