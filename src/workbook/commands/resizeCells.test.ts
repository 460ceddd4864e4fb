import { applyToRanges, expectCommandError, parseRanges } from '@test/commands';
import { buildFilteredSheet } from '@test/sheetParts';
import { buildSheet, parseRange } from '@test/workbooks';

import { getRangeSize } from '../geometry';
import { getCellSizeLimits, getSelectedCellSize, resizeCells } from './resizeCells';
import { isEmptyEntry } from './undoEntry';

it('gives each selected column and row the size', async () => {
  const sheet = applyToRanges(resizeCells, await buildSheet({}), 'B2:C4', {
    width: 120,
    height: 90,
  });
  expect(getRangeSize(sheet, parseRange('B2:C4'))).toEqual({ width: 240, height: 270 });
});

it('stores a 40 px column with the width that Excel stores for it', async () => {
  const sheet = applyToRanges(resizeCells, await buildSheet({}), 'A1', { width: 40 });
  expect([...sheet.overlay.columnWidths]).toEqual([[0, 5.7109375]]);
});

it('stores a 96 px row as 72 points', async () => {
  const sheet = applyToRanges(resizeCells, await buildSheet({}), 'A1', { height: 96 });
  expect([...sheet.overlay.rowHeights]).toEqual([[0, 72]]);
});

it('gives a merged area the size as a whole', async () => {
  const sheet = await buildSheet({ merges: ['A1:C7'] });
  const resizedSheet = applyToRanges(resizeCells, sheet, 'A1:C7', { width: 200, height: 150 });
  expect(getRangeSize(resizedSheet, parseRange('A1:C7'))).toEqual({ width: 200, height: 150 });
});

it('leaves a hidden row as it is', async () => {
  const sheet = applyToRanges(resizeCells, await buildFilteredSheet(), 'A2:A4', { height: 90 });
  expect([...sheet.overlay.rowHeights.keys()]).toEqual([1, 3]);
});

it('changes nothing when the cells already have the size', async () => {
  const entry = resizeCells(await buildSheet({}), parseRanges('A1:B2'), { width: 64, height: 20 });
  expect(isEmptyEntry(entry)).toBe(true);
});

it('allows 255 characters and 409 points', async () => {
  expect(getCellSizeLimits(await buildSheet({})).max).toEqual({ width: 1790, height: 545 });
});

it.each([
  [{ width: 1791 }, 'columnWidthOutOfRange'],
  [{ width: 0 }, 'columnWidthOutOfRange'],
  [{ height: 546 }, 'rowHeightOutOfRange'],
  [{ height: 20.5 }, 'rowHeightOutOfRange'],
] as const)('rejects %j', async (size, expectedCode) => {
  const sheet = await buildSheet({});
  expectCommandError(expectedCode, () => resizeCells(sheet, parseRanges('A1'), size));
});

it('rejects more than 250,000 rows', async () => {
  const sheet = await buildSheet({});
  expectCommandError('tooManyCells', () =>
    resizeCells(sheet, parseRanges('A1:A250001'), { height: 90 }),
  );
});

it.each([
  ['A1:B2', { width: 128, height: 40 }],
  ['D1:E5', { width: 64, height: 20 }],
])('reports the current size for the selection %s', async (reference, expectedSize) => {
  const sheet = await buildSheet({ merges: ['A1:B2'] });
  expect(getSelectedCellSize(sheet, parseRanges(reference))).toEqual(expectedSize);
});
