import type { CellPosition, Range } from '../range';
import { getCellSource } from '../workbook';
import { getPaneLayout } from './panes';
import { getBottom, getRight, type Point } from './rectangle';
import type { SceneGeometry } from './scene';
import { getRangeBounds } from './sheetAxes';
import {
  convertSheetToGridPoint,
  getFrozenScreenSize,
  type GridMetrics,
  type PaneFlags,
  type Viewport,
} from './viewport';

/** A corner of the selection, in the sheet px of the pane that shows its cell. */
export interface SelectionHandle extends Point, PaneFlags {
  corner: 'start' | 'end';
  /** The opposite corner, which stays in position while this one is dragged. */
  fixedCell: CellPosition;
}

/** Half of the minimum touch target. */
const TOUCH_RADIUS = 22;
/** A drag begins this many screen px inside the corner, so that it starts in the corner's cell. */
const DRAG_INSET = 4;

const getPaneFlags = (
  { layout, metrics, zoom }: SceneGeometry,
  { row, column }: CellPosition,
): PaneFlags => {
  const { frozenRowCount, frozenColumnCount } = getCellSource(layout.sheet).view;
  const frozenSize = getFrozenScreenSize(metrics, zoom);
  return {
    hasFrozenRows: row < frozenRowCount && frozenSize.height > 0,
    hasFrozenColumns: column < frozenColumnCount && frozenSize.width > 0,
  };
};

export const listSelectionHandles = (scene: SceneGeometry, range: Range): SelectionHandle[] => {
  const firstCell = { row: range.firstRow, column: range.firstColumn };
  const lastCell = { row: range.lastRow, column: range.lastColumn };
  const startFlags = getPaneFlags(scene, firstCell);
  const endFlags = getPaneFlags(scene, lastCell);
  const { x, y } = getRangeBounds(getPaneLayout(scene.layout, startFlags), range);
  const endBounds = getRangeBounds(getPaneLayout(scene.layout, endFlags), range);
  const endPoint = { x: getRight(endBounds), y: getBottom(endBounds) };
  return [
    { corner: 'start', x, y, ...startFlags, fixedCell: lastCell },
    { corner: 'end', ...endPoint, ...endFlags, fixedCell: firstCell },
  ];
};

/** The grid point of `handle`, or null while it is scrolled under a header or a frozen pane. */
export const getHandlePoint = (
  handle: SelectionHandle,
  viewport: Viewport,
  metrics: GridMetrics,
): Point | null => {
  'worklet';
  const { headerSize } = metrics;
  const point = convertSheetToGridPoint(handle, viewport, headerSize);
  const frozenSize = getFrozenScreenSize(metrics, viewport.zoom);
  const minX = headerSize.width + (handle.hasFrozenColumns ? 0 : frozenSize.width);
  const minY = headerSize.height + (handle.hasFrozenRows ? 0 : frozenSize.height);
  return point.x > minX - 1 && point.y > minY - 1 ? point : null;
};

interface TouchedHandle {
  fixedCell: CellPosition;
  /** Added to the finger's position to get the point that the corner follows. */
  offset: Point;
}

/** Finds the handle nearest to `touchPoint` within the touch radius. */
export const findTouchedHandle = (
  handles: readonly SelectionHandle[],
  touchPoint: Point,
  { viewport, metrics }: { viewport: Viewport; metrics: GridMetrics },
): TouchedHandle | null => {
  'worklet';
  let touchedHandle: TouchedHandle | null = null;
  let minDistance = TOUCH_RADIUS;
  for (const handle of handles) {
    const point = getHandlePoint(handle, viewport, metrics);
    if (!point) continue;
    const distance = Math.hypot(point.x - touchPoint.x, point.y - touchPoint.y);
    if (distance > minDistance) continue;
    const inset = handle.corner === 'start' ? DRAG_INSET : -DRAG_INSET;
    const offset = { x: point.x + inset - touchPoint.x, y: point.y + inset - touchPoint.y };
    touchedHandle = { fixedCell: handle.fixedCell, offset };
    minDistance = distance;
  }
  return touchedHandle;
};
