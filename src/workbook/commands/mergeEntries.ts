import differenceBy from 'lodash/differenceBy';

import { findOverlappingMerges } from '../merges';
import type { PatchEntry } from '../patch';
import type { Range } from '../range';
import { formatRangeReference } from '../reference';
import type { MergeEdit, Sheet } from '../workbook';

type MergeEntry = PatchEntry<string, MergeEdit>;

/** An existing overlay entry records the opposite change, so removing it restores the original. */
const createMergeEntry = (sheet: Sheet, range: Range, isMerged: boolean): MergeEntry => {
  const key = formatRangeReference(range);
  return { key, value: sheet.overlay.merges.has(key) ? null : { range, isMerged } };
};

/** The entries that replace the merged areas that overlap `ranges` with `merges`. */
export const replaceMerges = (
  sheet: Sheet,
  ranges: readonly Range[],
  merges: readonly Range[],
): MergeEntry[] => {
  const previousMerges = [
    ...new Set(ranges.flatMap((range) => findOverlappingMerges(sheet, range))),
  ];
  const removedMerges = differenceBy(previousMerges, merges, formatRangeReference);
  const addedMerges = differenceBy(merges, previousMerges, formatRangeReference);
  return [
    ...removedMerges.map((range) => createMergeEntry(sheet, range, false)),
    ...addedMerges.map((range) => createMergeEntry(sheet, range, true)),
  ];
};
