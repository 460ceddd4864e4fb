import { create } from 'zustand';

interface ObstructionStore {
  /** The height in px of the open bottom sheet, from the bottom of the window, or 0. */
  bottomSheetHeight: number;
  /** The width in px of a sheet that is open beside the grid, from the safe area's edge, or 0. */
  sidePanelWidth: number;
  /** The height in px of the selection bar and the cards that float with it, or 0. */
  selectionOverlayHeight: number;
  /** The height in px of the formatting bar and the tabs, from the bottom of the window, or 0. */
  bottomBarsHeight: number;
  setBottomBarsHeight: (bottomBarsHeight: number) => void;
  setBottomSheetHeight: (bottomSheetHeight: number) => void;
  setSidePanelWidth: (sidePanelWidth: number) => void;
  setSelectionOverlayHeight: (selectionOverlayHeight: number) => void;
}

/** The selection and toasts stay clear of what this store describes. */
export const useObstructionStore = create<ObstructionStore>()((set) => ({
  bottomSheetHeight: 0,
  sidePanelWidth: 0,
  selectionOverlayHeight: 0,
  bottomBarsHeight: 0,
  setBottomBarsHeight: (bottomBarsHeight) => set({ bottomBarsHeight }),
  setBottomSheetHeight: (bottomSheetHeight) => set({ bottomSheetHeight }),
  setSidePanelWidth: (sidePanelWidth) => set({ sidePanelWidth }),
  setSelectionOverlayHeight: (selectionOverlayHeight) => set({ selectionOverlayHeight }),
}));
