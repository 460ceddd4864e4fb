import { applyCommandAt } from '@test/applyEdits';
import { addPhotos, getLastPicture, PHOTO_FILE } from '@test/commands';
import { readFixture } from '@test/fixtures';
import { listRelationships } from '@test/linkedWorkbooks';
import { listMatches, type Parts, saveParts, saveSheetXml } from '@test/savedParts';
import { buildPictureWorkbook, createOneCellAnchor } from '@test/sheetParts';
import { copySheetAt, editRanges, pasteIntoSheet } from '@test/workbookEdits';
import { buildWorkbook, loadWorkbook, parseRange } from '@test/workbooks';
import pickBy from 'lodash/pickBy';

import { clearCells } from '@/workbook/commands/clearCells';
import { resizePicture } from '@/workbook/commands/editPicture';
import { insertPhotos, type PhotoInsertion } from '@/workbook/commands/insertPhotos';
import type { Workbook } from '@/workbook/workbook';

const DRAWING_PATH = 'xl/drawings/drawing1.xml';
const LOGO_ANCHOR = createOneCellAnchor('A1', 40, 10);

const saveDrawingXml = async (workbook: Workbook): Promise<string | undefined> =>
  (await saveParts(workbook))[DRAWING_PATH];

const saveMedia = async (workbook: Workbook): Promise<Parts> =>
  pickBy(await saveParts(workbook), (_, path) => path.includes('media/'));

const insertPhoto = (workbook: Workbook, insertion: Partial<PhotoInsertion>): Workbook => {
  const insertions = [
    { targetRange: parseRange('B2'), file: PHOTO_FILE, description: '', ...insertion },
  ];
  return applyCommandAt(workbook, 0, (sheet) =>
    insertPhotos(workbook, sheet, insertions, { size: { sizeMode: 'ratio' } }),
  );
};

describe('a new photo', () => {
  it('is anchored to both corners of its cell in Fill cell mode', async () => {
    const xml = await saveDrawingXml(addPhotos(await buildWorkbook(), 'B2', { sizeMode: 'fill' }));
    expect(xml).toContain('<xdr:twoCellAnchor editAs="twoCell">');
    expect(listMatches(xml, />(\d+)</g).join(' ')).toBe('1 0 1 0 2 0 2 0');
  });

  it('has its real position and size in xfrm', async () => {
    const size = { sizeMode: 'custom', customWidth: 200, customHeight: 100 } as const;
    expect(await saveDrawingXml(addPhotos(await buildWorkbook(), 'B2', size))).toContain(
      '<a:xfrm><a:off x="609600" y="190500"/><a:ext cx="1905000" cy="952500"/></a:xfrm>',
    );
  });

  it.each([
    ['ratio', '<a:picLocks noChangeAspect="1"/>'],
    ['original', '<a:picLocks noChangeAspect="1"/>'],
    ['fill', '<a:picLocks/>'],
  ] as const)('in %s mode has the locks %s', async (sizeMode, expectedXml) => {
    expect(await saveDrawingXml(addPhotos(await buildWorkbook(), 'B2', { sizeMode }))).toContain(
      expectedXml,
    );
  });

  it('is named by its size mode and described by a label that is valid XML', async () => {
    const workbook = insertPhoto(await buildWorkbook(), { description: 'Gate "A"\u000b & kerb' });
    expect(await saveDrawingXml(workbook)).toContain(
      'name="Cellshot photo 2 (v1, 1600x1200, ratio)" descr="Gate &quot;A&quot; &amp; kerb"',
    );
  });

  it('is stacked above the original pictures, with a shape id of its own', async () => {
    const xml = await saveDrawingXml(addPhotos(await buildPictureWorkbook(LOGO_ANCHOR), 'B2 B3'));
    expect(listMatches(xml, /cNvPr (id="\d+" name="\w+)/g)).toEqual([
      'id="2" name="Logo',
      'id="3" name="Cellshot',
      'id="4" name="Cellshot',
    ]);
  });
});

describe('an original picture', () => {
  it('keeps its crop when it is pasted', async () => {
    const workbook = await buildPictureWorkbook(LOGO_ANCHOR, { cropXml: '<a:srcRect l="500"/>' });
    const xml = await saveDrawingXml(pasteIntoSheet(workbook, 'A1', 'C3'));
    expect(xml).toMatch(
      /id="2" name="Logo".*<a:srcRect l="500"\/>.*id="3" name="Logo".*<a:srcRect l="500"\/>/,
    );
  });

  it('has its unrotated size in xfrm when it is resized sideways', async () => {
    const workbook = await buildPictureWorkbook(LOGO_ANCHOR, { rotation: 90 });
    const photo = { ...PHOTO_FILE, size: { sizeMode: 'fill' } } as const;
    const resized = applyCommandAt(workbook, 0, (sheet) =>
      resizePicture(sheet, getLastPicture(sheet).id, photo),
    );
    expect(await saveDrawingXml(resized)).toContain(
      '<a:xfrm rot="5400000"><a:off x="209550" y="-209550"/><a:ext cx="190500" cy="609600"/>',
    );
  });

  it('keeps its image when it is pasted into another sheet and then deleted', async () => {
    const workbook = await loadWorkbook(readFixture('daily_report.xlsx'));
    const saved = await saveParts(
      editRanges(clearCells, pasteIntoSheet(workbook, 'T1:Y1', 'D20', 1), 'T1:Y1'),
    );
    expect(saved[DRAWING_PATH]).not.toContain('Company logo');
    expect(saved['xl/drawings/_rels/drawing2.xml.rels']).toContain('"../media/image1.png"');
    expect(saved).toHaveProperty(['xl/media/image1.png']);
  });
});

describe('a relationship to a drawing that the sheet does not use', () => {
  const sheet = { relationships: listRelationships({ drawing: '../drawings/drawing1.xml' }) };

  it('does not start to resolve to the new drawing of another sheet', async () => {
    const saved = await saveParts(addPhotos(await buildWorkbook({ sheets: [{}, sheet] }), 'B2'));
    expect(saved[DRAWING_PATH]).toBeUndefined();
    expect(saved['xl/drawings/drawing2.xml']).toContain('Cellshot photo');
  });

  it('is reused when that drawing is empty', async () => {
    const workbook = await buildWorkbook({ sheets: [sheet], parts: { [DRAWING_PATH]: '<wsDr/>' } });
    expect(await saveDrawingXml(addPhotos(workbook, 'B2'))).toContain('Cellshot photo');
  });
});

describe('media', () => {
  it('is written once for a photo that several sheets show', async () => {
    const workbook = copySheetAt(addPhotos(await buildWorkbook(), 'B2'), 0);
    expect(await saveMedia(workbook)).toEqual({ 'xl/media/image1.jpeg': 'photo B2' });
  });

  it.each([
    ['the same bytes', 'old', {}],
    ['other bytes of the same size', 'new', { 'xl/media/image2.jpeg': 'photo new' }],
  ])('is added only if needed when the file has %s', async (_, contentHash, addedParts) => {
    const parts = { 'xl/media/image1.jpeg': 'photo old' };
    const file = { ...PHOTO_FILE, contentHash, sizeBytes: 9 };
    expect(await saveMedia(insertPhoto(await buildWorkbook({ parts }), { file }))).toEqual({
      ...parts,
      ...addedParts,
    });
  });

  it('is removed with its last picture', async () => {
    const workbook = addPhotos(await buildPictureWorkbook(LOGO_ANCHOR), 'A1');
    expect(await saveMedia(workbook)).toEqual({ 'xl/media/image2.jpeg': 'photo A1' });
  });

  it('stays while a copied sheet still shows it', async () => {
    const workbook = copySheetAt(await buildPictureWorkbook(LOGO_ANCHOR), 0);
    expect(await saveMedia(editRanges(clearCells, workbook, 'A1'))).toEqual({
      'xl/media/image1.png': 'image bytes',
    });
  });
});

it('does not give a new drawing the id of a relationship that the sheet has lost', async () => {
  const workbook = await buildWorkbook({ sheets: [{ afterDataXml: '<pageSetup r:id="rId1"/>' }] });
  expect(await saveSheetXml(insertPhoto(workbook, {}))).toContain('<drawing r:id="rId2"');
});
