import { create } from 'zustand';

import type { CellPosition, Range } from '@/workbook/range';

import { resetOnSessionChange } from './sessionScope';
import { useWorkbookStore } from './workbook.store';

interface SelectionStore {
  /** The active sheet's selected ranges, each grown to whole merged areas. */
  ranges: readonly Range[];
  /** The `ranges` that each sheet had when it was last active, by sheet id. */
  savedRanges: Readonly<Record<string, readonly Range[]>>;
  /** The cell marked by the first long-press. */
  anchorCell: CellPosition | null;
  isDragMode: boolean;
  /** While true, a tap adds or removes one cell or merged area instead of replacing `ranges`. */
  isAddingCells: boolean;
  selectRanges: (ranges: readonly Range[]) => void;
  markAnchorCell: (anchorCell: CellPosition | null) => void;
  setDragMode: (isDragMode: boolean) => void;
  setAddingCells: (isAddingCells: boolean) => void;
  switchSheet: (previousSheetId: string, sheetId: string) => void;
}

export const useSelectionStore = create<SelectionStore>()((set) => ({
  ranges: [],
  savedRanges: {},
  anchorCell: null,
  isDragMode: false,
  isAddingCells: false,
  selectRanges: (ranges) => set({ ranges, anchorCell: null }),
  markAnchorCell: (anchorCell) => set({ anchorCell }),
  setDragMode: (isDragMode) => set({ isDragMode }),
  setAddingCells: (isAddingCells) => set({ isAddingCells }),
  switchSheet: (previousSheetId, sheetId) =>
    set(({ ranges, savedRanges }) => ({
      ranges: savedRanges[sheetId] ?? [],
      savedRanges: { ...savedRanges, [previousSheetId]: ranges },
      anchorCell: null,
      isAddingCells: false,
    })),
}));

resetOnSessionChange(useSelectionStore);

useWorkbookStore.subscribe(({ session }, { session: previousSession }) => {
  if (!session || session.draftId !== previousSession?.draftId) return;
  if (session.activeSheetId === previousSession.activeSheetId) return;
  useSelectionStore.getState().switchSheet(previousSession.activeSheetId, session.activeSheetId);
});
