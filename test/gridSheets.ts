import ExcelJS from 'exceljs';

import type { GridFrame } from '@/workbook/layout/gridMetrics';
import type { GridView } from '@/workbook/layout/hitTest';
import { type Scene, type SceneInput, updateScene } from '@/workbook/layout/scene';
import { createSheetLayout } from '@/workbook/layout/sheetAxes';
import type { Viewport } from '@/workbook/layout/viewport';
import type { Sheet } from '@/workbook/workbook';

import { getSheetAt, loadWorkbook } from './workbooks';

export type StyledCell = Partial<ExcelJS.Style & Pick<ExcelJS.Cell, 'value' | 'note'>>;

/** Builds a sheet with ExcelJS. Its cells are 64 × 20 px unless `configureSheet` resizes them. */
export const buildCellSheet = async (
  cells: Record<string, StyledCell>,
  configureSheet?: (worksheet: ExcelJS.Worksheet) => void,
): Promise<Sheet> => {
  const workbook = new ExcelJS.Workbook();
  const worksheet = workbook.addWorksheet('Sheet1');
  configureSheet?.(worksheet);
  for (const [reference, cell] of Object.entries(cells)) {
    Object.assign(worksheet.getCell(reference), cell);
  }
  return getSheetAt(await loadWorkbook(new Uint8Array(await workbook.xlsx.writeBuffer())));
};

/** With headers of 30 and 24 px, this leaves 360 × 600 px for cells. */
const PHONE_FRAME: GridFrame = { size: { width: 390, height: 624 }, coveredHeight: 0 };

export const createSceneInput = (sheet: Sheet, viewport?: Partial<Viewport>): SceneInput => ({
  layout: createSheetLayout(sheet),
  frame: PHONE_FRAME,
  viewport: { x: 0, y: 0, zoom: 1, ...viewport },
  staleCells: undefined,
  pixelRatio: 1,
  isPinching: false,
  velocity: null,
  canPrefetch: false,
  canParseRow: () => true,
  canCreateViews: () => true,
});

export const createScene = (sheet: Sheet, viewport?: Partial<Viewport>): Scene & GridView => {
  const input = createSceneInput(sheet, viewport);
  return { ...updateScene(undefined, input).scene, viewport: input.viewport };
};
