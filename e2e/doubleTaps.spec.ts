import type { Locator, Page } from '@playwright/test';

import { openSample } from './support/home';
import { getPhoto, openCamera, takeShots } from './support/photos';
import { expect, test } from './support/test';
import { getCenter, waitForTouchInput } from './support/touch';
import { enterCellText, getControl, selectCells } from './support/workbook';

const TAP_INTERVAL_MS = 80;

const doubleTapControl = async (page: Page, control: Locator): Promise<void> => {
  await control.tap({ trial: true });
  const { x, y } = await getCenter(control);
  await page.touchscreen.tap(x, y);
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.touchscreen.tap(x, y);
  await waitForTouchInput(page);
};

test.beforeEach(({ page }) => openSample(page));

test('a double tap on Insert Photo leaves the source sheet open', async ({ page }) => {
  await selectCells(page, 'B4');
  await doubleTapControl(page, getControl(page, 'Insert Photo'));

  await expect(getControl(page, 'Gallery')).toBeVisible();
});

test("a double tap on the camera's Done does not confirm the preview", async ({ page }) => {
  await openCamera(page, 'B4');
  await takeShots(page, 1);
  await doubleTapControl(page, getControl(page, 'Done'));

  await expect(getControl(page, 'Preview of B4', 'img')).toBeVisible();
});

test('a double tap on Confirm does not reach the sheet tabs', async ({ page }) => {
  await openCamera(page, 'B4');
  await takeShots(page, 1);
  await getControl(page, 'Done').tap();
  await doubleTapControl(page, getControl(page, 'Confirm 1 photo'));
  await getPhoto(page, 'B4').waitFor();

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Site');
});

test("a double tap on a picker's Apply does not reach the sheet tabs", async ({ page }) => {
  await selectCells(page, 'B4');
  await getControl(page, 'Border').tap();
  await doubleTapControl(page, getControl(page, 'Apply'));

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Site');
});

test('a double tap on Back leaves the unsaved-work prompt open', async ({ page }) => {
  await enterCellText(page, 'D4', 'Loose');
  await doubleTapControl(page, getControl(page, 'Back'));

  await expect(page.getByText('Save before you leave?')).toBeVisible();
});
