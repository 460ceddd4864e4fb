import { useSelectionStore } from '@/stores/selection.store';
import { useViewportStore } from '@/stores/viewport.store';
import { getActiveSheet } from '@/stores/workbook.store';
import { expandToMerges } from '@/workbook/merges';
import type { Range } from '@/workbook/range';
import { isSheetLoaded } from '@/workbook/workbook';

/**
 * Selects `ranges` on the active sheet and scrolls to the first of them. The merged areas of a sheet
 * that is still loading are unknown, so the grid calls `expandSelectionToMerges` when it mounts.
 */
export const selectAndReveal = (ranges: readonly Range[]): void => {
  const sheet = getActiveSheet();
  const expandedRanges = isSheetLoaded(sheet)
    ? ranges.map((range) => expandToMerges(sheet, range))
    : ranges;
  useSelectionStore.getState().selectRanges(expandedRanges);
  if (expandedRanges[0]) useViewportStore.getState().requestReveal(sheet.id, expandedRanges[0]);
};
