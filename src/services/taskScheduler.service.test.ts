import { Platform } from 'react-native';

import { createTaskScheduler } from './taskScheduler.service';

const requestIdleCallback = jest.fn();

/** Schedules one task, and a second one after `passTime`. Returns the second. */
const scheduleTwoTasks = (platform: 'ios' | 'android', passTime: () => void): jest.Mock => {
  jest.replaceProperty(Platform, 'OS', platform);
  const scheduleTask = createTaskScheduler();
  const secondTask = jest.fn();
  scheduleTask(jest.fn());
  passTime();
  scheduleTask(secondTask);
  return secondTask;
};

const blockTimers = (): void => jest.setSystemTime(Date.now() + 100);

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { requestIdleCallback: requestIdleCallback.mockClear() });
});

it('uses an idle callback on iOS while timers fire', () => {
  const task = scheduleTwoTasks('ios', () => jest.advanceTimersByTime(100));
  expect(requestIdleCallback).toHaveBeenLastCalledWith(task);
});

it('runs a task from a timer on iOS once timers are overdue', () => {
  const task = scheduleTwoTasks('ios', blockTimers);
  jest.runOnlyPendingTimers();
  expect(task).toHaveBeenCalledTimes(1);
});

it('uses an idle callback on Android even when timers are overdue', () => {
  const task = scheduleTwoTasks('android', blockTimers);
  expect(requestIdleCallback).toHaveBeenLastCalledWith(task);
});
