import type { AnchorMarker } from '../drawing';
import { convertPointsToPixels } from '../units';
import { getUsedRange } from '../usedRange';
import type { Sheet } from '../workbook';
import { getOffset } from './axis';
import { getHeaderSize } from './gridMetrics';
import type { GridView } from './hitTest';
import {
  createMarker,
  createSheetLayout,
  getMarkerPoint,
  measureRows,
  type SheetLayout,
} from './sheetAxes';
import { MIN_ZOOM } from './viewport';

/** The scroll position is a cell, because px offsets change as automatic row heights are measured. */
export interface SavedViewport {
  topLeft: AnchorMarker;
  zoom: number;
}

type SheetView = Pick<GridView, 'layout' | 'viewport'>;

const MIN_LEGIBLE_FONT_PIXELS = 8;
/** Keeps the last border, and a selection handle on it, on screen. */
const END_MARGIN = 8;

/** Fits the print area or the used width into `gridWidth` if the text stays legible, or else is 1. */
const getInitialZoom = ({ sheet, columns }: SheetLayout, gridWidth: number): number => {
  const usedRange = getUsedRange(sheet);
  const lastColumn = Math.min(sheet.source.printArea?.lastColumn ?? Infinity, usedRange.lastColumn);
  const contentWidth = getOffset(columns, lastColumn + 1);
  const zoom = (gridWidth - getHeaderSize(usedRange.lastRow).width - END_MARGIN) / contentWidth;
  const fontPixels = convertPointsToPixels(sheet.source.styles.getStyle(0).font.size);
  const isLegible = zoom >= MIN_ZOOM && fontPixels * zoom >= MIN_LEGIBLE_FONT_PIXELS;
  return isLegible ? Math.min(zoom, 1) : 1;
};

export const createSavedViewport = ({ layout, viewport }: SheetView): SavedViewport => ({
  topLeft: createMarker(layout, viewport),
  zoom: viewport.zoom,
});

export const createInitialView = (
  sheet: Sheet,
  gridWidth: number,
  saved?: SavedViewport,
): SheetView => {
  const estimatedLayout = createSheetLayout(sheet);
  if (!saved) {
    const zoom = getInitialZoom(estimatedLayout, gridWidth);
    return { layout: estimatedLayout, viewport: { x: 0, y: 0, zoom } };
  }
  const top = getOffset(estimatedLayout.rows, saved.topLeft.row);
  const layout = measureRows(estimatedLayout, { top, bottom: top + 1, fixedY: top });
  return { layout, viewport: { ...getMarkerPoint(layout, saved.topLeft), zoom: saved.zoom } };
};
