import { buildForm } from '@test/editorWorkbooks';
import range from 'lodash/range';

import { saveAndReadFirstSheet } from './support/savedWorkbook';
import { expect, test } from './support/test';
import { chooseOverflowItem, getControl, openBytes, selectCells } from './support/workbook';

test.beforeEach(async ({ page }) => openBytes(page, await buildForm({ cells: { A1: 'Checked' } })));

test('acceptance check 8: a bold, yellow A1 pastes into all of D1:D10', async ({ page }) => {
  await selectCells(page, 'A1');
  await getControl(page, 'Bold', 'switch').tap();
  await getControl(page, 'Background').tap();
  await getControl(page, 'Yellow', 'radio').tap();
  await getControl(page, 'Apply').tap();
  await chooseOverflowItem(page, 'Copy');
  await selectCells(page, 'D1:D10');
  await chooseOverflowItem(page, 'Paste');
  await expect(page.getByLabel('D10, Checked')).toBeVisible();

  const sheet = await saveAndReadFirstSheet(page);
  const expectedStyle = { font: { bold: true }, fill: { fgColor: { argb: 'FFFFFF00' } } };
  expect(range(1, 11).map((rowNumber) => sheet.getCell(`D${rowNumber}`).style)).toMatchObject(
    Array(10).fill(expectedStyle),
  );
});

test('acceptance check 10: a thick outer border is on both sides of the perimeter only', async ({
  page,
}) => {
  await selectCells(page, 'B2:C3');
  await getControl(page, 'Border').tap();
  await getControl(page, 'Outer', 'radio').tap();
  await getControl(page, 'Thick', 'radio').tap();
  await getControl(page, 'Apply').tap();

  const sheet = await saveAndReadFirstSheet(page);
  const references = range(1, 5).flatMap((rowNumber) =>
    [...'ABCD'].map((name) => name + rowNumber),
  );
  const listThickCells = (side: 'top' | 'bottom' | 'left' | 'right'): string[] =>
    references.filter((reference) => sheet.getCell(reference).border?.[side]?.style === 'thick');
  expect(listThickCells('top')).toEqual(['B2', 'C2', 'B4', 'C4']);
  expect(listThickCells('bottom')).toEqual(['B1', 'C1', 'B3', 'C3']);
  expect(listThickCells('left')).toEqual(['B2', 'D2', 'B3', 'D3']);
  expect(listThickCells('right')).toEqual(['A2', 'C2', 'A3', 'C3']);
});

test('a photo preset sets the saved row height', async ({ page }) => {
  await selectCells(page, 'B2');
  await getControl(page, 'Size').tap();
  await getControl(page, 'Large', 'radio').tap();
  await getControl(page, 'Apply').tap();

  expect((await saveAndReadFirstSheet(page)).getRow(2).height).toBe(180);
});

test("the toast's Undo restores deleted contents", async ({ page }) => {
  await selectCells(page, 'A1');
  await getControl(page, 'Delete').tap();
  await expect(page.getByText('Contents deleted')).toBeVisible();
  await getControl(page, 'Undo').last().tap();

  await expect(page.getByLabel('Cell content')).toHaveValue('Checked');
});
