import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device.service';

registerApp(createDeviceServices());
