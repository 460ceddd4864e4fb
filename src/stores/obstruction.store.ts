import { create } from 'zustand';

interface ObstructionStore {
  /** The height in px of the open bottom sheet, from the bottom of the window, or 0. */
  bottomSheetHeight: number;
  setBottomSheetHeight: (bottomSheetHeight: number) => void;
}

/** The grid scrolls the selection clear of what this store describes. */
export const useObstructionStore = create<ObstructionStore>()((set) => ({
  bottomSheetHeight: 0,
  setBottomSheetHeight: (bottomSheetHeight) => set({ bottomSheetHeight }),
}));
