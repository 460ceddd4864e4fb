import findLast from 'lodash/findLast';
import range from 'lodash/range';

import { MAX_ROW_COUNT } from '@/workbook/limits';
import type { CellSource, RowProperties } from '@/workbook/source';

import { getBooleanAttribute, type OptionalElement } from '../xml/query';
import type { RowIndex } from './rowIndex';

const HIDDEN_ROW: RowProperties = {
  height: null,
  isCustomHeight: false,
  isHidden: true,
  styleIndex: null,
};

/** `zeroHeight` hides every row that the file does not store. It is ignored if no row would be left. */
export const resolveRowVisibility = (
  { storedRows, properties }: RowIndex,
  sheetFormatPr: OptionalElement,
): Pick<CellSource, 'rowProperties' | 'visibleRowEnd'> => {
  const lastVisibleRow = findLast(storedRows, (row) => !properties.get(row)?.isHidden);
  if (lastVisibleRow === undefined || !getBooleanAttribute(sheetFormatPr, 'zeroHeight')) {
    return { rowProperties: properties, visibleRowEnd: MAX_ROW_COUNT };
  }
  const storedRowSet = new Set(storedRows);
  const rowProperties = new Map<number, RowProperties>();
  for (const row of range(lastVisibleRow + 1)) {
    const entry = storedRowSet.has(row) ? properties.get(row) : HIDDEN_ROW;
    if (entry) rowProperties.set(row, entry);
  }
  properties.forEach((entry, row) => rowProperties.set(row, entry));
  return { rowProperties, visibleRowEnd: lastVisibleRow + 1 };
};
