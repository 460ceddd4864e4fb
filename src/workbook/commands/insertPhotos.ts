import sortBy from 'lodash/sortBy';

import { formatCount } from '@/helpers/formatCount';

import { EMPTY_CONTENT } from '../cell';
import type { PhotoFile, PhotoSize, Size } from '../drawing';
import { getRangeSize } from '../geometry';
import type { UndoEntry } from '../history';
import { applySheetPatch, type PatchEntry, type SheetChanges } from '../patch';
import { createPhotoAnchor } from '../photoAnchor';
import { findPicturesInArea } from '../pictures';
import { createRange, getFirstCell, type Range } from '../range';
import type { Sheet, Workbook } from '../workbook';
import { updateRanges } from './cellEntries';
import { assertPhotoSize, assertSavedFileSize } from './commandLimits';
import { composeChanges } from './composeChanges';
import { addPictures, type NewPicture, removePictures } from './pictureEntries';
import { pinPhotoRows, refitPictures } from './refitPictures';
import { PHOTO_CELL_SIZES } from './resizeCells';
import { COLUMNS, createSizeEntries, ROWS, scaleLengths } from './sizeEntries';
import { createUndoEntry } from './undoEntry';

export interface PhotoInsertion {
  /** A cell or a merged area. */
  targetRange: Range;
  file: PhotoFile;
  description: string;
}

export interface InsertOptions {
  size: PhotoSize;
  /** When set, the targets that `findSmallTargets` returns grow to at least this size. */
  enlargedCellSize?: Size;
}

/** A photo is not recognizable in a cell that is narrower or lower than this many px. */
const MIN_TARGET_LENGTH = 48;

export const ENLARGED_CELL_SIZE: Size = PHOTO_CELL_SIZES[1];

export const findSmallTargets = (sheet: Sheet, targetRanges: readonly Range[]): Range[] =>
  targetRanges.filter((range) => {
    const { width, height } = getRangeSize(sheet, range);
    return Math.min(width, height) < MIN_TARGET_LENGTH;
  });

const enlargeDimension = (
  sheet: Sheet,
  areas: readonly Range[],
  side: keyof Size,
  minLength: number,
): PatchEntry<number, number>[] => {
  const dimension = side === 'width' ? COLUMNS : ROWS;
  const lengths = areas
    .filter((area) => getRangeSize(sheet, area)[side] < minLength)
    .flatMap((area) => scaleLengths(sheet, dimension, area, minLength));
  // The largest length wins where areas share a row or a column.
  const sortedLengths = sortBy(lengths, ([, length]) => length);
  return createSizeEntries(sheet, dimension, sortedLengths);
};

const createEnlargement = (
  sheet: Sheet,
  targetRanges: readonly Range[],
  { width, height }: Size,
): SheetChanges => {
  const areas = findSmallTargets(sheet, targetRanges);
  const columnWidths = enlargeDimension(sheet, areas, 'width', width);
  // An automatic row height depends on the column widths.
  const widenedSheet = applySheetPatch(sheet, { columnWidths });
  return { columnWidths, rowHeights: enlargeDimension(widenedSheet, areas, 'height', height) };
};

/** The layout that `insertPhotos` produces with `size` as its `enlargedCellSize`. */
export const enlargeTargets = (sheet: Sheet, targetRanges: readonly Range[], size: Size): Sheet =>
  applySheetPatch(sheet, createEnlargement(sheet, targetRanges, size));

const removeTargetPictures = (sheet: Sheet, targetRanges: readonly Range[]): SheetChanges => ({
  pictures: removePictures(targetRanges.flatMap((range) => findPicturesInArea(sheet, range))),
  cells: updateRanges(
    sheet,
    targetRanges.map((range) => createRange(getFirstCell(range))),
    (cell) => (cell.content.mediaPath ? { ...cell, content: EMPTY_CONTENT } : cell),
  ),
});

const createPicture = (sheet: Sheet, insertion: PhotoInsertion, size: PhotoSize): NewPicture => {
  const { contentHash, sizeBytes, pixelWidth, pixelHeight } = insertion.file;
  const photo = { size, pixelWidth, pixelHeight };
  return {
    anchor: createPhotoAnchor(sheet, insertion.targetRange, photo),
    media: { kind: 'photo', contentHash, sizeBytes },
    description: insertion.description,
    photo,
  };
};

/** Inserts a batch as one undo step. Each photo replaces the pictures that belong to its target. */
export const insertPhotos = (
  workbook: Workbook,
  sheet: Sheet,
  insertions: readonly PhotoInsertion[],
  { size, enlargedCellSize }: InsertOptions,
): UndoEntry => {
  assertPhotoSize(size);
  const targetRanges = insertions.map((insertion) => insertion.targetRange);
  const enlargement = enlargedCellSize && createEnlargement(sheet, targetRanges, enlargedCellSize);
  const changes = composeChanges(
    sheet,
    { ...removeTargetPictures(sheet, targetRanges), ...enlargement },
    (enlarged) => (enlargement ? refitPictures(sheet, enlarged) : {}),
    (enlarged) => {
      const pictures = insertions.map((insertion) => createPicture(enlarged, insertion, size));
      return pinPhotoRows(enlarged, addPictures(sheet, pictures));
    },
  );
  const label = `Insert ${formatCount(insertions.length, 'photo')}`;
  const entry = createUndoEntry(label, sheet, targetRanges, changes);
  assertSavedFileSize(workbook, entry);
  return entry;
};
