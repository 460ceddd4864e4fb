import { commitCellInput } from '@/actions/editing/cellInput';
import { waitForCapture } from '@/actions/photos/photoQueue';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { useDialogStore } from '@/stores/dialog.store';
import { trackFetch } from '@/stores/documentFetch.store';
import { useDraftsStore } from '@/stores/drafts.store';
import { useProgressStore } from '@/stores/progress.store';
import { useStorageLockStore } from '@/stores/storageLock.store';
import { showToast } from '@/stores/toast.store';
import { useWorkbookStore } from '@/stores/workbook.store';

import { runOpenTask } from './openActions';
import { openDocument, pickAndOpenDocument } from './openDocument';
import type { OpenOutcome } from './openOutcome';
import { showOpenError } from './showOpenError';

const IDLE_POLL_INTERVAL_MS = 200;

const isIdle = (): boolean =>
  !useProgressStore.getState().task && useDialogStore.getState().pendingDialogs.length === 0;

/** A running task or an unanswered dialog belongs to the open workbook, and must finish first. */
const waitUntilIdle = async (): Promise<void> => {
  while (!isIdle()) await new Promise((resolve) => setTimeout(resolve, IDLE_POLL_INTERVAL_MS));
};

const replaceOpenWorkbook = async (
  services: Services,
  openWorkbook: () => Promise<OpenOutcome>,
): Promise<OpenOutcome> => {
  await waitForCapture();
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

/** Opens a file that another app handed over ("Open with"). The open workbook becomes a draft. */
export const openIncomingUrl = (services: Services, url: string): Promise<OpenOutcome> => {
  const openCopy = (document: DocumentReference): Promise<OpenOutcome> =>
    replaceOpenWorkbook(services, () => openDocument(services, document));
  const offerPicker = async (error: unknown): Promise<OpenOutcome> =>
    (await showOpenError(error, { origin: 'incoming' }))
      ? replaceOpenWorkbook(services, () => pickAndOpenDocument(services))
      : null;

  const { beginImport, endImport } = useStorageLockStore.getState();
  beginImport();
  return trackFetch(services.documents.importIncomingDocument(url))
    .then(openCopy, offerPicker)
    .finally(endImport);
};
