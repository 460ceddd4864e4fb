import {
  addPhotos,
  getLastPicture,
  getPictureReferences,
  parseMarker,
  pasteRange,
} from '@test/commands';
import { buildPictureWorkbook, createOneCellAnchor, setInCellPicture } from '@test/sheetParts';
import { buildSheet, buildWorkbook, getSheetAt, parseCell } from '@test/workbooks';

import { getPictures } from '../pictures';
import { getCell } from '../sheetCells';

it('carries a photo to the corresponding cell', async () => {
  const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'B2'));
  expect(getPictureReferences(pasteRange(sheet, 'A1:B2', 'D4'))).toEqual(['B2', 'E5']);
});

it('gives every filled cell the photo', async () => {
  const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'A1'));
  expect(getPictureReferences(pasteRange(sheet, 'A1', 'C1:C2'))).toEqual(['A1', 'C1', 'C2']);
});

it('skips a hidden cell', async () => {
  const workbook = await buildWorkbook({ sheets: [{ rowsXml: '<row r="2" hidden="1"/>' }] });
  const sheet = pasteRange(getSheetAt(addPhotos(workbook, 'A1')), 'A1', 'C1:C3');
  expect(getPictureReferences(sheet)).toEqual(['A1', 'C1', 'C3']);
});

it("replaces the target's photo", async () => {
  const sheet = pasteRange(getSheetAt(addPhotos(await buildWorkbook(), 'A1 C1')), 'A1', 'C1');
  expect(getPictures(sheet).map(({ media }) => media)).toMatchObject([
    { contentHash: 'A1' },
    { contentHash: 'A1' },
  ]);
});

it("keeps the target's photo when the copied cell has none", async () => {
  const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'C1'));
  expect(getPictureReferences(pasteRange(sheet, 'A1', 'C1'))).toEqual(['C1']);
});

it('fits a photo to a merged target', async () => {
  const workbook = addPhotos(await buildWorkbook({ sheets: [{ merges: ['C1:D3'] }] }), 'A1');
  expect(getLastPicture(pasteRange(getSheetAt(workbook), 'A1', 'C1:D3')).anchor).toEqual({
    kind: 'oneCell',
    from: parseMarker('C1', 24),
    size: { width: 80, height: 60 },
  });
});

it('carries a logo that the copied range contains, with its offset and origin', async () => {
  const anchor = {
    kind: 'twoCell',
    from: parseMarker('A1', 5, 6),
    to: parseMarker('C3', 7, 8),
    editAs: 'oneCell',
  } as const;
  const sheet = pasteRange(getSheetAt(await buildPictureWorkbook(anchor)), 'A1:C3', 'E5');
  expect(getLastPicture(sheet)).toMatchObject({
    anchor: { from: parseMarker('E5', 5, 6), to: parseMarker('G7', 7, 8) },
    origin: { sourceId: sheet.id, pictureId: 'original-0' },
  });
});

it('leaves out a logo that only overlaps the copied range', async () => {
  const sheet = getSheetAt(await buildPictureWorkbook(createOneCellAnchor('A1', 192, 60)));
  expect(getPictures(pasteRange(sheet, 'A1:B2', 'E5'))).toHaveLength(1);
});

it('pastes an in-cell picture as an ordinary picture', async () => {
  const sheet = pasteRange(setInCellPicture(await buildSheet({}), 'A1'), 'A1', 'C1');
  expect(getCell(sheet, parseCell('C1')).content).toEqual({ value: null });
  expect(getLastPicture(sheet)).toMatchObject({
    media: { kind: 'package', mediaPath: 'xl/media/image1.png' },
    anchor: { from: parseMarker('C1'), to: parseMarker('D2') },
  });
});
