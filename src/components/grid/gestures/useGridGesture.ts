import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type GestureType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { SelectionHandle } from '@/workbook/layout/selectionHandles';
import { convertTouchToGridPoint } from '@/workbook/layout/viewport';

import type { ScrollValues } from '../useScrollValues';
import { readViewport } from './scrollAnimations';
import { usePanGesture } from './usePanGesture';
import { usePinchGesture } from './usePinchGesture';
import { useTapGesture } from './useTapGesture';
import type { TouchHandlers } from './useTouchHandlers';

const LONG_PRESS_MS = 450;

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
  const pinch = usePinchGesture(values);
  const tap = useTapGesture(values, touchHandlers);
  return useMemo(
    () =>
      Gesture.Race(
        Gesture.Simultaneous(pan, pinch),
        createLongPressGesture(values, touchHandlers),
        tap,
      ),
    [pan, pinch, tap, values, touchHandlers],
  );
};
