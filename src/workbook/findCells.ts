import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { foldText } from '@/helpers/foldText';
import { yieldWhenDue } from '@/helpers/task';

import { getCellText } from './displayText';
import { listContentEdits } from './formulas/contentEdits';
import { isColumnHidden, isRowHidden } from './geometry';
import type { CellPosition } from './range';
import { getRowCells } from './sheetCells';
import { getCellSource, type Sheet } from './workbook';

export const MAX_MATCH_COUNT = 100;

/** Matches a date, time, percentage or amount, whose displayed text differs from the stored number. */
const FORMATTED_NUMBER_PATTERN = /^[^a-z]*\d[-/:.,]\d[^a-z]*$|\d%|[$£€¥]\s?\d/;

/** A tag such as `PC01234` may be the number 1234 under a format that pads and prefixes it. */
const NUMBERED_TAG_PATTERN = /^[^\d\s]*0*([1-9]\d*)$/;

export interface CellMatch {
  position: CellPosition;
  text: string;
  /** The text of the row's other cells. */
  rowText: string;
}

interface FindOptions {
  signal?: AbortSignal;
  maxCount?: number;
  /** Receives all matches so far, each time there are more. */
  onMatches?: (matches: CellMatch[]) => void;
}

const findRowMatches = (sheet: Sheet, row: number, foldedQuery: string): CellMatch[] => {
  if (isRowHidden(sheet, row)) return [];
  const cells = [...getRowCells(sheet, row)]
    .filter(([column, { content }]) => content.value !== null && !isColumnHidden(sheet, column))
    .sort(([firstColumn], [secondColumn]) => firstColumn - secondColumn)
    .map(([column, { content }]) => ({
      column,
      value: content.value,
      text: getCellText(sheet, { row, column }).trim(),
    }))
    .filter(({ text }) => text !== '');
  return cells
    .filter(
      ({ text, value }) =>
        foldText(text).includes(foldedQuery) ||
        (typeof value === 'number' && String(value) === foldedQuery),
    )
    .map(({ column, text }) => ({
      position: { row, column },
      text,
      rowText: cells
        .filter((cell) => cell.column !== column)
        .map((cell) => cell.text)
        .join(' · '),
    }));
};

/** The rows to parse: first those that a string search finds, then any that only formatting can match. */
const listRowsToScan = async (
  sheet: Sheet,
  foldedQuery: string,
  signal?: AbortSignal,
): Promise<number[]> => {
  const cellSource = getCellSource(sheet);
  const storedText = NUMBERED_TAG_PATTERN.exec(foldedQuery)?.[1] ?? foldedQuery;
  const candidateRows = await cellSource.findCandidateRows(storedText, { signal });
  const editedRows = listContentEdits(sheet)
    .filter(
      ({ content: { value } }) =>
        typeof value !== 'object' && foldText(String(value)).includes(storedText),
    )
    .map(({ row }) => row);
  const likelyRows = sortBy(union(candidateRows, editedRows));
  if (!FORMATTED_NUMBER_PATTERN.test(foldedQuery)) return likelyRows;
  return union(likelyRows, cellSource.storedRows, [...sheet.overlay.cells.keys()]);
};

/** Finds the visible cells whose displayed text contains `query`, ignoring case and accents. */
export const findCells = async (
  sheet: Sheet,
  query: string,
  { signal, maxCount = MAX_MATCH_COUNT, onMatches }: FindOptions = {},
): Promise<CellMatch[]> => {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery === '') return [];
  let matches: CellMatch[] = [];
  for (const row of await listRowsToScan(sheet, foldedQuery, signal)) {
    await yieldWhenDue(signal);
    const rowMatches = findRowMatches(sheet, row, foldedQuery);
    if (rowMatches.length === 0) continue;
    matches = [...matches, ...rowMatches].slice(0, maxCount);
    onMatches?.(matches);
    if (matches.length === maxCount) break;
  }
  return matches;
};
