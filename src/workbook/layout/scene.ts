import isEqual from 'lodash/isEqual';

import { isShallowEqual } from '@/helpers/isShallowEqual';

import type { Rectangle } from '../drawing';
import { getCellSource } from '../workbook';
import { getOffset } from './axis';
import { computeGridMetrics, type GridFrame } from './gridMetrics';
import { getPaneLayout, listPaneViews, type PaneView } from './panes';
import { intersectRectangles } from './rectangle';
import { measureRows, type SheetLayout } from './sheetAxes';
import { refreshTile } from './tile';
import {
  listDetachedTexts,
  type TileCache,
  type TileRequest,
  updateTileCache,
  type ViewBudget,
} from './tileCache';
import { alignToTiles } from './tileGrid';
import type { PositionedText, TileContext } from './tileTexts';
import { clampViewport, type GridMetrics, type PaneFlags, type Viewport } from './viewport';

export interface PaneScene extends PaneFlags {
  key: string;
  context: TileContext;
  /** The part of the sheet that the pane has mounted or is mounting. */
  mountedBounds: Rectangle;
  tiles: TileCache;
  detachedTexts: readonly PositionedText[];
}

export interface SceneGeometry {
  layout: SheetLayout;
  metrics: GridMetrics;
  /** The zoom that views are laid out at. During a pinch, a transform makes up the difference. */
  zoom: number;
}

/** Everything that React draws. It and its parts keep their identity until they change. */
export interface Scene extends SceneGeometry {
  panes: readonly PaneScene[];
}

export interface SceneInput extends Pick<TileContext, 'layout' | 'staleCells' | 'pixelRatio'> {
  frame: GridFrame;
  viewport: Viewport;
  isPinching: boolean;
  scrollAxis: TileRequest['scrollAxis'];
  /** Asked before each new tile, with the number of views that this update has created. */
  canCreateViews: ViewBudget['canCreateViews'];
}

/** How far a transform may scale the views before they are laid out again. */
const MAX_PINCH_SCALE = 1.3;
/** In sheet px: more than the overscan and one tile. */
const MEASURED_MARGIN = 320;

const reuseIfEqual = <Value>(value: Value, previous: Value | undefined): Value =>
  previous !== undefined && isEqual(value, previous) ? previous : value;

const reuseIfSameFields = <Value extends object>(
  value: Value,
  previous: Value | undefined,
): Value =>
  previous && isShallowEqual(Object.values(value), Object.values(previous)) ? previous : value;

const reuseIfSameTiles = (tiles: TileCache, previous: TileCache | undefined): TileCache =>
  previous?.size === tiles.size && [...tiles].every(([key, tile]) => previous.get(key) === tile)
    ? previous
    : tiles;

const chooseZoom = ({ viewport, isPinching }: SceneInput, previousZoom = viewport.zoom): number => {
  const scale = Math.max(viewport.zoom / previousZoom, previousZoom / viewport.zoom);
  return isPinching && scale < MAX_PINCH_SCALE ? previousZoom : viewport.zoom;
};

/** Makes the heights of the frozen and the mounted rows exact, without moving the first visible row. */
const measureMountedRows = ({ layout, frame, viewport }: SceneInput): SheetLayout => {
  const { frozenRowCount } = getCellSource(layout.sheet).view;
  const fixedY = viewport.y;
  const viewHeight = frame.size.height / viewport.zoom;
  const top = layout.rows.origin;
  const bottom = Math.min(getOffset(layout.rows, frozenRowCount), top + viewHeight);
  return measureRows(measureRows(layout, { top, bottom, fixedY }), {
    top: fixedY - MEASURED_MARGIN,
    bottom: fixedY + viewHeight + MEASURED_MARGIN,
    fixedY,
  });
};

const createTileContext = (
  input: SceneInput,
  view: PaneView,
  previous?: TileContext,
): TileContext => {
  const layout = reuseIfSameFields(getPaneLayout(input.layout, view), previous?.layout);
  const paneBounds = reuseIfSameFields(view.paneBounds, previous?.paneBounds);
  const { staleCells, pixelRatio } = input;
  return reuseIfSameFields({ layout, paneBounds, staleCells, pixelRatio }, previous);
};

const refreshTiles = (context: TileContext, previous: PaneScene | undefined): TileCache => {
  if (!previous) return new Map();
  if (context === previous.context) return previous.tiles;
  return new Map([...previous.tiles].map(([key, tile]) => [key, refreshTile(context, tile)]));
};

const updatePane = (
  previous: PaneScene | undefined,
  request: TileRequest,
  budget: ViewBudget,
): PaneScene => {
  const { context, view, zoom } = request;
  const tiles = updateTileCache(refreshTiles(context, previous), request, budget);
  const mountedBounds = intersectRectangles(
    alignToTiles(view.overscanBounds, zoom),
    view.paneBounds,
  );
  const pane = {
    key: view.key,
    hasFrozenRows: view.hasFrozenRows,
    hasFrozenColumns: view.hasFrozenColumns,
    context,
    mountedBounds: reuseIfSameFields(mountedBounds ?? view.overscanBounds, previous?.mountedBounds),
    tiles: reuseIfSameTiles(tiles, previous?.tiles),
    detachedTexts: reuseIfSameFields(listDetachedTexts(tiles, request), previous?.detachedTexts),
  };
  return reuseIfSameFields(pane, previous);
};

/** Moves `previous` toward `input`. Call it again on the next frame while `isComplete` is false. */
export const updateScene = (
  previous: Scene | undefined,
  input: SceneInput,
): { scene: Scene; isComplete: boolean; hasBlankArea: boolean } => {
  const zoom = chooseZoom(input, previous?.zoom);
  const layout = measureMountedRows(input);
  const metrics = reuseIfEqual(
    computeGridMetrics(layout, input.frame, input.viewport),
    previous?.metrics,
  );
  const budget = {
    canCreateViews: input.canCreateViews,
    createdViewCount: 0,
    mountedViewCount: 0,
    hasDeferredTiles: false,
    hasBlankArea: false,
  };
  // The frozen panes are small and drawn last, and take from the budget first.
  const views = listPaneViews(layout, metrics, clampViewport(input.viewport, metrics)).reverse();
  const panes = views.map((view) => {
    const previousPane = previous?.panes.find(({ key }) => key === view.key);
    const context = createTileContext({ ...input, layout }, view, previousPane?.context);
    return updatePane(previousPane, { context, view, zoom, scrollAxis: input.scrollAxis }, budget);
  });
  const scene = {
    layout,
    metrics,
    zoom,
    panes: reuseIfSameFields(panes.reverse(), previous?.panes),
  };
  return {
    scene: reuseIfSameFields(scene, previous),
    isComplete: !budget.hasDeferredTiles,
    hasBlankArea: budget.hasBlankArea,
  };
};
