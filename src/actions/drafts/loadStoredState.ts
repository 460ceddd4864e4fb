import { recoverSaves } from '@/actions/save/recoverSaves';
import type { Services } from '@/services/services';
import { useDraftsStore } from '@/stores/drafts.store';
import { useRecentFilesStore } from '@/stores/recentFiles.store';
import { runExclusively } from '@/stores/storageLock.store';

import { refreshDrafts } from './refreshDrafts';

/** Reads what Home shows: recent files, interrupted overwrites and drafts. Runs once per start. */
export const loadStoredState = (services: Services): Promise<void> =>
  runExclusively(async () => {
    const { isLoaded, markLoaded } = useDraftsStore.getState();
    if (isLoaded) return;
    try {
      await useRecentFilesStore.persist.rehydrate();
      await recoverSaves(services);
      await refreshDrafts(services);
    } finally {
      markLoaded();
    }
  });
