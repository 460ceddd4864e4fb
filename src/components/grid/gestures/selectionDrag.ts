import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/workbook/layout/rectangle';
import { getEdgeScrollVelocity } from '@/workbook/layout/scrolling';
import { findTouchedHandle, type SelectionHandle } from '@/workbook/layout/selectionHandles';
import type { Viewport } from '@/workbook/layout/viewport';

import type { ScrollValues, SelectionDrag } from '../useScrollValues';
import { readViewport, scrollAtVelocity, stopScrolling } from './scrollAnimations';
import type { Touch, TouchHandlers } from './useTouchHandlers';

export interface DragOptions extends Pick<TouchHandlers, 'handleDragStart' | 'handleDragMove'> {
  values: ScrollValues;
  /** Where the finger landed. A phone measures translation from where the pan activated instead. */
  touchStart: SharedValue<Point>;
  handles: SharedValue<readonly SelectionHandle[]>;
  isDragMode: boolean;
}

/** Starts selecting if the drag began on a handle or drag-select is on. */
export const startSelectionDrag = (options: DragOptions, point: Point): void => {
  'worklet';
  const { values, touchStart, handles, isDragMode, handleDragStart } = options;
  const start = touchStart.get();
  const viewport = readViewport(values);
  const metrics = values.metrics.get();
  const handle = findTouchedHandle(handles.get(), start, { viewport, metrics });
  if (!handle && !isDragMode) return;
  scheduleOnRN(handleDragStart, { point: start, viewport }, handle?.fixedCell ?? null);
  values.selectionDrag.set({ start, point, offset: handle?.offset ?? { x: 0, y: 0 } });
  scrollAtVelocity(values, getEdgeScrollVelocity({ start, point }, metrics, viewport.zoom));
};

export const moveSelectionDrag = (
  values: ScrollValues,
  previousDrag: SelectionDrag,
  point: Point,
): void => {
  'worklet';
  const drag = { ...previousDrag, point };
  const metrics = values.metrics.get();
  const previousVelocity = getEdgeScrollVelocity(previousDrag, metrics, values.zoom.get());
  const velocity = getEdgeScrollVelocity(drag, metrics, values.zoom.get());
  values.selectionDrag.set(drag);
  if (velocity.x !== previousVelocity.x || velocity.y !== previousVelocity.y) {
    scrollAtVelocity(values, velocity);
  }
};

/** Where the dragged corner of the selection is, or null when none is being dragged. */
export const getDraggedCorner = (drag: SelectionDrag | null, viewport: Viewport): Touch | null => {
  'worklet';
  if (!drag) return null;
  return { point: { x: drag.point.x + drag.offset.x, y: drag.point.y + drag.offset.y }, viewport };
};

/** Reports the last position itself, because the finger can lift in the frame that it moved in. */
export const endSelectionDrag = ({ values, handleDragMove }: DragOptions): void => {
  'worklet';
  const corner = getDraggedCorner(values.selectionDrag.get(), readViewport(values));
  if (corner) scheduleOnRN(handleDragMove, corner);
  values.selectionDrag.set(null);
  stopScrolling(values);
};
