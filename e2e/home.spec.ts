import type { Page } from '@playwright/test';

import { buildXlsx } from '../test/buildXlsx';
import { getFixturePath } from '../test/fixtures';
import { injectFaults } from './support/faults';
import { setStoredFile } from './support/fileStore';
import { openFile, pickFile, sendIncomingFile, visitHome, waitForWorkbook } from './support/home';
import { getPhoto, insertCameraPhotos, openCamera, takeShots } from './support/photos';
import { getDialogButton, saveAndDownload } from './support/save';
import { expect, test } from './support/test';
import { getControl } from './support/workbook';

const EMPTY_STATE_TEXT = 'Open an .xlsx file to begin';
const REPORT_PATH = getFixturePath('daily_report.xlsx');
const RECENT_FILE_NAME_PATTERN = /^daily_report\.xlsx, Today, \d\d:\d\d · \d+ KB$/;

const reloadWithRecentFile = async (page: Page): Promise<void> => {
  await openFile(page, REPORT_PATH);
  await page.reload();
};

const openBlankWorkbook = async (page: Page): Promise<void> => {
  const bytes = await buildXlsx({ sheets: [{ name: 'Site' }, { name: 'Roof' }] });
  await openFile(page, { name: 'survey.xlsx', buffer: Buffer.from(bytes) });
};

const reloadWithDraft = async (page: Page): Promise<void> => {
  await openBlankWorkbook(page);
  await page.getByRole('tab', { name: 'Roof' }).tap();
  await insertCameraPhotos(page, 'B2:B3', 2);
  await page.reload();
};

const sendAttachment = async (page: Page): Promise<void> => {
  const bytes = await buildXlsx({ sheets: [{ name: 'Audit' }] });
  await sendIncomingFile(page, { name: 'audit.xlsx', buffer: Buffer.from(bytes) });
  await expect(page.getByRole('tab', { name: 'Audit' })).toBeVisible();
};

test('acceptance check 1: a fresh install shows the empty state and Open file', async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  await expect(getControl(page, 'Open file')).toBeVisible();
});

test('an unknown route leads to Home', async ({ page }) => {
  await page.goto('/unknown');

  await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a refused file is replaced through "Choose another"', async ({ page }) => {
  await pickFile(page, { name: 'stock.csv', buffer: Buffer.from('Bolt,12') });
  await expect(page.getByRole('dialog')).toContainText(
    "This file can't be opened (.xlsx only, not password-protected)",
  );

  const fileChooser = page.waitForEvent('filechooser');
  await getControl(page, 'Choose another').tap();
  await (await fileChooser).setFiles(REPORT_PATH);

  await waitForWorkbook(page);
});

test.describe('a recent file', () => {
  test('reopens after a reload', async ({ page }) => {
    await reloadWithRecentFile(page);

    await getControl(page, RECENT_FILE_NAME_PATTERN).tap();

    await expect(page.getByRole('tab', { name: '7 Jan' })).toBeVisible();
  });

  test('is removed with a toast when it no longer exists', async ({ page }) => {
    await reloadWithRecentFile(page);
    await setStoredFile(page, 'Downloads/daily_report.xlsx', null);

    await getControl(page, RECENT_FILE_NAME_PATTERN).tap();

    await expect(page.getByText('daily_report.xlsx no longer exists')).toBeVisible();
    await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  });

  test('stays in the list when its grant is lost', async ({ page }) => {
    await reloadWithRecentFile(page);
    await injectFaults(page, { isGrantLost: true });

    await getControl(page, RECENT_FILE_NAME_PATTERN).tap();
    await getDialogButton(page, 'Cancel').tap();

    await expect(getControl(page, RECENT_FILE_NAME_PATTERN)).toBeVisible();
  });

  test('is shared from its menu', async ({ page }) => {
    await reloadWithRecentFile(page);
    const download = page.waitForEvent('download');

    await getControl(page, 'Options for daily_report.xlsx').tap();
    await getControl(page, 'Share').tap();

    expect((await download).suggestedFilename()).toBe('daily_report.xlsx');
  });

  test('shows a saved photo as its thumbnail after a reload', async ({ page }) => {
    await openBlankWorkbook(page);
    await insertCameraPhotos(page, 'B2', 1);
    await saveAndDownload(page, 'r1');
    await getControl(page, 'Back').tap();
    await page.getByTestId('recent-file-thumbnail').waitFor();

    await page.reload();

    await expect(getControl(page, /^r1\.xlsx,/).locator('img')).toHaveJSProperty(
      'naturalWidth',
      512,
    );
  });
});

test.describe('a draft', () => {
  test('continues on its sheet, with its photos, after a reload', async ({ page }) => {
    await reloadWithDraft(page);

    await getControl(page, 'Continue').tap();

    await expect(page.getByRole('tab', { name: 'Roof', selected: true })).toBeVisible();
    await expect(getPhoto(page, 'B3')).toBeVisible();
  });

  test('stays discarded after a confirmation that names its photos', async ({ page }) => {
    await reloadWithDraft(page);

    await getControl(page, 'Discard').tap();
    await expect(page.getByRole('dialog')).toContainText('2 photos');
    await getDialogButton(page, 'Discard').tap();
    await expect(page.getByText('Unsaved work in survey')).toBeHidden();
    await page.reload();

    await expect(page.getByText('Recent files')).toBeVisible();
    await expect(page.getByText('Unsaved work in survey')).toBeHidden();
  });
});

test.describe('Open with', () => {
  test('leaves Home under the workbook when Settings was open', async ({ page }) => {
    await visitHome(page);
    await getControl(page, 'Settings').tap();

    await sendAttachment(page);
    await getControl(page, 'Back').tap();

    await expect(getControl(page, /^audit\.xlsx,.* · Copy$/)).toBeVisible();
  });

  test('keeps the shots of an open camera as a draft', async ({ page }) => {
    await openBlankWorkbook(page);
    await openCamera(page, 'B2:B6');
    await takeShots(page, 2);
    await page.getByText('2 of 5').waitFor();

    await sendAttachment(page);
    await getControl(page, 'Back').tap();
    await getControl(page, 'Continue').tap();

    await expect(page.getByText('2 of 5')).toBeVisible();
  });
});
