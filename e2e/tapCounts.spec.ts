import type { Page } from '@playwright/test';
import { getFixturePath } from '@test/fixtures';
import { readSavedPhotos } from '@test/savedPhotos';
import range from 'lodash/range';

import { tapCell } from './support/grid';
import { openFile } from './support/home';
import { confirmPreview, getTargetBanner, insertCameraPhotos, takeShots } from './support/photos';
import {
  downloadSharedFile,
  getDialogButton,
  openSaveDialog,
  saveAndDownload,
} from './support/save';
import { expect, test } from './support/test';
import { dragFingers } from './support/touch';
import { getControl } from './support/workbook';

const TAP_COUNT_KEY = 'tapCount';

/** Runs in the page, and counts every touch that ends without having moved. */
const recordTaps = (storageKey: string): void => {
  let hasMoved = false;
  const countTap = (): void => {
    if (!hasMoved)
      sessionStorage.setItem(storageKey, `${Number(sessionStorage.getItem(storageKey)) + 1}`);
  };
  addEventListener('touchstart', () => (hasMoved = false), { capture: true });
  addEventListener('touchmove', () => (hasMoved = true), { capture: true });
  addEventListener('pointerup', countTap, { capture: true });
};

const getTapCount = async (page: Page): Promise<number> =>
  Number(await page.evaluate((storageKey) => sessionStorage.getItem(storageKey), TAP_COUNT_KEY));

const resetTapCount = (page: Page): Promise<void> =>
  page.evaluate((storageKey) => sessionStorage.removeItem(storageKey), TAP_COUNT_KEY);

const listPhotoCells = async (bytes: Uint8Array): Promise<string[]> =>
  (await readSavedPhotos(bytes)).map(({ reference }) => reference);

const findAsset = async (page: Page, assetId: string): Promise<void> => {
  await page.getByLabel('Cell reference').tap();
  await page.getByLabel('Cell reference').fill(assetId);
  await getControl(page, new RegExp(`^${assetId} in `)).tap();
};

test.beforeEach(({ page }) => page.addInitScript(recordTaps, TAP_COUNT_KEY));

test('the inspection form goes from Home to a shared file with 40 photos in 50 taps', async ({
  page,
}) => {
  test.slow();
  await openFile(page, getFixturePath('inspection_form.xlsx'));
  await tapCell(page, 'B6');
  for (const name of ['Similar', 'Insert 40 photos', 'Camera']) await getControl(page, name).tap();
  await expect(getTargetBanner(page).getByText('North gate: kerb', { exact: true })).toBeVisible();
  await takeShots(page, 40);
  await getControl(page, 'Done').tap();
  await confirmPreview(page);
  await openSaveDialog(page);
  await getDialogButton(page, 'Save').tap();
  const { bytes } = await downloadSharedFile(page);

  expect(await getTapCount(page)).toBe(50);
  expect(await listPhotoCells(bytes)).toEqual(range(3, 400, 10).map((row) => `A${row}`));
});

test("the camera names each of the daily report's six boxes", async ({ page }) => {
  await openFile(page, getFixturePath('daily_report.xlsx'));
  await tapCell(page, 'E13');
  for (const name of ['Similar', 'Insert 6 photos', 'Camera']) await getControl(page, name).tap();
  for (const label of ['Site entrance', 'Toolbox talk', 'Before work']) {
    await expect(getTargetBanner(page).getByText(label, { exact: true })).toBeVisible();
    await takeShots(page, 1);
  }
  await takeShots(page, 3);
  await getControl(page, 'Done').tap();
  await confirmPreview(page);

  const expectedCells = ['A10', 'N10', 'A21', 'N21', 'A32', 'N32'];
  expect(await listPhotoCells(await saveAndDownload(page))).toEqual(expectedCells);
});

test('after a first photo, an asset is found and photographed in 7 taps', async ({ page }) => {
  await openFile(page, getFixturePath('asset_register.xlsx'));
  await insertCameraPhotos(page, 'C4', 1);
  await resetTapCount(page);

  await findAsset(page, '01234');
  for (const name of ['Insert 1 photo', 'Camera', 'Take photo', 'Done'])
    await getControl(page, name).tap();
  await confirmPreview(page);

  expect(await getTapCount(page)).toBe(7);
  expect(await listPhotoCells(await saveAndDownload(page))).toEqual(['C4', 'C1237']);
});

test("an asset's Condition is set in 2 taps", async ({ page }) => {
  await openFile(page, getFixturePath('asset_register.xlsx'));
  await findAsset(page, '01234');
  await expect(page.getByLabel('Cell reference')).toHaveValue('A1237');
  await resetTapCount(page);

  await dragFingers(page, [{ from: { x: 380, y: 300 }, to: { x: 10, y: 300 } }]);
  await tapCell(page, 'G1237');
  await page.getByRole('radio', { name: 'Good' }).tap();

  expect(await getTapCount(page)).toBe(2);
  await expect(page.getByLabel('G1237, Good')).toBeVisible();
});
