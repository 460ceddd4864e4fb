import { createJpeg, createOrientedJpeg } from '@test/createJpeg';
import { answerDialog } from '@test/dialogs';
import {
  confirmKeepRatio,
  countDraftFiles,
  getSavedGrayLevels,
  listSavedPhotos,
  openQueue,
  pickFromGallery,
  startQueue,
  waitForProcessing,
} from '@test/photoSession';
import type { TestDevice } from '@test/testDevice';
import { parseRange } from '@test/workbooks';

import { getPhotoQueue } from '@/stores/photoQueue.store';
import { useSelectionStore } from '@/stores/selection.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewportStore } from '@/stores/viewport.store';
import { getSession } from '@/stores/workbook.store';
import { formatRangeReference } from '@/workbook/reference';

import { undoCommand } from '../commands/history';
import { confirmPhotos } from './confirmPhotos';
import { rotateQueuedPhoto } from './editPhotoQueue';

const UNREADABLE_PHOTO = new Uint8Array([1, 2, 3]);

const queuePhotos = async (reference: string, ...photos: Uint8Array[]): Promise<TestDevice> => {
  const device = await openQueue(reference);
  await pickFromGallery(device, ...photos);
  await waitForProcessing();
  return device;
};

const rotateQueuedPhotos = async ({ services }: TestDevice): Promise<void> => {
  for (const photo of getPhotoQueue()?.photos ?? []) await rotateQueuedPhoto(services, photo, 90);
};

it('inserts a batch as one undo step', async () => {
  const device = await queuePhotos('B2:B3', createJpeg(40), createJpeg(80));
  await confirmKeepRatio(device);
  await undoCommand(device.services);
  expect(await listSavedPhotos(device)).toEqual([]);
});

it('inserts once for a double tap', async () => {
  const device = await queuePhotos('B2', createJpeg(40));
  await Promise.all([confirmKeepRatio(device), confirmKeepRatio(device)]);
  await confirmKeepRatio(device);
  expect(getSession().history.undoSteps).toHaveLength(1);
});

it('remembers the size for the next batch', async () => {
  const { services } = await queuePhotos('B2', createJpeg(40));
  await confirmPhotos(services, { size: { sizeMode: 'fill' } });
  expect(useSettingsStore.getState().lastPhotoSize).toEqual({ sizeMode: 'fill' });
});

it('leaves the remaining cells empty when there are fewer photos than cells', async () => {
  const device = await queuePhotos('B2:B4', createJpeg(40));
  await confirmKeepRatio(device);
  expect(await listSavedPhotos(device)).toMatchObject([{ reference: 'B2' }]);
});

it('scrolls to a cell that it has enlarged', async () => {
  const { services } = await queuePhotos('D9', createJpeg(40));
  const enlargedCellSize = { width: 200, height: 150 };
  await confirmPhotos(services, { size: { sizeMode: 'ratio' }, enlargedCellSize });
  expect(useViewportStore.getState().revealRequest?.range).toEqual(parseRange('D9'));
});

it('leaves the targets without a photo selected', async () => {
  await confirmKeepRatio(await queuePhotos('B2:C4', createJpeg(40)));
  expect(useSelectionStore.getState().ranges.map(formatRangeReference)).toEqual(['C2', 'B3:C4']);
});

it('renders a rotated photo from its original', async () => {
  const device = await queuePhotos('B2', createOrientedJpeg(1));
  await rotateQueuedPhotos(device);
  await rotateQueuedPhotos(device);
  await confirmKeepRatio(device);
  const sourceUris = device.services.images.renderImage.mock.calls.map(([uri]) => uri);
  expect(sourceUris).toEqual([expect.stringContaining('/queue/'), sourceUris[0]]);
});

it('keeps only the inserted rendition of a photo', async () => {
  const device = await queuePhotos('B2', createOrientedJpeg(1));
  await rotateQueuedPhotos(device);
  await confirmKeepRatio(device);
  expect([countDraftFiles(device, 'queue'), countDraftFiles(device, 'photos')]).toEqual([0, 1]);
});

it.each([
  { answer: 'Replace', expectedGrayLevel: 80 },
  { answer: 'Cancel', expectedGrayLevel: 40 },
])('asks before replacing a photo, and follows $answer', async ({ answer, expectedGrayLevel }) => {
  const device = await queuePhotos('B2', createJpeg(40));
  await confirmKeepRatio(device);
  await startQueue(device, 'B2');
  await pickFromGallery(device, createJpeg(80));
  await Promise.all([confirmKeepRatio(device), answerDialog(answer)]);
  expect(await listSavedPhotos(device)).toMatchObject([{ grayLevel: expectedGrayLevel }]);
});

it('inserts the rest of a batch that has an unreadable photo', async () => {
  const device = await queuePhotos('B2:B4', createJpeg(40), UNREADABLE_PHOTO, createJpeg(120));
  await Promise.all([confirmKeepRatio(device), answerDialog('Insert the rest')]);
  expect(await getSavedGrayLevels(device)).toEqual({ B2: 40, B4: 120 });
});

it('inserts nothing when no photo is readable', async () => {
  expect(await confirmKeepRatio(await queuePhotos('B2', UNREADABLE_PHOTO))).toBe(false);
});

it('inserts the photos once full storage has been freed', async () => {
  const device = await queuePhotos('B2', createJpeg(40));
  await rotateQueuedPhotos(device);
  device.faults.isStorageFull = true;
  const [, dialog] = await Promise.all([confirmKeepRatio(device), answerDialog('OK')]);
  expect(dialog.title).toBe('Your phone is out of space');
  device.faults.isStorageFull = false;
  await confirmKeepRatio(device);
  expect(await getSavedGrayLevels(device)).toEqual({ B2: 40 });
});
