import { listTracks } from './axis';
import type { GridFrame } from './gridMetrics';
import type { Point } from './rectangle';
import type { SheetLayout } from './sheetAxes';
import type { Viewport } from './viewport';

interface ScrollState {
  layout: SheetLayout;
  frame: GridFrame;
  viewport: Viewport;
  /** In sheet px per second, or null while the sheet rests. */
  velocity: Point | null;
}

/** About one tile of default cells in each frame. */
const MAX_CELLS_PER_SECOND = 1000;
/** In screen px per second: one tile in each frame, and more than a selection drag can scroll. */
const MIN_FAST_FLING_SPEED = 2400;
/** Faster than this, a picture would leave the screen about as soon as it had loaded. */
const MAX_PICTURE_SCREENS_PER_SECOND = 1;

const getScreensPerSecond = ({ frame: { size }, viewport, velocity }: ScrollState): number =>
  velocity
    ? (Math.abs(velocity.x) / size.width + Math.abs(velocity.y) / size.height) * viewport.zoom
    : 0;

export const isFastFling = ({ viewport, velocity }: ScrollState): boolean =>
  velocity !== null && Math.hypot(velocity.x, velocity.y) * viewport.zoom > MIN_FAST_FLING_SPEED;

/** True while cells pass faster than they could be read or mounted. */
export const isTooFastToRead = (state: ScrollState): boolean => {
  const { layout, frame, viewport } = state;
  const { x, y, zoom } = viewport;
  const rowCount = listTracks(layout.rows, y, y + frame.size.height / zoom).length;
  const columnCount = listTracks(layout.columns, x, x + frame.size.width / zoom).length;
  return (
    isFastFling(state) || rowCount * columnCount * getScreensPerSecond(state) > MAX_CELLS_PER_SECOND
  );
};

export const isTooFastToLoadPictures = (state: ScrollState): boolean =>
  getScreensPerSecond(state) > MAX_PICTURE_SCREENS_PER_SECOND;
