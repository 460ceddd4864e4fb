import type { CellPosition, Range } from '@/workbook/range';
import { parseCellReference, parseRangeReference } from '@/workbook/reference';
import type { CellSource } from '@/workbook/source';
import { getCellSource, loadSheets, type Sheet, type Workbook } from '@/workbook/workbook';
import { readWorkbook } from '@/xlsx/readWorkbook';

import { buildXlsx, type SheetDefinition, type XlsxDefinition } from './buildXlsx';

export const parseCell = (reference: string): CellPosition => {
  const position = parseCellReference(reference);
  if (!position) throw new Error(`reference ${reference} is not a cell`);
  return position;
};

export const parseRange = (reference: string): Range => {
  const range = parseRangeReference(reference);
  if (!range) throw new Error(`reference ${reference} is not a range`);
  return range;
};

export const getSheetAt = (workbook: Workbook, sheetIndex = 0): Sheet => {
  const sheet = workbook.sheets[sheetIndex];
  if (!sheet) throw new Error(`sheetIndex ${sheetIndex} is not in workbook.sheets`);
  return sheet;
};

/** Reads a package and loads all of its sheets. */
export const loadWorkbook = async (bytes: Uint8Array): Promise<Workbook> => {
  const { workbook } = await readWorkbook(bytes);
  await loadSheets(workbook.sheets);
  return workbook;
};

export const buildWorkbook = async (definition?: XlsxDefinition): Promise<Workbook> =>
  loadWorkbook(await buildXlsx(definition));

export const buildSheet = async (
  sheet: SheetDefinition,
  definition?: XlsxDefinition,
): Promise<Sheet> => getSheetAt(await buildWorkbook({ ...definition, sheets: [sheet] }));

export const buildCellSource = async (
  sheet: SheetDefinition,
  definition?: XlsxDefinition,
): Promise<CellSource> => getCellSource(await buildSheet(sheet, definition));
