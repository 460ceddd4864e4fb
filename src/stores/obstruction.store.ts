import { create } from 'zustand';

interface ObstructionStore {
  /** The height in px of the open bottom sheet, from the bottom of the window, or 0. */
  bottomSheetHeight: number;
  /** The width in px of a sheet that is open beside the grid, from the safe area's edge, or 0. */
  sidePanelWidth: number;
  /** The height in px of the list choices and notes that float above the selection bar, or 0. */
  cellDetailsHeight: number;
  setBottomSheetHeight: (bottomSheetHeight: number) => void;
  setSidePanelWidth: (sidePanelWidth: number) => void;
  setCellDetailsHeight: (cellDetailsHeight: number) => void;
}

/** The selection and toasts stay clear of what this store describes. */
export const useObstructionStore = create<ObstructionStore>()((set) => ({
  bottomSheetHeight: 0,
  sidePanelWidth: 0,
  cellDetailsHeight: 0,
  setBottomSheetHeight: (bottomSheetHeight) => set({ bottomSheetHeight }),
  setSidePanelWidth: (sidePanelWidth) => set({ sidePanelWidth }),
  setCellDetailsHeight: (cellDetailsHeight) => set({ cellDetailsHeight }),
}));
