import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { getControl } from './workbook';

export const getDialogButton = (page: Page, name: string): Locator =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

export const openSaveDialog = async (page: Page): Promise<void> => {
  await getControl(page, 'Save').tap();
  await page.getByRole('radio', { name: 'Save as new' }).waitFor();
};

/** Taps Share, which the dev entry point turns into a download. */
export const downloadSharedFile = async (
  page: Page,
): Promise<{ fileName: string; bytes: Buffer }> => {
  const downloadPromise = page.waitForEvent('download');
  await getControl(page, 'Share').tap();
  const download = await downloadPromise;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};

/** Saves with the preselected option, or as a new file `fileName`, and returns to the grid. */
export const saveAndDownload = async (page: Page, fileName?: string): Promise<Buffer> => {
  await openSaveDialog(page);
  if (fileName !== undefined) {
    await page.getByRole('radio', { name: 'Save as new' }).tap();
    await page.getByLabel('File name').fill(fileName);
  }
  await getDialogButton(page, 'Save').tap();
  const { bytes } = await downloadSharedFile(page);
  await getDialogButton(page, 'Done').tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  return bytes;
};

export const startOverwrite = async (page: Page): Promise<void> => {
  await openSaveDialog(page);
  await page.getByRole('radio', { name: 'Overwrite original' }).tap();
  await getDialogButton(page, 'Save').tap();
};
