import { formatColumnName, parseColumnName } from '@/workbook/reference';

import { createAttributePattern, removeSpecialMarkup } from '../xml/markup';

export const REFERENCE_PATTERN = createAttributePattern('r');
export const STYLE_PATTERN = createAttributePattern('s');

/** Every cell of a normalized row starts with this, followed by its column name and a digit. */
export const CELL_OPENING = '<c r="';

const PREFIX_PATTERN = /(<\/?)[^\s<>:]+:/g;
const REGULAR_CELL_PATTERN = /^\S+ r="([A-Z]+)\d/;
const IRREGULAR_CELL_PATTERN = /<c(?! r="[A-Z]+\d)[\s/>]/;
const CELL_TAG_PATTERN = /<c(?=[\s/>])([^>]*)>/g;

/** A cell without a `reference` follows the previous cell. */
export const getCellColumn = (reference: string | undefined, previousColumn: number): number => {
  const column = reference ? parseColumnName(reference.replace('$', '').toUpperCase()) : -1;
  return column < 0 ? previousColumn + 1 : column;
};

const normalizeCellTags = (rowXml: string): string => {
  let column = -1;
  return rowXml.replace(CELL_TAG_PATTERN, (_, attributes: string) => {
    column = getCellColumn(REFERENCE_PATTERN.exec(attributes)?.[1], column);
    return `${CELL_OPENING}${formatColumnName(column)}0"${attributes}>`;
  });
};

/** Removes namespace prefixes and comments, and turns CDATA sections into escaped text. */
export const removeRowPrefixes = (rowXml: string): string => {
  const xml = removeSpecialMarkup(rowXml);
  return xml.startsWith('<row') ? xml : xml.replace(PREFIX_PATTERN, '$1');
};

/**
 * Rewrites a row into the one spelling that the string scans read: no namespace prefixes, comments
 * or CDATA, and `CELL_OPENING` on every cell. The result is only for scanning, never for saving.
 */
export const normalizeRowXml = (rowXml: string): string => {
  const xml = removeRowPrefixes(rowXml);
  return IRREGULAR_CELL_PATTERN.test(xml) ? normalizeCellTags(xml) : xml;
};

/** Returns -1 unless a cell whose first attribute is its reference starts at `offset`. */
const parseColumnAt = (xml: string, offset: number): number =>
  parseColumnName(REGULAR_CELL_PATTERN.exec(xml.slice(offset))?.[1] ?? '');

/** Returns -1 for a row without cells. `prefix` is the namespace prefix of the sheet's elements. */
export const findLastColumn = (rowXml: string, prefix: string): number => {
  // This runs for every row on opening, so it normalizes only when the last cell is irregular.
  const plainXml = removeSpecialMarkup(rowXml);
  const column = parseColumnAt(plainXml, plainXml.lastIndexOf(`<${prefix}c`));
  if (column >= 0) return column;
  const normalizedXml = normalizeRowXml(plainXml);
  return parseColumnAt(normalizedXml, normalizedXml.lastIndexOf(CELL_OPENING));
};
