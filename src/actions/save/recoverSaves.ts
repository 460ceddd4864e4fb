import type { Services } from '@/services/services';
import { type PendingOverwrite, useSaveRecoveryStore } from '@/stores/saveRecovery.store';
import { showToast } from '@/stores/toast.store';

import { deleteSaveFiles, readSaveRecord, SAVES_DIRECTORY } from './saveRecord';
import { SHARE_COPIES_DIRECTORY } from './shareDocument';
import { findFileUri, hasKnownContent, isPartialFile } from './targetFiles';

const deletePartialFile = async (
  services: Services,
  saveId: string,
  { directoryUri, fileName }: { directoryUri: string; fileName: string },
): Promise<void> => {
  if (!services.documents.isDirectoryAccessible(directoryUri)) {
    showToast(`Saving ${fileName} was interrupted, so that file may be incomplete`);
    return;
  }
  const uri = await findFileUri(services, directoryUri, fileName);
  if (uri && (await isPartialFile(services, uri, saveId))) await services.documents.deleteFile(uri);
};

const isTargetIntact = async (
  services: Services,
  overwrite: PendingOverwrite,
): Promise<boolean> => {
  const { status } = await services.documents.getStatus(overwrite.target.uri);
  return status === 'available' && hasKnownContent(services, overwrite);
};

const recoverSave = async (services: Services, saveId: string): Promise<void> => {
  const record = await readSaveRecord(services, saveId);
  if (record === 'unknownVersion') return;
  if (record?.kind === 'create') await deletePartialFile(services, saveId, record);
  if (record?.kind === 'overwrite') {
    const { target, originalHash, stagedHash } = record;
    const overwrite = { saveId, target, originalHash, stagedHash };
    // A target that cannot be read has to be treated as damaged.
    if (!(await isTargetIntact(services, overwrite).catch(() => false))) {
      useSaveRecoveryStore.getState().addInterruptedOverwrite(overwrite);
      return;
    }
  }
  await deleteSaveFiles(services, saveId);
};

const reportRecoveryError = (): void =>
  showToast("Cellshot couldn't check an earlier save. It will try again the next time it starts.");

/**
 * Runs at start-up. Lists the overwrites that may have damaged a file, and deletes whatever else
 * earlier saves and shares left behind. Never rejects.
 */
export const recoverSaves = async (services: Services): Promise<void> => {
  try {
    for (const saveId of await services.storage.listDirectory(SAVES_DIRECTORY)) {
      await recoverSave(services, saveId).catch(reportRecoveryError);
    }
    await services.storage.deletePath(SHARE_COPIES_DIRECTORY);
  } catch {
    reportRecoveryError();
  }
};
