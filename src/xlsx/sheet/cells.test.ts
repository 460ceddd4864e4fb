import type { XlsxDefinition } from '@test/buildXlsx';
import { buildCellSource } from '@test/workbooks';

const readContent = async (cellXml: string, definition?: XlsxDefinition) => {
  const source = await buildCellSource({ rowsXml: `<row r="1">${cellXml}</row>` }, definition);
  return source.getRowCells(0).get(0)?.content;
};

const readSharedString = (childrenXml: string) =>
  readContent('<c t="s"><v>1</v></c>', { sharedStringsXml: `<si/><si>${childrenXml}</si>` });

it.each([
  ['<c><v>1.5E-3</v></c>', 0.0015],
  ['<c t="n"><v> 12 </v></c>', 12],
  ['<c><v>n/a</v></c>', 'n/a'],
  ['<c><v/></c>', null],
  ['<c t="s"/>', null],
  ['<c t="b"><v>0</v></c>', false],
  ['<c t="b"><v>true</v></c>', true],
  ['<c t="e"><v>#DIV/0!</v></c>', { error: '#DIV/0!' }],
  ['<c t="str"><v>007</v></c>', '007'],
  ['<c t="inlineStr"><v>007</v></c>', '007'],
  ['<c><is><t> a &amp; b </t></is></c>', ' a & b '],
  ['<c t="inlineStr"><is><t><![CDATA[</row> & <c>]]></t></is></c>', '</row> & <c>'],
  ['<c t="d"><v>2021-01-01</v></c>', 44197],
  ['<c t="d"><v>2021-01-01T18:00:00.000Z</v></c>', 44197.75],
  ['<c t="d"><v>1900-01-01</v></c>', 1],
  ['<c t="d"><v>06:00:00</v></c>', 0.25],
])('reads %s as %j', async (cellXml, expectedValue) => {
  expect(await readContent(cellXml)).toEqual({ value: expectedValue });
});

it('converts an ISO date to the 1904 date system', async () => {
  const definition = { beforeSheetsXml: '<workbookPr date1904="true"/>' };
  expect(await readContent('<c t="d"><v>1904-01-03</v></c>', definition)).toEqual({ value: 2 });
});

describe('shared strings', () => {
  it('counts an empty item in the index', async () => {
    expect(await readSharedString('<t>Pump</t>')).toEqual({ value: 'Pump', sharedStringIndex: 1 });
  });

  it('leaves out phonetic runs', async () => {
    const content = await readSharedString('<t>東京</t><rPh sb="0" eb="2"><t>トウキョウ</t></rPh>');
    expect(content?.value).toBe('東京');
  });

  it('decodes _x000D_', async () => {
    expect((await readSharedString('<t>a_x000D_\nb</t>'))?.value).toBe('a\r\nb');
  });

  it('reads a superscript run', async () => {
    const content = await readSharedString(
      '<r><rPr><vertAlign val="superscript"/></rPr><t>3</t></r>',
    );
    expect(content?.runs).toMatchObject([{ verticalAlignment: 'superscript' }]);
  });

  it('reads the font of each run', async () => {
    const content = await readSharedString(
      '<r><t>Not </t></r><r><rPr><b/><sz val="14"/><color rgb="FFFF0000"/><rFont val="Arial"/></rPr><t>safe</t></r>',
    );
    expect(content).toMatchObject({
      value: 'Not safe',
      runs: [
        { text: 'Not ', font: null },
        { text: 'safe', font: { name: 'Arial', size: 14, bold: true, color: '#FF0000' } },
      ],
    });
  });
});

it('gives a cell without a reference the column after that of the preceding cell', async () => {
  const rowsXml = '<row r="1"><c r="B1"><v>1</v></c><c><v>2</v></c><c r="F1"><v>3</v></c></row>';
  const cells = (await buildCellSource({ rowsXml })).getRowCells(0);
  expect(cells.get(2)?.content.value).toBe(2);
});
