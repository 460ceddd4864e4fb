import { confirmPhotos } from '@/actions/photos/confirmPhotos';
import { changeQueueStep } from '@/actions/photos/photoQueue';
import { pickPhotos } from '@/actions/photos/pickPhotos';
import { startInsertion } from '@/actions/photos/startPhotoQueue';
import { type CaptureOutcome, takePhoto } from '@/actions/photos/takePhoto';
import { usePhotoQueueStore } from '@/stores/photoQueue.store';
import { useSelectionStore } from '@/stores/selection.store';
import { getActiveSheet, getSession } from '@/stores/workbook.store';
import type { Picture } from '@/workbook/drawing';
import { getPictures } from '@/workbook/pictures';

import { buildPhotoForm } from './photoForm';
import { readSavedPhotos, type SavedPhoto } from './savedPhotos';
import { saveWorkbook } from './saveWorkbook';
import { openTestSession } from './session';
import type { TestDevice } from './testDevice';
import { addTemporaryFile } from './testPhotoServices';
import { parseRange } from './workbooks';

export const startQueue = async ({ services }: TestDevice, reference: string): Promise<void> => {
  useSelectionStore.getState().selectRanges([parseRange(reference)]);
  await startInsertion(services);
};

/** Opens the form of `buildPhotoForm`, and starts a queue for `reference`. */
export const openQueue = async (reference = 'B2:B4'): Promise<TestDevice> => {
  const device = await openTestSession(await buildPhotoForm());
  await startQueue(device, reference);
  return device;
};

export const openCameraQueue = async (reference?: string): Promise<TestDevice> => {
  const device = await openQueue(reference);
  await changeQueueStep(device.services, 'camera');
  return device;
};

export const takeShot = ({ services }: TestDevice): Promise<CaptureOutcome> =>
  takePhoto(services, () => services.camera.capturePhoto('off'));

export const setPickerResult = ({ services, files }: TestDevice, photos: Uint8Array[]): void => {
  const uris = photos.map((bytes) => addTemporaryFile(files, bytes));
  services.gallery.pickPhotos.mockResolvedValueOnce(uris);
};

export const pickFromGallery = (device: TestDevice, ...photos: Uint8Array[]): Promise<void> => {
  setPickerResult(device, photos);
  return pickPhotos(device.services);
};

export const confirmKeepRatio = ({ services }: TestDevice): Promise<boolean> =>
  confirmPhotos(services, { size: { sizeMode: 'ratio' } });

export const waitForProcessing = async (): Promise<void> => {
  await usePhotoQueueStore.getState().processingTask;
};

export const getFirstPicture = (): Picture => {
  const [picture] = getPictures(getActiveSheet());
  if (!picture) throw new Error('the active sheet has no pictures');
  return picture;
};

/** Counts the draft's originals (`queue`) or processed photos (`photos`). */
export const countDraftFiles = ({ files }: TestDevice, directory: 'queue' | 'photos'): number =>
  [...files.keys()].filter((key) => key.includes(`/${directory}/`)).length;

/** Writes the open workbook, and reads its pictures back with an independent reader. */
export const listSavedPhotos = async ({ files }: TestDevice): Promise<SavedPhoto[]> => {
  const photos = new Map<string, Uint8Array>();
  for (const [key, bytes] of files) {
    const contentHash = /\/photos\/(\w+)\.jpg$/.exec(key)?.[1];
    if (contentHash) photos.set(contentHash, bytes);
  }
  return readSavedPhotos(await saveWorkbook(getSession().workbook, photos));
};

/** Returns the gray level of each saved photo by its cell, such as `{ B2: 4, B3: 8 }`. */
export const getSavedGrayLevels = async (device: TestDevice): Promise<Record<string, number>> => {
  const photos = await listSavedPhotos(device);
  return Object.fromEntries(photos.map(({ reference, grayLevel }) => [reference, grayLevel]));
};
