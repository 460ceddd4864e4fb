import isEqual from 'lodash/isEqual';

import { isContentEmpty } from '../cell';
import type { UndoEntry } from '../history';
import type { CellPatchEntry } from '../patch';
import type { ProtectedChange } from '../protection';
import { createRange } from '../range';
import type { Sheet } from '../workbook';
import { listValueChanges } from './cellEntries';

export interface LostContent {
  /** Includes the formulas. */
  valueCount: number;
  formulaCount: number;
  /** Includes in-cell pictures. */
  pictureCount: number;
}

/** What applying `entry` to `sheet` would delete or overwrite. Content that only moves is not lost. */
export const countLostContent = (sheet: Sheet, entry: UndoEntry): LostContent => {
  const { cells = [], pictures = [] } = entry.after.sheets[0] ?? {};
  const changes = listValueChanges(sheet, cells);
  const writtenContents = new Set(changes.map((change) => change.after));
  const lostContents = changes
    .map((change) => change.before)
    .filter((content) => !isContentEmpty(content) && !writtenContents.delete(content));
  const inCellPictureCount = lostContents.filter((content) => content.mediaPath).length;
  const removedPictures = pictures.filter(({ value }) => value === null || value === 'deleted');
  return {
    valueCount: lostContents.length - inCellPictureCount,
    formulaCount: lostContents.filter(({ formula, mediaPath }) => formula && !mediaPath).length,
    pictureCount: removedPictures.length + inCellPictureCount,
  };
};

const listChangedCells = (
  { before, after }: UndoEntry,
  half: 'content' | 'format',
): CellPatchEntry[] => {
  const previousCells = before.sheets[0]?.cells ?? [];
  const cells = after.sheets[0]?.cells ?? [];
  return cells.filter(
    ({ edit }, index) => !isEqual(edit?.[half], previousCells[index]?.edit?.[half]),
  );
};

/** The kinds of change that `entry` makes, for `findProtectionViolation`. */
export const listProtectedChanges = (entry: UndoEntry): ProtectedChange[] => {
  const [patch] = entry.after.sheets;
  if (!patch || entry.after.sheetOrder || patch.name !== undefined) return [{ kind: 'structure' }];
  const ranges = listChangedCells(entry, 'content').map((cell) => createRange(cell));
  const changes: ProtectedChange[] = [];
  if (ranges.length > 0) changes.push({ kind: 'content', ranges });
  if (patch.merges?.length) changes.push({ kind: 'merge' });
  if (listChangedCells(entry, 'format').length > 0) changes.push({ kind: 'cellFormat' });
  if (patch.rowHeights?.length) changes.push({ kind: 'rowFormat' });
  if (patch.columnWidths?.length) changes.push({ kind: 'columnFormat' });
  if (patch.pictures?.length) changes.push({ kind: 'pictures' });
  return changes;
};
