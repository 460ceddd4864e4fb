import { buildCellSource, parseRange } from '@test/workbooks';

const SHARED_ROWS_XML =
  '<row r="2"><c r="C2"><f t="shared" ref="C2:C3" si="0">A2*$B$1</f><v>4</v></c></row>' +
  '<row r="3"><c r="C3"><f t="shared" si="0"/><v>6</v></c></row>';
const ARRAY_ROW_XML = '<row r="1"><c r="A1"><f t="array" ref="A1:B3">D1:E3</f></c></row>';

it('has no value for a formula without a cached result', async () => {
  const source = await buildCellSource({ cells: { A1: { formula: 'SUM(B1:B2)' } } });
  expect(source.getRowCells(0).get(0)?.content).toEqual({
    value: null,
    formula: { text: 'SUM(B1:B2)' },
  });
});

it('drops a stored equals sign', async () => {
  const source = await buildCellSource({ cells: { A1: { formula: '=B1' } } });
  expect(source.getRowCells(0).get(0)?.content.formula).toEqual({ text: 'B1' });
});

it('shifts a shared formula to its cell', async () => {
  const source = await buildCellSource({ rowsXml: SHARED_ROWS_XML });
  expect(source.getRowCells(2).get(2)?.content).toEqual({ value: 6, formula: { text: 'A3*$B$1' } });
});

it('lists every cell of a shared formula', async () => {
  const source = await buildCellSource({ rowsXml: SHARED_ROWS_XML });
  expect(await source.listFormulas()).toEqual([
    { row: 1, column: 2, text: 'A2*$B$1' },
    { row: 2, column: 2, text: 'A3*$B$1' },
  ]);
});

it('gives the first cell of an array formula its size', async () => {
  const source = await buildCellSource({ rowsXml: ARRAY_ROW_XML });
  expect(source.getRowCells(0).get(0)?.content.formula).toEqual({
    text: 'D1:E3',
    arraySize: { rowCount: 3, columnCount: 2 },
  });
});

it('lists array formulas and data tables, but not shared formulas, as array ranges', async () => {
  const dataTableXml = '<row r="5"><c r="B5"><f t="dataTable" ref="B5:B6" r1="A1"/></c></row>';
  const source = await buildCellSource({ rowsXml: ARRAY_ROW_XML + SHARED_ROWS_XML + dataTableXml });
  expect(source.arrayRanges).toEqual([parseRange('A1:B3'), parseRange('B5:B6')]);
});
