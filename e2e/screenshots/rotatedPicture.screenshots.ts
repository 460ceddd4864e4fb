import { buildRotatedPictureForm } from '@test/photoForm';

import { captureState } from '../support/captureState';
import { tapCell } from '../support/grid';
import { openFile } from '../support/home';
import { test } from '../support/test';
import { getControl } from '../support/workbook';

test('viewer of a cropped and rotated picture', async ({ page }) => {
  await openFile(page, { name: 'Site.xlsx', buffer: Buffer.from(await buildRotatedPictureForm()) });
  await tapCell(page, 'B2');
  await getControl(page, 'View full screen').tap();
  await page.getByTestId('picture-frame').locator('img').waitFor();
  await captureState(page, 'photo-viewer-rotated');
});
