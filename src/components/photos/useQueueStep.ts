import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { usePhotoQueueStore } from '@/stores/photoQueue.store';
import type { PhotoQueue, PhotoQueueStep } from '@/stores/photoQueueEvents';

import { STEP_ROUTES } from './stepRoutes';

/**
 * Ties a screen to one step of the photo queue. Every attempt to leave it calls `onLeaveRequest`,
 * and it leaves only when the queue moves on. Returns the queue as it last was on `step`, which the
 * screen keeps showing during its exit transition.
 */
export const useQueueStep = (
  step: PhotoQueueStep,
  onLeaveRequest: () => void,
): PhotoQueue | null => {
  const queue = usePhotoQueueStore((state) => state.queue);
  const [shownQueue, setShownQueue] = useState(queue);
  const queueStep = queue?.step;
  if (queueStep === step && queue !== shownQueue) setShownQueue(queue);

  usePreventRemove(queueStep === step, onLeaveRequest);
  useEffect(() => {
    if (!queueStep) router.dismissTo('/workbook');
    else if (queueStep !== step) router.replace(STEP_ROUTES[queueStep]);
  }, [queueStep, step]);

  return shownQueue;
};
