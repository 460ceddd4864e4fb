import type { Sheet } from '@/workbook/workbook';

import { readFixture, readSampleReport } from './fixtures';
import { getSheetAt, loadWorkbook } from './workbooks';

export const loadFixtureSheet = async (fileName: string): Promise<Sheet> =>
  getSheetAt(await loadWorkbook(readFixture(fileName)));

export const loadSampleSheet = async (sheetIndex = 0): Promise<Sheet> =>
  getSheetAt(await loadWorkbook(readSampleReport()), sheetIndex);

const buildTextCell = (reference: string, text: string): string =>
  `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;

/** Four large unmerged cells, A2, C2, A4 and C4, each with a caption under it. */
export const LARGE_CELL_FORM = {
  beforeDataXml:
    '<cols><col min="1" max="1" width="40"/><col min="2" max="2" width="2"/><col min="3" max="3" width="40"/></cols>',
  rowsXml:
    `<row r="1">${buildTextCell('A1', '工事写真帳')}</row><row r="2" ht="150" customHeight="1"/>` +
    `<row r="3">${buildTextCell('A3', '着工前')}${buildTextCell('C3', '施工中')}</row><row r="4" ht="150" customHeight="1"/>` +
    `<row r="5">${buildTextCell('A5', '完成')}${buildTextCell('C5', '全景')}</row>`,
};
