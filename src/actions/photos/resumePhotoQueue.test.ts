import { createJpeg } from '@test/createJpeg';
import {
  confirmKeepRatio,
  getSavedGrayLevels,
  listSavedPhotos,
  openCameraQueue,
  openQueue,
  pickFromGallery,
  takeShot,
  waitForProcessing,
} from '@test/photoSession';
import { continueLatestDraft, restartApp } from '@test/session';
import { addTemporaryFile } from '@test/testPhotoServices';

import { getPhotoQueue } from '@/stores/photoQueue.store';

import { pickPhotos } from './pickPhotos';
import { skipTarget } from './takePhoto';

const waitForever = <Result>(): Promise<Result> => new Promise(() => undefined);

it('returns to the camera at the next cell', async () => {
  const device = await openCameraQueue();
  await takeShot(device);
  await skipTarget(device.services);
  expect(await continueLatestDraft(await restartApp(device))).toBe('camera');
  expect(getPhotoQueue()).toMatchObject({ currentTargetIndex: 2, photos: [{ targetIndex: 0 }] });
});

it('returns to the preview of picked photos', async () => {
  const device = await openQueue();
  await pickFromGallery(device, createJpeg(40));
  expect(await continueLatestDraft(await restartApp(device))).toBe('preview');
});

it('processes only the shots that were unfinished', async () => {
  const device = await openCameraQueue();
  await takeShot(device);
  await waitForProcessing();
  device.services.images.renderImage.mockImplementation(waitForever);
  await takeShot(device);

  const restartedDevice = await restartApp(device);
  await continueLatestDraft(restartedDevice);
  await confirmKeepRatio(restartedDevice);
  expect(restartedDevice.services.images.renderImage).toHaveBeenCalledTimes(1);
  expect(await getSavedGrayLevels(restartedDevice)).toEqual({ B2: 4, B3: 8 });
});

it('collects the result of a picker that outlived the app', async () => {
  const device = await openQueue();
  await new Promise<void>((resolve) => {
    device.services.gallery.pickPhotos.mockImplementation(() => {
      resolve();
      return waitForever();
    });
    void pickPhotos(device.services);
  });

  const restartedDevice = await restartApp(device);
  const pendingUri = addTemporaryFile(device.files, createJpeg(40));
  restartedDevice.services.gallery.getPendingPhotos.mockResolvedValueOnce([pendingUri]);
  await continueLatestDraft(restartedDevice);
  await confirmKeepRatio(restartedDevice);
  expect(await getSavedGrayLevels(restartedDevice)).toEqual({ B2: 40 });
});

it('neither loses nor repeats an insertion whose queue was not closed', async () => {
  const device = await openCameraQueue();
  await takeShot(device);
  const { storage } = device.services;
  const { appendBytes } = storage;
  storage.appendBytes = async (path, bytes) => {
    if (Buffer.from(bytes).includes('"closed"')) throw new Error('process was killed');
    return appendBytes(path, bytes);
  };
  await confirmKeepRatio(device);

  const restartedDevice = await restartApp(device);
  expect(await continueLatestDraft(restartedDevice)).toBe('workbook');
  expect(await listSavedPhotos(restartedDevice)).toMatchObject([{ reference: 'B2', grayLevel: 4 }]);
});
