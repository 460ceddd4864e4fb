import type { InputLocale } from './inputLocale';
import { normalizeCharacters } from './normalizeInput';

/** Excel keeps this many digits, so a longer number, such as a serial number, stays text. */
export const MAX_DIGIT_COUNT = 15;

const INTEGER_PATTERN = /^(0|[1-9]\d*)$/;
/** `_` stands for the locale's group separator. */
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(_\d{3})+$/;
/** The South Asian grouping, as in `1,23,456`. */
const LAKHS_PATTERN = /^[1-9]\d?(,\d\d)+,\d{3}$/;

const isInteger = (text: string, groupSeparator: string): boolean =>
  INTEGER_PATTERN.test(text) ||
  (!text.includes('_') && THOUSANDS_PATTERN.test(text.split(groupSeparator).join('_'))) ||
  (groupSeparator === ',' && LAKHS_PATTERN.test(text));

/** Parses a plain number in `locale`, times 10 to the power of `exponent`, with no rounding error. */
const parseNumber = (text: string, locale: InputLocale, exponent = 0): number | null => {
  const isNegative = text.startsWith('-');
  const [integerText = '', fraction, ...extraParts] = text
    .slice(isNegative ? 1 : 0)
    .split(locale.decimalSeparator);
  const integer = integerText === '' && fraction ? '0' : integerText;
  if (extraParts.length > 0 || !/^\d+$/.test(fraction ?? '0')) return null;
  if (!isInteger(integer, normalizeCharacters(locale.groupSeparator))) return null;
  const digits = integer.replace(/^0|\D/g, '') + (fraction ?? '');
  if (digits.length > MAX_DIGIT_COUNT) return null;
  const magnitude = Number(`0${digits}e${exponent - (fraction?.length ?? 0)}`);
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
};

/** As in Excel, `12` and `12%` both mean 12% in a percentage cell. */
export const parsePercentage = (text: string, locale: InputLocale): number | null =>
  parseNumber(text.replace(/^% ?(?!.*%)| ?%$/, ''), locale, -2);

const removeUnit = (text: string, unit: string): string => {
  if (text.endsWith(unit)) return text.slice(0, -unit.length).trimEnd();
  const sign = text.startsWith('-') ? '-' : '';
  if (!text.startsWith(sign + unit)) return text;
  return sign + text.slice(sign.length + unit.length).trimStart();
};

/** Parses a number that may have one of `units` before or after it. */
export const parseAmount = (
  text: string,
  units: readonly string[],
  locale: InputLocale,
): number | null => {
  const candidates = [text, ...units.map((unit) => removeUnit(text, normalizeCharacters(unit)))];
  const numbers = candidates.map((candidate) => parseNumber(candidate, locale));
  return numbers.find((number) => number !== null) ?? null;
};
