import { applyCommandAt } from '@test/applyEdits';
import { buildLayout } from '@test/buildLayout';
import { readFixture } from '@test/fixtures';
import {
  LARGE_CELL_FORM,
  loadFixtureSheet,
  loadSampleSheet,
  NUMBERED_CELL_FORM,
} from '@test/formLayouts';
import { buildSheet, getSheetAt, loadWorkbook, parseRange } from '@test/workbooks';
import times from 'lodash/times';

import { insertPhotos } from '../commands/insertPhotos';
import { formatRangeReference } from '../reference';
import type { Sheet } from '../workbook';
import { findMatchingRanges } from './findMatchingRanges';

const findReferences = async (sheet: Sheet, reference: string): Promise<string[]> =>
  (await findMatchingRanges(sheet, parseRange(reference))).map(formatRangeReference);

describe('in a form', () => {
  it('finds the 40 targets of the inspection form', async () => {
    const sheet = await loadFixtureSheet('inspection_form.xlsx');
    expect(await findReferences(sheet, 'A3:D11')).toEqual(
      times(40, (index) => `A${index * 10 + 3}:D${index * 10 + 11}`),
    );
  });

  it('finds the six targets of the daily report in row-major order', async () => {
    expect(await findReferences(await loadFixtureSheet('daily_report.xlsx'), 'N21:Y29')).toEqual([
      'A10:L18',
      'N10:Y18',
      'A21:L29',
      'N21:Y29',
      'A32:L40',
      'N32:Y40',
    ]);
  });

  it('leaves out a target that has a photo', async () => {
    const file = { contentHash: 'a', sizeBytes: 1, pixelWidth: 40, pixelHeight: 30 };
    const insertion = { targetRange: parseRange('A10:L18'), file, description: '' };
    const workbook = applyCommandAt(
      await loadWorkbook(readFixture('daily_report.xlsx')),
      0,
      (sheet, report) => insertPhotos(report, sheet, [insertion], { size: { sizeMode: 'ratio' } }),
    );
    expect(await findReferences(getSheetAt(workbook), 'A10:L18')).toEqual([
      'N10:Y18',
      'A21:L29',
      'N21:Y29',
      'A32:L40',
      'N32:Y40',
    ]);
  });

  it('treats numbered placeholders as empty, and an area of the same size with other text as full', async () => {
    const sheet = await buildSheet({
      cells: { A1: 'Foto 1', D1: 'Bemerkung', A8: 'Foto 2' },
      merges: ['A1:C6', 'D1:F6', 'A8:C13', 'D8:F13'],
    });
    expect(await findReferences(sheet, 'A1:C6')).toEqual(['A1:C6', 'A8:C13']);
  });

  it('finds targets that each name their own photo', async () => {
    const sheet = await buildSheet({
      cells: { A1: 'Vue avant', D1: 'Vue arrière' },
      merges: ['A1:C6', 'D1:F6'],
    });
    expect(await findReferences(sheet, 'A1:C6')).toEqual(['A1:C6', 'D1:F6']);
  });

  it('accepts a target that is one row taller', async () => {
    const sheet = await buildSheet({ merges: ['A1:C10', 'A12:C22', 'A24:C26'] });
    expect(await findReferences(sheet, 'A1:C10')).toEqual(['A1:C10', 'A12:C22']);
  });

  it('finds large unmerged cells in several columns', async () => {
    expect(await findReferences(await buildLayout(LARGE_CELL_FORM), 'A2')).toEqual([
      'A2',
      'C2',
      'A4',
      'C4',
    ]);
  });

  it('finds adjacent cells with numbered placeholders', async () => {
    expect(await findReferences(await buildLayout(NUMBERED_CELL_FORM), 'A1')).toEqual([
      'A1',
      'B1',
      'A2',
      'B2',
    ]);
  });

  it.each([
    ['is aligned to the top', { topAligned: 'D2 D9 D16' }],
    ['is mostly filled in', { cells: { D2: 'Crack', D9: 'Damp' } }],
    [
      'repeats one heading',
      { cells: { A1: 'Roof', D1: 'Notes', A8: 'Wall', D8: 'Notes', D15: 'Notes' } },
    ],
    ['lacks the Arabic placeholder', { cells: { A2: 'صورة ١', A9: 'صورة ٢', A16: 'صورة ٣' } }],
  ])('leaves out a notes area of the same size that %s', async (_, layout) => {
    const sheet = await buildLayout({
      ...layout,
      merges: 'A2:C7 D2:F7 A9:C14 D9:F14 A16:C21 D16:F21',
    });
    expect(await findReferences(sheet, 'A2:C7')).toEqual(['A2:C7', 'A9:C14', 'A16:C21']);
  });

  it('finds only the cell itself on a blank sheet', async () => {
    expect(await findReferences(await buildSheet({}), 'B2')).toEqual(['B2']);
  });
});

describe('in a list', () => {
  const cells = {
    A1: 'Stock',
    A3: 'Item',
    B3: 'Photo',
    C3: 'Count',
    A4: 'Nut',
    C4: 1,
    A5: 'Bolt',
    C5: 2,
    A6: 'Pin',
    C6: 3,
  };

  it("finds the column's data rows in a table", async () => {
    const sheet = await loadFixtureSheet('asset_register.xlsx');
    expect(await findReferences(sheet, 'C4')).toEqual(times(2000, (index) => `C${index + 4}`));
  });

  it('stays in the column when other columns are as large', async () => {
    expect(await findReferences(await loadSampleSheet(), 'B5')).toEqual([
      'B4',
      'B5',
      'B6',
      'B7',
      'B8',
      'B9',
      'B10',
      'B11',
    ]);
  });

  it('leaves out the title and the notes under the list', async () => {
    expect(
      await findReferences(await buildSheet({ cells: { ...cells, A8: 'Signed' } }), 'B4'),
    ).toEqual(['B4', 'B5', 'B6']);
  });

  it('leaves out the total row', async () => {
    const sheet = await buildSheet({
      cells: { ...cells, A7: 'Total', C7: { formula: 'SUM(C4:C6)', value: 6 } },
    });
    expect(await findReferences(sheet, 'B4')).toEqual(['B4', 'B5', 'B6']);
  });

  it('leaves out a cell that has text', async () => {
    expect(
      await findReferences(await buildSheet({ cells: { ...cells, B5: 'n/a' } }), 'B4'),
    ).toEqual(['B4', 'B6']);
  });

  it('leaves out a merged section heading', async () => {
    expect(await findReferences(await buildSheet({ cells, merges: ['A5:C5'] }), 'B4')).toEqual([
      'B4',
      'B6',
    ]);
  });
});
