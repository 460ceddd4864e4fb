import isEqual from 'lodash/isEqual';

import type { Services } from '@/services/services';
import { useSelectionStore } from '@/stores/selection.store';
import { getActiveSheet } from '@/stores/workbook.store';
import type { Picture } from '@/workbook/drawing';
import { expandToMerges } from '@/workbook/merges';
import { getPictureArea } from '@/workbook/pictures';
import type { CellPosition, Range } from '@/workbook/range';
import {
  addRanges,
  createSelectionRanges,
  isHeader,
  type SelectionTarget,
  toggleRanges,
} from '@/workbook/selection';

type TapOutcome = 'selectionChanged' | 'picturePressed' | 'selectedCellPressed';

const selectRangesIfChanged = (ranges: readonly Range[]): void => {
  const selection = useSelectionStore.getState();
  if (!isEqual(ranges, selection.ranges)) selection.selectRanges(ranges);
};

/** Restores the store's invariant after the active sheet has loaded or its merges have changed. */
export const expandSelectionToMerges = (): void => {
  const sheet = getActiveSheet();
  const { ranges } = useSelectionStore.getState();
  selectRangesIfChanged(ranges.map((range) => expandToMerges(sheet, range)));
};

/** `picture` is the one drawn over `target` at the tapped point. */
export const applyTap = (target: SelectionTarget, picture?: Picture): TapOutcome => {
  const sheet = getActiveSheet();
  const { ranges, anchorCell, isAddingCells, selectRanges } = useSelectionStore.getState();
  const pictureArea = picture && getPictureArea(sheet, picture);
  const tappedRanges = pictureArea ? [pictureArea] : createSelectionRanges(sheet, target);
  selectRanges(isAddingCells ? toggleRanges(sheet, ranges, tappedRanges) : tappedRanges);

  if (isAddingCells || anchorCell || isHeader(target)) return 'selectionChanged';
  if (picture) return 'picturePressed';
  return isEqual(ranges, tappedRanges) ? 'selectedCellPressed' : 'selectionChanged';
};

/** Starts a range at `start`, and returns the function that moves its other corner. */
export const startRangeSelection = (start: SelectionTarget): ((end: CellPosition) => void) => {
  const sheet = getActiveSheet();
  const { ranges, isAddingCells, markAnchorCell } = useSelectionStore.getState();
  const retainedRanges = isAddingCells ? ranges : [];
  markAnchorCell(null);
  return (end) =>
    selectRangesIfChanged(
      addRanges(sheet, retainedRanges, createSelectionRanges(sheet, start, end)),
    );
};

/** The first long-press on a cell marks one corner of a range, and the second selects the range. */
export const applyLongPress = (
  { haptics }: Pick<Services, 'haptics'>,
  target: SelectionTarget,
): void => {
  const { anchorCell, markAnchorCell } = useSelectionStore.getState();
  const moveEndCorner = startRangeSelection(anchorCell && !isHeader(target) ? anchorCell : target);
  moveEndCorner(target);
  if (!anchorCell && !isHeader(target)) markAnchorCell({ row: target.row, column: target.column });
  haptics.playFeedback('longPress');
};
