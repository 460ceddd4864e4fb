import range from 'lodash/range';

import { countColumns, countRows, overlapsRange, type Range } from '../range';

export type LabelSide = 'inside' | 'left' | 'under' | 'above' | 'right';

/** A position relative to the first cell of a target range. */
export interface LabelOffset {
  side: LabelSide;
  rowOffset: number;
  columnOffset: number;
  /** The number of rows or columns from the range's edge: 1 for an adjacent cell. */
  distance: number;
}

const MAX_ROW_DISTANCE = 3;
/** Forms drawn on narrow columns put a label many columns away. */
const MAX_COLUMN_DISTANCE = 24;
const MAX_SCANNED_SPAN = 32;

/** The row or column of cells at `distance` from one side of `area`. */
const getStrip = (area: Range, side: LabelSide, distance: number): Range => {
  if (side === 'left' || side === 'right') {
    const column = side === 'left' ? area.firstColumn - distance : area.lastColumn + distance;
    return { ...area, firstColumn: column, lastColumn: column };
  }
  const row = side === 'above' ? area.firstRow - distance : area.lastRow + distance;
  return { ...area, firstRow: row, lastRow: row };
};

const listSideOffsets = (area: Range, side: LabelSide, peers: Range[]): LabelOffset[] => {
  if (side === 'inside') return [{ side, distance: 0, rowOffset: 0, columnOffset: 0 }];
  const maxDistance = side === 'left' || side === 'right' ? MAX_COLUMN_DISTANCE : MAX_ROW_DISTANCE;
  const offsets: LabelOffset[] = [];
  for (let distance = 1; distance <= maxDistance; distance += 1) {
    const strip = getStrip(area, side, distance);
    if (strip.firstRow < 0 || strip.firstColumn < 0) break;
    // Text beyond the next target belongs to that target.
    if (peers.some((peer) => overlapsRange(peer, strip))) break;
    for (const row of range(Math.min(countRows(strip), MAX_SCANNED_SPAN))) {
      for (const column of range(Math.min(countColumns(strip), MAX_SCANNED_SPAN))) {
        const rowOffset = strip.firstRow + row - area.firstRow;
        const columnOffset = strip.firstColumn + column - area.firstColumn;
        offsets.push({ side, distance, rowOffset, columnOffset });
      }
    }
  }
  return offsets;
};

/** The positions on the given `sides` of `area` where its label may be. */
export const listLabelOffsets = (area: Range, sides: LabelSide[], peers: Range[]): LabelOffset[] =>
  sides.flatMap((side) => listSideOffsets(area, side, peers));
