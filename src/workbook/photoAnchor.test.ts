import { addPhotos, applyToRanges, parseMarker } from '@test/commands';
import { buildFilteredSheet, buildTableWorkbook, createOneCellAnchor } from '@test/sheetParts';
import { buildSheet, buildWorkbook, getSheetAt, parseRange } from '@test/workbooks';

import { resizeCells } from './commands/resizeCells';
import type { Anchor, PhotoSize } from './drawing';
import { createPhotoAnchor } from './photoAnchor';
import type { Sheet } from './workbook';

const createAnchor = (sheet: Sheet, reference: string, size: PhotoSize): Anchor =>
  createPhotoAnchor(sheet, parseRange(reference), { size, pixelWidth: 1600, pixelHeight: 1200 });

it('anchors Fill to both corners of the area', async () => {
  expect(createAnchor(await buildSheet({}), 'B2:C4', { sizeMode: 'fill' })).toEqual({
    kind: 'twoCell',
    from: parseMarker('B2'),
    to: parseMarker('D5'),
    editAs: 'twoCell',
  });
});

it('ends Fill inside the last cell of the sheet', async () => {
  expect(createAnchor(await buildSheet({}), 'XFD1048576', { sizeMode: 'fill' })).toMatchObject({
    to: parseMarker('XFD1048576', 64, 20),
  });
});

it('starts Keep ratio in the cell that holds its corner', async () => {
  expect(createAnchor(await buildSheet({}), 'A1:E3', { sizeMode: 'ratio' })).toEqual({
    kind: 'oneCell',
    from: parseMarker('B1', 56),
    size: { width: 80, height: 60 },
  });
});

it.each([
  ['a table', async () => getSheetAt(await buildTableWorkbook())],
  ['a filter range', buildFilteredSheet],
])('puts both markers of Keep ratio inside a cell of %s', async (_, buildListSheet) => {
  const sheet = applyToRanges(resizeCells, await buildListSheet(), 'A2', {
    width: 200,
    height: 120,
  });
  expect(createAnchor(sheet, 'A2', { sizeMode: 'ratio' })).toEqual({
    kind: 'twoCell',
    from: parseMarker('A2', 20, 0),
    to: parseMarker('A2', 180, 120),
    editAs: 'twoCell',
  });
});

it('fixes the height of a table row that gets a Keep ratio photo', async () => {
  const { overlay } = getSheetAt(addPhotos(await buildTableWorkbook(), 'B2'));
  expect([...overlay.rowHeights]).toEqual([[1, 15]]);
});

it('leaves the height of any other row automatic', async () => {
  expect(getSheetAt(addPhotos(await buildWorkbook(), 'B2')).overlay.rowHeights.size).toBe(0);
});

it.each([
  [{ sizeMode: 'original' }, 1600, 1200],
  [{ sizeMode: 'custom', customWidth: 300, customHeight: 50 }, 300, 50],
] as const)('anchors %j at the top-left corner', async (size, width, height) => {
  expect(createAnchor(await buildSheet({}), 'B2', size)).toEqual(
    createOneCellAnchor('B2', width, height),
  );
});
