import { setTaskScheduler } from '@/helpers/task';

// A phone's `requestIdleCallback` runs as soon as no other task is waiting, as this does, whereas a
// browser's waits for the next frame. Safari has no `scheduler`, and keeps the default timer.
if ('scheduler' in globalThis) {
  setTaskScheduler((resumeTask) => scheduler.postTask(resumeTask, { priority: 'background' }));
}
