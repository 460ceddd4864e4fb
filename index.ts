import { setTaskScheduler } from '@/helpers/task';
import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device.service';
import { createTaskScheduler } from '@/services/taskScheduler.service';

setTaskScheduler(createTaskScheduler());
registerApp(createDeviceServices());
