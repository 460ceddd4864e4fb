import range from 'lodash/range';

import type { Rectangle } from '../drawing';
import type { Range } from '../range';
import type { PaneScene } from './paneScene';
import {
  inflateRectangle,
  intersectRectangles,
  type Projection,
  projectRectangle,
} from './rectangle';
import { getRangeBounds } from './sheetAxes';

/** In screen px, at every zoom. */
export const OUTLINE_WIDTH = 2;

/** In sheet px. It puts an edge that comes from cutting a range outside the mounted area. */
const CUT_MARGIN = 8;

/** The frame of a view whose border is centered on the edges of `cells`, cut to what `pane` mounts. */
export const getOutlineFrame = (
  pane: PaneScene,
  cells: Range,
  projection: Projection,
): Rectangle | null => {
  const bounds = intersectRectangles(
    getRangeBounds(pane.context.layout, cells),
    inflateRectangle(pane.mountedBounds, CUT_MARGIN),
  );
  return bounds && inflateRectangle(projectRectangle(bounds, projection), OUTLINE_WIDTH / 2);
};

/** The four sides of `frame`, in strips no longer than `maxLength`. */
export const listOutlineStrips = (
  { x, y, width, height }: Rectangle,
  maxLength: number,
): Rectangle[] => [
  ...range(0, width, maxLength).flatMap((offset) => {
    const strip = {
      x: x + offset,
      width: Math.min(maxLength, width - offset),
      height: OUTLINE_WIDTH,
    };
    return [
      { ...strip, y },
      { ...strip, y: y + height - OUTLINE_WIDTH },
    ];
  }),
  ...range(0, height, maxLength).flatMap((offset) => {
    const strip = {
      y: y + offset,
      width: OUTLINE_WIDTH,
      height: Math.min(maxLength, height - offset),
    };
    return [
      { ...strip, x },
      { ...strip, x: x + width - OUTLINE_WIDTH },
    ];
  }),
];
