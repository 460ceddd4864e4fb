import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createJpeg } from '@test/createJpeg';
import { getFixturePath, readFixture } from '@test/fixtures';

import { fillDailyReport } from '../e2e/support/dailyReport';
import { openFile } from '../e2e/support/home';
import { confirmPreview, pickGalleryPhotos } from '../e2e/support/photos';
import { saveAndDownload } from '../e2e/support/save';
import { expect, test } from '../e2e/support/test';
import { getControl, selectCells } from '../e2e/support/workbook';
import { inspectWorkbook } from './libreOffice';
import { listLayoutFaults, listPhotos } from './photoLayout';

/** Optional: JPEGs to use instead of generated ones, and a directory to keep the saved files in. */
const PHOTO_DIRECTORY = process.env.PHOTO_DIRECTORY;
const OUTPUT_DIRECTORY = process.env.OUTPUT_DIRECTORY;

const TARGETS_BY_FILE_NAME = {
  'inspection_form.xlsx': [
    'A3:D11',
    'A13:D21',
    'A23:D31',
    'A33:D41',
    'A43:D51',
    'A53:D61',
    'A63:D71',
    'A73:D81',
  ],
  'daily_report.xlsx': ['A10:L18', 'N10:Y18', 'A21:L29', 'N21:Y29', 'A32:L40', 'N32:Y40'],
  'asset_register.xlsx': ['C4', 'C5', 'C6', 'C7', 'C8', 'C9', 'C10', 'C11'],
} as const;

const loadPhotos = (photoCount: number): Uint8Array[] => {
  if (!PHOTO_DIRECTORY) {
    return Array.from({ length: photoCount }, (_, index) =>
      createJpeg(60 + index * 8, 90 + index * 30, 120),
    );
  }
  return readdirSync(PHOTO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.jpg'))
    .slice(0, photoCount)
    .map((fileName) => readFileSync(path.join(PHOTO_DIRECTORY, fileName)));
};

for (const [fileName, references] of Object.entries(TARGETS_BY_FILE_NAME)) {
  test(`gallery photos in ${fileName} lie undistorted inside their cells in LibreOffice`, async ({
    page,
  }) => {
    await openFile(page, getFixturePath(fileName));
    await selectCells(page, references[0]);
    await getControl(page, 'Similar').tap();
    await page.getByRole('button', { name: /^Insert [\d,]+ photos$/ }).tap();
    await pickGalleryPhotos(page, loadPhotos(references.length));
    await confirmPreview(page);
    const bytes = await saveAndDownload(page);
    if (OUTPUT_DIRECTORY) writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), bytes);

    const photos = listPhotos((await inspectWorkbook(bytes))[0]);
    expect(photos.map(({ reference }) => reference)).toEqual(references);
    expect(photos.flatMap(listLayoutFaults)).toEqual([]);
  });
}

test.describe("a new day's report in LibreOffice", () => {
  const inspectOriginal = () => inspectWorkbook(readFixture('daily_report.xlsx'));

  test('has its own name, print range and total', async ({ page }) => {
    const [copy] = await inspectWorkbook(await fillDailyReport(page));
    expect(copy).toMatchObject({
      name: '8 Jan',
      printRanges: "'8 Jan'.A1:'8 Jan'.Y42",
      texts: { S8: '53.5' },
    });
  });

  test('keeps the logo', async ({ page }) => {
    const [original] = await inspectOriginal();
    const [copy] = await inspectWorkbook(await fillDailyReport(page));
    expect(copy?.pictures[0]).toEqual(original?.pictures[0]);
  });

  test('has the six new photos', async ({ page }) => {
    const [copy] = await inspectWorkbook(await fillDailyReport(page));
    expect(listPhotos(copy)).toHaveLength(6);
  });

  test('leaves the earlier day unchanged', async ({ page }) => {
    const [, ...otherSheets] = await inspectWorkbook(await fillDailyReport(page));
    expect(otherSheets).toEqual(await inspectOriginal());
  });
});
