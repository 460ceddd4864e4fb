import { buildSheet, parseRange } from '@test/workbooks';

const readTable = async (styleInfoAttributes: string, stylesXml?: string) => {
  const tableXml = `<table name="Table1" displayName="Assets" ref="A1:B9" totalsRowCount="1">
    <tableColumns><tableColumn name="Tag"/><tableColumn name="Unit_x000a_price"/></tableColumns>
    <tableStyleInfo ${styleInfoAttributes}/>
  </table>`;
  const sheet = await buildSheet(
    { relationships: [{ id: 'rId1', type: 'table', target: '../table.xml' }] },
    { stylesXml, parts: { 'xl/table.xml': tableXml } },
  );
  return sheet.source.tables[0];
};

it('reads a table without a style', async () => {
  expect(await readTable('')).toEqual({
    partPath: 'xl/table.xml',
    name: 'Assets',
    range: parseRange('A1:B9'),
    headerRowCount: 1,
    totalsRowCount: 1,
    columnNames: ['Tag', 'Unit\nprice'],
    regionStyles: {},
  });
});

it.each([
  ['TableStyleLight1', undefined, '#D9D9D9'],
  ['TableStyleLight10', '#ED7D31', undefined],
  ['TableStyleMedium2', '#4472C4', '#DAE3F3'],
  ['TableStyleMedium9', '#4472C4', '#B4C7E7'],
  ['TableStyleDark2', '#000000', '#2F5597'],
  ['TableStyleDark9', '#ED7D31', '#B4C7E7'],
])('gives %s the header fill %s and the stripe fill %s', async (name, headerFill, stripeFill) => {
  const regionStyles = (await readTable(`name="${name}" showRowStripes="1"`))?.regionStyles;
  expect([regionStyles?.headerRow?.fillColor, regionStyles?.firstRowStripe?.fillColor]).toEqual([
    headerFill,
    stripeFill,
  ]);
});

it('leaves out the regions that tableStyleInfo does not turn on', async () => {
  const table = await readTable('name="TableStyleMedium2" showFirstColumn="1" showRowStripes="0"');
  expect(Object.keys(table?.regionStyles ?? {})).toEqual([
    'wholeTable',
    'headerRow',
    'totalRow',
    'firstColumn',
  ]);
});

it('reads a custom style from its differential formats', async () => {
  const stylesXml = `<dxfs><dxf>
    <font><b/><color theme="0"/></font><fill><patternFill><bgColor rgb="FF123456"/></patternFill></fill>
  </dxf></dxfs>
  <tableStyles><tableStyle name="House"><tableStyleElement type="headerRow" dxfId="0"/></tableStyle></tableStyles>`;
  expect((await readTable('name="House"', stylesXml))?.regionStyles).toStrictEqual({
    headerRow: { fillColor: '#123456', fontColor: '#FFFFFF', bold: true },
  });
});
