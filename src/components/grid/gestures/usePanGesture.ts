import { useEffect, useMemo } from 'react';
import {
  Gesture,
  type GestureType,
  type GestureUpdateEvent,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSelectionStore } from '@/stores/selection.store';
import type { Point } from '@/workbook/layout/rectangle';
import { lockToAxis } from '@/workbook/layout/scrolling';
import type { SelectionHandle } from '@/workbook/layout/selectionHandles';
import { convertTouchToGridPoint } from '@/workbook/layout/viewport';

import type { ScrollValues } from '../useScrollValues';
import { dragSheet, flingSheet, stopScrolling } from './scrollAnimations';
import {
  type DragOptions,
  endSelectionDrag,
  getDraggedCorner,
  moveSelectionDrag,
  startSelectionDrag,
} from './selectionDrag';
import type { TouchHandlers } from './useTouchHandlers';

const MIN_DISTANCE = 8;

/** Converts a finger's distance or velocity to the grid's axes. */
const getScrollVector = (
  values: ScrollValues,
  vector: Point,
  event: GestureUpdateEvent<PanGestureHandlerEventPayload>,
): Point => {
  'worklet';
  const gridVector = { x: values.metrics.get().isRightToLeft ? -vector.x : vector.x, y: vector.y };
  if (event.numberOfPointers > 1) return gridVector;
  return lockToAxis(gridVector, { x: event.translationX, y: event.translationY });
};

/** One finger scrolls or selects. Two fingers always scroll. */
const createPanGesture = (options: DragOptions): GestureType => {
  const { values, touchStart } = options;
  const { metrics, selectionDrag } = values;
  return Gesture.Pan()
    .withTestId('grid-pan')
    .minDistance(MIN_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => {
      stopScrolling(values);
      touchStart.set(convertTouchToGridPoint(event, metrics.get()));
    })
    .onStart((event) => {
      if (event.numberOfPointers > 1) return;
      startSelectionDrag(options, convertTouchToGridPoint(event, metrics.get()));
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1) selectionDrag.set(null);
      const drag = selectionDrag.get();
      if (drag) moveSelectionDrag(values, drag, convertTouchToGridPoint(event, metrics.get()));
      else
        dragSheet(values, getScrollVector(values, { x: event.changeX, y: event.changeY }, event));
    })
    .onEnd((event) => {
      const velocity = { x: event.velocityX, y: event.velocityY };
      if (selectionDrag.get()) endSelectionDrag(options);
      else flingSheet(values, getScrollVector(values, velocity, event));
    });
};

export const usePanGesture = (
  values: ScrollValues,
  { handleDragStart, handleDragMove }: TouchHandlers,
  selectionHandles: readonly SelectionHandle[],
): GestureType => {
  const isDragMode = useSelectionStore((state) => state.isDragMode);
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const handles = useSharedValue(selectionHandles);
  useEffect(() => handles.set(selectionHandles), [handles, selectionHandles]);

  // Edge scrolling moves the corner over the sheet while the finger rests.
  const { selectionDrag, viewport } = values;
  useAnimatedReaction(
    () => getDraggedCorner(selectionDrag.get(), viewport.get()),
    (corner) => {
      if (corner) scheduleOnRN(handleDragMove, corner);
    },
  );

  return useMemo(
    () =>
      createPanGesture({
        values,
        touchStart,
        handles,
        isDragMode,
        handleDragStart,
        handleDragMove,
      }),
    [values, touchStart, handles, isDragMode, handleDragStart, handleDragMove],
  );
};
