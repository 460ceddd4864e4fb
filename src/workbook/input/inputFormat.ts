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
type InputFormat =
  | { kind: 'text' }
  | { kind: 'percent' }
  | { kind: 'date'; hasTime: boolean }
  | TimeFormat
  | { kind: 'number'; units: string[] };

const LITERAL_TOKEN_TYPES = [TOKEN_CHAR, TOKEN_CURRENCY, TOKEN_ESCAPED, TOKEN_STRING];
const UNIT_PATTERN = /[^\s\d()+-]+/g;

/** The text that `token` displays as it is, or a space for any other token. */
const getLiteralText = ({ type, value }: Token): string => {
  // The value of `[$€-407]` is `€-407`.
  if (type === TOKEN_LOCALE) return String(value).replace(/-.*/, '');
  return LITERAL_TOKEN_TYPES.includes(type) ? String(value) : ' ';
};

const listUnits = (tokens: Token[]): string[] =>
  tokens.map(getLiteralText).join('').match(UNIT_PATTERN) ?? [];

export const getInputFormat = (sheet: Sheet, position: CellPosition): InputFormat => {
  const { numberFormat } = getCellStyle(sheet, position);
  const { type } = getFormatInfo(numberFormat);
  if (type === 'text' || type === 'percent') return { kind: type };
  const tokens = tokenize(numberFormat);
  const isDuration = tokens.some((token) => token.type === TOKEN_DURATION);
  // numfmt classifies a lone elapsed field, such as `[h]`, as a date.
  if (type === 'time' || isDuration) {
    return { kind: 'time', isDuration, hasHours: getFormatDateInfo(numberFormat).hours };
  }
  if (type === 'date' || type === 'datetime') return { kind: 'date', hasTime: type === 'datetime' };
  return { kind: 'number', units: listUnits(tokens) };
};
