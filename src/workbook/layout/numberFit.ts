import range from 'lodash/range';

import type { CellValue } from '../cell';
import { formatCellValue } from '../displayText';
import type { StyleSource } from '../style';
import { measureText } from './fontMetrics';
import { scaleLine, type TextLine, type TextSpan } from './textLines';

/** Excel rounds digit widths down to whole px, so a number that fits there can be wider here. */
const MIN_NUMBER_SCALE = 0.82;
const GENERAL_PRECISIONS = range(10, 0, -1);
const SCIENTIFIC_FORMATS = [
  '0.0####E+00',
  '0.0###E+00',
  '0.0##E+00',
  '0.0#E+00',
  '0.0E+00',
  '0E+00',
];

interface NumberFitOptions {
  value: CellValue;
  numberFormat: string;
  styles: StyleSource;
  capacity: number;
}

/** The General format drops decimals, and then turns scientific, until the number fits. */
const listShorterTexts = (value: number, styles: StyleSource): string[] => [
  ...GENERAL_PRECISIONS.map(
    (precision) => formatCellValue(Number(value.toPrecision(precision)), 'General', styles).text,
  ),
  ...SCIENTIFIC_FORMATS.map((format) => formatCellValue(value, format, styles).text),
];

/** A number is never cut, because part of one reads as another number: it shows as `####`. */
export const fitNumber = (span: TextSpan, options: NumberFitOptions): TextLine => {
  const { value, numberFormat, styles, capacity } = options;
  const { font } = span;
  const scale = capacity / measureText(span.text, font);
  if (scale >= 1) return [span];
  const isGeneral = typeof value === 'number' && numberFormat.toLowerCase() === 'general';
  const canRound = isGeneral && !Number.isInteger(value);
  if (scale >= MIN_NUMBER_SCALE && !canRound) return scaleLine([span], scale);
  const shorterText = isGeneral
    ? listShorterTexts(value, styles).find((text) => measureText(text, font) <= capacity)
    : undefined;
  const hashCount = Math.max(Math.floor(capacity / measureText('#', font)), 0);
  return [{ text: shorterText ?? '#'.repeat(hashCount), font }];
};
