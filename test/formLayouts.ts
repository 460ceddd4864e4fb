import type { Sheet } from '@/workbook/workbook';

import type { Layout } from './buildLayout';
import { readFixture, readSampleReport } from './fixtures';
import { getSheetAt, loadWorkbook } from './workbooks';

export const loadFixtureSheet = async (fileName: string): Promise<Sheet> =>
  getSheetAt(await loadWorkbook(readFixture(fileName)));

export const loadSampleSheet = async (sheetIndex = 0): Promise<Sheet> =>
  getSheetAt(await loadWorkbook(readSampleReport()), sheetIndex);

/** Four large unmerged cells, A2, C2, A4 and C4, each with a caption under it. */
export const LARGE_CELL_FORM: Layout = {
  cells: { A1: '工事写真帳', A3: ['着工前', '', '施工中'], A5: ['完成', '', '全景'] },
  rowHeights: { 2: 150, 4: 150 },
  columnWidths: [40, 2, 40],
};

/** Four large unmerged cells, A1:B2, with no caption or gap between them. */
export const NUMBERED_CELL_FORM: Layout = {
  cells: { A1: ['写真①', '写真②'], A2: ['写真③', '写真④'] },
  rowHeights: { 1: 150, 2: 150 },
  columnWidths: [40, 40],
};

/** Two records, each with a photo cell in column B and one in column C. */
export const BEFORE_AFTER_LIST: Layout = {
  cells: { A1: ['Room', 'Before', 'After'], A2: 'Kitchen', A3: 'Hall' },
  bordered: 'A1:C3',
  bold: 'A1:C1',
  rowHeights: { 2: 90, 3: 90 },
  columnWidths: [16, 24, 24],
};
