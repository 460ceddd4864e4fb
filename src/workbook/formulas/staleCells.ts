import sumBy from 'lodash/sumBy';

import { yieldWhenDue } from '@/helpers/task';

import { skipIfUnreadable } from '../fileErrors';
import { type CellPosition, containsCell, forEachCell, getFirstCell } from '../range';
import { getSheet, isSheetRenamed, type Workbook } from '../workbook';
import { isContentEdited, listContentEdits } from './contentEdits';
import { type FormulaIndex, getFormulaIndex, type IndexedFormula } from './formulaIndex';
import type { RangeEntry } from './RangeIndex';
import { mayDependOnSheetList } from './sheetListDependents';

/** The cells whose cached result no longer holds: column indexes by row index by sheet id. */
export type StaleCells = ReadonlyMap<string, ReadonlyMap<number, ReadonlySet<number>>>;

export const NO_STALE_CELLS: StaleCells = new Map();

interface SheetCell extends CellPosition {
  sheetId: string;
}

type Bucket = RangeEntry<IndexedFormula>[];

interface Traversal {
  workbook: Workbook;
  indexes: FormulaIndex[];
  staleCells: Map<string, Map<number, Set<number>>>;
  /** The changed cells whose dependents have not been visited yet. */
  pendingCells: SheetCell[];
  /** The entries of each visited bucket that have not matched yet, so none matches twice. */
  unmatchedEntries: Map<Bucket, Bucket>;
}

export const isCachedValueStale = (
  staleCells: StaleCells,
  sheetId: string,
  { row, column }: CellPosition,
): boolean => staleCells.get(sheetId)?.get(row)?.has(column) ?? false;

export const countStaleCells = (staleCells: StaleCells): number =>
  sumBy([...staleCells.values()], (rows) => sumBy([...rows.values()], (columns) => columns.size));

const markCell = ({ staleCells }: Traversal, { sheetId, row, column }: SheetCell): void => {
  const rows = staleCells.get(sheetId) ?? new Map<number, Set<number>>();
  rows.set(row, (rows.get(row) ?? new Set<number>()).add(column));
  staleCells.set(sheetId, rows);
};

const markFormula = (traversal: Traversal, { sheetId, resultRange }: IndexedFormula): void => {
  const position = getFirstCell(resultRange);
  if (isCachedValueStale(traversal.staleCells, sheetId, position)) return;
  if (isContentEdited(getSheet(traversal.workbook, sheetId), position)) return;
  forEachCell(resultRange, ({ row, column }) => {
    const cell = { sheetId, row, column };
    markCell(traversal, cell);
    traversal.pendingCells.push(cell);
  });
};

const markDependents = (traversal: Traversal, cell: SheetCell): void => {
  for (const { dependents } of traversal.indexes) {
    for (const bucket of dependents.get(cell.sheetId)?.findBuckets(cell) ?? []) {
      const remainingEntries: Bucket = [];
      for (const entry of traversal.unmatchedEntries.get(bucket) ?? bucket) {
        if (containsCell(entry.range, cell)) markFormula(traversal, entry.value);
        else remainingEntries.push(entry);
      }
      traversal.unmatchedEntries.set(bucket, remainingEntries);
    }
  }
};

const loadReadableIndexes = async (workbook: Workbook): Promise<FormulaIndex[]> => {
  const indexes: FormulaIndex[] = [];
  for (const sheet of workbook.sheets) {
    const index = await skipIfUnreadable(getFormulaIndex(workbook, sheet));
    if (index && index.formulas.length > 0) indexes.push(index);
  }
  return indexes;
};

const markSheetListDependents = (traversal: Traversal, index: FormulaIndex): void => {
  for (const formula of index.sheetSpanFormulas) {
    const { references } = formula.precedents;
    if (references.some((cells) => cells.hasSheetSpanChanged)) markFormula(traversal, formula);
  }
  for (const formula of index.sheetTabFormulas) {
    const sheet = getSheet(traversal.workbook, formula.sheetId);
    if (isSheetRenamed(sheet)) markFormula(traversal, formula);
  }
};

/**
 * Finds the pasted formulas, and the formulas that depend, directly or not, on an edited cell, on a
 * changed sheet name, or on a sheet that has entered or left a three-dimensional reference.
 */
export const findStaleCells = async (workbook: Workbook): Promise<StaleCells> => {
  const edits = workbook.sheets.flatMap(listContentEdits);
  if (edits.length === 0 && !(await mayDependOnSheetList(workbook))) return NO_STALE_CELLS;

  const indexes = await loadReadableIndexes(workbook);
  const traversal: Traversal = {
    workbook,
    indexes,
    staleCells: new Map(),
    pendingCells: [...edits],
    unmatchedEntries: new Map(),
  };
  edits.filter(({ content }) => content.formula).forEach((edit) => markCell(traversal, edit));
  for (const index of indexes) {
    const unresolvedFormulas = edits.length > 0 ? index.unresolvedFormulas : [];
    unresolvedFormulas.forEach((formula) => markFormula(traversal, formula));
    markSheetListDependents(traversal, index);
  }
  // The loop also visits the cells that `markDependents` appends.
  for (const cell of traversal.pendingCells) {
    markDependents(traversal, cell);
    await yieldWhenDue();
  }
  return traversal.staleCells.size === 0 ? NO_STALE_CELLS : traversal.staleCells;
};
