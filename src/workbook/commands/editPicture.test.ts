import {
  addPhotos,
  applyEntry,
  expectCommandError,
  getLastPicture,
  parseMarker,
  PHOTO_FILE,
} from '@test/commands';
import { buildPictureWorkbook, createOneCellAnchor } from '@test/sheetParts';
import { buildWorkbook, getSheetAt } from '@test/workbooks';

import type { PhotoSize, Picture } from '../drawing';
import { applyPatch } from '../patch';
import { getPictures } from '../pictures';
import type { Workbook } from '../workbook';
import { deletePicture, replacePictureMedia, resizePicture } from './editPicture';

const PORTRAIT_FILE = {
  ...PHOTO_FILE,
  contentHash: 'rotated',
  pixelWidth: 1200,
  pixelHeight: 1600,
};
const SMALL_ANCHOR = createOneCellAnchor('B2', 40, 20);

const replaceMedia = (workbook: Workbook): Picture => {
  const sheet = getSheetAt(workbook);
  const entry = replacePictureMedia(workbook, sheet, getLastPicture(sheet).id, PORTRAIT_FILE);
  return getLastPicture(applyEntry(sheet, entry));
};

const changeSize = (workbook: Workbook, size: PhotoSize): Picture => {
  const sheet = getSheetAt(workbook);
  const entry = resizePicture(sheet, getLastPicture(sheet).id, {
    size,
    pixelWidth: 800,
    pixelHeight: 400,
  });
  return getLastPicture(applyEntry(sheet, entry));
};

describe('replacePictureMedia', () => {
  it('refits a photo to its new aspect ratio', async () => {
    expect(replaceMedia(addPhotos(await buildWorkbook(), 'B2'))).toMatchObject({
      media: { contentHash: 'rotated' },
      anchor: { from: parseMarker('B2', 24.5), size: { width: 15, height: 20 } },
    });
  });

  it('keeps the size mode', async () => {
    const picture = replaceMedia(addPhotos(await buildWorkbook(), 'B2', { sizeMode: 'fill' }));
    expect(picture.photo).toEqual({
      size: { sizeMode: 'fill' },
      pixelWidth: 1200,
      pixelHeight: 1600,
    });
  });

  it('keeps the corner and the longer side of a picture that belongs to no cell', async () => {
    const picture = replaceMedia(await buildPictureWorkbook(createOneCellAnchor('B2', 400, 300)));
    expect(picture.anchor).toEqual(createOneCellAnchor('B2', 300, 400));
  });

  it("does not make another program's picture a Cellshot photo", async () => {
    expect(replaceMedia(await buildPictureWorkbook(SMALL_ANCHOR)).photo).toBeUndefined();
  });
});

describe('resizePicture', () => {
  it('applies a custom size', async () => {
    const workbook = addPhotos(await buildWorkbook(), 'B2');
    const picture = changeSize(workbook, {
      sizeMode: 'custom',
      customWidth: 10,
      customHeight: 4000,
    });
    expect(picture.anchor).toEqual(createOneCellAnchor('B2', 10, 4000));
  });

  it('rejects a custom size outside its limits', async () => {
    const workbook = addPhotos(await buildWorkbook(), 'B2');
    expectCommandError('customSizeOutOfRange', () =>
      changeSize(workbook, { sizeMode: 'custom', customWidth: 4001, customHeight: 100 }),
    );
  });

  it('changes nothing for the current size mode', async () => {
    const workbook = addPhotos(await buildWorkbook(), 'B2');
    expect(changeSize(workbook, { sizeMode: 'ratio' })).toBe(getLastPicture(getSheetAt(workbook)));
  });

  it("refers to the original XML of another program's picture", async () => {
    const workbook = await buildPictureWorkbook(SMALL_ANCHOR);
    expect(changeSize(workbook, { sizeMode: 'fill' }).origin).toEqual({
      sourceId: getSheetAt(workbook).id,
      pictureId: 'original-0',
    });
  });

  it.each([
    ['pixel size', {}, 800, 400],
    ['crop', { cropXml: '<a:srcRect l="25000" r="25000"/>' }, 400, 400],
    ['rotation', { rotation: 90 }, 400, 800],
  ])("follows the %s of another program's picture", async (_, options, width, height) => {
    const picture = changeSize(await buildPictureWorkbook(SMALL_ANCHOR, options), {
      sizeMode: 'original',
    });
    expect(picture.anchor).toEqual(createOneCellAnchor('B2', width, height));
  });
});

describe('deletePicture', () => {
  it('removes a picture of the original file', async () => {
    const sheet = getSheetAt(await buildPictureWorkbook(SMALL_ANCHOR));
    expect(getPictures(applyEntry(sheet, deletePicture(sheet, getLastPicture(sheet).id)))).toEqual(
      [],
    );
  });

  it('leaves no overlay entry for a photo that was only added', async () => {
    const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'B2'));
    expect(
      applyEntry(sheet, deletePicture(sheet, getLastPicture(sheet).id)).overlay.pictures.size,
    ).toBe(0);
  });

  it('is undone with the same picture', async () => {
    const workbook = addPhotos(await buildWorkbook(), 'B2');
    const picture = getLastPicture(getSheetAt(workbook));
    const { before, after } = deletePicture(getSheetAt(workbook), picture.id);
    expect(getPictures(getSheetAt(applyPatch(applyPatch(workbook, after), before)))).toEqual([
      picture,
    ]);
  });

  it('rejects a member of a group', async () => {
    const sheet = getSheetAt(await buildPictureWorkbook(SMALL_ANCHOR, { isGrouped: true }));
    expectCommandError('groupedPicture', () => deletePicture(sheet, getLastPicture(sheet).id));
  });
});
