import { applyCommandAt } from '@test/applyEdits';
import {
  addPhotos,
  applyEntry,
  createInsertions,
  expectCommandError,
  getLastPicture,
  getPictureReferences,
  getValues,
  parseRanges,
  PHOTO_FILE,
} from '@test/commands';
import { buildPictureWorkbook, createOneCellAnchor, setInCellPicture } from '@test/sheetParts';
import { buildWorkbook, getSheetAt, parseCell, parseRange } from '@test/workbooks';

import { getRangeSize } from '../geometry';
import { applyPatch } from '../patch';
import { getPictures } from '../pictures';
import { getCell } from '../sheetCells';
import { EMPTY_OVERLAY } from '../workbook';
import { enlargeTargets, findSmallTargets, type InsertOptions, insertPhotos } from './insertPhotos';
import { resizeCells } from './resizeCells';

const KEEP_RATIO: InsertOptions = { size: { sizeMode: 'ratio' } };

it('puts each photo into its target', async () => {
  const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'B2 B3 B4'));
  expect(getPictureReferences(sheet)).toEqual(['B2', 'B3', 'B4']);
});

it('records the media, the description and the size mode', async () => {
  const workbook = await buildWorkbook();
  const sheet = getSheetAt(workbook);
  const insertion = { targetRange: parseRange('B2'), file: PHOTO_FILE, description: 'North gate' };
  expect(
    getLastPicture(applyEntry(sheet, insertPhotos(workbook, sheet, [insertion], KEEP_RATIO))),
  ).toMatchObject({
    media: { kind: 'photo', contentHash: 'hash', sizeBytes: 300_000 },
    description: 'North gate',
    photo: { size: { sizeMode: 'ratio' }, pixelWidth: 1600, pixelHeight: 1200 },
  });
});

it('undoes a batch, with its enlargement, in one step', async () => {
  const workbook = await buildWorkbook();
  const options = { ...KEEP_RATIO, enlargedCellSize: { width: 200, height: 150 } };
  const { before, after } = insertPhotos(
    workbook,
    getSheetAt(workbook),
    createInsertions('B2 B3'),
    options,
  );
  expect(getSheetAt(applyPatch(applyPatch(workbook, after), before)).overlay).toEqual(
    EMPTY_OVERLAY,
  );
});

it('stacks later photos above the earlier pictures, each with its own id', async () => {
  const workbook = await buildPictureWorkbook(createOneCellAnchor('E1', 10, 10));
  const sheet = getSheetAt(addPhotos(addPhotos(workbook, 'B3'), 'B2'));
  expect(getPictures(sheet).map(({ id }) => id)).toEqual(['original-0', 'added-1', 'added-2']);
});

it("keeps the target's text", async () => {
  const workbook = await buildWorkbook({ sheets: [{ cells: { B2: 'Photo here' } }] });
  expect(getValues(getSheetAt(addPhotos(workbook, 'B2')), 'B2')).toEqual(['Photo here']);
});

describe('in an occupied cell', () => {
  it('replaces a Cellshot photo', async () => {
    const workbook = addPhotos(addPhotos(await buildWorkbook(), 'B2'), 'B2', { sizeMode: 'fill' });
    expect(getPictures(getSheetAt(workbook))).toMatchObject([
      { photo: { size: { sizeMode: 'fill' } } },
    ]);
  });

  it("replaces another program's picture that belongs to the cell", async () => {
    const workbook = addPhotos(await buildPictureWorkbook(createOneCellAnchor('B2', 70, 22)), 'B2');
    expect(getPictures(getSheetAt(workbook))).toMatchObject([{ media: { kind: 'photo' } }]);
  });

  it('replaces an in-cell picture', async () => {
    const workbook = await buildWorkbook();
    const sheet = setInCellPicture(getSheetAt(workbook), 'B2');
    const entry = insertPhotos(workbook, sheet, createInsertions('B2'), KEEP_RATIO);
    expect(getCell(applyEntry(sheet, entry), parseCell('B2')).content).toEqual({ value: null });
  });

  it('keeps a logo that covers the cell', async () => {
    const workbook = addPhotos(
      await buildPictureWorkbook(createOneCellAnchor('A1', 192, 60)),
      'B2',
    );
    expect(getPictureReferences(getSheetAt(workbook))).toEqual([null, 'B2']);
  });
});

describe('with small cells', () => {
  const enlargedCellSize = { width: 200, height: 150 };

  it('finds the targets that are too small to show a photo', async () => {
    const sheet = getSheetAt(await buildWorkbook({ sheets: [{ merges: ['D1:E5'] }] }));
    expect(findSmallTargets(sheet, parseRanges('B2 D1:E5'))).toEqual(parseRanges('B2'));
  });

  it('fits the photo to the enlarged cell', async () => {
    const workbook = await buildWorkbook();
    const sheet = getSheetAt(workbook);
    const entry = insertPhotos(workbook, sheet, createInsertions('B2'), {
      ...KEEP_RATIO,
      enlargedCellSize,
    });
    expect(getLastPicture(applyEntry(sheet, entry)).anchor).toEqual(
      createOneCellAnchor('B2', 200, 150),
    );
  });

  it('refits another photo in an enlarged row', async () => {
    const workbook = addPhotos(await buildWorkbook(), 'A2');
    const sheet = getSheetAt(workbook);
    const entry = insertPhotos(workbook, sheet, createInsertions('B2'), {
      ...KEEP_RATIO,
      enlargedCellSize,
    });
    expect(getPictures(applyEntry(sheet, entry))[0]?.anchor).toMatchObject({
      size: { width: 64, height: 48 },
    });
  });

  it('does not narrow a wide column', async () => {
    const workbook = applyCommandAt(await buildWorkbook(), 0, (sheet) =>
      resizeCells(sheet, parseRanges('B2'), { width: 300 }),
    );
    const sheet = enlargeTargets(getSheetAt(workbook), parseRanges('B2'), enlargedCellSize);
    expect(getRangeSize(sheet, parseRange('B2'))).toEqual({ width: 300, height: 150 });
  });
});

it('rejects a custom size outside its limits', async () => {
  const workbook = await buildWorkbook();
  expectCommandError('customSizeOutOfRange', () =>
    addPhotos(workbook, 'B2', { sizeMode: 'custom', customWidth: 100, customHeight: 9 }),
  );
});

it('rejects photos that would take the file past 300 MB', async () => {
  const workbook = await buildWorkbook();
  const file = { ...PHOTO_FILE, sizeBytes: 300 * 1024 * 1024 };
  const insertions = [{ targetRange: parseRange('B2'), file, description: '' }];
  expectCommandError('fileTooLarge', () =>
    insertPhotos(workbook, getSheetAt(workbook), insertions, KEEP_RATIO),
  );
});
