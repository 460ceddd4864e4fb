import { runWithProgress } from '@/actions/runWithProgress';
import { TaskCanceledError, yieldWhenDue } from '@/helpers/task';
import type { DocumentReference } from '@/services/documents';
import { isStorageFullError } from '@/services/fileErrors';
import type { Services } from '@/services/services';
import { CACHE_PATH_PREFIX } from '@/services/storage';
import { showAlert } from '@/stores/dialog.store';
import { useSaveStore } from '@/stores/save.store';

import { sanitizeFileName } from './fileName';

/** Emptied at start-up only, because the receiving app may read a copy long after the sheet closes. */
export const SHARE_COPIES_DIRECTORY = `${CACHE_PATH_PREFIX}shares`;

const showShareError = (error: unknown, fileName: string): void => {
  const advice = isStorageFullError(error)
    ? 'Sharing needs room for a copy. Free up some space, then try again.'
    : 'Try again, or share it from your files app.';
  void showAlert({
    title: `${fileName} couldn't be shared`,
    message: `The file hasn't been changed. ${advice}`,
    icon: 'share-off-outline',
    severity: 'error',
  });
};

/** Opens the share sheet, which takes only a local file and names the attachment after it. */
export const shareDocument = async (
  { documents, storage, sharing }: Services,
  { uri, displayName }: DocumentReference,
): Promise<void> => {
  const { isSharing, startShare, finishShare } = useSaveStore.getState();
  if (isSharing) return;
  const fileName = sanitizeFileName(displayName);
  const path = `${SHARE_COPIES_DIRECTORY}/${fileName}`;
  startShare();
  try {
    await runWithProgress(`Sharing ${displayName}`, async ({ signal, beginPhase }) => {
      const onProgress = beginPhase('Making a copy to send', 0, 1);
      await documents.copyToStorage(uri, path, { signal, onProgress });
      await yieldWhenDue(signal);
    });
    await sharing.shareWorkbook(await storage.getUri(path), fileName);
  } catch (error) {
    if (!(error instanceof TaskCanceledError)) showShareError(error, displayName);
  } finally {
    finishShare();
  }
};
