import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { FrameBudget } from './frameBudget';
import type { PaneView } from './panes';
import { intersectRectangles, type Point } from './rectangle';
import { buildTile, refreshTile, type Tile, type TileContent } from './tile';
import { listTileAddresses, type TileAddress } from './tileGrid';
import type { TileContext } from './tileTexts';

/** The mounted tiles of a pane, by key. */
export type TileCache = ReadonlyMap<string, Tile>;

/** Counted in views, and shared by all panes: `updateTileCache` adds what it uses. */
export interface ViewBudget extends Pick<FrameBudget, 'canCreateViews'> {
  createdViewCount: number;
  mountedViewCount: number;
  /** Set when a tile had to be left for a later frame. */
  hasDeferredTiles: boolean;
  /** Set when such a tile is visible. */
  hasBlankArea: boolean;
}

export interface TileRequest {
  context: TileContext;
  view: PaneView;
  zoom: number;
  /** In sheet px per second, or null while the sheet rests. */
  velocity: Point | null;
}

/** Past this, only visible tiles are mounted. It keeps the app under 2,000 views at 50% zoom. */
const MAX_TILE_VIEW_COUNT = 1400;

/** The `Svg`, its group, the grid lines and the container of the texts. */
const FIXED_VIEWS_PER_TILE = 4;

const countViews = ({ paths, texts }: TileContent): number =>
  FIXED_VIEWS_PER_TILE + paths.fills.length + paths.borders.length + texts.length;

export const isTileVisible = ({ bounds }: TileAddress, view: PaneView): boolean =>
  intersectRectangles(bounds, view.visibleBounds) !== null;

/** True for a tile that is visible, or that the viewport is moving toward. */
const isInScrollPath = ({ bounds }: TileAddress, view: PaneView, velocity: Point): boolean => {
  const axis = Math.abs(velocity.x) > Math.abs(velocity.y) ? 'x' : 'y';
  const visibleStart = view.visibleBounds[axis];
  const isAhead = Math.sign(bounds[axis] - visibleStart) === Math.sign(velocity[axis]);
  const reachedBounds = isAhead ? { ...bounds, [axis]: visibleStart } : bounds;
  return intersectRectangles(reachedBounds, view.visibleBounds) !== null;
};

/** The tiles that will stay in view the longest come first. */
const sortByRemainingTime = (addresses: TileAddress[], velocity: Point | null): TileAddress[] =>
  velocity
    ? sortBy(addresses, ({ bounds }) => -(bounds.x * velocity.x + bounds.y * velocity.y))
    : addresses;

const buildTileWithinBudget = (
  { context, view, velocity }: TileRequest,
  address: TileAddress,
  budget: ViewBudget,
): Tile | undefined => {
  const isNeeded = !velocity || isInScrollPath(address, view, velocity);
  if (!isNeeded || !budget.canCreateViews(budget.createdViewCount)) {
    budget.hasDeferredTiles = true;
    return undefined;
  }
  const tile = buildTile(context, address);
  budget.createdViewCount += countViews(tile.content);
  return tile;
};

/** Refreshes or builds the tile at `address`, and counts it as mounted. */
export const acquireTile = (
  cache: TileCache,
  request: TileRequest,
  address: TileAddress,
  budget: ViewBudget,
): Tile | undefined => {
  const cachedTile = cache.get(address.key);
  const tile = cachedTile
    ? refreshTile(request.context, cachedTile)
    : buildTileWithinBudget(request, address, budget);
  if (tile) budget.mountedViewCount += countViews(tile.content);
  return tile;
};

/** The visible tiles of other zooms that show where `missingAddresses` are still blank. */
const listFallbackTiles = (
  cache: TileCache,
  { context, view, zoom }: TileRequest,
  missingAddresses: TileAddress[],
): [string, Tile][] =>
  [...cache]
    .filter(
      ([, { content }]) =>
        content.zoom !== zoom &&
        isTileVisible(content, view) &&
        missingAddresses.some(({ bounds }) => intersectRectangles(bounds, content.bounds)),
    )
    .map(([key, tile]) => [key, refreshTile(context, tile)]);

/** Drops the tiles that have left the overscan area, and builds missing ones, visible ones first. */
export const updateTileCache = (
  cache: TileCache,
  request: TileRequest,
  budget: ViewBudget,
): TileCache => {
  const { view, zoom } = request;
  const addresses = listTileAddresses(view.overscanBounds, zoom);
  const [visibleAddresses, overscanAddresses] = partition(addresses, (address) =>
    isTileVisible(address, view),
  );
  const tiles = new Map<string, Tile>();
  const addTile = (address: TileAddress): void => {
    const tile = acquireTile(cache, request, address, budget);
    if (tile) tiles.set(address.key, tile);
  };
  sortByRemainingTime(visibleAddresses, request.velocity).forEach(addTile);
  for (const address of overscanAddresses) {
    if (budget.mountedViewCount < MAX_TILE_VIEW_COUNT) addTile(address);
  }

  const missingAddresses = visibleAddresses.filter(({ key }) => !tiles.has(key));
  if (missingAddresses.length === 0) return tiles;
  budget.hasBlankArea = true;
  return new Map([...listFallbackTiles(cache, request, missingAddresses), ...tiles]);
};
