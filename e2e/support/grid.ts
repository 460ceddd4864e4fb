import { expect, type Page } from '@playwright/test';

import { dragFingers, getCenter, longPressPoint, type Point, waitForTouchInput } from './touch';

const STABILITY_INTERVAL_MS = 120;

const measureCellCenter = async (page: Page, reference: string): Promise<Point> => {
  const { x } = await getCenter(page.getByTestId(`header-${reference.replace(/\d/g, '')}`));
  const { y } = await getCenter(page.getByTestId(`header-${reference.replace(/\D/g, '')}`));
  return { x, y };
};

/** The center of a cell that is on screen, taken from its two headers once scrolling has stopped. */
export const getCellCenter = async (page: Page, reference: string): Promise<Point> => {
  await expect(async () => {
    const previousCenter = await measureCellCenter(page, reference);
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    expect(await measureCellCenter(page, reference)).toEqual(previousCenter);
  }).toPass({ timeout: 30_000 });
  await waitForTouchInput(page);
  return measureCellCenter(page, reference);
};

export const tapCell = async (page: Page, reference: string): Promise<void> => {
  const { x, y } = await getCellCenter(page, reference);
  await page.touchscreen.tap(x, y);
};

export const longPressCell = async (page: Page, reference: string): Promise<void> =>
  longPressPoint(page, await getCellCenter(page, reference));

export const dragCells = async (
  page: Page,
  startReference: string,
  endReference: string,
): Promise<void> => {
  const from = await getCellCenter(page, startReference);
  const to = await getCellCenter(page, endReference);
  await dragFingers(page, [{ from, to }]);
};
