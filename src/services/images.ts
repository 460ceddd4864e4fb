export interface GalleryService {
  /** Returns temporary URIs in the order picked. A fallback picker may ignore `maxCount`. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Returns the result of a pick during which Android killed the app. */
  getPendingPhotos: () => Promise<string[]>;
}

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export interface RenderOptions {
  /** The longest allowed side in px. A smaller image is not enlarged. */
  maxSide: number;
  /** Applied after the image's EXIF orientation. */
  rotation: Rotation;
}

export interface RenderedImage {
  temporaryUri: string;
  pixelWidth: number;
  pixelHeight: number;
}

export interface ImageService {
  /** Writes an upright JPEG without metadata. Rejects when `sourceUri` cannot be decoded. */
  renderJpeg: (sourceUri: string, options: RenderOptions) => Promise<RenderedImage>;
}
