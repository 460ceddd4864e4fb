import { getArrayRanges } from '../arrayRanges';
import type { CellPatchEntry } from '../patch';
import { containsRange, createRange, overlapsRange, type Range } from '../range';
import { formatRangeReference } from '../reference';
import { getCellSource, type Sheet } from '../workbook';
import { listValueChanges } from './cellEntries';
import { CommandError, type CommandErrorCode } from './CommandError';

const assertNoOverlap = (
  code: CommandErrorCode,
  restrictedRanges: readonly Range[],
  ranges: readonly Range[],
): void => {
  for (const restrictedRange of restrictedRanges) {
    const range = ranges.find((candidate) => overlapsRange(candidate, restrictedRange));
    if (!range) continue;
    throw new CommandError(
      code,
      `range ${formatRangeReference(range)} overlaps ${code} range ${formatRangeReference(restrictedRange)}`,
    );
  }
};

const getHeaderRanges = (sheet: Sheet): Range[] =>
  sheet.source.tables
    .filter(({ headerRowCount }) => headerRowCount > 0)
    .map(({ range, headerRowCount }) => ({
      ...range,
      lastRow: range.firstRow + headerRowCount - 1,
    }));

/**
 * Throws when `entries` change a value in a table header, in a pivot table, or in an array formula
 * that extends beyond the command's `targetRanges`.
 */
export const assertValuesEditable = (
  sheet: Sheet,
  targetRanges: readonly Range[],
  entries: readonly CellPatchEntry[],
): void => {
  const changedRanges = listValueChanges(sheet, entries).map((change) => createRange(change));
  const partialArrays = getArrayRanges(sheet).filter(
    (arrayRange) =>
      targetRanges.some((range) => overlapsRange(range, arrayRange)) &&
      !targetRanges.some((range) => containsRange(range, arrayRange)),
  );
  assertNoOverlap('tableHeader', getHeaderRanges(sheet), changedRanges);
  assertNoOverlap('pivotTable', getCellSource(sheet).pivotRanges, changedRanges);
  assertNoOverlap('partialArray', partialArrays, changedRanges);
};

/** Throws when one of `merges` overlaps a table, a pivot table or an array formula. */
export const assertMergeable = (sheet: Sheet, merges: readonly Range[]): void => {
  const tableRanges = sheet.source.tables.map((table) => table.range);
  assertNoOverlap('mergeInTable', tableRanges, merges);
  assertNoOverlap('pivotTable', getCellSource(sheet).pivotRanges, merges);
  assertNoOverlap('partialArray', getArrayRanges(sheet), merges);
};
