import {
  addPhotos,
  applyToRanges,
  expectCommandError,
  getPictureReferences,
  getStyleAt,
  getValues,
  parseRanges,
} from '@test/commands';
import {
  buildArraySheet,
  buildFilteredSheet,
  buildPictureWorkbook,
  buildStyledSheet,
  buildTableWorkbook,
  createOneCellAnchor,
  STYLE_INDEXES,
} from '@test/sheetParts';
import { buildSheet, buildWorkbook, getSheetAt } from '@test/workbooks';

import { getArrayRanges } from '../arrayRanges';
import { getPictures } from '../pictures';
import { clearCells } from './clearCells';
import { isEmptyEntry } from './undoEntry';

it('clears the values of every range', async () => {
  const sheet = await buildSheet({ cells: { A1: 1, B1: 2, C1: 3 } });
  expect(getValues(applyToRanges(clearCells, sheet, 'A1 C1'), 'A1:C1')).toEqual([null, 2, null]);
});

it('keeps the fill when the value is deleted', async () => {
  const sheet = await buildStyledSheet({
    cells: { A1: { value: 1, styleIndex: STYLE_INDEXES.boldYellow } },
  });
  expect(getStyleAt(applyToRanges(clearCells, sheet, 'A1'), 'A1').fillColor).toBe('#FFFF00');
});

it('removes the photos of the selection', async () => {
  const sheet = getSheetAt(addPhotos(await buildWorkbook(), 'B2 B3 B4'));
  expect(getPictureReferences(applyToRanges(clearCells, sheet, 'B2:B3'))).toEqual(['B4']);
});

it('keeps a logo that only overlaps the selection', async () => {
  const sheet = getSheetAt(await buildPictureWorkbook(createOneCellAnchor('A1', 128, 60)));
  expect(getPictures(applyToRanges(clearCells, sheet, 'A1:B2'))).toHaveLength(1);
});

it('removes a logo that the selection contains', async () => {
  const sheet = getSheetAt(await buildPictureWorkbook(createOneCellAnchor('A1', 128, 60)));
  expect(getPictures(applyToRanges(clearCells, sheet, 'A1:B3'))).toEqual([]);
});

it('keeps a member of a group', async () => {
  const workbook = await buildPictureWorkbook(createOneCellAnchor('A1', 10, 10), {
    isGrouped: true,
  });
  expect(getPictures(applyToRanges(clearCells, getSheetAt(workbook), 'A1:B3'))).toHaveLength(1);
});

it('keeps the value in a row that a filter hides', async () => {
  const sheet = applyToRanges(clearCells, await buildFilteredSheet(), 'A2:A4');
  expect(getValues(sheet, 'A2:A4')).toEqual([null, 3, null]);
});

it('changes nothing in empty cells', async () => {
  expect(isEmptyEntry(clearCells(await buildSheet({}), parseRanges('A1:C3')))).toBe(true);
});

it('counts only the used area against the cell limit', async () => {
  const sheet = await buildSheet({ cells: { B2: 1 } });
  expect(getValues(applyToRanges(clearCells, sheet, 'A1:XFD1048576'), 'B2')).toEqual([null]);
});

it('rejects a selection that includes a table header', async () => {
  const sheet = getSheetAt(await buildTableWorkbook());
  expectCommandError('tableHeader', () => clearCells(sheet, parseRanges('A1:B4')));
});

it('rejects part of an array formula', async () => {
  const sheet = await buildArraySheet();
  expectCommandError('partialArray', () => clearCells(sheet, parseRanges('A2:B2')));
});

it('removes a whole array formula', async () => {
  expect(getArrayRanges(applyToRanges(clearCells, await buildArraySheet(), 'B1:B2'))).toEqual([]);
});
