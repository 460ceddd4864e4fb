import { commitCellInput } from '@/actions/editing/cellInput';
import { TaskCanceledError } from '@/helpers/task';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { useDialogStore } from '@/stores/dialog.store';
import { trackFetch } from '@/stores/documentFetch.store';
import { useDraftsStore } from '@/stores/drafts.store';
import { usePhotoQueueStore } from '@/stores/photoQueue.store';
import { useProgressStore } from '@/stores/progress.store';
import { useStorageLockStore } from '@/stores/storageLock.store';
import { showToast } from '@/stores/toast.store';
import { useWorkbookStore } from '@/stores/workbook.store';

import { assertDocumentReadable } from './assertDocumentReadable';
import { runOpenTask } from './openActions';
import { openDocument, pickAndOpenDocument } from './openDocument';
import type { OpenOutcome } from './openOutcome';
import { showOpenError } from './showOpenError';

const IDLE_POLL_INTERVAL_MS = 200;

const isIdle = (): boolean =>
  !useProgressStore.getState().task &&
  !usePhotoQueueStore.getState().captureTask &&
  useDialogStore.getState().pendingDialogs.length === 0;

/** A running task, a shot or an unanswered dialog belongs to the open workbook, and must finish first. */
const waitUntilIdle = async (): Promise<void> => {
  while (!isIdle()) await new Promise((resolve) => setTimeout(resolve, IDLE_POLL_INTERVAL_MS));
};

const replaceOpenWorkbook = async (
  services: Services,
  openWorkbook: () => Promise<OpenOutcome>,
): Promise<OpenOutcome> => {
  await waitUntilIdle();
  const previousDraftId = useWorkbookStore.getState().session?.draftId;
  if (previousDraftId) commitCellInput(services);
  const outcome = await runOpenTask(services, openWorkbook);
  const draft = useDraftsStore.getState().drafts.find(({ draftId }) => draftId === previousDraftId);
  if (outcome && draft) {
    showToast(`Your unsaved work in ${draft.saveTarget.displayName} is kept on Home`);
  }
  return outcome;
};

const handleIncomingError = async (
  services: Services,
  error: unknown,
  fileName?: string,
): Promise<OpenOutcome> => {
  if (error instanceof TaskCanceledError) return null;
  const shouldPick = await showOpenError(error, { fileName, origin: 'incoming' });
  return shouldPick ? replaceOpenWorkbook(services, () => pickAndOpenDocument(services)) : null;
};

/** Reads `document` first when a workbook is open, so that an unsupported file does not close it. */
const openImportedDocument = async (
  services: Services,
  document: DocumentReference,
): Promise<OpenOutcome> => {
  await waitUntilIdle();
  try {
    if (useWorkbookStore.getState().session) await assertDocumentReadable(services, document);
  } catch (error) {
    return handleIncomingError(services, error, document.displayName);
  }
  return replaceOpenWorkbook(services, () => openDocument(services, document));
};

/** Opens a file that another app handed over ("Open with"). The open workbook becomes a draft. */
export const openIncomingUrl = (services: Services, url: string): Promise<OpenOutcome> => {
  const { beginImport, endImport } = useStorageLockStore.getState();
  beginImport();
  return trackFetch(services.documents.importIncomingDocument(url))
    .then(
      (document) => openImportedDocument(services, document),
      (error: unknown) => handleIncomingError(services, error),
    )
    .finally(endImport);
};
