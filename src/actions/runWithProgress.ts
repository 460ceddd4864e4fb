import round from 'lodash/round';

import { useProgressStore } from '@/stores/progress.store';

export interface ProgressReporter {
  signal: AbortSignal;
  /** Shows `detail`, and returns an `onProgress` callback that covers `start` to `end` of the bar. */
  beginPhase: (detail: string, start: number, end: number) => (fraction: number) => void;
  /** Removes the Cancel button, before a step that must not be interrupted. */
  disableCancel: () => void;
}

/** Blocks input and shows a cancelable progress dialog until `task` settles. */
export const runWithProgress = async <Result>(
  title: string,
  task: (reporter: ProgressReporter) => Promise<Result>,
): Promise<Result> => {
  const { startTask, updateTask, finishTask } = useProgressStore.getState();
  const controller = new AbortController();
  startTask({ title, detail: '', fraction: 0, onCancel: () => controller.abort() });
  try {
    return await task({
      signal: controller.signal,
      beginPhase: (detail, start, end) => {
        updateTask({ detail, fraction: start });
        // Rounding to whole percent bounds the number of renders.
        return (fraction) => updateTask({ fraction: round(start + (end - start) * fraction, 2) });
      },
      disableCancel: () => updateTask({ onCancel: undefined }),
    });
  } finally {
    finishTask();
  }
};
