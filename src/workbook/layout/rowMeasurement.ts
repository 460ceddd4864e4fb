import { getRowHeight } from '../geometry';
import type { CellSource } from '../source';
import { getCellSource, type Sheet } from '../workbook';
import { getOffset, listTracks, type Track } from './axis';
import type { FrameBudget } from './frameBudget';
import type { GridFrame } from './gridMetrics';
import { measureRows, type SheetLayout } from './sheetAxes';
import type { Viewport } from './viewport';

/** In sheet px: more than the overscan and one tile. */
const MEASURED_MARGIN = 320;

const cachedRowsBySource = new WeakMap<CellSource, Set<number>>();

/**
 * The first `getRowHeight` of a row parses it, and later ones are cheap. This makes the first calls
 * that `canParseRow` allows, and returns whether none is left for `tracks`.
 */
const cacheRowHeights = (
  sheet: Sheet,
  tracks: Track[],
  canParseRow: FrameBudget['canParseRow'],
): boolean => {
  const cachedRows = cachedRowsBySource.get(getCellSource(sheet)) ?? new Set();
  cachedRowsBySource.set(getCellSource(sheet), cachedRows);
  const uncachedTracks = tracks.filter(({ index }) => !cachedRows.has(index));
  for (const [parsedRowCount, { index }] of uncachedTracks.entries()) {
    if (!canParseRow(parsedRowCount)) return false;
    getRowHeight(sheet, index);
    cachedRows.add(index);
  }
  return true;
};

/**
 * Makes the heights of the frozen and the mounted rows exact, without moving the first visible row.
 * Returns null if rows are still unparsed when `canParseRow` refuses.
 */
export const measureMountedRows = (
  { layout, frame, viewport }: { layout: SheetLayout; frame: GridFrame; viewport: Viewport },
  canParseRow: FrameBudget['canParseRow'],
): SheetLayout | null => {
  const { sheet, rows } = layout;
  const fixedY = viewport.y;
  const viewHeight = frame.size.height / viewport.zoom;
  const top = fixedY - MEASURED_MARGIN;
  const bottom = fixedY + viewHeight + MEASURED_MARGIN;
  if (!cacheRowHeights(sheet, listTracks(rows, top, bottom), canParseRow)) return null;

  const frozenEnd = getOffset(rows, getCellSource(sheet).view.frozenRowCount);
  const frozenSpan = { top: rows.origin, bottom: Math.min(frozenEnd, rows.origin + viewHeight) };
  return measureRows(measureRows(layout, { ...frozenSpan, fixedY }), { top, bottom, fixedY });
};
