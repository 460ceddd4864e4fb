import path from 'node:path';

import { type Page, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Longer than any transition of the app. */
const TRANSITION_TIMEOUT_MS = 700;

/** Writes `screenshots/<viewport>/<stateName>.png`. */
export const captureState = async (page: Page, stateName: string): Promise<void> => {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${stateName}.png`),
  });
};
