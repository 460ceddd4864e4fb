import { isFunction, isReference, type Token, tokenize } from '@borgar/fx';

import { countColumns, countRows } from '../range';
import { type CellScope, type ResolvedCells, resolveReference } from './resolveReference';

/** The cells that a formula reads. */
export interface Precedents {
  references: ResolvedCells[];
  /** True when the formula may also read cells that only evaluating it would reveal. */
  isIncomplete: boolean;
  /** True when the result depends on the name or position of the formula's sheet. */
  readsSheetTab: boolean;
}

/** `CELL("filename")`, the usual way to show a sheet's name in its title, `SHEET` and `SHEETS`. */
export const SHEET_TAB_FUNCTION_PATTERN = /\bCELL\(\s*"filename"|\bSHEETS?\(/i;

const DYNAMIC_REFERENCE_FUNCTIONS = new Set(['INDIRECT', 'OFFSET']);
const RESIZING_FUNCTION_PATTERN = /\b(SUMIF|AVERAGEIF)\(/i;

/** A `:` is a token of its own only between computed operands, as in `A1:INDEX(B:B,3)`. */
const isDynamicReference = (token: Token): boolean =>
  token.value === ':' ||
  (isFunction(token) && DYNAMIC_REFERENCE_FUNCTIONS.has(token.value.toUpperCase()));

/** `SUMIF(A1:A9,"x",B1)` reads B1:B9: the last argument takes the size of the first. */
const resizeSumRanges = (
  tokens: Token[],
  cellsByToken: Map<Token, ResolvedCells>,
): ResolvedCells[] => {
  const resizedReferences: ResolvedCells[] = [];
  const openCalls: { isResizing: boolean; argumentIndex: number; criteria?: ResolvedCells }[] = [];
  tokens.forEach((token, index) => {
    const call = openCalls.at(-1);
    const cells = cellsByToken.get(token);
    if (token.value === '(') {
      openCalls.push({
        isResizing: RESIZING_FUNCTION_PATTERN.test(`${tokens[index - 1]?.value}(`),
        argumentIndex: 0,
      });
    } else if (token.value === ')') openCalls.pop();
    else if (token.value === ',' && call) call.argumentIndex += 1;
    else if (cells && call?.isResizing && call.argumentIndex === 0) call.criteria = cells;
    else if (cells && call?.criteria && call.argumentIndex === 2) {
      const lastRow = cells.range.firstRow + countRows(call.criteria.range) - 1;
      const lastColumn = cells.range.firstColumn + countColumns(call.criteria.range) - 1;
      resizedReferences.push({ ...cells, range: { ...cells.range, lastRow, lastColumn } });
    }
  });
  return resizedReferences;
};

const addNamePrecedents = (
  precedents: Precedents,
  { references, isIncomplete, readsSheetTab }: Precedents,
): void => {
  precedents.references.push(...references);
  // A relative reference in a defined name moves with the cell that uses the name.
  precedents.isIncomplete ||= isIncomplete || references.some(({ isRelative }) => isRelative);
  precedents.readsSheetTab ||= readsSheetTab;
};

/** `enclosingFormulas` are the defined names being expanded, which stops a circular definition. */
export const findPrecedents = (
  scope: CellScope,
  text: string,
  enclosingFormulas: string[] = [],
): Precedents => {
  const tokens = tokenize(text);
  const precedents: Precedents = {
    references: [],
    isIncomplete: tokens.some(isDynamicReference),
    readsSheetTab: SHEET_TAB_FUNCTION_PATTERN.test(text),
  };
  const cellsByToken = new Map<Token, ResolvedCells>();
  for (const token of tokens) {
    if (!isReference(token) && !isFunction(token)) continue;
    const reference = resolveReference(scope, token);
    if (reference?.kind === 'cells') cellsByToken.set(token, reference);
    else if (reference && !enclosingFormulas.includes(reference.formula)) {
      const { scope: nameScope, formula } = reference;
      addNamePrecedents(
        precedents,
        findPrecedents(nameScope, formula, [...enclosingFormulas, formula]),
      );
    }
  }
  precedents.references.push(...cellsByToken.values());
  if (RESIZING_FUNCTION_PATTERN.test(text))
    precedents.references.push(...resizeSumRanges(tokens, cellsByToken));
  return precedents;
};
