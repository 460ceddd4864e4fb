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

/** Under a frame, so that the grid keeps mounting tiles while a picture is extracted. */
const TIME_SLICE_MS = 10;

type TaskScheduler = (resumeTask: () => void) => unknown;

let timeSliceStartMs = Date.now();
let scheduleTask: TaskScheduler = (resumeTask) => setTimeout(resumeTask, 0);

/** Sets how `yieldToUi` resumes a task. `scheduler` must not use a microtask. */
export const setTaskScheduler = (scheduler: TaskScheduler): void => {
  scheduleTask = scheduler;
};

export const yieldToUi = async (): Promise<void> => {
  await new Promise<void>((resolve) => scheduleTask(resolve));
  timeSliceStartMs = Date.now();
};

/**
 * Lets the UI paint once JavaScript has run for `TIME_SLICE_MS`, and throws `TaskCanceledError` when
 * `signal` is aborted.
 */
export const yieldWhenDue = async (signal?: AbortSignal): Promise<void> => {
  if (Date.now() - timeSliceStartMs >= TIME_SLICE_MS) await yieldToUi();
  if (signal?.aborted) throw new TaskCanceledError();
};
