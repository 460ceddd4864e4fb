import type { PhotoQueue } from '@/stores/photoQueueEvents';
import { getAnchorRange } from '@/workbook/anchors';
import type { Picture } from '@/workbook/drawing';
import { findPicture, getPictureArea } from '@/workbook/pictures';
import { countCells, getBoundingRange, getFirstCell, type Range } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';
import type { Sheet } from '@/workbook/workbook';

export const getTargetRange = ({ targets }: PhotoQueue, targetIndex: number): Range => {
  const targetRange = targets[targetIndex];
  if (!targetRange) throw new Error(`targetIndex ${targetIndex} is not in queue.targets`);
  return targetRange;
};

/** A merged area goes by the reference of its first cell. */
export const formatTargetReference = (targetRange: Range): string =>
  formatCellReference(getFirstCell(targetRange));

export const getTargetReference = (queue: PhotoQueue, targetIndex: number): string =>
  formatTargetReference(getTargetRange(queue, targetIndex));

/** The picture being replaced, if it belongs to no cell (a logo). It keeps its position and size. */
export const findReplacedFloatingPicture = (sheet: Sheet, queue: PhotoQueue): Picture | null => {
  const picture = queue.replacedPictureId && findPicture(sheet, queue.replacedPictureId);
  return picture && !getPictureArea(sheet, picture) ? picture : null;
};

const MAX_LISTED_TARGET_COUNT = 4;

/** Returns "B6", "B6, B7 and B8" or "B6, B7, B8 and 37 more". */
export const formatTargetList = (targets: readonly Range[]): string => {
  const items = targets.slice(0, MAX_LISTED_TARGET_COUNT).map(formatTargetReference);
  const leadingItems = items.slice(0, -1);
  if (leadingItems.length === 0) return items.join('');
  const remainingCount = targets.length - leadingItems.length;
  const lastItem =
    remainingCount === 1 ? items.at(-1) : `${remainingCount.toLocaleString('en-GB')} more`;
  return `${leadingItems.join(', ')} and ${lastItem}`;
};

export const listEmptyTargetIndexes = ({ targets, photos }: PhotoQueue): number[] => {
  const filledIndexes = new Set(photos.map(({ targetIndex }) => targetIndex));
  return [...targets.keys()].filter((targetIndex) => !filledIndexes.has(targetIndex));
};

/** The targets without a photo. Neighbors that form a rectangle are joined into one range. */
export const listEmptyRanges = (queue: PhotoQueue): Range[] => {
  const ranges: Range[] = [];
  for (const targetIndex of listEmptyTargetIndexes(queue)) {
    let range = getTargetRange(queue, targetIndex);
    for (let previous = ranges.at(-1); previous; previous = ranges.at(-1)) {
      const joinedRange = getBoundingRange(previous, range);
      if (countCells(joinedRange) !== countCells(previous) + countCells(range)) break;
      range = joinedRange;
      ranges.pop();
    }
    ranges.push(range);
  }
  return ranges;
};

export const listFilledTargets = (queue: PhotoQueue): Range[] =>
  queue.photos.map(({ targetIndex }) => getTargetRange(queue, targetIndex));

/** The cell that `picture` belongs to, or else the cells that it covers. */
export const getPictureRange = (sheet: Sheet, picture: Picture): Range =>
  getPictureArea(sheet, picture) ?? getAnchorRange(sheet, picture.anchor);
