import type { CellPosition } from '../range';
import { getCell } from '../sheetCells';
import type { Sheet } from '../workbook';
import { formatDate } from './dateInput';
import { getEpochOffset } from './dateSerial';
import { getInputFormat } from './inputFormat';
import type { InputLocale } from './inputLocale';
import { MAX_DIGIT_COUNT } from './numberInput';
import { formatTime } from './timeInput';

/** 1 January 10000 in the 1900 date system. */
const END_DATE_SERIAL = 2_958_466;

const decimalFormatter = new Intl.NumberFormat('en-US', {
  maximumSignificantDigits: MAX_DIGIT_COUNT,
  useGrouping: false,
});

const formatDecimal = (value: number, { decimalSeparator }: InputLocale): string =>
  decimalFormatter.format(value).replace('.', decimalSeparator);

const getNumberEditText = (
  sheet: Sheet,
  position: CellPosition,
  value: number,
  locale: InputLocale,
): string => {
  const { isDate1904 } = sheet.source.styles;
  const format = getInputFormat(sheet, position);
  const isSerial = value >= 0 && value + getEpochOffset(isDate1904) < END_DATE_SERIAL;
  if (format.kind === 'date' && isSerial) {
    return formatDate(value, { languageTag: locale.languageTag, isDate1904 });
  }
  if (format.kind === 'time' && isSerial) return formatTime(value, format);
  if (format.kind === 'percent') return `${formatDecimal(value * 100, locale)}%`;
  return formatDecimal(value, locale);
};

/** The text that editing a cell starts with: its unrounded value as one would type it in `locale`. */
export const getEditText = (sheet: Sheet, position: CellPosition, locale: InputLocale): string => {
  const { value, formula, mediaPath } = getCell(sheet, position).content;
  if (mediaPath) return '';
  if (formula) return `=${formula.text}`;
  if (typeof value === 'number') return getNumberEditText(sheet, position, value, locale);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  return typeof value === 'string' ? value : (value?.error ?? '');
};
