import type { UndoEntry } from '../history';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';
import { getCellArea } from '../merges';
import { type CellPosition, forEachCell, intersectRanges, type Range, shiftRange } from '../range';
import type { Border, BorderSide, CellStyle } from '../style';
import type { Sheet } from '../workbook';
import { applyStyleToCell } from './applyStyle';
import { updateRanges } from './cellEntries';
import { assertCellCount } from './commandLimits';
import { createUndoEntry } from './undoEntry';

export type BorderPosition = BorderSide | 'outer' | 'inner' | 'all' | 'none';

export type BorderThickness = 'thin' | 'thick';

/** One side of every cell of `range`. */
interface Edge {
  range: Range;
  side: BorderSide;
}

const BORDER_COLOR = '#000000';

const SHEET_RANGE: Range = {
  firstRow: 0,
  firstColumn: 0,
  lastRow: MAX_ROW_COUNT - 1,
  lastColumn: MAX_COLUMN_COUNT - 1,
};

const NEIGHBORS = {
  top: { rowOffset: -1, columnOffset: 0, side: 'bottom' },
  bottom: { rowOffset: 1, columnOffset: 0, side: 'top' },
  left: { rowOffset: 0, columnOffset: -1, side: 'right' },
  right: { rowOffset: 0, columnOffset: 1, side: 'left' },
} as const;

const listOuterEdges = (range: Range): Edge[] => [
  { side: 'top', range: { ...range, lastRow: range.firstRow } },
  { side: 'bottom', range: { ...range, firstRow: range.lastRow } },
  { side: 'left', range: { ...range, lastColumn: range.firstColumn } },
  { side: 'right', range: { ...range, firstColumn: range.lastColumn } },
];

const listInnerEdges = (range: Range): Edge[] => {
  const { firstRow, firstColumn, lastRow, lastColumn } = range;
  const edges: Edge[] = [];
  if (firstRow < lastRow) edges.push({ side: 'top', range: { ...range, firstRow: firstRow + 1 } });
  if (firstColumn < lastColumn) {
    edges.push({ side: 'left', range: { ...range, firstColumn: firstColumn + 1 } });
  }
  return edges;
};

const listEdges = (range: Range, position: BorderPosition): Edge[] => {
  if (position === 'inner') return listInnerEdges(range);
  const outerEdges = listOuterEdges(range);
  if (position === 'all' || position === 'none') return [...outerEdges, ...listInnerEdges(range)];
  return position === 'outer' ? outerEdges : outerEdges.filter(({ side }) => side === position);
};

/** `edge`, and the same line as a side of the cells across it. */
const addNeighborEdge = (edge: Edge): Edge[] => {
  const { rowOffset, columnOffset, side } = NEIGHBORS[edge.side];
  const range = intersectRanges(shiftRange(edge.range, rowOffset, columnOffset), SHEET_RANGE);
  return range ? [edge, { range, side }] : [edge];
};

const isInsideMerge = (sheet: Sheet, position: CellPosition, side: BorderSide): boolean => {
  const area = getCellArea(sheet, position);
  if (side === 'top') return position.row > area.firstRow;
  if (side === 'bottom') return position.row < area.lastRow;
  return side === 'left' ? position.column > area.firstColumn : position.column < area.lastColumn;
};

const getCellKey = ({ row, column }: CellPosition): number => row * MAX_COLUMN_COUNT + column;

const groupBordersByCell = (
  sheet: Sheet,
  edges: Edge[],
  border: Border | null,
): Map<number, CellStyle['borders']> => {
  const bordersByCell = new Map<number, CellStyle['borders']>();
  for (const { range, side } of edges) {
    forEachCell(range, (position) => {
      if (border && isInsideMerge(sheet, position, side)) return;
      const key = getCellKey(position);
      const borders = bordersByCell.get(key) ?? {};
      borders[side] = border;
      bordersByCell.set(key, borders);
    });
  }
  return bordersByCell;
};

/** Draws or removes borders in each of `ranges`. A shared edge is written to both of its cells. */
export const applyBorders = (
  sheet: Sheet,
  ranges: readonly Range[],
  position: BorderPosition,
  thickness: BorderThickness,
): UndoEntry => {
  const edges = ranges.flatMap((range) => listEdges(range, position)).flatMap(addNeighborEdge);
  const edgeRanges = edges.map((edge) => edge.range);
  assertCellCount(edgeRanges);
  const border = position === 'none' ? null : { style: thickness, color: BORDER_COLOR };
  const bordersByCell = groupBordersByCell(sheet, edges, border);
  const cells = updateRanges(sheet, edgeRanges, (cell, cellPosition) => {
    const borders = bordersByCell.get(getCellKey(cellPosition));
    return applyStyleToCell(sheet.source.styles, cell, { borders });
  });
  return createUndoEntry('Border', sheet, ranges, { cells });
};
