import memoize from 'lodash/memoize';
import once from 'lodash/once';

import type { TaskOptions } from '@/helpers/task';
import type { Cell, RowCells } from '@/workbook/cell';
import type { Range } from '@/workbook/range';
import type { CellSource } from '@/workbook/source';

import { readComments } from '../comments';
import { readControls } from '../drawing/controls';
import { type Drawing, readDrawing } from '../drawing/drawing';
import { getRefAttribute } from '../ranges';
import { readRelatedParts, type Relationship } from '../relationships';
import type { SharedParts } from '../sharedParts';
import { findChild, getAttribute } from '../xml/query';
import { parseSection, type SectionedPart } from '../xml/sectionedPart';
import type { ZipPackage } from '../zip/zipPackage';
import { listCellElements } from './cellElements';
import { parseCell } from './cells';
import {
  createFormulaResolver,
  type RangeFormula,
  scanFormulas,
  scanRangeFormulas,
} from './formulas';
import { createNumberFilter } from './numberFilter';
import { indexRows, type RowIndex } from './rowIndex';
import { getCellColumn } from './rowMarkup';
import { checkSharedStrings, findCandidateRows, scanColumn } from './rowScans';
import { resolveRowVisibility } from './rowVisibility';
import { readSheetSections } from './sections';

/** A `CellSource` with the positions and nodes that the writer patches. */
export interface XlsxCellSource extends CellSource {
  part: SectionedPart;
  rows: RowIndex;
  rangeFormulas: readonly RangeFormula[];
  drawing: Drawing | null;
}

type CellReaders = Pick<
  CellSource,
  'getRowCells' | 'listFormulas' | 'findCandidateRows' | 'createNumberFilter' | 'scanColumn'
>;

const NO_CELLS: RowCells = new Map();

const createCellReaders = (
  rows: RowIndex,
  rangeFormulas: readonly RangeFormula[],
  parts: SharedParts,
): CellReaders => {
  const resolveFormula = createFormulaResolver(rangeFormulas);
  const parseRow = (row: number): RowCells => {
    const cells = new Map<number, Cell>();
    for (const rowXml of rows.listRowXmls(row)) {
      let column = -1;
      for (const element of listCellElements(rowXml)) {
        column = getCellColumn(getAttribute(element, 'r'), column);
        cells.set(column, parseCell(element, { row, column }, parts, resolveFormula));
      }
    }
    return cells.size > 0 ? cells : NO_CELLS;
  };
  const getParsedRow = memoize(parseRow);
  return {
    getRowCells: (row) => (row < rows.rowCount ? getParsedRow(row) : NO_CELLS),
    listFormulas: once(() => scanFormulas(rows, resolveFormula)),
    findCandidateRows: (foldedQuery, options) =>
      findCandidateRows(rows, parts.sharedStrings, foldedQuery, options),
    createNumberFilter: (createMatcher) => createNumberFilter(rows, parts.styles, createMatcher),
    scanColumn: (column) => scanColumn(rows, parts.sharedStrings, column),
  };
};

const readPivotRanges = async (
  zipPackage: ZipPackage,
  relationships: readonly Relationship[],
): Promise<Range[]> => {
  const pivotTables = await readRelatedParts(zipPackage, relationships, 'pivotTable');
  return pivotTables.flatMap((table) => getRefAttribute(findChild(table, 'location')) ?? []);
};

/** `relationships` are those of the sheet `part`. */
export const readCellSource = async (
  parts: SharedParts,
  part: SectionedPart,
  relationships: readonly Relationship[],
  { signal }: TaskOptions,
): Promise<XlsxCellSource> => {
  const rows = await indexRows(part, { signal });
  await checkSharedStrings(rows, parts.sharedStrings);
  const rangeFormulas = await scanRangeFormulas(rows, signal);
  const drawing = await readDrawing(parts.zipPackage, relationships, parseSection(part, 'drawing'));
  const legacyDrawing = parseSection(part, 'legacyDrawing');
  const controls = await readControls(parts.zipPackage, relationships, legacyDrawing);
  return {
    ...(await readSheetSections(part)),
    ...createCellReaders(rows, rangeFormulas, parts),
    ...resolveRowVisibility(rows, parseSection(part, 'sheetFormatPr')),
    part,
    rows,
    rangeFormulas,
    drawing,
    rowCount: rows.rowCount,
    columnCount: rows.columnCount,
    storedRows: rows.storedRows,
    pictures: drawing?.pictures ?? [],
    shapes: [...controls, ...(drawing?.shapes ?? [])],
    comments: await readComments(parts, relationships),
    arrayRanges: rangeFormulas.filter(({ type }) => type !== 'shared').map(({ range }) => range),
    pivotRanges: await readPivotRanges(parts.zipPackage, relationships),
  };
};
