import type { Locator } from '@playwright/test';
import { createOrientedJpeg } from '@test/createJpeg';
import { readSavedPhotos, summarizeJpeg } from '@test/savedPhotos';

import { openSample } from './support/home';
import {
  confirmPreview,
  insertGalleryPhotos,
  openPhotoSource,
  pickGalleryPhotos,
} from './support/photos';
import { saveAndDownload } from './support/save';
import { expect, test } from './support/test';
import { getControl } from './support/workbook';

/** By EXIF orientation: the quadrants after a rotation of 0°, 90°, 180° and 270°. */
const EXPECTED_QUADRANTS = {
  1: [
    'red green blue yellow',
    'yellow red green blue',
    'blue yellow red green',
    'green blue yellow red',
  ],
  2: [
    'green red yellow blue',
    'blue green red yellow',
    'yellow blue green red',
    'red yellow blue green',
  ],
  3: [
    'blue yellow red green',
    'green blue yellow red',
    'red green blue yellow',
    'yellow red green blue',
  ],
  4: [
    'yellow blue green red',
    'red yellow blue green',
    'green red yellow blue',
    'blue green red yellow',
  ],
  5: [
    'red yellow blue green',
    'green red yellow blue',
    'blue green red yellow',
    'yellow blue green red',
  ],
  6: [
    'yellow red green blue',
    'blue yellow red green',
    'green blue yellow red',
    'red green blue yellow',
  ],
  7: [
    'blue green red yellow',
    'yellow blue green red',
    'red yellow blue green',
    'green red yellow blue',
  ],
  8: [
    'green blue yellow red',
    'red green blue yellow',
    'yellow red green blue',
    'blue yellow red green',
  ],
};

const readScreenQuadrants = async (locator: Locator): Promise<string> =>
  summarizeJpeg(await locator.screenshot({ type: 'jpeg' })).quadrants;

test.beforeEach(({ page }) => openSample(page));

test('acceptance check 4: a sideways photo shows upright, turns clockwise and is saved so', async ({
  page,
}) => {
  await openPhotoSource(page, 'B4');
  await pickGalleryPhotos(page, [createOrientedJpeg(6, 64, 56)]);
  const preview = page.getByRole('img', { name: 'Preview of B4' });
  await expect.poll(() => readScreenQuadrants(preview)).toBe('yellow red green blue');

  await getControl(page, 'Rotate right').tap();
  await expect.poll(() => readScreenQuadrants(preview)).toBe('blue yellow red green');

  await confirmPreview(page);
  expect(await readSavedPhotos(await saveAndDownload(page))).toMatchObject([
    { quadrants: 'blue yellow red green', pixelSize: [64, 56] },
  ]);
});

for (const [orientation, expectedQuadrants] of Object.entries(EXPECTED_QUADRANTS)) {
  test(`EXIF orientation ${orientation} is applied once under each rotation`, async ({ page }) => {
    const photo = createOrientedJpeg(Number(orientation));
    await openPhotoSource(page, 'B4:B7');
    await pickGalleryPhotos(page, [photo, photo, photo, photo]);
    for (const name of [
      ['Show B5', 'Rotate right'],
      ['Show B6', 'Rotate right', 'Rotate right'],
      ['Show B7', 'Rotate left'],
    ].flat()) {
      await getControl(page, name).tap();
    }
    await confirmPreview(page);

    expect(await readSavedPhotos(await saveAndDownload(page))).toMatchObject(
      expectedQuadrants.map((quadrants) => ({ quadrants, hasExif: false })),
    );
  });
}

test('a large photo is downscaled to 1600 px', async ({ page }) => {
  await insertGalleryPhotos(page, 'B4', [createOrientedJpeg(6, 2400, 1800)]);

  const [photo] = await readSavedPhotos(await saveAndDownload(page));
  expect(photo?.pixelSize).toEqual([1200, 1600]);
});

test('the transparent part of a PNG is saved white', async ({ page }) => {
  const pngBytes = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(64, 48);
    canvas.getContext('2d')?.fillRect(0, 0, 32, 24);
    const blob = await canvas.convertToBlob({ type: 'image/png' });
    return [...new Uint8Array(await blob.arrayBuffer())];
  });
  await insertGalleryPhotos(page, 'B4', [new Uint8Array(pngBytes)]);

  const [photo] = await readSavedPhotos(await saveAndDownload(page));
  expect(photo?.quadrants).toBe('black white white white');
});
