import { applyCellValue } from '@test/applyEdits';
import type { XlsxDefinition } from '@test/buildXlsx';
import { getValues } from '@test/commands';
import { listMatches, saveSheetXml } from '@test/savedParts';
import { readSavedText } from '@test/savedText';
import { saveWorkbook } from '@test/saveWorkbook';
import { editRanges, pasteIntoSheet } from '@test/workbookEdits';
import { buildWorkbook, getSheetAt, loadWorkbook } from '@test/workbooks';

import { formatCells } from '@/workbook/commands/formatCells';
import { resizeCells } from '@/workbook/commands/resizeCells';
import type { Workbook } from '@/workbook/workbook';

const buildRows = (rowsXml: string, definition?: XlsxDefinition): Promise<Workbook> =>
  buildWorkbook({ ...definition, sheets: [{ rowsXml }] });

describe('typed text', () => {
  it.each(['Roof 📷', '&<>"\'', '  leading and trailing ', 'two\nlines', '007', '$& $1'])(
    'is read as %j by an independent reader',
    async (text) => {
      const workbook = applyCellValue(await buildWorkbook(), 'A1', text);
      expect(await readSavedText(await saveWorkbook(workbook))).toBe(text);
    },
  );

  describe.each([
    ['bell\u0007 null\u0000', 'bell_x0007_ null_x0000_'],
    ['return\r', 'return_x000D_'],
    ['_x000D_', '_x005F_x000D_'],
    ['half \ud83d', 'half _xD83D_'],
  ])('%j', (text, expectedXml) => {
    it('is escaped as Excel does', async () => {
      const xml = await saveSheetXml(applyCellValue(await buildWorkbook(), 'A1', text));
      expect(xml).toContain(`<t xml:space="preserve">${expectedXml}</t>`);
    });

    it('comes back exactly as typed', async () => {
      const bytes = await saveWorkbook(applyCellValue(await buildWorkbook(), 'A1', text));
      expect(getValues(getSheetAt(await loadWorkbook(bytes)), 'A1')).toEqual([text]);
    });
  });
});

it.each([
  [12.5, '<c r="A1"><v>12.5</v></c>'],
  [true, '<c r="A1" t="b"><v>1</v></c>'],
  [{ error: '#N/A' }, '<c r="A1" t="e"><v>#N/A</v></c>'],
  [null, '<c r="A1"/>'],
])('replaces a rich value with %j', async (value, expectedXml) => {
  const workbook = await buildRows('<row r="1"><c r="A1" t="e" vm="1"><v>#VALUE!</v></c></row>');
  expect(await saveSheetXml(applyCellValue(workbook, 'A1', value))).toContain(expectedXml);
});

it('writes untouched rows and cells verbatim', async () => {
  const untouchedXml =
    "<c r='B1' ><v>1.50</v></c></row>\n<row  r='2' spans='1:1'><c><v>1E3</v></c></row>";
  const workbook = await buildRows(`<row r="1">${untouchedXml}`);
  expect(await saveSheetXml(applyCellValue(workbook, 'A1', 7))).toContain(untouchedXml);
});

it('keeps the content of a cell whose format changes', async () => {
  const workbook = await buildRows('<row r="1"><c r="A1" t="d" cm="1"><v>2027-01-07</v></c></row>');
  expect(await saveSheetXml(editRanges(formatCells, workbook, 'A1', { bold: true }))).toContain(
    '<c r="A1" t="d" cm="1" s="1"><v>2027-01-07</v></c>',
  );
});

it('inserts rows and cells in ascending order', async () => {
  const workbook = await buildWorkbook({ sheets: [{ cells: { B2: 1, B4: 1 } }] });
  const edited = ['A10', 'AA2', 'A3', 'A2', 'A1'].reduce(
    (previous, reference) => applyCellValue(previous, reference, 7),
    workbook,
  );
  expect(listMatches(await saveSheetXml(edited), /<c r="(\w+)"/g).join(' ')).toBe(
    'A1 A2 B2 AA2 A3 B4 A10',
  );
});

it('finds a cell that has no reference by its position', async () => {
  const workbook = await buildRows('<row/><row><c><v>1</v></c><c><v>2</v></c></row>');
  expect(await saveSheetXml(applyCellValue(workbook, 'B2', 7))).toContain(
    '<row/><row r="2"><c><v>1</v></c><c><v>7</v></c></row>',
  );
});

it('gives a new cell the style of its row', async () => {
  const workbook = await buildRows('<row r="1" s="1" customFormat="1"/>', {
    stylesXml: '<cellXfs><xf/><xf numFmtId="9"/></cellXfs>',
  });
  expect(await saveSheetXml(applyCellValue(workbook, 'C1', 7))).toContain('<c r="C1" s="1">');
});

it('pastes a shared string by its index', async () => {
  const workbook = await buildRows('<row r="1"><c r="A1" t="s"><v>1</v></c></row>', {
    sharedStringsXml: '<si><t>Roof</t></si><si><t>Gate</t></si>',
  });
  expect(await saveSheetXml(pasteIntoSheet(workbook, 'A1', 'B2'))).toContain(
    '<c r="B2" t="s"><v>1</v></c>',
  );
});

it('keeps the runs of rich text that is made bold', async () => {
  const workbook = await buildRows('<row r="1"><c r="A1" t="s"><v>0</v></c></row>', {
    sharedStringsXml:
      '<si><r><t>10</t></r><r><rPr><i/><vertAlign val="superscript"/><sz val="9"/><rFont val="Arial"/></rPr><t>3</t></r></si>',
  });
  expect(await saveSheetXml(editRanges(formatCells, workbook, 'A1', { bold: true }))).toContain(
    '<is><r><t xml:space="preserve">10</t></r><r><rPr><b/><i/><vertAlign val="superscript"/><sz val="9"/><color rgb="FF000000"/><rFont val="Arial"/></rPr><t xml:space="preserve">3</t></r></is>',
  );
});

it('writes a row height in points, as a custom height', async () => {
  const workbook = await buildRows('<row r="2" ht="15" outlineLevel="1"/>');
  expect(await saveSheetXml(editRanges(resizeCells, workbook, 'A2', { height: 120 }))).toContain(
    '<row r="2" ht="90" outlineLevel="1" customHeight="1"/>',
  );
});

it('raises a stored automatic height that typed lines no longer fit', async () => {
  const workbook = await buildRows('<row r="1" ht="15"><c r="A1"><v>1</v></c></row>');
  const xml = await saveSheetXml(applyCellValue(workbook, 'A1', 'a\nb\nc'));
  expect(xml).toContain('<row r="1" ht="45">');
});

it('keeps a row hidden that only zeroHeight hid before it was stored', async () => {
  const beforeDataXml = '<sheetFormatPr defaultRowHeight="15" zeroHeight="1"/>';
  const workbook = await buildWorkbook({ sheets: [{ beforeDataXml, rowsXml: '<row r="1"/>' }] });
  expect(await saveSheetXml(applyCellValue(workbook, 'A2', 7))).toContain('<row hidden="1" r="2">');
});
