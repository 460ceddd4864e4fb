import { create } from 'zustand';

import type { Clipboard } from '@/workbook/clipboard';
import type { Range } from '@/workbook/range';

import { resetOnSessionChange } from './sessionScope';

interface CopiedRange {
  sheetId: string;
  range: Range;
}

interface ClipboardStore {
  /** A snapshot: later edits to the copied cells do not change it. */
  clipboard: Clipboard | null;
  /** The cells that the grid outlines, from Copy until the first Paste. */
  copiedRange: CopiedRange | null;
  setClipboard: (clipboard: Clipboard, copiedRange: CopiedRange) => void;
  clearCopiedRange: () => void;
}

export const useClipboardStore = create<ClipboardStore>()((set) => ({
  clipboard: null,
  copiedRange: null,
  setClipboard: (clipboard, copiedRange) => set({ clipboard, copiedRange }),
  clearCopiedRange: () => set({ copiedRange: null }),
}));

resetOnSessionChange(useClipboardStore);
