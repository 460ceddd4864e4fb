import type { CellValue } from '@/workbook/cell';
import { setCellValue } from '@/workbook/commands/setCellValue';
import type { UndoEntry } from '@/workbook/history';
import { applyPatch } from '@/workbook/patch';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { getSheetAt, parseCell } from './workbooks';

export const applyCommandAt = (
  workbook: Workbook,
  sheetIndex: number,
  createEntry: (sheet: Sheet, workbook: Workbook) => UndoEntry,
): Workbook => applyPatch(workbook, createEntry(getSheetAt(workbook, sheetIndex), workbook).after);

export const applyCellValue = (
  workbook: Workbook,
  reference: string,
  value: CellValue,
  sheetIndex = 0,
): Workbook =>
  applyCommandAt(workbook, sheetIndex, (sheet) => setCellValue(sheet, parseCell(reference), value));
