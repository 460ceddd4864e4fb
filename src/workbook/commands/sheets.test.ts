import { applyCellValue, applyCommandAt } from '@test/applyEdits';
import { ROOT_NAMESPACES } from '@test/buildXlsx';
import { addPhotos, expectCommandError, getPictureReferences, getValues } from '@test/commands';
import { buildPictureWorkbook, buildTableWorkbook, createOneCellAnchor } from '@test/sheetParts';
import { buildWorkbook, getSheetAt } from '@test/workbooks';

import { applyPatch } from '../patch';
import type { Workbook } from '../workbook';
import {
  canMoveSheet,
  copySheet,
  deleteSheet,
  type MoveDirection,
  moveSheet,
  renameSheet,
} from './sheets';
import { isEmptyEntry } from './undoEntry';

const buildNamedSheets = (...names: string[]): Promise<Workbook> =>
  buildWorkbook({ sheets: names.map((name) => ({ name })) });

/** The sheets A, Hidden and B. */
const buildWithHiddenSheet = (): Promise<Workbook> =>
  buildWorkbook({
    sheets: [{}, {}, {}],
    parts: {
      'xl/workbook.xml': `<workbook ${ROOT_NAMESPACES}><sheets><sheet name="A" sheetId="1" r:id="rId1"/><sheet name="Hidden" sheetId="2" state="hidden" r:id="rId2"/><sheet name="B" sheetId="3" r:id="rId3"/></sheets></workbook>`,
    },
  });

const getNames = (workbook: Workbook): string[] => workbook.sheets.map(({ name }) => name);

const copySheetAt = (workbook: Workbook, sheetIndex: number, withoutPhotos = false): Workbook =>
  applyCommandAt(workbook, sheetIndex, ({ id }) => copySheet(workbook, id, { withoutPhotos }));

const moveSheetAt = (workbook: Workbook, sheetIndex: number, direction: MoveDirection): Workbook =>
  applyCommandAt(workbook, sheetIndex, ({ id }) => moveSheet(workbook, id, direction));

const renameFirstSheet = (workbook: Workbook, name: string): Workbook =>
  applyCommandAt(workbook, 0, ({ id }) => renameSheet(workbook, id, name));

const deleteSheetAt = (workbook: Workbook, sheetIndex: number): Workbook =>
  applyCommandAt(workbook, sheetIndex, ({ id }) => deleteSheet(workbook, id));

describe('copySheet', () => {
  it('inserts the copy to the right of its source', async () => {
    const workbook = copySheetAt(await buildNamedSheets('Site', 'Totals'), 0);
    expect(getNames(workbook)).toEqual(['Site', 'Site (2)', 'Totals']);
  });

  it.each([
    [['Site', 'SITE (2)', 'Site (3)'], 'Site (4)'],
    [['Site (2)'], 'Site (3)'],
    [['A name of thirty-one characters'], 'A name of thirty-one charac (2)'],
    [['Twenty-six characters long😀😀'], 'Twenty-six characters long (2)'],
  ])('names a copy of the first of %j %j', async (names, expectedName) => {
    expect(getSheetAt(copySheetAt(await buildNamedSheets(...names), 0), 1).name).toBe(expectedName);
  });

  it("shares the source's edits without copying them", async () => {
    const workbook = copySheetAt(applyCellValue(await buildWorkbook(), 'A1', 1), 0);
    expect(getSheetAt(workbook, 1).overlay.cells).toBe(getSheetAt(workbook).overlay.cells);
  });

  it('leaves the source unchanged when the copy is edited', async () => {
    const workbook = copySheetAt(applyCellValue(await buildWorkbook(), 'A1', 1), 0);
    expect(getValues(getSheetAt(applyCellValue(workbook, 'A1', 2, 1)), 'A1')).toEqual([1]);
  });

  it('gives the tables of each copy new names', async () => {
    const workbook = copySheetAt(copySheetAt(await buildTableWorkbook(), 0), 1);
    expect(workbook.sheets.map(({ tableNames }) => tableNames)).toEqual([
      {},
      { Assets: 'Assets_2' },
      { Assets: 'Assets_3' },
    ]);
  });

  it.each([
    [false, ['A1', 'B2']],
    [true, ['A1']],
  ])(
    'with withoutPhotos %s keeps the pictures in %j',
    async (withoutPhotos, expectedReferences) => {
      const workbook = addPhotos(
        await buildPictureWorkbook(createOneCellAnchor('A1', 10, 10)),
        'B2',
      );
      expect(getPictureReferences(getSheetAt(copySheetAt(workbook, 0, withoutPhotos), 1))).toEqual(
        expectedReferences,
      );
    },
  );

  it('is undone by removing the copy', async () => {
    const workbook = await buildNamedSheets('Site');
    const { before, after } = copySheet(workbook, getSheetAt(workbook).id);
    expect(getNames(applyPatch(applyPatch(workbook, after), before))).toEqual(['Site']);
  });
});

describe('moveSheet', () => {
  it.each([
    ['left', ['B', 'A', 'C']],
    ['right', ['A', 'C', 'B']],
  ] as const)('moves a sheet %s', async (direction, expectedNames) => {
    expect(getNames(moveSheetAt(await buildNamedSheets('A', 'B', 'C'), 1, direction))).toEqual(
      expectedNames,
    );
  });

  it('moves past a hidden sheet', async () => {
    expect(getNames(moveSheetAt(await buildWithHiddenSheet(), 2, 'left'))).toEqual([
      'B',
      'A',
      'Hidden',
    ]);
  });

  it.each([
    [0, 'left'],
    [1, 'right'],
  ] as const)('is unavailable for sheet %d to the %s', async (sheetIndex, direction) => {
    const workbook = await buildNamedSheets('A', 'B');
    expect(canMoveSheet(workbook, getSheetAt(workbook, sheetIndex).id, direction)).toBe(false);
  });

  it('rejects a move past the first sheet', async () => {
    const workbook = await buildNamedSheets('A', 'B');
    expectCommandError('noAdjacentSheet', () => moveSheetAt(workbook, 0, 'left'));
  });
});

describe('renameSheet', () => {
  it.each([
    ['8 Jan ', '8 Jan'],
    ['SITE', 'SITE'],
    ["Bob's & <Co>", "Bob's & <Co>"],
    ['A name of thirty-one characters', 'A name of thirty-one characters'],
  ])('accepts %j as %j', async (input, expectedName) => {
    expect(getNames(renameFirstSheet(await buildNamedSheets('Site'), input))).toEqual([
      expectedName,
    ]);
  });

  it.each([
    [' ', 'sheetNameEmpty'],
    ['A name of thirty-two characters.', 'sheetNameTooLong'],
    ["'Site", 'sheetNameApostrophe'],
    ["Sites'", 'sheetNameApostrophe'],
    ['history', 'sheetNameReserved'],
    ['TOTALS', 'sheetNameDuplicate'],
  ] as const)('rejects %j with %s', async (input, expectedCode) => {
    const workbook = await buildNamedSheets('Site', 'Totals');
    expectCommandError(expectedCode, () => renameFirstSheet(workbook, input));
  });

  it.each([...':\\/?*[]\n'])('rejects the character %j', async (character) => {
    const workbook = await buildNamedSheets('Site');
    expectCommandError('sheetNameInvalidCharacter', () =>
      renameFirstSheet(workbook, `a${character}b`),
    );
  });

  it('changes nothing for the current name, even with a trailing space', async () => {
    const workbook = await buildNamedSheets('Site ');
    expect(isEmptyEntry(renameSheet(workbook, getSheetAt(workbook).id, 'Site '))).toBe(true);
  });
});

describe('deleteSheet', () => {
  it('removes the sheet', async () => {
    expect(getNames(deleteSheetAt(await buildNamedSheets('A', 'B'), 0))).toEqual(['B']);
  });

  it('rejects the last visible sheet', async () => {
    const workbook = deleteSheetAt(await buildWithHiddenSheet(), 2);
    expectCommandError('lastVisibleSheet', () => deleteSheetAt(workbook, 0));
  });

  it('is undone with the name, the table names and the edits', async () => {
    const workbook = copySheetAt(
      addPhotos(applyCellValue(await buildTableWorkbook(), 'A3', 1), 'B2'),
      0,
    );
    const copy = getSheetAt(workbook, 1);
    const { before, after } = deleteSheet(workbook, copy.id);
    expect(getSheetAt(applyPatch(applyPatch(workbook, after), before), 1)).toEqual(copy);
  });
});
