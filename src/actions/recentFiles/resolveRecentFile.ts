import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { type RecentFile, useRecentFilesStore } from '@/stores/recentFiles.store';
import { showToast } from '@/stores/toast.store';

/** Returns the file with its current size. A missing file is removed from the list, with a toast. */
export const resolveRecentFile = async (
  { documents }: Pick<Services, 'documents'>,
  { id, uri, displayName, access }: RecentFile,
): Promise<DocumentReference | 'missing' | 'inaccessible'> => {
  const result = await documents.getStatus(uri).catch(() => ({ status: 'inaccessible' as const }));
  if (result.status === 'available')
    return { uri, displayName, access, sizeBytes: result.sizeBytes };
  if (result.status === 'missing') {
    useRecentFilesStore.getState().removeRecentFile(id);
    showToast(`${displayName} no longer exists, so it was removed from the list`);
  }
  return result.status;
};
