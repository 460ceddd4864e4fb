import type { Picture } from '../drawing';
import { getPictures } from '../pictures';
import { isHeader, type SelectionTarget } from '../selection';
import { findDrawingsInBounds } from './drawingBounds';
import type { Point } from './rectangle';
import { findCellAtPoint, type SheetLayout } from './sheetAxes';
import { getFrozenScreenSize, type GridMetrics, type Viewport } from './viewport';

export interface GridView {
  layout: SheetLayout;
  metrics: GridMetrics;
  viewport: Viewport;
}

/** A point on a header maps to the nearest point that shows a cell. */
const convertGridToSheetPoint = ({ metrics, viewport }: GridView, point: Point): Point => {
  const x = Math.max(point.x - metrics.headerSize.width, 0);
  const y = Math.max(point.y - metrics.headerSize.height, 0);
  const frozenSize = getFrozenScreenSize(metrics, viewport.zoom);
  return {
    x: (x < frozenSize.width ? metrics.sheetStart.x : viewport.x) + x / viewport.zoom,
    y: (y < frozenSize.height ? metrics.sheetStart.y : viewport.y) + y / viewport.zoom,
  };
};

export const findTargetAtPoint = (view: GridView, point: Point): SelectionTarget => ({
  ...findCellAtPoint(view.layout, convertGridToSheetPoint(view, point)),
  isRowHeader: point.x < view.metrics.headerSize.width,
  isColumnHeader: point.y < view.metrics.headerSize.height,
});

/** The topmost picture at `point`. */
export const findPictureAtPoint = (view: GridView, point: Point): Picture | undefined => {
  if (isHeader(findTargetAtPoint(view, point))) return undefined;
  const area = { ...convertGridToSheetPoint(view, point), width: 1, height: 1 };
  return findDrawingsInBounds(view.layout, getPictures(view.layout.sheet), area).at(-1)?.drawing;
};
