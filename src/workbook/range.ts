/** Zero-based row and column indexes. */
export interface CellPosition {
  row: number;
  column: number;
}

/** An inclusive rectangle of cells, with `firstRow <= lastRow` and `firstColumn <= lastColumn`. */
export interface Range {
  firstRow: number;
  firstColumn: number;
  lastRow: number;
  lastColumn: number;
}

export const createRange = (start: CellPosition, end: CellPosition = start): Range => ({
  firstRow: Math.min(start.row, end.row),
  firstColumn: Math.min(start.column, end.column),
  lastRow: Math.max(start.row, end.row),
  lastColumn: Math.max(start.column, end.column),
});

export const getFirstCell = (range: Range): CellPosition => ({
  row: range.firstRow,
  column: range.firstColumn,
});

export const countRows = (range: Range): number => range.lastRow - range.firstRow + 1;

export const countColumns = (range: Range): number => range.lastColumn - range.firstColumn + 1;

export const countCells = (range: Range): number => countRows(range) * countColumns(range);

export const containsCell = (range: Range, { row, column }: CellPosition): boolean =>
  row >= range.firstRow &&
  row <= range.lastRow &&
  column >= range.firstColumn &&
  column <= range.lastColumn;

export const containsRange = (outer: Range, inner: Range): boolean =>
  inner.firstRow >= outer.firstRow &&
  inner.lastRow <= outer.lastRow &&
  inner.firstColumn >= outer.firstColumn &&
  inner.lastColumn <= outer.lastColumn;

export const overlapsRange = (first: Range, second: Range): boolean =>
  first.firstRow <= second.lastRow &&
  second.firstRow <= first.lastRow &&
  first.firstColumn <= second.lastColumn &&
  second.firstColumn <= first.lastColumn;

export const isSameRange = (first: Range, second: Range): boolean =>
  containsRange(first, second) && containsRange(second, first);

export const getBoundingRange = (first: Range, second: Range): Range => ({
  firstRow: Math.min(first.firstRow, second.firstRow),
  firstColumn: Math.min(first.firstColumn, second.firstColumn),
  lastRow: Math.max(first.lastRow, second.lastRow),
  lastColumn: Math.max(first.lastColumn, second.lastColumn),
});

/** Orders ranges by their first cell, in row-major order. */
export const compareRanges = (first: Range, second: Range): number =>
  first.firstRow - second.firstRow || first.firstColumn - second.firstColumn;

/** Calls `visitCell` for each cell of `range`, in row-major order. */
export const forEachCell = (range: Range, visitCell: (position: CellPosition) => void): void => {
  for (let row = range.firstRow; row <= range.lastRow; row += 1) {
    for (let column = range.firstColumn; column <= range.lastColumn; column += 1) {
      visitCell({ row, column });
    }
  }
};

export const intersectRanges = (first: Range, second: Range): Range | null =>
  overlapsRange(first, second)
    ? {
        firstRow: Math.max(first.firstRow, second.firstRow),
        firstColumn: Math.max(first.firstColumn, second.firstColumn),
        lastRow: Math.min(first.lastRow, second.lastRow),
        lastColumn: Math.min(first.lastColumn, second.lastColumn),
      }
    : null;

export const shiftRange = (range: Range, rowOffset: number, columnOffset: number): Range => ({
  firstRow: range.firstRow + rowOffset,
  firstColumn: range.firstColumn + columnOffset,
  lastRow: range.lastRow + rowOffset,
  lastColumn: range.lastColumn + columnOffset,
});

export const isFirstCell = (range: Range, { row, column }: CellPosition): boolean =>
  row === range.firstRow && column === range.firstColumn;

/** The cells of `range`, in row-major order. */
export const listCells = (range: Range): CellPosition[] => {
  const positions: CellPosition[] = [];
  forEachCell(range, (position) => positions.push(position));
  return positions;
};

/** The first cell of `ranges` that satisfies `predicate`. No later cell is visited. */
export const findCell = (
  ranges: readonly Range[],
  predicate: (position: CellPosition) => boolean,
): CellPosition | undefined => {
  for (const range of ranges) {
    for (let row = range.firstRow; row <= range.lastRow; row += 1) {
      for (let column = range.firstColumn; column <= range.lastColumn; column += 1) {
        if (predicate({ row, column })) return { row, column };
      }
    }
  }
  return undefined;
};
