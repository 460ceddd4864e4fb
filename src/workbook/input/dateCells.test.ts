import { buildFormattedCell } from '@test/sheetParts';
import { parseCell } from '@test/workbooks';

import { getTodayValue, isDateCell } from './dateCells';

it.each([
  ['dd/mm/yyyy', true],
  ['dd/mm/yyyy hh:mm', true],
  ['hh:mm', false],
  ['0 "days"', false],
  ['[[malformed', false],
])('isDateCell for the format %s is %s', async (numberFormat, expectedResult) => {
  expect(isDateCell(await buildFormattedCell(numberFormat), parseCell('A1'))).toBe(expectedResult);
});

it.each([
  [false, 46_394],
  [true, 44_932],
])(
  'getTodayValue drops the time of day when isDate1904 is %s',
  async (isDate1904, expectedValue) => {
    const sheet = await buildFormattedCell('dd/mm/yyyy', { isDate1904 });
    expect(getTodayValue(sheet, new Date(2027, 0, 7, 23, 59))).toBe(expectedValue);
  },
);
