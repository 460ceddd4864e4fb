import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';

import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/workbook/limits';
import type { CellSource, ColumnSpan, SheetView } from '@/workbook/source';

import {
  findChild,
  findChildren,
  getAttribute,
  getBooleanAttribute,
  getNumberAttribute,
  type OptionalElement,
} from '../xml/query';
import type { XmlElement } from '../xml/tree';

export type SheetFormat = Pick<
  CellSource,
  'defaultRowHeight' | 'isDefaultRowHeightCustom' | 'defaultColumnWidth' | 'baseColumnWidth'
>;

const DEFAULT_ROW_HEIGHT = 15;
const DEFAULT_BASE_COLUMN_WIDTH = 8;
/** 255 characters plus the padding. */
const MAX_STORED_COLUMN_WIDTH = 256;

const getCount = (element: OptionalElement, name: string, maxCount: number): number =>
  clamp(Math.trunc(getNumberAttribute(element, name) ?? 0), 0, maxCount);

const parseColumnSpan = (column: XmlElement): ColumnSpan => {
  const width = getNumberAttribute(column, 'width') ?? -1;
  return {
    firstColumn: getCount(column, 'min', MAX_COLUMN_COUNT) - 1,
    lastColumn: getCount(column, 'max', MAX_COLUMN_COUNT) - 1,
    width: width < 0 ? null : Math.min(width, MAX_STORED_COLUMN_WIDTH),
    isHidden: getBooleanAttribute(column, 'hidden'),
    styleIndex: getNumberAttribute(column, 'style') ?? null,
  };
};

/** `sections` are the `cols` elements. Where spans overlap, the one that starts first applies. */
export const parseColumnSpans = (sections: readonly XmlElement[]): ColumnSpan[] => {
  const spans = sections.flatMap((section) => findChildren(section, 'col')).map(parseColumnSpan);
  let nextColumn = 0;
  return sortBy(spans, 'firstColumn').flatMap((span) => {
    const firstColumn = Math.max(span.firstColumn, nextColumn);
    if (firstColumn > span.lastColumn) return [];
    nextColumn = span.lastColumn + 1;
    return { ...span, firstColumn };
  });
};

/** Producers write 0 or -1 for a default size that they do not set. */
const getDefaultSize = (element: OptionalElement, name: string): number | null => {
  const size = getNumberAttribute(element, name) ?? 0;
  return size > 0 ? size : null;
};

export const parseSheetFormat = (sheetFormatPr: OptionalElement): SheetFormat => ({
  defaultRowHeight: getDefaultSize(sheetFormatPr, 'defaultRowHeight') ?? DEFAULT_ROW_HEIGHT,
  isDefaultRowHeightCustom: getBooleanAttribute(sheetFormatPr, 'customHeight'),
  defaultColumnWidth: getDefaultSize(sheetFormatPr, 'defaultColWidth'),
  baseColumnWidth: getDefaultSize(sheetFormatPr, 'baseColWidth') ?? DEFAULT_BASE_COLUMN_WIDTH,
});

export const parseSheetView = (sheetViews: OptionalElement): SheetView => {
  const view = findChild(sheetViews, 'sheetView');
  const pane = findChild(view, 'pane');
  // In a pane that is only split, `xSplit` and `ySplit` are lengths instead of counts.
  const frozenPane = getAttribute(pane, 'state')?.startsWith('frozen') ? pane : undefined;
  return {
    showGridLines: getBooleanAttribute(view, 'showGridLines', true),
    showZeros: getBooleanAttribute(view, 'showZeros', true),
    isRightToLeft: getBooleanAttribute(view, 'rightToLeft'),
    frozenRowCount: getCount(frozenPane, 'ySplit', MAX_ROW_COUNT - 1),
    frozenColumnCount: getCount(frozenPane, 'xSplit', MAX_COLUMN_COUNT - 1),
  };
};
