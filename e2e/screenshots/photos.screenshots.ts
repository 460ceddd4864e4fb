import type { Page } from '@playwright/test';
import { createJpeg } from '@test/createJpeg';

import { SIZE_MODE_LABELS } from '@/components/photos/photoSizeInput';

import { captureState } from '../support/captureState';
import { injectFaults } from '../support/faults';
import { tapCell } from '../support/grid';
import { openSample } from '../support/home';
import {
  insertCameraPhotos,
  openCamera,
  openPhotoSource,
  pickGalleryPhotos,
  takeShots,
} from '../support/photos';
import { expect, test } from '../support/test';
import { getControl, selectCells } from '../support/workbook';

const waitForThumbnails = (page: Page): Promise<void> =>
  expect(page.getByRole('progressbar', { includeHidden: true })).toHaveCount(0, {
    timeout: 60_000,
  });

const shootInto = async (page: Page, reference: string, shotCount: number): Promise<void> => {
  await openCamera(page, reference);
  await takeShots(page, shotCount);
  await expect(getControl(page, /^Retake/)).toHaveCount(shotCount);
  await waitForThumbnails(page);
};

const openPreview = async (page: Page, reference: string, shotCount: number): Promise<void> => {
  await shootInto(page, reference, shotCount);
  await getControl(page, 'Done').tap();
  await getControl(page, /^Confirm/).waitFor();
  await waitForThumbnails(page);
};

const openPhotoActions = async (page: Page): Promise<void> => {
  await insertCameraPhotos(page, 'B4:B8', 5);
  await selectCells(page, 'B5');
  await tapCell(page, 'B5');
  await getControl(page, 'Change size').waitFor();
  await waitForThumbnails(page);
};

test.beforeEach(({ page }) => openSample(page));

test('photo source', async ({ page }) => {
  await openPhotoSource(page, 'B6:B8');
  await getControl(page, 'Camera').waitFor();
  await captureState(page, 'photo-source');
});

test('photo source for a cell with text', async ({ page }) => {
  await openPhotoSource(page, 'A2');
  await getControl(page, 'Camera').waitFor();
  await captureState(page, 'photo-source-covered-text');
});

for (const [camera, expectedText] of [
  ['starting', 'Starting the camera…'],
  ['denied', 'Camera access is off'],
  ['unavailable', 'No camera found'],
] as const) {
  test(`camera ${camera}`, async ({ page }) => {
    await injectFaults(page, { camera });
    await openCamera(page, 'B6:B8');
    await page.getByText(expectedText).waitFor();
    await captureState(page, `camera-${camera}`);
  });
}

test('camera shooting', async ({ page }) => {
  await shootInto(page, 'B4:B8', 2);
  await captureState(page, 'camera-shooting');
});

test('camera with all cells filled', async ({ page }) => {
  await shootInto(page, 'B4:B6', 3);
  await captureState(page, 'camera-all-filled');
});

test('camera retake', async ({ page }) => {
  await shootInto(page, 'B4:B8', 3);
  await getControl(page, 'Retake B6').tap();
  await captureState(page, 'camera-retake');
});

test('camera capture failed', async ({ page }) => {
  await shootInto(page, 'B4:B8', 1);
  await injectFaults(page, { camera: 'captureFails' });
  await takeShots(page, 1);
  await captureState(page, 'camera-capture-failed');
});

test('camera closing with shots taken', async ({ page }) => {
  await shootInto(page, 'B4:B8', 2);
  await getControl(page, 'Close camera').tap();
  await captureState(page, 'camera-closing');
});

test('preview size modes and swap', async ({ page }) => {
  await openPreview(page, 'B4:B6', 3);
  await getControl(page, 'Show B5').tap();
  for (const [sizeMode, label] of Object.entries(SIZE_MODE_LABELS)) {
    await getControl(page, label, 'radio').tap();
    await captureState(page, `preview-${sizeMode}`);
  }
  await getControl(page, 'Swap photos', 'switch').tap();
  await captureState(page, 'preview-swap');
});

test('preview invalid custom size', async ({ page }) => {
  await openPreview(page, 'B4:B5', 2);
  await page.getByRole('radio', { name: 'Custom' }).tap();
  await page.getByLabel('Width').fill('5000');
  await captureState(page, 'preview-invalid-size');
});

test('preview replace confirmation', async ({ page }) => {
  await insertCameraPhotos(page, 'B5', 1);
  await openPreview(page, 'B5', 1);
  await getControl(page, 'Confirm 1 photo').tap();
  await captureState(page, 'preview-replace');
});

test('preview too many photos', async ({ page }) => {
  await openPhotoSource(page, 'B4:B5');
  await pickGalleryPhotos(page, [createJpeg(40), createJpeg(80), createJpeg(120)]);
  await page.getByText('Too many photos').waitFor();
  await captureState(page, 'preview-too-many');
});

test('preview small cells', async ({ page }) => {
  await openPreview(page, 'C20:C21', 2);
  await captureState(page, 'preview-small-cells');
  await page.getByRole('checkbox', { name: 'Enlarge 2 cells' }).tap();
  await captureState(page, 'preview-enlarged-cells');
});

test('preview unreadable photo', async ({ page }) => {
  await openPhotoSource(page, 'B4:B5');
  await pickGalleryPhotos(page, [new Uint8Array([1, 2, 3]), createJpeg(160)]);
  await page.getByText("This photo can't be read").waitFor();
  await captureState(page, 'preview-unreadable');
});

test('preview processing', async ({ page }) => {
  await openCamera(page, 'B4:B5');
  await injectFaults(page, { fileDelayMs: 2000 });
  await takeShots(page, 1);
  await getControl(page, 'Done').tap();
  await page.getByText('Preparing this photo…').waitFor();
  await captureState(page, 'preview-processing');
});

test('photo actions', async ({ page }) => {
  await openPhotoActions(page);
  await captureState(page, 'photo-actions');
});

test('photo change size', async ({ page }) => {
  await openPhotoActions(page);
  await getControl(page, 'Change size').tap();
  await page.getByRole('radio', { name: 'Custom' }).tap();
  await captureState(page, 'photo-change-size');
});

test('photo viewer', async ({ page }) => {
  await openPhotoActions(page);
  await getControl(page, 'View full screen').tap();
  await captureState(page, 'photo-viewer');
});
