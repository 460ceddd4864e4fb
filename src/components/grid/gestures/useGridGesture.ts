import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type GestureType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { SelectionHandle } from '@/workbook/layout/selectionHandles';
import { convertTouchToGridPoint, zoomViewport } from '@/workbook/layout/viewport';

import { usePanGesture } from './usePanGesture';
import { useTapGesture } from './useTapGesture';
import { applyViewport, readViewport } from './scrollAnimations';
import type { ScrollValues } from '../useScrollValues';
import type { TouchHandlers } from './useTouchHandlers';

const LONG_PRESS_MS = 450;

const createPinchGesture = (values: ScrollValues): GestureType =>
  Gesture.Pinch()
    .withTestId('grid-pinch')
    .onStart(() => values.isPinching.set(true))
    .onChange(({ focalX, focalY, scaleChange: scale }) => {
      const metrics = values.metrics.get();
      const focalPoint = convertTouchToGridPoint({ x: focalX, y: focalY }, metrics);
      applyViewport(values, zoomViewport(readViewport(values), metrics, { focalPoint, scale }));
    })
    .onFinalize(() => values.isPinching.set(false));

const createLongPressGesture = (
  values: ScrollValues,
  { handleLongPress }: TouchHandlers,
): GestureType =>
  Gesture.LongPress()
    .withTestId('grid-long-press')
    .minDuration(LONG_PRESS_MS)
    .onStart((event) => {
      const point = convertTouchToGridPoint(event, values.metrics.get());
      scheduleOnRN(handleLongPress, { point, viewport: readViewport(values) });
    });

/** All of the grid's gestures. Their callbacks are worklets, which run on the UI thread. */
export const useGridGesture = (
  values: ScrollValues,
  touchHandlers: TouchHandlers,
  selectionHandles: readonly SelectionHandle[],
): ComposedGesture => {
  const pan = usePanGesture(values, touchHandlers, selectionHandles);
  const tap = useTapGesture(values, touchHandlers);
  return useMemo(
    () =>
      Gesture.Race(
        Gesture.Simultaneous(pan, createPinchGesture(values)),
        createLongPressGesture(values, touchHandlers),
        tap,
      ),
    [pan, tap, values, touchHandlers],
  );
};
