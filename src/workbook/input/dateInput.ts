import partition from 'lodash/partition';
import without from 'lodash/without';
import zipObject from 'lodash/zipObject';
import { format } from 'numfmt';

import { type DateField, findMonth, getDateLayout, ISO_FIELD_ORDER } from './dateLocale';
import { type CalendarDate, convertDateToSerial, getEpochOffset, isValidDate } from './dateSerial';
import { CLOCK_FORMAT, formatTime, parseTime } from './timeInput';

export interface DateContext {
  languageTag: string;
  isDate1904: boolean;
}

type DateFields = Partial<Record<DateField, string>>;

const TRAILING_TIME_PATTERN = /[ T](\d{1,2}(?:[:h]\d\d.*|(?:\.\d\d)? ?[ap]\.?m\.?))$/i;
const TOKEN_PATTERN = /\d+|[^\d ,./年月日년월일-]+/g;
/** Ordinal suffixes and prepositions, as in "1st of May" and "7 de enero". */
const FILLER_PATTERN = /^(st|nd|rd|th|er|of|de)$/i;
const YEAR_PATTERN = /^(\d\d){1,2}$/;
/** As on Windows, a two-digit year is from 1950 to 2049. */
const TWO_DIGIT_YEAR_PIVOT = 50;
const FORMAT_CODES = { year: 'yyyy', month: 'mm', day: 'dd' };

const isFullYear = (digits = ''): boolean => digits.length === 4;

const assignNumbers = (numbers: string[], fieldOrder: readonly DateField[]): DateFields | null => {
  const [first, second] = numbers;
  if (numbers.length === 3) {
    return zipObject(isFullYear(first) ? ISO_FIELD_ORDER : fieldOrder, numbers);
  }
  if (numbers.length !== 2) return null;
  if (isFullYear(first)) return { year: first, month: second };
  if (isFullYear(second)) return { month: first, year: second };
  return zipObject(without(fieldOrder, 'year'), numbers);
};

const assignNumbersBesideMonth = (numbers: string[], month: string): DateFields | null => {
  const [first, second] = numbers;
  if (numbers.length === 0 || numbers.length > 2) return null;
  return isFullYear(first)
    ? { year: first, month, day: second }
    : { day: first, month, year: second };
};

const parseFields = (text: string, languageTag: string): DateFields | null => {
  const tokens = (text.match(TOKEN_PATTERN) ?? []).filter((token) => !FILLER_PATTERN.test(token));
  const [numbers, [word, ...extraWords]] = partition(tokens, (token) => /^\d/.test(token));
  if (word === undefined) return assignNumbers(numbers, getDateLayout(languageTag).fieldOrder);
  const month = findMonth(word, languageTag);
  return month && extraWords.length === 0 ? assignNumbersBesideMonth(numbers, String(month)) : null;
};

const expandYear = (digits: string): number => {
  const year = Number(digits);
  if (isFullYear(digits)) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
};

const parseCalendarDate = (text: string, languageTag: string, now: Date): CalendarDate | null => {
  const fields = parseFields(text, languageTag);
  if (!fields) return null;
  const { year = String(now.getFullYear()), month, day = '1' } = fields;
  if (!YEAR_PATTERN.test(year)) return null;
  return { year: expandYear(year), month: Number(month), day: Number(day) };
};

/** Returns the serial number of a date with an optional time. `now` supplies an omitted year. */
export const parseDate = (text: string, context: DateContext, now: Date): number | null => {
  const timeMatch = TRAILING_TIME_PATTERN.exec(text);
  const time = timeMatch?.[1] ? parseTime(timeMatch[1], CLOCK_FORMAT) : 0;
  const date = parseCalendarDate(text.slice(0, timeMatch?.index), context.languageTag, now);
  if (time === null || !date || !isValidDate(date, context.isDate1904)) return null;
  return convertDateToSerial(date, context.isDate1904) + time;
};

/** The inverse of `parseDate`, to the nearest second. */
export const formatDate = (serial: number, { languageTag, isDate1904 }: DateContext): string => {
  const { fieldOrder, separator } = getDateLayout(languageTag);
  const numberFormat = fieldOrder.map((field) => FORMAT_CODES[field]).join(`"${separator}"`);
  const dateText = format(numberFormat, serial + getEpochOffset(isDate1904));
  return Number.isInteger(serial) ? dateText : `${dateText} ${formatTime(serial, CLOCK_FORMAT)}`;
};
