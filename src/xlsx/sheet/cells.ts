import { type Cell, type CellContent, type CellValue, type Formula } from '@/workbook/cell';
import { type CellPosition, countColumns, countRows } from '@/workbook/range';

import { findCellImagePath } from '../cellImages';
import { getRefAttribute } from '../ranges';
import { parseRichText } from '../richText';
import type { SharedParts } from '../sharedParts';
import { decodeXstring } from '../xml/escape';
import {
  findChild,
  getAttribute,
  getNumberAttribute,
  getText,
  parseBoolean,
  parseNumber,
} from '../xml/query';
import type { XmlElement } from '../xml/tree';
import type { FormulaResolver } from './formulas';
import { parseIsoDate } from './isoDate';

/** Text that is not valid for `type` stays text. */
const parseValue = (type: string | undefined, text: string, isDate1904: boolean): CellValue => {
  if (type === 'str' || type === 'inlineStr') return decodeXstring(text);
  if (text.trim() === '') return null;
  if (type === 'b') return parseBoolean(text);
  if (type === 'e') return { error: text.trim() };
  const serial = type === 'd' ? parseIsoDate(text, isDate1904) : undefined;
  return serial ?? parseNumber(text) ?? text;
};

const parseStoredContent = (cell: XmlElement, parts: SharedParts): CellContent => {
  const type = getAttribute(cell, 't');
  const valueElement = findChild(cell, 'v');
  const inlineString = findChild(cell, 'is');
  if (inlineString && (type === 'inlineStr' || !valueElement)) {
    return parseRichText(inlineString, parts.styles);
  }
  if (!valueElement) return { value: null };
  const value = parseValue(type, getText(valueElement), parts.styles.isDate1904);
  const isSharedString = type === 's' && typeof value === 'number';
  return isSharedString ? parts.sharedStrings.getContent(value) : { value };
};

const parseFormula = (
  cell: XmlElement,
  position: CellPosition,
  resolveFormula: FormulaResolver,
): Formula | undefined => {
  const element = findChild(cell, 'f');
  if (!element) return undefined;
  const sharedIndex = getNumberAttribute(element, 'si');
  const text = resolveFormula({ ...position, text: getText(element), sharedIndex });
  if (!text) return undefined;
  const range = getAttribute(element, 't') === 'array' && getRefAttribute(element);
  if (!range) return { text };
  return { text, arraySize: { rowCount: countRows(range), columnCount: countColumns(range) } };
};

export const parseCell = (
  cell: XmlElement,
  position: CellPosition,
  parts: SharedParts,
  resolveFormula: FormulaResolver,
): Cell => {
  const formula = parseFormula(cell, position, resolveFormula);
  const mediaPath = findCellImagePath(
    parts.cellImages,
    getNumberAttribute(cell, 'vm'),
    formula?.text,
  );
  const format = { styleIndex: getNumberAttribute(cell, 's') ?? 0 };
  // The stored value of a picture is only a placeholder for older programs, such as `#VALUE!`.
  if (mediaPath) return { content: { value: null, mediaPath }, format };
  const content = parseStoredContent(cell, parts);
  return { content: formula ? { ...content, formula } : content, format };
};
