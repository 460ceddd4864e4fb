import type { CellValue } from '../cell';
import { CommandError } from '../commands/CommandError';
import { assertTextLength } from '../commands/commandLimits';
import type { CellPosition } from '../range';
import type { Sheet } from '../workbook';
import { type DateContext, formatDate, parseDate } from './dateInput';
import { convertDateToSerial } from './dateSerial';
import { getInputFormat, type TimeFormat } from './inputFormat';
import type { InputLocale } from './inputLocale';
import { normalizeCharacters } from './normalizeInput';
import { parseAmount, parsePercentage } from './numberInput';
import { parseTime } from './timeInput';

const EXAMPLE_TIME = '14:30';

const requireDate = (text: string, hasTime: boolean, context: DateContext, now: Date): number => {
  const serial = parseDate(text, context, now);
  if (serial !== null) return serial;
  // Day 31 cannot be mistaken for a month, so the example shows the field order.
  const exampleDate = { year: now.getFullYear(), month: 12, day: 31 };
  const dateText = formatDate(convertDateToSerial(exampleDate, context.isDate1904), context);
  const example = hasTime ? `${dateText} ${EXAMPLE_TIME}` : dateText;
  throw new CommandError('invalidDate', `text is not a date in ${context.languageTag}`, example);
};

const requireTime = (text: string, format: TimeFormat): number => {
  const days = parseTime(text, format);
  if (days === null) throw new CommandError('invalidTime', 'text is not a time', EXAMPLE_TIME);
  return days;
};

/**
 * The value that typing `text` gives a cell. The cell's number format decides what is read as a
 * percentage, amount, date or time. Text is kept exactly as typed. `now` supplies an omitted year.
 */
export const parseCellInput = (
  sheet: Sheet,
  position: CellPosition,
  text: string,
  locale: InputLocale,
  now: Date = new Date(),
): CellValue => {
  assertTextLength(text);
  if (text === '') return null;
  const input = normalizeCharacters(text).trim();
  const format = getInputFormat(sheet, position);
  const context = { languageTag: locale.languageTag, isDate1904: sheet.source.styles.isDate1904 };
  switch (format.kind) {
    case 'text':
      return text;
    case 'number':
      return parseAmount(input, format.units, locale) ?? text;
    case 'percent':
      return parsePercentage(input, locale) ?? text;
    case 'date':
      return input === '' ? null : requireDate(input, format.hasTime, context, now);
    case 'time':
      return input === '' ? null : requireTime(input, format);
  }
};
