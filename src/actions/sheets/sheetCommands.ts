import type { Services } from '@/services/services';
import { showAlert } from '@/stores/dialog.store';
import { getActiveSheet, getSession } from '@/stores/workbook.store';
import { copySheet, moveSheet, renameSheet } from '@/workbook/commands/sheets';
import type { UndoEntry } from '@/workbook/history';
import {
  findUnreadableSheet,
  isSheetCopy,
  isSheetLoaded,
  type Workbook,
} from '@/workbook/workbook';

import { confirmProtectedChange } from '../commands/confirmProtectedChange';
import { runCommand } from '../commands/runCommand';
import { runWithProgress } from '../runWithProgress';

const runSheetCommand = async (
  services: Services,
  createEntry: (workbook: Workbook, sheetId: string) => UndoEntry,
): Promise<boolean> =>
  (await confirmProtectedChange({ kind: 'structure' })) &&
  runCommand(services, (sheet, workbook) => createEntry(workbook, sheet.id));

/** Copies the active sheet, which must be loaded, and activates the copy. */
export const copyActiveSheet = (
  services: Services,
  options: { withoutPhotos: boolean },
): Promise<boolean> =>
  runSheetCommand(services, (workbook, sheetId) => copySheet(workbook, sheetId, options));

export const moveActiveSheet = (
  services: Services,
  direction: 'left' | 'right',
): Promise<boolean> =>
  runSheetCommand(services, (workbook, sheetId) => moveSheet(workbook, sheetId, direction));

/** Saving cannot update the formulas of an unreadable sheet. None of them can refer to a copy. */
const checkReferencesWritable = async (): Promise<boolean> => {
  const { workbook } = getSession();
  const sheet = getActiveSheet();
  if (isSheetCopy(sheet) || workbook.sheets.every(isSheetLoaded)) return true;
  const unreadableSheet = await runWithProgress('Checking the other sheets', (reporter) => {
    reporter.disableCancel();
    return findUnreadableSheet(workbook);
  });
  if (!unreadableSheet) return true;
  await showAlert({
    title: `“${sheet.name}” can't be renamed`,
    message: `“${unreadableSheet.name}” can't be read, and its formulas may use the present name.`,
    icon: 'link-variant',
    severity: 'warning',
  });
  return false;
};

export const renameActiveSheet = async (services: Services, name: string): Promise<boolean> =>
  (await checkReferencesWritable()) &&
  runSheetCommand(services, (workbook, sheetId) => renameSheet(workbook, sheetId, name));
