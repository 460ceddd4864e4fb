import type { Rectangle } from '../drawing';
import { containsCell, createRange, getFirstCell, type Range } from '../range';
import type { Border, ResolvedStyle } from '../style';
import { getCellSource } from '../workbook';
import type { Track } from './axis';
import { resolveSharedBorder } from './borderStrokes';
import type { PathBuilder } from './pathBuilder';
import { createRectangle, getBottom, getRight, type Point } from './rectangle';
import { getRangeBounds, type SheetLayout } from './sheetAxes';
import { getDisplayStyle } from './tableStyle';
import type { TileCells } from './tileCells';
import type { PositionedText } from './tileTexts';

interface StyledCell {
  row: Track;
  column: Track;
  merge: Range | undefined;
  /** Each cell of a merged area has its own edges, and the fill and diagonals of the first cell. */
  borders: ResolvedStyle['borders'];
  areaStyle: ResolvedStyle;
}

interface Edge {
  start: Point;
  end: Point;
  border: Border | null;
  /** The cells on its two sides. One is missing at the boundary of the tile. */
  before: StyledCell | undefined;
  after: StyledCell | undefined;
}

const listStyledCells = ({ sheet }: SheetLayout, cells: TileCells): StyledCell[][] =>
  cells.rows.map((row) =>
    cells.columns.map((column) => {
      const position = { row: row.index, column: column.index };
      const merge = cells.merges.find((range) => containsCell(range, position));
      const style = getDisplayStyle(sheet, position);
      const areaStyle = merge ? getDisplayStyle(sheet, getFirstCell(merge)) : style;
      return { row, column, merge, borders: style.borders, areaStyle };
    }),
  );

const createHorizontalEdge = (
  column: Track,
  y: number,
  before?: StyledCell,
  after?: StyledCell,
): Edge => ({
  start: { x: column.start, y },
  end: { x: column.end, y },
  border: resolveSharedBorder(before?.borders.bottom ?? null, after?.borders.top ?? null),
  before,
  after,
});

const createVerticalEdge = (
  row: Track,
  x: number,
  before?: StyledCell,
  after?: StyledCell,
): Edge => ({
  start: { x, y: row.start },
  end: { x, y: row.end },
  border: resolveSharedBorder(before?.borders.right ?? null, after?.borders.left ?? null),
  before,
  after,
});

const listEdges = (styledCells: StyledCell[][]): Edge[] => {
  const edges: Edge[] = [];
  styledCells.forEach((rowCells, rowIndex) =>
    rowCells.forEach((cell, columnIndex) => {
      const { row, column } = cell;
      if (rowIndex === 0) edges.push(createHorizontalEdge(column, row.start, undefined, cell));
      if (columnIndex === 0) edges.push(createVerticalEdge(row, column.start, undefined, cell));
      const cellBelow = styledCells[rowIndex + 1]?.[columnIndex];
      edges.push(createHorizontalEdge(column, row.end, cell, cellBelow));
      edges.push(createVerticalEdge(row, column.end, cell, rowCells[columnIndex + 1]));
    }),
  );
  return edges.filter(({ before, after }) => !before?.merge || before.merge !== after?.merge);
};

const isCrossedByText = ({ start, end, before }: Edge, texts: readonly PositionedText[]): boolean =>
  start.x === end.x &&
  texts.some(
    ({ position, bounds, rotation }) =>
      position.row === before?.row.index &&
      rotation === 0 &&
      bounds.x < start.x &&
      getRight(bounds) > start.x + 1,
  );

/** A fill, or text that overflows across the edge, hides its grid line. */
const hasGridLine = (edge: Edge, texts: readonly PositionedText[]): boolean =>
  !edge.before?.areaStyle.fillColor &&
  !edge.after?.areaStyle.fillColor &&
  !isCrossedByText(edge, texts);

const addDiagonals = (builder: PathBuilder, bounds: Rectangle, style: ResolvedStyle): void => {
  const { diagonalUp, diagonalDown } = style.borders;
  const right = getRight(bounds);
  const bottom = getBottom(bounds);
  if (diagonalDown) builder.addBorder(bounds, { x: right, y: bottom }, diagonalDown);
  if (diagonalUp)
    builder.addBorder({ x: bounds.x, y: bottom }, { x: right, y: bounds.y }, diagonalUp);
};

const addCell = (builder: PathBuilder, { row, column, merge, areaStyle }: StyledCell): void => {
  const bounds = createRectangle({ x: column.start, y: row.start }, { x: column.end, y: row.end });
  if (areaStyle.fillColor) builder.addFill(bounds, areaStyle.fillColor);
  if (!merge) addDiagonals(builder, bounds, areaStyle);
};

const addCommentMarkers = (builder: PathBuilder, layout: SheetLayout, cells: TileCells): void => {
  for (const comment of getCellSource(layout.sheet).comments) {
    const merge = cells.merges.find((range) => containsCell(range, comment));
    if (!merge && !containsCell(cells.range, comment)) continue;
    const bounds = getRangeBounds(layout, merge ?? createRange(comment));
    const isVisible = bounds.width > 0 && bounds.height > 0;
    if (isVisible) builder.addCommentMarker({ x: getRight(bounds), y: bounds.y });
  }
};

/** Adds the fills, grid lines, borders and comment markers of `cells` to `builder`. */
export const addTilePaths = (
  builder: PathBuilder,
  layout: SheetLayout,
  cells: TileCells,
  texts: readonly PositionedText[],
): void => {
  const { showGridLines } = getCellSource(layout.sheet).view;
  const styledCells = listStyledCells(layout, cells);
  for (const cell of styledCells.flat()) addCell(builder, cell);
  for (const edge of listEdges(styledCells)) {
    if (edge.border) builder.addBorder(edge.start, edge.end, edge.border);
    else if (showGridLines && hasGridLine(edge, texts)) builder.addGridLine(edge.start, edge.end);
  }
  for (const merge of cells.merges) {
    const style = getDisplayStyle(layout.sheet, getFirstCell(merge));
    addDiagonals(builder, getRangeBounds(layout, merge), style);
  }
  addCommentMarkers(builder, layout, cells);
};
