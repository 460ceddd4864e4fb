import { useSelectionStore } from '@/stores/selection.store';
import { dismissToast, showToast } from '@/stores/toast.store';
import { getActiveSheet } from '@/stores/workbook.store';
import { findMatchingRanges } from '@/workbook/forms/findMatchingRanges';
import { listPhotoTargets } from '@/workbook/photoTargets';
import { isSameRange } from '@/workbook/range';

import { selectAndReveal } from '../selection/selectAndReveal';

/** Selects every area without a photo that is like the first selected one. */
export const selectMatchingRanges = async (): Promise<void> => {
  const sheet = getActiveSheet();
  const { ranges } = useSelectionStore.getState();
  const [targetRange] = listPhotoTargets(sheet, ranges, 1);
  if (!targetRange) return;
  const matchingRanges = await findMatchingRanges(sheet, targetRange);
  if (useSelectionStore.getState().ranges !== ranges) return;
  if (matchingRanges.every((range) => isSameRange(range, targetRange))) {
    showToast('No other empty cell is like this one. Use Add cells to pick more.');
  } else {
    dismissToast();
    selectAndReveal(matchingRanges);
  }
};
