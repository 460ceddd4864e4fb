import type { CellContent, Formula } from '@/workbook/cell';
import { translateFormula } from '@/workbook/formulas/translateFormula';
import { type CellPosition, createRange } from '@/workbook/range';
import { formatRangeReference } from '@/workbook/reference';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { escapeXml } from '../../xml/escape';
import { buildXml, type XmlElement } from '../../xml/tree';
import { readAttribute, withAttributes } from '../markup/attributes';
import { removeElements, withContent } from '../markup/elements';
import type { ElementFactory } from '../markup/treeEdits';
import { createInlineString } from './inlineString';

interface StoredContent {
  /** The `t` attribute. */
  type?: string;
  child?: XmlElement;
}

const createFormula = (
  create: ElementFactory,
  position: CellPosition,
  { text, arraySize }: Formula,
): XmlElement => {
  if (!arraySize) return create('f', {}, [escapeXml(text)]);
  const range = createRange(position, {
    row: position.row + arraySize.rowCount - 1,
    column: position.column + arraySize.columnCount - 1,
  });
  return create('f', { t: 'array', ref: formatRangeReference(range) }, [escapeXml(text)]);
};

const createStoredContent = (
  create: ElementFactory,
  position: CellPosition,
  { value, formula, runs, sharedStringIndex }: CellContent,
): StoredContent => {
  const createValue = (text: string | number): XmlElement =>
    create('v', {}, [escapeXml(String(text))]);
  if (formula) return { child: createFormula(create, position, formula) };
  if (value === null) return {};
  if (typeof value === 'number') return { child: createValue(value) };
  if (typeof value === 'boolean') return { type: 'b', child: createValue(Number(value)) };
  if (typeof value === 'object') return { type: 'e', child: createValue(value.error) };
  if (sharedStringIndex !== undefined) return { type: 's', child: createValue(sharedStringIndex) };
  return { type: 'inlineStr', child: createInlineString(create, value, runs) };
};

/** Returns `content` with the current sheet and table names in its formula. */
export const translateContent = (
  workbook: Workbook,
  sheet: Sheet,
  content: CellContent,
): CellContent => {
  const { formula } = content;
  if (!formula) return content;
  return { ...content, formula: { ...formula, text: translateFormula(workbook, sheet, formula) } };
};

/** A formula is written without a cached result. `cm` and `vm` describe the replaced content. */
export const replaceCellContent = (
  create: ElementFactory,
  cellXml: string,
  position: CellPosition,
  content: CellContent,
): string => {
  const { type, child } = createStoredContent(create, position, content);
  const xml = withContent(cellXml, child ? buildXml(child) : '');
  return withAttributes(xml, { t: type, cm: undefined, vm: undefined });
};

/** The value of a cell with `vm` is only a placeholder for its rich value, and must stay. */
export const removeCachedValue = (cellXml: string): string =>
  readAttribute(cellXml, 'vm')
    ? cellXml
    : withAttributes(removeElements(cellXml, 'v|is'), { t: undefined });
