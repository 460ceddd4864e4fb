import { getFixturePath } from '@test/fixtures';
import { readSavedPhotos } from '@test/savedPhotos';

import { openFile, openSample } from './support/home';
import { confirmPreview, getTargetBanner, openCamera, takeShots } from './support/photos';
import { saveAndDownload } from './support/save';
import { expect, test } from './support/test';
import { dragFingers } from './support/touch';
import { getControl, selectCells } from './support/workbook';

test('Skip leaves the second of three cells empty', async ({ page }) => {
  await openSample(page);
  await openCamera(page, 'B4:B6');
  for (const name of ['Take photo', 'Skip', 'Take photo', 'Done'])
    await getControl(page, name).tap();
  await confirmPreview(page);

  await expect(page.getByLabel('Cell reference')).toHaveValue('B5');
  expect(await readSavedPhotos(await saveAndDownload(page))).toMatchObject([
    { reference: 'B4' },
    { reference: 'B6' },
  ]);
});

test('after a reload at 23 of 40 shots, Continue opens the camera at cell 24', async ({ page }) => {
  await openFile(page, getFixturePath('inspection_form.xlsx'));
  await selectCells(page, 'A3');
  for (const name of ['Similar', 'Insert 40 photos', 'Camera']) await getControl(page, name).tap();
  await takeShots(page, 23);
  await expect(page.getByText('23 of 40')).toBeVisible();

  await page.reload();
  await getControl(page, 'Continue').tap();

  await expect(page.getByText('23 of 40')).toBeVisible();
  await expect(getTargetBanner(page)).toContainText('A233');
  await expect(getControl(page, 'Go to A233')).toBeInViewport();
  await getControl(page, 'Done').tap();
  await confirmPreview(page);
  expect(await readSavedPhotos(await saveAndDownload(page))).toHaveLength(23);
});

test('the camera mounts only the nearby thumbnails of 2,000 targets', async ({ page }) => {
  await openFile(page, getFixturePath('asset_register.xlsx'));
  await openCamera(page, 'C4:C2003');
  await takeShots(page, 1);

  await expect(page.getByText('1 of 2,000')).toBeVisible();
  expect(await getControl(page, /^Go to/).count()).toBeLessThan(40);
});

test('a pinch zooms the camera', async ({ page }) => {
  await openSample(page);
  await openCamera(page, 'B4');
  await expect(getControl(page, 'Zoom 1×')).toBeVisible();
  await dragFingers(page, [
    { from: { x: 165, y: 350 }, to: { x: 45, y: 350 } },
    { from: { x: 225, y: 350 }, to: { x: 345, y: 350 } },
  ]);

  await expect(getControl(page, /^Zoom [2-5]/)).toBeVisible();
});
