import { requestIdleFrame } from './requestIdleFrame';
import { setTaskScheduler } from './task';

/** Returns when the callback runs, if a frame takes 16 ms and its other work `busyMs`. */
const listCallTimesMs = (busyMs: number, isReady = (): boolean => true): number[] => {
  const callTimesMs: number[] = [];
  setTaskScheduler((task) => setTimeout(task, busyMs));
  requestIdleFrame(() => callTimesMs.push(performance.now()), isReady);
  jest.runAllTimers();
  return callTimesMs;
};

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, 16);
});
afterEach(() => jest.useRealTimers());

it('calls back once, in the first frame that has time left', () => {
  expect(listCallTimesMs(5)).toEqual([21]);
});

it('skips a frame that starts before isReady is true', () => {
  expect(listCallTimesMs(5, () => performance.now() > 18)).toEqual([42]);
});

it('calls back after the timeout when no frame has time left', () => {
  expect(listCallTimesMs(20)).toEqual([100]);
});
