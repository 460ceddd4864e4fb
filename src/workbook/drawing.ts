/** Lengths are in px at 96 dpi and 100% zoom. */
export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** A point given as a cell and px offsets from that cell's top-left corner. */
export interface AnchorMarker {
  row: number;
  column: number;
  rowOffset: number;
  columnOffset: number;
}

export type Anchor =
  | {
      kind: 'twoCell';
      from: AnchorMarker;
      to: AnchorMarker;
      editAs: 'twoCell' | 'oneCell' | 'absolute';
    }
  | { kind: 'oneCell'; from: AnchorMarker; size: Size }
  | { kind: 'absolute'; bounds: Rectangle };

/** A processed JPEG in the app's storage, named by the hash of its bytes. */
export interface PhotoFile {
  contentHash: string;
  sizeBytes: number;
  pixelWidth: number;
  pixelHeight: number;
}

export type MediaReference =
  | { kind: 'photo'; contentHash: string; sizeBytes: number }
  | { kind: 'package'; mediaPath: string };

export type PhotoSize =
  | { sizeMode: 'fill' | 'ratio' | 'original' }
  | { sizeMode: 'custom'; customWidth: number; customHeight: number };

export type SizeMode = PhotoSize['sizeMode'];

/** What Cellshot knows of a picture that it inserted. The file stores it in the picture's name. */
export interface PhotoProperties {
  size: PhotoSize;
  pixelWidth: number;
  pixelHeight: number;
}

/** The fraction of the image that is cut from each side. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface DrawingObject {
  /** Unique within its sheet. */
  id: string;
  anchor: Anchor;
  /** Stacking order: a higher value is drawn later. */
  zIndex: number;
  /** For a member of a group, its bounds as fractions of `anchor`. Such an object is read-only. */
  groupBounds?: Rectangle;
}

export interface Picture extends DrawingObject {
  media: MediaReference;
  description: string;
  /** Absent for a picture that another program inserted. */
  photo?: PhotoProperties;
  /** Clockwise degrees from `a:xfrm`. Cellshot rotates pixels, so its own pictures have none. */
  rotation?: number;
  isFlippedHorizontally?: boolean;
  isFlippedVertically?: boolean;
  crop?: Crop;
  /** The picture of the original file whose XML is reused when this one is moved or pasted. */
  origin?: { sourceId: string; pictureId: string };
}

type PictureTransform = Pick<
  Picture,
  'crop' | 'rotation' | 'isFlippedHorizontally' | 'isFlippedVertically'
>;

export const hasTransform = (picture: PictureTransform): boolean => {
  const { crop, rotation, isFlippedHorizontally, isFlippedVertically } = picture;
  return [crop, rotation, isFlippedHorizontally, isFlippedVertically].some(Boolean);
};

/** A drawing object that the grid shows as a labeled outline. */
export interface Shape extends DrawingObject {
  kind: 'chart' | 'shape' | 'unsupportedPicture';
  name: string;
  text: string;
}
