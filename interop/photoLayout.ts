import { decode } from 'jpeg-js';

import type { DisplayedPicture, DisplayedSheet } from './flatSpreadsheet';

const MAX_DISTORTION = 0.01;

/** The export rounds every row height and column width, and the errors add up. */
const MAX_OVERFLOW_PIXELS = 0.5;

export const listPhotos = (sheet: DisplayedSheet | undefined): DisplayedPicture[] =>
  sheet?.pictures.filter(({ name }) => name.startsWith('Cellshot photo')) ?? [];

/** Describes how a Keep ratio photo leaves its cell or is distorted. Empty when it does neither. */
export const listLayoutFaults = (photo: DisplayedPicture): string[] => {
  const { reference, bounds, cellBounds, imageBytes } = photo;
  const image = decode(imageBytes);
  const distortion = Math.abs(bounds.width / bounds.height / (image.width / image.height) - 1);
  const overflow = Math.max(
    cellBounds.x - bounds.x,
    cellBounds.y - bounds.y,
    bounds.x + bounds.width - (cellBounds.x + cellBounds.width),
    bounds.y + bounds.height - (cellBounds.y + cellBounds.height),
  );
  return [
    ...(overflow <= MAX_OVERFLOW_PIXELS ? [] : [`${reference} overflows by ${overflow} px`]),
    ...(distortion <= MAX_DISTORTION ? [] : [`${reference} has a distortion of ${distortion}`]),
  ];
};
