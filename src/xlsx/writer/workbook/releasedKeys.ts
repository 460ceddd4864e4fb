import { forEachInBatches } from '@/helpers/forEachInBatches';
import { createWorkbook, findSheet } from '@/workbook/workbook';

import type { SaveContext } from '../saveContext';
import { listRowSpans, openOriginalPart, type SheetPart } from '../sheet/SheetPart';

/** Visits the current text of each original row. Resolves to false for an unreadable sheet. */
const scanRows = async (
  sheetPart: SheetPart | undefined,
  visitRow: (rowXml: string) => void,
): Promise<boolean> => {
  const editor = await sheetPart?.openEditor();
  if (!editor) return false;
  await forEachInBatches(listRowSpans(editor), (span) => visitRow(editor.getSpan(span)));
  return true;
};

/**
 * Finds the shared resources that only overwritten cells and deleted sheets used. `listKeys` returns
 * the keys of those that some cells use.
 */
export const findReleasedKeys = async <Key>(
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  overwrittenCellXmls: readonly string[],
  listKeys: (cellsXml: string) => Key[],
): Promise<Set<Key>> => {
  const keys = new Set<Key>();
  const addKeys = (cellsXml: string): void => listKeys(cellsXml).forEach((key) => keys.add(key));
  const deleteKeys = (cellsXml: string): void => {
    if (keys.size > 0) listKeys(cellsXml).forEach((key) => keys.delete(key));
  };
  await forEachInBatches(overwrittenCellXmls, addKeys);
  for (const sheet of createWorkbook(context.source).sheets) {
    if (!findSheet(context.workbook, sheet.id))
      await scanRows(openOriginalPart(context, sheet), addKeys);
  }
  for (const sheetPart of sheetParts) {
    // An unreadable sheet may use any resource.
    if (keys.size > 0 && !(await scanRows(sheetPart, deleteKeys))) keys.clear();
  }
  return keys;
};
