import { expect, type Page } from '@playwright/test';

import { XLSX_MIME_TYPE } from '@/services/documents';

export interface NamedBuffer {
  name: string;
  buffer: Buffer;
}

/** Loads the app, unless `page` already shows it. */
export const visitHome = async (page: Page): Promise<void> => {
  if (page.url() === 'about:blank') await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try a sample report' })).toBeVisible();
};

export const waitForWorkbook = (page: Page): Promise<void> =>
  expect(page.getByLabel('Cell reference')).toBeVisible();

/** Presses Open file on Home and picks `file`, without waiting for the result. */
export const pickFile = async (page: Page, file: string | NamedBuffer): Promise<void> => {
  await visitHome(page);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Open file', exact: true }).tap(),
  ]);
  await fileChooser.setFiles(
    typeof file === 'string' ? file : { ...file, mimeType: XLSX_MIME_TYPE },
  );
};

export const openFile = async (page: Page, file: string | NamedBuffer): Promise<void> => {
  await pickFile(page, file);
  await waitForWorkbook(page);
};

export const openSample = async (page: Page): Promise<void> => {
  await visitHome(page);
  await page.getByRole('button', { name: 'Try a sample report' }).tap();
  await waitForWorkbook(page);
};

/** Simulates "Open with": the dev entry point treats a file dropped on the page as incoming. */
export const sendIncomingFile = (page: Page, { name, buffer }: NamedBuffer): Promise<void> =>
  page.evaluate(
    ({ fileName, bytes }) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], fileName));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { fileName: name, bytes: [...buffer] },
  );
