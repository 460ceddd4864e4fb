import escape from 'lodash/escape';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { listCells } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';
import type { Sheet } from '@/workbook/workbook';

import { buildSheet, parseCell, parseRange } from './workbooks';

/** A form or a list. Lists of ranges are separated by spaces. */
export interface Layout {
  /** By reference. An array fills the cells to the right, skipping its empty strings. */
  cells?: Record<string, string | number | (string | number)[]>;
  merges?: string;
  bordered?: string;
  bold?: string;
  topAligned?: string;
  /** In points, by row number. */
  rowHeights?: Record<string, number>;
  /** In characters, from column A. */
  columnWidths?: number[];
}

const STYLE_FLAGS = { bordered: 1, bold: 2, topAligned: 4 };

const buildXfXml = (flags: number): string => {
  const alignmentXml = flags & STYLE_FLAGS.topAligned ? '<alignment vertical="top"/>' : '';
  const fontId = flags & STYLE_FLAGS.bold ? 1 : 0;
  return `<xf borderId="${flags & STYLE_FLAGS.bordered}" fontId="${fontId}">${alignmentXml}</xf>`;
};

const STYLES_XML =
  '<fonts><font/><font><b/></font></fonts>' +
  '<borders><border/><border><left style="thin"/><right style="thin"/><top style="thin"/><bottom style="thin"/></border></borders>' +
  `<cellXfs>${[0, 1, 2, 3, 4, 5, 6, 7].map(buildXfXml).join('')}</cellXfs>`;

const mapValues = ({ cells = {} }: Layout): Map<string, string | number> =>
  new Map(
    Object.entries(cells).flatMap(([reference, values]) => {
      const { row, column } = parseCell(reference);
      return [values]
        .flat()
        .map((value, offset) => [formatCellReference({ row, column: column + offset }), value]);
    }),
  );

const mapStyleIndexes = (layout: Layout): Map<string, number> => {
  const styleIndexes = new Map<string, number>();
  for (const name of ['bordered', 'bold', 'topAligned'] as const) {
    const positions = layout[name]?.split(' ').map(parseRange).flatMap(listCells) ?? [];
    for (const reference of positions.map(formatCellReference)) {
      styleIndexes.set(reference, (styleIndexes.get(reference) ?? 0) | STYLE_FLAGS[name]);
    }
  }
  return styleIndexes;
};

const buildCellXml = (reference: string, value: string | number = '', styleIndex = 0): string => {
  const startTag = `<c r="${reference}" s="${styleIndex}"`;
  if (typeof value === 'number') return `${startTag}><v>${value}</v></c>`;
  if (value.startsWith('=')) return `${startTag}><f>${value.slice(1)}</f><v>1</v></c>`;
  return value ? `${startTag} t="inlineStr"><is><t>${escape(value)}</t></is></c>` : `${startTag}/>`;
};

const buildRowsXml = (layout: Layout): string => {
  const values = mapValues(layout);
  const styleIndexes = mapStyleIndexes(layout);
  const positions = union([...values.keys()], [...styleIndexes.keys()]).map(parseCell);
  const positionsByRowNumber = groupBy(positions, ({ row }) => row + 1);
  const buildRowXml = (rowNumber: string): string => {
    const height = layout.rowHeights?.[rowNumber];
    const cellXmls = sortBy(positionsByRowNumber[rowNumber], 'column')
      .map(formatCellReference)
      .map((reference) =>
        buildCellXml(reference, values.get(reference), styleIndexes.get(reference)),
      );
    return `<row r="${rowNumber}"${height ? ` ht="${height}" customHeight="1"` : ''}>${cellXmls.join('')}</row>`;
  };
  return Object.keys({ ...positionsByRowNumber, ...layout.rowHeights })
    .map(buildRowXml)
    .join('');
};

export const buildLayout = (layout: Layout): Promise<Sheet> => {
  const columnXmls = layout.columnWidths?.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}"/>`,
  );
  return buildSheet(
    {
      beforeDataXml: columnXmls && `<cols>${columnXmls.join('')}</cols>`,
      rowsXml: buildRowsXml(layout),
      merges: layout.merges?.split(' '),
    },
    { stylesXml: STYLES_XML },
  );
};
