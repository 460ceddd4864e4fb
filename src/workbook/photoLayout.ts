import type { PhotoProperties, Rectangle, Size } from './drawing';

/** The bounds in px of a Custom width or height. */
export const MIN_CUSTOM_LENGTH = 10;
export const MAX_CUSTOM_LENGTH = 4000;

export const isValidCustomLength = (length: number): boolean =>
  Number.isInteger(length) && length >= MIN_CUSTOM_LENGTH && length <= MAX_CUSTOM_LENGTH;

const centerInCell = (cellSize: Size, { pixelWidth, pixelHeight }: PhotoProperties): Rectangle => {
  const width = Math.min(cellSize.width, (cellSize.height * pixelWidth) / pixelHeight);
  const height = Math.min(cellSize.height, (cellSize.width * pixelHeight) / pixelWidth);
  return { x: (cellSize.width - width) / 2, y: (cellSize.height - height) / 2, width, height };
};

/** The bounds of `photo`, relative to the top-left corner of its cell or merged area. */
export const getPhotoBounds = (cellSize: Size, photo: PhotoProperties): Rectangle => {
  const { size } = photo;
  switch (size.sizeMode) {
    case 'fill':
      return { x: 0, y: 0, width: cellSize.width, height: cellSize.height };
    case 'ratio':
      return centerInCell(cellSize, photo);
    case 'original':
      return { x: 0, y: 0, width: photo.pixelWidth, height: photo.pixelHeight };
    case 'custom':
      return { x: 0, y: 0, width: size.customWidth, height: size.customHeight };
  }
};
