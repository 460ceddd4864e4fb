import { addPhotos, parseRanges } from '@test/commands';
import { setInCellPicture } from '@test/sheetParts';
import { buildSheet, buildWorkbook, getSheetAt } from '@test/workbooks';

import { clearCells } from './clearCells';
import { countLostContent, listProtectedChanges } from './entryEffects';
import { toggleBold } from './formatCells';
import { mergeCells } from './mergeCells';
import { resizeCells } from './resizeCells';
import { renameSheet } from './sheets';

const ROW = parseRanges('A1:C1');

describe('countLostContent', () => {
  it('counts the values and formulas that Delete removes', async () => {
    const sheet = await buildSheet({ cells: { A1: 1, B1: { formula: 'A1' } } });
    expect(countLostContent(sheet, clearCells(sheet, ROW))).toEqual({
      valueCount: 2,
      formulaCount: 1,
      pictureCount: 0,
    });
  });

  it('does not count the value that Merge moves', async () => {
    const sheet = await buildSheet({ cells: { B1: 'x', C1: 'x' } });
    expect(countLostContent(sheet, mergeCells(sheet, ROW)).valueCount).toBe(1);
  });

  it('counts the photos that Merge discards', async () => {
    const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'A1 B1 C1'));
    expect(countLostContent(sheet, mergeCells(sheet, ROW)).pictureCount).toBe(2);
  });

  it('counts an in-cell picture as a picture', async () => {
    const sheet = setInCellPicture(await buildSheet({}), 'B1');
    expect(countLostContent(sheet, mergeCells(sheet, ROW))).toEqual({
      valueCount: 0,
      formulaCount: 0,
      pictureCount: 1,
    });
  });

  it('counts nothing for a change of format', async () => {
    const sheet = await buildSheet({ cells: { A1: { formula: 'B1' } } });
    expect(countLostContent(sheet, toggleBold(sheet, ROW)).valueCount).toBe(0);
  });
});

describe('listProtectedChanges', () => {
  it('lists only the cells whose content changes', async () => {
    const sheet = await buildSheet({ cells: { B1: 1 } });
    expect(listProtectedChanges(clearCells(sheet, ROW))).toEqual([
      { kind: 'content', ranges: parseRanges('B1') },
    ]);
  });

  it.each([
    ['cellFormat', toggleBold],
    ['merge', mergeCells],
  ])('lists a %s change', async (kind, command) => {
    expect(listProtectedChanges(command(await buildSheet({}), ROW))).toEqual([{ kind }]);
  });

  it('lists row and column changes', async () => {
    const entry = resizeCells(await buildSheet({}), ROW, { width: 120, height: 90 });
    expect(listProtectedChanges(entry)).toEqual([{ kind: 'rowFormat' }, { kind: 'columnFormat' }]);
  });

  it('lists a picture change', async () => {
    const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'A1'));
    expect(listProtectedChanges(clearCells(sheet, ROW))).toEqual([{ kind: 'pictures' }]);
  });

  it('lists a sheet command as a structure change', async () => {
    const workbook = await buildWorkbook();
    const entry = renameSheet(workbook, getSheetAt(workbook).id, 'Site');
    expect(listProtectedChanges(entry)).toEqual([{ kind: 'structure' }]);
  });
});
