import type { Size } from '../drawing';
import type { Point } from './rectangle';

// Every function here also runs on the UI thread. A worklet captures what it calls when it is
// defined, so each one must come after the worklets that it uses, and none may call a library.

/** `x` and `y` are the sheet point where the two headers meet. Frozen panes are drawn over it. */
export interface Viewport extends Point {
  zoom: number;
}

/** The dimensions of the grid and its sheet, as plain numbers that a worklet can capture. */
export interface GridMetrics {
  /** In screen px. The grid's x axis starts at the row header, also when that is on the right. */
  size: Size;
  /** The width of the row header and the height of the column header. */
  headerSize: Size;
  /** The height of whatever covers the bottom of the grid. */
  coveredHeight: number;
  isRightToLeft: boolean;
  /** In sheet px, as are the points below. */
  frozenSize: Size;
  sheetStart: Point;
  sheetEnd: Point;
  usedEnd: Point;
}

export interface PaneFlags {
  hasFrozenRows: boolean;
  hasFrozenColumns: boolean;
}

export const MIN_ZOOM = 0.4;
const MAX_ZOOM = 3;

export const clampValue = (value: number, min: number, max: number): number => {
  'worklet';
  return Math.max(Math.min(value, max), min);
};

/** The screen size of the area that shows cells. */
export const getCellAreaSize = ({ size, headerSize }: GridMetrics): Size => {
  'worklet';
  return { width: size.width - headerSize.width, height: size.height - headerSize.height };
};

/** The screen size of the frozen panes. They are released while they would cover more than half. */
export const getFrozenScreenSize = (metrics: GridMetrics, zoom: number): Size => {
  'worklet';
  const cellArea = getCellAreaSize(metrics);
  const width = metrics.frozenSize.width * zoom;
  const height = metrics.frozenSize.height * zoom;
  return {
    width: width > cellArea.width / 2 ? 0 : width,
    height: height > cellArea.height / 2 ? 0 : height,
  };
};

/** The scroll position that puts `point` in the last uncovered corner of the grid. */
export const getScrollToEnd = (point: Point, metrics: GridMetrics, zoom: number): Point => {
  'worklet';
  const { width, height } = getCellAreaSize(metrics);
  return { x: point.x - width / zoom, y: point.y - (height - metrics.coveredHeight) / zoom };
};

export const clampViewport = ({ x, y, zoom }: Viewport, metrics: GridMetrics): Viewport => {
  'worklet';
  const max = getScrollToEnd(metrics.sheetEnd, metrics, zoom);
  const min = metrics.sheetStart;
  return { x: clampValue(x, min.x, max.x), y: clampValue(y, min.y, max.y), zoom };
};

/** Multiplies the zoom by `scale`, keeping the sheet point under `focalPoint` in position. */
export const zoomViewport = (
  { x, y, zoom }: Viewport,
  metrics: GridMetrics,
  { focalPoint, scale }: { focalPoint: Point; scale: number },
): Viewport => {
  'worklet';
  const nextZoom = clampValue(zoom * scale, MIN_ZOOM, MAX_ZOOM);
  const shift = 1 / zoom - 1 / nextZoom;
  const nextX = x + (focalPoint.x - metrics.headerSize.width) * shift;
  const nextY = y + (focalPoint.y - metrics.headerSize.height) * shift;
  return clampViewport({ x: nextX, y: nextY, zoom: nextZoom }, metrics);
};

/** Converts a touch position to the grid's coordinates, which a right-to-left sheet mirrors. */
export const convertTouchToGridPoint = ({ x, y }: Point, metrics: GridMetrics): Point => {
  'worklet';
  return { x: metrics.isRightToLeft ? metrics.size.width - x : x, y };
};

/** Where a pane shows `point`. The frozen axes of a pane start at 0 and do not scroll. */
export const convertSheetToGridPoint = (
  point: Point & PaneFlags,
  { x, y, zoom }: Viewport,
  headerSize: Size,
): Point => {
  'worklet';
  return {
    x: headerSize.width + (point.x - (point.hasFrozenColumns ? 0 : x)) * zoom,
    y: headerSize.height + (point.y - (point.hasFrozenRows ? 0 : y)) * zoom,
  };
};
