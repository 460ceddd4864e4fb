import difference from 'lodash/difference';

import type { Services } from '@/services/services';
import { getPhotoQueue, usePhotoQueueStore } from '@/stores/photoQueue.store';
import type { PhotoQueue, PhotoQueueEvent, PhotoQueueStep } from '@/stores/photoQueueEvents';
import { createSessionGuard } from '@/stores/sessionScope';
import { showToast } from '@/stores/toast.store';
import { getSession } from '@/stores/workbook.store';
import { getPictures } from '@/workbook/pictures';
import { getSheet, type Sheet } from '@/workbook/workbook';

import { appendJournalRecord } from '../drafts/journal';
import { getPhotoPath } from '../storagePaths';
import { createFileName, getQueueDirectory, getQueuePath } from './photoFiles';
import { deleteThumbnails } from './thumbnails';

export const getQueueSheet = (queue: PhotoQueue): Sheet =>
  getSheet(getSession().workbook, queue.sheetId);

/**
 * Journals `event` and then applies it, so the screen never shows what a restart would lose.
 * Resolves with false when the journal could not be written, which the journal has reported.
 */
export const dispatchQueueEvent = async (
  services: Services,
  event: PhotoQueueEvent,
): Promise<boolean> => {
  const isSessionOpen = createSessionGuard();
  if (!getPhotoQueue() && event.type !== 'started') return false;
  const isJournaled = await appendJournalRecord(services, { type: 'photoQueue', event });
  if (isSessionOpen()) usePhotoQueueStore.getState().applyEvent(event);
  return isJournaled;
};

/** Resolves with the queue once the shot being taken, if any, has joined it. */
export const waitForCapture = async (): Promise<PhotoQueue | null> => {
  await usePhotoQueueStore.getState().captureTask;
  return getPhotoQueue();
};

export const changeQueueStep = async (services: Services, step: PhotoQueueStep): Promise<void> => {
  await waitForCapture();
  await dispatchQueueEvent(services, { type: 'stepChanged', step });
};

/** Moves a shot or a picked photo into the draft, and queues it for `targetIndex`. */
export const addQueuedPhoto = async (
  services: Services,
  temporaryUri: string,
  targetIndex: number,
): Promise<boolean> => {
  const photoId = createFileName(temporaryUri);
  await services.storage.importFile(temporaryUri, getQueuePath(getSession().draftId, photoId));
  return dispatchQueueEvent(services, { type: 'photoAdded', photoId, targetIndex });
};

const listUnusedHashes = (queue: PhotoQueue): string[] => {
  if (queue.createdHashes.length === 0) return [];
  const usedHashes = getPictures(getQueueSheet(queue)).flatMap(({ media }) =>
    media.kind === 'photo' ? media.contentHash : [],
  );
  return difference(queue.createdHashes, usedHashes);
};

const deleteQueueFiles = async (services: Services, queue: PhotoQueue): Promise<void> => {
  const { draftId } = getSession();
  const unusedHashes = listUnusedHashes(queue);
  try {
    await services.storage.deletePath(getQueueDirectory(draftId));
    for (const contentHash of unusedHashes) {
      await services.storage.deletePath(getPhotoPath(draftId, contentHash));
      await deleteThumbnails(services, draftId, contentHash);
    }
  } catch {
    showToast("Some temporary files couldn't be removed. They go when you close this workbook.");
  }
};

/** Ends the queue, and deletes its originals and the renditions that were not inserted. */
export const closePhotoQueue = async (services: Services): Promise<void> => {
  if (!getPhotoQueue()) return;
  const isSessionOpen = createSessionGuard();
  const event = { type: 'closed' } as const;
  const isJournaled = await appendJournalRecord(services, { type: 'photoQueue', event });
  // Read only now, because a rendition can join the queue while the event is being written.
  const queue = getPhotoQueue();
  if (!queue || !isSessionOpen()) return;
  usePhotoQueueStore.getState().applyEvent(event);
  // Until the event is in the journal, a restart resumes the queue and needs its files.
  if (isJournaled) await deleteQueueFiles(services, queue);
};
