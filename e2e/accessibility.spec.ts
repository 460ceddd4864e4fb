import { listAccessibilityViolations } from './support/accessibility';
import { openSample, visitHome } from './support/home';
import { openCamera, takeShots } from './support/photos';
import { openSaveDialog } from './support/save';
import { expect, test } from './support/test';
import { getControl, selectCells } from './support/workbook';

// `npm run screenshots` applies the same audit to every other state.

test('the audit reports each kind of violation', async ({ page }) => {
  await page.setContent(`
    <div tabindex="0" aria-label="Next" style="height: 44px"></div>
    <button aria-label="" style="width: 44px; height: 44px"></button>
    <button aria-label="Undo" style="width: 44px; height: 40px"></button>
    <div dir="auto" style="color: #777777">Caption</div>`);

  expect(await listAccessibilityViolations(page)).toEqual([
    '"Next" has no role',
    '"" has no name',
    '"Undo" is 44 × 40 px',
    '"Caption" has contrast 4.48',
  ]);
});

test('Home has no violation', async ({ page }) => {
  await visitHome(page);

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the workbook, with a selection and a toast, has no violation', async ({ page }) => {
  await openSample(page);
  await selectCells(page, 'C5');
  await getControl(page, 'Delete').tap();
  await page.getByText('Contents deleted').waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the camera has no violation', async ({ page }) => {
  await openSample(page);
  await openCamera(page, 'B4:B5');
  await takeShots(page, 1);

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the Save dialog has no violation', async ({ page }) => {
  await openSample(page);
  await openSaveDialog(page);

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
