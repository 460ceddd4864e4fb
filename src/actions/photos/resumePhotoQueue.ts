import type { Services } from '@/services/services';
import { getPhotoQueue, usePhotoQueueStore } from '@/stores/photoQueue.store';
import { isPhotoQueueResumable, type PhotoQueue } from '@/stores/photoQueueEvents';
import { useWorkbookStore } from '@/stores/workbook.store';
import type { Picture } from '@/workbook/drawing';
import { findPicturesInArea } from '@/workbook/pictures';

import { changeQueueStep, closePhotoQueue, getQueueSheet } from './photoQueue';
import { receivePickerResult } from './pickPhotos';
import { startProcessing } from './processPhotos';
import { findReplacedFloatingPicture, getTargetRange } from './queueTargets';

/** True after a crash between journaling the insertion and journaling the end of its queue. */
const isAlreadyInserted = (queue: PhotoQueue): boolean => {
  const sheet = getQueueSheet(queue);
  const floatingPicture = findReplacedFloatingPicture(sheet, queue);
  const listPictures = (targetIndex: number): Picture[] =>
    floatingPicture
      ? [floatingPicture]
      : findPicturesInArea(sheet, getTargetRange(queue, targetIndex));
  return queue.photos.every(
    ({ targetIndex, rotation, rendition }) =>
      rendition?.rotation === rotation &&
      listPictures(targetIndex).some(
        ({ media }) => media.kind === 'photo' && media.contentHash === rendition.file.contentHash,
      ),
  );
};

/** Continues the queue of a restored draft. Resolves with the screen to open, if it has photos. */
export const resumePhotoQueue = async (
  services: Services,
  journaledQueue: PhotoQueue | null,
): Promise<'camera' | 'preview' | null> => {
  if (!journaledQueue || !isPhotoQueueResumable(journaledQueue)) return null;
  await getQueueSheet(journaledQueue).source.load();
  useWorkbookStore.getState().activateSheet(journaledQueue.sheetId);
  usePhotoQueueStore.getState().restoreQueue(journaledQueue);
  if (journaledQueue.isPickerOpen) {
    await receivePickerResult(services, services.gallery.getPendingPhotos());
  }

  const queue = getPhotoQueue();
  if (!queue || queue.photos.length === 0 || isAlreadyInserted(queue)) {
    await closePhotoQueue(services);
    return null;
  }
  if (queue.step === 'source') await changeQueueStep(services, 'preview');
  startProcessing(services);
  return queue.step === 'camera' ? 'camera' : 'preview';
};
