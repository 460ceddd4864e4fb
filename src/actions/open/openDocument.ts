import { isSameDocument } from '@/actions/recentFiles/documentIdentity';
import { recordRecentFile } from '@/actions/recentFiles/recordRecentFile';
import { TaskCanceledError, yieldToUi } from '@/helpers/task';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { trackFetch } from '@/stores/documentFetch.store';
import { useDraftsStore } from '@/stores/drafts.store';
import { assertFileSize } from '@/workbook/fileErrors';
import { LARGE_FILE_BYTES } from '@/workbook/limits';

import { createSession } from './createSession';
import { confirmLargeFile, offerDraft } from './openDialogs';
import type { OpenOutcome } from './openOutcome';
import { restoreDraft } from './restoreDraft';
import { showOpenError } from './showOpenError';

const openWithoutDraft = async (
  services: Services,
  document: DocumentReference,
): Promise<OpenOutcome> => {
  const { sizeBytes } = document;
  assertFileSize(sizeBytes);
  if (sizeBytes > LARGE_FILE_BYTES && !(await confirmLargeFile(document))) return null;
  await createSession(services, document);
  // Its thumbnail step waits for the storage lock, which the caller holds.
  void recordRecentFile(services, document);
  // Keeps Home's render of the recent file out of the long task that navigation starts.
  await yieldToUi();
  return 'workbook';
};

/** Tells the user why `fileName` did not open, and opens the picker if they ask for it. */
export const handleOpenError = async (
  services: Services,
  error: unknown,
  fileName?: string,
): Promise<OpenOutcome> => {
  if (error instanceof TaskCanceledError) return null;
  return (await showOpenError(error, { fileName })) ? pickAndOpenDocument(services) : null;
};

/** Opens `document`, or its draft if the user prefers that. The caller holds the storage lock. */
export const openDocument = async (
  services: Services,
  document: DocumentReference,
): Promise<OpenOutcome> => {
  const { drafts } = useDraftsStore.getState();
  const draft = drafts.find(({ saveTarget }) => isSameDocument(saveTarget, document));
  if (draft) {
    const choice = await offerDraft(draft);
    if (choice === 'continue') return restoreDraft(services, draft);
    if (choice !== 'openFile') return null;
  }
  return openWithoutDraft(services, document).catch((error: unknown) =>
    handleOpenError(services, error, document.displayName),
  );
};

export const pickAndOpenDocument = (services: Services): Promise<OpenOutcome> =>
  trackFetch(services.documents.pickDocument()).then(
    (document) => document && openDocument(services, document),
    (error: unknown) => handleOpenError(services, error),
  );
