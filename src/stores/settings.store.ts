import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { DirectoryReference } from '@/services/documents';
import type { PhotoSize } from '@/workbook/drawing';
import { photoSizeSchema } from '@/workbook/schemas';

import { createValidatedStorage } from './validatedStorage';

/** The choices for the longest side of an embedded photo, in px. */
export const PHOTO_MAX_SIDES = [1600, 1024, 640] as const;

export type PhotoMaxSide = (typeof PHOTO_MAX_SIDES)[number];

const settingsSchema = z.object({
  photoMaxSide: z.literal(PHOTO_MAX_SIDES),
  lastPhotoSize: photoSizeSchema,
  /** The directory of the last Save as new, while its grant lasts. */
  saveDirectory: z.object({ uri: z.string(), displayName: z.string() }).nullable(),
});

type Settings = z.infer<typeof settingsSchema>;

interface SettingsStore extends Settings {
  setPhotoMaxSide: (photoMaxSide: PhotoMaxSide) => void;
  setLastPhotoSize: (lastPhotoSize: PhotoSize) => void;
  setSaveDirectory: (saveDirectory: DirectoryReference | null) => void;
}

export const useSettingsStore = create<SettingsStore>()(
  persist<SettingsStore, [], [], Settings>(
    (set) => ({
      photoMaxSide: 1600,
      lastPhotoSize: { sizeMode: 'ratio' },
      saveDirectory: null,
      setPhotoMaxSide: (photoMaxSide) => set({ photoMaxSide }),
      setLastPhotoSize: (lastPhotoSize) => set({ lastPhotoSize }),
      setSaveDirectory: (saveDirectory) => set({ saveDirectory }),
    }),
    { name: 'cellshot.settings', version: 1, storage: createValidatedStorage(settingsSchema) },
  ),
);
