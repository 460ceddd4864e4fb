import { getCellCenter, tapCell } from './support/grid';
import { openSample } from './support/home';
import { saveAndReadFirstSheet } from './support/savedWorkbook';
import { expect, test } from './support/test';
import {
  chooseOverflowItem,
  enterCellText,
  getControl,
  selectCells,
  typeText,
} from './support/workbook';

test.beforeEach(({ page }) => openSample(page));

test('text, a number and a date are saved with their types', async ({ page }) => {
  await enterCellText(page, 'D4', ' Guard & <bolt> 🔩\nSecond line');
  await enterCellText(page, 'E4', '3/2/2027');
  await enterCellText(page, 'F4', '£1,250');

  const sheet = await saveAndReadFirstSheet(page);
  expect(['D4', 'E4', 'F4'].map((reference) => sheet.getCell(reference).value)).toEqual([
    ' Guard & <bolt> 🔩\nSecond line',
    new Date('2027-02-03'),
    1250,
  ]);
});

test('Next keeps the focus, so that typing continues in the cell below', async ({ page }) => {
  await selectCells(page, 'D6');
  await typeText(page, 'First');
  await getControl(page, 'Next').tap();
  await page.keyboard.type('Second');

  const sheet = await saveAndReadFirstSheet(page);
  expect([sheet.getCell('D6').value, sheet.getCell('D7').value]).toEqual(['First', 'Second']);
});

test('a second tap starts typing, and a tap elsewhere commits it', async ({ page }) => {
  await tapCell(page, 'A5');
  await tapCell(page, 'A5');
  await expect(page.getByLabel('Cell content')).toBeFocused();
  await page.keyboard.type(' 2');
  await tapCell(page, 'A6');

  await expect(page.getByLabel('A5, Feed hopper 2')).toBeVisible();
});

test("typing replaces a cell's number instead of appending to it", async ({ page }) => {
  await selectCells(page, 'F5');
  await tapCell(page, 'F5');
  await getControl(page, 'Confirm typing').tap({ trial: true });
  await page.keyboard.type('45');

  await expect(page.getByLabel('Cell content')).toHaveValue('45');
});

test('typing over a formula starts after the confirmation', async ({ page }) => {
  await getControl(page, 'Summary', 'tab').tap();
  await selectCells(page, 'B7');
  await page.getByLabel('Cell content').tap();
  await getControl(page, 'Replace').tap();
  await expect(page.getByLabel('Cell content')).toBeFocused();
  await page.keyboard.type('9');
  await getControl(page, 'Confirm typing').tap();

  await expect(page.getByLabel('B7, 9')).toBeVisible();
});

test('two taps set a list cell', async ({ page }) => {
  await tapCell(page, 'C4');
  await getControl(page, 'Replace', 'radio').tap();

  expect((await saveAndReadFirstSheet(page)).getCell('C4').value).toBe('Replace');
});

test('selecting a list cell does not move the grid', async ({ page }) => {
  const centerBeforeTap = await getCellCenter(page, 'C5');
  await tapCell(page, 'C5');
  await expect(getControl(page, 'Repair', 'radio')).toBeVisible();

  expect(await getCellCenter(page, 'C5')).toEqual(centerBeforeTap);
});

test('Find from the menu selects the chosen match', async ({ page }) => {
  await chooseOverflowItem(page, 'Find');
  await page.keyboard.type('GUTTER');
  await getControl(page, 'Gutter split along the east side in D9').tap();

  await expect(page.getByLabel('Cell reference')).toHaveValue('D9');
  await expect(page.getByLabel('D9, Gutter split')).toBeInViewport();
});
