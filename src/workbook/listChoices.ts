import { isReference, tokenize } from '@borgar/fx';
import uniqBy from 'lodash/uniqBy';

import { yieldWhenDue } from '@/helpers/task';

import type { CellValue } from './cell';
import { getCellText } from './displayText';
import { type CellScope, resolveReference } from './formulas/resolveReference';
import { shiftFormula } from './formulas/shiftFormula';
import { MAX_ROW_COUNT } from './limits';
import { type CellPosition, containsCell, getFirstCell, type Range } from './range';
import { getCell } from './sheetCells';
import type { DataValidation } from './source';
import { getUsedRange } from './usedRange';
import { findSheet, getCellSource, type Sheet, type Workbook } from './workbook';

export interface ListChoice {
  text: string;
  value: CellValue;
}

interface ListSource {
  sheet: Sheet;
  range: Range;
}

/** Bounds the expansion of names that refer to each other. */
const MAX_NAME_DEPTH = 8;

const STRING_LITERAL_PATTERN = /^"(.*)"$/s;
const INDIRECT_PATTERN = /^INDIRECT\((.+)\)$/i;
/** The usual growing list: `OFFSET(Lists!$A$1,1,0,COUNTA(Lists!$A:$A)-1)`. */
const GROWING_LIST_PATTERN = /^OFFSET\(([^,]+),\s*(\d*),\s*0?,\s*COUNTA?\(/i;

export const findDataValidation = (
  sheet: Sheet,
  position: CellPosition,
): DataValidation | undefined =>
  getCellSource(sheet).dataValidations.find(({ ranges }) =>
    ranges.some((range) => containsCell(range, position)),
  );

const parseStringLiteral = (text: string): string | undefined =>
  STRING_LITERAL_PATTERN.exec(text)?.[1]?.replaceAll('""', '"');

const parseLiteralChoices = (list: string): ListChoice[] =>
  list.split(',').map((item) => {
    const text = item.trim();
    const number = Number(text);
    return { text, value: Number.isFinite(number) && String(number) === text ? number : text };
  });

/** Evaluates the argument of `INDIRECT` when it is a string or one cell, as in dependent lists. */
const readIndirectArgument = async (
  scope: CellScope,
  argument: string,
  depth: number,
): Promise<string> => {
  const literal = parseStringLiteral(argument);
  if (literal !== undefined) return literal;
  const source = await loadListSource(scope, argument, depth);
  return source ? getCellText(source.sheet, getFirstCell(source.range)) : '';
};

const loadReferencedCells = async (
  scope: CellScope,
  formula: string,
  depth: number,
): Promise<ListSource | null> => {
  const [token, ...otherTokens] = tokenize(formula);
  if (!token || !isReference(token) || otherTokens.length > 0) return null;
  const reference = resolveReference(scope, token);
  if (!reference) return null;
  if (reference.kind === 'definedName')
    return loadListSource(reference.scope, reference.formula, depth + 1);
  const sheet = findSheet(scope.workbook, reference.sheetIds[0] ?? '');
  if (!sheet) return null;
  await sheet.source.load();
  return { sheet, range: reference.range };
};

const loadListSource = async (
  scope: CellScope,
  text: string,
  depth: number,
): Promise<ListSource | null> => {
  if (depth > MAX_NAME_DEPTH) return null;
  const formula = text.trim().replace(/^=/, '');
  const indirectArgument = INDIRECT_PATTERN.exec(formula)?.[1];
  if (indirectArgument) {
    return loadListSource(
      scope,
      await readIndirectArgument(scope, indirectArgument, depth + 1),
      depth + 1,
    );
  }
  const [, startReference, rowOffset] = GROWING_LIST_PATTERN.exec(formula) ?? [];
  const source = await loadReferencedCells(scope, startReference ?? formula, depth);
  if (!source || !startReference) return source;
  const firstRow = source.range.firstRow + Number(rowOffset);
  return { ...source, range: { ...source.range, firstRow, lastRow: MAX_ROW_COUNT - 1 } };
};

const readRangeChoices = async ({ sheet, range }: ListSource): Promise<ListChoice[]> => {
  const usedRange = getUsedRange(sheet);
  const lastColumn = Math.min(range.lastColumn, usedRange.lastColumn);
  const choices: ListChoice[] = [];
  for (let row = range.firstRow; row <= Math.min(range.lastRow, usedRange.lastRow); row += 1) {
    for (let column = range.firstColumn; column <= lastColumn; column += 1) {
      const position = { row, column };
      choices.push({
        text: getCellText(sheet, position),
        value: getCell(sheet, position).content.value,
      });
    }
    await yieldWhenDue();
  }
  return choices;
};

const loadChoices = async (
  scope: CellScope,
  { formula, ranges }: DataValidation,
): Promise<ListChoice[]> => {
  const literal = parseStringLiteral(formula.trim());
  if (literal !== undefined) return parseLiteralChoices(literal);
  const rowOffset = scope.position.row - (ranges[0]?.firstRow ?? 0);
  const columnOffset = scope.position.column - (ranges[0]?.firstColumn ?? 0);
  const source = await loadListSource(scope, shiftFormula(formula, rowOffset, columnOffset), 0);
  return source ? readRangeChoices(source) : [];
};

/** The distinct, non-blank choices of the cell's list validation, loading the sheet that holds them. */
export const loadListChoices = async (
  workbook: Workbook,
  sheet: Sheet,
  position: CellPosition,
): Promise<ListChoice[]> => {
  const validation = findDataValidation(sheet, position);
  if (validation?.type !== 'list') return [];
  const choices = await loadChoices({ workbook, sheet, position }, validation);
  return uniqBy(choices, 'text').filter(({ text }) => text.trim() !== '');
};
