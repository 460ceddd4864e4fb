import { buildCellSource } from '@test/workbooks';

const ROW_XML =
  '<row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" s="3"></c><c r="C1"><f>1&lt;2</f><v>77</v></c></row>';

describe.each([
  ['as Excel writes it', ROW_XML],
  ['with single quotes', ROW_XML.replaceAll('"', "'")],
  ['with a namespace prefix', ROW_XML.replace(/<(\/?)/g, '<$1x:')],
  ['without r attributes', ROW_XML.replace(/ r="\w+"/g, '')],
  ['with r as the last attribute', ROW_XML.replace(/( r="\w+")([^>]*)/g, '$2$1')],
  ['with lower-case references', ROW_XML.toLowerCase()],
  [
    'with white space in its tags',
    ROW_XML.replaceAll(' ', '\n\t').replaceAll('=', ' = ').replaceAll('>', ' >'),
  ],
  ['with indentation', ROW_XML.replaceAll('><', '>\r\n  <')],
  ['with comments', ROW_XML.replaceAll('</c>', '</c><!-- <c r="A1"><f>9</f></c> -->')],
  ['with CDATA', ROW_XML.replace('1&lt;2', '<![CDATA[1<2]]>').replace('>0<', '><![CDATA[0]]><')],
])('a row %s', (_, rowsXml) => {
  const buildSource = () =>
    buildCellSource({ rowsXml }, { sharedStringsXml: '<si><t>Pump</t></si>' });

  it('is parsed', async () => {
    const cells = [...(await buildSource()).getRowCells(0)];
    expect(cells.map(([column, { content }]) => [column, content.value])).toEqual([
      [0, 'Pump'],
      [1, null],
      [2, 77],
    ]);
  });

  it('counts towards columnCount', async () => {
    expect((await buildSource()).columnCount).toBe(3);
  });

  it('is read by listFormulas', async () => {
    expect(await (await buildSource()).listFormulas()).toEqual([
      { row: 0, column: 2, text: '1<2' },
    ]);
  });

  it('is read by findCandidateRows', async () => {
    expect(await (await buildSource()).findCandidateRows('pump')).toEqual([0]);
  });

  it('is read by scanColumn', async () => {
    expect([...(await (await buildSource()).scanColumn(1))]).toEqual([
      [0, { styleIndex: 3, isEmpty: true }],
    ]);
  });
});

describe('findCandidateRows', () => {
  it.each([
    ['inline text, ignoring case and accents', '<c t="inlineStr"><is><t>CAFÉ</t></is></c>', 'cafe'],
    ['escaped text', '<c t="str"><v>R&amp;D_x0020_1</v></c>', 'r&d 1'],
    ['a shared string across its runs', '<c t="s"><v>0</v></c>', 'pc1234'],
    ['a number', '<c><v>901234</v></c>', '01234'],
    ['a number stored with binary noise', '<c><v>2.2999999999999998</v></c>', '2.3'],
  ])('finds %s', async (_, cellXml, foldedQuery) => {
    const source = await buildCellSource(
      { rowsXml: `<row><c><v>5</v></c></row><row>${cellXml}</row>` },
      { sharedStringsXml: '<si><r><t>PC</t></r><r><rPr><b/></rPr><t>1234</t></r></si>' },
    );
    expect(await source.findCandidateRows(foldedQuery)).toEqual([1]);
  });

  it('does not match markup', async () => {
    const source = await buildCellSource({ cells: { A12: 'Pump' } });
    expect(await source.findCandidateRows('a12')).toEqual([]);
  });
});

describe('scanColumn', () => {
  it('does not take column AA for column A', async () => {
    const source = await buildCellSource({ cells: { AA1: 1, A2: 0 } });
    expect([...(await source.scanColumn(0))]).toEqual([[1, { styleIndex: 0, isEmpty: false }]]);
  });

  it.each([
    ['an empty shared string', '<c r="A1" t="s"><v>0</v></c>', true],
    ['an empty-element tag before a value', '<c r="A1"/><c r="B1"><v>1</v></c>', true],
    ['a formula without a result', '<c r="A1"><f>B1</f></c>', false],
    ['a space', '<c r="A1" t="inlineStr"><is><t> </t></is></c>', true],
  ])('tells whether %s is empty', async (_, cellsXml, isEmpty) => {
    const source = await buildCellSource(
      { rowsXml: `<row r="1">${cellsXml}</row>` },
      { sharedStringsXml: '<si><t/></si>' },
    );
    expect((await source.scanColumn(0)).get(0)).toEqual({ styleIndex: 0, isEmpty });
  });
});
