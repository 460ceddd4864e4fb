import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { SAMPLE_REPORT_PATH } from '@test/fixtures';
import { readSavedText } from '@test/savedText';

import { injectFaults } from './support/faults';
import { openFile, visitHome } from './support/home';
import { insertCameraPhotos } from './support/photos';
import {
  downloadSharedFile,
  getDialogButton,
  openSaveDialog,
  startOverwrite,
} from './support/save';
import { expect, test } from './support/test';
import { enterCellText, getControl } from './support/workbook';

const ORIGINAL = { name: 'report.xlsx', buffer: readFileSync(SAMPLE_REPORT_PATH) };

const openEditedFile = async (page: Page): Promise<void> => {
  await openFile(page, ORIGINAL);
  await enterCellText(page, 'A1', 'Edited');
};

const readSharedText = async (page: Page): Promise<string> =>
  readSavedText((await downloadSharedFile(page)).bytes);

/** Reads the user's file through Share in its recent-file menu on Home. */
const downloadOriginal = async (page: Page): Promise<Buffer> => {
  await getControl(page, 'Options for report.xlsx').tap();
  return (await downloadSharedFile(page)).bytes;
};

/** `page.goBack` would wait for the navigation, which the app cancels. */
const pressBrowserBack = async (page: Page): Promise<void> => {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  const entry = entries[currentIndex - 1];
  if (!entry) throw new Error(`currentIndex ${currentIndex} has no previous history entry`);
  await session.send('Page.navigateToHistoryEntry', { entryId: entry.id });
};

test('acceptance check 11: Save as new with the name "r1" writes r1.xlsx and keeps the original', async ({
  page,
}) => {
  await openEditedFile(page);
  await openSaveDialog(page);

  await page.getByLabel('File name').fill('r1');
  await getDialogButton(page, 'Save').tap();

  const { fileName, bytes } = await downloadSharedFile(page);
  expect(fileName).toBe('r1.xlsx');
  expect(await readSavedText(bytes)).toBe('Edited');
  await getDialogButton(page, 'Done').tap();
  await getControl(page, 'Back').tap();
  expect(await downloadOriginal(page)).toEqual(ORIGINAL.buffer);
});

test('Save, Save and Share hand in the file', async ({ page }) => {
  await openEditedFile(page);

  await getControl(page, 'Save').tap();
  await getDialogButton(page, 'Save').tap();

  expect((await downloadSharedFile(page)).fileName).toBe('report_edited.xlsx');
});

test('Overwrite original changes the original', async ({ page }) => {
  await openEditedFile(page);

  await startOverwrite(page);
  await getDialogButton(page, 'Done').tap();
  await getControl(page, 'Back').tap();

  expect(await readSavedText(await downloadOriginal(page))).toBe('Edited');
});

test('a read-only original falls back to Save as new', async ({ page }) => {
  await openEditedFile(page);
  await injectFaults(page, { overwriteFailure: 'readOnly' });

  await startOverwrite(page);

  await expect(page.getByRole('alert')).toContainText("The original couldn't be overwritten");
  await getDialogButton(page, 'Save').tap();
  expect((await downloadSharedFile(page)).fileName).toBe('report_edited.xlsx');
});

test('a save succeeds once storage has been freed', async ({ page }) => {
  await openEditedFile(page);
  await injectFaults(page, { isStorageFull: true });
  await startOverwrite(page);
  await expect(page.getByRole('alert')).toContainText('Not enough space to save');

  await injectFaults(page, {});
  await getDialogButton(page, 'Save').tap();

  expect(await readSharedText(page)).toBe('Edited');
});

test('saving from the leave prompt offers Share and then returns to Home', async ({ page }) => {
  await openEditedFile(page);

  await getControl(page, 'Back').tap();
  await getDialogButton(page, 'Save').tap();
  await expect(page.getByLabel('File name')).toBeVisible();
  await getDialogButton(page, 'Save').tap();

  expect(await readSharedText(page)).toBe('Edited');
  await getDialogButton(page, 'Done').tap();
  await expect(page.getByRole('button', { name: /^report_edited\.xlsx,/ })).toBeVisible();
});

test('Discard names the photos and leaves no draft', async ({ page }) => {
  await openFile(page, ORIGINAL);
  await insertCameraPhotos(page, 'B4:B5', 2);

  await getControl(page, 'Back').tap();
  await getDialogButton(page, 'Discard 2 photos').tap();

  await visitHome(page);
  await expect(getControl(page, 'Continue')).toBeHidden();
});

test('the system back navigation asks before leaving', async ({ page }) => {
  await openEditedFile(page);

  await pressBrowserBack(page);
  await getDialogButton(page, 'Cancel').tap();

  await expect(page.getByText('Unsaved', { exact: true })).toBeVisible();
});

test('an overwrite that a reload interrupts can be finished from Home', async ({ page }) => {
  await openEditedFile(page);
  await injectFaults(page, { overwriteFailure: 'hang' });
  await startOverwrite(page);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '83');
  await injectFaults(page, {});
  await page.reload();

  await getControl(page, 'Finish saving').tap();

  await expect(page.getByText('Saved report.xlsx')).toBeVisible();
  expect(await readSavedText(await downloadOriginal(page))).toBe('Edited');
});
