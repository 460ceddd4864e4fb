import { excludeFilteredRows } from '../hiddenRows';
import type { UndoEntry } from '../history';
import { isCoveredCell } from '../merges';
import { type CellPosition, findCell, type Range } from '../range';
import { getCell, getCellStyle } from '../sheetCells';
import type { CellStyle } from '../style';
import type { Sheet } from '../workbook';
import { applyStyleToCell } from './applyStyle';
import { updateRanges } from './cellEntries';
import { assertCellCount } from './commandLimits';
import { refitAutomaticRows } from './refitPictures';
import { createUndoEntry } from './undoEntry';

type TextStyle = Omit<CellStyle, 'borders'>;

type CellPredicate = (sheet: Sheet, position: CellPosition) => boolean;

/** Bounds the rows that are parsed to show a button's state after each change of selection. */
const STATE_SAMPLE_CELL_COUNT = 200;

const getLabel = ({ bold, fontColor, fillColor }: TextStyle): string => {
  if (bold !== undefined) return 'Bold';
  if (fontColor !== undefined) return 'Text colour';
  return fillColor === undefined ? 'Wrap' : 'Background';
};

export const formatCells = (
  sheet: Sheet,
  ranges: readonly Range[],
  style: TextStyle,
): UndoEntry => {
  const cells = updateRanges(sheet, excludeFilteredRows(sheet, ranges), (cell) =>
    applyStyleToCell(sheet.source.styles, cell, style),
  );
  return createUndoEntry(getLabel(style), sheet, ranges, refitAutomaticRows(sheet, { cells }));
};

const isBold: CellPredicate = (sheet, position) => {
  const { font } = getCellStyle(sheet, position);
  const { runs } = getCell(sheet, position).content;
  return runs ? runs.every((run) => (run.font ?? font).bold) : font.bold;
};

const isWrapped: CellPredicate = (sheet, position) => getCellStyle(sheet, position).wrap;

const testEveryCell = (
  sheet: Sheet,
  ranges: readonly Range[],
  predicate: CellPredicate,
  maxCellCount = Infinity,
): boolean => {
  let cellCount = 0;
  let isSatisfied = false;
  findCell(excludeFilteredRows(sheet, ranges.slice(0, maxCellCount)), (position) => {
    cellCount += 1;
    isSatisfied = predicate(sheet, position) || isCoveredCell(sheet, position);
    return !isSatisfied || cellCount >= maxCellCount;
  });
  return isSatisfied;
};

/** The state of the Bold button, judged by the first `STATE_SAMPLE_CELL_COUNT` cells. */
export const isEveryCellBold = (sheet: Sheet, ranges: readonly Range[]): boolean =>
  testEveryCell(sheet, ranges, isBold, STATE_SAMPLE_CELL_COUNT);

/** The state of the Wrap button, judged by the first `STATE_SAMPLE_CELL_COUNT` cells. */
export const isEveryCellWrapped = (sheet: Sheet, ranges: readonly Range[]): boolean =>
  testEveryCell(sheet, ranges, isWrapped, STATE_SAMPLE_CELL_COUNT);

/** Turns bold on unless every cell of `ranges` has it. */
export const toggleBold = (sheet: Sheet, ranges: readonly Range[]): UndoEntry => {
  assertCellCount(ranges);
  return formatCells(sheet, ranges, { bold: !testEveryCell(sheet, ranges, isBold) });
};

/** Turns wrapping on unless every cell of `ranges` has it. */
export const toggleWrap = (sheet: Sheet, ranges: readonly Range[]): UndoEntry => {
  assertCellCount(ranges);
  return formatCells(sheet, ranges, { wrap: !testEveryCell(sheet, ranges, isWrapped) });
};
