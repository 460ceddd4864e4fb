import isEqual from 'lodash/isEqual';

import { getAnchorStart } from '../anchors';
import { type Cell, type CellContent, EMPTY_CONTENT, type Formula } from '../cell';
import type { Clipboard } from '../clipboard';
import type { Picture } from '../drawing';
import { copyFormula } from '../formulas/translateFormula';
import type { UndoEntry } from '../history';
import type { CellPatchEntry, SheetChanges } from '../patch';
import { getPictures } from '../pictures';
import { type CellPosition, containsCell, countColumns, isFirstCell, type Range } from '../range';
import { getCellStyle } from '../sheetCells';
import { getCellSource, type Sheet } from '../workbook';
import { applyStyleToFormat } from './applyStyle';
import { updateRange } from './cellEntries';
import { composeChanges } from './composeChanges';
import { assertMergeable, assertValuesEditable } from './editRestrictions';
import { replaceMerges } from './mergeEntries';
import { pastePictures } from './pastePictures';
import { findPasteTargets, hasSameShape, mapToTarget } from './pasteTargets';
import { refitPictures } from './refitPictures';
import { COLUMNS, createSizeEntries, type IndexedLength, ROWS } from './sizeEntries';
import { createUndoEntry } from './undoEntry';

const getCopiedCell = ({ cells }: Clipboard, index: number): Cell => {
  const cell = cells[index];
  if (!cell) throw new Error(`index ${index} is not in clipboard.cells`);
  return cell;
};

/** A target of another shape gets the one copied value, and the copied area's format throughout. */
const getSourceCell = (clipboard: Clipboard, target: Range, position: CellPosition): Cell => {
  const { sourceSheet, sourceRange } = clipboard;
  if (hasSameShape(sourceRange, target)) {
    const rowStart = (position.row - target.firstRow) * countColumns(target);
    return getCopiedCell(clipboard, rowStart + position.column - target.firstColumn);
  }
  const { content, format } = getCopiedCell(clipboard, 0);
  const lastCell = { row: sourceRange.lastRow, column: sourceRange.lastColumn };
  const { right, bottom } = getCellStyle(sourceSheet, lastCell).borders;
  return {
    content: isFirstCell(target, position) ? content : EMPTY_CONTENT,
    format: applyStyleToFormat(sourceSheet.source.styles, format, { borders: { right, bottom } }),
  };
};

/** A pasted formula has no cached result, unless the cell already holds the same formula. */
const setFormula = (content: CellContent, formula: Formula): CellContent =>
  !formula.arraySize && isEqual(content.formula, formula) ? content : { value: null, formula };

const pasteValues = (sheet: Sheet, clipboard: Clipboard, target: Range): CellPatchEntry[] => {
  const { sourceSheet, sourceRange } = clipboard;
  const rowOffset = target.firstRow - sourceRange.firstRow;
  const columnOffset = target.firstColumn - sourceRange.firstColumn;
  return updateRange(sheet, target, (cell, position) => {
    const { content, format } = getSourceCell(clipboard, target, position);
    if (!content.formula) return { content, format };
    const formula = copyFormula(content.formula, sourceSheet, sheet, rowOffset, columnOffset);
    return { content: setFormula(cell.content, formula), format };
  });
};

const hasAutomaticHeight = (sheet: Sheet, row: number): boolean =>
  !sheet.overlay.rowHeights.has(row) && !getCellSource(sheet).rowProperties.get(row)?.height;

/** A row with an automatic height stays automatic when its source row is too. */
const listRowHeights = (sheet: Sheet, clipboard: Clipboard, target: Range): IndexedLength[] => {
  const { sourceSheet, sourceRange } = clipboard;
  const hasSameDefault =
    getCellSource(sheet).defaultRowHeight === getCellSource(sourceSheet).defaultRowHeight;
  return ROWS.listIndexes(target).flatMap((row, offset): IndexedLength[] => {
    const sourceRow = sourceRange.firstRow + offset;
    const staysAutomatic =
      hasSameDefault &&
      hasAutomaticHeight(sheet, row) &&
      hasAutomaticHeight(sourceSheet, sourceRow);
    return staysAutomatic ? [] : [[row, ROWS.getLength(sourceSheet, sourceRow)]];
  });
};

const listColumnWidths = (
  { sourceSheet, sourceRange }: Clipboard,
  target: Range,
): IndexedLength[] =>
  COLUMNS.listIndexes(target).map((column, offset) => [
    column,
    COLUMNS.getLength(sourceSheet, sourceRange.firstColumn + offset),
  ]);

/** The sizes and merges. A target of another shape keeps its own, and nothing becomes hidden. */
const pasteLayout = (sheet: Sheet, clipboard: Clipboard, allTargets: Range[]): SheetChanges => {
  const { sourceRange } = clipboard;
  const targets = allTargets.filter((target) => hasSameShape(sourceRange, target));
  const isVisible = ([, length]: IndexedLength): boolean => length > 0;
  const heights = targets.flatMap((target) => listRowHeights(sheet, clipboard, target));
  const widths = targets.flatMap((target) => listColumnWidths(clipboard, target));
  const merges = targets.flatMap((target) =>
    clipboard.merges.map((merge) => mapToTarget(merge, sourceRange, target)),
  );
  assertMergeable(sheet, merges);
  return {
    rowHeights: createSizeEntries(sheet, ROWS, heights.filter(isVisible)),
    columnWidths: createSizeEntries(sheet, COLUMNS, widths.filter(isVisible)),
    merges: replaceMerges(sheet, targets, merges),
  };
};

/** Another program's picture that starts outside the pasted `ranges` keeps its original XML. */
const listRefittablePictures = (sheet: Sheet, ranges: readonly Range[]): Picture[] =>
  getPictures(sheet).filter(
    ({ photo, anchor }) =>
      photo || ranges.some((range) => containsCell(range, getAnchorStart(sheet, anchor))),
  );

/**
 * Pastes at the top-left cell of `selection`. One copied cell or merged area fills all of
 * `selection` instead. The entry's `ranges` are the cells that were written.
 */
export const pasteCells = (
  sheet: Sheet,
  selection: readonly Range[],
  clipboard: Clipboard,
): UndoEntry => {
  const { targets, ranges } = findPasteTargets(sheet, selection, clipboard);
  const cells = targets.flatMap((target) => pasteValues(sheet, clipboard, target));
  assertValuesEditable(sheet, ranges, cells);
  const changes = composeChanges(
    sheet,
    { cells, ...pasteLayout(sheet, clipboard, targets) },
    (pasted) => refitPictures(sheet, pasted, listRefittablePictures(pasted, ranges)),
    (pasted) => pastePictures(pasted, clipboard, targets),
  );
  return createUndoEntry('Paste', sheet, ranges, changes);
};
