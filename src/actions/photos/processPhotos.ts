import type { Rotation } from '@/services/images';
import type { Services } from '@/services/services';
import { getPhotoQueue, usePhotoQueueStore } from '@/stores/photoQueue.store';
import { isProcessed } from '@/stores/photoQueueEvents';
import { createSessionGuard } from '@/stores/sessionScope';
import { useSettingsStore } from '@/stores/settings.store';
import { getSession } from '@/stores/workbook.store';

import { getPhotoPath } from '../storagePaths';
import { showPhotoFailure } from './photoErrors';
import { classifyProcessingError, createPhotoFile, getQueuePath } from './photoFiles';
import { dispatchQueueEvent } from './photoQueue';

/** Every rendition is made from the original, so a rotated photo is compressed only once. */
const createRendition = async (
  services: Services,
  photoId: string,
  rotation: Rotation,
): Promise<void> => {
  const { draftId } = getSession();
  const isSessionOpen = createSessionGuard();
  const originalUri = await services.storage.getUri(getQueuePath(draftId, photoId));
  const options = { maxSide: useSettingsStore.getState().photoMaxSide, rotation };
  const { file, isNewFile } = await createPhotoFile(services, draftId, originalUri, options);
  if (!isSessionOpen()) return;
  const rendition = { file, rotation };
  await dispatchQueueEvent(services, { type: 'photoProcessed', photoId, rendition, isNewFile });
  // A queue that was discarded meanwhile could not delete this file.
  if (isNewFile && isSessionOpen() && !getPhotoQueue()) {
    await services.storage.deletePath(getPhotoPath(draftId, file.contentHash));
  }
};

/**
 * Gives the photo a rendition with its current rotation, after the photos requested earlier.
 * It never rejects: a failure is recorded in the store, from where the screens show it.
 */
export const processPhoto = (services: Services, photoId: string): Promise<void> => {
  const { processingTask, setProcessingTask, recordFailure } = usePhotoQueueStore.getState();
  const isSessionOpen = createSessionGuard();
  const task = Promise.resolve(processingTask)
    .then(async () => {
      const photo = getPhotoQueue()?.photos.find(({ id }) => id === photoId);
      if (!isSessionOpen() || !photo || isProcessed(photo)) return;
      await createRendition(services, photoId, photo.rotation);
    })
    .catch((error: unknown) => {
      if (!isSessionOpen()) return;
      const failure = classifyProcessingError(error);
      recordFailure(photoId, failure);
      if (failure === 'storageFull') showPhotoFailure(failure, 'Your photos are safe.');
    });
  setProcessingTask(task);
  return task;
};

/** Starts to process, in the background, the photos that have neither a rendition nor a failure. */
export const startProcessing = (services: Services): void => {
  const { queue, failures } = usePhotoQueueStore.getState();
  for (const { id, rendition } of queue?.photos ?? []) {
    if (!rendition && !failures.has(id)) void processPhoto(services, id);
  }
};
