import { getAnchorSize, getAnchorStart } from '../anchors';
import type { Anchor, PhotoFile, PhotoProperties, Picture } from '../drawing';
import type { UndoEntry } from '../history';
import { getCellArea } from '../merges';
import { createPhotoAnchor } from '../photoAnchor';
import { findPicture, getPictureArea } from '../pictures';
import type { Range } from '../range';
import type { Sheet, Workbook } from '../workbook';
import { CommandError } from './CommandError';
import { assertPhotoSize, assertSavedFileSize } from './commandLimits';
import { removePictures, updatePicture } from './pictureEntries';
import { pinPhotoRows } from './refitPictures';
import { createUndoEntry } from './undoEntry';

/** `area` is the picture's cell, or else the cell of its top-left corner. */
const getEditablePicture = (sheet: Sheet, pictureId: string): { picture: Picture; area: Range } => {
  const picture = findPicture(sheet, pictureId);
  if (!picture) throw new Error(`pictureId ${pictureId} is not in sheet ${sheet.id}`);
  if (picture.groupBounds) {
    throw new CommandError('groupedPicture', `picture ${pictureId} is a member of a group`);
  }
  const area =
    getPictureArea(sheet, picture) ?? getCellArea(sheet, getAnchorStart(sheet, picture.anchor));
  return { picture, area };
};

/** Keeps the top-left corner and the longer side of `anchor`, with the aspect ratio of `file`. */
const reshapeAnchor = (sheet: Sheet, anchor: Anchor, file: PhotoFile): Anchor => {
  const { width, height } = getAnchorSize(sheet, anchor);
  const scale = Math.max(width, height) / Math.max(file.pixelWidth, file.pixelHeight);
  const size = { width: file.pixelWidth * scale, height: file.pixelHeight * scale };
  return { kind: 'oneCell', from: getAnchorStart(sheet, anchor), size };
};

/**
 * Shows `file`, such as a rotated image, in place of a picture's media, without its crop or transform.
 * Another program's picture is fitted into its cell, or keeps its position if it belongs to none.
 */
export const replacePictureMedia = (
  workbook: Workbook,
  sheet: Sheet,
  pictureId: string,
  file: PhotoFile,
): UndoEntry => {
  const { picture, area } = getEditablePicture(sheet, pictureId);
  const { contentHash, sizeBytes, pixelWidth, pixelHeight } = file;
  const photo = { size: picture.photo?.size ?? { sizeMode: 'ratio' }, pixelWidth, pixelHeight };
  const value: Picture = {
    id: pictureId,
    zIndex: picture.zIndex,
    description: picture.description,
    media: { kind: 'photo', contentHash, sizeBytes },
    anchor: getPictureArea(sheet, picture)
      ? createPhotoAnchor(sheet, area, photo)
      : reshapeAnchor(sheet, picture.anchor, file),
    ...(picture.photo && { photo }),
  };
  const changes = pinPhotoRows(sheet, [{ key: pictureId, value }]);
  const entry = createUndoEntry('Change photo', sheet, [area], changes);
  assertSavedFileSize(workbook, entry);
  return entry;
};

/** The part of another program's image that its crop shows, in the orientation that it is drawn. */
const getDisplayedPhoto = (
  { crop, rotation = 0 }: Picture,
  { size, pixelWidth, pixelHeight }: PhotoProperties,
): PhotoProperties => {
  const width = Math.ceil(pixelWidth * (crop ? 1 - crop.left - crop.right : 1));
  const height = Math.ceil(pixelHeight * (crop ? 1 - crop.top - crop.bottom : 1));
  const isQuarterTurn = Math.round(rotation / 90) % 2 !== 0;
  return isQuarterTurn
    ? { size, pixelWidth: height, pixelHeight: width }
    : { size, pixelWidth: width, pixelHeight: height };
};

/**
 * Gives a picture the size mode of `requested`. Its pixel size, that of the whole media, is used
 * only for another program's picture, which from then on counts as a Cellshot photo.
 */
export const resizePicture = (
  sheet: Sheet,
  pictureId: string,
  requested: PhotoProperties,
): UndoEntry => {
  assertPhotoSize(requested.size);
  const { picture, area } = getEditablePicture(sheet, pictureId);
  const photo = picture.photo
    ? { ...picture.photo, size: requested.size }
    : getDisplayedPhoto(picture, requested);
  const anchor = createPhotoAnchor(sheet, area, photo);
  const changes = pinPhotoRows(sheet, updatePicture(sheet, picture, { anchor, photo }));
  return createUndoEntry('Change photo size', sheet, [area], changes);
};

export const deletePicture = (sheet: Sheet, pictureId: string): UndoEntry => {
  const { picture, area } = getEditablePicture(sheet, pictureId);
  return createUndoEntry('Delete photo', sheet, [area], { pictures: removePictures([picture]) });
};
