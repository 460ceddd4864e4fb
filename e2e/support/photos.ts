import { expect, type Locator, type Page } from '@playwright/test';

import { getControl, selectCells } from './workbook';

export const getPhoto = (page: Page, reference: string): Locator =>
  page.getByRole('img', { name: new RegExp(`^Photo in ${reference}\\b`) });

/** The camera's banner, which names the next cell and what belongs there. */
export const getTargetBanner = (page: Page): Locator => page.getByRole('status');

export const openPhotoSource = async (page: Page, reference: string): Promise<void> => {
  await selectCells(page, reference);
  await getControl(page, 'Insert Photo').tap();
};

export const openCamera = async (page: Page, reference: string): Promise<void> => {
  await openPhotoSource(page, reference);
  await getControl(page, 'Camera').tap();
};

export const takeShots = async (page: Page, shotCount: number): Promise<void> => {
  for (let index = 0; index < shotCount; index += 1) await getControl(page, 'Take photo').tap();
};

/** Taps Gallery on the source sheet, and picks `photos` in that order. */
export const pickGalleryPhotos = async (page: Page, photos: Uint8Array[]): Promise<void> => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getControl(page, /gallery$/i).tap(),
  ]);
  await fileChooser.setFiles(
    photos.map((bytes, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(bytes),
    })),
  );
};

/** The browser processes photos in JavaScript, which takes a while for a large batch. */
const PROCESSING_TIMEOUT_MS = 150_000;

export const confirmPreview = async (page: Page): Promise<void> => {
  await getControl(page, /^Confirm/).tap();
  await expect(getControl(page, 'Insert Photo')).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
};

export const insertGalleryPhotos = async (
  page: Page,
  reference: string,
  photos: Uint8Array[],
): Promise<void> => {
  await openPhotoSource(page, reference);
  await pickGalleryPhotos(page, photos);
  await confirmPreview(page);
};

/** Fills `reference` with the dev camera's scenes, which follow the rows of the sample report. */
export const insertCameraPhotos = async (
  page: Page,
  reference: string,
  shotCount: number,
): Promise<void> => {
  await openCamera(page, reference);
  await takeShots(page, shotCount);
  await getControl(page, 'Done').tap();
  await confirmPreview(page);
};
