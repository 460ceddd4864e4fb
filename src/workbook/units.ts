const PIXELS_PER_POINT = 96 / 72;

export const MAX_ROW_HEIGHT_POINTS = 409;

export const convertPointsToPixels = (points: number): number => points * PIXELS_PER_POINT;

export const convertPixelsToPoints = (pixels: number): number => (pixels * 72) / 96;

/** Converts a `width` attribute, which includes the cell padding (ECMA-376 part 1, 18.3.1.13). */
export const convertColumnWidthToPixels = (width: number, maxDigitWidth: number): number =>
  Math.trunc(((256 * width + Math.trunc(128 / maxDigitWidth)) / 256) * maxDigitWidth);

export const convertPixelsToColumnWidth = (pixels: number, maxDigitWidth: number): number =>
  Math.trunc((pixels * 256) / maxDigitWidth) / 256;
