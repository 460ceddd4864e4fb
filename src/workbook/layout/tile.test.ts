import { buildSheetViewXml } from '@test/gridDefinitions';
import { buildCellSheet } from '@test/gridSheets';
import { buildStyledSheet, setInCellPicture, STYLE_INDEXES } from '@test/sheetParts';
import { buildSheet } from '@test/workbooks';
import type ExcelJS from 'exceljs';

import type { Sheet } from '../workbook';
import { createSheetLayout } from './sheetAxes';
import { buildTile, type Tile } from './tile';
import type { TileContext } from './tileTexts';

/** The grid line between A1 and B1. */
const FIRST_INNER_LINE = 'M64.5 0V21';

/** The tile of A1:C6 at 100% zoom. */
const buildFirstTile = (sheet: Sheet, context?: Partial<TileContext>): Tile => {
  const bounds = { x: 0, y: 0, width: 192, height: 120 };
  const layout = createSheetLayout(sheet);
  return buildTile(
    { layout, paneBounds: bounds, staleCells: undefined, pixelRatio: 1, ...context },
    { key: '1:0:0', zoom: 1, bounds },
  );
};

const getPaths = (sheet: Sheet) => buildFirstTile(sheet).content.paths;

describe('grid lines', () => {
  it('separate two cells', async () => {
    expect(getPaths(await buildSheet({})).gridLines.data).toContain(FIRST_INNER_LINE);
  });

  it.each([
    ['on a sheet that hides them', { beforeDataXml: buildSheetViewXml('showGridLines="0"') }],
    ['inside a merged area', { merges: ['A1:B1'] }],
    ['under overflowing text', { cells: { A1: 'Harbour yard inspection' } }],
    ['beside a fill', { cells: { B1: { styleIndex: STYLE_INDEXES.boldYellow } } }],
  ])('are left out %s', async (_name, definition) => {
    expect(getPaths(await buildStyledSheet(definition)).gridLines.data).not.toContain(
      FIRST_INNER_LINE,
    );
  });
});

describe('fills', () => {
  const { boldYellow } = STYLE_INDEXES;

  it.each([
    ['its row', { rowsXml: `<row r="2" s="${boldYellow}" customFormat="1"/>` }],
    ['its column', { beforeDataXml: `<cols><col min="2" max="2" style="${boldYellow}"/></cols>` }],
    [
      'the first cell of its merged area',
      { cells: { A1: { styleIndex: boldYellow } }, merges: ['A1:B2'] },
    ],
  ])('gives an unstored cell the fill of %s', async (_name, definition) => {
    expect(getPaths(await buildStyledSheet(definition)).fills[0]?.data).toContain(
      'M64 20H129V41H64Z',
    );
  });
});

describe('borders', () => {
  const getBorders = async (border: Partial<ExcelJS.Borders>) =>
    getPaths(await buildCellSheet({ A1: { border } })).borders;

  it.each([
    ['thin', { data: 'M0 20.5H65', width: 1, dashes: undefined }],
    ['thick', { data: 'M-1 20.5H66', width: 3 }],
    ['double', { data: 'M0 19.5H65M0 21.5H65', width: 1 }],
    ['mediumDashDot', { width: 2, dashes: [9, 3, 3, 3] }],
  ] as const)('draws the %s style', async (style, expectedPath) => {
    expect(await getBorders({ bottom: { style } })).toMatchObject([expectedPath]);
  });

  it('draws a diagonal in its color', async () => {
    const diagonal = { down: true, style: 'thin', color: { argb: 'FFFF0000' } } as const;
    expect(await getBorders({ diagonal })).toMatchObject([
      { data: 'M0.5 0.5L64.5 20.5', color: '#FF0000' },
    ]);
  });

  it('draws only the heavier border of a shared edge', async () => {
    const sheet = await buildCellSheet({
      A1: { border: { bottom: { style: 'thick' } } },
      A2: { border: { top: { style: 'dotted' } } },
    });
    expect(getPaths(sheet).borders).toMatchObject([{ width: 3 }]);
  });

  it('draws the border of a cell that starts in the next tile', async () => {
    const sheet = await buildCellSheet({ A7: { border: { top: { style: 'thick' } } } });
    expect(getPaths(sheet).borders).toMatchObject([{ data: 'M-1 120.5H66' }]);
  });
});

describe('a table', () => {
  const buildTableSheet = () =>
    buildCellSheet({}, (worksheet) =>
      worksheet.addTable({
        name: 'Assets',
        ref: 'A1',
        style: { theme: 'TableStyleMedium2', showRowStripes: true },
        columns: [{ name: 'Tag' }],
        rows: [[1], [2], [3]],
      }),
    );

  it('has a bold white header', async () => {
    const [header] = buildFirstTile(await buildTableSheet()).content.texts;
    expect(header?.spans).toMatchObject([{ text: 'Tag', font: { bold: true, color: '#FFFFFF' } }]);
  });

  it('fills its header and every other data row', async () => {
    expect(getPaths(await buildTableSheet()).fills.map(({ data }) => data)).toEqual([
      'M0 0H65V21H0Z',
      'M0 20H65V41H0ZM0 60H65V81H0Z',
    ]);
  });
});

it('marks the top-right corner of a cell with a comment', async () => {
  const sheet = await buildCellSheet({ B2: { value: 1, note: 'Check this' } });
  expect(getPaths(sheet).commentMarkers).toBe('M128 20v7L121 20Z');
});

it('grays a stale formula result', async () => {
  const sheet = await buildSheet({ cells: { A1: { formula: 'B2', value: 5 } } });
  const [text] = buildFirstTile(sheet, { staleCells: new Map([[0, new Set([0])]]) }).content.texts;
  expect(text?.spans).toMatchObject([{ text: '5', font: { color: '#737373' } }]);
});

it('lists a picture that is placed in a cell', async () => {
  expect(buildFirstTile(setInCellPicture(await buildSheet({}), 'B2')).cellPictures).toMatchObject([
    { bounds: { x: 64, y: 20, width: 64, height: 20 } },
  ]);
});
