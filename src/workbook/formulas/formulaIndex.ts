import { memoizeWeakly } from '@/helpers/memoizeWeakly';
import { yieldWhenDue } from '@/helpers/task';

import { createRange, getFirstCell, type Range } from '../range';
import { formatCellReference } from '../reference';
import type { SheetSource } from '../source';
import { getCellSource, type Sheet, type Workbook } from '../workbook';
import { findPrecedents, type Precedents } from './precedents';
import { RangeIndex } from './RangeIndex';

export interface IndexedFormula {
  sheetId: string;
  /** The cells that hold the result: several for an array formula. */
  resultRange: Range;
  precedents: Precedents;
}

/** The formulas that the original file has on one sheet. It does not depend on the overlay. */
export interface FormulaIndex {
  formulas: IndexedFormula[];
  /** By the id of the sheet that is read. */
  dependents: Map<string, RangeIndex<IndexedFormula>>;
  /** The formulas whose precedents are incomplete. */
  unresolvedFormulas: IndexedFormula[];
  /** The formulas with a three-dimensional reference, whose precedents depend on the tab order. */
  sheetSpanFormulas: IndexedFormula[];
  /** The formulas that read the name or position of their sheet. */
  sheetTabFormulas: IndexedFormula[];
}

interface CachedIndex {
  sheetOrderKey: string;
  index: Promise<FormulaIndex>;
}

const getIndexCache = memoizeWeakly<SheetSource, Map<string, CachedIndex>>(() => new Map());

const addFormula = (index: FormulaIndex, formula: IndexedFormula): void => {
  const { references, isIncomplete, readsSheetTab } = formula.precedents;
  index.formulas.push(formula);
  if (isIncomplete) index.unresolvedFormulas.push(formula);
  if (readsSheetTab) index.sheetTabFormulas.push(formula);
  if (references.some(({ hasSheetSpanChanged }) => hasSheetSpanChanged !== undefined)) {
    index.sheetSpanFormulas.push(formula);
  }
  for (const { sheetIds, range } of references) {
    for (const sheetId of sheetIds) {
      const dependents = index.dependents.get(sheetId) ?? new RangeIndex();
      dependents.addEntry({ range, value: formula });
      index.dependents.set(sheetId, dependents);
    }
  }
};

const buildFormulaIndex = async (workbook: Workbook, sheet: Sheet): Promise<FormulaIndex> => {
  await sheet.source.load();
  const cellSource = getCellSource(sheet);
  const arrayRanges = new Map(
    cellSource.arrayRanges.map((range) => [formatCellReference(getFirstCell(range)), range]),
  );
  const index: FormulaIndex = {
    formulas: [],
    dependents: new Map(),
    unresolvedFormulas: [],
    sheetSpanFormulas: [],
    sheetTabFormulas: [],
  };
  for (const { text, ...position } of await cellSource.listFormulas()) {
    const precedents = findPrecedents({ workbook, sheet, position }, text);
    // A data table has no formula text, and reads whatever its model reads.
    precedents.isIncomplete ||= text === '';
    const resultRange = arrayRanges.get(formatCellReference(position)) ?? createRange(position);
    addFormula(index, { sheetId: sheet.id, resultRange, precedents });
    await yieldWhenDue();
  }
  return index;
};

/** Loads `sheet` and indexes its formulas once, and again when a new tab order affects them. */
export const getFormulaIndex = async (workbook: Workbook, sheet: Sheet): Promise<FormulaIndex> => {
  const indexesBySheetId = getIndexCache(sheet.source);
  const sheetOrderKey = workbook.sheets.map(({ id }) => id).join();
  const cached = indexesBySheetId.get(sheet.id);
  if (cached) {
    const index = await cached.index;
    if (index.sheetSpanFormulas.length === 0 || cached.sheetOrderKey === sheetOrderKey)
      return index;
  }
  const index = buildFormulaIndex(workbook, sheet);
  indexesBySheetId.set(sheet.id, { sheetOrderKey, index });
  return index;
};
