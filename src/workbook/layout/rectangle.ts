import type { Rectangle } from '../drawing';

export interface Point {
  x: number;
  y: number;
}

export const getRight = ({ x, width }: Rectangle): number => x + width;

export const getBottom = ({ y, height }: Rectangle): number => y + height;

export const createRectangle = (topLeft: Point, bottomRight: Point): Rectangle => ({
  x: topLeft.x,
  y: topLeft.y,
  width: bottomRight.x - topLeft.x,
  height: bottomRight.y - topLeft.y,
});

/** Returns null when the rectangles share no area. */
export const intersectRectangles = (first: Rectangle, second: Rectangle): Rectangle | null => {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(getRight(first), getRight(second)) - x;
  const height = Math.min(getBottom(first), getBottom(second)) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
};

export const inflateRectangle = (
  { x, y, width, height }: Rectangle,
  marginX: number,
  marginY = marginX,
): Rectangle => ({
  x: x - marginX,
  y: y - marginY,
  width: width + 2 * marginX,
  height: height + 2 * marginY,
});

/** Maps sheet px to the px of a view whose top-left corner shows the sheet point `x`, `y`. */
export interface Projection extends Point {
  zoom: number;
}

export const projectRectangle = (rectangle: Rectangle, { x, y, zoom }: Projection): Rectangle => ({
  x: (rectangle.x - x) * zoom,
  y: (rectangle.y - y) * zoom,
  width: rectangle.width * zoom,
  height: rectangle.height * zoom,
});
