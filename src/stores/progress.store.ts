import isMatch from 'lodash/isMatch';
import { create } from 'zustand';

export interface ProgressTask {
  title: string;
  detail: string;
  /** From 0 to 1. */
  fraction: number;
  /** Absent when the task cannot be canceled safely. */
  onCancel?: () => void;
}

interface ProgressStore {
  /** While it is set, the app ignores touches. Its dialog appears after a short delay. */
  task: ProgressTask | null;
  startTask: (task: ProgressTask) => void;
  updateTask: (changes: Partial<ProgressTask>) => void;
  finishTask: () => void;
}

export const useProgressStore = create<ProgressStore>()((set) => ({
  task: null,
  startTask: (task) => set({ task }),
  updateTask: (changes) =>
    set(({ task }) => ({ task: task && !isMatch(task, changes) ? { ...task, ...changes } : task })),
  finishTask: () => set({ task: null }),
}));
