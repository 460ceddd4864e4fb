import difference from 'lodash/difference';

import {
  DRAFT_CACHES_DIRECTORY,
  DRAFTS_DIRECTORY,
  getDraftCacheDirectory,
  RECENT_THUMBNAILS_DIRECTORY,
} from '@/actions/storagePaths';
import type { Services } from '@/services/services';
import type { StorageService } from '@/services/storage';
import type { DraftList } from '@/stores/drafts.store';
import { useRecentFilesStore } from '@/stores/recentFiles.store';
import { useStorageLockStore } from '@/stores/storageLock.store';

import { deleteDraft } from './deleteDraft';

const deleteUnusedEntries = async (
  storage: StorageService,
  directory: string,
  usedPaths: readonly string[],
): Promise<void> => {
  const paths = (await storage.listDirectory(directory)).map((name) => `${directory}/${name}`);
  for (const path of difference(paths, usedPaths)) await storage.deletePath(path);
};

/**
 * Deletes the drafts, caches, thumbnails and kept copies that neither the listed drafts nor the
 * recent files need. The caller holds the storage lock, and no workbook is open.
 */
export const reclaimStorage = async (
  { storage, documents }: Pick<Services, 'storage' | 'documents'>,
  { drafts, unreadableDrafts }: DraftList,
): Promise<void> => {
  const draftIds = [...drafts, ...unreadableDrafts].map(({ draftId }) => draftId);
  const unusedDraftIds = difference(await storage.listDirectory(DRAFTS_DIRECTORY), draftIds);
  for (const draftId of unusedDraftIds) await deleteDraft({ storage }, draftId);
  await deleteUnusedEntries(storage, DRAFT_CACHES_DIRECTORY, draftIds.map(getDraftCacheDirectory));

  const { recentFiles } = useRecentFilesStore.getState();
  const thumbnailPaths = recentFiles.flatMap(({ thumbnailPath }) => thumbnailPath ?? []);
  await deleteUnusedEntries(storage, RECENT_THUMBNAILS_DIRECTORY, thumbnailPaths);

  if (useStorageLockStore.getState().pendingImportCount > 0) return;
  const usedDocuments = [...recentFiles, ...drafts.map(({ saveTarget }) => saveTarget)];
  await documents.deleteUnusedCopies(usedDocuments.map(({ uri }) => uri));
};
