import { getDraftCacheDirectory, getDraftDirectory, getJournalPath } from '@/actions/storagePaths';
import type { Services } from '@/services/services';

/**
 * Deletes the journal first. A crash then leaves either the whole draft or a directory without a
 * journal, which `reclaimStorage` deletes, and never a journal whose photos are missing.
 */
export const deleteDraft = async (
  { storage }: Pick<Services, 'storage'>,
  draftId: string,
): Promise<void> => {
  await storage.deletePath(getJournalPath(draftId));
  await storage.deletePath(getDraftDirectory(draftId));
  await storage.deletePath(getDraftCacheDirectory(draftId));
};
