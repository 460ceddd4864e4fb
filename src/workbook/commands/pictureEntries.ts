import isEqual from 'lodash/isEqual';

import type { Picture } from '../drawing';
import type { PatchEntry } from '../patch';
import { attachOrigin, getPictures } from '../pictures';
import { getCellSource, type PictureEdit, type Sheet } from '../workbook';

export type PictureEntry = PatchEntry<string, PictureEdit>;

export type NewPicture = Omit<Picture, 'id' | 'zIndex'>;

const ADDED_ID_PREFIX = 'added-';

/** Stacks `pictures` above all drawing objects. Each id derives from the unique `zIndex`. */
export const addPictures = (sheet: Sheet, pictures: readonly NewPicture[]): PictureEntry[] => {
  const cellSource = getCellSource(sheet);
  const objects = [...cellSource.pictures, ...cellSource.shapes, ...getPictures(sheet)];
  const firstZIndex = objects.reduce((next, { zIndex }) => Math.max(next, zIndex + 1), 0);
  return pictures.map((picture, index) => {
    const zIndex = firstZIndex + index;
    const id = `${ADDED_ID_PREFIX}${zIndex}`;
    return { key: id, value: { ...picture, id, zIndex } };
  });
};

export const removePictures = (pictures: readonly Picture[]): PictureEntry[] =>
  pictures.map(({ id }) => ({ key: id, value: id.startsWith(ADDED_ID_PREFIX) ? null : 'deleted' }));

/** The entry that applies `changes` to `picture`, or none when they change nothing. */
export const updatePicture = (
  sheet: Sheet,
  picture: Picture,
  changes: Partial<NewPicture>,
): PictureEntry[] =>
  isEqual(picture, { ...picture, ...changes })
    ? []
    : [{ key: picture.id, value: { ...attachOrigin(sheet, picture), ...changes } }];
