import noop from 'lodash/noop';
import { create } from 'zustand';

interface StorageLockStore {
  /** Resolves when every task passed to `runExclusively` so far has settled. */
  queueTail: Promise<void>;
  /** The number of incoming files that are kept copies and not yet recent files. */
  pendingImportCount: number;
  /** Runs `task` after all earlier ones. A task that awaits a later task deadlocks. */
  runExclusively: <Result>(task: () => Promise<Result>) => Promise<Result>;
  beginImport: () => void;
  endImport: () => void;
}

/** Serializes opening, closing and reclaiming, so that a half-created draft is never reclaimed. */
export const useStorageLockStore = create<StorageLockStore>()((set, get) => ({
  queueTail: Promise.resolve(),
  pendingImportCount: 0,
  runExclusively: (task) => {
    const result = get().queueTail.then(task);
    set({ queueTail: result.then(noop, noop) });
    return result;
  },
  beginImport: () => set({ pendingImportCount: get().pendingImportCount + 1 }),
  endImport: () => set({ pendingImportCount: get().pendingImportCount - 1 }),
}));

export const { runExclusively } = useStorageLockStore.getState();
