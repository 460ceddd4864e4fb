import range from 'lodash/range';
import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';

import type { Rectangle } from '../drawing';
import type { PaneView } from './panes';
import { listBandRows, listRowRuns, type RowBand } from './placeholders';
import { getBottom, inflateRectangle, intersectRectangles } from './rectangle';
import { alignToTiles, listTileAddresses, type TileAddress } from './tileGrid';

export type ScrollDirection = 'up' | 'down';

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
export const listPrefetchAddresses = (
  { paneBounds, visibleBounds: { height }, overscanBounds }: PaneView,
  zoom: number,
  direction: ScrollDirection,
): TileAddress[] => {
  // The margin keeps a rounding error from including the last row of overscan tiles.
  const tiledBounds = inflateRectangle(alignToTiles(overscanBounds, zoom), 1);
  const y = direction === 'down' ? getBottom(tiledBounds) : tiledBounds.y - height;
  const bounds = intersectRectangles({ ...overscanBounds, y, height }, paneBounds);
  const addresses = bounds ? listTileAddresses(bounds, zoom) : [];
  return direction === 'down' ? addresses : addresses.reverse();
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
