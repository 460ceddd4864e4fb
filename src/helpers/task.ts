export interface TaskOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export class TaskCanceledError extends Error {
  constructor() {
    super('signal was aborted');
    this.name = 'TaskCanceledError';
  }
}

const TIME_SLICE_MS = 40;

let timeSliceStartMs = Date.now();

/**
 * Lets the UI paint once JavaScript has run for `TIME_SLICE_MS`, and throws `TaskCanceledError` when
 * `signal` is aborted. It uses `setTimeout` because `setImmediate` is a microtask on a phone.
 */
export const yieldWhenDue = async (signal?: AbortSignal): Promise<void> => {
  if (Date.now() - timeSliceStartMs >= TIME_SLICE_MS) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    timeSliceStartMs = Date.now();
  }
  if (signal?.aborted) throw new TaskCanceledError();
};
