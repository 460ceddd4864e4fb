import type { Services } from '@/services/services';
import { copySheet, moveSheet, renameSheet } from '@/workbook/commands/sheets';
import type { UndoEntry } from '@/workbook/history';
import type { Workbook } from '@/workbook/workbook';

import { confirmProtectedChange } from '../commands/confirmProtectedChange';
import { runCommand } from '../commands/runCommand';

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

export const renameActiveSheet = (services: Services, name: string): Promise<boolean> =>
  runSheetCommand(services, (workbook, sheetId) => renameSheet(workbook, sheetId, name));
