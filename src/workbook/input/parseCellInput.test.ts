import {
  BRITISH_LOCALE,
  captureCommandError,
  expectCommandError,
  GERMAN_LOCALE,
} from '@test/commands';
import { buildFormattedCell } from '@test/sheetParts';
import { parseCell } from '@test/workbooks';

import { parseCellInput } from './parseCellInput';

const AMERICAN_LOCALE = { ...BRITISH_LOCALE, languageTag: 'en-US' };
const JAPANESE_LOCALE = { ...BRITISH_LOCALE, languageTag: 'ja-JP' };
const FRENCH_LOCALE = { languageTag: 'fr-FR', decimalSeparator: ',', groupSeparator: '\u202f' };
const SWISS_LOCALE = { languageTag: 'de-CH', decimalSeparator: '.', groupSeparator: '\u2019' };
const EGYPTIAN_LOCALE = { languageTag: 'ar-EG', decimalSeparator: '٫', groupSeparator: '٬' };
const NOW = new Date(2027, 5, 15);
/** 7 January 2027. */
const DATE_SERIAL = 46_394;

const createParser = async (numberFormat: string, locale = BRITISH_LOCALE, isDate1904 = false) => {
  const sheet = await buildFormattedCell(numberFormat, { isDate1904 });
  return (text: string) => parseCellInput(sheet, parseCell('A1'), text, locale, NOW);
};

describe('in a General cell', () => {
  it.each([
    ['12', 12],
    ['0', 0],
    ['-0', 0],
    ['-12.5', -12.5],
    ['0.25', 0.25],
    ['.5', 0.5],
    ['1,234.5', 1234.5],
    ['1,23,456', 123_456],
    ['12 ', 12],
    ['\u22123', -3],
    ['１２．５', 12.5],
    ['123456789012345', 123_456_789_012_345],
  ])('reads %j as the number %d', async (text, expectedValue) => {
    const parseInput = await createParser('General');
    expect(parseInput(text)).toBe(expectedValue);
  });

  it.each([
    '007',
    '00.5',
    '12E3',
    '1-2',
    '1/2',
    '=1+1',
    '+447700900123',
    '1234567890123456',
    '12,5',
    '1.2.3',
    '1.',
    '-',
    '1_000',
    '5²',
    '12%',
    '£5',
    '14:30',
    'TRUE',
    "'12",
    ' ',
    '  a &<>" 😀\u0001_x000D_\r\n',
  ])('keeps %j as text', async (text) => {
    const parseInput = await createParser('General');
    expect(parseInput(text)).toBe(text);
  });

  it.each([
    ['12,5', 12.5, GERMAN_LOCALE],
    ['1.234,5', 1234.5, GERMAN_LOCALE],
    ['12.5', '12.5', GERMAN_LOCALE],
    ['1 234,5', 1234.5, FRENCH_LOCALE],
    ["1'234.5", 1234.5, SWISS_LOCALE],
    ['١٢٫٥', 12.5, EGYPTIAN_LOCALE],
  ])('reads %j as %j with the separators of %j', async (text, expectedValue, locale) => {
    const parseInput = await createParser('General', locale);
    expect(parseInput(text)).toBe(expectedValue);
  });

  it('reads no text as an empty cell', async () => {
    const parseInput = await createParser('General');
    expect(parseInput('')).toBeNull();
  });

  it('accepts 32,767 characters', async () => {
    const parseInput = await createParser('General');
    expect(parseInput('x'.repeat(32_767))).toHaveLength(32_767);
  });

  it('rejects 32,768 characters', async () => {
    const parseInput = await createParser('General');
    expectCommandError('textTooLong', () => parseInput('x'.repeat(32_768)));
  });
});

it('keeps a number as text in a Text cell', async () => {
  const parseInput = await createParser('@');
  expect(parseInput('12')).toBe('12');
});

it.each([
  ['12%', 0.12],
  ['12', 0.12],
  ['1.1 %', 0.011],
  ['%5', 0.05],
  ['-7%', -0.07],
  ['n/a', 'n/a'],
])('reads %j as %j in a percentage cell', async (text, expectedValue) => {
  const parseInput = await createParser('0.0%');
  expect(parseInput(text)).toBe(expectedValue);
});

it.each([
  ['£1,200.50', 1200.5, '"£"#,##0.00'],
  ['-£5', -5, '"£"#,##0.00;\\-"£"#,##0.00'],
  ['£-5', -5, '£0'],
  ['5 €', 5, '#,##0.00\\ [$€-407]'],
  ['$5', 5, '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\);_("$"* "-"??_);_(@_)'],
  ['2.5kg', 2.5, '0.0 "kg"'],
  ['$5', '$5', '"£"#,##0.00'],
  ['£', '£', '"£"#,##0.00'],
])('reads %j as %j in a cell of the format %s', async (text, expectedValue, numberFormat) => {
  const parseInput = await createParser(numberFormat);
  expect(parseInput(text)).toBe(expectedValue);
});

describe('in a date cell', () => {
  it.each([
    ['07/01/2027', BRITISH_LOCALE],
    ['7-1-27 ', BRITISH_LOCALE],
    ['7/1', BRITISH_LOCALE],
    ['2027-01-07', BRITISH_LOCALE],
    ['7 jan', BRITISH_LOCALE],
    ['7th of January 2027', BRITISH_LOCALE],
    ['1/7/2027', AMERICAN_LOCALE],
    ['Jan 7, 2027', AMERICAN_LOCALE],
    ['7.1.', GERMAN_LOCALE],
    ['7. Januar 2027', GERMAN_LOCALE],
    ['7 janv. 2027', FRENCH_LOCALE],
    ['27/1/7', JAPANESE_LOCALE],
    ['２０２７年１月７日', JAPANESE_LOCALE],
    ['٧/١/٢٠٢٧', EGYPTIAN_LOCALE],
  ])('reads %j in %j as 7 January 2027', async (text, locale) => {
    const parseInput = await createParser('d mmm yyyy', locale);
    expect(parseInput(text)).toBe(DATE_SERIAL);
  });

  it.each(['1/2027', '2027-01', 'Jan 2027'])('reads %j as the first of the month', async (text) => {
    const parseInput = await createParser('mmm-yy');
    expect(parseInput(text)).toBe(46_388);
  });

  it('reads the year 99 as 1999', async () => {
    const parseInput = await createParser('dd/mm/yy');
    expect(parseInput('31/12/99')).toBe(36_525);
  });

  it.each(['7/1/2027 18:00', '2027-01-07T18:00', '7 Jan 6pm'])(
    'keeps the time of %j',
    async (text) => {
      const parseInput = await createParser('dd/mm/yyyy hh:mm');
      expect(parseInput(text)).toBe(46_394.75);
    },
  );

  it('uses the 1904 date system of the workbook', async () => {
    const parseInput = await createParser('dd/mm/yyyy', BRITISH_LOCALE, true);
    expect(parseInput('7/1/2027')).toBe(44_932);
  });

  it('rejects a date before 1904 in that system', async () => {
    const parseInput = await createParser('dd/mm/yyyy', BRITISH_LOCALE, true);
    expectCommandError('invalidDate', () => parseInput('31/12/1903'));
  });

  it.each([
    ['28/2/1900', 59],
    ['1/3/1900', 61],
  ])("counts Excel's 29 February 1900 for %j", async (text, expectedValue) => {
    const parseInput = await createParser('dd/mm/yyyy');
    expect(parseInput(text)).toBe(expectedValue);
  });

  it.each([
    'soon',
    '46394',
    '29/2/2027',
    '1/13/2027',
    '7/1/202',
    '7/1/1899',
    '7/1/2027 25:00',
    '7 Ju 2027',
    '14:30',
  ])('rejects %j', async (text) => {
    const parseInput = await createParser('dd/mm/yyyy');
    expectCommandError('invalidDate', () => parseInput(text));
  });

  it.each([
    ['31/12/2027', 'dd/mm/yyyy', BRITISH_LOCALE],
    ['12/31/2027', 'dd/mm/yyyy', AMERICAN_LOCALE],
    ['31.12.2027 14:30', 'dd/mm/yyyy hh:mm', GERMAN_LOCALE],
    ['2027/12/31', 'dd/mm/yyyy', JAPANESE_LOCALE],
  ])('gives the example %j with an error', async (expectedExample, numberFormat, locale) => {
    const parseInput = await createParser(numberFormat, locale);
    expect(captureCommandError(() => parseInput('soon')).example).toBe(expectedExample);
  });
});

describe('in a time cell', () => {
  it.each([
    ['13:30', 0.5625],
    ['13.30', 0.5625],
    ['13h30', 0.5625],
    ['1330', 0.5625],
    ['1:30 PM', 0.5625],
    ['600', 0.25],
    ['6', 0.25],
    ['12 am', 0],
    ['12pm', 0.5],
    ['00:22:30', 0.015625],
  ])('reads %j as %d days', async (text, expectedValue) => {
    const parseInput = await createParser('hh:mm');
    expect(parseInput(text)).toBe(expectedValue);
  });

  it.each(['noon', '24:01', '12:60', '13:00 pm', '7.5'])('rejects %j', async (text) => {
    const parseInput = await createParser('hh:mm');
    expectCommandError('invalidTime', () => parseInput(text));
  });

  it('accepts more than 24 hours as elapsed time', async () => {
    const parseInput = await createParser('[h]:mm');
    expect(parseInput('36:00')).toBe(1.5);
  });

  it('rejects 7.50 as elapsed time, where it may mean seven and a half hours', async () => {
    const parseInput = await createParser('[h]:mm');
    expectCommandError('invalidTime', () => parseInput('7.50'));
  });

  it('reads minutes and seconds in a format without hours', async () => {
    const parseInput = await createParser('mm:ss');
    expect(parseInput('22:30')).toBe(0.015625);
  });
});
