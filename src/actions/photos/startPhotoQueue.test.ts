import { createJpeg } from '@test/createJpeg';
import { answerDialog } from '@test/dialogs';
import { buildPhotoForm } from '@test/photoForm';
import {
  confirmKeepRatio,
  getFirstPicture,
  listSavedPhotos,
  openCameraQueue,
  openQueue,
  pickFromGallery,
  startQueue,
  takeShot,
} from '@test/photoSession';
import { openTestSession } from '@test/session';

import { getPhotoQueue } from '@/stores/photoQueue.store';
import { useToastStore } from '@/stores/toast.store';

import { startInsertion, startReplacement } from './startPhotoQueue';

it('asks for a selection when there is none', async () => {
  const { services } = await openTestSession();
  expect(await startInsertion(services)).toBeNull();
  expect(useToastStore.getState().toast?.message).toBe(
    'Select the cells that the photos should go in',
  );
});

it('starts no queue on a sheet whose pictures are protected', async () => {
  const device = await openTestSession(await buildPhotoForm({ isProtected: true }));
  await Promise.all([startQueue(device, 'B2'), answerDialog('OK')]);
  expect(getPhotoQueue()).toBeNull();
});

it('takes the first 5,000 cells of a whole sheet', async () => {
  await openQueue('A1:XFD1048576');
  expect(getPhotoQueue()?.targets).toHaveLength(5000);
});

it('returns to a queue that still has shots instead of replacing it', async () => {
  const device = await openCameraQueue();
  await takeShot(device);
  expect(await startInsertion(device.services)).toBe('camera');
  expect(getPhotoQueue()?.photos).toHaveLength(1);
});

it.each([
  { kind: 'in a cell', pictureRange: 'B2:B2' },
  { kind: 'that belongs to no cell', pictureRange: 'B2:B4' },
])('replaces a picture $kind without asking again', async ({ pictureRange }) => {
  const device = await openTestSession(await buildPhotoForm({ pictureRange }));
  await startReplacement(device.services, getFirstPicture());
  await pickFromGallery(device, createJpeg(80));
  await confirmKeepRatio(device);
  expect(await listSavedPhotos(device)).toMatchObject([{ reference: 'B2', grayLevel: 80 }]);
});
