import { formatCount } from '@/helpers/formatCount';
import type { Services } from '@/services/services';
import { requestConfirmation } from '@/stores/dialog.store';
import { getPhotoQueue, usePhotoQueueStore } from '@/stores/photoQueue.store';
import { isProcessed, type PhotoQueue, type QueuedPhoto } from '@/stores/photoQueueEvents';

import { runWithProgress } from '../runWithProgress';
import { showPhotoFailure } from './photoErrors';
import { dispatchQueueEvent } from './photoQueue';
import { processPhoto } from './processPhotos';
import { formatTargetList, getTargetRange } from './queueTargets';

/** Processes every unfinished, rotated or failed photo. Resolves with false when canceled. */
const finishProcessing = (services: Services, { photos }: PhotoQueue): Promise<boolean> =>
  runWithProgress('Preparing photos', async ({ beginPhase, signal }) => {
    const reportProgress = beginPhase(formatCount(photos.length, 'photo'), 0, 1);
    // The background work comes first, so progress is counted from the queue and not by this loop.
    const unsubscribe = usePhotoQueueStore.subscribe(({ queue }) =>
      reportProgress((queue?.photos.filter(isProcessed).length ?? 0) / photos.length),
    );
    usePhotoQueueStore.getState().clearFailures();
    const cancellation = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await Promise.race([
      Promise.all(photos.map(({ id }) => processPhoto(services, id))),
      cancellation,
    ]);
    unsubscribe();
    return !signal.aborted;
  });

const confirmUnreadablePhotos = (queue: PhotoQueue, photos: QueuedPhoto[]): Promise<boolean> => {
  const targets = photos.map(({ targetIndex }) => getTargetRange(queue, targetIndex));
  return requestConfirmation({
    title: `${formatCount(photos.length, 'photo')} can't be read`,
    message: `Nothing will be put in ${formatTargetList(targets)}. The other photos are fine.`,
    icon: 'image-broken-variant',
    severity: 'warning',
    confirmLabel: 'Insert the rest',
  });
};

/** Resolves with true once every photo left in the queue has its final rendition. */
export const preparePhotos = async (services: Services): Promise<boolean> => {
  const unprocessedQueue = getPhotoQueue();
  if (!unprocessedQueue || !(await finishProcessing(services, unprocessedQueue))) return false;
  const { queue, failures } = usePhotoQueueStore.getState();
  if (!queue) return false;
  const failedPhotos = queue.photos.filter((photo) => !isProcessed(photo));
  if (failedPhotos.length === 0) return true;

  const storageFailure = failedPhotos
    .map(({ id }) => failures.get(id))
    .find((failure) => failure !== 'unreadable');
  if (storageFailure) {
    showPhotoFailure(storageFailure, 'Nothing was inserted yet, and your photos are safe here.');
    return false;
  }
  if (failedPhotos.length === queue.photos.length) {
    showPhotoFailure('unreadable', 'Nothing was inserted.');
    return false;
  }
  if (!(await confirmUnreadablePhotos(queue, failedPhotos))) return false;
  for (const { targetIndex } of failedPhotos) {
    await dispatchQueueEvent(services, { type: 'photoRemoved', targetIndex });
  }
  return true;
};
