import { buildRelationshipsXml } from '@test/buildXlsx';
import {
  buildChartParts,
  buildPivotWorkbook,
  CHART_SHEET,
  listRelationships,
} from '@test/linkedWorkbooks';
import {
  listChangedPaths,
  listMatches,
  saveParts,
  saveSheetXml,
  WORKBOOK_PATH,
} from '@test/savedParts';
import { deleteSheetAt, pasteIntoSheet, renameSheetAt } from '@test/workbookEdits';
import { buildWorkbook } from '@test/workbooks';

const DATA_SHEET = { name: 'Data' };

it.each([
  '<conditionalFormatting><cfRule><formula>Data!A1</formula></cfRule></conditionalFormatting>',
  '<conditionalFormatting><cfvo type="num" val="Data!$A$1"/></conditionalFormatting>',
  '<dataValidations><dataValidation><formula1>Data!A1</formula1><formula2>Data!A2</formula2></dataValidation></dataValidations>',
  '<hyperlinks><hyperlink ref="A1" location="Data!A1"/></hyperlinks>',
  '<controls><controlPr linkedCell="Data!A1" listFillRange="Data!B1:B9"/></controls>',
  '<dataConsolidate><dataRef ref="A1" sheet="Data"/></dataConsolidate>',
  '<extLst><x14:formula1><xm:f>Data!A1:A9</xm:f></x14:formula1></extLst>',
  '<extLst><x14:sparkline><xm:f>Data!A1:A9</xm:f><xm:sqref>B1</xm:sqref></x14:sparkline></extLst>',
])('renames the sheet in %s', async (afterDataXml) => {
  const workbook = await buildWorkbook({ sheets: [{ afterDataXml }, DATA_SHEET] });
  expect(await saveSheetXml(renameSheetAt(workbook, 1, 'Hours'))).toContain(
    afterDataXml.replaceAll('Data', 'Hours'),
  );
});

it.each([
  '<c:f>Data!$A$1:$A$9</c:f>',
  '<c:pivotSource><c:name>[Book.xlsx]Data!Totals</c:name></c:pivotSource>',
])('renames the sheet in the chart element %s', async (chartXml) => {
  const workbook = await buildWorkbook({
    sheets: [CHART_SHEET, DATA_SHEET],
    parts: buildChartParts(chartXml),
  });
  const saved = await saveParts(renameSheetAt(workbook, 1, 'Hours'));
  expect(saved['xl/charts/chart1.xml']).toContain(chartXml.replace('Data', 'Hours'));
});

it('renames the sheet in the link of a shape', async () => {
  const path = 'xl/drawings/_rels/drawing1.xml.rels';
  const parts = {
    ...buildChartParts(''),
    [path]: buildRelationshipsXml(listRelationships({ hyperlink: '#Data!A1' })),
  };
  const workbook = await buildWorkbook({ sheets: [CHART_SHEET, DATA_SHEET], parts });
  expect((await saveParts(renameSheetAt(workbook, 1, 'Hours')))[path]).toContain('"#Hours!A1"');
});

it('renames the source sheet of a pivot cache', async () => {
  const saved = await saveParts(renameSheetAt(await buildPivotWorkbook(), 0, 'R&D'));
  expect(saved['xl/pivotCache1.xml']).toContain('sheet="R&amp;D"');
});

it('quotes the new name in a formula, and keeps its text literals and its result', async () => {
  const cells = { A1: { formula: 'Data!A1+LEN("Data!A1")', value: 7 } };
  const workbook = await buildWorkbook({ sheets: [{ cells }, DATA_SHEET] });
  expect(await saveSheetXml(renameSheetAt(workbook, 1, '8 Jan'))).toContain(
    '<f>&apos;8 Jan&apos;!A1+LEN(&quot;Data!A1&quot;)</f><v>7</v>',
  );
});

it('translates stored and pasted formulas once when two sheets swap names', async () => {
  const sheets = [{ cells: { A1: { formula: 'North!A1' } } }, { name: 'North' }, { name: 'South' }];
  const pasted = pasteIntoSheet(await buildWorkbook({ sheets }), 'A1', 'B1');
  const swapped = renameSheetAt(
    renameSheetAt(renameSheetAt(pasted, 1, 'Other'), 2, 'North'),
    1,
    'South',
  );
  expect(listMatches(await saveSheetXml(swapped), /<f>([^<]*)/g)).toEqual(['South!A1', 'South!B1']);
});

it('keeps a link to a deleted sheet', async () => {
  const afterDataXml = '<hyperlinks><hyperlink ref="A1" location="Data!A1"/></hyperlinks>';
  const workbook = await buildWorkbook({ sheets: [{ afterDataXml }, DATA_SHEET] });
  expect(await saveSheetXml(deleteSheetAt(workbook, 1))).toContain(afterDataXml);
});

it('keeps a link to a sheet of the same name in another workbook', async () => {
  const afterDataXml =
    '<hyperlinks><hyperlink ref="A1" r:id="rId1" location="Data!A1"/></hyperlinks>';
  const workbook = await buildWorkbook({ sheets: [{ afterDataXml }, DATA_SHEET] });
  expect(await saveSheetXml(renameSheetAt(workbook, 1, 'Hours'))).toContain(afterDataXml);
});

it('does not rewrite sheets that do not mention the renamed one', async () => {
  const workbook = await buildWorkbook({
    sheets: [{ cells: { A1: { formula: 'B1' } } }, DATA_SHEET],
  });
  expect(await listChangedPaths(renameSheetAt(workbook, 1, 'Hours'))).toEqual([WORKBOOK_PATH]);
});
