import { create } from 'zustand';

import { resetOnSessionChange } from './sessionScope';

interface SaveStore {
  /** True from the tap on Save to its outcome, including the time spent in a picker. */
  isSaving: boolean;
  /** True until the share sheet closes. */
  isSharing: boolean;
  /** The user's own file behind a `needsDirectory` save target, once its directory is granted. */
  originalUri: string | null;
  startSave: () => void;
  finishSave: () => void;
  startShare: () => void;
  finishShare: () => void;
  setOriginalUri: (originalUri: string | null) => void;
}

export const useSaveStore = create<SaveStore>()((set) => ({
  isSaving: false,
  isSharing: false,
  originalUri: null,
  startSave: () => set({ isSaving: true }),
  finishSave: () => set({ isSaving: false }),
  startShare: () => set({ isSharing: true }),
  finishShare: () => set({ isSharing: false }),
  setOriginalUri: (originalUri) => set({ originalUri }),
}));

resetOnSessionChange(useSaveStore);
