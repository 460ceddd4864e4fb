import {
  isReference,
  parseA1Ref,
  stringifyA1Ref,
  type Token,
  tokenize,
  tokenTypes,
} from '@borgar/fx';

import type { Formula } from '../cell';
import { findSheet, isSheetCopy, isSheetRenamed, type Sheet, type Workbook } from '../workbook';
import {
  findSheetSource,
  findTable,
  type FormulaScope,
  mentionsTable,
  resolveSheetId,
} from './originalNames';
import { shiftFormula } from './shiftFormula';

/** Completes a sheet prefix to a reference, so that the formula library parses and quotes it. */
const CELL_SUFFIX = '!A1';

/** Captures a quoted, plain or external prefix, and what follows its `!`. */
const PREFIXED_REFERENCE_PATTERN = /^('(?:[^']|'')+'|[^'![]+|\[[^!]*)!(.*)$/s;

/** Returns null for a deleted sheet, and `name` itself when the original file has no such sheet. */
const translateSheetName = (scope: FormulaScope, name: string): string | null => {
  const source = findSheetSource(scope.workbook, name);
  if (!source) return name;
  const sheet = findSheet(scope.workbook, resolveSheetId(scope, source.id));
  if (!sheet) return null;
  return sheet.name === source.name ? name : sheet.name;
};

/** Translates `Site`, `'7 Jan'` or `Jan:Mar`. Returns null when it names a deleted sheet. */
const translateSheetPrefix = (scope: FormulaScope, prefix: string): string | null => {
  const [sheetSpan] = parseA1Ref(prefix + CELL_SUFFIX)?.context ?? [];
  if (sheetSpan === undefined) return prefix;
  const names = sheetSpan.split(':').map((name) => translateSheetName(scope, name));
  if (names.includes(null)) return null;
  if (names.join(':') === sheetSpan) return prefix;
  const reference = { context: [names.join(':')], range: { top: 0, left: 0 } };
  const needsQuotes = names.some((name) => /\W/.test(name ?? ''));
  return stringifyA1Ref(reference, needsQuotes).slice(0, -CELL_SUFFIX.length);
};

/** Translates the table name of `Assets` or `Assets[Value]`. Returns null for a deleted table. */
const translateTableName = (scope: FormulaScope, text: string): string | null => {
  const [name = ''] = text.split('[', 1);
  const ownedTable = findTable(scope.workbook, name);
  if (!ownedTable) return text;
  const sheet = findSheet(scope.workbook, resolveSheetId(scope, ownedTable.owner.id));
  if (!sheet) return null;
  return (sheet.tableNames[ownedTable.table.name] ?? name) + text.slice(name.length);
};

const translateReference = (scope: FormulaScope, text: string): string => {
  const [, prefix, target = text] = PREFIXED_REFERENCE_PATTERN.exec(text) ?? [];
  // A bracket in the prefix names another workbook.
  if (prefix?.includes('[')) return text;
  const translatedTarget = translateTableName(scope, target);
  if (prefix === undefined) return translatedTarget ?? '#REF!';
  const translatedPrefix = translateSheetPrefix(scope, prefix);
  return translatedPrefix && translatedTarget ? `${translatedPrefix}!${translatedTarget}` : '#REF!';
};

const translateToken = (scope: FormulaScope, token: Token): string => {
  if (isReference(token)) return translateReference(scope, token.value);
  // The prefix of `Site!#REF!` stays a token of its own.
  const isPrefix = token.type === tokenTypes.CONTEXT || token.type === tokenTypes.CONTEXT_QUOTE;
  if (!isPrefix || token.value.includes('[')) return token.value;
  return translateSheetPrefix(scope, token.value) ?? '#REF';
};

/** Whether any name of the original file now denotes a sheet or table with another name. */
export const needsTranslation = (workbook: Workbook, sheet: Sheet | null): boolean => {
  if (sheet && isSheetCopy(sheet)) return true;
  const unchangedSheets = workbook.sheets.filter(
    (candidate) => !isSheetCopy(candidate) && !isSheetRenamed(candidate),
  );
  return unchangedSheets.length !== workbook.source.sheets.length;
};

/** Returns the text of a formula on `sheet` with the current sheet and table names. */
export const translateFormula = (
  workbook: Workbook,
  sheet: Sheet | null,
  { text, sheetIdsBySourceId }: Formula,
): string => {
  const scope = { workbook, sheet, sheetIdsBySourceId };
  if (!text.includes('!') && !mentionsTable(workbook, text)) return text;
  return tokenize(text)
    .map((token) => translateToken(scope, token))
    .join('');
};

/** The sheet that the original file's sheet `name` denotes on `sheet`. */
export const findSheetByOriginalName = (
  workbook: Workbook,
  sheet: Sheet | null,
  name: string,
): Sheet | undefined => {
  const source = findSheetSource(workbook, name);
  return source && findSheet(workbook, resolveSheetId({ sheet }, source.id));
};

/** The formula that a paste writes: shifted, and with each name denoting the same sheet as before. */
export const copyFormula = (
  { sheetIdsBySourceId, ...formula }: Formula,
  sourceSheet: Sheet,
  targetSheet: Sheet,
  rowOffset: number,
  columnOffset: number,
): Formula => {
  const text = shiftFormula(formula.text, rowOffset, columnOffset);
  const entries = [
    sourceSheet.source.id,
    targetSheet.source.id,
    ...Object.keys(sheetIdsBySourceId ?? {}),
  ]
    .map(
      (sourceId) =>
        [sourceId, resolveSheetId({ sheet: sourceSheet, sheetIdsBySourceId }, sourceId)] as const,
    )
    .filter(([sourceId, sheetId]) => sheetId !== resolveSheetId({ sheet: targetSheet }, sourceId));
  return entries.length === 0
    ? { ...formula, text }
    : { ...formula, text, sheetIdsBySourceId: Object.fromEntries(entries) };
};
