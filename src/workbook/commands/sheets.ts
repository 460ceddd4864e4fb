import type { UndoEntry } from '../history';
import { createRestoringPatch, type SheetPatch } from '../patch';
import { getPictures } from '../pictures';
import { getSheet, getVisibleSheets, type Sheet, type Workbook } from '../workbook';
import { CommandError } from './CommandError';
import { type PictureEntry, removePictures } from './pictureEntries';
import {
  createCopyId,
  createCopyName,
  createCopyTableNames,
  findSheetNameError,
} from './sheetNames';
import { createUndoEntry } from './undoEntry';

export type MoveDirection = 'left' | 'right';

const getSheetOrder = (workbook: Workbook): string[] => workbook.sheets.map((sheet) => sheet.id);

/** The sheet order with `sheetId` directly to the left or right of `neighborId`. */
const insertBeside = (
  workbook: Workbook,
  sheetId: string,
  neighborId: string,
  direction: MoveDirection,
): string[] => {
  const sheetOrder = getSheetOrder(workbook).filter((id) => id !== sheetId);
  sheetOrder.splice(sheetOrder.indexOf(neighborId) + (direction === 'left' ? 0 : 1), 0, sheetId);
  return sheetOrder;
};

const removePhotos = (sheet: Sheet): PictureEntry[] =>
  removePictures(getPictures(sheet).filter(({ photo, groupBounds }) => photo && !groupBounds));

/** Adds a copy to the right of a sheet. Only `withoutPhotos` needs that sheet to be loaded. */
export const copySheet = (
  workbook: Workbook,
  sheetId: string,
  { withoutPhotos = false }: { withoutPhotos?: boolean } = {},
): UndoEntry => {
  const sheet = getSheet(workbook, sheetId);
  const copyId = createCopyId(workbook, sheet);
  const tableNames = createCopyTableNames(workbook, sheet);
  const patch: SheetPatch = {
    sheetId: copyId,
    creation: { sourceId: sheet.source.id, tableNames, overlaySheetId: sheetId },
    name: createCopyName(workbook, sheet),
    pictures: withoutPhotos ? removePhotos(sheet) : [],
  };
  return {
    label: 'Copy sheet',
    before: { sheets: [], sheetOrder: getSheetOrder(workbook) },
    after: { sheets: [patch], sheetOrder: insertBeside(workbook, copyId, sheetId, 'right') },
    sheetId: copyId,
    ranges: [],
  };
};

const findVisibleNeighbor = (
  workbook: Workbook,
  sheetId: string,
  direction: MoveDirection,
): Sheet | undefined => {
  const sheets = getVisibleSheets(workbook);
  return sheets[sheets.findIndex(({ id }) => id === sheetId) + (direction === 'left' ? -1 : 1)];
};

export const canMoveSheet = (
  workbook: Workbook,
  sheetId: string,
  direction: MoveDirection,
): boolean => findVisibleNeighbor(workbook, sheetId, direction) !== undefined;

/** Moves a sheet past the next visible sheet, and past any hidden sheets before that one. */
export const moveSheet = (
  workbook: Workbook,
  sheetId: string,
  direction: MoveDirection,
): UndoEntry => {
  const neighbor = findVisibleNeighbor(workbook, sheetId, direction);
  if (!neighbor) {
    throw new CommandError('noAdjacentSheet', `sheet ${sheetId} has no ${direction} neighbor`);
  }
  return {
    label: 'Move sheet',
    before: { sheets: [], sheetOrder: getSheetOrder(workbook) },
    after: { sheets: [], sheetOrder: insertBeside(workbook, sheetId, neighbor.id, direction) },
    sheetId,
    ranges: [],
  };
};

export const renameSheet = (workbook: Workbook, sheetId: string, input: string): UndoEntry => {
  const sheet = getSheet(workbook, sheetId);
  const name = input.trim();
  if ([input, name].includes(sheet.name)) return createUndoEntry('Rename sheet', sheet, [], {});
  const errorCode = findSheetNameError(workbook, sheetId, name);
  if (errorCode) throw new CommandError(errorCode, `name "${name}" is invalid: ${errorCode}`);
  return createUndoEntry('Rename sheet', sheet, [], { name });
};

export const canDeleteSheet = (workbook: Workbook, sheetId: string): boolean =>
  getVisibleSheets(workbook).some((sheet) => sheet.id !== sheetId);

/** The caller first checks that no other sheet refers to it, which needs asynchronous reads. */
export const deleteSheet = (workbook: Workbook, sheetId: string): UndoEntry => {
  if (!canDeleteSheet(workbook, sheetId)) {
    throw new CommandError('lastVisibleSheet', `sheet ${sheetId} is the last visible sheet`);
  }
  const sheetOrder = getSheetOrder(workbook);
  return {
    label: 'Delete sheet',
    before: { sheets: [createRestoringPatch(getSheet(workbook, sheetId))], sheetOrder },
    after: { sheets: [], sheetOrder: sheetOrder.filter((id) => id !== sheetId) },
    sheetId,
    ranges: [],
  };
};
