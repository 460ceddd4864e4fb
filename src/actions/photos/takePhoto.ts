import { isStorageFullError } from '@/services/fileErrors';
import type { Services } from '@/services/services';
import { usePhotoQueueStore } from '@/stores/photoQueue.store';

import { showPhotoFailure } from './photoErrors';
import { addQueuedPhoto, dispatchQueueEvent, waitForCapture } from './photoQueue';
import { startProcessing } from './processPhotos';

/**
 * `stored`: in the draft and the journal. `unjournaled`: queued, but its record is still waiting for
 * storage. `ignored`: another shot is being taken, or no target is left.
 */
export type CaptureOutcome = 'stored' | 'unjournaled' | 'failed' | 'ignored';

const captureIntoQueue = async (
  services: Services,
  capturePhoto: () => Promise<string>,
  targetIndex: number,
): Promise<CaptureOutcome> => {
  try {
    const isJournaled = await addQueuedPhoto(services, await capturePhoto(), targetIndex);
    if (isJournaled) services.haptics.playFeedback('capture');
    startProcessing(services);
    return isJournaled ? 'stored' : 'unjournaled';
  } catch (error) {
    if (isStorageFullError(error)) {
      showPhotoFailure('storageFull', "That shot wasn't kept. Your earlier photos are safe.");
    }
    return 'failed';
  }
};

/** Takes a shot for the current target. It replaces an earlier shot only once it is stored. */
export const takePhoto = async (
  services: Services,
  capturePhoto: () => Promise<string>,
): Promise<CaptureOutcome> => {
  const { queue, captureTask, setCaptureTask } = usePhotoQueueStore.getState();
  if (!queue || queue.currentTargetIndex === null || captureTask) return 'ignored';
  const task = captureIntoQueue(services, capturePhoto, queue.currentTargetIndex);
  setCaptureTask(task);
  const outcome = await task;
  setCaptureTask(null);
  return outcome;
};

/** Moves on without a shot, which leaves the current target empty or keeps its earlier shot. */
export const skipTarget = async (services: Services): Promise<void> => {
  const targetIndex = (await waitForCapture())?.currentTargetIndex ?? null;
  if (targetIndex === null) return;
  await dispatchQueueEvent(services, { type: 'targetSkipped', targetIndex });
};

export const selectTarget = async (services: Services, targetIndex: number): Promise<void> => {
  await waitForCapture();
  await dispatchQueueEvent(services, { type: 'targetSelected', targetIndex });
};
