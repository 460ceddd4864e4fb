import { setTaskScheduler } from '@/helpers/task';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device.service';

// Android stops timers in the background, which would leave an overwritten file half written until
// the user returns. Idle callbacks keep running.
setTaskScheduler(requestIdleCallback);

registerApp(createDeviceServices());
