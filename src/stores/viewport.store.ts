import { create } from 'zustand';

import type { SavedViewport } from '@/workbook/layout/initialView';
import type { Range } from '@/workbook/range';

import { resetOnSessionChange } from './sessionScope';

interface ViewportStore {
  /** By sheet id. */
  savedViewports: Readonly<Record<string, SavedViewport>>;
  /** Pending until the grid of `sheetId` has scrolled to `range`. */
  revealRequest: { sheetId: string; range: Range } | null;
  saveViewport: (sheetId: string, viewport: SavedViewport) => void;
  requestReveal: (sheetId: string, range: Range) => void;
  clearRevealRequest: () => void;
}

export const useViewportStore = create<ViewportStore>()((set) => ({
  savedViewports: {},
  revealRequest: null,
  saveViewport: (sheetId, viewport) =>
    set(({ savedViewports }) => ({ savedViewports: { ...savedViewports, [sheetId]: viewport } })),
  requestReveal: (sheetId, range) => set({ revealRequest: { sheetId, range } }),
  clearRevealRequest: () => set({ revealRequest: null }),
}));

resetOnSessionChange(useViewportStore);
