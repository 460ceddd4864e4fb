import { applyCellValue } from '@test/applyEdits';
import { buildXlsx } from '@test/buildXlsx';
import { saveParts, saveSheetXml, WORKBOOK_PATH } from '@test/savedParts';
import { copySheetAt, deleteSheetAt, pasteIntoSheet } from '@test/workbookEdits';
import { buildWorkbook, getSheetAt } from '@test/workbooks';

import type { Workbook } from '@/workbook/workbook';

import { readWorkbook } from '../../readWorkbook';
import { writeWorkbook } from '../writeWorkbook';

const CHAIN_PARTS = { 'xl/calcChain.xml': '<calcChain><c r="B1" i="1"/><c r="B2"/></calcChain>' };

/** B1:B2 is a shared formula that doubles column A. */
const buildFormulaWorkbook = (): Promise<Workbook> =>
  buildWorkbook({
    sheets: [
      {
        rowsXml:
          '<row r="1"><c r="A1"><v>1</v></c><c r="B1"><f t="shared" ref="B1:B2" si="0">A1*2</f><v>2</v></c></row>' +
          '<row r="2"><c r="A2"><v>2</v></c><c r="B2"><f t="shared" si="0"/><v>4</v></c></row>',
      },
      {},
    ],
    relationships: [{ id: 'rIdChain', type: 'calcChain', target: 'calcChain.xml' }],
    parts: CHAIN_PARTS,
  });

it('drops only the cached result that an edit made stale', async () => {
  const xml = await saveSheetXml(applyCellValue(await buildFormulaWorkbook(), 'A2', 7));
  expect(xml).toContain('A1*2</f><v>2</v>');
  expect(xml).toContain('<c r="B2"><f t="shared" si="0"/></c>');
});

it('requests a calculation on opening when a result is stale', async () => {
  const saved = await saveParts(applyCellValue(await buildFormulaWorkbook(), 'A2', 7));
  expect(saved[WORKBOOK_PATH]).toContain('</sheets><calcPr fullCalcOnLoad="1"/>');
});

it('requests no calculation when no result is stale', async () => {
  const saved = await saveParts(applyCellValue(await buildFormulaWorkbook(), 'D4', 7));
  expect(saved[WORKBOOK_PATH]).not.toContain('calcPr');
});

it('requests a calculation when an unreadable sheet may depend on an edit', async () => {
  const parts = { 'xl/worksheets/sheet2.xml': '<worksheet>' };
  const { workbook } = await readWorkbook(await buildXlsx({ sheets: [{}, {}], parts }));
  await getSheetAt(workbook).source.load();
  const saved = await saveParts(applyCellValue(workbook, 'A1', 7));
  expect(saved[WORKBOOK_PATH]).toContain('<calcPr fullCalcOnLoad="1"/>');
});

it('counts the stale results', async () => {
  const workbook = applyCellValue(await buildFormulaWorkbook(), 'A2', 7);
  const options = { activeSheetId: 'sheet-0', readPhoto: jest.fn(), writeChunk: jest.fn() };
  expect(await writeWorkbook(workbook, options)).toEqual({ staleFormulaCount: 1 });
});

it('keeps a shared formula working when its first cell is overwritten', async () => {
  const xml = await saveSheetXml(applyCellValue(await buildFormulaWorkbook(), 'B1', 7));
  expect(xml).toContain('<c r="B2"><f>A2*2</f><v>4</v></c>');
});

it('pastes a formula shifted and without a result', async () => {
  const xml = await saveSheetXml(pasteIntoSheet(await buildFormulaWorkbook(), 'B2', 'C5'));
  expect(xml).toContain('<c r="C5"><f>B5*2</f></c>');
});

it('pastes an array formula with its new range', async () => {
  const rowsXml = '<row r="1"><c r="B1"><f t="array" ref="B1:B2">A1:A2</f></c></row>';
  const workbook = await buildWorkbook({ sheets: [{ rowsXml }] });
  expect(await saveSheetXml(pasteIntoSheet(workbook, 'B1:B2', 'D4'))).toContain(
    '<f t="array" ref="D4:D5">C4:C5</f>',
  );
});

it.each([
  ['a formula is overwritten', (workbook: Workbook) => applyCellValue(workbook, 'B2', 7)],
  ['a sheet is deleted', (workbook: Workbook) => deleteSheetAt(workbook, 0)],
])('removes the calculation chain when %s', async (_, editWorkbook) => {
  const saved = await saveParts(editWorkbook(await buildFormulaWorkbook()));
  expect(JSON.stringify(saved)).not.toContain('calcChain');
});

it('keeps the calculation chain while all of its formulas exist', async () => {
  const workbook = copySheetAt(applyCellValue(await buildFormulaWorkbook(), 'A2', 7), 0);
  expect(await saveParts(workbook)).toMatchObject(CHAIN_PARTS);
});
