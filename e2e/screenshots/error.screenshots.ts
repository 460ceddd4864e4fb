import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openSample } from '../support/home';

// Uses Playwright's own `test`, because React logs the error to the console.
test('unexpected error', async ({ page }) => {
  await openSample(page);
  // The selection bar formats its photo count while it renders.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- The app has no render error of its own to show.
    Number.prototype.toLocaleString = () => {
      throw new RangeError('Incorrect locale information provided');
    };
  });
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await page.getByLabel('Cell reference').fill('B4:B6');
  await page.keyboard.press('Enter');
  await page.getByText('Something went wrong').waitFor();
  await captureState(page, 'error-unexpected');
});
