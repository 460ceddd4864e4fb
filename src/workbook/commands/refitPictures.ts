import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';

import { getAnchorSize, getAnchorStart, shiftMarker } from '../anchors';
import type { Anchor, PhotoProperties, Picture } from '../drawing';
import { getRangeSize, getRowHeight } from '../geometry';
import { getCellArea } from '../merges';
import type { SheetChanges } from '../patch';
import { createPhotoAnchor } from '../photoAnchor';
import { getPictures } from '../pictures';
import { getFirstCell, isSameRange } from '../range';
import { convertPixelsToPoints } from '../units';
import { getCellSource, type Sheet } from '../workbook';
import { composeChanges } from './composeChanges';
import { type PictureEntry, updatePicture } from './pictureEntries';

const hasCustomHeight = (sheet: Sheet, row: number): boolean =>
  sheet.overlay.rowHeights.has(row) ||
  getCellSource(sheet).rowProperties.get(row)?.isCustomHeight === true;

/**
 * Completes `pictures` with a custom height for each row that holds a Keep ratio photo on a two-cell
 * anchor, which a program that computed another automatic height would distort.
 */
export const pinPhotoRows = (sheet: Sheet, pictures: PictureEntry[]): SheetChanges => {
  const rows = new Set<number>();
  for (const { value } of pictures) {
    if (!value || value === 'deleted' || value.anchor.kind !== 'twoCell') continue;
    if (value.photo?.size.sizeMode === 'ratio') rows.add(value.anchor.from.row);
  }
  const rowHeights = [...rows]
    .filter((row) => !hasCustomHeight(sheet, row))
    .map((row) => ({ key: row, value: convertPixelsToPoints(getRowHeight(sheet, row)) }));
  return { pictures, rowHeights };
};

const refitPhoto = (
  before: Sheet,
  after: Sheet,
  anchor: Anchor,
  photo: PhotoProperties,
): Anchor => {
  const previousArea = getCellArea(before, getAnchorStart(before, anchor));
  const area = getCellArea(after, getFirstCell(previousArea));
  const { width, height } = getRangeSize(after, area);
  if (width === 0 || height === 0) return anchor;
  const previousSize = getRangeSize(before, previousArea);
  const isResized = width !== previousSize.width || height !== previousSize.height;
  const followsCellSize = photo.size.sizeMode === 'fill' || photo.size.sizeMode === 'ratio';
  const needsRefit = !isSameRange(area, previousArea) || (isResized && followsCellSize);
  return needsRefit ? createPhotoAnchor(after, area, photo) : anchor;
};

/** Moves the end marker of a picture that must not size with its cells, so it is not stretched. */
const preserveSize = (before: Sheet, after: Sheet, anchor: Anchor): Anchor => {
  if (anchor.kind !== 'twoCell' || anchor.editAs === 'twoCell') return anchor;
  const size = getAnchorSize(before, anchor);
  if (isEqual(size, getAnchorSize(after, anchor))) return anchor;
  return { ...anchor, to: shiftMarker(after, anchor.from, { x: size.width, y: size.height }) };
};

/** Adapts `pictures` to the sizes and merges by which `after` differs from `before`. */
export const refitPictures = (
  before: Sheet,
  after: Sheet,
  pictures: readonly Picture[] = getPictures(after),
): SheetChanges => {
  const entries = pictures.flatMap((picture) => {
    if (picture.groupBounds) return [];
    const anchor = picture.photo
      ? refitPhoto(before, after, picture.anchor, picture.photo)
      : preserveSize(before, after, picture.anchor);
    return anchor === picture.anchor ? [] : updatePicture(after, picture, { anchor });
  });
  return pinPhotoRows(after, entries);
};

/** Extends cell `changes` with a refit of the photos in the rows whose automatic height they alter. */
export const refitAutomaticRows = (sheet: Sheet, changes: SheetChanges): SheetChanges => {
  const editedRows = new Set(changes.cells?.map((cell) => cell.row));
  const rows = sortBy([...editedRows].filter((row) => !hasCustomHeight(sheet, row)));
  const isAffected = ({ anchor, photo }: Picture): boolean => {
    if (anchor.kind !== 'oneCell' || photo?.size.sizeMode !== 'ratio') return false;
    const { firstRow, lastRow } = getCellArea(sheet, anchor.from);
    return (rows[sortedIndex(rows, firstRow)] ?? Infinity) <= lastRow;
  };
  if (rows.length === 0 || !getPictures(sheet).some(isAffected)) return changes;
  return composeChanges(sheet, changes, (edited) =>
    refitPictures(sheet, edited, getPictures(edited).filter(isAffected)),
  );
};
