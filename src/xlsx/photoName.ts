import type { PhotoProperties, PhotoSize } from '@/workbook/drawing';

const SIZE = '([1-9]\\d{0,4})x([1-9]\\d{0,4})';
const PHOTO_NAME_PATTERN = new RegExp(
  `^Cellshot photo \\d+ \\(v1, ${SIZE}, (?:(fill|ratio|original)|custom ${SIZE})\\)`,
);

/**
 * Returns a picture name such as `Cellshot photo 3 (v1, 1600x1200, ratio)`. The name is where the
 * properties are stored because spreadsheet programs keep it when they save. `shapeId` makes it
 * unique, and `v1` is the version of this format.
 */
export const formatPhotoName = (photo: PhotoProperties, shapeId: number): string => {
  const { size, pixelWidth, pixelHeight } = photo;
  const sizeText =
    size.sizeMode === 'custom' ? `custom ${size.customWidth}x${size.customHeight}` : size.sizeMode;
  return `Cellshot photo ${shapeId} (v1, ${pixelWidth}x${pixelHeight}, ${sizeText})`;
};

/** Returns undefined for the name of a picture that another program inserted. */
export const parsePhotoName = (name: string): PhotoProperties | undefined => {
  const match = PHOTO_NAME_PATTERN.exec(name);
  if (!match) return undefined;
  const [, pixelWidth, pixelHeight, sizeMode, width, height] = match;
  const size: PhotoSize =
    sizeMode === 'fill' || sizeMode === 'ratio' || sizeMode === 'original'
      ? { sizeMode }
      : { sizeMode: 'custom', customWidth: Number(width), customHeight: Number(height) };
  return { size, pixelWidth: Number(pixelWidth), pixelHeight: Number(pixelHeight) };
};
