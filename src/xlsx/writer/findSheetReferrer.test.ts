import {
  buildChartParts,
  buildPivotWorkbook,
  buildReportWorkbook,
  CHART_SHEET,
} from '@test/linkedWorkbooks';
import { copySheetAt } from '@test/workbookEdits';
import { buildWorkbook, getSheetAt } from '@test/workbooks';

import type { Workbook } from '@/workbook/workbook';

import { findSheetReferrer } from './findSheetReferrer';

const findReferrerAt = (workbook: Workbook, sheetIndex: number): Promise<string | null> =>
  findSheetReferrer(workbook, getSheetAt(workbook, sheetIndex).id);

it.each([
  ['formula', { cells: { A1: { formula: 'Data!A1' } } }],
  [
    'conditional format',
    { afterDataXml: '<conditionalFormatting><formula>Data!A1</formula></conditionalFormatting>' },
  ],
  [
    'validation',
    { afterDataXml: '<dataValidations><formula2>Data!A1</formula2></dataValidations>' },
  ],
  ['chart', CHART_SHEET],
])('finds a sheet that refers to it in a %s', async (_, sheet) => {
  const workbook = await buildWorkbook({
    sheets: [{ name: 'Data' }, { ...sheet, name: 'Summary' }],
    parts: buildChartParts('<c:f>Data!$A$1</c:f>'),
  });
  expect(await findReferrerAt(workbook, 0)).toBe('Summary');
});

it('finds a sheet whose pivot table reads it', async () => {
  expect(await findReferrerAt(await buildPivotWorkbook(), 0)).toBe('Pivot');
});

it('finds a sheet whose slicer filters its pivot table', async () => {
  expect(await findReferrerAt(await buildPivotWorkbook('Filters'), 1)).toBe('Filters');
});

it('does not count a copy, which refers to itself', async () => {
  expect(await findReferrerAt(copySheetAt(await buildReportWorkbook(), 0), 0)).toBeNull();
});
