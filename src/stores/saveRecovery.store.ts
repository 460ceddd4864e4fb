import unionBy from 'lodash/unionBy';
import { create } from 'zustand';

import type { DocumentReference } from '@/services/documents';

/** An overwrite whose staging file and backup are in storage, and whose target may be damaged. */
export interface PendingOverwrite {
  saveId: string;
  /** `uri` is the user's own file, never a kept copy. `sizeBytes` is that of the staging file. */
  target: DocumentReference;
  originalHash: string;
  stagedHash: string;
}

interface SaveRecoveryStore {
  interruptedOverwrites: PendingOverwrite[];
  addInterruptedOverwrite: (overwrite: PendingOverwrite) => void;
  removeInterruptedOverwrite: (saveId: string) => void;
}

export const useSaveRecoveryStore = create<SaveRecoveryStore>()((set) => ({
  interruptedOverwrites: [],
  addInterruptedOverwrite: (overwrite) =>
    set((state) => ({
      interruptedOverwrites: unionBy(state.interruptedOverwrites, [overwrite], 'saveId'),
    })),
  removeInterruptedOverwrite: (saveId) =>
    set((state) => ({
      interruptedOverwrites: state.interruptedOverwrites.filter(
        (overwrite) => overwrite.saveId !== saveId,
      ),
    })),
}));
