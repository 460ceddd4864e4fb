import uniqBy from 'lodash/uniqBy';

import type { Range } from '../range';
import { formatColumnName } from '../reference';
import { listTracks } from './axis';
import type { PaneScene } from './paneScene';
import { getRight } from './rectangle';

interface Header {
  label: string;
  start: number;
  end: number;
  isSelected: boolean;
}

export const listColumnHeaders = (
  { context, mountedBounds }: PaneScene,
  ranges: readonly Range[],
): Header[] =>
  listTracks(context.layout.columns, mountedBounds.x, getRight(mountedBounds)).map(
    ({ index, start, end }) => ({
      label: formatColumnName(index),
      start,
      end,
      isSelected: ranges.some((range) => range.firstColumn <= index && index <= range.lastColumn),
    }),
  );

export const listRowHeaders = (
  { context, tiledRows }: PaneScene,
  ranges: readonly Range[],
): Header[] => {
  const tracks = tiledRows.flatMap(({ top, bottom }) =>
    listTracks(context.layout.rows, top, bottom),
  );
  return uniqBy(tracks, 'index').map(({ index, start, end }) => ({
    label: String(index + 1),
    start,
    end,
    isSelected: ranges.some((range) => range.firstRow <= index && index <= range.lastRow),
  }));
};
