import memoize from 'lodash/memoize';

import type { CellSource, NumberMatcher } from '@/workbook/source';

import type { StyleSheet } from '../styles/styleSheet';
import { parseNumber } from '../xml/query';
import { parseIsoDate } from './isoDate';
import type { RowIndex } from './rowIndex';
import { removeRowPrefixes } from './rowMarkup';

/** The rest of a cell's start tag, its formula if any, and its value, which is captured. */
const CELL_VALUE = '[^>]*>\\s*(?:<f[^>]*>[^<]*(?:</f>\\s*)?)?<v[^>]*>([^<]+)';

/** Captures the style index and the value of each cell that has one of `styleIndexes`. */
const createCellPattern = (styleIndexes: number[]): RegExp => {
  const styledCell = `s=["'](${styleIndexes.join('|')})["']`;
  const unstyledCell = '<c(?![^>]*\\ss=)';
  const opening = styleIndexes.includes(0) ? `(?:${styledCell}|${unstyledCell})` : styledCell;
  return new RegExp(opening + CELL_VALUE, 'g');
};

export const createNumberFilter = (
  rows: RowIndex,
  styles: StyleSheet,
  createMatcher: (numberFormat: string) => NumberMatcher | null,
): ReturnType<CellSource['createNumberFilter']> => {
  const matchers = styles.listNumberFormats().map(memoize(createMatcher));
  const styleIndexes = matchers.flatMap((matcher, styleIndex) => (matcher ? styleIndex : []));
  if (styleIndexes.length === 0) return null;
  const cellPattern = createCellPattern(styleIndexes);
  const isMatchingCell = ([, styleIndex = '0', text = '']: RegExpMatchArray): boolean => {
    const value = parseNumber(text) ?? parseIsoDate(text, styles.isDate1904);
    return value !== undefined && matchers[Number(styleIndex)]?.(value) === true;
  };
  return (row) =>
    Array.from(removeRowPrefixes(rows.listRowXmls(row).join('')).matchAll(cellPattern)).some(
      isMatchingCell,
    );
};
