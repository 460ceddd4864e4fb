import clamp from 'lodash/clamp';
import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';

/** The px offsets of all rows or all columns, as prefix sums over the non-default sizes. */
export interface Axis {
  count: number;
  defaultSize: number;
  /** The offset of index 0. It absorbs size changes before the viewport: see `resizeAxis`. */
  origin: number;
  /** Ascending. `sizes` and `ends` are parallel to it. */
  indexes: readonly number[];
  sizes: readonly number[];
  /** The distance from `origin` to the end of each listed index. */
  ends: readonly number[];
}

type AxisSizes = Pick<Axis, 'count' | 'defaultSize' | 'indexes' | 'sizes'>;

/** A power of two, so that sums of rounded sizes are exact and an offset maps back to its index. */
const STEPS_PER_PIXEL = 64;

export const roundSize = (size: number): number =>
  Math.round(size * STEPS_PER_PIXEL) / STEPS_PER_PIXEL;

/** Every size must come from `roundSize`, and `defaultSize` must be positive. */
export const createAxis = ({ count, defaultSize, indexes, sizes }: AxisSizes): Axis => {
  let excess = 0;
  const ends = indexes.map((index, entryIndex) => {
    excess += (sizes[entryIndex] ?? defaultSize) - defaultSize;
    return (index + 1) * defaultSize + excess;
  });
  return { count, defaultSize, indexes, sizes, ends, origin: 0 };
};

/** The first index after the first `entryCount` entries, and its offset. */
const getRunStart = (axis: Axis, entryCount: number): { index: number; offset: number } => ({
  index: (axis.indexes[entryCount - 1] ?? -1) + 1,
  offset: axis.origin + (axis.ends[entryCount - 1] ?? 0),
});

/** The offset of the leading edge of `index`. `axis.count` gives the end of the axis. */
export const getOffset = (axis: Axis, index: number): number => {
  const runStart = getRunStart(axis, sortedIndex(axis.indexes, index));
  return runStart.offset + (index - runStart.index) * axis.defaultSize;
};

export const getSize = (axis: Axis, index: number): number =>
  getOffset(axis, index + 1) - getOffset(axis, index);

/** The visible index at `offset`, or the nearest one when `offset` is outside the axis. */
export const findIndex = (axis: Axis, offset: number): number => {
  const lastOffset = getOffset(axis, axis.count) - 1 / STEPS_PER_PIXEL;
  const boundedOffset = clamp(offset, axis.origin, lastOffset);
  const entryCount = sortedLastIndex(axis.ends, boundedOffset - axis.origin);
  const runStart = getRunStart(axis, entryCount);
  const index = runStart.index + Math.floor((boundedOffset - runStart.offset) / axis.defaultSize);
  return Math.min(index, axis.indexes[entryCount] ?? axis.count - 1);
};

/** The first visible index after `index`, or the last visible index of the axis. */
export const findNextIndex = (axis: Axis, index: number): number =>
  findIndex(axis, getOffset(axis, index + 1));

/** The last visible index before `index`, or the first visible index of the axis. */
export const findPreviousIndex = (axis: Axis, index: number): number =>
  findIndex(axis, getOffset(axis, index) - 1 / STEPS_PER_PIXEL);

/** A visible row or column. */
export interface Track {
  index: number;
  start: number;
  end: number;
}

const findTrack = (axis: Axis, offset: number): Track => {
  const index = findIndex(axis, offset);
  return { index, start: getOffset(axis, index), end: getOffset(axis, index + 1) };
};

/** Searches only when the next index is hidden. */
const findNextTrack = (axis: Axis, { index, end: start }: Track): Track => {
  const end = getOffset(axis, index + 2);
  return end > start ? { index: index + 1, start, end } : findTrack(axis, start);
};

/** The visible rows or columns that overlap the offsets from `start` up to `end`. */
export const listTracks = (axis: Axis, start: number, end: number): Track[] => {
  const boundedEnd = Math.min(end, getOffset(axis, axis.count));
  if (Math.max(start, axis.origin) >= boundedEnd) return [];
  let track = findTrack(axis, start);
  const tracks = [track];
  while (track.end < boundedEnd) {
    track = findNextTrack(axis, track);
    tracks.push(track);
  }
  return tracks;
};

/** Applies `sizesByIndex` without moving `fixedIndex`. */
export const resizeAxis = (
  axis: Axis,
  sizesByIndex: ReadonlyMap<number, number>,
  fixedIndex: number,
): Axis => {
  const indexes = axis.indexes.slice();
  const sizes = axis.sizes.slice();
  sizesByIndex.forEach((size, index) => {
    const entryIndex = sortedIndex(indexes, index);
    const replacedCount = indexes[entryIndex] === index ? 1 : 0;
    indexes.splice(entryIndex, replacedCount, index);
    sizes.splice(entryIndex, replacedCount, size);
  });
  const resizedAxis = createAxis({ ...axis, indexes, sizes });
  return {
    ...resizedAxis,
    origin: getOffset(axis, fixedIndex) - getOffset(resizedAxis, fixedIndex),
  };
};
