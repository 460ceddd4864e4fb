import { buildSheetViewXml } from '@test/gridDefinitions';
import { buildCellSheet, type StyledCell } from '@test/gridSheets';
import { buildSheet, parseRange } from '@test/workbooks';

import type { Sheet } from '../workbook';
import type { CellText } from './cellText';
import { createSheetLayout } from './sheetAxes';
import { layOutVisibleText } from './visibleText';

// A digit of the default font is 7.43 px wide, and its line is 17.9 px high.
const TWENTY_DIGITS = '12345678901234567890';

const layOutText = (sheet: Sheet, reference: string): CellText => {
  const text = layOutVisibleText(createSheetLayout(sheet), parseRange(reference));
  if (!text) throw new Error(`${reference} has no text`);
  return text;
};

const getDrawnText = ({ spans }: CellText): string => spans.map(({ text }) => text).join('');

/** Lays out `cell` as A1, which is 64 × 60 px. */
const layOutCell = async (cell: StyledCell): Promise<CellText> => {
  const sheet = await buildCellSheet({ A1: cell }, (worksheet) => {
    worksheet.getRow(1).height = 45;
  });
  return layOutText(sheet, 'A1');
};

describe('alignment', () => {
  it.each([
    ['Pass', 'left'],
    [12, 'right'],
    [true, 'center'],
    ['שלום', 'right'],
  ])('aligns %p to the %s by default', async (value, expectedAlignment) => {
    expect((await layOutCell({ value })).alignment).toBe(expectedAlignment);
  });

  it.each([
    ['top', 1],
    ['middle', 21.05],
    ['bottom', 41.1],
  ] as const)('puts %s text at y = %f', async (vertical, expectedY) => {
    expect((await layOutCell({ value: '1', alignment: { vertical } })).bounds.y).toBeCloseTo(
      expectedY,
    );
  });

  it('indents by 9 px for each level', async () => {
    const text = await layOutCell({ value: '1', alignment: { horizontal: 'left', indent: 2 } });
    expect(text.bounds.x).toBe(20.5);
  });

  it('centers across the following centerContinuous cells', async () => {
    const alignment = { horizontal: 'centerContinuous' } as const;
    const sheet = await buildCellSheet({ A1: { value: '00', alignment }, B1: { alignment } });
    expect(layOutText(sheet, 'A1').bounds.x).toBeCloseTo(56.57);
  });

  it('measures from the right on a right-to-left sheet', async () => {
    const sheet = await buildSheet({
      cells: { A1: 1 },
      beforeDataXml: buildSheetViewXml('rightToLeft="1"'),
    });
    expect(layOutText(sheet, 'A1').bounds.x).toBe(2.5);
  });

  it.each([
    [45, -45],
    [-90, 90],
  ])('rotates text at %i degrees by %i clockwise', async (textRotation, expectedRotation) => {
    expect((await layOutCell({ value: '1', alignment: { textRotation } })).rotation).toBe(
      expectedRotation,
    );
  });
});

describe('fitting', () => {
  it.each<[string, StyledCell, string]>([
    ['wraps text', { value: '11111 22222', alignment: { wrapText: true } }, '11111\n22222'],
    [
      'drops the lines below the cell',
      { value: '1\n2\n3\n4\n5', alignment: { wrapText: true } },
      '1\n2\n3',
    ],
    ['keeps unwrapped text on one line', { value: '1\n2' }, '1 2'],
    ['stacks vertical text', { value: '123', alignment: { textRotation: 'vertical' } }, '1\n2\n3'],
    ['repeats fill-aligned text', { value: '12', alignment: { horizontal: 'fill' } }, '121212'],
    [
      'shows hashes for a formatted number that is too wide',
      { value: 1234567, numFmt: '#,##0.00' },
      '########',
    ],
    ['rounds a General number that is too wide', { value: 3.14159265358 }, '3.141593'],
    ['shows a long General integer as scientific', { value: 12345678901 }, '1.23E+10'],
    ['keeps the eight digits that Excel fits in a default column', { value: 12345678 }, '12345678'],
  ])('%s', async (_name, cell, expectedText) => {
    expect(getDrawnText(await layOutCell(cell))).toBe(expectedText);
  });

  it('shrinks text to fit', async () => {
    const text = await layOutCell({ value: TWENTY_DIGITS, alignment: { shrinkToFit: true } });
    expect(text.spans[0]?.font.size).toBeCloseTo(4.37);
  });
});

describe('overflow', () => {
  const rightAlignedCell = { value: TWENTY_DIGITS, alignment: { horizontal: 'right' } } as const;

  it('runs over empty cells', async () => {
    const sheet = await buildSheet({ cells: { A1: TWENTY_DIGITS } });
    expect(getDrawnText(layOutText(sheet, 'A1'))).toBe(TWENTY_DIGITS);
  });

  it('stops at a cell with content', async () => {
    const sheet = await buildSheet({ cells: { A1: TWENTY_DIGITS, C1: 1 } });
    expect(getDrawnText(layOutText(sheet, 'A1'))).toBe('1234567890123456');
  });

  it('stops at a merged area', async () => {
    const sheet = await buildSheet({ cells: { A1: TWENTY_DIGITS }, merges: ['B1:C1'] });
    expect(getDrawnText(layOutText(sheet, 'A1'))).toBe('12345678');
  });

  it('stays inside its own merged area', async () => {
    const sheet = await buildSheet({ cells: { A1: TWENTY_DIGITS }, merges: ['A1:B1'] });
    expect(getDrawnText(layOutText(sheet, 'A1:B1'))).toBe('1234567890123456');
  });

  it('cuts the start of right-aligned text', async () => {
    expect(getDrawnText(await layOutCell(rightAlignedCell))).toBe('34567890');
  });

  it('leaves an empty cell to the text that reaches it from the left', async () => {
    const sheet = await buildCellSheet({ A1: { value: TWENTY_DIGITS }, C1: rightAlignedCell });
    expect(getDrawnText(layOutText(sheet, 'C1'))).toBe('34567890');
  });

  it('keeps the whole text for screen readers', async () => {
    expect((await layOutCell(rightAlignedCell)).fullText).toBe(TWENTY_DIGITS);
  });
});

describe('content', () => {
  it('keeps the font of each rich text run', async () => {
    const text = await layOutCell({
      value: { richText: [{ text: '1' }, { text: '2', font: { bold: true } }] },
    });
    expect(text.spans.map(({ font }) => font.bold)).toEqual([false, true]);
  });

  it('raises a superscript digit', async () => {
    const text = await layOutCell({
      value: { richText: [{ text: 'm' }, { text: '2', font: { vertAlign: 'superscript' } }] },
    });
    expect(getDrawnText(text)).toBe('m²');
  });

  it('takes the color of the number format', async () => {
    expect((await layOutCell({ value: -5, numFmt: '0;[Red]-0' })).spans[0]?.font.color).toBe(
      '#FF0000',
    );
  });

  it('shows a formula without a cached result in gray', async () => {
    const sheet = await buildSheet({ cells: { A1: { formula: 'B2*2' } } });
    expect(layOutText(sheet, 'A1').spans).toMatchObject([
      { text: '=B2*2', font: { color: '#737373' } },
    ]);
  });

  it('hides a zero when the sheet does', async () => {
    const sheet = await buildSheet({
      cells: { A1: 0 },
      beforeDataXml: buildSheetViewXml('showZeros="0"'),
    });
    expect(layOutVisibleText(createSheetLayout(sheet), parseRange('A1'))).toBeNull();
  });
});
