import { useMemo } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Point } from '@/workbook/layout/rectangle';
import { convertTouchToGridPoint, zoomViewport } from '@/workbook/layout/viewport';

import type { ScrollValues } from '../useScrollValues';
import { applyViewport, readViewport } from './scrollAnimations';

/** The center comes from the touches, because the origin of `focalX` and `focalY` varies by platform. */
const createPinchGesture = (values: ScrollValues, center: SharedValue<Point>): GestureType =>
  Gesture.Pinch()
    .withTestId('grid-pinch')
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (first && second) center.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onStart(() => values.isPinching.set(true))
    .onChange(({ scaleChange: scale }) => {
      const metrics = values.metrics.get();
      const focalPoint = convertTouchToGridPoint(center.get(), metrics);
      applyViewport(values, zoomViewport(readViewport(values), metrics, { focalPoint, scale }));
    })
    .onFinalize(() => values.isPinching.set(false));

export const usePinchGesture = (values: ScrollValues): GestureType => {
  const center = useSharedValue({ x: 0, y: 0 });
  return useMemo(() => createPinchGesture(values, center), [values, center]);
};
