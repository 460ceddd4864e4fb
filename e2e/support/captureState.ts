import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { listAccessibilityViolations } from './accessibility';
import { setViewport, VIEWPORTS } from './viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Longer than any transition of the app. */
const TRANSITION_TIMEOUT_MS = 500;

/** Writes `screenshots/<fileName>`. */
export const captureImage = async (
  page: Page,
  fileName: string,
  viewport = VIEWPORTS.phone,
): Promise<void> => {
  await setViewport(page, viewport);
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
};

/** Writes `screenshots/<viewport>/<stateName>.png` for each viewport, and audits what it shows. */
export const captureState = async (page: Page, stateName: string): Promise<void> => {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    const fileName = `${viewportName}/${stateName}.png`;
    await captureImage(page, fileName, viewport);
    expect.soft(await listAccessibilityViolations(page), fileName).toEqual([]);
  }
  await setViewport(page, VIEWPORTS.phone);
};
