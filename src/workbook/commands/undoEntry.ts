import type { UndoEntry } from '../history';
import { invertSheetPatch, type SheetChanges, type SheetPatch } from '../patch';
import type { Range } from '../range';
import type { Sheet } from '../workbook';

export const createUndoEntry = (
  label: string,
  sheet: Sheet,
  ranges: readonly Range[],
  changes: SheetChanges,
): UndoEntry => {
  const patch = { sheetId: sheet.id, ...changes };
  return {
    label,
    before: { sheets: [invertSheetPatch(sheet, patch)] },
    after: { sheets: [patch] },
    sheetId: sheet.id,
    ranges: [...ranges],
  };
};

const isEmptyPatch = (patch: SheetPatch): boolean =>
  patch.name === undefined &&
  [patch.cells, patch.rowHeights, patch.columnWidths, patch.merges, patch.pictures].every(
    (entries = []) => entries.length === 0,
  );

/** Whether the command changed nothing, so that it needs no undo step. */
export const isEmptyEntry = ({ after }: UndoEntry): boolean =>
  !after.sheetOrder && after.sheets.every(isEmptyPatch);
