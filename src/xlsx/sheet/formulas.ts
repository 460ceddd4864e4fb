import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import { createFormulaShifter } from '@/workbook/formulas/shiftFormula';
import { type CellPosition, containsCell, type Range } from '@/workbook/range';
import { parseColumnName } from '@/workbook/reference';
import type { SourceFormula } from '@/workbook/source';

import { scanRefAttribute } from '../ranges';
import { unescapeXml } from '../xml/escape';
import { createAttributePattern } from '../xml/markup';
import { parseNumber } from '../xml/query';
import type { RowIndex } from './rowIndex';
import { CELL_OPENING, normalizeRowXml } from './rowMarkup';

/** An `f` element. `text` is empty in a cell that shares the formula of another. */
interface StoredFormula extends CellPosition {
  text: string;
  sharedIndex: number | undefined;
}

/** An `f` element with a `ref` attribute: the first cell of a formula that covers `range`. */
export interface RangeFormula extends StoredFormula {
  /** `shared`, `array` or `dataTable`. */
  type: string;
  range: Range;
}

/** Returns the formula's own text, or else its shared formula shifted to its cell. */
export type FormulaResolver = (formula: StoredFormula) => string;

const FORMULA_PATTERN = new RegExp(
  `${CELL_OPENING}([A-Z]+)[^>]*>\\s*<f(?=[\\s/>])([^>]*)>([^<]*)`,
  'g',
);
const TYPE_PATTERN = createAttributePattern('t');
const SHARED_INDEX_PATTERN = createAttributePattern('si');

const scanRowFormulas = (
  rowXml: string,
  row: number,
): (StoredFormula & { attributes: string })[] => {
  if (!rowXml.includes('<f') && !rowXml.includes(':f')) return [];
  return Array.from(
    normalizeRowXml(rowXml).matchAll(FORMULA_PATTERN),
    ([, columnName = '', attributes = '', text = '']) => ({
      row,
      column: parseColumnName(columnName),
      text: unescapeXml(text),
      sharedIndex: parseNumber(SHARED_INDEX_PATTERN.exec(attributes)?.[1]),
      attributes,
    }),
  );
};

export const scanRangeFormulas = async (
  rows: RowIndex,
  signal?: AbortSignal,
): Promise<RangeFormula[]> => {
  const formulas: RangeFormula[] = [];
  const scanRow = (rowXml: string, row: number): void => {
    if (!rowXml.includes('ref')) return;
    for (const { attributes, ...formula } of scanRowFormulas(rowXml, row)) {
      const type = TYPE_PATTERN.exec(attributes)?.[1] ?? 'normal';
      const range = scanRefAttribute(attributes);
      if (range && type !== 'normal') formulas.push({ ...formula, type, range });
    }
  };
  await rows.scanRows(scanRow, { signal });
  return formulas;
};

/** Some producers store the leading `=`. */
export const trimFormula = (text: string): string => text.trim().replace(/^=/, '');

export const createFormulaResolver = (rangeFormulas: readonly RangeFormula[]): FormulaResolver => {
  const sharedFormulas = rangeFormulas.filter(({ type, text }) => type === 'shared' && text.trim());
  const formulasByIndex = groupBy(sharedFormulas, 'sharedIndex');
  const getShifter = memoize(({ text }: RangeFormula) => createFormulaShifter(trimFormula(text)));
  return (formula) => {
    const text = trimFormula(formula.text);
    if (text || formula.sharedIndex === undefined) return text;
    const candidates = formulasByIndex[formula.sharedIndex] ?? [];
    const first = candidates.find(({ range }) => containsCell(range, formula)) ?? candidates[0];
    return first ? getShifter(first)(formula.row - first.row, formula.column - first.column) : '';
  };
};

export const scanFormulas = async (
  rows: RowIndex,
  resolveFormula: FormulaResolver,
): Promise<SourceFormula[]> => {
  const formulas: SourceFormula[] = [];
  await rows.scanRows((rowXml, row) => {
    for (const formula of scanRowFormulas(rowXml, row)) {
      const text = resolveFormula(formula);
      const isDataTable = formula.attributes.includes('dataTable');
      if (text || isDataTable) formulas.push({ row, column: formula.column, text });
    }
  });
  return formulas;
};
