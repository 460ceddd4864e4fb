import type { Services } from '@/services/services';
import { useDraftsStore } from '@/stores/drafts.store';
import { showToast } from '@/stores/toast.store';
import { useWorkbookStore } from '@/stores/workbook.store';

import { deleteDraft } from './deleteDraft';
import { listDrafts } from './listDrafts';
import { reclaimStorage } from './reclaimStorage';

export type DraftServices = Pick<Services, 'storage' | 'documents'>;

/**
 * Updates the drafts that Home offers and reclaims storage, unless a workbook is open.
 * The caller holds the storage lock.
 */
export const refreshDrafts = async (services: DraftServices): Promise<void> => {
  if (useWorkbookStore.getState().session) return;
  try {
    const draftList = await listDrafts(services);
    useDraftsStore.getState().setDraftList(draftList);
    await reclaimStorage(services, draftList);
  } catch {
    showToast("Cellshot couldn't check its storage. Any unsaved work is kept.");
  }
};

/** Deletes a draft that is not open, and refreshes the list. The caller holds the storage lock. */
export const removeDraft = async (services: DraftServices, draftId: string): Promise<void> => {
  try {
    await deleteDraft(services, draftId);
  } catch {
    showToast("Cellshot couldn't remove its working copy of the file.");
  }
  await refreshDrafts(services);
};
