import { applyCellValue } from '@test/applyEdits';
import { buildXlsx } from '@test/buildXlsx';
import { applyEntry } from '@test/commands';
import { readFixture } from '@test/fixtures';
import { buildFormattedCell } from '@test/sheetParts';
import { buildSheet, buildWorkbook, getSheetAt, loadWorkbook, parseCell } from '@test/workbooks';

import { TaskCanceledError } from '@/helpers/task';
import { readWorkbook } from '@/xlsx/readWorkbook';

import { setCellValue } from './commands/setCellValue';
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

it.each([
  ['08/01/2027', 'dd/mm/yyyy', 46_395],
  ['2027', 'dd/mm/yyyy', 46_395],
  ['8 jan', 'd mmm yyyy', 46_395],
  ['september', 'mmmm yyyy', 46_640],
  ['friday 8 january', 'dddd d mmmm', 46_395],
  ['1月8日', 'm"月"d"日"', 46_395],
  ['6:00 pm', 'h:mm AM/PM', 0.75],
  ['£4,995', '"£"#,##0.00', 4995.86],
  ['4995', '"£"#,##0.00', 4995.86],
  ['4996', '0', 4995.86],
  ['12 kg', '0" kg"', 12],
  ['25%', '0%', 0.25],
  ['PC01234', '"PC"00000', 1234],
])('finds %s in a number with the format %s', async (query, numberFormat, value) => {
  expect(await findReferences(await buildFormattedCell(numberFormat, { value }), query)).toEqual([
    'A1',
  ]);
});

it('finds a number by the decimal comma that it displays', async () => {
  const bytes = await buildXlsx({ sheets: [{ cells: { A1: 12.5 } }] });
  const sheet = getSheetAt((await readWorkbook(bytes, { languageTag: 'de-DE' })).workbook);
  await sheet.source.load();
  expect(await findReferences(sheet, '12,5')).toEqual(['A1']);
});

it('finds a typed date by its month name', async () => {
  const sheet = await buildFormattedCell('d mmm yyyy');
  const editedSheet = applyEntry(sheet, setCellValue(sheet, parseCell('A1'), 46_395));
  expect(await findReferences(editedSheet, 'jan')).toEqual(['A1']);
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
