import { appendJournalRecord } from '@/actions/drafts/journal';
import { recordRecentFile } from '@/actions/recentFiles/recordRecentFile';
import { type ProgressReporter, runWithProgress } from '@/actions/runWithProgress';
import { createUniqueId } from '@/helpers/createUniqueId';
import { TaskCanceledError } from '@/helpers/task';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { useSaveStore } from '@/stores/save.store';
import { useSaveRecoveryStore } from '@/stores/saveRecovery.store';
import { getSession, type Session, useWorkbookStore } from '@/stores/workbook.store';

import {
  classifyError,
  type SavedFile,
  SaveError,
  type SaveErrorCode,
  type SaveOutcome,
} from './saveOutcome';
import { deleteSaveFiles } from './saveRecord';
import { type StagedFile, stageWorkbook } from './stageWorkbook';

/** The fraction of the progress bar at which each phase of a save ends. */
export const PHASE_ENDS = { stage: 0.6, backUp: 0.7, write: 0.95 };

export interface SaveDestination {
  fileName: string;
  directoryName: SavedFile['directoryName'];
  /** Resolves, with the new save target, only after the user's file has been read back. */
  write: (stagedFile: StagedFile, reporter: ProgressReporter) => Promise<DocumentReference>;
}

/** "Open with" can replace the open workbook while a picker is in front of the app. */
const assertSessionOpen = ({ draftId }: Session): void => {
  if (useWorkbookStore.getState().session?.draftId !== draftId) throw new TaskCanceledError();
};

/** Marks the revision that was staged, so that an edit made since then stays unsaved. */
const markSessionSaved = async (
  services: Services,
  session: Session,
  document: DocumentReference,
  expectedHash: string,
): Promise<void> => {
  assertSessionOpen(session);
  const saveTarget = { ...document, expectedHash };
  useWorkbookStore.getState().markSaved(saveTarget, session.history.revision);
  await appendJournalRecord(services, { type: 'saved', saveTarget });
  void recordRecentFile(services, document);
  services.haptics.playFeedback('success');
};

const saveToDestination = async (
  services: Services,
  session: Session,
  { directoryName, write }: SaveDestination,
  reporter: ProgressReporter,
): Promise<SavedFile> => {
  const saveId = createUniqueId();
  try {
    const stagedFile = await stageWorkbook(services, session, saveId, {
      signal: reporter.signal,
      onProgress: reporter.beginPhase('Putting the workbook together', 0, PHASE_ENDS.stage),
    });
    const document = await write(stagedFile, reporter);
    await markSessionSaved(services, session, document, stagedFile.hash);
    return { document, directoryName, staleFormulaCount: stagedFile.staleFormulaCount };
  } finally {
    const { interruptedOverwrites } = useSaveRecoveryStore.getState();
    const isBackupNeeded = interruptedOverwrites.some((overwrite) => overwrite.saveId === saveId);
    if (!isBackupNeeded) await deleteSaveFiles(services, saveId);
  }
};

/**
 * Saves the open workbook as it is now. A call during another save is canceled. An error of no
 * known kind is reported as `defaultErrorCode`.
 */
export const runSave = async (
  services: Services,
  defaultErrorCode: SaveErrorCode,
  resolveDestination: (session: Session) => Promise<SaveDestination>,
): Promise<SaveOutcome> => {
  const { isSaving, startSave, finishSave } = useSaveStore.getState();
  if (isSaving) return { status: 'canceled' };
  const session = getSession();
  startSave();
  try {
    const destination = await resolveDestination(session);
    assertSessionOpen(session);
    const savedFile = await runWithProgress(`Saving ${destination.fileName}`, (reporter) =>
      saveToDestination(services, session, destination, reporter),
    );
    return { status: 'saved', savedFile };
  } catch (cause) {
    const error = classifyError(cause, defaultErrorCode);
    return error instanceof SaveError ? { status: 'failed', error } : { status: 'canceled' };
  } finally {
    finishSave();
  }
};
