import type { Anchor, AnchorMarker, Size } from './drawing';
import { getColumnWidth, getRangeSize, getRowHeight } from './geometry';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './limits';
import { type CellPosition, createRange, type Range } from './range';
import type { Sheet } from './workbook';

interface Offset {
  x: number;
  y: number;
}

const FIRST_CELL: CellPosition = { row: 0, column: 0 };

/** An object that reaches less than this many px into a cell does not occupy it. */
const EDGE_TOLERANCE = 0.5;

const locateOffset = (
  getLength: (index: number) => number,
  firstIndex: number,
  indexCount: number,
  distance: number,
): { index: number; offset: number } => {
  let index = firstIndex;
  let offset = distance;
  while (offset > 0 && index < indexCount - 1 && offset >= getLength(index)) {
    offset -= getLength(index);
    index += 1;
  }
  return { index, offset };
};

/** The marker of the point that lies `x` and `y` px from the top-left corner of `origin`. */
export const createMarker = (
  sheet: Sheet,
  origin: CellPosition,
  { x, y }: Offset,
): AnchorMarker => {
  const getHeight = (row: number): number => getRowHeight(sheet, row);
  const getWidth = (column: number): number => getColumnWidth(sheet, column);
  const vertical = locateOffset(getHeight, origin.row, MAX_ROW_COUNT, y);
  const horizontal = locateOffset(getWidth, origin.column, MAX_COLUMN_COUNT, x);
  return {
    row: vertical.index,
    column: horizontal.index,
    rowOffset: vertical.offset,
    columnOffset: horizontal.offset,
  };
};

/** The distance in px from the top-left corner of `origin` to `marker`, which is not before it. */
export const getMarkerOffset = (
  sheet: Sheet,
  origin: CellPosition,
  marker: AnchorMarker,
): Offset => {
  const { width, height } = getRangeSize(sheet, {
    firstRow: origin.row,
    firstColumn: origin.column,
    lastRow: marker.row - 1,
    lastColumn: marker.column - 1,
  });
  // Excel limits an offset to the size of its cell.
  return {
    x: width + Math.min(marker.columnOffset, getColumnWidth(sheet, marker.column)),
    y: height + Math.min(marker.rowOffset, getRowHeight(sheet, marker.row)),
  };
};

export const shiftMarker = (sheet: Sheet, marker: AnchorMarker, { x, y }: Offset): AnchorMarker => {
  const offset = getMarkerOffset(sheet, marker, marker);
  return createMarker(sheet, marker, { x: offset.x + x, y: offset.y + y });
};

/** The marker of the top-left corner. */
export const getAnchorStart = (sheet: Sheet, anchor: Anchor): AnchorMarker =>
  anchor.kind === 'absolute' ? createMarker(sheet, FIRST_CELL, anchor.bounds) : anchor.from;

export const getAnchorSize = (sheet: Sheet, anchor: Anchor): Size => {
  if (anchor.kind === 'oneCell') return anchor.size;
  if (anchor.kind === 'absolute') {
    return { width: anchor.bounds.width, height: anchor.bounds.height };
  }
  const start = getMarkerOffset(sheet, anchor.from, anchor.from);
  const end = getMarkerOffset(sheet, anchor.from, anchor.to);
  return { width: Math.max(0, end.x - start.x), height: Math.max(0, end.y - start.y) };
};

/** The cells that the anchored object covers. */
export const getAnchorRange = (sheet: Sheet, anchor: Anchor): Range => {
  const start = getAnchorStart(sheet, anchor);
  const { width, height } = getAnchorSize(sheet, anchor);
  const extent = { x: width - EDGE_TOLERANCE, y: height - EDGE_TOLERANCE };
  return createRange(start, shiftMarker(sheet, start, extent));
};
