import { createJpeg } from '@test/createJpeg';
import { answerDialog } from '@test/dialogs';
import {
  confirmKeepRatio,
  countDraftFiles,
  getSavedGrayLevels,
  openCameraQueue,
  openQueue,
  pickFromGallery,
  startQueue,
  takeShot,
  waitForProcessing,
} from '@test/photoSession';

import { getPhotoQueue } from '@/stores/photoQueue.store';

import { redoCommand, undoCommand } from '../commands/history';
import { leaveCamera, leavePreview, removeQueuedPhoto, swapQueuedPhotos } from './editPhotoQueue';
import { changeQueueStep } from './photoQueue';

describe('leaveCamera', () => {
  it('closes without a question before the first shot', async () => {
    const { services } = await openCameraQueue();
    await leaveCamera(services);
    expect(getPhotoQueue()).toBeNull();
  });

  it.each([
    { answer: 'Cancel', expectedStep: 'camera' },
    { answer: 'Review and insert', expectedStep: 'preview' },
  ])('keeps the shots on $answer', async ({ answer, expectedStep }) => {
    const device = await openCameraQueue();
    await takeShot(device);
    await Promise.all([leaveCamera(device.services), answerDialog(answer)]);
    expect(getPhotoQueue()).toMatchObject({ step: expectedStep, photos: [{ targetIndex: 0 }] });
  });

  it('asks about a shot that is still being taken', async () => {
    const device = await openCameraQueue();
    void takeShot(device);
    const [, dialog] = await Promise.all([leaveCamera(device.services), answerDialog('Cancel')]);
    expect(dialog.title).toBe('Keep 1 photo?');
  });

  it('deletes the files of discarded shots', async () => {
    const device = await openCameraQueue();
    await takeShot(device);
    await takeShot(device);
    await Promise.all([leaveCamera(device.services), answerDialog('Discard 2 photos')]);
    await waitForProcessing();
    expect([countDraftFiles(device, 'queue'), countDraftFiles(device, 'photos')]).toEqual([0, 0]);
  });
});

describe('leavePreview', () => {
  it('returns to the camera with the shots', async () => {
    const device = await openCameraQueue();
    await takeShot(device);
    await changeQueueStep(device.services, 'preview');
    await leavePreview(device.services);
    expect(getPhotoQueue()).toMatchObject({ step: 'camera', photos: [{ targetIndex: 0 }] });
  });

  it('keeps the file of a discarded photo that the undo history also holds', async () => {
    const device = await openQueue('B2');
    await pickFromGallery(device, createJpeg(40));
    await confirmKeepRatio(device);
    await undoCommand(device.services);
    await startQueue(device, 'B3');
    await pickFromGallery(device, createJpeg(40));
    await waitForProcessing();
    await Promise.all([leavePreview(device.services), answerDialog('Discard')]);
    await redoCommand(device.services);
    expect(await getSavedGrayLevels(device)).toEqual({ B2: 40 });
  });
});

it("inserts swapped photos into each other's cells", async () => {
  const device = await openQueue();
  await pickFromGallery(device, createJpeg(40), createJpeg(80), createJpeg(120));
  await swapQueuedPhotos(device.services, [0, 2]);
  await confirmKeepRatio(device);
  expect(await getSavedGrayLevels(device)).toEqual({ B2: 120, B3: 80, B4: 40 });
});

describe('removeQueuedPhoto', () => {
  it('keeps a shot unless its removal is confirmed', async () => {
    const device = await openCameraQueue();
    await takeShot(device);
    await Promise.all([removeQueuedPhoto(device.services, 0), answerDialog('Cancel')]);
    expect(getPhotoQueue()?.photos).toHaveLength(1);
  });

  it('closes the queue with its last picked photo', async () => {
    const device = await openQueue();
    await pickFromGallery(device, createJpeg(40));
    await removeQueuedPhoto(device.services, 0);
    expect(getPhotoQueue()).toBeNull();
  });
});
