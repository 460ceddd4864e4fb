import type { CellEdit } from './cell';
import type { CellPosition } from './range';
import {
  EMPTY_OVERLAY,
  getSheet,
  type MergeEdit,
  type Overlay,
  type PictureEdit,
  type Sheet,
  type Workbook,
} from './workbook';

/** Sets the overlay entry of `key`, or removes it when `value` is null. */
export interface PatchEntry<Key, Value> {
  key: Key;
  value: Value | null;
}

export interface CellPatchEntry extends CellPosition {
  edit: CellEdit | null;
}

interface SheetCreation {
  sourceId: string;
  tableNames: Record<string, string>;
  /** The sheet whose overlay the new sheet starts with, or null for an empty overlay. */
  overlaySheetId: string | null;
}

export interface SheetChanges {
  name?: string;
  cells?: CellPatchEntry[];
  rowHeights?: PatchEntry<number, number>[];
  columnWidths?: PatchEntry<number, number>[];
  merges?: PatchEntry<string, MergeEdit>[];
  pictures?: PatchEntry<string, PictureEdit>[];
}

export interface SheetPatch extends SheetChanges {
  sheetId: string;
  /** Adds the sheet. The same `WorkbookPatch` must then list it in `sheetOrder`. */
  creation?: SheetCreation;
}

/** Plain JSON. Drafts store it, so a change to this shape needs a draft format migration. */
export interface WorkbookPatch {
  sheets: SheetPatch[];
  /** The ids of all sheets in tab order. A sheet that is not listed is removed. */
  sheetOrder?: string[];
}

const applyEntries = <Key, Value>(
  map: ReadonlyMap<Key, Value>,
  entries: PatchEntry<Key, Value>[] = [],
): ReadonlyMap<Key, Value> => {
  if (entries.length === 0) return map;
  const patchedMap = new Map(map);
  for (const { key, value } of entries) {
    if (value === null) patchedMap.delete(key);
    else patchedMap.set(key, value);
  }
  return patchedMap;
};

const applyCellEntries = (
  cells: Overlay['cells'],
  entries: CellPatchEntry[] = [],
): Overlay['cells'] => {
  const patchedRows = new Map<number, Map<number, CellEdit>>();
  for (const { row, column, edit } of entries) {
    const rowEdits = patchedRows.get(row) ?? new Map(cells.get(row));
    if (edit) rowEdits.set(column, edit);
    else rowEdits.delete(column);
    patchedRows.set(row, rowEdits);
  }
  return applyEntries(
    cells,
    [...patchedRows].map(([row, edits]) => ({ key: row, value: edits.size > 0 ? edits : null })),
  );
};

export const applySheetPatch = (sheet: Sheet, patch: SheetChanges | SheetPatch): Sheet => ({
  ...sheet,
  name: patch.name ?? sheet.name,
  overlay: {
    cells: applyCellEntries(sheet.overlay.cells, patch.cells),
    rowHeights: applyEntries(sheet.overlay.rowHeights, patch.rowHeights),
    columnWidths: applyEntries(sheet.overlay.columnWidths, patch.columnWidths),
    merges: applyEntries(sheet.overlay.merges, patch.merges),
    pictures: applyEntries(sheet.overlay.pictures, patch.pictures),
  },
});

const createSheet = (workbook: Workbook, sheetId: string, creation: SheetCreation): Sheet => {
  const { sourceId, tableNames, overlaySheetId } = creation;
  const source = workbook.source.sheets.find(({ id }) => id === sourceId);
  if (!source) throw new Error(`sourceId ${sourceId} is not in workbook.source.sheets`);
  const overlay = overlaySheetId ? getSheet(workbook, overlaySheetId).overlay : EMPTY_OVERLAY;
  return { id: sheetId, name: source.name, source, tableNames, overlay };
};

/** Serves do, undo, redo and draft recovery. It reads no `CellSource`, so no sheet need be loaded. */
export const applyPatch = (workbook: Workbook, patch: WorkbookPatch): Workbook => {
  const sheetsById = new Map(workbook.sheets.map((sheet) => [sheet.id, sheet]));
  for (const sheetPatch of patch.sheets) {
    const { sheetId, creation } = sheetPatch;
    const sheet = creation ? createSheet(workbook, sheetId, creation) : getSheet(workbook, sheetId);
    sheetsById.set(sheetId, applySheetPatch(sheet, sheetPatch));
  }
  const patched = { ...workbook, sheets: [...sheetsById.values()] };
  if (!patch.sheetOrder) return patched;
  return { ...workbook, sheets: patch.sheetOrder.map((sheetId) => getSheet(patched, sheetId)) };
};

const readEntries = <Key, Value>(
  map: ReadonlyMap<Key, Value>,
  entries: PatchEntry<Key, Value>[] | undefined,
): PatchEntry<Key, Value>[] | undefined =>
  entries?.map(({ key }) => ({ key, value: map.get(key) ?? null }));

/** Returns the patch that restores `sheet` after `patch` has been applied to it. */
export const invertSheetPatch = ({ id, name, overlay }: Sheet, patch: SheetPatch): SheetPatch => ({
  sheetId: id,
  name: patch.name === undefined ? undefined : name,
  cells: patch.cells?.map(({ row, column }) => ({
    row,
    column,
    edit: overlay.cells.get(row)?.get(column) ?? null,
  })),
  rowHeights: readEntries(overlay.rowHeights, patch.rowHeights),
  columnWidths: readEntries(overlay.columnWidths, patch.columnWidths),
  merges: readEntries(overlay.merges, patch.merges),
  pictures: readEntries(overlay.pictures, patch.pictures),
});

const listEntries = <Key, Value>(map: ReadonlyMap<Key, Value>): PatchEntry<Key, Value>[] =>
  [...map].map(([key, value]) => ({ key, value }));

/** Returns the patch that recreates `sheet`, with all of its edits, after it has been deleted. */
export const createRestoringPatch = ({
  id,
  name,
  source,
  tableNames,
  overlay,
}: Sheet): SheetPatch => ({
  sheetId: id,
  creation: { sourceId: source.id, tableNames, overlaySheetId: null },
  name,
  cells: [...overlay.cells].flatMap(([row, edits]) =>
    [...edits].map(([column, edit]) => ({ row, column, edit })),
  ),
  rowHeights: listEntries(overlay.rowHeights),
  columnWidths: listEntries(overlay.columnWidths),
  merges: listEntries(overlay.merges),
  pictures: listEntries(overlay.pictures),
});
