import { parseRanges } from '@test/commands';
import { buildSheet } from '@test/workbooks';

import { countPhotoTargets, listPhotoTargets } from './photoTargets';

const HIDDEN_ROW_XML = '<row r="2" hidden="1"/>';
const HIDDEN_COLUMN_XML = '<cols><col min="2" max="2" width="9" hidden="1"/></cols>';

const ZERO_HEIGHT_SHEET = {
  beforeDataXml: '<sheetFormatPr defaultRowHeight="15" zeroHeight="1"/>',
  rowsXml: '<row r="1"/><row r="3"/>',
};

describe.each([
  ['only the stored rows of a sheet with zeroHeight', ZERO_HEIGHT_SHEET, 'A1:A5', 'A1 A3'],
  [
    'all rows when zeroHeight would leave none',
    { ...ZERO_HEIGHT_SHEET, rowsXml: '' },
    'A1:A2',
    'A1 A2',
  ],
  ['a rectangle, in row-major order', {}, 'A1:B2', 'A1 B1 A2 B2'],
  ['several ranges, in row-major order', {}, 'C1:C2 A1:A2', 'A1 C1 A2 C2'],
  ['overlapping ranges, each once', {}, 'A1:B1 B1:C1', 'A1 B1 C1'],
  ['a merged area, as one cell', { merges: ['A1:B2'] }, 'A1:C2', 'A1:B2 C1 C2'],
  ['a merged area beside another range', { merges: ['A1:A3'] }, 'A1:A3 C2', 'A1:A3 C2'],
  ['rows, without a hidden one', { rowsXml: HIDDEN_ROW_XML, merges: ['A2:B2'] }, 'A2:B3', 'A3 B3'],
  ['columns, without a hidden one', { beforeDataXml: HIDDEN_COLUMN_XML }, 'A1:C1', 'A1 C1'],
  ['a partly hidden merged area', { rowsXml: HIDDEN_ROW_XML, merges: ['A2:A3'] }, 'A2:A3', 'A2:A3'],
])('the targets of %s', (_, definition, selection, expectedTargets) => {
  it('are listed', async () => {
    expect(listPhotoTargets(await buildSheet(definition), parseRanges(selection))).toEqual(
      parseRanges(expectedTargets),
    );
  });

  it('are counted', async () => {
    expect(countPhotoTargets(await buildSheet(definition), parseRanges(selection))).toBe(
      parseRanges(expectedTargets).length,
    );
  });
});

it('lists only the first maxCount targets of a whole sheet', async () => {
  expect(listPhotoTargets(await buildSheet({}), parseRanges('A1:XFD1048576'), 2)).toEqual(
    parseRanges('A1 B1'),
  );
});

it('counts the targets of a whole sheet', async () => {
  const sheet = await buildSheet({ merges: ['A1:B2'] });
  expect(countPhotoTargets(sheet, parseRanges('A1:XFD1048576'))).toBe(17_179_869_181);
});
