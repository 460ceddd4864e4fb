import sortedIndex from 'lodash/sortedIndex';

import { isRowHidden } from './geometry';
import type { Range } from './range';
import type { SheetSource } from './source';
import { getCellSource, type Sheet } from './workbook';

const hiddenRowCache = new WeakMap<SheetSource, number[]>();

/** The hidden rows of `range`, in ascending order. */
export const listHiddenRows = (sheet: Sheet, { firstRow, lastRow }: Range): number[] => {
  const rows =
    hiddenRowCache.get(sheet.source) ??
    [...getCellSource(sheet).rowProperties.keys()].filter((row) => isRowHidden(sheet, row));
  hiddenRowCache.set(sheet.source, rows);
  return rows.slice(sortedIndex(rows, firstRow), sortedIndex(rows, lastRow + 1));
};

/** The ranges whose rows can be sorted and filtered: the tables and the sheet's filter range. */
export const getFilterRanges = (sheet: Sheet): Range[] => {
  const { autoFilterRange } = getCellSource(sheet);
  const tableRanges = sheet.source.tables.map((table) => table.range);
  return autoFilterRange ? [...tableRanges, autoFilterRange] : tableRanges;
};

const splitAtRows = (range: Range, excludedRows: number[]): Range[] =>
  [range.firstRow - 1, ...excludedRows]
    .map((row, index) => ({
      ...range,
      firstRow: row + 1,
      lastRow: (excludedRows[index] ?? range.lastRow + 1) - 1,
    }))
    .filter(({ firstRow, lastRow }) => firstRow <= lastRow);

/** Removes the rows that a filter hides, which Excel leaves out of a delete, format or fill. */
export const excludeFilteredRows = (sheet: Sheet, ranges: readonly Range[]): Range[] => {
  const filterRanges = getFilterRanges(sheet);
  const isFiltered = (row: number): boolean =>
    filterRanges.some(({ firstRow, lastRow }) => row > firstRow && row <= lastRow);
  return ranges.flatMap((range) =>
    splitAtRows(range, listHiddenRows(sheet, range).filter(isFiltered)),
  );
};
