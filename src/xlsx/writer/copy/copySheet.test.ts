import { buildTable } from '@test/buildTable';
import { buildRelationshipsXml } from '@test/buildXlsx';
import {
  buildChartParts,
  buildPivotWorkbook,
  buildReportWorkbook,
  CHART_SHEET,
  listRelationships,
} from '@test/linkedWorkbooks';
import {
  listChangedPaths,
  listMatches,
  type Parts,
  saveParts,
  WORKBOOK_PATH,
} from '@test/savedParts';
import { copySheetAt, deleteSheetAt, renameSheetAt } from '@test/workbookEdits';
import { buildWorkbook } from '@test/workbooks';

const COPY_PATH = 'xl/worksheets/sheet2.xml';
const GUID = '{5CF4484D-779E-4D1F-A6D0-0F7A0F4323E3}';

it('gives a copy its own parts, and leaves those of its source as they are', async () => {
  expect(await listChangedPaths(copySheetAt(await buildReportWorkbook(), 0))).toEqual([
    '[Content_Types].xml',
    'xl/_rels/workbook.xml.rels',
    'xl/charts/chart2.xml',
    'xl/drawings/_rels/drawing2.xml.rels',
    'xl/drawings/drawing2.xml',
    'xl/tables/table2.xml',
    'xl/workbook.xml',
    'xl/worksheets/_rels/sheet2.xml.rels',
    'xl/worksheets/sheet2.xml',
  ]);
});

it('gives each copied table a new id and name', async () => {
  const saved = await saveParts(copySheetAt(copySheetAt(await buildReportWorkbook(), 0), 1));
  expect(saved['xl/tables/table2.xml']).toContain('id="8" name="Hours_2" displayName="Hours_2"');
  expect(saved['xl/tables/table3.xml']).toContain('id="9" name="Hours_3" displayName="Hours_3"');
});

describe('after copying a sheet, renaming both and deleting the source', () => {
  let saved: Parts;

  beforeAll(async () => {
    const copied = copySheetAt(await buildReportWorkbook(), 0);
    saved = await saveParts(
      deleteSheetAt(renameSheetAt(renameSheetAt(copied, 0, 'Old'), 1, 'New site'), 0),
    );
  });

  it.each([
    [COPY_PATH, '<f>SUM(Hours_2[Count])+&apos;New site&apos;!A2</f><v>8</v>'],
    ['xl/tables/table2.xml', '<totalsRowFormula>SUM(Hours_2[Count])</totalsRowFormula>'],
    [
      'xl/charts/chart2.xml',
      '<c:f>&apos;New site&apos;!$A$2</c:f><c:f>&apos;New site&apos;!Rate</c:f>',
    ],
    [WORKBOOK_PATH, '"_xlnm.Print_Area" localSheetId="0">&apos;New site&apos;!$A$1:$C$2<'],
    [WORKBOOK_PATH, '"Rate" localSheetId="0">&apos;New site&apos;!$A$2<'],
  ])('%s points at the copy with %s', (path, expectedXml) => {
    expect(saved[path]).toContain(expectedXml);
  });

  it('no part or relationship of the source remains', () => {
    expect(JSON.stringify(saved)).not.toMatch(/(?:sheet|drawing|chart|table)1\.xml/);
  });
});

it('copies a name that refers to the source only through another name', async () => {
  const workbook = await buildWorkbook({
    afterSheetsXml:
      '<definedNames><definedName name="Net">Sheet1!$A$1</definedName><definedName name="Gross">Net*Tax</definedName><definedName name="Tax">1.2</definedName></definedNames>',
  });
  const saved = await saveParts(copySheetAt(workbook, 0));
  expect(listMatches(saved[WORKBOOK_PATH], /name="(\w+)" localSheetId="1"/g)).toEqual([
    'Net',
    'Gross',
  ]);
});

it('gives a copied chart its own hidden data name', async () => {
  const workbook = await buildWorkbook({
    sheets: [CHART_SHEET],
    afterSheetsXml:
      '<definedNames><definedName name="_xlchart.v1.0">Sheet1!$A$1</definedName></definedNames>',
    parts: buildChartParts('<cx:f>_xlchart.v1.0</cx:f>'),
  });
  const saved = await saveParts(renameSheetAt(copySheetAt(workbook, 0), 1, 'Copy'));
  expect(saved['xl/charts/chart2.xml']).toContain('<cx:f>_xlchart.v1.1</cx:f>');
  expect(saved[WORKBOOK_PATH]).toContain('<definedName name="_xlchart.v1.1">Copy!$A$1<');
});

it('moves the shapes of a copy to a free block of VML ids', async () => {
  const workbook = await buildWorkbook({
    sheets: [
      {
        afterDataXml: '<drawing r:id="rId1"/><controls><control shapeId="1025"/></controls>',
        relationships: listRelationships({
          drawing: '../drawing1.xml',
          vmlDrawing: '../legacy1.vml',
        }),
      },
    ],
    parts: {
      'xl/drawing1.xml':
        '<wsDr><cNvPr id="2"/><cNvPr id="1025"><compatExt spid="_x0000_s1025"/></cNvPr></wsDr>',
      'xl/legacy1.vml': '<xml><o:idmap data="1"/><v:shape id="_x0000_s1025"><br></v:shape></xml>',
    },
  });
  const saved = await saveParts(copySheetAt(workbook, 0));
  expect(saved[COPY_PATH]).toContain('<control shapeId="2049"/>');
  expect(saved).toMatchObject({
    'xl/drawing2.xml':
      '<wsDr><cNvPr id="2"/><cNvPr id="2049"><compatExt spid="_x0000_s2049"/></cNvPr></wsDr>',
    'xl/legacy2.vml': '<xml><o:idmap data="2"/><v:shape id="_x0000_s2049"><br></v:shape></xml>',
  });
});

it('gives a copied comment thread a new id, which its replies and its note follow', async () => {
  const workbook = await buildWorkbook({
    sheets: [
      {
        relationships: listRelationships({
          comments: '../notes1.xml',
          threadedComment: '../threads1.xml',
        }),
      },
    ],
    parts: {
      'xl/notes1.xml': `<comments><author>tc=${GUID}</author><comment xr:uid="${GUID}"/></comments>`,
      'xl/threads1.xml': `<ThreadedComments><threadedComment id="${GUID}"/><threadedComment parentId="${GUID}"/></ThreadedComments>`,
    },
  });
  const saved = await saveParts(copySheetAt(workbook, 0));
  const [guid, ...otherGuids] = listMatches(
    `${saved['xl/notes2.xml']}${saved['xl/threads2.xml']}`,
    /(\{[\dA-F-]{36}\})/g,
  );
  expect(guid).not.toBe(GUID);
  expect(otherGuids).toEqual([guid, guid, guid]);
});

it('keeps a copied data bar linked to its extension', async () => {
  const afterDataXml = `<conditionalFormatting><x14:id>${GUID}</x14:id></conditionalFormatting><extLst><x14:cfRule id="${GUID}"/></extLst>`;
  const saved = await saveParts(
    copySheetAt(await buildWorkbook({ sheets: [{ afterDataXml }] }), 0),
  );
  expect(saved[COPY_PATH]).toMatch(/<x14:id>([^<]+).*<x14:cfRule id="\1"/);
});

it('does not repeat the code name of the source', async () => {
  const workbook = await buildWorkbook({
    sheets: [{ beforeDataXml: '<sheetPr codeName="Main"/>' }],
  });
  expect((await saveParts(copySheetAt(workbook, 0)))[COPY_PATH]).toContain('<sheetPr/>');
});

it('turns the copy of a query table into an ordinary table', async () => {
  const workbook = await buildWorkbook({
    sheets: [buildTable('A1:A2', []).sheet],
    parts: {
      'xl/tables/table1.xml':
        '<table id="1" name="Feed" displayName="Feed" ref="A1:A2" tableType="queryTable"><tableColumn id="1" queryTableFieldId="1"/></table>',
      'xl/tables/_rels/table1.xml.rels': buildRelationshipsXml(
        listRelationships({ queryTable: '../query1.xml' }),
      ),
      'xl/query1.xml': '<queryTable connectionId="1"/>',
    },
  });
  const saved = await saveParts(copySheetAt(workbook, 0));
  expect(saved['xl/tables/table2.xml']).toBe(
    '<table id="2" name="Feed_2" displayName="Feed_2" ref="A1:A2"><tableColumn id="1"/></table>',
  );
  expect(saved).not.toHaveProperty(['xl/query2.xml']);
});

it('shares the cache of a copied pivot table', async () => {
  const saved = await saveParts(copySheetAt(await buildPivotWorkbook(), 1));
  expect(saved['xl/_rels/pivotTable2.xml.rels']).toContain('Target="pivotCache1.xml"');
});

it('leaves slicers out of a copy', async () => {
  const saved = await saveParts(copySheetAt(await buildPivotWorkbook(), 1));
  expect(saved['xl/worksheets/sheet4.xml']).toMatch(/<drawing r:id="rId1"\/><\/worksheet>$/);
  expect(saved['xl/drawing2.xml']).toBe('<wsDr></wsDr>');
  expect(saved).not.toHaveProperty(['xl/slicer2.xml']);
});

it('gives a copy one name when a local name hides a workbook-wide one', async () => {
  const workbook = await buildWorkbook({
    afterSheetsXml:
      '<definedNames><definedName name="Rate" localSheetId="0">Sheet1!$A$1</definedName><definedName name="RATE">Sheet1!$B$1</definedName></definedNames>',
  });
  const xml = (await saveParts(copySheetAt(workbook, 0)))[WORKBOOK_PATH];
  expect(listMatches(xml, /localSheetId="1">[^!]*!([^<]*)/g)).toEqual(['$A$1']);
});

it('gives a copy one name when the file repeats it', async () => {
  const nameXml =
    '<definedName name="_xlnm._FilterDatabase" localSheetId="0">Sheet1!$A$1</definedName>';
  const workbook = await buildWorkbook({
    afterSheetsXml: `<definedNames>${nameXml}${nameXml}</definedNames>`,
  });
  const xml = (await saveParts(copySheetAt(workbook, 0)))[WORKBOOK_PATH];
  expect(listMatches(xml, /localSheetId="(\d)"/g)).toEqual(['0', '0', '1']);
});
