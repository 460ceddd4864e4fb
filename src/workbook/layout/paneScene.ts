import { reuseIfEqual, reuseIfSameFields } from '@/helpers/reuseValue';

import type { MediaReference, Rectangle } from '../drawing';
import { getPictures } from '../pictures';
import { findDrawingsInBounds } from './drawingBounds';
import { listBandIndexes, type RowSpan, updateTiledRows } from './placeholders';
import {
  addPrefetchBands,
  predictDirection,
  type PrefetchRequest,
  prefetchTiles,
  type ScrollDirection,
} from './prefetch';
import { intersectRectangles } from './rectangle';
import type { TileCache, ViewBudget } from './tileCache';
import { alignToTiles } from './tileGrid';
import type { PositionedText, TileContext } from './tileTexts';
import type { PaneFlags } from './viewport';
import { listDetachedTexts, listVisibleMedia } from './visibleContent';

export interface PaneScene extends PaneFlags {
  key: string;
  context: TileContext;
  zoom: number;
  /** The overscan area, grown to whole tiles. Pictures and overlays are mounted only inside it. */
  mountedBounds: Rectangle;
  /** The side on which the pane mounts ahead while the sheet rests. */
  direction: ScrollDirection;
  /** The rows that have had a tile. The others have only a placeholder. */
  tiledRows: readonly RowSpan[];
  /** The placeholder bands to draw. */
  bandIndexes: readonly number[];
  tiles: TileCache;
  detachedTexts: readonly PositionedText[];
  /** The pictures that are worth extracting. */
  loadableMedia: readonly MediaReference[];
}

interface PaneRequest extends Omit<PrefetchRequest, 'direction'> {
  /** The tiles of the visible and overscan areas. */
  requiredTiles: TileCache;
  isFastFling: boolean;
  canLoadPictures: boolean;
}

const reuseIfSameTiles = (tiles: TileCache, previous: TileCache | undefined): TileCache =>
  previous?.size === tiles.size && [...tiles].every(([key, tile]) => previous.get(key) === tile)
    ? previous
    : tiles;

const getMountedBounds = ({ view, zoom }: PaneRequest): Rectangle =>
  intersectRectangles(alignToTiles(view.overscanBounds, zoom), view.paneBounds) ??
  view.overscanBounds;

const listRequiredBands = (request: PaneRequest): number[] => {
  const { view, zoom, velocity } = request;
  return listBandIndexes(getMountedBounds(request), zoom, view.hasFrozenRows ? 0 : velocity?.y);
};

/** True when `pane` already has the row numbers and grid lines that `request` needs. */
const hasRequiredPlaceholders = (pane: PaneScene, request: PaneRequest): boolean => {
  const { x, width } = getMountedBounds(request);
  return (
    pane.context === request.context &&
    pane.zoom === request.zoom &&
    pane.mountedBounds.x === x &&
    pane.mountedBounds.width === width &&
    listRequiredBands(request).every((index) => pane.bandIndexes.includes(index))
  );
};

/** Once a fast fling has passed the tiles, it shows only placeholders and pictures. */
const canSkipUpdate = (pane: PaneScene, request: PaneRequest): boolean => {
  const { layout } = request.context;
  return (
    request.isFastFling &&
    pane.tiles.size === 0 &&
    hasRequiredPlaceholders(pane, request) &&
    findDrawingsInBounds(layout, getPictures(layout.sheet), getMountedBounds(request)).length === 0
  );
};

const updateBands = (
  previous: PaneScene | undefined,
  request: PaneRequest,
  direction: ScrollDirection,
): readonly number[] => {
  const { context, view, zoom, canPrefetch } = request;
  const indexes = listRequiredBands(request);
  if (canPrefetch && !view.hasFrozenRows) {
    return addPrefetchBands(indexes, { rows: context.layout.rows, zoom }, direction);
  }
  return previous && hasRequiredPlaceholders(previous, request) ? previous.bandIndexes : indexes;
};

export const updatePane = (
  previous: PaneScene | undefined,
  request: PaneRequest,
  budget: ViewBudget,
): PaneScene => {
  if (previous && canSkipUpdate(previous, request)) return previous;
  const { context, view, zoom } = request;
  const mountedBounds = getMountedBounds(request);
  const direction = predictDirection(previous, mountedBounds, view.paneBounds);
  const prefetchedTiles = prefetchTiles(
    previous?.tiles ?? new Map(),
    { ...request, direction },
    budget,
  );
  const tiles = new Map([...request.requiredTiles, ...prefetchedTiles]);
  const tiledRows = updateTiledRows(previous?.tiledRows ?? [], tiles, {
    mountedBounds,
    paneBounds: view.paneBounds,
  });
  const loadableMedia = request.canLoadPictures ? listVisibleMedia(tiles, request) : [];
  const pane = {
    key: view.key,
    hasFrozenRows: view.hasFrozenRows,
    hasFrozenColumns: view.hasFrozenColumns,
    context,
    zoom,
    mountedBounds: reuseIfSameFields(mountedBounds, previous?.mountedBounds),
    direction,
    tiledRows: reuseIfEqual(tiledRows, previous?.tiledRows),
    bandIndexes: reuseIfSameFields(
      updateBands(previous, request, direction),
      previous?.bandIndexes,
    ),
    tiles: reuseIfSameTiles(tiles, previous?.tiles),
    detachedTexts: reuseIfSameFields(listDetachedTexts(tiles, request), previous?.detachedTexts),
    loadableMedia: reuseIfSameFields(loadableMedia, previous?.loadableMedia),
  };
  return reuseIfSameFields(pane, previous);
};
