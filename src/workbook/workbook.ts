import type { CellEdit } from './cell';
import type { Picture } from './drawing';
import { skipIfUnreadable } from './fileErrors';
import type { Range } from './range';
import type { CellSource, SheetSource, WorkbookSource } from './source';

export type RowEdits = ReadonlyMap<number, CellEdit>;

/** Adds a merged area, or removes one of the original file. */
export interface MergeEdit {
  range: Range;
  isMerged: boolean;
}

/** Adds a picture, or replaces or deletes the original picture that has the same id. */
export type PictureEdit = Picture | 'deleted';

/** The user's edits to one sheet. A map that a patch does not touch keeps its identity. */
export interface Overlay {
  /** By row index, then by column index. */
  cells: ReadonlyMap<number, RowEdits>;
  /** In points. */
  rowHeights: ReadonlyMap<number, number>;
  /** In the unit of `ColumnSpan.width`. */
  columnWidths: ReadonlyMap<number, number>;
  /** By range reference, such as `B2:C4`. */
  merges: ReadonlyMap<string, MergeEdit>;
  /** By picture id. */
  pictures: ReadonlyMap<string, PictureEdit>;
}

export interface Sheet {
  id: string;
  name: string;
  /** A copy shares the source of the sheet that it was copied from, and has another `id`. */
  source: SheetSource;
  /** For a copy, the new name of each of `source.tables`, by its original name. */
  tableNames: Readonly<Record<string, string>>;
  overlay: Overlay;
}

/** An immutable value: the original file plus the user's edits. */
export interface Workbook {
  source: WorkbookSource;
  /** In tab order, including hidden sheets. */
  sheets: readonly Sheet[];
}

export const EMPTY_OVERLAY: Overlay = {
  cells: new Map(),
  rowHeights: new Map(),
  columnWidths: new Map(),
  merges: new Map(),
  pictures: new Map(),
};

export const createWorkbook = (source: WorkbookSource): Workbook => ({
  source,
  sheets: source.sheets.map((sheetSource) => ({
    id: sheetSource.id,
    name: sheetSource.name,
    source: sheetSource,
    tableNames: {},
    overlay: EMPTY_OVERLAY,
  })),
});

export const findSheet = (workbook: Workbook, sheetId: string): Sheet | undefined =>
  workbook.sheets.find((sheet) => sheet.id === sheetId);

export const getSheet = (workbook: Workbook, sheetId: string): Sheet => {
  const sheet = findSheet(workbook, sheetId);
  if (!sheet) throw new Error(`sheetId ${sheetId} is not in workbook.sheets`);
  return sheet;
};

export const getVisibleSheets = (workbook: Workbook): Sheet[] =>
  workbook.sheets.filter((sheet) => !sheet.source.isHidden);

export const isSheetCopy = (sheet: Sheet): boolean => sheet.id !== sheet.source.id;

export const isSheetRenamed = (sheet: Sheet): boolean => sheet.name !== sheet.source.name;

export const isSheetLoaded = (sheet: Sheet): boolean => sheet.source.cellSource !== null;

export const getCellSource = (sheet: Sheet): CellSource => {
  const { cellSource } = sheet.source;
  if (!cellSource) throw new Error(`sheet ${sheet.id} was read before source.load resolved`);
  return cellSource;
};

/** Loads `sheets` one at a time, which bounds the memory in use while inflating. */
export const loadSheets = async (sheets: readonly Sheet[]): Promise<void> => {
  for (const sheet of sheets) await sheet.source.load();
};

/** Loads the sheets up to the first one that is damaged or over a limit. */
export const findUnreadableSheet = async ({ sheets }: Workbook): Promise<Sheet | undefined> => {
  for (const sheet of sheets) {
    await skipIfUnreadable(sheet.source.load());
    if (!isSheetLoaded(sheet)) return sheet;
  }
  return undefined;
};
