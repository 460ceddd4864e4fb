import type { ReferenceStruct } from '@borgar/fx';

import type { Range } from '../range';
import type { Table } from '../source';

const getSectionRows = (table: Table, section: string, formulaRow: number): number[] => {
  const { firstRow, lastRow } = table.range;
  switch (section) {
    case 'all':
      return [firstRow, lastRow];
    case 'headers':
      return [firstRow];
    case 'totals':
      return [lastRow];
    case 'this row':
      return [formulaRow];
    default:
      return [firstRow + table.headerRowCount, lastRow - table.totalsRowCount];
  }
};

/** Without a known column name, the reference covers every column. */
const getColumns = ({ range, columnNames }: Table, names: string[]): number[] => {
  const offsets = names.map((name) =>
    columnNames.findIndex((columnName) => columnName.toLowerCase() === name.toLowerCase()),
  );
  if (offsets.length === 0 || offsets.includes(-1)) return [range.firstColumn, range.lastColumn];
  return offsets.map((offset) => range.firstColumn + offset);
};

/** The cells that a structured reference such as `Assets[[#This Row],[Value]]` covers. */
export const getTableReferenceRange = (
  table: Table,
  { sections = [], columns: columnNames = [] }: Pick<ReferenceStruct, 'sections' | 'columns'>,
  formulaRow: number,
): Range => {
  const rows = (sections.length > 0 ? sections : ['data']).flatMap((section) =>
    getSectionRows(table, section, formulaRow),
  );
  const columns = getColumns(table, columnNames);
  return {
    firstRow: Math.min(...rows),
    firstColumn: Math.min(...columns),
    lastRow: Math.max(...rows),
    lastColumn: Math.max(...columns),
  };
};
