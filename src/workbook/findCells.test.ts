import { applyCellValue } from '@test/applyEdits';
import { readFixture } from '@test/fixtures';
import { buildSheet, buildWorkbook, getSheetAt, loadWorkbook } from '@test/workbooks';

import { TaskCanceledError } from '@/helpers/task';

import { findCells } from './findCells';
import { formatCellReference } from './reference';
import type { Sheet } from './workbook';

const findReferences = async (sheet: Sheet, query: string): Promise<string[]> =>
  (await findCells(sheet, query)).map(({ position }) => formatCellReference(position));

const loadRegister = async () => getSheetAt(await loadWorkbook(readFixture('asset_register.xlsx')));

it('ignores case and accents', async () => {
  const sheet = await buildSheet({ cells: { A1: 'Façade', A2: 'Roof', A3: 'FACADE east' } });
  expect(await findReferences(sheet, 'facadé')).toEqual(['A1', 'A3']);
});

it("lists a match with the rest of its row's text", async () => {
  const sheet = await buildSheet({ cells: { A1: 'PC1234', B1: 'Laptop', D1: 'Room 4' } });
  expect(await findCells(sheet, 'pc12')).toEqual([
    { position: { row: 0, column: 0 }, text: 'PC1234', rowText: 'Laptop · Room 4' },
  ]);
});

it('finds a number', async () => {
  expect(await findReferences(await buildSheet({ cells: { A1: 12, B2: 98765 } }), '876')).toEqual([
    'B2',
  ]);
});

it('finds a date as it is displayed', async () => {
  const sheet = await buildSheet(
    { cells: { A1: { value: 46395, styleIndex: 1 } } },
    {
      stylesXml:
        '<numFmts><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/></numFmts><cellXfs><xf/><xf numFmtId="164"/></cellXfs>',
    },
  );
  expect(await findReferences(sheet, '08/01/2027')).toEqual(['A1']);
});

it('finds a tag that a number format pads and prefixes', async () => {
  const sheet = await buildSheet(
    { cells: { A1: { value: 1234, styleIndex: 1 } } },
    {
      stylesXml:
        '<numFmts><numFmt numFmtId="164" formatCode="&quot;PC&quot;00000"/></numFmts><cellXfs><xf/><xf numFmtId="164"/></cellXfs>',
    },
  );
  expect(await findReferences(sheet, 'PC01234')).toEqual(['A1']);
});

it('searches edited text instead of the text that it replaced', async () => {
  const workbook = await buildWorkbook({ sheets: [{ cells: { A1: 'Pump' } }] });
  const editedWorkbook = applyCellValue(applyCellValue(workbook, 'A1', 'Valve'), 'C7', 'Pump');
  expect(await findReferences(getSheetAt(editedWorkbook), 'pump')).toEqual(['C7']);
});

it('skips a hidden row', async () => {
  const sheet = await buildSheet({
    rowsXml: '<row r="1" hidden="1"><c r="A1"><v>55</v></c></row>',
  });
  expect(await findReferences(sheet, '55')).toEqual([]);
});

it('finds one asset tag in a register', async () => {
  expect(await findReferences(await loadRegister(), '01234')).toEqual(['A1237']);
});

it('stops at 100 matches', async () => {
  expect(await findReferences(await loadRegister(), 'bay')).toHaveLength(100);
});

it('rejects when the search is canceled', async () => {
  await expect(
    findCells(await loadRegister(), 'bay', { signal: AbortSignal.abort() }),
  ).rejects.toThrow(TaskCanceledError);
});
