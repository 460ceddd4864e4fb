import type { Services } from '@/services/services';
import { useSelectionStore } from '@/stores/selection.store';
import { getActiveSheet } from '@/stores/workbook.store';
import {
  countLostContent,
  listProtectedChanges,
  type LostContent,
} from '@/workbook/commands/entryEffects';
import { isEmptyEntry } from '@/workbook/commands/undoEntry';
import type { UndoEntry } from '@/workbook/history';
import type { Range } from '@/workbook/range';
import type { Sheet } from '@/workbook/workbook';

import { catchCommandError } from './commandErrors';
import { confirmProtectedChange } from './confirmProtectedChange';
import { runCommand } from './runCommand';

/** `rejected` covers a `CommandError`, a protection and a canceled confirmation. */
export type CommandOutcome = 'applied' | 'unchanged' | 'rejected';

/** Runs a command on the selection, after checking the protection and calling `confirmLoss`. */
export const runSelectionCommand = async (
  services: Services,
  createEntry: (sheet: Sheet, ranges: readonly Range[]) => UndoEntry,
  confirmLoss?: (lostContent: LostContent) => Promise<boolean>,
): Promise<CommandOutcome> => {
  const sheet = getActiveSheet();
  const entry = catchCommandError(() => createEntry(sheet, useSelectionStore.getState().ranges));
  if (!entry) return 'rejected';
  if (isEmptyEntry(entry)) return 'unchanged';
  if (!(await confirmProtectedChange(...listProtectedChanges(entry)))) return 'rejected';
  if (confirmLoss && !(await confirmLoss(countLostContent(sheet, entry)))) return 'rejected';
  await runCommand(services, () => entry);
  return 'applied';
};
