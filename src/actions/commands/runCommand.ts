import type { Services } from '@/services/services';
import { getActiveSheet, getSession } from '@/stores/workbook.store';
import { isEmptyEntry } from '@/workbook/commands/undoEntry';
import { recordEntry, type UndoEntry } from '@/workbook/history';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { catchCommandError } from './commandErrors';
import { commitPatch } from './commitPatch';

/**
 * Runs a command on the active sheet as one undo step. The workbook changes synchronously, and the
 * promise resolves after the journal write. Resolves false after reporting a `CommandError`.
 */
export const runCommand = async (
  services: Services,
  createEntry: (sheet: Sheet, workbook: Workbook) => UndoEntry,
): Promise<boolean> => {
  const { workbook, history } = getSession();
  const entry = catchCommandError(() => createEntry(getActiveSheet(), workbook));
  if (entry && !isEmptyEntry(entry)) {
    await commitPatch(services, entry.after, recordEntry(history, entry), entry.sheetId);
  }
  return entry !== null;
};
