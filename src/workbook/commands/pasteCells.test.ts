import {
  applyToRanges,
  expectCommandError,
  getMergeReferences,
  getStyleAt,
  getValues,
  pasteRange,
} from '@test/commands';
import {
  buildArraySheet,
  buildFilteredSheet,
  buildStyledSheet,
  buildTableWorkbook,
  STYLE_INDEXES,
} from '@test/sheetParts';
import { buildSheet, buildWorkbook, getSheetAt, parseCell, parseRange } from '@test/workbooks';

import { getArrayRanges } from '../arrayRanges';
import { copyCells } from '../clipboard';
import { getRangeSize } from '../geometry';
import { formatRangeReference } from '../reference';
import { getCell } from '../sheetCells';
import { getUsedRange } from '../usedRange';
import { clearCells } from './clearCells';
import { pasteCells } from './pasteCells';
import { resizeCells } from './resizeCells';

const BLOCK = { A1: 1, B1: 2, A2: 3 };

describe('a copied rectangle', () => {
  it('is written once, from the top-left cell of the selection', async () => {
    const sheet = pasteRange(await buildSheet({ cells: BLOCK }), 'A1:B2', 'D1:D3');
    expect(getValues(sheet, 'D1:E3')).toEqual([1, 2, 3, null, null, null]);
  });

  it('clears the targets of its empty cells', async () => {
    const sheet = pasteRange(await buildSheet({ cells: { ...BLOCK, E2: 9 } }), 'A1:B2', 'D1');
    expect(getValues(sheet, 'E2')).toEqual([null]);
  });

  it('can overlap its source', async () => {
    const sheet = pasteRange(await buildSheet({ cells: BLOCK }), 'A1:B1', 'B1');
    expect(getValues(sheet, 'A1:C1')).toEqual([1, 1, 2]);
  });

  it('holds the values from the time of the copy', async () => {
    const sheet = await buildSheet({ cells: BLOCK });
    const clipboard = copyCells(sheet, parseRange('A1:B1'));
    const clearedSheet = applyToRanges(clearCells, sheet, 'A1:B1');
    expect(getValues(applyToRanges(pasteCells, clearedSheet, 'D1', clipboard), 'D1:E1')).toEqual([
      1, 2,
    ]);
  });

  it('is pasted into another sheet', async () => {
    const workbook = await buildWorkbook({ sheets: [{ cells: BLOCK }, {}] });
    const clipboard = copyCells(getSheetAt(workbook), parseRange('A1:B1'));
    expect(
      getValues(applyToRanges(pasteCells, getSheetAt(workbook, 1), 'C3', clipboard), 'C3:D3'),
    ).toEqual([1, 2]);
  });

  it('reports the pasted range for undo to return to', async () => {
    const sheet = await buildSheet({ cells: BLOCK });
    const entry = pasteCells(sheet, [parseRange('D4')], copyCells(sheet, parseRange('A1:B2')));
    expect(entry.ranges).toEqual([parseRange('D4:E5')]);
  });

  it('grows the sheet', async () => {
    const sheet = pasteRange(await buildSheet({ cells: BLOCK }), 'A1:B1', 'XFC1048576');
    expect(formatRangeReference(getUsedRange(sheet))).toBe('A1:XFD1048576');
  });

  it.each([
    ['A1048576', 'rowLimit'],
    ['XFD1', 'columnLimit'],
  ] as const)('is rejected at %s', async (reference, expectedCode) => {
    const sheet = await buildSheet({ cells: BLOCK });
    expectCommandError(expectedCode, () => pasteRange(sheet, 'A1:B2', reference));
  });

  it('is rejected over a table header', async () => {
    const sheet = getSheetAt(await buildTableWorkbook());
    expectCommandError('tableHeader', () => pasteRange(sheet, 'A2:B2', 'A1'));
  });

  it('holds at most 250,000 cells', async () => {
    const sheet = await buildSheet({});
    expectCommandError('tooManyCells', () => copyCells(sheet, parseRange('A1:A250001')));
  });
});

describe('one copied cell', () => {
  it('fills every selected range', async () => {
    const sheet = pasteRange(await buildSheet({ cells: BLOCK }), 'A1', 'D1:D2 D4');
    expect(getValues(sheet, 'D1:D4')).toEqual([1, 1, null, 1]);
  });

  it('carries its style', async () => {
    const sheet = await buildStyledSheet({
      cells: { A1: { styleIndex: STYLE_INDEXES.boldYellow } },
    });
    expect(getStyleAt(pasteRange(sheet, 'A1', 'D1:D10'), 'D10')).toMatchObject({
      font: { bold: true },
      fillColor: '#FFFF00',
    });
  });

  it('fills a merged area as one cell', async () => {
    const sheet = pasteRange(await buildSheet({ cells: BLOCK, merges: ['D1:D2'] }), 'A1', 'D1:D3');
    expect(getValues(sheet, 'D1:D3')).toEqual([1, null, 1]);
    expect(getMergeReferences(sheet)).toEqual(['D1:D2']);
  });

  it('skips a row that a filter hides', async () => {
    expect(getValues(pasteRange(await buildFilteredSheet(), 'A1', 'A2:A4'), 'A2:A4')).toEqual([
      1, 3, 1,
    ]);
  });

  it('fills at most 250,000 cells', async () => {
    const sheet = await buildSheet({ cells: BLOCK });
    expectCommandError('tooManyCells', () => pasteRange(sheet, 'A1', 'D1:D250001'));
  });
});

describe('sizes', () => {
  it('are carried to the target rows and columns', async () => {
    const sheet = applyToRanges(resizeCells, await buildSheet({}), 'B2', {
      width: 120,
      height: 90,
    });
    expect(getRangeSize(pasteRange(sheet, 'A1:B2', 'D4'), parseRange('E5'))).toEqual({
      width: 120,
      height: 90,
    });
  });

  it('are carried to every filled cell', async () => {
    const sheet = applyToRanges(resizeCells, await buildSheet({}), 'A1', {
      width: 120,
      height: 90,
    });
    expect(getRangeSize(pasteRange(sheet, 'A1', 'C3:D4'), parseRange('C3:D4'))).toEqual({
      width: 240,
      height: 180,
    });
  });

  it('return to the default when the source has it', async () => {
    const sheet = applyToRanges(resizeCells, await buildSheet({}), 'C3', {
      width: 120,
      height: 90,
    });
    expect(getRangeSize(pasteRange(sheet, 'A1', 'C3'), parseRange('C3'))).toEqual({
      width: 64,
      height: 20,
    });
  });

  it('stay automatic when the source row is automatic', async () => {
    expect(
      pasteRange(await buildSheet({ cells: BLOCK }), 'A1:B2', 'D4').overlay.rowHeights.size,
    ).toBe(0);
  });

  it('are not taken from a hidden row', async () => {
    const sheet = applyToRanges(resizeCells, await buildFilteredSheet(), 'C7', { height: 90 });
    expect(getRangeSize(pasteRange(sheet, 'A2:A3', 'C6'), parseRange('C7')).height).toBe(90);
  });
});

describe('merged areas', () => {
  it('are carried, and replace those of the target', async () => {
    const sheet = pasteRange(await buildSheet({ merges: ['A1:B1', 'D4:D5'] }), 'A1:B2', 'D4:D5');
    expect(getMergeReferences(sheet)).toEqual(['A1:B1', 'D4:E4']);
  });

  it('reject a paste that overlaps part of one', async () => {
    const sheet = await buildSheet({ merges: ['E5:F6'] });
    expectCommandError('partialMerge', () => pasteRange(sheet, 'A1:B2', 'D4'));
  });

  it('are rejected inside a table', async () => {
    const sourceSheet = await buildSheet({ merges: ['A1:B1'] });
    const sheet = getSheetAt(await buildTableWorkbook());
    const clipboard = copyCells(sourceSheet, parseRange('A1:B1'));
    expectCommandError('mergeInTable', () => pasteCells(sheet, [parseRange('A3')], clipboard));
  });
});

describe('one copied merged area', () => {
  it('is pasted whole onto one cell', async () => {
    const sheet = pasteRange(await buildSheet({ merges: ['A1:B2'] }), 'A1:B2', 'D4');
    expect(getMergeReferences(sheet)).toEqual(['A1:B2', 'D4:E5']);
  });

  it('is repeated over a selection that holds it exactly', async () => {
    const sheet = pasteRange(await buildSheet({ merges: ['A1:B1'] }), 'A1:B1', 'D1:E2');
    expect(getMergeReferences(sheet)).toEqual(['A1:B1', 'D1:E1', 'D2:E2']);
  });

  it('fills each cell of any other selection, and nothing outside it', async () => {
    const sheet = await buildSheet({ cells: { A1: 1, E1: 9 }, merges: ['A1:B1'] });
    expect(getValues(pasteRange(sheet, 'A1:B1', 'D1:D2'), 'D1:E2')).toEqual([1, 9, 1, null]);
  });
});

describe('a formula', () => {
  it('has its relative references shifted, and no cached result', async () => {
    const sheet = await buildSheet({ cells: { C1: { formula: 'A1+$A$1+A$1', value: 3 } } });
    expect(getCell(pasteRange(sheet, 'C1', 'D2:D3'), parseCell('D3')).content).toEqual({
      value: null,
      formula: { text: 'B3+$A$1+B$1' },
    });
  });

  it('keeps the cached result of a target that already has it', async () => {
    const cells = { B1: { formula: 'A1*2', value: 2 }, B2: { formula: 'A2*2', value: 6 } };
    expect(pasteRange(await buildSheet({ cells }), 'B1', 'B2').overlay.cells.size).toBe(0);
  });

  it('is pasted as its value when the protection hides it', async () => {
    const sheet = await buildStyledSheet({
      cells: { A1: { formula: '1+2', value: 3, styleIndex: STYLE_INDEXES.hidden } },
      afterDataXml: '<sheetProtection sheet="1"/>',
    });
    expect(getCell(pasteRange(sheet, 'A1', 'C1'), parseCell('C1')).content).toEqual({ value: 3 });
  });

  it('stays an array formula when all of it is copied', async () => {
    const sheet = pasteRange(await buildArraySheet(), 'B1:B2', 'D4');
    expect(getArrayRanges(sheet).map(formatRangeReference)).toEqual(['B1:B2', 'D4:D5']);
  });

  it('is pasted as its value when it is part of an array formula', async () => {
    const sheet = pasteRange(await buildArraySheet(), 'B1', 'D4');
    expect(getCell(sheet, parseCell('D4')).content).toEqual({ value: 2 });
  });
});
