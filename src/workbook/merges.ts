import { memoizeByIdentity } from '@/helpers/memoizeByIdentity';

import {
  type CellPosition,
  createRange,
  getBoundingRange,
  getFirstCell,
  isFirstCell,
  isSameRange,
  overlapsRange,
  type Range,
} from './range';
import { formatRangeReference } from './reference';
import type { CellSource } from './source';
import { getCellSource, type Overlay, type Sheet } from './workbook';

const ROWS_PER_BUCKET = 32;

interface MergeIndex {
  merges: readonly Range[];
  /** The merged areas that overlap each run of `ROWS_PER_BUCKET` rows. */
  buckets: ReadonlyMap<number, Range[]>;
}

const getBucketIndex = (row: number): number => Math.floor(row / ROWS_PER_BUCKET);

const applyMergeEdits = (merges: readonly Range[], edits: Overlay['merges']): readonly Range[] => {
  if (edits.size === 0) return merges;
  return [
    ...merges.filter((range) => !edits.has(formatRangeReference(range))),
    ...[...edits.values()].filter((edit) => edit.isMerged).map((edit) => edit.range),
  ];
};

const buildMergeIndex = memoizeByIdentity(
  (cellSource: CellSource, edits: Overlay['merges']): MergeIndex => {
    const merges = applyMergeEdits(cellSource.merges, edits);
    const buckets = new Map<number, Range[]>();
    for (const merge of merges) {
      const lastIndex = getBucketIndex(merge.lastRow);
      for (let index = getBucketIndex(merge.firstRow); index <= lastIndex; index += 1) {
        const bucket = buckets.get(index) ?? [];
        bucket.push(merge);
        buckets.set(index, bucket);
      }
    }
    return { merges, buckets };
  },
);

const getMergeIndex = (sheet: Sheet): MergeIndex =>
  buildMergeIndex(getCellSource(sheet), sheet.overlay.merges);

/** All merged areas. The result keeps its identity until a merge is edited. */
export const getMerges = (sheet: Sheet): readonly Range[] => getMergeIndex(sheet).merges;

export const findOverlappingMerges = (sheet: Sheet, range: Range): Range[] => {
  const { buckets } = getMergeIndex(sheet);
  const firstIndex = getBucketIndex(range.firstRow);
  const overlappingMerges: Range[] = [];
  for (let index = firstIndex; index <= getBucketIndex(range.lastRow); index += 1) {
    for (const merge of buckets.get(index) ?? []) {
      const isFirstVisit = index === firstIndex || index === getBucketIndex(merge.firstRow);
      if (isFirstVisit && overlapsRange(merge, range)) overlappingMerges.push(merge);
    }
  }
  return overlappingMerges;
};

/** The merged area that contains `position`, or else that one cell. */
export const getCellArea = (sheet: Sheet, position: CellPosition): Range => {
  const cellRange = createRange(position);
  return findOverlappingMerges(sheet, cellRange)[0] ?? cellRange;
};

/** Whether `position` is in a merged area and is not its first cell, so that it is never shown. */
export const isCoveredCell = (sheet: Sheet, position: CellPosition): boolean =>
  !isFirstCell(getCellArea(sheet, position), position);

/** Whether `range` is exactly one cell or one merged area. */
export const isSingleArea = (sheet: Sheet, range: Range): boolean =>
  isSameRange(range, getCellArea(sheet, getFirstCell(range)));

/** The smallest range that contains `range` and cuts through no merged area. */
export const expandToMerges = (sheet: Sheet, range: Range): Range => {
  let previousRange: Range;
  let expandedRange = range;
  do {
    previousRange = expandedRange;
    expandedRange = findOverlappingMerges(sheet, previousRange).reduce(
      getBoundingRange,
      previousRange,
    );
  } while (!isSameRange(expandedRange, previousRange));
  return expandedRange;
};
