/** The row heights and column widths of a flat OpenDocument spreadsheet, in px. */
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import type { Rectangle } from '@/workbook/drawing';
import type { Range } from '@/workbook/range';
import {
  findChild,
  getAttribute,
  getChildElements,
  getNumberAttribute,
  type OptionalElement,
} from '@/xlsx/xml/query';
import type { XmlElement } from '@/xlsx/xml/tree';

/** By style name. */
export type StyleSizes = Map<string | undefined, number>;

/** An element that stands for `count` rows, columns or cells from `index` on. */
export interface Run {
  element: XmlElement;
  index: number;
  count: number;
}

const PIXELS_PER_UNIT: Record<string, number> = {
  in: 96,
  cm: 96 / 2.54,
  mm: 96 / 25.4,
  pt: 96 / 72,
};

export const getLength = (element: OptionalElement, name: string): number => {
  const length = getAttribute(element, name) ?? '0in';
  return parseFloat(length) * (PIXELS_PER_UNIT[length.slice(-2)] ?? NaN);
};

export const listRuns = (elements: XmlElement[], axis: 'rows' | 'columns'): Run[] => {
  let nextIndex = 0;
  return elements.map((element) => {
    const count = getNumberAttribute(element, `table:number-${axis}-repeated`) ?? 1;
    nextIndex += count;
    return { element, index: nextIndex - count, count };
  });
};

/** The width of a column style or the height of a row style. */
const getStyleSize = (style: XmlElement): number =>
  getLength(findChild(style, 'table-column-properties'), 'style:column-width') ||
  getLength(findChild(style, 'table-row-properties'), 'style:row-height');

export const readStyleSizes = (root: XmlElement): StyleSizes =>
  new Map(
    getChildElements(findChild(root, 'automatic-styles')).map((style) => [
      getAttribute(style, 'style:name'),
      getStyleSize(style),
    ]),
  );

export const createRangeMeasurer = (rows: Run[], columns: Run[], sizesByStyle: StyleSizes) => {
  const getOffset = (runs: Run[], endIndex: number): number =>
    sumBy(runs, ({ element, index, count }) => {
      const size = sizesByStyle.get(getAttribute(element, 'table:style-name')) ?? NaN;
      const isHidden = 'table:visibility' in element.attributes;
      return isHidden ? 0 : size * clamp(endIndex - index, 0, count);
    });
  return ({ firstRow, firstColumn, lastRow, lastColumn }: Range): Rectangle => {
    const [x, y] = [getOffset(columns, firstColumn), getOffset(rows, firstRow)];
    return {
      x,
      y,
      width: getOffset(columns, lastColumn + 1) - x,
      height: getOffset(rows, lastRow + 1) - y,
    };
  };
};
