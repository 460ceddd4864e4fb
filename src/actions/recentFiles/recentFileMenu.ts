import { refreshDrafts } from '@/actions/drafts/refreshDrafts';
import { shareDocument } from '@/actions/save/shareDocument';
import type { Services } from '@/services/services';
import { type RecentFile, useRecentFilesStore } from '@/stores/recentFiles.store';
import { runExclusively } from '@/stores/storageLock.store';
import { showToast } from '@/stores/toast.store';

import { resolveRecentFile } from './resolveRecentFile';

export const shareRecentFile = async (
  services: Services,
  recentFile: RecentFile,
): Promise<void> => {
  const document = await resolveRecentFile(services, recentFile);
  if (document === 'inaccessible') {
    showToast(`Cellshot can't reach ${recentFile.displayName}. Open it again, then share it.`);
  } else if (document !== 'missing') {
    await shareDocument(services, document);
  }
};

/** Removes the entry with its thumbnail and kept copy. The user's own file is not touched. */
export const removeRecentFile = (
  services: Services,
  { id, displayName }: RecentFile,
): Promise<void> => {
  useRecentFilesStore.getState().removeRecentFile(id);
  showToast(`Removed ${displayName} from the list`);
  return runExclusively(() => refreshDrafts(services));
};
