import memoize from 'lodash/memoize';
import { getLocale } from 'numfmt';

import { foldText } from '@/helpers/foldText';

import type { CalendarDate } from './dateSerial';
import { normalizeCharacters } from './normalizeInput';

export type DateField = keyof CalendarDate;

interface DateLayout {
  fieldOrder: readonly DateField[];
  separator: string;
}

export const ISO_FIELD_ORDER: readonly DateField[] = ['year', 'month', 'day'];

const PROBE_DATE = new Date(2033, 10, 22, 12);
/** By the first number of the formatted `PROBE_DATE`. */
const FIELD_ORDERS: Record<string, readonly DateField[]> = {
  22: ['day', 'month', 'year'],
  11: ['month', 'day', 'year'],
};
const MIN_MONTH_PREFIX_LENGTH = 3;

/** How a locale writes a date in numbers. */
export const getDateLayout = memoize((languageTag: string): DateLayout => {
  const formatter = new Intl.DateTimeFormat(languageTag, {
    calendar: 'gregory',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const text = normalizeCharacters(formatter.format(PROBE_DATE));
  const [, firstNumber = '', separator = '-'] = /(\d+)([./-])/.exec(text) ?? [];
  return { fieldOrder: FIELD_ORDERS[firstNumber] ?? ISO_FIELD_ORDER, separator };
});

const findMonthInLanguage = (prefix: string, languageTag: string): number | undefined => {
  const { mmmm: names = [], mmm: abbreviations = [] } = getLocale(languageTag) ?? {};
  const months = names.flatMap((name, index) =>
    [name, abbreviations[index] ?? ''].some((text) => foldText(text).startsWith(prefix))
      ? [index + 1]
      : [],
  );
  return months.length === 1 ? months[0] : undefined;
};

/** The number of the only month whose name, in the user's language or in English, starts so. */
export const findMonth = (word: string, languageTag: string): number | undefined => {
  const prefix = foldText(word);
  if (prefix.length < MIN_MONTH_PREFIX_LENGTH) return undefined;
  const language = languageTag.replace(/-.*/, '');
  return findMonthInLanguage(prefix, language) ?? findMonthInLanguage(prefix, 'en');
};
