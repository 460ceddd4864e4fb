import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { documentReferenceSchema } from '@/services/documents';

import { createValidatedStorage } from './validatedStorage';

const MAX_RECENT_FILE_COUNT = 20;

const recentFileSchema = documentReferenceSchema.extend({
  id: z.string(),
  lastOpenedAt: z.iso.datetime(),
  /** A storage path, or null when the workbook has no photo. */
  thumbnailPath: z.string().nullable(),
});

const storedStateSchema = z.object({ recentFiles: z.array(recentFileSchema) });

export type RecentFile = z.infer<typeof recentFileSchema>;

interface RecentFilesStore {
  /** The most recently opened first. */
  recentFiles: RecentFile[];
  /** Puts `recentFile` first, in place of the entry that has the same id. */
  addRecentFile: (recentFile: RecentFile) => void;
  setThumbnailPath: (id: string, thumbnailPath: string | null) => void;
  removeRecentFile: (id: string) => void;
}

/** `loadStoredState` hydrates this store. */
export const useRecentFilesStore = create<RecentFilesStore>()(
  persist<RecentFilesStore, [], [], z.infer<typeof storedStateSchema>>(
    (set, get) => {
      const listOtherFiles = (id: string) => get().recentFiles.filter((file) => file.id !== id);
      return {
        recentFiles: [],
        addRecentFile: (file) =>
          set({ recentFiles: [file, ...listOtherFiles(file.id)].slice(0, MAX_RECENT_FILE_COUNT) }),
        setThumbnailPath: (id, thumbnailPath) =>
          set({
            recentFiles: get().recentFiles.map((file) =>
              file.id === id ? { ...file, thumbnailPath } : file,
            ),
          }),
        removeRecentFile: (id) => set({ recentFiles: listOtherFiles(id) }),
      };
    },
    {
      name: 'cellshot.recentFiles',
      version: 1,
      storage: createValidatedStorage(storedStateSchema),
      skipHydration: true,
    },
  ),
);
