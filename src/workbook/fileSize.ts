import sum from 'lodash/sum';

import type { Picture } from './drawing';
import { getPictures } from './pictures';
import { isSheetLoaded, type Sheet, type Workbook } from './workbook';

const listKnownPictures = (sheet: Sheet): readonly Picture[] =>
  isSheetLoaded(sheet)
    ? getPictures(sheet)
    : [...sheet.overlay.pictures.values()].filter((edit) => edit !== 'deleted');

/** The number of pictures that Cellshot inserted. An unloaded sheet reports only unsaved edits. */
export const countPhotos = (sheet: Sheet): number =>
  listKnownPictures(sheet).filter((picture) => picture.photo).length;

const listMediaPaths = (pictures: readonly Picture[]): string[] =>
  pictures.flatMap(({ media }) => (media.kind === 'package' ? [media.mediaPath] : []));

/**
 * The expected size in bytes of the saved file: the original, plus each distinct new photo, minus
 * the media that the loaded sheets no longer use. It loads no sheet.
 */
export const estimateFileSize = ({ source, sheets }: Workbook): number => {
  const originalPictures = source.sheets.flatMap(({ cellSource }) => cellSource?.pictures ?? []);
  const unusedMediaPaths = new Set(listMediaPaths(originalPictures));
  const photoSizes = new Map<string, number>();
  for (const { media } of sheets.flatMap(listKnownPictures)) {
    if (media.kind === 'photo') photoSizes.set(media.contentHash, media.sizeBytes);
    else unusedMediaPaths.delete(media.mediaPath);
  }
  const unusedSizes = [...unusedMediaPaths].map((mediaPath) => source.getMediaSize(mediaPath));
  return source.sizeBytes + sum([...photoSizes.values()]) - sum(unusedSizes);
};
