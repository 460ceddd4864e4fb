import { useLayoutEffect, useMemo } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/workbook/layout/rectangle';
import type { SceneController } from '@/workbook/layout/sceneController';
import { clampViewport, type GridMetrics, type Viewport } from '@/workbook/layout/viewport';

/** A drag that moves a corner of the selection, in grid points. */
export interface SelectionDrag {
  start: Point;
  point: Point;
  /** From the finger to the point that the corner follows. */
  offset: Point;
}

/** The state that the UI thread scrolls and zooms with. */
export interface ScrollValues {
  /** Gestures and animations write these three, and may leave them outside the sheet. */
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  zoom: SharedValue<number>;
  /** The three values above, clamped to the sheet. */
  viewport: DerivedValue<Viewport>;
  metrics: SharedValue<GridMetrics>;
  isPinching: SharedValue<boolean>;
  selectionDrag: SharedValue<SelectionDrag | null>;
}

/** Creates the shared values, and reports each change of the viewport to `controller`. */
export const useScrollValues = (
  controller: SceneController,
  gridMetrics: GridMetrics,
): ScrollValues => {
  const initialViewport = controller.getView().viewport;
  const scrollX = useSharedValue(initialViewport.x);
  const scrollY = useSharedValue(initialViewport.y);
  const zoom = useSharedValue(initialViewport.zoom);
  const metrics = useSharedValue(gridMetrics);
  const isPinching = useSharedValue(false);
  const selectionDrag = useSharedValue<SelectionDrag | null>(null);
  const viewport = useDerivedValue(() =>
    clampViewport({ x: scrollX.get(), y: scrollY.get(), zoom: zoom.get() }, metrics.get()),
  );

  useLayoutEffect(() => metrics.set(gridMetrics), [metrics, gridMetrics]);

  const { setViewport } = controller;
  useAnimatedReaction(
    () => ({ viewport: viewport.get(), isPinching: isPinching.get() }),
    (current) => scheduleOnRN(setViewport, current.viewport, current.isPinching),
  );

  return useMemo(
    () => ({ scrollX, scrollY, zoom, viewport, metrics, isPinching, selectionDrag }),
    [scrollX, scrollY, zoom, viewport, metrics, isPinching, selectionDrag],
  );
};
