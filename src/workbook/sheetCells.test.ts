import { applyCellValue } from '@test/applyEdits';
import { buildStyledSheet } from '@test/sheetParts';
import { buildWorkbook, getSheetAt, parseCell } from '@test/workbooks';

import { getCell, getRowCells } from './sheetCells';

it.each([
  ['B1', 'its column', 1],
  ['B2', 'its row before its column', 2],
  ['C2', 'its own record', 3],
  ['D1', 'the default', 0],
])('takes the format of %s from %s', async (reference, _, styleIndex) => {
  const sheet = await buildStyledSheet({
    beforeDataXml: '<cols><col min="2" max="3" width="9" style="1"/></cols>',
    rowsXml: '<row r="2" s="2" customFormat="1"><c r="C2" s="3"/></row>',
  });
  expect(getCell(sheet, parseCell(reference)).format).toEqual({ styleIndex });
});

it('returns the stored and the edited cells of a row', async () => {
  const workbook = applyCellValue(await buildWorkbook({ sheets: [{ cells: { A1: 1 } }] }), 'C1', 3);
  expect([...getRowCells(getSheetAt(workbook), 0)]).toMatchObject([
    [0, { content: { value: 1 } }],
    [2, { content: { value: 3 } }],
  ]);
});

it('keeps the identity of an edited row when another row is edited', async () => {
  const workbook = applyCellValue(await buildWorkbook(), 'A1', 1);
  expect(getRowCells(getSheetAt(applyCellValue(workbook, 'A2', 2)), 0)).toBe(
    getRowCells(getSheetAt(workbook), 0),
  );
});
