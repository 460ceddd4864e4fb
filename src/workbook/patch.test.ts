import { buildSheet, buildWorkbook, getSheetAt, parseRange } from '@test/workbooks';

import {
  applyPatch,
  applySheetPatch,
  type CellPatchEntry,
  invertSheetPatch,
  type SheetPatch,
} from './patch';
import { EMPTY_OVERLAY } from './workbook';

const createCellEntry = (row: number, value: number): CellPatchEntry => ({
  row,
  column: 0,
  edit: { content: { value } },
});

it('does not modify the sheet that it patches', async () => {
  const sheet = applySheetPatch(await buildSheet({}), { cells: [createCellEntry(0, 1)] });
  applySheetPatch(sheet, { cells: [createCellEntry(0, 2)] });
  expect(sheet.overlay.cells.get(0)?.get(0)).toEqual({ content: { value: 1 } });
});

it('removes a row together with its last entry', async () => {
  const sheet = applySheetPatch(await buildSheet({}), { cells: [createCellEntry(0, 1)] });
  expect(applySheetPatch(sheet, { cells: [{ row: 0, column: 0, edit: null }] }).overlay).toEqual(
    EMPTY_OVERLAY,
  );
});

it('keeps the identity of the rows that it does not touch', async () => {
  const sheet = applySheetPatch(await buildSheet({}), { cells: [createCellEntry(0, 1)] });
  const { overlay } = applySheetPatch(sheet, { cells: [createCellEntry(1, 2)] });
  expect(overlay.cells.get(0)).toBe(sheet.overlay.cells.get(0));
});

it('keeps the identity of the sheets that it does not touch', async () => {
  const workbook = await buildWorkbook({ sheets: [{}, {}] });
  const patchedWorkbook = applyPatch(workbook, {
    sheets: [{ sheetId: getSheetAt(workbook).id, name: 'Site' }],
  });
  expect(getSheetAt(patchedWorkbook, 1)).toBe(getSheetAt(workbook, 1));
});

it('is reverted by its inverse', async () => {
  const sheet = applySheetPatch(await buildSheet({}), {
    cells: [createCellEntry(0, 1)],
    rowHeights: [{ key: 0, value: 30 }],
  });
  const patch: SheetPatch = {
    sheetId: sheet.id,
    name: 'Site',
    cells: [createCellEntry(0, 2), createCellEntry(1, 3)],
    rowHeights: [{ key: 0, value: null }],
    columnWidths: [{ key: 0, value: 20 }],
    merges: [{ key: 'A1:B1', value: { range: parseRange('A1:B1'), isMerged: true } }],
    pictures: [{ key: 'original-0', value: 'deleted' }],
  };
  expect(applySheetPatch(applySheetPatch(sheet, patch), invertSheetPatch(sheet, patch))).toEqual(
    sheet,
  );
});

it('throws for a sheet that the workbook does not have', async () => {
  const workbook = await buildWorkbook();
  expect(() => applyPatch(workbook, { sheets: [{ sheetId: 'missing' }] })).toThrow(
    'sheetId missing',
  );
});
