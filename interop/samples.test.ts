import { applyCellValue, applyCommandAt } from '@test/applyEdits';
import { createJpeg } from '@test/createJpeg';
import { readFixture } from '@test/fixtures';
import { saveWorkbook } from '@test/saveWorkbook';
import { copySheetAt, moveSheetAt, renameSheetAt } from '@test/workbookEdits';
import { loadWorkbook, parseRange } from '@test/workbooks';
import times from 'lodash/times';

import { ENLARGED_CELL_SIZE, insertPhotos } from '@/workbook/commands/insertPhotos';
import type { PhotoFile } from '@/workbook/drawing';
import type { Workbook } from '@/workbook/workbook';

import type { DisplayedSheet } from './flatSpreadsheet';
import { inspectWorkbook } from './libreOffice';
import { listLayoutFaults, listPhotos } from './photoLayout';

const REPORT_TARGETS = ['A10:L18', 'N10:Y18', 'A21:L29', 'N21:Y29', 'A32:L40', 'N32:Y40'];
const INSPECTION_TARGETS = times(40, (index) => `A${index * 10 + 3}:D${index * 10 + 11}`);
const REGISTER_TARGETS = ['C4', 'C5', 'C6', 'C1237', 'C2003'];

const photos = new Map<string, Uint8Array>();

/** Cycles through portrait, landscape and panoramic images. */
const createPhotoFile = (index: number): PhotoFile => {
  const size = { pixelWidth: 90 * 2 ** (index % 3), pixelHeight: 120 };
  const bytes = createJpeg(60 + index * 4, size.pixelWidth, size.pixelHeight);
  photos.set(String(index), bytes);
  return { ...size, contentHash: String(index), sizeBytes: bytes.length };
};

const fillTargets = (workbook: Workbook, references: string[]): Workbook => {
  const insertions = references.map((reference, index) => ({
    targetRange: parseRange(reference),
    file: createPhotoFile(index),
    description: '',
  }));
  const options = { size: { sizeMode: 'ratio' }, enlargedCellSize: ENLARGED_CELL_SIZE } as const;
  return applyCommandAt(workbook, 0, (sheet) => insertPhotos(workbook, sheet, insertions, options));
};

const inspectSaved = async (workbook: Workbook): Promise<DisplayedSheet[]> =>
  inspectWorkbook(await saveWorkbook(workbook, photos));

describe.each([
  ['daily_report.xlsx', REPORT_TARGETS],
  ['inspection_form.xlsx', INSPECTION_TARGETS],
  ['asset_register.xlsx', REGISTER_TARGETS],
])('Keep ratio photos in %s', (fileName, references) => {
  let sheet: DisplayedSheet | undefined;

  beforeAll(async () => {
    [sheet] = await inspectSaved(
      fillTargets(await loadWorkbook(readFixture(fileName)), references),
    );
  });

  it('appear in their target cells', () => {
    expect(listPhotos(sheet).map(({ reference }) => reference)).toEqual(references);
  });

  it('acceptance check 5: sit inside their cells and are not distorted', () => {
    expect(listPhotos(sheet).map(listLayoutFaults)).toEqual(references.map(() => []));
  });
});

it('recalculates the totals on both sheets after an hours figure changes', async () => {
  const workbook = await loadWorkbook(readFixture('daily_report.xlsx'));
  const [report, totals] = await inspectSaved(applyCellValue(workbook, 'S5', 30));
  expect([report?.texts.S8, totals?.texts.B2]).toEqual(['53.5', '53.5']);
});

describe('a daily report that is copied, renamed, moved left and filled in', () => {
  let originalSheets: DisplayedSheet[];
  let sheets: DisplayedSheet[];

  beforeAll(async () => {
    const bytes = readFixture('daily_report.xlsx');
    const renamed = renameSheetAt(copySheetAt(await loadWorkbook(bytes), 0), 1, '8 Jan');
    const edited = applyCellValue(moveSheetAt(renamed, 1, 'left'), 'S5', 30);
    originalSheets = await inspectWorkbook(bytes);
    sheets = await inspectSaved(fillTargets(edited, REPORT_TARGETS));
  });

  it('has the right print area on each sheet', () => {
    expect(sheets.map(({ name, printRanges }) => [name, printRanges])).toEqual([
      ['8 Jan', "'8 Jan'.A1:'8 Jan'.Y42"],
      ['7 Jan', "'7 Jan'.A1:'7 Jan'.Y42"],
      ['Totals', 'Totals.A1:Totals.B10'],
    ]);
  });

  it('has the logo on the copy and on its source', () => {
    const [originalLogo] = originalSheets[0]?.pictures ?? [];
    expect(originalLogo?.reference).toBe('T1');
    expect(sheets.map(({ pictures }) => pictures[0])).toEqual([
      originalLogo,
      originalLogo,
      undefined,
    ]);
  });

  it('shows the new total on the copy', () => {
    expect(sheets[0]?.texts.S8).toBe('53.5');
  });

  it('leaves the other sheets unchanged', () => {
    expect(sheets.slice(1)).toEqual(originalSheets);
  });
});
