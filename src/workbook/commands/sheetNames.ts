import { MAX_SHEET_NAME_LENGTH } from '../limits';
import type { Sheet, Workbook } from '../workbook';
import type { SheetNameErrorCode } from './CommandError';

const INVALID_CHARACTER_PATTERN = /[\\/?*:[\]\u0000-\u001f]/;
const COPY_SUFFIX_PATTERN = / \((\d{1,9})\)$/;
const SPLIT_SURROGATE_PATTERN = /[\ud800-\udbff]$/;
/** Excel keeps this name for its change tracking sheet. */
const RESERVED_NAME = 'history';

const findSheetByName = (workbook: Workbook, name: string): Sheet | undefined =>
  workbook.sheets.find((sheet) => sheet.name.toLowerCase() === name.toLowerCase());

/** The rule of Excel that `input`, without its surrounding spaces, breaks as a name for a sheet. */
export const findSheetNameError = (
  workbook: Workbook,
  sheetId: string,
  input: string,
): SheetNameErrorCode | null => {
  const name = input.trim();
  if (name === '') return 'sheetNameEmpty';
  if (name.length > MAX_SHEET_NAME_LENGTH) return 'sheetNameTooLong';
  if (INVALID_CHARACTER_PATTERN.test(name)) return 'sheetNameInvalidCharacter';
  if (name.startsWith("'") || name.endsWith("'")) return 'sheetNameApostrophe';
  if (name.toLowerCase() === RESERVED_NAME) return 'sheetNameReserved';
  const namedSheet = findSheetByName(workbook, name);
  return namedSheet && namedSheet.id !== sheetId ? 'sheetNameDuplicate' : null;
};

/** The first `formatName(number)`, from `firstNumber` on, that is not in `usedNames` in any case. */
const findUnusedName = (
  usedNames: readonly string[],
  firstNumber: number,
  formatName: (number: number) => string,
): string => {
  const lowerCaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  let number = firstNumber;
  while (lowerCaseNames.has(formatName(number).toLowerCase())) number += 1;
  return formatName(number);
};

/** Returns "Site (2)" for "Site" and "Site (3)" for "Site (2)", shortened to fit. */
export const createCopyName = (workbook: Workbook, { name }: Sheet): string => {
  const baseName = name.replace(COPY_SUFFIX_PATTERN, '');
  const sourceNumber = Number(COPY_SUFFIX_PATTERN.exec(name)?.[1] ?? 1);
  const usedNames = workbook.sheets.map((sheet) => sheet.name);
  return findUnusedName(usedNames, sourceNumber + 1, (number) => {
    const suffix = ` (${number})`;
    const prefix = baseName.slice(0, MAX_SHEET_NAME_LENGTH - suffix.length);
    return prefix.replace(SPLIT_SURROGATE_PATTERN, '') + suffix;
  });
};

export const createCopyId = (workbook: Workbook, { source }: Sheet): string => {
  const usedIds = workbook.sheets.map((sheet) => sheet.id);
  return findUnusedName(usedIds, 1, (number) => `${source.id}-copy${number}`);
};

/** New names for the tables of a copy of `sheet`. Tables and defined names share a namespace. */
export const createCopyTableNames = (workbook: Workbook, sheet: Sheet): Record<string, string> => {
  const { sheets, definedNames } = workbook.source;
  const usedNames = [
    ...[...sheets.flatMap(({ tables }) => tables), ...definedNames].map(({ name }) => name),
    ...workbook.sheets.flatMap(({ tableNames }) => Object.values(tableNames)),
  ];
  return Object.fromEntries(
    sheet.source.tables.map(({ name }) => [
      name,
      findUnusedName(usedNames, 2, (number) => `${name}_${number}`),
    ]),
  );
};
