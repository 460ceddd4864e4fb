import { buildCellSource } from '@test/workbooks';

it('sorts rows that are out of order', async () => {
  const source = await buildCellSource({
    rowsXml: '<row r="5"><c r="A5"/></row><row r="2"><c r="A2"/></row>',
  });
  expect(source).toMatchObject({ storedRows: [1, 4], rowCount: 5 });
});

it('joins the cells of a repeated row, and keeps the later of two equal cells', async () => {
  const source = await buildCellSource({
    rowsXml:
      '<row r="1"><c r="A1"><v>1</v></c><c r="B1"><v>2</v></c></row><row r="1"><c r="B1"><v>3</v></c></row>',
  });
  expect([...source.getRowCells(0).values()].map(({ content }) => content.value)).toEqual([1, 3]);
});

it('numbers a row without r after the previous row', async () => {
  expect((await buildCellSource({ rowsXml: '<row/><row r="4"/><row/>' })).storedRows).toEqual([
    0, 3, 4,
  ]);
});

it('numbers a row without r from its cells', async () => {
  expect((await buildCellSource({ rowsXml: '<row><c r="B7"/></row>' })).storedRows).toEqual([6]);
});

it('ignores a row inside a comment', async () => {
  expect(
    (await buildCellSource({ rowsXml: '<!-- <row r="1"/></sheetData> --><row r="2"/>' }))
      .storedRows,
  ).toEqual([1]);
});

it('measures the extent from the cells, not from the dimension element', async () => {
  const source = await buildCellSource({
    beforeDataXml: '<dimension ref="A1"/>',
    rowsXml: '<row r="1"><c r="AB1"/></row><row r="3"><c r="B3"/></row><row r="9" ht="30"/>',
  });
  expect(source).toMatchObject({ rowCount: 3, columnCount: 28 });
});

it.each([
  [
    'ht="30" customHeight="1"',
    { height: 30, isCustomHeight: true, isHidden: false, styleIndex: null },
  ],
  ["hidden = 'true'", { height: null, isCustomHeight: false, isHidden: true, styleIndex: null }],
  [
    's="2" customFormat="1"',
    { height: null, isCustomHeight: false, isHidden: false, styleIndex: 2 },
  ],
  ['s="2" spans="1:3"', undefined],
])('reads the row attributes %s', async (attributes, expectedProperties) => {
  const source = await buildCellSource({ rowsXml: `<row ${attributes} r="2"/>` });
  expect(source.rowProperties.get(1)).toEqual(expectedProperties);
});

it('returns the same cells for each request of a row', async () => {
  const source = await buildCellSource({ cells: { A1: 1 } });
  expect(source.getRowCells(0)).toBe(source.getRowCells(0));
});
