import { forEachInBatches } from '@/helpers/forEachInBatches';
import { isContentEdited } from '@/workbook/formulas/contentEdits';
import type { CellPosition } from '@/workbook/range';

import { createFormulaResolver, type FormulaResolver } from '../../sheet/formulas';
import { escapeXml, unescapeXml } from '../../xml/escape';
import { parseNumber } from '../../xml/query';
import { readAttribute, withAttributes } from '../markup/attributes';
import { getContent, listStartTags, replaceElements, withContent } from '../markup/elements';
import type { LoadedSheet } from './loadedSheet';
import { replaceCells } from './rowCells';

const readSharedIndex = (formulaXml: string): number | undefined =>
  parseNumber(readAttribute(formulaXml, 'si'));

const unshareFormula = (
  formulaXml: string,
  position: CellPosition,
  resolveFormula: FormulaResolver,
): string => {
  const text = resolveFormula({
    ...position,
    sharedIndex: readSharedIndex(formulaXml),
    text: unescapeXml(getContent(formulaXml)),
  });
  const xml = withContent(formulaXml, escapeXml(text));
  return withAttributes(xml, { t: undefined, ref: undefined, si: undefined });
};

/**
 * Only the first cell of a shared formula stores its text. Where the user has overwritten that
 * cell, this gives each of the other cells a formula of its own.
 */
export const expandSharedFormulas = async (loadedSheet: LoadedSheet): Promise<void> => {
  const { sheet, cellSource, editor } = loadedSheet;
  const lostIndexes = new Set(
    cellSource.rangeFormulas
      .filter((formula) => formula.sharedIndex !== undefined && isContentEdited(sheet, formula))
      .map(({ sharedIndex }) => sharedIndex),
  );
  if (lostIndexes.size === 0) return;
  const resolveFormula = createFormulaResolver(cellSource.rangeFormulas);
  const isLost = (formulaXml: string): boolean => lostIndexes.has(readSharedIndex(formulaXml));
  const expandCell = (cellXml: string, position: CellPosition): string =>
    replaceElements(cellXml, 'f', (formulaXml) =>
      isLost(formulaXml) ? unshareFormula(formulaXml, position, resolveFormula) : formulaXml,
    );
  await forEachInBatches(cellSource.rows.spans, (span) => {
    if (!listStartTags(editor.getSpan(span), 'f').some(isLost)) return;
    editor.editSpan(span, (rowXml) =>
      replaceCells(rowXml, (cellXml, column) => expandCell(cellXml, { row: span.row, column })),
    );
  });
};
