/** Reads the flat OpenDocument (.fods) export, which holds LibreOffice's own layout and results. */
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { Rectangle } from '@/workbook/drawing';
import {
  type CellPosition,
  containsCell,
  countCells,
  createRange,
  type Range,
} from '@/workbook/range';
import { formatCellReference, formatRangeReference } from '@/workbook/reference';
import { extractText } from '@/xlsx/xml/markup';
import {
  findChild,
  findChildren,
  findDescendants,
  getAttribute,
  getChildElements,
  getNumberAttribute,
  getText,
} from '@/xlsx/xml/query';
import { buildXml, parseXml, type XmlElement } from '@/xlsx/xml/tree';

import {
  createRangeMeasurer,
  getLength,
  listRuns,
  readStyleSizes,
  type Run,
  type StyleSizes,
} from './flatGeometry';

export interface DisplayedPicture {
  name: string;
  zIndex: number;
  imageBytes: Buffer;
  /** The cell or merged area that it is anchored in, such as `B2:C4`. */
  reference: string;
  /** In px from the top-left corner of the sheet. */
  bounds: Rectangle;
  cellBounds: Rectangle;
}

export interface DisplayedSheet {
  name: string;
  /** Such as `Totals.A1:Totals.B10`. */
  printRanges: string | undefined;
  /** The displayed text of each non-empty cell, by reference. */
  texts: Record<string, string>;
  /** In stacking order. */
  pictures: DisplayedPicture[];
}

interface Cell extends CellPosition {
  element: XmlElement;
}

const listIndexes = ({ index, count }: Run): number[] => range(index, index + count);

const getSpannedRange = ({ row, column, element }: Cell): Range => ({
  firstRow: row,
  firstColumn: column,
  lastRow: row + (getNumberAttribute(element, 'table:number-rows-spanned') ?? 1) - 1,
  lastColumn: column + (getNumberAttribute(element, 'table:number-columns-spanned') ?? 1) - 1,
});

const isUsedCell = ({ element }: Run): boolean =>
  element.children.length > 0 || 'table:number-rows-spanned' in element.attributes;

const listUsedCells = (rowRun: Run): Cell[] =>
  listRuns(getChildElements(rowRun.element), 'columns')
    .filter(isUsedCell)
    .flatMap((run) =>
      listIndexes(rowRun).flatMap((row) =>
        listIndexes(run).map((column) => ({ row, column, element: run.element })),
      ),
    );

const getCellText = ({ element }: Cell): string =>
  findChildren(element, 'p')
    .map((paragraph) => extractText(buildXml(paragraph)))
    .join('\n');

/** A frame that has an `object` is a chart, and its image is only a preview. */
const listPictures = (
  cell: Cell,
  merges: Range[],
  measureRange: (area: Range) => Rectangle,
): DisplayedPicture[] =>
  findDescendants(cell.element, 'frame')
    .filter((frame) => !findChild(frame, 'object'))
    .map((frame) => {
      const area = merges.find((merge) => containsCell(merge, cell)) ?? createRange(cell);
      const corner = measureRange(createRange(cell));
      return {
        name: getAttribute(frame, 'draw:name') ?? '',
        zIndex: getNumberAttribute(frame, 'draw:z-index') ?? 0,
        imageBytes: Buffer.from(getText(findChild(frame, 'image', 'binary-data')), 'base64'),
        reference: formatRangeReference(area),
        bounds: {
          x: corner.x + getLength(frame, 'svg:x'),
          y: corner.y + getLength(frame, 'svg:y'),
          width: getLength(frame, 'svg:width'),
          height: getLength(frame, 'svg:height'),
        },
        cellBounds: measureRange(area),
      };
    });

const parseSheet = (table: XmlElement, sizesByStyle: StyleSizes): DisplayedSheet => {
  const rows = listRuns(findDescendants(table, 'table-row'), 'rows');
  // Not inside the rows, where a chart has a table of its own.
  const columnElements = findDescendants(
    { ...table, children: getChildElements(table).filter(({ name }) => name.includes('column')) },
    'table-column',
  );
  const measureRange = createRangeMeasurer(rows, listRuns(columnElements, 'columns'), sizesByStyle);
  const cells = rows.flatMap(listUsedCells);
  const merges = cells.map(getSpannedRange).filter((area) => countCells(area) > 1);
  const pictures = cells.flatMap((cell) => listPictures(cell, merges, measureRange));
  const textEntries = cells.map((cell) => [formatCellReference(cell), getCellText(cell)] as const);
  return {
    name: getAttribute(table, 'table:name') ?? '',
    printRanges: getAttribute(table, 'table:print-ranges'),
    texts: Object.fromEntries(textEntries.filter(([, text]) => text !== '')),
    pictures: sortBy(pictures, 'zIndex'),
  };
};

export const parseFlatSpreadsheet = (xml: string): DisplayedSheet[] => {
  const root = parseXml(xml);
  const sizesByStyle = readStyleSizes(root);
  const tables = findChildren(findChild(root, 'body', 'spreadsheet'), 'table');
  return tables.map((table) => parseSheet(table, sizesByStyle));
};
