import { createMarker } from './anchors';
import type { Anchor, AnchorMarker, PhotoProperties } from './drawing';
import { getRangeSize } from './geometry';
import { getFilterRanges } from './hiddenRows';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './limits';
import { getPhotoBounds } from './photoLayout';
import { containsRange, countCells, createRange, getFirstCell, type Range } from './range';
import type { Sheet } from './workbook';

/** The bottom-right corner is the start of the next cell, except at the end of the sheet. */
const createEndMarker = (sheet: Sheet, { lastRow, lastColumn }: Range): AnchorMarker => {
  const row = Math.min(lastRow + 1, MAX_ROW_COUNT - 1);
  const column = Math.min(lastColumn + 1, MAX_COLUMN_COUNT - 1);
  const { width, height } = getRangeSize(sheet, createRange({ row: lastRow, column: lastColumn }));
  return {
    row,
    column,
    rowOffset: row === lastRow ? height : 0,
    columnOffset: column === lastColumn ? width : 0,
  };
};

/** An anchor on the corners of `area`. */
export const createFillAnchor = (sheet: Sheet, area: Range): Anchor => ({
  kind: 'twoCell',
  from: { ...getFirstCell(area), rowOffset: 0, columnOffset: 0 },
  to: createEndMarker(sheet, area),
  editAs: 'twoCell',
});

const isSortableCell = (sheet: Sheet, area: Range): boolean =>
  countCells(area) === 1 && getFilterRanges(sheet).some((range) => containsRange(range, area));

/**
 * Anchors `photo` in the cell or merged area `area`. No program can distort a one-cell anchor, but
 * only a two-cell anchor inside its cell follows a sort and hides with a filter.
 */
export const createPhotoAnchor = (sheet: Sheet, area: Range, photo: PhotoProperties): Anchor => {
  const { sizeMode } = photo.size;
  if (sizeMode === 'fill') return createFillAnchor(sheet, area);
  const firstCell = getFirstCell(area);
  const { x, y, width, height } = getPhotoBounds(getRangeSize(sheet, area), photo);
  const from = createMarker(sheet, firstCell, { x, y });
  if (sizeMode === 'ratio' && isSortableCell(sheet, area)) {
    const to = { ...firstCell, rowOffset: y + height, columnOffset: x + width };
    return { kind: 'twoCell', from, to, editAs: 'twoCell' };
  }
  return { kind: 'oneCell', from, size: { width, height } };
};
