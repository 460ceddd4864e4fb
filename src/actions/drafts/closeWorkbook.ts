import { runExclusively } from '@/stores/storageLock.store';
import { useWorkbookStore } from '@/stores/workbook.store';

import { discardPendingEntries, flushJournal } from './journal';
import { type DraftServices, refreshDrafts, removeDraft } from './refreshDrafts';

/** Ends the session, if there is one, and deletes its draft. */
export const closeWorkbook = async (services: DraftServices): Promise<void> => {
  const { session, closeSession } = useWorkbookStore.getState();
  if (!session) return;
  closeSession();
  const lastWrite = discardPendingEntries();
  await runExclusively(async () => {
    // An append that finished after the deletion would create the journal again.
    await lastWrite;
    await removeDraft(services, session.draftId);
  });
};

/**
 * Ends the session, if there is one, and keeps its unsaved work as a draft. Resolves false, with the
 * session still open, when that work cannot be written. The caller holds the storage lock.
 */
export const suspendWorkbook = async (services: DraftServices): Promise<boolean> => {
  const { session, closeSession } = useWorkbookStore.getState();
  if (!session) return true;
  if (!(await flushJournal(services))) return false;
  closeSession();
  // Covers the records that were appended during the first flush.
  await flushJournal(services);
  await refreshDrafts(services);
  return true;
};
