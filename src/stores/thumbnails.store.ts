import { create } from 'zustand';

import { resetOnSessionChange } from './sessionScope';

export type Thumbnail = { status: 'loading' | 'failed' } | { status: 'ready'; uri: string };

interface ThumbnailsStore {
  /** By `getThumbnailKey`. A thumbnail that is still loading has no entry. */
  thumbnails: ReadonlyMap<string, Thumbnail>;
  /** The last request, which the next one waits for. It is null once all have finished. */
  lastRequest: Promise<void> | null;
  recordThumbnail: (key: string, thumbnail: Thumbnail) => void;
  removeThumbnails: (keyPrefix: string) => void;
  setLastRequest: (lastRequest: Promise<void> | null) => void;
}

export const useThumbnailsStore = create<ThumbnailsStore>()((set) => ({
  thumbnails: new Map(),
  lastRequest: null,
  recordThumbnail: (key, thumbnail) =>
    set(({ thumbnails }) => ({ thumbnails: new Map(thumbnails).set(key, thumbnail) })),
  removeThumbnails: (keyPrefix) =>
    set(({ thumbnails }) => ({
      thumbnails: new Map([...thumbnails].filter(([key]) => !key.startsWith(keyPrefix))),
    })),
  setLastRequest: (lastRequest) => set({ lastRequest }),
}));

resetOnSessionChange(useThumbnailsStore);
