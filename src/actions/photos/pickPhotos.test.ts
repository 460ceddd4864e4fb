import { createJpeg } from '@test/createJpeg';
import { answerDialog, waitForDialog } from '@test/dialogs';
import {
  confirmKeepRatio,
  getSavedGrayLevels,
  openQueue,
  pickFromGallery,
} from '@test/photoSession';

import { getPhotoQueue } from '@/stores/photoQueue.store';
import { useToastStore } from '@/stores/toast.store';

import { pickPhotos } from './pickPhotos';

const THREE_PHOTOS = [createJpeg(40), createJpeg(80), createJpeg(120)];

it('limits the picker to the number of selected cells', async () => {
  const { services } = await openQueue('B2:C3');
  await pickPhotos(services);
  expect(services.gallery.pickPhotos).toHaveBeenCalledWith(4);
});

it('assigns the photos in row-major order', async () => {
  const device = await openQueue('B2:C3');
  await pickFromGallery(device, ...THREE_PHOTOS);
  await confirmKeepRatio(device);
  expect(await getSavedGrayLevels(device)).toEqual({ B2: 40, C2: 80, B3: 120 });
});

it('stays on the source sheet when the picker is canceled', async () => {
  await pickFromGallery(await openQueue());
  expect(getPhotoQueue()).toMatchObject({ step: 'source', isPickerOpen: false });
});

it('refuses extra photos before the preview opens', async () => {
  void pickFromGallery(await openQueue('B2:B3'), ...THREE_PHOTOS);
  const { message } = await waitForDialog();
  expect(message).toBe('You chose 3 photos for 2 cells, so 1 photo would be left out.');
  expect(getPhotoQueue()?.step).toBe('source');
});

it('uses the first photos when there are too many', async () => {
  const device = await openQueue('B2:B3');
  await Promise.all([pickFromGallery(device, ...THREE_PHOTOS), answerDialog('Use the first 2')]);
  await confirmKeepRatio(device);
  expect(await getSavedGrayLevels(device)).toEqual({ B2: 40, B3: 80 });
});

it('queues none of too many photos on Cancel', async () => {
  const device = await openQueue('B2:B3');
  await Promise.all([pickFromGallery(device, ...THREE_PHOTOS), answerDialog('Cancel')]);
  expect(getPhotoQueue()).toMatchObject({ step: 'source', photos: [] });
});

it('reports a picker that fails', async () => {
  const { services } = await openQueue();
  services.gallery.pickPhotos.mockRejectedValueOnce(new Error('Failed to read picked image'));
  await pickPhotos(services);
  expect(useToastStore.getState().toast?.message).toMatch(/^The gallery couldn't hand over/);
});
