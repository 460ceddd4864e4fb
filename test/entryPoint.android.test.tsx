import { yieldWhenDue } from '@/helpers/task';

jest.mock('@/registerApp', () => ({ registerApp: jest.fn() }));
jest.mock('@/services/device.service', () => ({ createDeviceServices: jest.fn() }));

it('resumes a long task while timers are stopped, as they are in the background', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  Object.assign(globalThis, { requestIdleCallback: setImmediate });
  jest.requireActual('../index');
  jest.advanceTimersByTime(1000);

  const task = yieldWhenDue();

  expect(jest.getTimerCount()).toBe(0);
  await expect(task).resolves.toBeUndefined();
});
