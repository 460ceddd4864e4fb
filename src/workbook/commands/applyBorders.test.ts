import { applyToRanges, expectCommandError, getStyleAt, parseRanges } from '@test/commands';
import { buildStyledSheet, STYLE_INDEXES } from '@test/sheetParts';
import { buildSheet, parseRange } from '@test/workbooks';

import { listCells } from '../range';
import { formatCellReference } from '../reference';
import { getCellStyle } from '../sheetCells';
import type { Sheet } from '../workbook';
import { applyBorders } from './applyBorders';
import { isEmptyEntry } from './undoEntry';

const SIDES = ['top', 'bottom', 'left', 'right'] as const;

/** The sides that have a border, by cell of A1:E5. */
const getBorderSides = (sheet: Sheet): Record<string, string> => {
  const sidesByCell: Record<string, string> = {};
  for (const position of listCells(parseRange('A1:E5'))) {
    const sides = SIDES.filter((side) => getCellStyle(sheet, position).borders[side]);
    if (sides.length > 0) sidesByCell[formatCellReference(position)] = sides.join(' ');
  }
  return sidesByCell;
};

it.each([
  ['top', { B1: 'bottom', C1: 'bottom', B2: 'top', C2: 'top' }],
  ['bottom', { B3: 'bottom', C3: 'bottom', B4: 'top', C4: 'top' }],
  ['left', { A2: 'right', A3: 'right', B2: 'left', B3: 'left' }],
  ['right', { C2: 'right', C3: 'right', D2: 'left', D3: 'left' }],
  ['inner', { B2: 'bottom right', C2: 'bottom left', B3: 'top right', C3: 'top left' }],
] as const)(
  'writes the %s border of B2:C3 to both cells of each edge',
  async (position, expectedSides) => {
    const sheet = applyToRanges(applyBorders, await buildSheet({}), 'B2:C3', position, 'thin');
    expect(getBorderSides(sheet)).toEqual(expectedSides);
  },
);

it('draws an outer border on the perimeter and its neighbors only', async () => {
  const sheet = applyToRanges(applyBorders, await buildSheet({}), 'B2:C3', 'outer', 'thick');
  expect(getBorderSides(sheet)).toEqual({
    ...{ B1: 'bottom', C1: 'bottom' },
    ...{ A2: 'right', B2: 'top left', C2: 'top right', D2: 'left' },
    ...{ A3: 'right', B3: 'bottom left', C3: 'bottom right', D3: 'left' },
    ...{ B4: 'top', C4: 'top' },
  });
});

it('draws all borders, with no neighbor outside the sheet', async () => {
  const sheet = applyToRanges(applyBorders, await buildSheet({}), 'A1:B1', 'all', 'thin');
  expect(getBorderSides(sheet)).toEqual({
    ...{ A1: 'top bottom left right', B1: 'top bottom left right', C1: 'left' },
    ...{ A2: 'top', B2: 'top' },
  });
});

it('patches no cell past the last row and column', async () => {
  const entry = applyBorders(await buildSheet({}), parseRanges('XFD1048576'), 'outer', 'thin');
  expect(entry.after.sheets[0]?.cells?.map(formatCellReference)).toEqual([
    'XFD1048575',
    'XFC1048576',
    'XFD1048576',
  ]);
});

it.each(['thin', 'thick'] as const)('draws a %s black line', async (thickness) => {
  const sheet = applyToRanges(applyBorders, await buildSheet({}), 'B2', 'top', thickness);
  expect(getStyleAt(sheet, 'B2').borders.top).toEqual({ style: thickness, color: '#000000' });
});

it('removes borders from both cells of each edge', async () => {
  const boxedCell = { styleIndex: STYLE_INDEXES.boxed };
  const sheet = await buildStyledSheet({ cells: { A1: boxedCell, B1: boxedCell, C1: boxedCell } });
  expect(getBorderSides(applyToRanges(applyBorders, sheet, 'A1:B1', 'none', 'thin'))).toEqual({
    C1: 'top bottom right',
  });
});

it('keeps the other sides of a cell', async () => {
  const sheet = applyToRanges(applyBorders, await buildSheet({}), 'A1', 'top', 'thin');
  expect(getBorderSides(applyToRanges(applyBorders, sheet, 'A1', 'left', 'thick'))).toEqual({
    A1: 'top left',
  });
});

it('gives a cell between two ranges the edges of both', async () => {
  const sheet = applyToRanges(applyBorders, await buildSheet({}), 'A1 C1', 'outer', 'thin');
  expect(getBorderSides(sheet).B1).toBe('left right');
});

it('draws no line inside a merged area', async () => {
  const sheet = await buildSheet({ merges: ['B2:C3'] });
  expect(isEmptyEntry(applyBorders(sheet, parseRanges('B2:C3'), 'inner', 'thin'))).toBe(true);
});

it('counts only the perimeter of an outer border against the cell limit', async () => {
  const entry = applyBorders(await buildSheet({}), parseRanges('A1:ALL1000'), 'outer', 'thin');
  expect(entry.after.sheets[0]?.cells).toHaveLength(5996);
});

it('rejects more than 250,000 cells', async () => {
  const sheet = await buildSheet({});
  expectCommandError('tooManyCells', () =>
    applyBorders(sheet, parseRanges('A1:ALL1000'), 'all', 'thin'),
  );
});
