import {
  getFormatDateInfo,
  getFormatInfo,
  type Token,
  TOKEN_CHAR,
  TOKEN_CURRENCY,
  TOKEN_DURATION,
  TOKEN_ESCAPED,
  TOKEN_LOCALE,
  TOKEN_STRING,
  tokenize,
} from 'numfmt';

import type { CellPosition } from '../range';
import { getCellStyle } from '../sheetCells';
import type { Sheet } from '../workbook';

export interface TimeFormat {
  kind: 'time';
  /** True for elapsed time, such as `[h]:mm`, which may exceed 24 hours. */
  isDuration: boolean;
  /** False for `mm:ss`. */
  hasHours: boolean;
}

/** What a cell's number format accepts as input. `units` are its currency symbols and unit texts. */
export type InputFormat =
  | { kind: 'text' }
  | { kind: 'percent' }
  | { kind: 'date'; hasTime: boolean }
  | TimeFormat
  | { kind: 'number'; units: string[] };

const LITERAL_TOKEN_TYPES = [TOKEN_CHAR, TOKEN_CURRENCY, TOKEN_ESCAPED, TOKEN_STRING];

/** The text that `token` displays as it is, or a space for any other token. */
const getLiteralText = ({ type, value }: Token): string => {
  // The value of `[$€-407]` is `€-407`.
  if (type === TOKEN_LOCALE) return String(value).replace(/-.*/, '');
  return LITERAL_TOKEN_TYPES.includes(type) ? String(value) : ' ';
};

const listUnits = (numberFormat: string): string[] =>
  tokenize(numberFormat)
    .map(getLiteralText)
    .join('')
    .match(/[^\s\d()+-]+/g) ?? [];

export const getInputFormat = (sheet: Sheet, position: CellPosition): InputFormat => {
  const { numberFormat } = getCellStyle(sheet, position);
  const { type } = getFormatInfo(numberFormat);
  if (type === 'text' || type === 'percent') return { kind: type };
  if (type === 'date' || type === 'datetime') return { kind: 'date', hasTime: type === 'datetime' };
  if (type !== 'time') return { kind: 'number', units: listUnits(numberFormat) };
  return {
    kind: 'time',
    isDuration: tokenize(numberFormat).some((token) => token.type === TOKEN_DURATION),
    hasHours: getFormatDateInfo(numberFormat).hours,
  };
};
