import type { TaskOptions } from '@/helpers/task';
import type { Services } from '@/services/services';
import type { PendingOverwrite } from '@/stores/saveRecovery.store';

import { getBackupPath } from './saveRecord';
import { writeAndVerify } from './targetFiles';

export const createBackup = async (
  { documents, storage }: Services,
  { saveId, target, originalHash }: PendingOverwrite,
  options: TaskOptions,
): Promise<void> => {
  const path = getBackupPath(saveId);
  await documents.copyToStorage(target.uri, path, options);
  const hash = await storage.computeHash(path);
  if (hash !== originalHash) throw new Error(`${path} has hash ${hash}, expected ${originalHash}`);
};

/** Writes nothing when the target is intact, as it is in a read-only location. */
export const restoreBackup = async (
  services: Services,
  { saveId, target, originalHash }: PendingOverwrite,
  options?: TaskOptions,
): Promise<void> => {
  // A target that cannot be read may still be writable.
  const currentHash = await services.documents.computeHash(target.uri).catch(() => null);
  if (currentHash === originalHash) return;
  const backup = { path: getBackupPath(saveId), hash: originalHash };
  await writeAndVerify(services, target.uri, backup, options);
};
