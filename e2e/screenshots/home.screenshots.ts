import type { Page } from '@playwright/test';
import { buildXlsx } from '@test/buildXlsx';
import { readSampleReport } from '@test/fixtures';

import { getJournalPath } from '@/actions/storagePaths';

import { getStorageKey } from '../../dev/fakeStorageService';
import { captureState } from '../support/captureState';
import { injectFaults } from '../support/faults';
import { setStoredFile } from '../support/fileStore';
import { openFile, pickFile, visitHome } from '../support/home';
import { insertCameraPhotos } from '../support/photos';
import { getDialogButton, saveAndDownload } from '../support/save';
import { test } from '../support/test';
import { getControl } from '../support/workbook';

const LONG_FILE_NAME =
  'Northern depot quarterly roof and drainage inspection_final_v12_approved_by_client.xlsx';

const openReportAs = (page: Page, name: string): Promise<void> =>
  openFile(page, { name, buffer: Buffer.from(readSampleReport()) });

const addRecentFile = async (page: Page, name: string): Promise<void> => {
  await openReportAs(page, name);
  await getControl(page, 'Back').tap();
};

/** Leaves a recent file with a thumbnail, and a draft of it with three more photos. */
const addDraft = async (page: Page, name: string): Promise<void> => {
  await openReportAs(page, 'Inspection form.xlsx');
  await insertCameraPhotos(page, 'B4', 1);
  await saveAndDownload(page, name);
  await insertCameraPhotos(page, 'B5:B7', 3);
  await page.reload();
  await getControl(page, 'Continue').waitFor();
};

const captureDialog = async (page: Page, stateName: string): Promise<void> => {
  await page.getByRole('dialog').waitFor();
  await captureState(page, stateName);
};

test('empty', async ({ page }) => {
  await visitHome(page);
  await captureState(page, 'home-empty');
});

test('draft and recent files', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-02T09:20');
  await addRecentFile(page, 'Asset register 2027.xlsx');
  await page.clock.setSystemTime('2027-01-08T16:40');
  await addRecentFile(page, 'Playground audit.xlsx');
  await page.clock.setSystemTime('2027-01-09T14:05');
  await addDraft(page, 'Harbour yard');
  await captureState(page, 'home-draft');

  await getControl(page, /^Harbour yard\.xlsx,/).tap();
  await captureDialog(page, 'home-draft-offer');
  await getControl(page, 'Cancel').tap();

  await getControl(page, 'Discard').tap();
  await captureDialog(page, 'home-draft-discard');
  await getDialogButton(page, 'Discard').tap();
  await captureState(page, 'home-recent-files');

  await getControl(page, 'Options for Harbour yard.xlsx').tap();
  await captureState(page, 'home-recent-file-menu');
});

test('long names', async ({ page }) => {
  await injectFaults(page, { documentAccess: 'needsDirectory' });
  await addDraft(page, LONG_FILE_NAME);
  await captureState(page, 'home-long-names');
});

test('unreadable drafts', async ({ page }) => {
  await addRecentFile(page, 'Playground audit.xlsx');
  await setStoredFile(page, getStorageKey(getJournalPath('damaged')), 'not a journal');
  await setStoredFile(page, getStorageKey(getJournalPath('newer')), '{"version":999}');
  await page.reload();
  await page.getByText("Unsaved work that can't be read").waitFor();
  await captureState(page, 'home-unreadable-drafts');
});

test('missing file', async ({ page }) => {
  await addRecentFile(page, 'Playground audit.xlsx');
  await addRecentFile(page, 'Block C facade.xlsx');
  await setStoredFile(page, 'Downloads/Block C facade.xlsx', null);
  await getControl(page, /^Block C facade\.xlsx,/).tap();
  await captureState(page, 'home-missing-file');
});

test('lost grant', async ({ page }) => {
  await addRecentFile(page, 'Block C facade.xlsx');
  await injectFaults(page, { isGrantLost: true });
  await getControl(page, /^Block C facade\.xlsx,/).tap();
  await captureDialog(page, 'home-lost-grant');
});

test('large file warning', async ({ page }) => {
  await pickFile(page, { name: 'Block C facade.xlsx', buffer: Buffer.alloc(33_000_000) });
  await captureDialog(page, 'home-large-file');
});

test('opening', async ({ page }) => {
  await injectFaults(page, { fileDelayMs: 2000 });
  await pickFile(page, { name: 'Block C facade.xlsx', buffer: Buffer.from(readSampleReport()) });
  await page.getByText('Reading the file').waitFor();
  await captureState(page, 'home-opening');
});

test('refused', async ({ page }) => {
  await pickFile(page, { name: 'Stock 2019.xls', buffer: Buffer.from('not a package') });
  await captureDialog(page, 'home-refused');
});

test('over a limit', async ({ page }) => {
  const bytes = await buildXlsx({ afterSheetsXml: '<a>'.repeat(101) + '</a>'.repeat(101) });
  await pickFile(page, { name: 'Export.xlsx', buffer: Buffer.from(bytes) });
  await captureDialog(page, 'home-over-limit');
});

test('storage full', async ({ page }) => {
  await injectFaults(page, { isStorageFull: true });
  await getControl(page, 'Try a sample report').tap();
  await captureDialog(page, 'home-storage-full');
});
