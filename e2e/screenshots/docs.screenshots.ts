import { getFixturePath } from '@test/fixtures';

import { captureImage } from '../support/captureState';
import { openFile, openSample } from '../support/home';
import { confirmPreview, openCamera, takeShots } from '../support/photos';
import { openSaveDialog } from '../support/save';
import { test } from '../support/test';
import { getControl, selectCells } from '../support/workbook';

test('the sample job, for the README', async ({ page }) => {
  await openSample(page);
  await openCamera(page, 'B4:B7');
  await takeShots(page, 2);
  await page
    .getByRole('progressbar', { includeHidden: true })
    .first()
    .waitFor({ state: 'detached' });
  await captureImage(page, 'camera.png');
  await getControl(page, 'Done').tap();
  await getControl(page, 'Rotate right').waitFor();
  await captureImage(page, 'preview.png');
  await confirmPreview(page);
  await selectCells(page, 'A1');
  await selectCells(page, 'B6');
  await page.getByText(/inserted/i).waitFor({ state: 'detached' });
  await captureImage(page, 'workbook.png');
  await openSaveDialog(page);
  await captureImage(page, 'save.png');
});

test('Similar, for the user guide', async ({ page }) => {
  await openFile(page, getFixturePath('daily_report.xlsx'));
  await selectCells(page, 'A10');
  await getControl(page, 'Similar').tap();
  await captureImage(page, 'similar.png');
});
