import isEqual from 'lodash/isEqual';

import { isShallowEqual } from '@/helpers/isShallowEqual';

import type { MediaReference, Rectangle } from '../drawing';
import type { FrameBudget } from './frameBudget';
import { computeGridMetrics, type GridFrame } from './gridMetrics';
import { getPaneLayout, listPaneViews, type PaneView } from './panes';
import { extendTiledRows, listBandIndexes, type RowSpan } from './placeholders';
import { intersectRectangles } from './rectangle';
import { measureMountedRows } from './rowMeasurement';
import { isTooFastToLoadPictures, isTooFastToRead } from './scrollSpeed';
import type { SheetLayout } from './sheetAxes';
import { refreshTile } from './tile';
import {
  listDetachedTexts,
  listVisibleMedia,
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
  /** The rows of `mountedBounds` that have had a tile. The others have only a placeholder. */
  tiledRows: RowSpan;
  /** The placeholder bands to draw. */
  bandIndexes: readonly number[];
  tiles: TileCache;
  detachedTexts: readonly PositionedText[];
  /** The pictures that are worth extracting. */
  loadableMedia: readonly MediaReference[];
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

export interface SceneInput
  extends FrameBudget, Pick<TileContext, 'layout' | 'staleCells' | 'pixelRatio'> {
  frame: GridFrame;
  viewport: Viewport;
  isPinching: boolean;
  velocity: TileRequest['velocity'];
}

/** How far a transform may scale the views before they are laid out again. */
const MAX_PINCH_SCALE = 1.3;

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
  request: TileRequest & { canLoadPictures: boolean },
  budget: ViewBudget,
): PaneScene => {
  const { context, view, zoom } = request;
  const tiles = updateTileCache(refreshTiles(context, previous), request, budget);
  const mountedBounds =
    intersectRectangles(alignToTiles(view.overscanBounds, zoom), view.paneBounds) ??
    view.overscanBounds;
  const bandIndexes = listBandIndexes(
    mountedBounds,
    zoom,
    view.hasFrozenRows ? 0 : request.velocity?.y,
  );
  const loadableMedia = request.canLoadPictures ? listVisibleMedia(tiles, request) : [];
  const pane = {
    key: view.key,
    hasFrozenRows: view.hasFrozenRows,
    hasFrozenColumns: view.hasFrozenColumns,
    context,
    mountedBounds: reuseIfSameFields(mountedBounds, previous?.mountedBounds),
    tiledRows: reuseIfSameFields(
      extendTiledRows(previous?.tiledRows, tiles, mountedBounds),
      previous?.tiledRows,
    ),
    bandIndexes: reuseIfSameFields(bandIndexes, previous?.bandIndexes),
    tiles: reuseIfSameTiles(tiles, previous?.tiles),
    detachedTexts: reuseIfSameFields(listDetachedTexts(tiles, request), previous?.detachedTexts),
    loadableMedia: reuseIfSameFields(loadableMedia, previous?.loadableMedia),
  };
  return reuseIfSameFields(pane, previous);
};

/** Moves `previous` toward `input`. Call it again on the next frame while `isComplete` is false. */
export const updateScene = (
  previous: Scene | undefined,
  input: SceneInput,
): { scene: Scene; isComplete: boolean; hasBlankArea: boolean } => {
  const zoom = chooseZoom(input, previous?.zoom);
  const measuredLayout = isTooFastToRead(input)
    ? null
    : measureMountedRows(input, input.canParseRow);
  const layout = measuredLayout ?? input.layout;
  const metrics = reuseIfEqual(
    computeGridMetrics(layout, input.frame, input.viewport),
    previous?.metrics,
  );
  const budget = {
    canCreateViews: measuredLayout ? input.canCreateViews : () => false,
    createdViewCount: 0,
    mountedViewCount: 0,
    hasDeferredTiles: false,
    hasBlankArea: false,
  };
  // The frozen panes are small and drawn last, and take from the budget first.
  const views = listPaneViews(layout, metrics, clampViewport(input.viewport, metrics)).reverse();
  const request = {
    zoom,
    velocity: input.velocity,
    canLoadPictures: !isTooFastToLoadPictures(input),
  };
  const panes = views.map((view) => {
    const previousPane = previous?.panes.find(({ key }) => key === view.key);
    const context = createTileContext({ ...input, layout }, view, previousPane?.context);
    return updatePane(previousPane, { ...request, context, view }, budget);
  });
  const scene = {
    layout,
    metrics,
    zoom,
    panes: reuseIfSameFields(panes.reverse(), previous?.panes),
  };
  return {
    scene: reuseIfSameFields(scene, previous),
    // What scrolling has postponed needs one more update at rest.
    isComplete: !input.velocity && measuredLayout !== null && !budget.hasDeferredTiles,
    hasBlankArea: budget.hasBlankArea,
  };
};
