import { create } from 'zustand';

import { NO_STALE_CELLS, type StaleCells } from '@/workbook/formulas/staleCells';

import { resetOnSessionChange } from './sessionScope';

interface StaleCellsStore {
  /** Derived from the workbook in the background, so it can lag behind the last command. */
  staleCells: StaleCells;
  setStaleCells: (staleCells: StaleCells) => void;
}

export const useStaleCellsStore = create<StaleCellsStore>()((set) => ({
  staleCells: NO_STALE_CELLS,
  setStaleCells: (staleCells) => set({ staleCells }),
}));

resetOnSessionChange(useStaleCellsStore);
