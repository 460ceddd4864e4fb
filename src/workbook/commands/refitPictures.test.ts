import { applyCellValue } from '@test/applyEdits';
import {
  addPhotos,
  applyToRanges,
  getLastPicture,
  parseMarker,
  parseRanges,
  pasteRange,
} from '@test/commands';
import { buildPictureWorkbook, createOneCellAnchor } from '@test/sheetParts';
import { buildWorkbook, getSheetAt } from '@test/workbooks';

import { getAnchorSize } from '../anchors';
import type { Sheet } from '../workbook';
import { clearCells } from './clearCells';
import { mergeCells, unmergeCells } from './mergeCells';
import { resizeCells } from './resizeCells';

describe('a Keep ratio photo', () => {
  it('is refitted when its cell is resized', async () => {
    const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'B2'));
    const resizedSheet = applyToRanges(resizeCells, sheet, 'B2', { width: 200, height: 120 });
    expect(getLastPicture(resizedSheet).anchor).toEqual({
      kind: 'oneCell',
      from: parseMarker('B2', 20, 0),
      size: { width: 160, height: 120 },
    });
  });

  it('is refitted to the area that its cell is merged into', async () => {
    const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'B2'));
    expect(getLastPicture(applyToRanges(mergeCells, sheet, 'A1:B3')).anchor).toEqual({
      kind: 'oneCell',
      from: parseMarker('A1', 24, 0),
      size: { width: 80, height: 60 },
    });
  });

  it('moves to the first cell of an unmerged area', async () => {
    const sheet = getSheetAt(
      addPhotos(await buildWorkbook({ sheets: [{ merges: ['A1:F3'] }] }), 'A1:F3'),
    );
    expect(getLastPicture(applyToRanges(unmergeCells, sheet, 'A1:F3')).anchor).toMatchObject({
      from: { row: 0, column: 0 },
      size: { height: 20 },
    });
  });

  it('shrinks with an automatic row height', async () => {
    const workbook = applyCellValue(await buildWorkbook(), 'A2', 'One\nTwo');
    const sheet = applyToRanges(clearCells, getSheetAt(addPhotos(workbook, 'B2')), 'A2');
    expect(getLastPicture(sheet).anchor).toMatchObject({ size: { height: 20 } });
  });

  it('is not patched when another cell is resized', async () => {
    const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'B2'));
    const entry = resizeCells(sheet, parseRanges('A1'), { width: 200, height: 120 });
    expect(entry.after.sheets[0]?.pictures).toEqual([]);
  });
});

it('extends a Fill photo to the corners of a new merged area', async () => {
  const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'A1', { sizeMode: 'fill' }));
  expect(getLastPicture(applyToRanges(mergeCells, sheet, 'A1:B3')).anchor).toMatchObject({
    to: parseMarker('C4'),
  });
});

it('keeps the size of an Original photo', async () => {
  const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'B2', { sizeMode: 'original' }));
  const resizedSheet = applyToRanges(resizeCells, sheet, 'B2', { width: 200 });
  expect(getLastPicture(resizedSheet).anchor).toEqual(createOneCellAnchor('B2', 1600, 1200));
});

describe("another program's picture on B2:C3", () => {
  const buildLogoSheet = async (editAs: 'twoCell' | 'oneCell' | 'absolute'): Promise<Sheet> =>
    getSheetAt(
      await buildPictureWorkbook({
        kind: 'twoCell',
        from: parseMarker('B2'),
        to: parseMarker('D4'),
        editAs,
      }),
    );

  it.each(['oneCell', 'absolute'] as const)('keeps its size when editAs is %s', async (editAs) => {
    const sheet = applyToRanges(resizeCells, await buildLogoSheet(editAs), 'B2', {
      width: 200,
      height: 150,
    });
    expect(getAnchorSize(sheet, getLastPicture(sheet).anchor)).toEqual({ width: 128, height: 40 });
  });

  it('is not patched when a cell before it is resized', async () => {
    const sheet = applyToRanges(resizeCells, await buildLogoSheet('absolute'), 'A1', {
      width: 100,
    });
    expect(sheet.overlay.pictures.size).toBe(0);
  });

  it('is not patched when a paste elsewhere changes the width of its column', async () => {
    const sheet = applyToRanges(resizeCells, await buildLogoSheet('oneCell'), 'F9', { width: 100 });
    expect(pasteRange(sheet, 'F9', 'B9').overlay.pictures.size).toBe(0);
  });

  it('is not patched when it sizes with its cells', async () => {
    const sheet = applyToRanges(resizeCells, await buildLogoSheet('twoCell'), 'B2', { width: 200 });
    expect(sheet.overlay.pictures.size).toBe(0);
  });
});
