import { requestIdleFrame } from './requestIdleFrame';
import { setTaskScheduler } from './task';

/** Returns when the callback runs, if a frame takes 16 ms and its other work `busyMs`. */
const measureDelayMs = (busyMs: number, isReady = (): boolean => true): number[] => {
  const delaysMs: number[] = [];
  setTaskScheduler((task) => setTimeout(task, busyMs));
  requestIdleFrame(() => delaysMs.push(performance.now()), isReady);
  jest.runAllTimers();
  return delaysMs;
};

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, 16);
});
afterEach(() => jest.useRealTimers());

it('calls back once, in the first frame that has time left', () => {
  expect(measureDelayMs(5)).toEqual([21]);
});

it('skips a frame that starts before isReady is true', () => {
  expect(measureDelayMs(5, () => performance.now() > 18)).toEqual([42]);
});

it('calls back after the timeout when no frame has time left', () => {
  expect(measureDelayMs(20)).toEqual([100]);
});
