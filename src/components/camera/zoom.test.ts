import { clampZoom, getNextZoom } from './zoom';

const CAPABILITIES = { hasFlash: true, hasTorch: true, minZoom: 0.5, maxZoom: 3 };

it.each([
  [0.5, 1],
  [1.4, 2],
  [2, 0.5],
])('steps from %s× to %s×', (zoom, expectedZoom) => {
  expect(getNextZoom(zoom, CAPABILITIES)).toBe(expectedZoom);
});

it.each([
  [0.1, 0.5],
  [1.26, 1.3],
  [7, 3],
])('turns a pinch to %s× into %s×', (zoom, expectedZoom) => {
  expect(clampZoom(zoom, CAPABILITIES)).toBe(expectedZoom);
});
