import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { SAMPLE_REPORT_PATH } from '@test/fixtures';

import type { DocumentAccess } from '@/services/documents';

import { captureState } from '../support/captureState';
import { injectFaults } from '../support/faults';
import { openFile } from '../support/home';
import { insertCameraPhotos } from '../support/photos';
import { getDialogButton, openSaveDialog, startOverwrite } from '../support/save';
import { expect, test } from '../support/test';
import { enterCellText, getControl } from '../support/workbook';

const openEditedFile = async (page: Page, documentAccess?: DocumentAccess): Promise<void> => {
  await injectFaults(page, { documentAccess });
  await openFile(page, { name: 'Harbour yard.xlsx', buffer: readFileSync(SAMPLE_REPORT_PATH) });
  await enterCellText(page, 'C4', 'Repair');
  await insertCameraPhotos(page, 'B4:B6', 3);
};

const captureAfterText = async (page: Page, text: string, stateName: string): Promise<void> => {
  await expect(page.getByText(text)).toBeVisible();
  await captureState(page, stateName);
};

test('both options, invalid name, name taken, and saved', async ({ page }) => {
  await openEditedFile(page);
  await openSaveDialog(page);
  await captureState(page, 'save-both-options');

  await page.getByLabel('File name').fill('Harbour yard 8/1');
  await captureAfterText(page, "can't contain", 'save-name-invalid');

  await page.getByLabel('File name').fill('Harbour yard');
  await getDialogButton(page, 'Change folder').tap();
  await getDialogButton(page, 'Save').tap();
  await captureAfterText(page, 'already has a file', 'save-name-taken');

  await page.getByLabel('File name').fill('Harbour yard_edited');
  await getDialogButton(page, 'Save').tap();
  await captureAfterText(page, 'will update', 'save-saved');
});

test('unsaved-work prompt and overwrite unavailable', async ({ page }) => {
  await openEditedFile(page, 'attachment');
  await getControl(page, 'Back').tap();
  await captureAfterText(page, 'Save before you leave?', 'save-leave-prompt');

  await getDialogButton(page, 'Save').tap();
  await captureAfterText(page, 'This is a copy of an attachment', 'save-overwrite-unavailable');
});

test("the original's directory and a wrong directory", async ({ page }) => {
  await openEditedFile(page, 'needsDirectory');
  await startOverwrite(page);
  await captureAfterText(page, "Choose the original's folder", 'save-choose-directory');

  await injectFaults(page, { pickedDirectory: 'Invoices' });
  await getDialogButton(page, 'Choose folder').tap();
  await captureAfterText(page, "It isn't in that folder", 'save-wrong-directory');
});

for (const [stateName, faults, text] of [
  ['save-original-changed', { isOriginalChanged: true }, 'The original has changed'],
  ['save-read-only', { overwriteFailure: 'readOnly' }, "couldn't be overwritten"],
  ['save-storage-full', { isStorageFull: true }, 'Not enough space to save'],
] as const) {
  test(stateName, async ({ page }) => {
    await openEditedFile(page);
    await injectFaults(page, faults);
    await startOverwrite(page);
    await captureAfterText(page, text, stateName);
  });
}

test('saving and interrupted overwrite', async ({ page }) => {
  await openEditedFile(page);
  await injectFaults(page, { fileDelayMs: 2000 });
  await startOverwrite(page);
  await captureAfterText(page, 'Putting the workbook together', 'save-saving');

  await injectFaults(page, { overwriteFailure: 'partialWrite' });
  await captureAfterText(page, 'only partly written', 'save-restore-failed');

  await page.reload();
  await captureAfterText(page, 'was interrupted', 'home-interrupted-overwrite');
});
