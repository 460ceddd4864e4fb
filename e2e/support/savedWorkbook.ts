import type { Page } from '@playwright/test';
import ExcelJS from 'exceljs';

import { saveAndDownload } from './save';

/** Reads the worksheets of a saved file, in tab order, with an independent reader. */
export const readWorksheets = async (bytes: Uint8Array): Promise<ExcelJS.Worksheet[]> =>
  (await new ExcelJS.Workbook().xlsx.load(new Uint8Array(bytes).buffer)).worksheets;

export const saveAndReadFirstSheet = async (page: Page): Promise<ExcelJS.Worksheet> => {
  const [worksheet] = await readWorksheets(await saveAndDownload(page));
  if (!worksheet) throw new Error('the saved file has no worksheet');
  return worksheet;
};
