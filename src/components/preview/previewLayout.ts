import type { QueuedPhoto } from '@/stores/photoQueueEvents';
import type { PhotoSize, Rectangle, Size } from '@/workbook/drawing';
import { getPhotoBounds } from '@/workbook/photoLayout';

import { rotateSize } from '../photos/rotateSize';

/** The bounds of `photo` relative to its cell. An unprocessed photo takes the whole cell. */
export const getQueuedPhotoBounds = (
  { rendition, rotation }: QueuedPhoto,
  cellSize: Size,
  size: PhotoSize,
): Rectangle => {
  if (!rendition) return { x: 0, y: 0, ...cellSize };
  const fileSize = { width: rendition.file.pixelWidth, height: rendition.file.pixelHeight };
  const { width, height } = rotateSize(fileSize, rotation - rendition.rotation);
  return getPhotoBounds(cellSize, { size, pixelWidth: width, pixelHeight: height });
};

/** The size of the smallest rectangle that holds both the cell and its photo. */
export const getExtent = (cellSize: Size, photoBounds: Rectangle): Size => ({
  width: Math.max(cellSize.width, photoBounds.x + photoBounds.width),
  height: Math.max(cellSize.height, photoBounds.y + photoBounds.height),
});

export const scaleSize = ({ width, height }: Size, scale: number): Size => ({
  width: width * scale,
  height: height * scale,
});
