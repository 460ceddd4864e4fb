import { VelocityTracker } from './velocityTracker';

/** Starts at y 0 and time 0, and returns the velocity after the last `[y, timeMs]`. */
const trackOffsets = (...samples: [number, number][]) => {
  const tracker = new VelocityTracker({ x: 0, y: 0, zoom: 1 }, 0);
  return samples.map(([y, timeMs]) => tracker.trackViewport({ x: 0, y, zoom: 1 }, timeMs)).at(-1);
};

it('reports sheet px per second', () => {
  expect(trackOffsets([200, 100])).toEqual({ x: 0, y: 2000 });
});

it('keeps the velocity through a frame that brings no new viewport', () => {
  expect(trackOffsets([200, 100], [200, 116])).toEqual({ x: 0, y: 2000 });
});

it('reports rest while a fling creeps by less than can be seen', () => {
  expect(trackOffsets([200, 100], [200.1, 150])).toBeNull();
});

it('does not average the start of a movement with the rest before it', () => {
  expect(trackOffsets([200, 60_000])).toEqual({ x: 0, y: 2000 });
});
