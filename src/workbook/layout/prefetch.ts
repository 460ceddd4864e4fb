import range from 'lodash/range';
import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';

import type { Rectangle } from '../drawing';
import { listBandRows, listRowRuns, type RowBand } from './placeholders';
import { getBottom, inflateRectangle, intersectRectangles } from './rectangle';
import type { Tile } from './tile';
import { acquireTile, type TileCache, type TileRequest, type ViewBudget } from './tileCache';
import { alignToTiles, listTileAddresses, type TileAddress } from './tileGrid';

export type ScrollDirection = 'up' | 'down';

export interface PrefetchRequest extends TileRequest {
  direction: ScrollDirection;
  /** While false, prefetched tiles stay mounted but no further one is built. */
  canPrefetch: boolean;
}

/** No tile is prefetched once the tiles of all panes have this many views. */
const MAX_PREFETCH_VIEW_COUNT = 900;
/** In sheet px. It keeps a rounding error from including the last row of overscan tiles. */
const ROUNDING_MARGIN = 1;
/** The distance of the fastest fling, plus the bands that lead it. */
const PREFETCH_BAND_COUNT = 20;
/** Each run of equal row heights is a view, so a band with more runs than this is not prefetched. */
const MAX_BAND_RUN_COUNT = 6;

/** The direction in which the mounted area last moved, or down once it has reached the top. */
export const predictDirection = (
  previous: { mountedBounds: Rectangle; direction: ScrollDirection } | undefined,
  mountedBounds: Rectangle,
  paneBounds: Rectangle,
): ScrollDirection => {
  if (!previous || mountedBounds.y <= paneBounds.y) return 'down';
  if (mountedBounds.y === previous.mountedBounds.y) return previous.direction;
  return mountedBounds.y > previous.mountedBounds.y ? 'down' : 'up';
};

/** The tiles of the screenful beyond the overscan area in `direction`, nearest first. */
const listPrefetchAddresses = ({ view, zoom, direction }: PrefetchRequest): TileAddress[] => {
  const { paneBounds, overscanBounds } = view;
  const { height } = view.visibleBounds;
  const tiledBounds = inflateRectangle(alignToTiles(overscanBounds, zoom), ROUNDING_MARGIN);
  const y = direction === 'down' ? getBottom(tiledBounds) : tiledBounds.y - height;
  const bounds = intersectRectangles({ ...overscanBounds, y, height }, paneBounds);
  const addresses = bounds ? listTileAddresses(bounds, zoom) : [];
  return direction === 'down' ? addresses : addresses.reverse();
};

/** Call this after `updateTileCache` has run for every pane, so that it uses only what `budget` has left. */
export const prefetchTiles = (
  cache: TileCache,
  request: PrefetchRequest,
  budget: ViewBudget,
): TileCache => {
  const addresses = listPrefetchAddresses(request).filter(
    ({ key }) => request.canPrefetch || cache.has(key),
  );
  const tiles = new Map<string, Tile>();
  for (const address of addresses) {
    if (budget.mountedViewCount >= MAX_PREFETCH_VIEW_COUNT) break;
    const tile = acquireTile(cache, request, address, budget);
    if (tile) tiles.set(address.key, tile);
  }
  return tiles;
};

/** Extends the consecutive `indexes` in `direction`. */
export const addPrefetchBands = (
  indexes: readonly number[],
  { rows, zoom }: Omit<RowBand, 'index'>,
  direction: ScrollDirection,
): number[] => {
  const hasFewRuns = (index: number): boolean =>
    listRowRuns(listBandRows({ rows, zoom, index })).length <= MAX_BAND_RUN_COUNT;
  const start = Math.min(...indexes);
  const end = Math.max(...indexes) + 1;
  return direction === 'down'
    ? [...indexes, ...takeWhile(range(end, end + PREFETCH_BAND_COUNT), hasFewRuns)]
    : [...takeRightWhile(range(start - PREFETCH_BAND_COUNT, start), hasFewRuns), ...indexes];
};
