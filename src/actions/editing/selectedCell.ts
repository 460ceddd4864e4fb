import { useSelectionStore } from '@/stores/selection.store';
import { getActiveSheet } from '@/stores/workbook.store';
import { isSingleArea } from '@/workbook/merges';
import { type CellPosition, getFirstCell, type Range } from '@/workbook/range';
import type { Sheet } from '@/workbook/workbook';

/** The first cell of `ranges` when they are one cell or one merged area, or else null. */
export const findSingleCell = (sheet: Sheet, ranges: readonly Range[]): CellPosition | null => {
  const [range] = ranges;
  return range && ranges.length === 1 && isSingleArea(sheet, range) ? getFirstCell(range) : null;
};

export const findSelectedCell = (): CellPosition | null =>
  findSingleCell(getActiveSheet(), useSelectionStore.getState().ranges);
