import { applyCellValue } from '@test/applyEdits';
import { saveWorkbook } from '@test/saveWorkbook';
import { buildWorkbook } from '@test/workbooks';

import { inspectWorkbook } from './libreOffice';

/** B1:B2 is a shared formula, and C1:C2 is an array formula. */
const ROWS_XML =
  '<row r="1"><c r="A1"><v>1</v></c><c r="B1"><f t="shared" ref="B1:B2" si="0">A1*2</f><v>2</v></c><c r="C1"><f t="array" ref="C1:C2">A1:A2*3</f><v>3</v></c></row>' +
  '<row r="2"><c r="A2"><v>2</v></c><c r="B2"><f t="shared" si="0"/><v>4</v></c><c r="C2"><v>6</v></c></row>';

let texts: Record<string, string> | undefined;

beforeAll(async () => {
  const workbook = await buildWorkbook({ sheets: [{ rowsXml: ROWS_XML }] });
  const edited = applyCellValue(applyCellValue(workbook, 'A2', 10), 'B1', 'typed');
  texts = (await inspectWorkbook(await saveWorkbook(edited)))[0]?.texts;
});

it('recalculates a shared formula whose first cell was overwritten', () => {
  expect(texts).toMatchObject({ B1: 'typed', B2: '20' });
});

it('recalculates every cell of an array formula', () => {
  expect(texts).toMatchObject({ C1: '3', C2: '30' });
});
