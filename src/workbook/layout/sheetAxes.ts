import range from 'lodash/range';
import sortedUniq from 'lodash/sortedUniq';

import type { AnchorMarker, Rectangle } from '../drawing';
import {
  getColumnWidth,
  getDefaultColumnWidth,
  getRowHeight,
  getStoredRowHeight,
} from '../geometry';
import { MAX_COLUMN_COUNT } from '../limits';
import { type CellPosition, createRange, type Range } from '../range';
import { convertPointsToPixels } from '../units';
import { EMPTY_OVERLAY, getCellSource, type Sheet } from '../workbook';
import {
  type Axis,
  createAxis,
  findIndex,
  getOffset,
  getSize,
  listTracks,
  resizeAxis,
  roundSize,
} from './axis';
import { createRectangle, getBottom, getRight, type Point } from './rectangle';

export interface SheetAxes {
  /** Exact for the rows passed to `measureRows`. Other automatic heights count as the default. */
  rows: Axis;
  columns: Axis;
}

export interface SheetLayout extends SheetAxes {
  sheet: Sheet;
}

/** A sheet whose default size is 0 hides its unused rows or columns, which an `Axis` cannot express. */
const FALLBACK_DEFAULT_SIZE = 20;

const createSparseAxis = (
  { count, defaultSize }: Pick<Axis, 'count' | 'defaultSize'>,
  sizedIndexes: number[],
  getIndexSize: (index: number) => number,
): Axis => {
  const indexes = sortedUniq(sizedIndexes.sort((first, second) => first - second));
  const sizes = indexes.map((index) => roundSize(getIndexSize(index)));
  return createAxis({
    count,
    defaultSize: roundSize(defaultSize) || FALLBACK_DEFAULT_SIZE,
    indexes,
    sizes,
  });
};

const createRowAxis = (sheet: Sheet): Axis => {
  const { rowProperties, defaultRowHeight, visibleRowEnd } = getCellSource(sheet);
  return createSparseAxis(
    { count: visibleRowEnd, defaultSize: convertPointsToPixels(defaultRowHeight) },
    [...rowProperties.keys(), ...sheet.overlay.rowHeights.keys()],
    (row) => getStoredRowHeight(sheet, row),
  );
};

const createColumnAxis = (sheet: Sheet): Axis => {
  const defaultSize = getDefaultColumnWidth(sheet);
  const originalSheet = { ...sheet, overlay: EMPTY_OVERLAY };
  const storedColumns = getCellSource(sheet)
    .columnSpans.filter((span) => getColumnWidth(originalSheet, span.firstColumn) !== defaultSize)
    .flatMap((span) => range(span.firstColumn, Math.min(span.lastColumn + 1, MAX_COLUMN_COUNT)));
  return createSparseAxis(
    { count: MAX_COLUMN_COUNT, defaultSize },
    [...storedColumns, ...sheet.overlay.columnWidths.keys()],
    (column) => getColumnWidth(sheet, column),
  );
};

/** Parses no row. */
export const createSheetLayout = (sheet: Sheet): SheetLayout => ({
  sheet,
  rows: createRowAxis(sheet),
  columns: createColumnAxis(sheet),
});

/** Returns `axis` itself when all of `indexes` already have their sizes. */
const correctSizes = (
  axis: Axis,
  indexes: readonly number[],
  getIndexSize: (index: number) => number,
  fixedOffset: number,
): Axis => {
  const sizesByIndex = new Map<number, number>();
  for (const index of indexes) {
    const size = roundSize(getIndexSize(index));
    if (size !== getSize(axis, index)) sizesByIndex.set(index, size);
  }
  if (sizesByIndex.size === 0) return axis;
  return resizeAxis(axis, sizesByIndex, findIndex(axis, fixedOffset));
};

const listResizedIndexes = (
  previousSizes: ReadonlyMap<number, number>,
  sizes: ReadonlyMap<number, number>,
): number[] =>
  previousSizes === sizes
    ? []
    : [...previousSizes.keys(), ...sizes.keys()].filter(
        (index) => previousSizes.get(index) !== sizes.get(index),
      );

/** Follows an edit of the sheet, without moving the cell at `fixedPoint`. */
export const updateSheetLayout = (
  layout: SheetLayout,
  sheet: Sheet,
  fixedPoint: Point,
): SheetLayout => {
  if (sheet === layout.sheet) return layout;
  const { rowHeights, columnWidths } = layout.sheet.overlay;
  const resizedRows = listResizedIndexes(rowHeights, sheet.overlay.rowHeights);
  const resizedColumns = listResizedIndexes(columnWidths, sheet.overlay.columnWidths);
  const getHeight = (row: number): number => getStoredRowHeight(sheet, row);
  const getWidth = (column: number): number => getColumnWidth(sheet, column);
  return {
    sheet,
    rows: correctSizes(layout.rows, resizedRows, getHeight, fixedPoint.y),
    columns: correctSizes(layout.columns, resizedColumns, getWidth, fixedPoint.x),
  };
};

/** Makes the row heights between the offsets `top` and `bottom` exact, without moving `fixedY`. */
export const measureRows = (
  layout: SheetLayout,
  span: { top: number; bottom: number; fixedY: number },
): SheetLayout => {
  const getHeight = (row: number): number => getRowHeight(layout.sheet, row);
  const indexes = listTracks(layout.rows, span.top, span.bottom)
    .filter(({ index, start, end }) => roundSize(getHeight(index)) !== end - start)
    .map(({ index }) => index);
  const rows = correctSizes(layout.rows, indexes, getHeight, span.fixedY);
  // A row that became shorter brings further rows into the span.
  return rows === layout.rows ? layout : measureRows({ ...layout, rows }, span);
};

const getCellCorner = ({ rows, columns }: SheetAxes, row: number, column: number): Point => ({
  x: getOffset(columns, column),
  y: getOffset(rows, row),
});

export const getRangeBounds = (axes: SheetAxes, cells: Range): Rectangle =>
  createRectangle(
    getCellCorner(axes, cells.firstRow, cells.firstColumn),
    getCellCorner(axes, cells.lastRow + 1, cells.lastColumn + 1),
  );

export const findCellAtPoint = ({ rows, columns }: SheetAxes, { x, y }: Point): CellPosition => ({
  row: findIndex(rows, y),
  column: findIndex(columns, x),
});

export const findRangeInBounds = (axes: SheetAxes, bounds: Rectangle): Range =>
  createRange(
    findCellAtPoint(axes, bounds),
    findCellAtPoint(axes, { x: getRight(bounds), y: getBottom(bounds) }),
  );

/** As in Excel, an offset cannot carry the point out of the marker's cell. */
export const getMarkerPoint = ({ rows, columns }: SheetAxes, marker: AnchorMarker): Point => ({
  x:
    getOffset(columns, marker.column) +
    Math.min(marker.columnOffset, getSize(columns, marker.column)),
  y: getOffset(rows, marker.row) + Math.min(marker.rowOffset, getSize(rows, marker.row)),
});

export const createMarker = (axes: SheetAxes, point: Point): AnchorMarker => {
  const { row, column } = findCellAtPoint(axes, point);
  const corner = getCellCorner(axes, row, column);
  return { row, column, rowOffset: point.y - corner.y, columnOffset: point.x - corner.x };
};
