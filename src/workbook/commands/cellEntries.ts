import isEqual from 'lodash/isEqual';

import type { Cell, CellContent, CellEdit } from '../cell';
import type { CellPatchEntry } from '../patch';
import { type CellPosition, forEachCell, type Range } from '../range';
import { getDisjointRanges } from '../rangeUnion';
import { getCell, getOriginalCell } from '../sheetCells';
import type { CellFormat } from '../style';
import { getCellSource, type Sheet } from '../workbook';
import { assertCellCount } from './commandLimits';

type UpdateCell = (cell: Cell, position: CellPosition) => Cell;

interface ValueChange extends CellPosition {
  before: CellContent;
  after: CellContent;
}

/** Compares everything except the formatting of text runs. */
const isSameValue = (first: CellContent, second: CellContent): boolean =>
  isEqual(first.value, second.value) &&
  isEqual(first.formula, second.formula) &&
  first.mediaPath === second.mediaPath;

const isSameContent = (first: CellContent, second: CellContent): boolean =>
  first === second || (isSameValue(first, second) && isEqual(first.runs, second.runs));

const isSameFormat = (first: CellFormat, second: CellFormat): boolean =>
  first.styleIndex === second.styleIndex && isEqual(first.overrides, second.overrides);

/** The halves of `cell` that differ from `baseCell`, or null when neither does. */
const diffCell = (baseCell: Cell, { content, format }: Cell): CellEdit | null => {
  const edit: CellEdit = {};
  if (!isSameContent(baseCell.content, content)) edit.content = content;
  if (!isSameFormat(baseCell.format, format)) edit.format = format;
  return edit.content || edit.format ? edit : null;
};

/**
 * The patch entries of the cells of `range` that `updateCell` changes. A cell that returns to its
 * original state loses its overlay entry, so that it is saved with its original XML.
 */
export const updateRange = (
  sheet: Sheet,
  range: Range,
  updateCell: UpdateCell,
): CellPatchEntry[] => {
  const cellSource = getCellSource(sheet);
  const entries: CellPatchEntry[] = [];
  forEachCell(range, (position) => {
    const cell = getCell(sheet, position);
    const updatedCell = updateCell(cell, position);
    if (!diffCell(cell, updatedCell)) return;
    const edit = diffCell(getOriginalCell(cellSource, position), updatedCell);
    entries.push({ row: position.row, column: position.column, edit });
  });
  return entries;
};

/** As `updateRange`, for ranges that may overlap. Throws when they hold too many cells. */
export const updateRanges = (
  sheet: Sheet,
  ranges: readonly Range[],
  updateCell: UpdateCell,
): CellPatchEntry[] => {
  assertCellCount(ranges);
  return getDisjointRanges(ranges).flatMap((range) => updateRange(sheet, range, updateCell));
};

/** The cells whose value, formula or in-cell picture `entries` would change. */
export const listValueChanges = (sheet: Sheet, entries: readonly CellPatchEntry[]): ValueChange[] =>
  entries
    .map((entry) => ({
      row: entry.row,
      column: entry.column,
      before: getCell(sheet, entry).content,
      after: entry.edit?.content ?? getOriginalCell(getCellSource(sheet), entry).content,
    }))
    .filter(({ before, after }) => !isSameValue(before, after));
