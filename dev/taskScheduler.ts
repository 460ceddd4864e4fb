import { setTaskScheduler } from '@/helpers/task';

// A phone's `requestIdleCallback` runs as soon as no other task is waiting, as this does.
// A browser's waits for the next frame.
setTaskScheduler((resumeTask) => scheduler.postTask(resumeTask, { priority: 'background' }));
