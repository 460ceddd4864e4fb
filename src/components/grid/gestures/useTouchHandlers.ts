import { useMemo } from 'react';

import { applyLongPress, startRangeSelection } from '@/actions/selection/changeSelection';
import type { Services } from '@/services/services';
import { findPictureAtPoint, findTargetAtPoint } from '@/workbook/layout/hitTest';
import type { Point } from '@/workbook/layout/rectangle';
import type { SceneController } from '@/workbook/layout/sceneController';
import type { Viewport } from '@/workbook/layout/viewport';
import type { CellPosition } from '@/workbook/range';
import type { SelectionTarget } from '@/workbook/selection';

import { useServices } from '../../ServicesContext';
import type { PressTarget } from '../usePressTarget';

/** A grid point, with the viewport that it was touched in. */
export interface Touch {
  point: Point;
  viewport: Viewport;
}

/** The JavaScript thread's half of the gestures. Worklets call these through `scheduleOnRN`. */
export interface TouchHandlers {
  handleTap: (touch: Touch) => void;
  handleLongPress: (touch: Touch) => void;
  /** `fixedCell` is set when a handle is dragged. Otherwise the range starts at `touch`. */
  handleDragStart: (touch: Touch, fixedCell: CellPosition | null) => void;
  handleDragMove: (touch: Touch) => void;
}

const createTouchHandlers = (
  services: Services,
  controller: SceneController,
  pressTarget: PressTarget,
): TouchHandlers => {
  let moveEndCorner: ((end: CellPosition) => void) | undefined;
  const findTarget = ({ point, viewport }: Touch): SelectionTarget =>
    findTargetAtPoint(controller.getView(viewport), point);
  return {
    handleTap: (touch) => {
      const picture = findPictureAtPoint(controller.getView(touch.viewport), touch.point);
      pressTarget(findTarget(touch), picture);
    },
    handleLongPress: (touch) => applyLongPress(services, findTarget(touch)),
    handleDragStart: (touch, fixedCell) => {
      moveEndCorner = startRangeSelection(fixedCell ?? findTarget(touch));
    },
    handleDragMove: (touch) => moveEndCorner?.(findTarget(touch)),
  };
};

export const useTouchHandlers = (
  controller: SceneController,
  pressTarget: PressTarget,
): TouchHandlers => {
  const services = useServices();
  return useMemo(
    () => createTouchHandlers(services, controller, pressTarget),
    [services, controller, pressTarget],
  );
};
