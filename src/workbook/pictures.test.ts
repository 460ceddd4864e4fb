import { applyCellValue } from '@test/applyEdits';
import { addPhotos, getPictureReferences, parseMarker } from '@test/commands';
import { buildPictureWorkbook, createOneCellAnchor } from '@test/sheetParts';
import { buildWorkbook, getSheetAt, parseRange } from '@test/workbooks';

import type { Anchor } from './drawing';
import { findPicturesInArea, getPictures } from './pictures';

it('assigns a Cellshot photo to its anchor cell, whatever its size', async () => {
  const workbook = addPhotos(await buildWorkbook(), 'B2', { sizeMode: 'original' });
  expect(getPictureReferences(getSheetAt(workbook))).toEqual(['B2']);
});

it.each<[string, string | null, Anchor]>([
  ['inside one cell', 'B2', createOneCellAnchor('B2', 60, 18)],
  [
    'mostly in the next cell',
    'C2',
    { kind: 'oneCell', from: parseMarker('B2', 60), size: { width: 60, height: 20 } },
  ],
  ['mostly in a merged area', 'E1:G9', createOneCellAnchor('E1', 200, 200)],
  ['exactly half in each of two cells', null, createOneCellAnchor('B2', 128, 20)],
  ['over many cells', null, createOneCellAnchor('A1', 200, 100)],
  ['without a size', null, createOneCellAnchor('B2', 0, 0)],
])("assigns another program's picture %s to %s", async (_, expectedReference, anchor) => {
  const workbook = await buildPictureWorkbook(anchor, { sheet: { merges: ['E1:G9'] } });
  expect(getPictureReferences(getSheetAt(workbook))).toEqual([expectedReference]);
});

it('finds the pictures of an area in row-major order', async () => {
  const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'B3 C2 B1 B2 B4 D2'));
  expect(findPicturesInArea(sheet, parseRange('B2:C3')).map(({ media }) => media)).toMatchObject([
    { contentHash: 'B2' },
    { contentHash: 'C2' },
    { contentHash: 'B3' },
  ]);
});

it('keeps the identity of the picture list when a cell is edited', async () => {
  const workbook = addPhotos(await buildWorkbook(), 'B2');
  expect(getPictures(getSheetAt(applyCellValue(workbook, 'A2', 1)))).toBe(
    getPictures(getSheetAt(workbook)),
  );
});
