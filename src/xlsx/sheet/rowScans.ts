import sortedUniq from 'lodash/sortedUniq';

import { foldText } from '@/helpers/foldText';
import type { TaskOptions } from '@/helpers/task';
import { UnsupportedFileError } from '@/workbook/fileErrors';
import { formatColumnName } from '@/workbook/reference';
import type { CellSource } from '@/workbook/source';

import type { SharedStrings } from '../sharedStrings';
import { extractText, hasText, removeSpecialMarkup } from '../xml/markup';
import { parseNumber } from '../xml/query';
import type { RowIndex } from './rowIndex';
import { CELL_OPENING, normalizeRowXml, STYLE_PATTERN } from './rowMarkup';

/** Captures the index in a cell of type `s`. */
const SHARED_STRING_PATTERN = /["']s["'][^>]*>\s*<(?:[^\s<>:]+:)?v[^>]*>\s*(\d+)/g;
/** A number stored with binary noise, such as `2.2999999999999998` for 2.3. */
const LONG_DECIMAL_PATTERN = />(-?\d+\.\d{8,}(?:e[+-]?\d+)?)</gi;
const SIGNIFICANT_DIGIT_COUNT = 15;

const hasSharedString = (cellsXml: string, isMatch: (index: number) => boolean): boolean => {
  const xml = removeSpecialMarkup(cellsXml);
  SHARED_STRING_PATTERN.lastIndex = 0;
  let match = SHARED_STRING_PATTERN.exec(xml);
  while (match && !isMatch(Number(match[1]))) match = SHARED_STRING_PATTERN.exec(xml);
  return match !== null;
};

/** Without this check, cells whose shared strings are missing would look blank. */
export const checkSharedStrings = async (
  rows: RowIndex,
  { count, mayBeIncomplete }: SharedStrings,
): Promise<void> => {
  if (!mayBeIncomplete) return;
  await rows.scanRows((rowXml, row) => {
    if (!hasSharedString(rowXml, (index) => index >= count)) return;
    throw new UnsupportedFileError(`row ${row} refers to a shared string past count ${count}`);
  });
};

const roundLongDecimals = (xml: string): string =>
  xml.replace(LONG_DECIMAL_PATTERN, (_, digits: string) => {
    const roundedNumber = Number(Number(digits).toPrecision(SIGNIFICANT_DIGIT_COUNT));
    return `>${digits} ${roundedNumber}<`;
  });

export const findCandidateRows = async (
  rows: RowIndex,
  sharedStrings: SharedStrings,
  foldedQuery: string,
  options: TaskOptions = {},
): Promise<number[]> => {
  const stringIndexes = await sharedStrings.findIndexes(foldedQuery, options.signal);
  const isMatchingString = (index: number): boolean => stringIndexes.has(index);
  const isNumeric = /^[\d.-]+$/.test(foldedQuery);
  const candidateRows: number[] = [];
  await rows.scanRows((rowXml, row) => {
    const text = extractText(isNumeric ? roundLongDecimals(rowXml) : rowXml);
    const isCandidate =
      foldText(text).includes(foldedQuery) ||
      (stringIndexes.size > 0 && hasSharedString(rowXml, isMatchingString));
    if (isCandidate) candidateRows.push(row);
  }, options);
  return sortedUniq(candidateRows);
};

const isCellEmpty = (cellXml: string, sharedStrings: SharedStrings): boolean =>
  !cellXml.includes('<f') &&
  (!hasText(cellXml) || hasSharedString(cellXml, (index) => sharedStrings.isBlankString(index)));

export const scanColumn = async (
  rows: RowIndex,
  sharedStrings: SharedStrings,
  column: number,
): ReturnType<CellSource['scanColumn']> => {
  const opening = CELL_OPENING + formatColumnName(column);
  const cellPattern = new RegExp(`(${opening}\\d[^>/]*)(?:/>|>[^]*?</c\\s*>)`);
  const cells = new Map<number, { styleIndex: number; isEmpty: boolean }>();
  await rows.scanRows((rowXml, row) => {
    // Most rows need no normalizing, and a string search is much faster than a pattern.
    const plainXml = removeSpecialMarkup(rowXml);
    const offset = plainXml.indexOf(`${opening}${row + 1}"`);
    const xml = offset < 0 ? normalizeRowXml(plainXml) : plainXml.slice(offset);
    const [cellXml, attributes = ''] = cellPattern.exec(xml) ?? [];
    if (!cellXml) return;
    const styleIndex = parseNumber(STYLE_PATTERN.exec(attributes)?.[1]) ?? 0;
    cells.set(row, { styleIndex, isEmpty: isCellEmpty(cellXml, sharedStrings) });
  });
  return cells;
};
