import type { Point } from './rectangle';
import {
  clampValue,
  getFrozenScreenSize,
  getScrollToEnd,
  type GridMetrics,
  type Viewport,
} from './viewport';

// Worklets: see the note in viewport.ts.

const MAX_LOCKED_SLOPE = 0.4;
const MAX_LOCKED_DRIFT = 56;
/** The blank screen px that a fling leaves visible after the used area. */
const FLING_END_MARGIN = 32;
const EDGE_ZONE_SIZE = 32;
const EDGE_STEP_SIZE = 8;
const MAX_EDGE_STEP_COUNT = 8;
/** In screen px per second, multiplied by the square of the step count. */
const EDGE_BASE_SPEED = 24;

/** Removes the sideways part of `movement` while the whole drag, `translation`, is near one axis. */
export const lockToAxis = (movement: Point, translation: Point): Point => {
  'worklet';
  const isDrift = (distance: number, mainDistance: number): boolean =>
    Math.abs(distance) < Math.min(Math.abs(mainDistance) * MAX_LOCKED_SLOPE, MAX_LOCKED_DRIFT);
  return {
    x: isDrift(translation.x, translation.y) ? 0 : movement.x,
    y: isDrift(translation.y, translation.x) ? 0 : movement.y,
  };
};

/** A fling that starts inside the used area stops at its end. The next one goes past it. */
export const getFlingLimit = (viewport: Viewport, metrics: GridMetrics): Point => {
  'worklet';
  const usedLimit = getScrollToEnd(metrics.usedEnd, metrics, viewport.zoom);
  const sheetLimit = getScrollToEnd(metrics.sheetEnd, metrics, viewport.zoom);
  const margin = FLING_END_MARGIN / viewport.zoom;
  const getLimit = (axis: 'x' | 'y'): number => {
    const limit = viewport[axis] < usedLimit[axis] ? usedLimit[axis] + margin : Infinity;
    return clampValue(limit, metrics.sheetStart[axis], sheetLimit[axis]);
  };
  return { x: getLimit('x'), y: getLimit('y') };
};

const getEdgeSpeed = (position: number, translation: number, min: number, max: number): number => {
  'worklet';
  const depth = translation > 0 ? position - max + EDGE_ZONE_SIZE : min + EDGE_ZONE_SIZE - position;
  const travel = Math.min(depth, Math.abs(translation) - EDGE_STEP_SIZE);
  const stepCount = clampValue(Math.ceil(travel / EDGE_STEP_SIZE), 0, MAX_EDGE_STEP_COUNT);
  return stepCount === 0 ? 0 : Math.sign(translation) * stepCount ** 2 * EDGE_BASE_SPEED;
};

/** In screen px per second. It is 0 unless the drag from `start` has moved toward a nearby edge. */
export const getEdgeScrollVelocity = (
  { start, point }: { start: Point; point: Point },
  metrics: GridMetrics,
  zoom: number,
): Point => {
  'worklet';
  const { size, headerSize, coveredHeight } = metrics;
  const frozenSize = getFrozenScreenSize(metrics, zoom);
  const left = headerSize.width + frozenSize.width;
  const top = headerSize.height + frozenSize.height;
  return {
    x: getEdgeSpeed(point.x, point.x - start.x, left, size.width),
    y: getEdgeSpeed(point.y, point.y - start.y, top, size.height - coveredHeight),
  };
};
