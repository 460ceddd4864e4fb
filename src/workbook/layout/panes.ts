import type { Rectangle } from '../drawing';
import { type Axis, getOffset } from './axis';
import { createRectangle, inflateRectangle, intersectRectangles } from './rectangle';
import type { SheetLayout } from './sheetAxes';
import {
  getCellAreaSize,
  getFrozenScreenSize,
  type GridMetrics,
  type PaneFlags,
  type Viewport,
} from './viewport';

/** What a pane shows at one scroll position, in sheet px. */
export interface PaneView extends PaneFlags {
  key: string;
  /** Everything that the pane can be scrolled to. */
  paneBounds: Rectangle;
  visibleBounds: Rectangle;
  /** `visibleBounds` plus the margin that is mounted ahead of scrolling. */
  overscanBounds: Rectangle;
}

interface PaneSpan {
  isFrozen: boolean;
  start: number;
  end: number;
  visibleStart: number;
  visibleEnd: number;
}

/** In screen px at 100% zoom or more, and in sheet px below it. */
const OVERSCAN = { x: 48, y: 160 };

/** The scrolling span of one axis, followed by its frozen span if `frozenLength` is not 0. */
const listSpans = (
  axis: Axis,
  scroll: number,
  viewLength: number,
  frozenLength: number,
): PaneSpan[] => {
  const scrollingSpan = {
    isFrozen: false,
    start: axis.origin + frozenLength,
    end: getOffset(axis, axis.count),
    visibleStart: scroll + frozenLength,
    visibleEnd: scroll + viewLength,
  };
  if (frozenLength === 0) return [scrollingSpan];
  const end = frozenLength;
  return [scrollingSpan, { isFrozen: true, start: 0, end, visibleStart: 0, visibleEnd: end }];
};

const createPaneView = (
  rows: PaneSpan,
  columns: PaneSpan,
  zoom: number,
): Omit<PaneView, 'key'> | null => {
  const paneBounds = createRectangle(
    { x: columns.start, y: rows.start },
    { x: columns.end, y: rows.end },
  );
  const visibleBounds = createRectangle(
    { x: columns.visibleStart, y: rows.visibleStart },
    { x: columns.visibleEnd, y: rows.visibleEnd },
  );
  const scale = Math.max(zoom, 1);
  const inflatedBounds = inflateRectangle(visibleBounds, OVERSCAN.x / scale, OVERSCAN.y / scale);
  const overscanBounds = intersectRectangles(inflatedBounds, paneBounds);
  const flags = { hasFrozenRows: rows.isFrozen, hasFrozenColumns: columns.isFrozen };
  return overscanBounds && { ...flags, paneBounds, visibleBounds, overscanBounds };
};

/** Up to four panes, in drawing order: the scrolling one first and the frozen corner last. */
export const listPaneViews = (
  { rows, columns }: SheetLayout,
  metrics: GridMetrics,
  { x, y, zoom }: Viewport,
): PaneView[] => {
  const { width, height } = getCellAreaSize(metrics);
  const frozenScreenSize = getFrozenScreenSize(metrics, zoom);
  const frozenWidth = frozenScreenSize.width > 0 ? metrics.frozenSize.width : 0;
  const frozenHeight = frozenScreenSize.height > 0 ? metrics.frozenSize.height : 0;
  const rowSpans = listSpans(rows, y, height / zoom, frozenHeight);
  const columnSpans = listSpans(columns, x, width / zoom, frozenWidth);
  return rowSpans.flatMap((rowSpan, rowIndex) =>
    columnSpans.flatMap((columnSpan, columnIndex) => {
      const view = createPaneView(rowSpan, columnSpan, zoom);
      return view ? { ...view, key: `${rowIndex}:${columnIndex}` } : [];
    }),
  );
};

const frozenAxisCache = new WeakMap<Axis, Axis>();

/** A frozen axis starts at 0, so that its pane stays still when the scrolling axis moves its origin. */
const getFrozenAxis = (axis: Axis): Axis => {
  const frozenAxis = frozenAxisCache.get(axis) ?? { ...axis, origin: 0 };
  frozenAxisCache.set(axis, frozenAxis);
  return frozenAxis;
};

export const getPaneLayout = (
  { sheet, rows, columns }: SheetLayout,
  flags: PaneFlags,
): SheetLayout => ({
  sheet,
  rows: flags.hasFrozenRows ? getFrozenAxis(rows) : rows,
  columns: flags.hasFrozenColumns ? getFrozenAxis(columns) : columns,
});
