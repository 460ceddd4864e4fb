import { setTaskScheduler } from '@/helpers/task';

// A phone resumes a task without delay. A browser's nested `setTimeout` waits for 4 ms.
setTaskScheduler((resumeTask) => {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = (): void => {
    port1.close();
    resumeTask();
  };
  port2.postMessage(null);
});
