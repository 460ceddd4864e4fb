import type { Rectangle } from '../drawing';
import { findOverlappingMerges } from '../merges';
import { containsCell, createRange, type Range } from '../range';
import { listTracks, type Track } from './axis';
import { getBottom, getRight, inflateRectangle } from './rectangle';
import { findRangeInBounds, type SheetLayout } from './sheetAxes';
import { listTextColumns } from './textOverflow';

/** The cells that can draw into a tile. */
export interface TileCells {
  range: Range;
  rows: Track[];
  columns: Track[];
  merges: Range[];
}

/** How far in sheet px the thickest border reaches out of its cell, at the lowest zoom. */
const BORDER_EXTENT = 5;

export const findTileCells = (layout: SheetLayout, tileBounds: Rectangle): TileCells => {
  const bounds = inflateRectangle(tileBounds, BORDER_EXTENT);
  const range = findRangeInBounds(layout, bounds);
  return {
    range,
    rows: listTracks(layout.rows, bounds.y, getBottom(bounds)),
    columns: listTracks(layout.columns, bounds.x, getRight(bounds)),
    merges: findOverlappingMerges(layout.sheet, range),
  };
};

/** The merged areas of `cells`, and the unmerged cells whose content can reach into them. */
export const listContentAreas = ({ sheet }: SheetLayout, cells: TileCells): Range[] => {
  const rowMerges = findOverlappingMerges(sheet, {
    ...cells.range,
    firstColumn: 0,
    lastColumn: Infinity,
  });
  const positions = cells.rows.flatMap(({ index: row }) =>
    listTextColumns(sheet, row, cells.range).map((column) => ({ row, column })),
  );
  return positions
    .filter((position) => !rowMerges.some((merge) => containsCell(merge, position)))
    .map((position) => createRange(position))
    .concat(cells.merges);
};
