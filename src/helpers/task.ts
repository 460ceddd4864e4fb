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

export type TaskScheduler = (resumeTask: () => void) => unknown;

let timeSliceStartMs = Date.now();
let taskScheduler: TaskScheduler = (resumeTask) => setTimeout(resumeTask, 0);

/** Sets how `scheduleIdleTask` defers a task. `scheduler` must not use a microtask. */
export const setTaskScheduler = (scheduler: TaskScheduler): void => {
  taskScheduler = scheduler;
};

/** Runs `task` after the touches and renders that are waiting. */
export const scheduleIdleTask = (task: () => void): void => void taskScheduler(task);

export const yieldToUi = async (): Promise<void> => {
  await new Promise<void>(scheduleIdleTask);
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
