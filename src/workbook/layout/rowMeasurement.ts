import { getRowHeight } from '../geometry';
import type { CellSource } from '../source';
import { getCellSource, type Sheet } from '../workbook';
import { getOffset, listTracks, type Track } from './axis';
import type { FrameBudget } from './frameBudget';
import type { GridFrame } from './gridMetrics';
import { measureRows, type SheetLayout } from './sheetAxes';
import type { Viewport } from './viewport';

interface ViewState {
  layout: SheetLayout;
  frame: GridFrame;
  viewport: Viewport;
}

/** In sheet px: more than the overscan and one tile. */
const MEASURED_MARGIN = 320;
/** In sheet px: the overscan and two tiles, because the prefetched screenful is also whole tiles. */
const PREFETCH_MARGIN = 420;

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

const getViewHeight = ({ frame, viewport }: ViewState): number => frame.size.height / viewport.zoom;

/**
 * Makes the heights of the frozen rows, and of those within `margin` of the viewport, exact without
 * moving the first visible row. Returns null if rows are still unparsed when `canParseRow` refuses.
 */
const measureRowsWithin = (
  state: ViewState,
  margin: number,
  canParseRow: FrameBudget['canParseRow'],
): SheetLayout | null => {
  const { layout } = state;
  const { sheet, rows } = layout;
  const fixedY = state.viewport.y;
  const viewHeight = getViewHeight(state);
  const top = fixedY - margin;
  const bottom = fixedY + viewHeight + margin;
  if (!cacheRowHeights(sheet, listTracks(rows, top, bottom), canParseRow)) return null;

  const frozenEnd = getOffset(rows, getCellSource(sheet).view.frozenRowCount);
  const frozenSpan = { top: rows.origin, bottom: Math.min(frozenEnd, rows.origin + viewHeight) };
  return measureRows(measureRows(layout, { ...frozenSpan, fixedY }), { top, bottom, fixedY });
};

export const measureMountedRows = (
  state: ViewState,
  canParseRow: FrameBudget['canParseRow'],
): SheetLayout | null => measureRowsWithin(state, MEASURED_MARGIN, canParseRow);

export const measurePrefetchRows = (
  state: ViewState,
  canParseRow: FrameBudget['canParseRow'],
): SheetLayout | null =>
  measureRowsWithin(state, PREFETCH_MARGIN + getViewHeight(state), canParseRow);
