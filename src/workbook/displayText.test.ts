import { buildXlsx } from '@test/buildXlsx';
import { getSheetAt, parseCell } from '@test/workbooks';

import { readWorkbook } from '@/xlsx/readWorkbook';

import type { CellValue } from './cell';
import { formatCellValue, getCellText } from './displayText';

const SETTINGS = { isDate1904: false, locale: 'en-US' };

it.each<[CellValue, string, string]>([
  [null, '0.00', ''],
  [0.1 + 0.2, 'General', '0.3'],
  [1 / 3, 'General', '0.333333333'],
  [123456789012, 'General', '1.23457E+11'],
  [1234.5, '#,##0.00', '1,234.50'],
  [0.256, '0.0%', '25.6%'],
  [-5, '"£"0;("£"0)', '(£5)'],
  [1234.5, '#,##0.00 [$€-407]', '1,234.50 €'],
  [45000.75, 'd mmm yyyy h:mm AM/PM', '15 Mar 2023 6:00 PM'],
  [1.5, '[h]:mm', '36:00'],
  [60, 'yyyy-mm-dd', '1900-02-29'],
  [-1, 'yyyy-mm-dd', '######'],
  [45000, '[$-407]mmmm', 'März'],
  [45000, '[$-411]ggge"年"m"月"d"日"', '令和5年3月15日'],
  [43585, '[$-ja-JP]gee.m.d', 'H31.4.30'],
  [45000, '[$-404]e/m/d', '112/3/15'],
  [0.625, '上午/下午h"时"', '下午3时'],
  [1.5, 'Standard', '1.5'],
  ['007', '0.00', '007'],
  ['Pump', '"Item: "@', 'Item: Pump'],
  [true, '0.00', 'TRUE'],
  [{ error: '#N/A' }, '0.00', '#N/A'],
])('displays %j in the format %s as "%s"', (value, numberFormat, expectedText) => {
  expect(formatCellValue(value, numberFormat, SETTINGS).text).toBe(expectedText);
});

it.each([
  [-1, '0;[Red]-0', '#FF0000'],
  [1, '0;[Red]-0', null],
  [1, '[Color10]0', '#008000'],
])('colors %d in the format %s with %s', (value, numberFormat, expectedColor) => {
  expect(formatCellValue(value, numberFormat, SETTINGS).color).toBe(expectedColor);
});

it('uses the separators of the locale', () => {
  expect(formatCellValue(1234.5, '#,##0.00', { ...SETTINGS, locale: 'de' }).text).toBe('1.234,50');
});

it.each([
  ['en-US', '', '1/2/1900'],
  ['de-DE', '', '02.01.1900'],
  ['en-US', '<workbookPr date1904="1"/>', '1/3/1904'],
])(
  'displays the short date of a workbook opened in %s %s',
  async (languageTag, beforeSheetsXml, expectedText) => {
    const bytes = await buildXlsx({
      beforeSheetsXml,
      stylesXml: '<cellXfs><xf numFmtId="14"/></cellXfs>',
      sheets: [{ cells: { A1: 2 } }],
    });
    const sheet = getSheetAt((await readWorkbook(bytes, { languageTag })).workbook);
    await sheet.source.load();
    expect(getCellText(sheet, parseCell('A1'))).toBe(expectedText);
  },
);
