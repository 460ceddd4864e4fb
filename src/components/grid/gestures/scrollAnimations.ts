import {
  Easing,
  ReduceMotion,
  type SharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import type { Point } from '@/workbook/layout/rectangle';
import { getFlingLimit } from '@/workbook/layout/scrolling';
import { clampValue, clampViewport, type Viewport } from '@/workbook/layout/viewport';

import type { ScrollValues } from '../useScrollValues';

/** Gives about the distance of a native scroll view's fling. */
const DECELERATION = 0.999;
/** In screen px per second. This is the limit of an Android scroll view. */
const MAX_FLING_SPEED = 8000;
/** Longer than anyone holds a finger at an edge. */
const EDGE_SCROLL_SECONDS = 600;
/** These scrolls continue the user's own movement, so they also run when motion is reduced. */
const ALWAYS_ANIMATED = ReduceMotion.Never;
const EDGE_SCROLL_ANIMATION = {
  duration: EDGE_SCROLL_SECONDS * 1000,
  easing: Easing.linear,
  reduceMotion: ALWAYS_ANIMATED,
};

/** Also cancels a running animation. */
export const applyViewport = (values: ScrollValues, { x, y, zoom }: Viewport): void => {
  'worklet';
  values.scrollX.set(x);
  values.scrollY.set(y);
  values.zoom.set(zoom);
};

/** Unlike `values.viewport`, this includes what another gesture wrote earlier in the same frame. */
export const readViewport = ({ scrollX, scrollY, zoom, metrics }: ScrollValues): Viewport => {
  'worklet';
  return clampViewport({ x: scrollX.get(), y: scrollY.get(), zoom: zoom.get() }, metrics.get());
};

export const stopScrolling = (values: ScrollValues): void => {
  'worklet';
  applyViewport(values, readViewport(values));
};

/** Moves the sheet with a finger that moved by `distance` screen px. */
export const dragSheet = (values: ScrollValues, distance: Point): void => {
  'worklet';
  const { x, y, zoom } = readViewport(values);
  const viewport = { x: x - distance.x / zoom, y: y - distance.y / zoom, zoom };
  applyViewport(values, clampViewport(viewport, values.metrics.get()));
};

/** `velocity` is the finger's, in screen px per second. */
export const flingSheet = (values: ScrollValues, velocity: Point): void => {
  'worklet';
  const viewport = readViewport(values);
  const metrics = values.metrics.get();
  const limit = getFlingLimit(viewport, metrics);
  const createDecay = (axis: 'x' | 'y'): number =>
    withDecay({
      velocity: -clampValue(velocity[axis], -MAX_FLING_SPEED, MAX_FLING_SPEED) / viewport.zoom,
      deceleration: DECELERATION,
      clamp: [metrics.sheetStart[axis], limit[axis]],
      reduceMotion: ALWAYS_ANIMATED,
    });
  values.scrollX.set(createDecay('x'));
  values.scrollY.set(createDecay('y'));
};

/** Scrolls at a constant `velocity`, in screen px per second, until the viewport is next written. */
export const scrollAtVelocity = (values: ScrollValues, velocity: Point): void => {
  'worklet';
  stopScrolling(values);
  const animateAxis = (scroll: SharedValue<number>, speed: number): void => {
    const distance = (speed / values.zoom.get()) * EDGE_SCROLL_SECONDS;
    if (speed !== 0) scroll.set(withTiming(scroll.get() + distance, EDGE_SCROLL_ANIMATION));
  };
  animateAxis(values.scrollX, velocity.x);
  animateAxis(values.scrollY, velocity.y);
};
