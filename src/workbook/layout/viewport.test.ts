import { createScene } from '@test/gridSheets';
import { buildSheet } from '@test/workbooks';

import { getEdgeScrollVelocity, getFlingLimit, lockToAxis } from './scrolling';
import { clampViewport, type GridMetrics, zoomViewport } from './viewport';

let metrics: GridMetrics;

beforeAll(async () => {
  ({ metrics } = createScene(await buildSheet({ cells: { A100: 1 } })));
});

describe('clampViewport', () => {
  it('stops at the first cell', () => {
    expect(clampViewport({ x: -5, y: -5, zoom: 1 }, metrics)).toEqual({ x: 0, y: 0, zoom: 1 });
  });

  it('stops with the last cell clear of what covers the grid', () => {
    const viewport = clampViewport(
      { x: Infinity, y: Infinity, zoom: 1 },
      { ...metrics, coveredHeight: 100 },
    );
    expect(viewport).toEqual({ x: 1_048_216, y: 20_971_020, zoom: 1 });
  });
});

describe('zoomViewport', () => {
  const viewport = { x: 0, y: 0, zoom: 1 };
  const focalPoint = { x: 230, y: 324 };

  it('keeps the point between the fingers in position', () => {
    expect(zoomViewport(viewport, metrics, { focalPoint, scale: 2 })).toEqual({
      x: 100,
      y: 150,
      zoom: 2,
    });
  });

  it.each([
    [0.1, 0.4],
    [10, 3],
  ])('limits a scale of %f to a zoom of %f', (scale, expectedZoom) => {
    expect(zoomViewport(viewport, metrics, { focalPoint, scale }).zoom).toBe(expectedZoom);
  });
});

describe('getFlingLimit', () => {
  it('is just past the used area for a fling that starts inside it', () => {
    expect(getFlingLimit({ x: 0, y: 0, zoom: 1 }, metrics).y).toBe(1432);
  });

  it('is the end of the sheet for the next fling', () => {
    expect(getFlingLimit({ x: 0, y: 1432, zoom: 1 }, metrics).y).toBe(20_970_920);
  });
});

describe('lockToAxis', () => {
  it('removes the drift of a nearly vertical drag', () => {
    expect(lockToAxis({ x: 2, y: 9 }, { x: 20, y: 200 })).toEqual({ x: 0, y: 9 });
  });

  it('leaves a diagonal drag free', () => {
    expect(lockToAxis({ x: 7, y: 9 }, { x: 30, y: 40 })).toEqual({ x: 7, y: 9 });
  });
});

describe('getEdgeScrollVelocity', () => {
  it.each([
    ['is 0 away from the edges', 300, 400, 0],
    ['is 0 for a drag that runs along an edge', 610, 612, 0],
    ['is slow on entering the bottom zone', 300, 596, 24],
    ['is faster at the bottom edge', 300, 624, 384],
    ['is negative at the top edge', 300, 24, -384],
  ])('%s', (_name, startY, y, expectedSpeed) => {
    const drag = { start: { x: 100, y: startY }, point: { x: 200, y } };
    expect(getEdgeScrollVelocity(drag, metrics, 1)).toEqual({ x: 0, y: expectedSpeed });
  });
});
