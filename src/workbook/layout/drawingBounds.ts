import { memoizeByIdentity } from '@/helpers/memoizeByIdentity';

import type { Anchor, Crop, Picture, Rectangle, Shape, Size } from '../drawing';
import { getSize } from './axis';
import { createRectangle, intersectRectangles } from './rectangle';
import { getMarkerPoint, type SheetAxes } from './sheetAxes';

interface PositionedDrawing<Drawing> {
  drawing: Drawing;
  /** In sheet px. */
  bounds: Rectangle;
}

/** A file can crop a picture to nothing. */
const MIN_VISIBLE_FRACTION = 0.01;

const getAnchorBounds = (axes: SheetAxes, anchor: Anchor): Rectangle => {
  if (anchor.kind === 'absolute') {
    const { x, y } = anchor.bounds;
    return { ...anchor.bounds, x: axes.columns.origin + x, y: axes.rows.origin + y };
  }
  const topLeft = getMarkerPoint(axes, anchor.from);
  const { width, height } =
    anchor.kind === 'oneCell'
      ? anchor.size
      : createRectangle(topLeft, getMarkerPoint(axes, anchor.to));
  // A straight line has no area but must show, unlike a drawing that hidden cells have collapsed.
  const isCellVisible =
    getSize(axes.rows, anchor.from.row) * getSize(axes.columns, anchor.from.column) > 0;
  const minLength = isCellVisible ? 1 : 0;
  return { ...topLeft, width: Math.max(width, minLength), height: Math.max(height, minLength) };
};

const getDrawingBounds = (axes: SheetAxes, { anchor, groupBounds }: Picture | Shape): Rectangle => {
  const bounds = getAnchorBounds(axes, anchor);
  if (!groupBounds) return bounds;
  return {
    x: bounds.x + groupBounds.x * bounds.width,
    y: bounds.y + groupBounds.y * bounds.height,
    width: groupBounds.width * bounds.width,
    height: groupBounds.height * bounds.height,
  };
};

const getCachedBounds = memoizeByIdentity(getDrawingBounds);

/** The members of `drawings` that overlap `area`, in their given order. */
export const findDrawingsInBounds = <Drawing extends Picture | Shape>(
  axes: SheetAxes,
  drawings: readonly Drawing[],
  area: Rectangle,
): PositionedDrawing<Drawing>[] =>
  drawings
    .filter((drawing) => intersectRectangles(getCachedBounds(axes, drawing), area))
    .map((drawing) => ({ drawing, bounds: getCachedBounds(axes, drawing) }));

/** Excel anchors a picture that is nearer to sideways than to upright by its box after a quarter turn. */
export const getUnrotatedSize = ({ width, height }: Size, rotation = 0): Size =>
  Math.round(rotation / 90) % 2 === 0 ? { width, height } : { width: height, height: width };

/** The bounds of the whole image, relative to the box of `size` that shows its cropped part. */
export const getUncroppedBounds = (size: Size, crop: Crop): Rectangle => {
  const width = size.width / Math.max(1 - crop.left - crop.right, MIN_VISIBLE_FRACTION);
  const height = size.height / Math.max(1 - crop.top - crop.bottom, MIN_VISIBLE_FRACTION);
  return { x: -crop.left * width, y: -crop.top * height, width, height };
};
