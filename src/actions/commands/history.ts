import type { Services } from '@/services/services';
import { dismissToast, showToast, useToastStore } from '@/stores/toast.store';
import { getSession, useWorkbookStore } from '@/stores/workbook.store';
import { type History, recordRedo, recordUndo, type UndoEntry } from '@/workbook/history';
import type { WorkbookPatch } from '@/workbook/patch';

import { selectAndReveal } from '../selection/selectAndReveal';
import { commitPatch } from './commitPatch';

const commitAndReveal = (
  services: Services,
  { sheetId, ranges }: UndoEntry,
  patch: WorkbookPatch,
  history: History,
): Promise<void> => {
  const journalWrite = commitPatch(services, patch, history, sheetId);
  if (ranges.length > 0) selectAndReveal(ranges);
  return journalWrite;
};

/** Reverts the last command, and returns to the sheet and cells that it changed. */
export const undoCommand = async (services: Services): Promise<void> => {
  const { history } = getSession();
  const entry = history.undoSteps.at(-1)?.entry;
  if (!entry) return;
  // Undoing Copy sheet removes `entry.sheetId`, so it returns to the sheet that was copied.
  const sheetId = entry.after.sheets[0]?.creation?.overlaySheetId ?? entry.sheetId;
  await commitAndReveal(services, { ...entry, sheetId }, entry.before, recordUndo(history));
};

export const redoCommand = async (services: Services): Promise<void> => {
  const { history } = getSession();
  const entry = history.redoSteps.at(-1)?.entry;
  if (entry) await commitAndReveal(services, entry, entry.after, recordRedo(history));
};

/** Offers to undo the last command. The toast closes as soon as Undo would revert another one. */
export const showUndoToast = (services: Services, message: string): void => {
  showToast(message, { label: 'Undo', onPress: () => void undoCommand(services) });
  const { toast } = useToastStore.getState();
  const { history } = getSession();
  const unsubscribe = useWorkbookStore.subscribe(({ session }) => {
    if (session?.history === history) return;
    unsubscribe();
    if (useToastStore.getState().toast === toast) dismissToast();
  });
};
