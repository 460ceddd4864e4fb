import { createJpeg } from '@test/createJpeg';
import { buildPhotoForm } from '@test/photoForm';
import { confirmKeepRatio, getFirstPicture, openQueue, pickFromGallery } from '@test/photoSession';
import { summarizeJpeg } from '@test/savedPhotos';
import { openTestSession } from '@test/session';
import type { TestDevice } from '@test/testDevice';

import { type Thumbnail, useThumbnailsStore } from '@/stores/thumbnails.store';
import { getSession } from '@/stores/workbook.store';

import { createThumbnail, requestThumbnail } from './thumbnails';

const MAX_SIDE = 100;

const openWithPicture = async (): Promise<TestDevice> => {
  const device = await openTestSession(await buildPhotoForm({ pictureRange: 'B2:B2' }));
  device.services.images.renderImage.mockClear();
  return device;
};

const requestFirstPicture = ({ services }: TestDevice, signal = new AbortController().signal) =>
  requestThumbnail(services, getFirstPicture().media, MAX_SIDE, signal);

const listThumbnails = (): Thumbnail[] => [...useThumbnailsStore.getState().thumbnails.values()];

it('renders package media', async () => {
  const { services } = await openWithPicture();
  const path = await createThumbnail(services, getSession().draftId, getFirstPicture().media);
  const { quadrants } = summarizeJpeg(await services.storage.readBytes(path));
  expect(quadrants).toBe('red green blue yellow');
});

it('keeps no full-size copy of package media', async () => {
  const device = await openWithPicture();
  const previousKeys = new Set(device.files.keys());
  await requestFirstPicture(device);
  const newKeys = [...device.files.keys()].filter(
    (key) => key.startsWith('storage/') && !previousKeys.has(key),
  );
  expect(newKeys).toEqual([expect.stringMatching(/\/100\.jpeg$/)]);
});

it('has no last request once all have finished', async () => {
  await requestFirstPicture(await openWithPicture());
  expect(useThumbnailsStore.getState().lastRequest).toBeNull();
});

it('renders once for two requests', async () => {
  const device = await openWithPicture();
  await Promise.all([requestFirstPicture(device), requestFirstPicture(device)]);
  expect(device.services.images.renderImage).toHaveBeenCalledTimes(1);
});

it('drops a request that is aborted while it waits', async () => {
  const controller = new AbortController();
  const request = requestFirstPicture(await openWithPicture(), controller.signal);
  controller.abort();
  await request;
  expect(listThumbnails()).toEqual([]);
});

it('marks undecodable media as failed', async () => {
  const device = await openWithPicture();
  device.services.images.renderImage.mockRejectedValueOnce(new Error('Failed to load an image'));
  await requestFirstPicture(device);
  expect(listThumbnails()).toEqual([{ status: 'failed' }]);
});

it('draws a photo from its own file when the storage is full', async () => {
  const device = await openQueue('B2');
  await pickFromGallery(device, createJpeg(40));
  await confirmKeepRatio(device);
  device.faults.isStorageFull = true;
  await requestFirstPicture(device);
  expect(listThumbnails()[0]).toHaveProperty('uri', expect.stringContaining('/photos/'));
});
