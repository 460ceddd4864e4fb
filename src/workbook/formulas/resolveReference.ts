import {
  isFunction,
  parseA1Ref,
  parseStructRef,
  type RangeA1,
  type ReferenceA1,
  type Token,
  tokenTypes,
} from '@borgar/fx';
import xor from 'lodash/xor';

import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';
import { type CellPosition, containsCell, type Range } from '../range';
import { findSheet, type Sheet } from '../workbook';
import {
  findDefinedName,
  findSheetSource,
  findTable,
  type FormulaScope,
  resolveSheetId,
} from './originalNames';
import { getTableReferenceRange } from './tableReference';

export interface CellScope extends FormulaScope {
  sheet: Sheet;
  position: CellPosition;
}

export interface ResolvedCells {
  kind: 'cells';
  /** In tab order. Only a three-dimensional reference such as `Jan:Mar!B2` has several. */
  sheetIds: string[];
  range: Range;
  isRelative?: boolean;
  /** Defined for a three-dimensional reference: whether sheets have entered or left it. */
  hasSheetSpanChanged?: boolean;
}

interface ResolvedName {
  kind: 'definedName';
  formula: string;
  scope: CellScope;
}

type ResolvedReference = ResolvedCells | ResolvedName;

const convertRange = ({ top, left, bottom, right }: RangeA1): Range => ({
  firstRow: top ?? 0,
  firstColumn: left ?? 0,
  lastRow: bottom ?? MAX_ROW_COUNT - 1,
  lastColumn: right ?? MAX_COLUMN_COUNT - 1,
});

const hasRelativeCoordinate = (range: RangeA1): boolean =>
  (range.top !== null && !(range.$top && range.$bottom)) ||
  (range.left !== null && !(range.$left && range.$right));

const listIdsBetween = (sheets: readonly { id: string }[], endIds: string[]): string[] => {
  const ids = sheets.map(({ id }) => id);
  const indexes = endIds.map((id) => ids.indexOf(id));
  return ids.slice(Math.max(Math.min(...indexes), 0), Math.max(...indexes) + 1);
};

const resolveRange = (scope: CellScope, reference: ReferenceA1): ResolvedCells | null => {
  const range = convertRange(reference.range);
  const isRelative = hasRelativeCoordinate(reference.range);
  const sheetNames = reference.context?.[0]?.split(':');
  if (!sheetNames) return { kind: 'cells', sheetIds: [scope.sheet.id], range, isRelative };

  const sourceIds = sheetNames.flatMap((name) => findSheetSource(scope.workbook, name)?.id ?? []);
  if (sourceIds.length < sheetNames.length) return null;
  const endIds = sourceIds.map((sourceId) => resolveSheetId(scope, sourceId));
  if (endIds.length === 1) return { kind: 'cells', sheetIds: endIds, range, isRelative };

  const sheetIds = listIdsBetween(scope.workbook.sheets, endIds);
  const originalIds = listIdsBetween(scope.workbook.source.sheets, sourceIds);
  return {
    kind: 'cells',
    sheetIds,
    range,
    isRelative,
    hasSheetSpanChanged: xor(sheetIds, originalIds).length > 0,
  };
};

const resolveTable = (scope: CellScope, text: string): ResolvedCells | null => {
  const { workbook, sheet, position } = scope;
  const reference = parseStructRef(text);
  if (!reference) return null;
  const name =
    reference.table || sheet.source.tables.find(({ range }) => containsCell(range, position))?.name;
  const ownedTable = findTable(workbook, name ?? '');
  if (!ownedTable) return null;
  const range = getTableReferenceRange(ownedTable.table, reference, position.row);
  return { kind: 'cells', sheetIds: [resolveSheetId(scope, ownedTable.owner.id)], range };
};

/** On a copied sheet, a name that refers to the source sheet denotes the copy, as in Excel. */
const resolveDefinedName = (
  scope: CellScope,
  name: string,
  sheetName?: string,
): ResolvedName | null => {
  const { workbook } = scope;
  const source =
    sheetName === undefined ? scope.sheet.source : findSheetSource(workbook, sheetName);
  const definedName = source && findDefinedName(workbook, name, source.id);
  if (!definedName) return null;
  const sheet =
    sheetName === undefined ? scope.sheet : findSheet(workbook, resolveSheetId(scope, source.id));
  if (!sheet) return null;
  return {
    kind: 'definedName',
    formula: definedName.formula,
    scope: { workbook, sheet, position: scope.position },
  };
};

/** Returns null for a reference to another workbook, or to a sheet or name that does not exist. */
export const resolveReference = (scope: CellScope, token: Token): ResolvedReference | null => {
  // A function name may be a defined name that holds a `LAMBDA`.
  if (isFunction(token)) return resolveDefinedName(scope, token.value);
  if (token.type === tokenTypes.REF_STRUCT) return resolveTable(scope, token.value);
  const reference = parseA1Ref(token.value);
  const isExternal = (reference?.context?.length ?? 0) > 1;
  if (!reference || isExternal) return null;
  if ('range' in reference) return resolveRange(scope, reference);
  const { name, context } = reference;
  return resolveDefinedName(scope, name, context?.[0]) ?? resolveTable(scope, `${name}[]`);
};
