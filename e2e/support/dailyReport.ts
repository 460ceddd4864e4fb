import type { Page } from '@playwright/test';
import { getFixturePath } from '@test/fixtures';

import { openFile } from './home';
import { confirmPreview, takeShots } from './photos';
import { saveAndDownload } from './save';
import { chooseSheetMenuItem, enterCellText, getControl, selectCells } from './workbook';

/**
 * Copies "7 Jan" of the daily report to "8 Jan" on its left, sets the date, changes the first hours
 * figure from 24 to 30, takes six photos, and returns the saved file.
 */
export const fillDailyReport = async (page: Page): Promise<Buffer> => {
  await openFile(page, getFixturePath('daily_report.xlsx'));
  await chooseSheetMenuItem(page, '7 Jan', 'Copy sheet');
  await chooseSheetMenuItem(page, '7 Jan (2)', 'Rename');
  await page.getByLabel('Sheet name').fill('8 Jan');
  await getControl(page, 'Rename').tap();
  await chooseSheetMenuItem(page, '8 Jan', 'Move left');

  await enterCellText(page, 'G2', '8/1/2027');
  await enterCellText(page, 'S5', '30');

  await selectCells(page, 'A10');
  await getControl(page, 'Similar').tap();
  await getControl(page, 'Insert 6 photos').tap();
  await getControl(page, 'Camera').tap();
  await takeShots(page, 6);
  await getControl(page, 'Done').tap();
  await confirmPreview(page);
  return saveAndDownload(page);
};
