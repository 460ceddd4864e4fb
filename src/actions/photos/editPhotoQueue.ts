import { formatCount } from '@/helpers/formatCount';
import type { Services } from '@/services/services';
import { requestConfirmation, showDialog } from '@/stores/dialog.store';
import { getPhotoQueue, usePhotoQueueStore } from '@/stores/photoQueue.store';
import { countQueuedPhotos, type QueuedPhoto } from '@/stores/photoQueueEvents';

import { changeQueueStep, closePhotoQueue, dispatchQueueEvent, waitForCapture } from './photoQueue';
import { getTargetReference } from './queueTargets';

/** Closes the camera. With shots taken, the user chooses what becomes of them. */
export const leaveCamera = async (services: Services): Promise<void> => {
  const photoCount = countQueuedPhotos(await waitForCapture());
  if (photoCount === 0) return closePhotoQueue(services);
  const photos = formatCount(photoCount, 'photo');
  const choiceId = await showDialog({
    title: `Keep ${photos}?`,
    message:
      "Shots aren't in the sheet until you confirm them, and they aren't saved to your gallery.",
    icon: 'camera-outline',
    severity: 'warning',
    choices: [
      { id: 'review', label: 'Review and insert', variant: 'primary' },
      { id: 'discard', label: `Discard ${photos}`, variant: 'destructive' },
      { id: 'cancel', label: 'Cancel' },
    ],
  });
  if (choiceId === 'review') await changeQueueStep(services, 'preview');
  if (choiceId === 'discard') await closePhotoQueue(services);
};

/** Goes back from the preview: to the camera with the shots kept, or to the grid after asking. */
export const leavePreview = async (services: Services): Promise<void> => {
  const { queue, isConfirming } = usePhotoQueueStore.getState();
  if (!queue || isConfirming) return;
  if (queue.hasUsedCamera) return changeQueueStep(services, 'camera');
  const isConfirmed =
    queue.photos.length === 0 ||
    (await requestConfirmation({
      title: `Discard ${formatCount(queue.photos.length, 'photo')}?`,
      message: 'Nothing has been put in the sheet yet. Your gallery stays as it is.',
      confirmLabel: 'Discard',
      isDestructive: true,
    }));
  if (isConfirmed) await closePhotoQueue(services);
};

export const rotateQueuedPhoto = (
  services: Services,
  photo: QueuedPhoto,
  degrees: 90 | -90,
): Promise<boolean> =>
  dispatchQueueEvent(services, { type: 'photoRotated', photoId: photo.id, degrees });

export const swapQueuedPhotos = (
  services: Services,
  targetIndexes: [number, number],
): Promise<boolean> => dispatchQueueEvent(services, { type: 'photosSwapped', targetIndexes });

/** Removes one photo, after asking if it is a shot, which exists nowhere else. */
export const removeQueuedPhoto = async (services: Services, targetIndex: number): Promise<void> => {
  const queue = getPhotoQueue();
  if (!queue) return;
  const isConfirmed =
    !queue.hasUsedCamera ||
    (await requestConfirmation({
      title: `Remove the photo for ${getTargetReference(queue, targetIndex)}?`,
      message: "Shots aren't saved to your gallery, so you would have to take it again.",
      confirmLabel: 'Remove',
      isDestructive: true,
    }));
  if (!isConfirmed) return;
  await dispatchQueueEvent(services, { type: 'photoRemoved', targetIndex });
  if (countQueuedPhotos(getPhotoQueue()) === 0) await leavePreview(services);
};
