import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { isDateFormat } from 'numfmt';

import { foldText } from '@/helpers/foldText';

import { formatCellValue } from './displayText';
import type { NumberMatcher } from './source';
import type { DisplaySettings } from './style';

const NUMBER_SAMPLES = [
  0,
  0.25,
  Math.PI,
  1234.25,
  12_345.25,
  1_234_567.25,
  123_456_789_012.25,
].flatMap((value) => [value, -value]);
/** Steps of 29.5 days reach every month, every weekday and both halves of the day. */
const DATE_SAMPLES = range(45_000, 45_420, 29.5);

/** A short and a long run of digits stay distinct, so that a long tag is not taken for a date. */
const maskDigits = (text: string): string => text.replace(/\d{1,4}/g, '#');

/** Whether some number could contain `foldedQuery` under `numberFormat`, judged by sample values. */
const mayDisplayText = (
  numberFormat: string,
  foldedQuery: string,
  settings: DisplaySettings,
): boolean => {
  const samples = isDateFormat(numberFormat) ? DATE_SAMPLES : NUMBER_SAMPLES;
  const sampleTexts = samples.map((value) => formatCellValue(value, numberFormat, settings).text);
  const maskedText = maskDigits(foldText(sampleTexts.join(' ')));
  return maskDigits(foldedQuery)
    .split(' ')
    .every((word) => maskedText.includes(word));
};

/**
 * Matches the numbers that display `foldedQuery` under `numberFormat` although their stored digits
 * lack it. Returns null when there can be none.
 */
export const createNumberMatcher = (
  numberFormat: string,
  foldedQuery: string,
  settings: DisplaySettings,
): NumberMatcher | null => {
  if (!mayDisplayText(numberFormat, foldedQuery, settings)) return null;
  const isDisplayed: NumberMatcher = (value) =>
    foldText(formatCellValue(value, numberFormat, settings).text).includes(foldedQuery);
  if (isDateFormat(numberFormat)) return memoize(isDisplayed);
  if (/\D/.test(foldedQuery)) return isDisplayed;
  // Only rounding produces other digits, and it is much faster than formatting.
  return numberFormat === 'General' ? null : (value) => value.toFixed(0).includes(foldedQuery);
};
