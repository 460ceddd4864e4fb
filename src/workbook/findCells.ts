import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { foldText } from '@/helpers/foldText';
import { yieldWhenDue } from '@/helpers/task';

import type { CellValue } from './cell';
import { getCellText } from './displayText';
import { listContentEdits } from './formulas/contentEdits';
import { isColumnHidden, isRowHidden } from './geometry';
import { createNumberMatcher } from './numberMatcher';
import type { CellPosition } from './range';
import { getRowCells } from './sheetCells';
import { getCellSource, type Sheet } from './workbook';

export const MAX_MATCH_COUNT = 100;

/** A tag such as `PC01234` may be the number 1234 under a format that pads and prefixes it. */
const NUMBERED_TAG_PATTERN = /^[^\d\s]*0*([1-9]\d*)$/;
const GROUP_SEPARATOR_PATTERN = /[,. '’](?=\d{3})/g;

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

/** A number also matches without its thousands separators, and by its unrounded value. */
const containsQuery = (value: CellValue, text: string, foldedQuery: string): boolean => {
  const foldedText = foldText(text);
  if (foldedText.includes(foldedQuery)) return true;
  if (typeof value !== 'number') return false;
  const ungroupedText = foldedText.replace(GROUP_SEPARATOR_PATTERN, '');
  const isGrouped = Math.abs(value) >= 1000;
  return String(value) === foldedQuery || (isGrouped && ungroupedText.includes(foldedQuery));
};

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
    .filter(({ text, value }) => containsQuery(value, text, foldedQuery))
    .map(({ column, text }) => ({
      position: { row, column },
      text,
      rowText: cells
        .filter((cell) => cell.column !== column)
        .map((cell) => cell.text)
        .join(' · '),
    }));
};

/** The rows whose stored or edited values contain `foldedQuery`, and some others. */
const findCandidateRows = async (
  sheet: Sheet,
  foldedQuery: string,
  signal?: AbortSignal,
): Promise<number[]> => {
  const storedText = NUMBERED_TAG_PATTERN.exec(foldedQuery)?.[1] ?? foldedQuery;
  const storedRows = await getCellSource(sheet).findCandidateRows(storedText, { signal });
  const editedRows = listContentEdits(sheet)
    .filter(({ content: { value } }) =>
      typeof value === 'string' ? foldText(value).includes(foldedQuery) : value !== null,
    )
    .map(({ row }) => row);
  return sortBy(union(storedRows, editedRows));
};

/**
 * Finds the visible cells whose displayed text contains `query`, ignoring case and accents. The
 * matches that only a number format produces, such as a month name, come last.
 */
export const findCells = async (
  sheet: Sheet,
  query: string,
  { signal, maxCount = MAX_MATCH_COUNT, onMatches }: FindOptions = {},
): Promise<CellMatch[]> => {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery === '') return [];
  const { storedRows, createNumberFilter } = getCellSource(sheet);
  const candidateRows = new Set(await findCandidateRows(sheet, foldedQuery, signal));
  const hasMatchingNumber = createNumberFilter((numberFormat) =>
    createNumberMatcher(numberFormat, foldedQuery, sheet.source.styles),
  );
  let matches: CellMatch[] = [];
  for (const row of union([...candidateRows], hasMatchingNumber ? storedRows : [])) {
    await yieldWhenDue(signal);
    const isCandidate = candidateRows.has(row) || hasMatchingNumber?.(row);
    const rowMatches = isCandidate ? findRowMatches(sheet, row, foldedQuery) : [];
    if (rowMatches.length === 0) continue;
    matches = [...matches, ...rowMatches].slice(0, maxCount);
    onMatches?.(matches);
    if (matches.length === maxCount) break;
  }
  return matches;
};
