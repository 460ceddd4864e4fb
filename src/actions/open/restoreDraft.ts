import { openJournalWriter, readJournal } from '@/actions/drafts/journal';
import { getLastSequenceNumber } from '@/actions/drafts/journalFormat';
import { hasUnsavedEdits, replayDraftState, replayPatches } from '@/actions/drafts/replayJournal';
import { resumePhotoQueue } from '@/actions/photos/resumePhotoQueue';
import { type ProgressReporter, runWithProgress } from '@/actions/runWithProgress';
import { TaskCanceledError } from '@/helpers/task';
import type { Services } from '@/services/services';
import { type DraftSummary, useDraftsStore } from '@/stores/drafts.store';
import type { PhotoQueue } from '@/stores/photoQueueEvents';
import { useWorkbookStore } from '@/stores/workbook.store';
import { EMPTY_HISTORY } from '@/workbook/history';
import { getSheet } from '@/workbook/workbook';

import { loadInitialSheet, readBasePackage } from './basePackage';
import { showLostEntriesWarning, showRestoreError } from './openDialogs';
import type { OpenOutcome } from './openOutcome';

/** Replays the journal over the base package, opens the session and returns its photo queue. */
const restoreSession = async (
  services: Services,
  draftId: string,
  reporter: ProgressReporter,
): Promise<PhotoQueue | null> => {
  const journal = await readJournal(services, draftId);
  const { queue, ...state } = replayDraftState(journal);
  const base = await readBasePackage(services, draftId, reporter);
  const workbooks = await replayPatches(journal, base.workbook, reporter.signal);
  await loadInitialSheet(getSheet(workbooks.workbook, state.activeSheetId), reporter).catch(
    (error: unknown) => {
      // The workbook screen reports a damaged sheet, and the edits to the others stay reachable.
      if (error instanceof TaskCanceledError) throw error;
    },
  );

  const savedRevision = hasUnsavedEdits(journal) ? null : EMPTY_HISTORY.revision;
  openJournalWriter(draftId, getLastSequenceNumber(journal.entries));
  useWorkbookStore.getState().openSession({ draftId, savedRevision, ...state, ...workbooks });
  if (journal.hasLostEntries) void showLostEntriesWarning();
  return queue;
};

/** Reopens `draft` where the user left it. A draft that fails to open is kept. */
export const restoreDraft = async (
  services: Services,
  { draftId, saveTarget }: DraftSummary,
): Promise<OpenOutcome> => {
  try {
    const queue = await runWithProgress(`Opening ${saveTarget.displayName}`, (reporter) =>
      restoreSession(services, draftId, reporter),
    );
    const queueStep = await resumePhotoQueue(services, queue);
    useDraftsStore.getState().markDraftOpened(draftId);
    return queueStep ?? 'workbook';
  } catch (error) {
    useWorkbookStore.getState().closeSession();
    if (!(error instanceof TaskCanceledError)) await showRestoreError(saveTarget.displayName);
    return null;
  }
};
