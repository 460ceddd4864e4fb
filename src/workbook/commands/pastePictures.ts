import { getAnchorSize, getAnchorStart, shiftMarker } from '../anchors';
import type { Clipboard, CopiedPicture } from '../clipboard';
import type { Anchor } from '../drawing';
import { getRangeSize } from '../geometry';
import type { SheetChanges } from '../patch';
import { createPhotoAnchor } from '../photoAnchor';
import { findPicturesInArea } from '../pictures';
import { createRange, getFirstCell, type Range } from '../range';
import type { Sheet } from '../workbook';
import { hasSameShape, mapToTarget } from './pasteTargets';
import { addPictures, removePictures } from './pictureEntries';
import { pinPhotoRows } from './refitPictures';

/** Another program's picture keeps its size and offset, or is fitted into an area of another shape. */
const moveAnchor = (sheet: Sheet, clipboard: Clipboard, target: Range, anchor: Anchor): Anchor => {
  const { sourceSheet, sourceRange } = clipboard;
  const { width, height } = getAnchorSize(sourceSheet, anchor);
  if (!hasSameShape(sourceRange, target) && width > 0 && height > 0) {
    const size = { sizeMode: 'ratio' } as const;
    return createPhotoAnchor(sheet, target, { size, pixelWidth: width, pixelHeight: height });
  }
  const start = getAnchorStart(sourceSheet, anchor);
  const from = { ...start, ...getFirstCell(mapToTarget(createRange(start), sourceRange, target)) };
  return anchor.kind === 'twoCell'
    ? { ...anchor, from, to: shiftMarker(sheet, from, { x: width, y: height }) }
    : { kind: 'oneCell', from, size: { width, height } };
};

const movePicture = (
  sheet: Sheet,
  clipboard: Clipboard,
  target: Range,
  { picture, area: sourceArea }: CopiedPicture,
): CopiedPicture => {
  const area = hasSameShape(clipboard.sourceRange, target)
    ? sourceArea && mapToTarget(sourceArea, clipboard.sourceRange, target)
    : target;
  const anchor =
    picture.photo && area
      ? createPhotoAnchor(sheet, area, picture.photo)
      : moveAnchor(sheet, clipboard, target, picture.anchor);
  return { picture: { ...picture, anchor }, area };
};

const isAreaHidden = (sheet: Sheet, area: Range): boolean => {
  const { width, height } = getRangeSize(sheet, area);
  return width === 0 || height === 0;
};

/**
 * Adds the copied pictures to `sheet`, which already has the pasted sizes and merges. As in an
 * insert, each one skips a hidden cell and replaces the pictures of the cell that it lands in.
 */
export const pastePictures = (
  sheet: Sheet,
  clipboard: Clipboard,
  targets: readonly Range[],
): SheetChanges => {
  const copies = targets
    .flatMap((target) =>
      clipboard.pictures.map((copy) => movePicture(sheet, clipboard, target, copy)),
    )
    .filter(({ area }) => !area || !isAreaHidden(sheet, area));
  const replacedPictures = copies.flatMap(({ area }) =>
    area ? findPicturesInArea(sheet, area) : [],
  );
  const addedPictures = copies.map((copy) => copy.picture);
  return pinPhotoRows(sheet, [
    ...removePictures(replacedPictures),
    ...addPictures(sheet, addedPictures),
  ]);
};
