import {
  addPhotos,
  applyToRanges,
  expectCommandError,
  getLastPicture,
  getMergeReferences,
  getPictureReferences,
  getStyleAt,
  getValues,
  parseRanges,
} from '@test/commands';
import {
  buildArraySheet,
  buildStyledSheet,
  buildTableWorkbook,
  STYLE_INDEXES,
} from '@test/sheetParts';
import { buildSheet, buildWorkbook, getSheetAt } from '@test/workbooks';

import { mergeCells, toggleMerge } from './mergeCells';
import { isEmptyEntry } from './undoEntry';

describe('mergeCells', () => {
  it('merges each range', async () => {
    const sheet = applyToRanges(mergeCells, await buildSheet({}), 'A1:B2 D1:D3');
    expect(getMergeReferences(sheet)).toEqual(['A1:B2', 'D1:D3']);
  });

  it('joins ranges that overlap', async () => {
    const sheet = applyToRanges(mergeCells, await buildSheet({}), 'A1:B2 B2:C3');
    expect(getMergeReferences(sheet)).toEqual(['A1:C3']);
  });

  it('absorbs a merged area that the range overlaps', async () => {
    const sheet = applyToRanges(mergeCells, await buildSheet({ merges: ['B2:C3'] }), 'A1:B2');
    expect(getMergeReferences(sheet)).toEqual(['A1:C3']);
  });

  it('keeps only the first value, in the first cell', async () => {
    const sheet = applyToRanges(
      mergeCells,
      await buildSheet({ cells: { B1: 'b', C1: 'c' } }),
      'A1:C1',
    );
    expect(getValues(sheet, 'A1:C1')).toEqual(['b', null, null]);
  });

  it('moves the number format with the kept value', async () => {
    const sheet = await buildStyledSheet({
      cells: { B1: { value: 0.5, styleIndex: STYLE_INDEXES.italicPercent } },
    });
    expect(getStyleAt(applyToRanges(mergeCells, sheet, 'A1:B1'), 'A1').numberFormat).toBe('0%');
  });

  it('keeps only the first photo', async () => {
    const sheet = applyToRanges(
      mergeCells,
      getSheetAt(addPhotos(await buildWorkbook(), 'A2 B1')),
      'A1:B2',
    );
    expect(getPictureReferences(sheet)).toEqual(['A1:B2']);
    expect(getLastPicture(sheet).media).toMatchObject({ contentHash: 'B1' });
  });

  it('changes nothing for a single cell', async () => {
    expect(isEmptyEntry(mergeCells(await buildSheet({}), parseRanges('A1')))).toBe(true);
  });

  it('rejects cells of a table', async () => {
    const sheet = getSheetAt(await buildTableWorkbook());
    expectCommandError('mergeInTable', () => mergeCells(sheet, parseRanges('B4:C5')));
  });

  it('rejects cells of an array formula', async () => {
    const sheet = await buildArraySheet();
    expectCommandError('partialArray', () => mergeCells(sheet, parseRanges('B1:B2')));
  });

  it('rejects more than 250,000 cells', async () => {
    const sheet = await buildSheet({});
    expectCommandError('tooManyCells', () => mergeCells(sheet, parseRanges('A1:B125001')));
  });
});

describe('toggleMerge', () => {
  it('unmerges every merged area of the selection', async () => {
    const sheet = await buildSheet({ merges: ['A1:B1', 'A2:B2', 'A4:B4'] });
    expect(getMergeReferences(applyToRanges(toggleMerge, sheet, 'A1:B3'))).toEqual(['A4:B4']);
  });

  it.each([[[]], [['A1:B2']]])(
    'leaves no overlay entry when run twice on merges %j',
    async (merges) => {
      const sheet = applyToRanges(toggleMerge, await buildSheet({ merges }), 'A1:B2');
      expect(applyToRanges(toggleMerge, sheet, 'A1:B2').overlay.merges.size).toBe(0);
    },
  );
});
