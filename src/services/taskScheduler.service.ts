import { Platform } from 'react-native';

import type { TaskScheduler } from '@/helpers/task';

const MAX_TIMER_DELAY_MS = 50;

/**
 * iOS fires timers and animation frames from the JavaScript thread's run loop, which a chain of idle
 * callbacks never returns to. So once a timer is overdue, the next task waits behind it.
 */
const createIosScheduler = (): TaskScheduler => {
  let probeStartMs: number | null = null;
  return (task) => {
    if (probeStartMs === null) {
      probeStartMs = Date.now();
      setTimeout(() => (probeStartMs = null), 0);
    }
    const isTimerOverdue = Date.now() - probeStartMs > MAX_TIMER_DELAY_MS;
    return isTimerOverdue ? setTimeout(task, 0) : requestIdleCallback(task);
  };
};

/**
 * An idle callback runs as soon as no touch or render is waiting. Android uses no timer, because it
 * stops them in the background, which would leave an overwritten file half written.
 */
export const createTaskScheduler = (): TaskScheduler =>
  Platform.OS === 'ios' ? createIosScheduler() : requestIdleCallback;
