import sortedIndex from 'lodash/sortedIndex';

import { memoizeByIdentity } from '@/helpers/memoizeByIdentity';
import { memoizeWeakly } from '@/helpers/memoizeWeakly';

import {
  getAnchorRange,
  getAnchorSize,
  getAnchorStart,
  getMarkerOffset,
  shiftMarker,
} from './anchors';
import type { Anchor, Picture } from './drawing';
import { getRangeSize } from './geometry';
import { getCellArea } from './merges';
import { compareRanges, containsCell, containsRange, getFirstCell, type Range } from './range';
import type { CellSource } from './source';
import { getCellSource, type Overlay, type Sheet } from './workbook';

interface PictureIndex {
  /** The pictures that belong to a cell, in row-major order of their areas. */
  entries: { picture: Picture; area: Range }[];
  /** The first row of each entry's area. */
  firstRows: number[];
  /** The editable pictures that belong to no cell, such as a logo. */
  unownedPictures: Picture[];
}

const applyPictureEdits = memoizeByIdentity(
  (cellSource: CellSource, edits: Overlay['pictures']): Picture[] =>
    [
      ...cellSource.pictures.filter((picture) => !edits.has(picture.id)),
      ...[...edits.values()].filter((edit) => edit !== 'deleted'),
    ].sort((first, second) => first.zIndex - second.zIndex),
);

/** All pictures in stacking order. The result keeps its identity until a picture is edited. */
export const getPictures = (sheet: Sheet): readonly Picture[] =>
  applyPictureEdits(getCellSource(sheet), sheet.overlay.pictures);

export const findPicture = (sheet: Sheet, pictureId: string): Picture | undefined =>
  getPictures(sheet).find((picture) => picture.id === pictureId);

/** The cell or merged area that holds more than half of `anchor`. Only that of its center can. */
const findMajorityArea = (sheet: Sheet, anchor: Anchor): Range | null => {
  const start = getAnchorStart(sheet, anchor);
  const { width, height } = getAnchorSize(sheet, anchor);
  const center = shiftMarker(sheet, start, { x: width / 2, y: height / 2 });
  const area = getCellArea(sheet, center);
  const areaSize = getRangeSize(sheet, area);
  const { x, y } = getMarkerOffset(sheet, getFirstCell(area), center);
  const overlapWidth = Math.min(x, width / 2) + Math.min(areaSize.width - x, width / 2);
  const overlapHeight = Math.min(y, height / 2) + Math.min(areaSize.height - y, height / 2);
  return overlapWidth * overlapHeight > (width * height) / 2 ? area : null;
};

/** The cell or merged area that `picture` belongs to. A member of a group belongs to none. */
export const getPictureArea = (sheet: Sheet, picture: Picture): Range | null => {
  if (picture.groupBounds) return null;
  return picture.photo
    ? getCellArea(sheet, getAnchorStart(sheet, picture.anchor))
    : findMajorityArea(sheet, picture.anchor);
};

const buildPictureIndex = (sheet: Sheet): PictureIndex => {
  const entries: PictureIndex['entries'] = [];
  const unownedPictures: Picture[] = [];
  for (const picture of getPictures(sheet)) {
    const area = getPictureArea(sheet, picture);
    if (area) entries.push({ picture, area });
    else if (!picture.groupBounds) unownedPictures.push(picture);
  }
  entries.sort((first, second) => compareRanges(first.area, second.area));
  return { entries, firstRows: entries.map(({ area }) => area.firstRow), unownedPictures };
};

const getPictureIndex = memoizeWeakly(buildPictureIndex);

/** The pictures that belong to the cells and merged areas of `area`, in row-major order. */
export const findPicturesInArea = (sheet: Sheet, area: Range): Picture[] => {
  const { entries, firstRows } = getPictureIndex(sheet);
  return entries
    .slice(sortedIndex(firstRows, area.firstRow), sortedIndex(firstRows, area.lastRow + 1))
    .filter((entry) => containsCell(area, getFirstCell(entry.area)))
    .map((entry) => entry.picture);
};

/** The pictures that belong to a cell of `ranges`, and the others that lie entirely inside one. */
export const findSelectedPictures = (sheet: Sheet, ranges: readonly Range[]): Picture[] => {
  const ownedPictures = ranges.flatMap((range) => findPicturesInArea(sheet, range));
  const containedPictures = getPictureIndex(sheet).unownedPictures.filter(({ anchor }) => {
    const anchorRange = getAnchorRange(sheet, anchor);
    return ranges.some((range) => containsRange(range, anchorRange));
  });
  return [...new Set(ownedPictures), ...containedPictures];
};

/** `picture` with its `origin` set if it is in the original file, so that it can be edited or copied. */
export const attachOrigin = (sheet: Sheet, picture: Picture): Picture =>
  sheet.overlay.pictures.has(picture.id)
    ? picture
    : { ...picture, origin: { sourceId: sheet.source.id, pictureId: picture.id } };
