import { scheduleIdleTask } from './task';

const FRAME_MS = 16;
/** A thread that is never idle, as during a drag on a slow phone, must still make progress. */
const TIMEOUT_MS = 100;

/**
 * Calls `callback` once: in the first frame that starts with `isReady` true and has time left after
 * its other work, or else after `TIMEOUT_MS`.
 */
export const requestIdleFrame = (callback: () => void, isReady: () => boolean): void => {
  let isCalled = false;
  const callOnce = (): void => {
    if (isCalled) return;
    isCalled = true;
    callback();
  };
  const handleFrame = (): void => {
    const deadlineMs = performance.now() + FRAME_MS;
    const wasReady = isReady();
    scheduleIdleTask(() => {
      if (wasReady && performance.now() < deadlineMs) callOnce();
      if (!isCalled) requestAnimationFrame(handleFrame);
    });
  };
  requestAnimationFrame(handleFrame);
  setTimeout(callOnce, TIMEOUT_MS);
};
