import { copyCells } from '@/workbook/clipboard';
import { pasteCells } from '@/workbook/commands/pasteCells';
import {
  copySheet,
  deleteSheet,
  type MoveDirection,
  moveSheet,
  renameSheet,
} from '@/workbook/commands/sheets';
import type { UndoEntry } from '@/workbook/history';
import type { Range } from '@/workbook/range';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { applyCommandAt } from './applyEdits';
import { parseRanges } from './commands';
import { getSheetAt, parseRange } from './workbooks';

export const copySheetAt = (workbook: Workbook, sheetIndex: number): Workbook =>
  applyCommandAt(workbook, sheetIndex, ({ id }) => copySheet(workbook, id));

export const moveSheetAt = (
  workbook: Workbook,
  sheetIndex: number,
  direction: MoveDirection,
): Workbook => applyCommandAt(workbook, sheetIndex, ({ id }) => moveSheet(workbook, id, direction));

export const renameSheetAt = (workbook: Workbook, sheetIndex: number, name: string): Workbook =>
  applyCommandAt(workbook, sheetIndex, ({ id }) => renameSheet(workbook, id, name));

export const deleteSheetAt = (workbook: Workbook, sheetIndex: number): Workbook =>
  applyCommandAt(workbook, sheetIndex, ({ id }) => deleteSheet(workbook, id));

/** Runs a command that takes ranges on the first sheet. */
export const editRanges = <Arguments extends unknown[]>(
  command: (sheet: Sheet, ranges: Range[], ...commandArguments: Arguments) => UndoEntry,
  workbook: Workbook,
  references: string,
  ...commandArguments: Arguments
): Workbook =>
  applyCommandAt(workbook, 0, (sheet) =>
    command(sheet, parseRanges(references), ...commandArguments),
  );

/** Copies `source` from the first sheet to `target` on the sheet at `targetSheetIndex`. */
export const pasteIntoSheet = (
  workbook: Workbook,
  source: string,
  target: string,
  targetSheetIndex = 0,
): Workbook => {
  const clipboard = copyCells(getSheetAt(workbook), parseRange(source));
  return applyCommandAt(workbook, targetSheetIndex, (sheet) =>
    pasteCells(sheet, parseRanges(target), clipboard),
  );
};
