import { create } from 'zustand';

import { applyPhotoQueueEvent, type PhotoQueue, type PhotoQueueEvent } from './photoQueueEvents';
import { resetOnSessionChange } from './sessionScope';

/** Why a photo has no rendition: its original cannot be decoded, or the JPEG cannot be written. */
export type ProcessingFailure = 'unreadable' | 'storageFull' | 'writeFailed';

interface PhotoQueueStore {
  queue: PhotoQueue | null;
  /** By photo id. Failures are not journaled, so a resumed queue tries each photo again. */
  failures: ReadonlyMap<string, ProcessingFailure>;
  /** The shot that is being taken and stored. */
  captureTask: Promise<unknown> | null;
  /** The last processing pass, which the next one waits for. */
  processingTask: Promise<void> | null;
  isConfirming: boolean;
  restoreQueue: (queue: PhotoQueue) => void;
  applyEvent: (event: PhotoQueueEvent) => void;
  recordFailure: (photoId: string, failure: ProcessingFailure) => void;
  clearFailures: () => void;
  setCaptureTask: (captureTask: Promise<unknown> | null) => void;
  setProcessingTask: (processingTask: Promise<void>) => void;
  setConfirming: (isConfirming: boolean) => void;
}

export const usePhotoQueueStore = create<PhotoQueueStore>()((set) => ({
  queue: null,
  failures: new Map(),
  captureTask: null,
  processingTask: null,
  isConfirming: false,
  restoreQueue: (queue) => set({ queue }),
  applyEvent: (event) => set(({ queue }) => ({ queue: applyPhotoQueueEvent(queue, event) })),
  recordFailure: (photoId, failure) =>
    set(({ failures }) => ({ failures: new Map(failures).set(photoId, failure) })),
  clearFailures: () => set({ failures: new Map() }),
  setCaptureTask: (captureTask) => set({ captureTask }),
  setProcessingTask: (processingTask) => set({ processingTask }),
  setConfirming: (isConfirming) => set({ isConfirming }),
}));

resetOnSessionChange(usePhotoQueueStore);

export const getPhotoQueue = (): PhotoQueue | null => usePhotoQueueStore.getState().queue;
