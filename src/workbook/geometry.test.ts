import { applyEntry, parseRanges } from '@test/commands';
import { buildCellSheet, type StyledCell } from '@test/gridSheets';
import { buildSheet, parseCell } from '@test/workbooks';

import { formatCells } from './commands/formatCells';
import { resizeCells } from './commands/resizeCells';
import { setCellValue } from './commands/setCellValue';
import { getColumnWidth, getRowHeight } from './geometry';
import type { Sheet } from './workbook';

const THREE_LINE_TEXT = 'Crusher conveyor guard';
const WRAPPED_CELL: StyledCell = { value: THREE_LINE_TEXT, alignment: { wrapText: true } };

const buildRow = (attributes: string, beforeDataXml?: string): Promise<Sheet> =>
  buildSheet({
    beforeDataXml,
    rowsXml: `<row r="1" ${attributes}><c r="A1" t="inlineStr"><is><t>${THREE_LINE_TEXT}</t></is></c></row>`,
  });

const wrapFirstCell = (sheet: Sheet): Sheet =>
  applyEntry(sheet, formatCells(sheet, parseRanges('A1'), { wrap: true }));

describe('getColumnWidth', () => {
  it('is 64 px without a stored width', async () => {
    expect(getColumnWidth(await buildSheet({}), 0)).toBe(64);
  });

  it('does not add the padding that a stored width already includes', async () => {
    const sheet = await buildSheet({
      beforeDataXml: '<cols><col min="1" max="1" width="5.7109375"/></cols>',
    });
    expect(getColumnWidth(sheet, 0)).toBe(40);
  });

  it('is 0 for a hidden column', async () => {
    const sheet = await buildSheet({
      beforeDataXml: '<cols><col min="1" max="1" width="9" hidden="1"/></cols>',
    });
    expect(getColumnWidth(sheet, 0)).toBe(0);
  });
});

describe('getRowHeight', () => {
  it('is 20 px for one line of the default font', async () => {
    expect(getRowHeight(await buildRow(''), 0)).toBe(20);
  });

  it('is 0 for a hidden row', async () => {
    expect(getRowHeight(wrapFirstCell(await buildRow('hidden="1"')), 0)).toBe(0);
  });

  it.each([
    [14, 25],
    [16, 28],
    [18, 31],
    [20, 35],
  ])('fits a %i pt font in %i px', async (size, expectedHeight) => {
    const sheet = await buildCellSheet({ A1: { value: 'Title', font: { size } } });
    expect(getRowHeight(sheet, 0)).toBe(expectedHeight);
  });

  it('fits wrapped text', async () => {
    expect(getRowHeight(await buildCellSheet({ A1: WRAPPED_CELL }), 0)).toBe(60);
  });

  it('fits text that is rotated upright', async () => {
    const sheet = await buildCellSheet({
      A1: { value: '0000000000', alignment: { textRotation: 90 } },
    });
    expect(getRowHeight(sheet, 0)).toBe(79);
  });

  it('shrinks when the column of wrapped text is widened', async () => {
    const sheet = await buildCellSheet({ A1: WRAPPED_CELL });
    const widenedSheet = applyEntry(sheet, resizeCells(sheet, parseRanges('A1'), { width: 300 }));
    expect(getRowHeight(widenedSheet, 0)).toBe(20);
  });

  it('ignores the wrapped text of a merged area', async () => {
    const sheet = await buildCellSheet({ A1: WRAPPED_CELL }, (worksheet) =>
      worksheet.mergeCells('A1:B1'),
    );
    expect(getRowHeight(sheet, 0)).toBe(20);
  });

  it('stops at 409 points', async () => {
    const sheet = await buildCellSheet({ A1: { ...WRAPPED_CELL, value: 'line\n'.repeat(100) } });
    expect(getRowHeight(sheet, 0)).toBeCloseTo(545.33);
  });

  it('keeps a custom height when text is wrapped', async () => {
    expect(getRowHeight(wrapFirstCell(await buildRow('ht="18" customHeight="1"')), 0)).toBe(24);
  });

  it('keeps a custom default height when text is wrapped', async () => {
    const sheet = await buildRow('', '<sheetFormatPr defaultRowHeight="18" customHeight="1"/>');
    expect(getRowHeight(wrapFirstCell(sheet), 0)).toBe(24);
  });

  it('refits a stored automatic height when text is wrapped', async () => {
    expect(getRowHeight(wrapFirstCell(await buildRow('ht="18"')), 0)).toBe(60);
  });

  it('keeps a stored automatic height after an edit that needs no other', async () => {
    const sheet = await buildRow('ht="18"');
    expect(getRowHeight(applyEntry(sheet, setCellValue(sheet, parseCell('A1'), 'Pass')), 0)).toBe(
      24,
    );
  });
});
