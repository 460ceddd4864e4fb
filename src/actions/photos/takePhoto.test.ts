import { waitForDialog } from '@test/dialogs';
import {
  confirmKeepRatio,
  getSavedGrayLevels,
  openCameraQueue,
  takeShot,
  waitForProcessing,
} from '@test/photoSession';

import { getPhotoQueue } from '@/stores/photoQueue.store';
import { useSettingsStore } from '@/stores/settings.store';

import { selectTarget, skipTarget } from './takePhoto';

it('acknowledges a shot before it is processed', async () => {
  const device = await openCameraQueue();
  device.services.images.renderImage.mockReturnValue(new Promise(() => undefined));
  expect([await takeShot(device), await takeShot(device)]).toEqual(['stored', 'stored']);
});

it('processes a shot at the photo size of the settings', async () => {
  const device = await openCameraQueue();
  useSettingsStore.getState().setPhotoMaxSide(640);
  await takeShot(device);
  await waitForProcessing();
  expect(device.services.images.renderImage.mock.lastCall?.[1].maxSide).toBe(640);
});

it('leaves a skipped cell empty', async () => {
  const device = await openCameraQueue();
  await takeShot(device);
  await skipTarget(device.services);
  await takeShot(device);
  await confirmKeepRatio(device);
  expect(await getSavedGrayLevels(device)).toEqual({ B2: 4, B4: 8 });
});

it('skips the following cell when Skip is pressed during a capture', async () => {
  const device = await openCameraQueue();
  await Promise.all([takeShot(device), skipTarget(device.services)]);
  expect(getPhotoQueue()?.currentTargetIndex).toBe(2);
});

it('ignores the shutter during a capture', async () => {
  const device = await openCameraQueue();
  expect(await Promise.all([takeShot(device), takeShot(device)])).toEqual(['stored', 'ignored']);
});

it('ignores the shutter once every cell has a shot', async () => {
  const device = await openCameraQueue('B2');
  await takeShot(device);
  expect(await takeShot(device)).toBe('ignored');
});

it('inserts the retake instead of the first shot', async () => {
  const device = await openCameraQueue();
  await takeShot(device);
  await selectTarget(device.services, 0);
  await takeShot(device);
  await confirmKeepRatio(device);
  expect(await getSavedGrayLevels(device)).toEqual({ B2: 8 });
});

it('keeps the first shot when its retake fails', async () => {
  const device = await openCameraQueue();
  await takeShot(device);
  await selectTarget(device.services, 0);
  device.services.camera.capturePhoto.mockRejectedValueOnce(new Error('camera closed'));
  await takeShot(device);
  await confirmKeepRatio(device);
  expect(await getSavedGrayLevels(device)).toEqual({ B2: 4 });
});

it('says that a shot was not kept when the storage is full', async () => {
  const device = await openCameraQueue();
  device.faults.isStorageFull = true;
  expect(await takeShot(device)).toBe('failed');
  expect((await waitForDialog()).title).toBe('Your phone is out of space');
});
