import { memoizeByIdentity } from '@/helpers/memoizeByIdentity';

import type { Rectangle } from '../drawing';
import { countPhotoTargets, listPhotoTargets } from '../photoTargets';
import { overlapsRange, type Range } from '../range';
import type { Sheet } from '../workbook';
import { intersectRectangles, type Projection, projectRectangle } from './rectangle';
import type { PaneScene } from './scene';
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
  const badges: TargetBadge[] = [];
  listNumberedTargets(layout.sheet, ranges).forEach((target, index) => {
    if (!overlapsRange(target, mountedRange)) return;
    const bounds = getRangeBounds(layout, target);
    const badge = createBadge(index + 1, projectRectangle(bounds, projection));
    if (badge && intersectRectangles(bounds, mountedBounds)) badges.push(badge);
  });
  return badges.length > MAX_MOUNTED_BADGE_COUNT ? [] : badges;
};
