import { BRITISH_LOCALE, GERMAN_LOCALE } from '@test/commands';
import { buildFormattedCell } from '@test/sheetParts';
import { buildSheet, parseCell } from '@test/workbooks';

import { getEditText } from './editText';
import { parseCellInput } from './parseCellInput';

const A1 = parseCell('A1');

describe.each([
  ['#,##0.0', 1234.567, '1234,567'],
  ['General', 0.0000001, '0,0000001'],
  ['0%', 0.07, '7%'],
  ['d mmm yy', 46_394, '07.01.2027'],
  ['d mmm yy', 46_394.75, '07.01.2027 18:00'],
  ['h:mm AM/PM', 0.015625, '00:22:30'],
  ['[h]:mm', 1.5, '36:00'],
  ['mm:ss', 0.015625, '22:30'],
  ['[s].00', 0.0625, '90:00'],
])('in the format %s, the value %d', (numberFormat, value, text) => {
  it(`is edited as ${text}`, async () => {
    const sheet = await buildFormattedCell(numberFormat, { value });
    expect(getEditText(sheet, A1, GERMAN_LOCALE)).toBe(text);
  });

  it('is what its edit text parses as', async () => {
    const sheet = await buildFormattedCell(numberFormat);
    expect(parseCellInput(sheet, A1, text, GERMAN_LOCALE)).toBe(value);
  });
});

it('shows a date of the 1904 system', async () => {
  const sheet = await buildFormattedCell('d mmm yy', { value: 44_932, isDate1904: true });
  expect(getEditText(sheet, A1, BRITISH_LOCALE)).toBe('07/01/2027');
});

it('shows a number that is no date as a number in a date cell', async () => {
  const sheet = await buildFormattedCell('d mmm yy', { value: -3 });
  expect(getEditText(sheet, A1, BRITISH_LOCALE)).toBe('-3');
});

it.each([
  ['', '<c r="A1"/>'],
  ['TRUE', '<c r="A1" t="b"><v>1</v></c>'],
  ['#N/A', '<c r="A1" t="e"><v>#N/A</v></c>'],
  ['=B1+1', '<c r="A1"><f>B1+1</f><v>1</v></c>'],
])('returns %j for %s', async (expectedText, cellXml) => {
  const sheet = await buildSheet({ rowsXml: `<row r="1">${cellXml}</row>` });
  expect(getEditText(sheet, A1, BRITISH_LOCALE)).toBe(expectedText);
});
