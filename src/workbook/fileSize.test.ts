import { applyCommandAt } from '@test/applyEdits';
import { buildXlsx } from '@test/buildXlsx';
import { addPhotos, createInsertions, getLastPicture } from '@test/commands';
import { buildPictureWorkbook, createOneCellAnchor } from '@test/sheetParts';
import { buildWorkbook, getSheetAt, loadWorkbook } from '@test/workbooks';

import { readWorkbook } from '@/xlsx/readWorkbook';

import { deletePicture } from './commands/editPicture';
import { insertPhotos } from './commands/insertPhotos';
import { copySheet } from './commands/sheets';
import { countPhotos, estimateFileSize } from './fileSize';
import { applyPatch } from './patch';
import type { Workbook } from './workbook';

const getAddedBytes = (workbook: Workbook): number =>
  estimateFileSize(workbook) - workbook.source.sizeBytes;

it('adds the size of each new photo', async () => {
  expect(getAddedBytes(addPhotos(await buildWorkbook(), 'B2 B3'))).toBe(600_000);
});

it('counts identical media once', async () => {
  const workbook = addPhotos(await buildWorkbook(), 'B2');
  expect(getAddedBytes(applyCommandAt(workbook, 0, ({ id }) => copySheet(workbook, id)))).toBe(
    300_000,
  );
});

it('subtracts the media of a deleted picture', async () => {
  const workbook = await buildPictureWorkbook(createOneCellAnchor('B2', 10, 10));
  const editedWorkbook = applyCommandAt(workbook, 0, (sheet) =>
    deletePicture(sheet, getLastPicture(sheet).id),
  );
  expect(getAddedBytes(editedWorkbook)).toBeLessThan(0);
});

it("does not count another program's picture as a photo", async () => {
  const workbook = addPhotos(await buildPictureWorkbook(createOneCellAnchor('A1', 10, 10)), 'B2');
  expect(countPhotos(getSheetAt(workbook))).toBe(1);
});

describe('with a photo restored into a sheet that is not loaded', () => {
  const restoreWorkbook = async (): Promise<Workbook> => {
    const bytes = await buildXlsx();
    const loadedWorkbook = await loadWorkbook(bytes);
    const entry = insertPhotos(loadedWorkbook, getSheetAt(loadedWorkbook), createInsertions('B2'), {
      size: { sizeMode: 'fill' },
    });
    return applyPatch((await readWorkbook(bytes)).workbook, entry.after);
  };

  it('estimates its size', async () => {
    expect(getAddedBytes(await restoreWorkbook())).toBe(300_000);
  });

  it('counts it', async () => {
    expect(countPhotos(getSheetAt(await restoreWorkbook()))).toBe(1);
  });
});
