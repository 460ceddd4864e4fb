import zip from 'lodash/zip';

import type { CellContent } from '@/workbook/cell';

import { listRelatedPaths } from '../../relationships';
import type { XlsxTable } from '../../tables';
import { setAttribute } from '../../xml/edit';
import { encodeXstring, escapeXml } from '../../xml/escape';
import { getPrefix } from '../../xml/query';
import { buildXml, parseXml } from '../../xml/tree';
import { replaceElements } from '../markup/elements';
import { createElementFactory, removeChildren, setChild } from '../markup/treeEdits';
import type { SaveContext } from '../saveContext';
import { translateContent } from './cellContent';
import type { SheetPart } from './SheetPart';

const COLUMN_CHILD_ORDER = ['calculatedColumnFormula', 'totalsRowFormula'];

const setColumnTotal = (columnXml: string, { value, formula }: CellContent): string => {
  const column = parseXml(columnXml);
  const label = typeof value === 'string' && !formula ? encodeXstring(value) : undefined;
  setAttribute(column, 'totalsRowLabel', label);
  setAttribute(column, 'totalsRowFunction', formula && 'custom');
  removeChildren(column, 'totalsRowFormula');
  if (formula) {
    const create = createElementFactory(getPrefix(column));
    setChild(column, create('totalsRowFormula', {}, [escapeXml(formula.text)]), COLUMN_CHILD_ORDER);
  }
  return buildXml(column);
};

const writeTotalsRow = async (
  { workbook, output }: SaveContext,
  { sheet }: SheetPart,
  { range, totalsRowCount }: XlsxTable,
  path: string,
): Promise<void> => {
  const edits = sheet.overlay.cells.get(range.lastRow);
  if (totalsRowCount === 0 || !edits) return;
  let column = range.firstColumn - 1;
  await output.editText(path, (tableXml) =>
    replaceElements(tableXml, 'tableColumn', (columnXml) => {
      column += 1;
      const content = edits.get(column)?.content;
      return content
        ? setColumnTotal(columnXml, translateContent(workbook, sheet, content))
        : columnXml;
    }),
  );
};

/**
 * A table part repeats the label or function of each cell in its totals row, and the two must
 * agree.
 */
export const writeTableTotals = async (
  context: SaveContext,
  sheetPart: SheetPart,
): Promise<void> => {
  const { tables } = sheetPart.source;
  if (tables.length === 0) return;
  const { entries } = await context.output.getRelationships(sheetPart.path);
  // A copy's table parts are in the same order as those of its source.
  for (const [table, path] of zip(tables, listRelatedPaths(entries, 'table'))) {
    if (table && path) await writeTotalsRow(context, sheetPart, table, path);
  }
};
