import { createJpeg, createOrientedJpeg } from '@test/createJpeg';
import { readSavedPhotos } from '@test/savedPhotos';

import { injectFaults } from './support/faults';
import { tapCell } from './support/grid';
import { openSample } from './support/home';
import {
  confirmPreview,
  getPhoto,
  insertGalleryPhotos,
  openCamera,
  openPhotoSource,
  pickGalleryPhotos,
} from './support/photos';
import { saveAndDownload } from './support/save';
import { expect, test } from './support/test';
import { dragFingers, getBounds, getCenter } from './support/touch';
import { getControl } from './support/workbook';

const THREE_PHOTOS = [createJpeg(40), createJpeg(80), createJpeg(120)];

test.beforeEach(({ page }) => openSample(page));

test('acceptance check 3: three gallery photos fill B2:B4 in order', async ({ page }) => {
  await insertGalleryPhotos(page, 'B2:B4', THREE_PHOTOS);

  for (const reference of ['B2', 'B3', 'B4']) await expect(getPhoto(page, reference)).toBeVisible();
  expect(await readSavedPhotos(await saveAndDownload(page))).toMatchObject([
    { reference: 'B2', grayLevel: 40 },
    { reference: 'B3', grayLevel: 80 },
    { reference: 'B4', grayLevel: 120 },
  ]);
});

test('acceptance check 5: a Keep ratio photo is saved undistorted inside its cell', async ({
  page,
}) => {
  await insertGalleryPhotos(page, 'B4', [createJpeg(40, 30, 40)]);

  const [photo] = await readSavedPhotos(await saveAndDownload(page));
  // The cell measures 132 × 92 px.
  expect(photo?.bounds).toEqual({ x: expect.closeTo(31.5), y: 0, width: 69, height: 92 });
});

test('acceptance check 6: a deleted photo returns with Undo', async ({ page }) => {
  await insertGalleryPhotos(page, 'B4', [createJpeg(40)]);
  await tapCell(page, 'B4');
  await page.getByRole('button', { name: 'Change size' }).waitFor();
  await getControl(page, 'Delete').last().tap();
  await expect(getPhoto(page, 'B4')).toBeHidden();

  await page.getByText('Undo').tap();
  await expect(getPhoto(page, 'B4')).toBeVisible();
  expect(await readSavedPhotos(await saveAndDownload(page))).toMatchObject([{ reference: 'B4' }]);
});

test('acceptance check 12: Gallery still works when the camera is denied', async ({ page }) => {
  await injectFaults(page, { camera: 'denied' });
  await openCamera(page, 'B4');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(getControl(page, 'Open settings')).toBeVisible();

  await pickGalleryPhotos(page, [createJpeg(40)]);
  await confirmPreview(page);
  expect(await readSavedPhotos(await saveAndDownload(page))).toMatchObject([{ reference: 'B4' }]);
});

test('a swipe shows the next page of the preview', async ({ page }) => {
  await openPhotoSource(page, 'B4:B6');
  await pickGalleryPhotos(page, THREE_PHOTOS);
  const { y } = await getCenter(page.getByRole('img', { name: 'Preview of B4' }));
  await dragFingers(page, [{ from: { x: 350, y }, to: { x: 40, y } }]);

  await expect(page.getByRole('heading', { name: 'B5 · Feed hopper' })).toBeVisible();
});

test('the preview stays on its page when the phone is turned', async ({ page }) => {
  await openPhotoSource(page, 'B4:B6');
  await pickGalleryPhotos(page, THREE_PHOTOS);
  await getControl(page, 'Show B6').tap();
  await page.setViewportSize({ width: 844, height: 390 });

  const preview = page.getByRole('img', { name: 'Preview of B6' });
  await expect.poll(async () => (await getBounds(preview)).y).toBeLessThan(100);
  await expect(preview).toBeInViewport({ ratio: 1 });
});

test('a pinch zooms the viewer', async ({ page }) => {
  await insertGalleryPhotos(page, 'B4', [createOrientedJpeg(1)]);
  await tapCell(page, 'B4');
  await getControl(page, 'View full screen').tap();
  const photo = page.getByRole('img', { name: 'Full-screen photo' });
  const { x, y } = await getCenter(photo);
  await dragFingers(page, [
    { from: { x: x - 30, y }, to: { x: x - 150, y } },
    { from: { x: x + 30, y }, to: { x: x + 150, y } },
  ]);

  await expect.poll(async () => (await getBounds(photo)).width).toBeGreaterThan(780);
});
