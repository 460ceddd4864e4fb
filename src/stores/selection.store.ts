import { create } from 'zustand';

import type { CellPosition, Range } from '@/workbook/range';

import { resetOnSessionChange } from './sessionScope';

interface SelectionStore {
  /** The active sheet's selected ranges, each grown to whole merged areas. */
  ranges: readonly Range[];
  /** The cell marked by the first long-press. */
  anchorCell: CellPosition | null;
  isDragMode: boolean;
  /** While true, a tap adds or removes one cell or merged area instead of replacing `ranges`. */
  isAddingCells: boolean;
  selectRanges: (ranges: readonly Range[]) => void;
  markAnchorCell: (anchorCell: CellPosition | null) => void;
  setDragMode: (isDragMode: boolean) => void;
  setAddingCells: (isAddingCells: boolean) => void;
}

export const useSelectionStore = create<SelectionStore>()((set) => ({
  ranges: [],
  anchorCell: null,
  isDragMode: false,
  isAddingCells: false,
  selectRanges: (ranges) => set({ ranges, anchorCell: null }),
  markAnchorCell: (anchorCell) => set({ anchorCell }),
  setDragMode: (isDragMode) => set({ isDragMode }),
  setAddingCells: (isAddingCells) => set({ isAddingCells }),
}));

resetOnSessionChange(useSelectionStore);
