import type { Picture } from '@/workbook/drawing';

export interface GalleryService {
  /** Returns temporary URIs in the order picked. A fallback picker may ignore `maxCount`. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Returns the result of a pick during which Android killed the app. */
  getPendingPhotos: () => Promise<string[]>;
}

export const ROTATIONS = [0, 90, 180, 270] as const;

/** Clockwise degrees. */
export type Rotation = (typeof ROTATIONS)[number];

/** `degrees` is a multiple of 90, and is negative for a counterclockwise turn. */
export const addRotation = (rotation: Rotation, degrees: number): Rotation =>
  ROTATIONS.at(((rotation + degrees) / 90) % ROTATIONS.length) ?? 0;

/** Applied in this order: EXIF orientation, crop, flips, rotation. */
export interface RenderOptions extends Pick<
  Picture,
  'crop' | 'isFlippedHorizontally' | 'isFlippedVertically'
> {
  /** The longest allowed side in px. A smaller image is not enlarged. */
  maxSide: number;
  rotation: Rotation;
  /** A PNG keeps transparent pixels; in a JPEG they are white. */
  format: 'jpeg' | 'png';
}

export interface RenderedImage {
  temporaryUri: string;
  pixelWidth: number;
  pixelHeight: number;
}

export interface ImageService {
  /** Writes an upright image without metadata. Rejects when `sourceUri` cannot be decoded. */
  renderImage: (sourceUri: string, options: RenderOptions) => Promise<RenderedImage>;
}

/** From 0 to 1. */
export const JPEG_QUALITY = 0.8;
