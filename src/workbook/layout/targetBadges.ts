import { memoizeByIdentity } from '@/helpers/memoizeByIdentity';

import { isContentEmpty } from '../cell';
import type { Rectangle } from '../drawing';
import { countPhotoTargets, listPhotoTargets } from '../photoTargets';
import { getFirstCell, overlapsRange, type Range } from '../range';
import { getCell } from '../sheetCells';
import type { Sheet } from '../workbook';
import type { PaneScene } from './paneScene';
import { intersectRectangles, type Projection, projectRectangle } from './rectangle';
import { findRangeInBounds, getRangeBounds } from './sheetAxes';

interface TargetBadge {
  /** One-based: the order in which the cell will get a photo. */
  number: number;
  frame: Rectangle;
}

/** A larger selection is made for formatting or copying, where badges would only hide the cells. */
const MAX_TARGET_COUNT = 10_000;
const MAX_MOUNTED_BADGE_COUNT = 80;

/** In screen px. */
const MAX_BADGE_SIZE = 20;
const MIN_BADGE_SIZE = 12;
const MAX_BADGE_INSET = 8;
/** In a lower cell, a badge would cover the text. */
const MIN_FILLED_CELL_HEIGHT = 44;
const DIGIT_WIDTH_RATIO = 0.4;

const listNumberedTargets = memoizeByIdentity((sheet: Sheet, ranges: readonly Range[]): Range[] => {
  const targetCount = countPhotoTargets(sheet, ranges);
  return targetCount > 1 && targetCount <= MAX_TARGET_COUNT ? listPhotoTargets(sheet, ranges) : [];
});

const createBadge = (number: number, cell: Rectangle): TargetBadge | null => {
  const height = Math.min(MAX_BADGE_SIZE, Math.floor(Math.min(cell.width, cell.height)) - 4);
  const width = height * Math.max((String(number).length + 0.5) * DIGIT_WIDTH_RATIO, 1);
  const inset = Math.min(MAX_BADGE_INSET, (cell.height - height) / 2, (cell.width - width) / 2);
  if (height < MIN_BADGE_SIZE || inset < 0) return null;
  return { number, frame: { x: cell.x + inset, y: cell.y + inset, width, height } };
};

/** The badges of the photo targets of `ranges` that `pane` has mounted and that have room for one. */
export const listTargetBadges = (
  { context: { layout }, mountedBounds }: PaneScene,
  ranges: readonly Range[],
  projection: Projection,
): TargetBadge[] => {
  const mountedRange = findRangeInBounds(layout, mountedBounds);
  const mountedTargets: { number: number; target: Range; bounds: Rectangle }[] = [];
  listNumberedTargets(layout.sheet, ranges).forEach((target, index) => {
    if (!overlapsRange(target, mountedRange)) return;
    const bounds = getRangeBounds(layout, target);
    if (intersectRectangles(bounds, mountedBounds))
      mountedTargets.push({ number: index + 1, target, bounds });
  });
  if (mountedTargets.length > MAX_MOUNTED_BADGE_COUNT) return [];
  return mountedTargets.flatMap(({ number, target, bounds }) => {
    const frame = projectRectangle(bounds, projection);
    const hasRoom =
      frame.height >= MIN_FILLED_CELL_HEIGHT ||
      isContentEmpty(getCell(layout.sheet, getFirstCell(target)).content);
    return hasRoom ? (createBadge(number, frame) ?? []) : [];
  });
};
