import { formatCount } from '@/helpers/formatCount';
import { isStorageFullError } from '@/services/fileErrors';
import type { Services } from '@/services/services';
import { requestConfirmation } from '@/stores/dialog.store';
import { getPhotoQueue } from '@/stores/photoQueue.store';
import { countQueuedPhotos } from '@/stores/photoQueueEvents';
import { showToast } from '@/stores/toast.store';
import { getSession } from '@/stores/workbook.store';

import { runWithProgress } from '../runWithProgress';
import { showPhotoFailure } from './photoErrors';
import { classifyProcessingError, deleteTemporaryFile } from './photoFiles';
import { addQueuedPhoto, changeQueueStep, dispatchQueueEvent } from './photoQueue';
import { startProcessing } from './processPhotos';
import { listEmptyTargetIndexes } from './queueTargets';

const confirmExtraPhotos = (photoCount: number, targetCount: number): Promise<boolean> =>
  requestConfirmation({
    title: 'Too many photos',
    message: `You chose ${formatCount(photoCount, 'photo')} for ${formatCount(targetCount, 'cell')}, so ${formatCount(photoCount - targetCount, 'photo')} would be left out.`,
    icon: 'image-multiple-outline',
    severity: 'warning',
    confirmLabel: targetCount === 1 ? 'Use the first' : `Use the first ${targetCount}`,
  });

/** Queues a photo for each of `targetIndexes`, and deletes the picker's copies of the others. */
const storePhotos = (services: Services, uris: string[], targetIndexes: number[]): Promise<void> =>
  runWithProgress('Adding photos', async ({ beginPhase, disableCancel }) => {
    disableCancel();
    const { draftId } = getSession();
    const reportProgress = beginPhase(formatCount(uris.length, 'photo'), 0, 1);
    for (const [index, uri] of uris.entries()) {
      const targetIndex = targetIndexes[index];
      if (targetIndex !== undefined) await addQueuedPhoto(services, uri, targetIndex);
      else await deleteTemporaryFile(services, draftId, uri);
      reportProgress((index + 1) / uris.length);
    }
  });

const queuePickedPhotos = async (services: Services, uris: string[]): Promise<void> => {
  const queue = getPhotoQueue();
  if (!queue || uris.length === 0) return;
  const targetIndexes = listEmptyTargetIndexes(queue);
  const hasExtraPhotos = uris.length > targetIndexes.length;
  const isAccepted =
    !hasExtraPhotos || (await confirmExtraPhotos(uris.length, targetIndexes.length));
  try {
    await storePhotos(services, uris, isAccepted ? targetIndexes : []);
  } catch (error) {
    const outcome = 'Not every photo was added, but they are all still in your gallery.';
    showPhotoFailure(classifyProcessingError(error), outcome);
  }
};

const reportPickerError = (error: unknown): string[] => {
  if (isStorageFullError(error)) showPhotoFailure('storageFull', 'No photo was added.');
  else showToast("The gallery couldn't hand over those photos. Try again, or choose others.");
  return [];
};

/** Queues the photos that `pickerResult` resolves with, and moves to the preview if there are any. */
export const receivePickerResult = async (
  services: Services,
  pickerResult: Promise<string[]>,
): Promise<void> => {
  const previousPhotoCount = countQueuedPhotos(getPhotoQueue());
  await queuePickedPhotos(services, await pickerResult.catch(reportPickerError));
  await dispatchQueueEvent(services, { type: 'pickerToggled', isPickerOpen: false });
  if (countQueuedPhotos(getPhotoQueue()) <= previousPhotoCount) return;
  await changeQueueStep(services, 'preview');
  startProcessing(services);
};

/** Opens the system photo picker for the targets that have no photo yet. */
export const pickPhotos = async (services: Services): Promise<void> => {
  const queue = getPhotoQueue();
  if (!queue) return;
  await dispatchQueueEvent(services, { type: 'pickerToggled', isPickerOpen: true });
  const maxCount = listEmptyTargetIndexes(queue).length;
  await receivePickerResult(services, services.gallery.pickPhotos(maxCount));
};
