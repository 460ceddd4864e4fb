import { getCellCenter } from './support/grid';
import { openSample } from './support/home';
import { expect, test } from './support/test';
import { getBounds } from './support/touch';
import { setViewport, VIEWPORTS } from './support/viewports';
import { getControl, openSheetMenu, selectCells, typeText } from './support/workbook';

test.beforeEach(({ page }) => openSample(page));

test('in landscape, a picker opens beside the selected cell', async ({ page }) => {
  await setViewport(page, VIEWPORTS.landscape);
  await selectCells(page, 'E5');
  await getControl(page, 'Background').tap();

  const cellCenter = await getCellCenter(page, 'E5');
  const paletteBounds = await getBounds(getControl(page, 'Colours', 'radiogroup'));
  expect(cellCenter.x).toBeLessThan(paletteBounds.x);
});

test('an open sheet menu stays on screen when the phone is turned', async ({ page }) => {
  await openSheetMenu(page, 'Site');
  await setViewport(page, VIEWPORTS.landscape);

  await expect(getControl(page, 'Delete sheet', 'menuitem')).toBeInViewport();
});

test('an open picker stays on screen when the phone is turned upright', async ({ page }) => {
  await setViewport(page, VIEWPORTS.landscape);
  await selectCells(page, 'C5');
  await getControl(page, 'Border').tap();
  await getControl(page, 'Thick', 'radio').tap();
  await setViewport(page, VIEWPORTS.phone);

  await expect.poll(async () => (await getBounds(getControl(page, 'Apply'))).y).toBe(750);
});

test('text being typed is kept when the phone is turned', async ({ page }) => {
  await selectCells(page, 'D4');
  await typeText(page, 'Loose');
  await setViewport(page, VIEWPORTS.landscape);
  await getControl(page, 'Confirm typing').tap();

  await expect(page.getByLabel('D4, Loose')).toBeVisible();
});
