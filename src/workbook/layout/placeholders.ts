import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Rectangle } from '../drawing';
import { type Axis, listTracks, type Track } from './axis';
import { getBottom } from './rectangle';
import type { TileCache } from './tileCache';

/** In screen px. */
export const BAND_HEIGHT = 320;

/** The UI thread keeps scrolling while React renders. The fastest fling covers this in 200 ms. */
const LEADING_BAND_COUNT = 5;

/** A horizontal strip of the sheet, whose row numbers or grid lines take one or two views. */
export interface RowBand {
  rows: Axis;
  zoom: number;
  index: number;
}

/** In sheet px. */
export const getBandTop = ({ zoom, index }: RowBand): number => (index * BAND_HEIGHT) / zoom;

/** Covers `bounds` with a margin, which is wider in the direction of `velocityY`. */
export const listBandIndexes = (bounds: Rectangle, zoom: number, velocityY = 0): number[] =>
  range(
    Math.floor((bounds.y * zoom) / BAND_HEIGHT) - (velocityY < 0 ? LEADING_BAND_COUNT : 1),
    Math.ceil((getBottom(bounds) * zoom) / BAND_HEIGHT) + (velocityY > 0 ? LEADING_BAND_COUNT : 1),
  );

/** The rows that start in `band`. */
export const listBandRows = (band: RowBand): Track[] => {
  const top = getBandTop(band);
  const bottom = getBandTop({ ...band, index: band.index + 1 });
  return listTracks(band.rows, top, bottom).filter(({ start }) => start >= top);
};

export interface RowRun {
  start: number;
  rowHeight: number;
  rowNumbers: number[];
}

/** Joins adjacent `tracks` of the same height. */
export const listRowRuns = (tracks: readonly Track[]): RowRun[] => {
  const runs: RowRun[] = [];
  for (const { index, start, end } of tracks) {
    const run = runs.at(-1);
    if (run?.rowHeight === end - start) run.rowNumbers.push(index + 1);
    else runs.push({ start, rowHeight: end - start, rowNumbers: [index + 1] });
  }
  return runs;
};

/** In sheet px. */
export interface RowSpan {
  top: number;
  bottom: number;
}

/** A span for each row of `tiles`. `previousSpans` stay until they leave `mountedBounds`. */
export const updateTiledRows = (
  previousSpans: readonly RowSpan[],
  tiles: TileCache,
  { mountedBounds, paneBounds }: Record<'mountedBounds' | 'paneBounds', Rectangle>,
): RowSpan[] => {
  const tileSpans = [...tiles.values()].map(({ content: { bounds } }) => ({
    top: Math.max(bounds.y, paneBounds.y),
    bottom: Math.min(getBottom(bounds), getBottom(paneBounds)),
  }));
  const mountedSpans = previousSpans.filter(
    ({ top, bottom }) => top < getBottom(mountedBounds) && bottom > mountedBounds.y,
  );
  return sortBy(uniqBy([...tileSpans, ...mountedSpans], 'top'), 'top');
};
