import { fillDailyReport } from './support/dailyReport';
import { openSample } from './support/home';
import { saveAndDownload } from './support/save';
import { readWorksheets } from './support/savedWorkbook';
import { expect, test } from './support/test';
import { getControl, openSheetMenu } from './support/workbook';

test('acceptance check 9: Copy sheet adds "Site (2)" on the right, and Move left is disabled', async ({
  page,
}) => {
  await openSample(page);
  await openSheetMenu(page, 'Site');
  await expect(getControl(page, 'Move left', 'menuitem')).toBeDisabled();
  await getControl(page, 'Copy sheet', 'menuitem').tap();

  const expectedNames = ['Site', 'Site (2)', 'Equipment', 'Summary'];
  await expect(page.getByRole('tab')).toHaveText(expectedNames);
  const worksheets = await readWorksheets(await saveAndDownload(page));
  expect(worksheets.map(({ name }) => name)).toEqual(expectedNames);
});

test("the daily report gains today's sheet and keeps yesterday's", async ({ page }) => {
  const worksheets = await readWorksheets(await fillDailyReport(page));

  const summaries = worksheets.slice(0, 2).map((sheet) => ({
    name: sheet.name,
    date: sheet.getCell('G2').value,
    hours: sheet.getCell('S5').value,
    total: sheet.getCell('S8').value,
    pictureCount: sheet.getImages().length,
  }));
  expect(summaries).toEqual([
    {
      name: '8 Jan',
      date: new Date('2027-01-08'),
      hours: 30,
      total: { formula: 'SUM(S5:S7)' },
      pictureCount: 7,
    },
    {
      name: '7 Jan',
      date: new Date('2027-01-07'),
      hours: 24,
      total: { formula: 'SUM(S5:S7)', result: 47.5 },
      pictureCount: 1,
    },
  ]);
});
