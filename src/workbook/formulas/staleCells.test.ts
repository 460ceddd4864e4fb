import { applyCellValue, applyCommandAt } from '@test/applyEdits';
import { buildTable } from '@test/buildTable';
import type { XlsxDefinition } from '@test/buildXlsx';
import { copySheetAt, renameSheetAt } from '@test/workbookEdits';
import { buildWorkbook, parseRange } from '@test/workbooks';

import { formatCells } from '../commands/formatCells';
import { formatCellReference } from '../reference';
import { getSheet, type Workbook } from '../workbook';
import { findStaleCells } from './staleCells';

const listStaleReferences = async (workbook: Workbook): Promise<string[]> =>
  [...(await findStaleCells(workbook))]
    .flatMap(([sheetId, rows]) =>
      [...rows].flatMap(([row, columns]) =>
        [...columns].map(
          (column) => `${getSheet(workbook, sheetId).name}!${formatCellReference({ row, column })}`,
        ),
      ),
    )
    .sort();

const listStaleAfterEdit = async (
  definition: XlsxDefinition,
  reference: string,
): Promise<string[]> =>
  listStaleReferences(applyCellValue(await buildWorkbook(definition), reference, 99));

const createFormulaCell = (formula: string) => ({ formula, value: 1 });

const NAMES_XML =
  '<definedNames><definedName name="Hours">Site!$B$1:$B$5</definedName><definedName name="Rate">Site!$C$1</definedName>' +
  '<definedName name="AddTax">_xlfn.LAMBDA(_xlpm.net,_xlpm.net*Site!$B$2)</definedName>' +
  '<definedName name="Loop">Loop+1</definedName></definedNames>';

const defineSite = (formula: string): XlsxDefinition => ({
  sheets: [{ name: 'Site', cells: { H9: createFormulaCell(formula) } }],
  afterSheetsXml: NAMES_XML,
});

it.each([
  'B2*2',
  'SUM(A1:C3)',
  'SUM(B:B)',
  'SUM(2:2)',
  'Site!$B$2',
  'SUM(Hours)',
  'AddTax(5)',
  'INDIRECT("C"&1)',
  'OFFSET(A1,1,1)',
  'SUM(A1:INDEX(C:C,3))',
  'SUMIF(A1:A5,"x",B1)',
])('marks %s when B2 changes', async (formula) => {
  expect(await listStaleAfterEdit(defineSite(formula), 'B2')).toEqual(['Site!H9']);
});

it.each(['B3*2', 'SUM(C1:C9)', 'Rate*2', '"B2"', '[1]Site!B2', 'Loop'])(
  'does not mark %s when B2 changes',
  async (formula) => {
    expect(await listStaleAfterEdit(defineSite(formula), 'B2')).toEqual([]);
  },
);

it('does not mark a formula that was typed over', async () => {
  const workbook = applyCellValue(await buildWorkbook(defineSite('B2')), 'H9', 5);
  expect(await listStaleReferences(applyCellValue(workbook, 'B2', 7))).toEqual([]);
});

it('marks nothing after a change of format', async () => {
  const workbook = applyCommandAt(await buildWorkbook(defineSite('B2')), 0, (sheet) =>
    formatCells(sheet, [parseRange('B2')], { bold: true }),
  );
  expect(await listStaleReferences(workbook)).toEqual([]);
});

it('follows a chain of formulas across sheets', async () => {
  const sheets = [
    { name: 'Site', cells: { A2: createFormulaCell('A1*2') } },
    { name: 'Totals', cells: { A2: createFormulaCell('Site!A2+1') } },
  ];
  expect(await listStaleAfterEdit({ sheets }, 'A1')).toEqual(['Site!A2', 'Totals!A2']);
});

it('terminates on a circular reference', async () => {
  const cells = { A2: createFormulaCell('A1+A3'), A3: createFormulaCell('A2') };
  expect(await listStaleAfterEdit({ sheets: [{ cells }] }, 'A1')).toEqual([
    'Sheet1!A2',
    'Sheet1!A3',
  ]);
});

it('marks every cell of an array formula', async () => {
  const rowsXml =
    '<row r="1"><c r="B1"><f t="array" ref="B1:B2">A1:A2*2</f><v>2</v></c></row><row r="2"><c r="B2"><v>4</v></c></row>';
  expect(await listStaleAfterEdit({ sheets: [{ rowsXml }] }, 'A1')).toEqual([
    'Sheet1!B1',
    'Sheet1!B2',
  ]);
});

it("marks only the edited row of a table's calculated column", async () => {
  const { sheet, parts } = buildTable('A1:B3', ['Value', 'Double']);
  const formulaCell = createFormulaCell('Assets[[#This Row],[Value]]*2');
  const cells = { B2: formulaCell, B3: formulaCell, D1: createFormulaCell('SUM(Assets[Double])') };
  expect(await listStaleAfterEdit({ sheets: [{ ...sheet, cells }], parts }, 'A3')).toEqual([
    'Sheet1!B3',
    'Sheet1!D1',
  ]);
});

it("leaves the source sheet's results alone when its copy is edited", async () => {
  const workbook = copySheetAt(await buildWorkbook(defineSite('Site!B2')), 0);
  expect(await listStaleReferences(applyCellValue(workbook, 'B2', 7, 1))).toEqual(['Site (2)!H9']);
});

it('marks a total over a span of sheets when a copy enters the span', async () => {
  const sheets = [
    { name: 'Mon' },
    { name: 'Fri' },
    { name: 'Week', cells: { A1: createFormulaCell("SUM('Mon:Fri'!A1)") } },
  ];
  expect(await listStaleReferences(copySheetAt(await buildWorkbook({ sheets }), 0))).toEqual([
    'Week!A1',
  ]);
});

it('marks the results of a data table', async () => {
  const rowsXml = '<row r="2"><c r="C2"><f t="dataTable" ref="C2:C3" r1="A1"/><v>2</v></c></row>';
  expect(await listStaleAfterEdit({ sheets: [{ rowsXml }] }, 'A1')).toEqual([
    'Sheet1!C2',
    'Sheet1!C3',
  ]);
});

describe('a formula that shows the name of its sheet', () => {
  const definition = defineSite('TEXTAFTER(CELL("filename",A1),"]")');

  it('is marked when the sheet is renamed', async () => {
    const workbook = renameSheetAt(await buildWorkbook(definition), 0, 'Yard');
    expect(await listStaleReferences(workbook)).toEqual(['Yard!H9']);
  });

  it('is marked on a copy, and not on its source', async () => {
    const workbook = copySheetAt(await buildWorkbook(definition), 0);
    expect(await listStaleReferences(workbook)).toEqual(['Site (2)!H9']);
  });
});
