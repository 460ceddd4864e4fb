import { applyToRanges, expectCommandError, getStyleAt, parseRanges } from '@test/commands';
import { buildFilteredSheet, buildStyledSheet, STYLE_INDEXES } from '@test/sheetParts';
import { buildSheet, parseCell } from '@test/workbooks';

import { getCell } from '../sheetCells';
import {
  formatCells,
  isEveryCellBold,
  isEveryCellWrapped,
  toggleBold,
  toggleWrap,
} from './formatCells';
import { isEmptyEntry } from './undoEntry';

const BOLD_CELL = { styleIndex: STYLE_INDEXES.boldYellow };
const BOLD_COLUMN_XML = `<cols><col min="1" max="1" width="9" style="${STYLE_INDEXES.boldYellow}"/></cols>`;

describe('formatCells', () => {
  it.each([
    [{ bold: true }, { font: { bold: true } }],
    [{ fontColor: '#FF0000' }, { font: { color: '#FF0000' } }],
    [{ fillColor: '#00B050' }, { fillColor: '#00B050' }],
    [{ wrap: true }, { wrap: true }],
  ])('applies %j to every range', async (style, expectedStyle) => {
    const sheet = applyToRanges(formatCells, await buildSheet({}), 'A1 C3:C4', style);
    expect([getStyleAt(sheet, 'A1'), getStyleAt(sheet, 'C4')]).toMatchObject([
      expectedStyle,
      expectedStyle,
    ]);
  });

  it('keeps the number format and the font', async () => {
    const sheet = await buildStyledSheet({
      cells: { A1: { styleIndex: STYLE_INDEXES.italicPercent } },
    });
    expect(getStyleAt(applyToRanges(formatCells, sheet, 'A1', { bold: true }), 'A1')).toMatchObject(
      {
        numberFormat: '0%',
        font: { name: 'Arial', size: 10, italic: true },
      },
    );
  });

  it('keeps an earlier change to another property', async () => {
    const sheet = applyToRanges(formatCells, await buildSheet({}), 'A1', { wrap: true });
    expect(getStyleAt(applyToRanges(formatCells, sheet, 'A1', { bold: true }), 'A1').wrap).toBe(
      true,
    );
  });

  it('keeps the format that an unstored cell inherits from its column', async () => {
    const sheet = await buildStyledSheet({ beforeDataXml: BOLD_COLUMN_XML });
    const formattedSheet = applyToRanges(formatCells, sheet, 'A5', { wrap: true });
    expect(getStyleAt(formattedSheet, 'A5').fillColor).toBe('#FFFF00');
  });

  it('removes a fill', async () => {
    const sheet = await buildStyledSheet({ cells: { A1: BOLD_CELL } });
    const formattedSheet = applyToRanges(formatCells, sheet, 'A1', { fillColor: null });
    expect(getStyleAt(formattedSheet, 'A1').fillColor).toBeNull();
  });

  it('leaves the content out of the overlay entry', async () => {
    const sheet = await buildSheet({ cells: { A1: { formula: '1+1', value: 2 } } });
    const { overlay } = applyToRanges(formatCells, sheet, 'A1', { bold: true });
    expect(overlay.cells.get(0)?.get(0)).toEqual({
      format: { styleIndex: 0, overrides: { bold: true } },
    });
  });

  it('changes nothing when the cells already have the style', async () => {
    const sheet = await buildStyledSheet({ cells: { A1: BOLD_CELL } });
    expect(isEmptyEntry(formatCells(sheet, parseRanges('A1'), { bold: true }))).toBe(true);
  });

  it('patches a cell of two overlapping ranges once', async () => {
    const entry = formatCells(await buildSheet({}), parseRanges('A1:B2 B2:C3'), { bold: true });
    expect(entry.after.sheets[0]?.cells).toHaveLength(7);
  });

  it('colors the runs of rich text', async () => {
    const rowsXml =
      '<row r="1"><c r="A1" t="inlineStr"><is><r><t>a</t></r><r><rPr><i/></rPr><t>b</t></r></is></c></row>';
    const sheet = applyToRanges(formatCells, await buildSheet({ rowsXml }), 'A1', {
      fontColor: '#FF0000',
    });
    expect(getCell(sheet, parseCell('A1')).content.runs).toMatchObject([
      { text: 'a', font: null },
      { text: 'b', font: { color: '#FF0000', italic: true } },
    ]);
  });

  it('skips a row that a filter hides', async () => {
    const sheet = applyToRanges(formatCells, await buildFilteredSheet(), 'A2:A4', { bold: true });
    expect([...sheet.overlay.cells.keys()]).toEqual([1, 3]);
  });

  it('rejects more than 250,000 cells', async () => {
    const sheet = await buildSheet({});
    expectCommandError('tooManyCells', () =>
      formatCells(sheet, parseRanges('A1:A250001'), { bold: true }),
    );
  });
});

describe('the toggles', () => {
  it('turn bold on when only some cells have it', async () => {
    const sheet = await buildStyledSheet({ cells: { A1: BOLD_CELL } });
    expect(getStyleAt(applyToRanges(toggleBold, sheet, 'A1:A2'), 'A2').font.bold).toBe(true);
  });

  it('turn bold off when every cell has it', async () => {
    const sheet = await buildStyledSheet({ cells: { A1: BOLD_CELL, A2: BOLD_CELL } });
    expect(getStyleAt(applyToRanges(toggleBold, sheet, 'A1:A2'), 'A2').font.bold).toBe(false);
  });

  it('find the one regular cell at the end of a long selection', async () => {
    const sheet = await buildStyledSheet({ beforeDataXml: BOLD_COLUMN_XML, cells: { A900: 'x' } });
    expect(getStyleAt(applyToRanges(toggleBold, sheet, 'A1:A900'), 'A900').font.bold).toBe(true);
  });

  it('leave no overlay entry after wrapping is turned on and off', async () => {
    const sheet = applyToRanges(toggleWrap, await buildSheet({}), 'A1');
    expect(applyToRanges(toggleWrap, sheet, 'A1').overlay.cells.size).toBe(0);
  });
});

describe('the button states', () => {
  it('are off for a mixed selection', async () => {
    const sheet = applyToRanges(toggleWrap, await buildSheet({}), 'A1');
    expect(isEveryCellWrapped(sheet, parseRanges('A1 C1'))).toBe(false);
  });

  it('are off without a selection', async () => {
    expect(isEveryCellBold(await buildSheet({}), [])).toBe(false);
  });

  it('judge a merged area by its first cell', async () => {
    const sheet = await buildStyledSheet({ cells: { A1: BOLD_CELL }, merges: ['A1:B2'] });
    expect(isEveryCellBold(sheet, parseRanges('A1:B2'))).toBe(true);
  });

  it('are available for a whole column', async () => {
    const sheet = await buildStyledSheet({ beforeDataXml: BOLD_COLUMN_XML });
    expect(isEveryCellBold(sheet, parseRanges('A1:A1048576'))).toBe(true);
  });
});
