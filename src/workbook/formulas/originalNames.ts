import { memoizeWeakly } from '@/helpers/memoizeWeakly';

import type { Formula } from '../cell';
import type { DefinedName, SheetSource, Table, WorkbookSource } from '../source';
import type { Sheet, Workbook } from '../workbook';

/** Where a formula is evaluated, which decides what the original file's names denote. */
export interface FormulaScope {
  workbook: Workbook;
  /** Null for a formula that belongs to the whole workbook. */
  sheet: Sheet | null;
  sheetIdsBySourceId?: Formula['sheetIdsBySourceId'];
}

interface OwnedTable {
  table: Table;
  owner: SheetSource;
}

/** Keyed by lower-case name, because names are case-insensitive in formulas. */
interface NameIndex {
  sheets: Map<string, SheetSource>;
  tables: Map<string, OwnedTable>;
  definedNames: Map<string, DefinedName>;
}

const getDefinedNameKey = (name: string, scopeSourceId: string | null): string =>
  `${scopeSourceId ?? ''}!${name.toLowerCase()}`;

const buildNameIndex = ({ sheets, definedNames }: WorkbookSource): NameIndex => ({
  sheets: new Map(sheets.map((sheet) => [sheet.name.toLowerCase(), sheet])),
  tables: new Map(
    sheets.flatMap((owner) =>
      owner.tables.map((table) => [table.name.toLowerCase(), { table, owner }]),
    ),
  ),
  definedNames: new Map(
    definedNames.map((entry) => [getDefinedNameKey(entry.name, entry.scopeSourceId), entry]),
  ),
});

const getNameIndex = memoizeWeakly(buildNameIndex);

export const findSheetSource = (workbook: Workbook, name: string): SheetSource | undefined =>
  getNameIndex(workbook.source).sheets.get(name.toLowerCase());

export const findTable = (workbook: Workbook, name: string): OwnedTable | undefined =>
  getNameIndex(workbook.source).tables.get(name.toLowerCase());

/** A quick test that avoids tokenizing `text`. It may also be true for a part of a longer name. */
export const mentionsTable = (workbook: Workbook, text: string): boolean => {
  const lowerCaseText = text.toLowerCase();
  return [...getNameIndex(workbook.source).tables.keys()].some((name) =>
    lowerCaseText.includes(name),
  );
};

/** A name that is local to `scopeSourceId` hides a workbook-wide one. */
export const findDefinedName = (
  workbook: Workbook,
  name: string,
  scopeSourceId: string,
): DefinedName | undefined => {
  const { definedNames } = getNameIndex(workbook.source);
  return (
    definedNames.get(getDefinedNameKey(name, scopeSourceId)) ??
    definedNames.get(getDefinedNameKey(name, null))
  );
};

/** The `Sheet.id` that the name of source `sourceId` denotes: a copy's own name denotes the copy. */
export const resolveSheetId = (
  { sheet, sheetIdsBySourceId }: Omit<FormulaScope, 'workbook'>,
  sourceId: string,
): string =>
  sheetIdsBySourceId?.[sourceId] ?? (sheet?.source.id === sourceId ? sheet.id : sourceId);
