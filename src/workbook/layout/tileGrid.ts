import range from 'lodash/range';

import type { Rectangle, Size } from '../drawing';
import { createRectangle, getBottom, getRight, type Point } from './rectangle';

/** A fixed rectangle of the sheet at one zoom. Tiles are mounted and unmounted whole. */
export interface TileAddress {
  key: string;
  zoom: number;
  bounds: Rectangle;
}

/** A tile has about 18 default cells at 100% zoom or less, and fewer above it. */
const MAX_VIEW_SIZE: Size = { width: 192, height: 120 };
/** A multiple of 8 px is a whole number of device pixels at the usual screen densities. */
const VIEW_SIZE_STEP = 8;

/** In sheet px. */
const getTileSize = (zoom: number): Size => {
  const getLength = (maxViewLength: number): number =>
    (Math.round((maxViewLength * Math.min(zoom, 1)) / VIEW_SIZE_STEP) * VIEW_SIZE_STEP) / zoom;
  return { width: getLength(MAX_VIEW_SIZE.width), height: getLength(MAX_VIEW_SIZE.height) };
};

const formatTileKey = (zoom: number, rowIndex: number, columnIndex: number): string =>
  `${zoom}:${rowIndex}:${columnIndex}`;

export const getTileKeyAtPoint = ({ x, y }: Point, zoom: number): string => {
  const { width, height } = getTileSize(zoom);
  return formatTileKey(zoom, Math.floor(y / height), Math.floor(x / width));
};

/** Grows `bounds` to whole tiles. */
export const alignToTiles = (bounds: Rectangle, zoom: number): Rectangle => {
  const { width, height } = getTileSize(zoom);
  return createRectangle(
    { x: Math.floor(bounds.x / width) * width, y: Math.floor(bounds.y / height) * height },
    {
      x: Math.ceil(getRight(bounds) / width) * width,
      y: Math.ceil(getBottom(bounds) / height) * height,
    },
  );
};

/** The tiles that overlap `bounds`, in row-major order. */
export const listTileAddresses = (bounds: Rectangle, zoom: number): TileAddress[] => {
  const { width, height } = getTileSize(zoom);
  const rowIndexes = range(Math.floor(bounds.y / height), Math.ceil(getBottom(bounds) / height), 1);
  const columnIndexes = range(Math.floor(bounds.x / width), Math.ceil(getRight(bounds) / width), 1);
  return rowIndexes.flatMap((rowIndex) =>
    columnIndexes.map((columnIndex) => ({
      key: formatTileKey(zoom, rowIndex, columnIndex),
      zoom,
      bounds: { x: columnIndex * width, y: rowIndex * height, width, height },
    })),
  );
};
