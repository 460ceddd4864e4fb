import {
  applyEntry,
  BRITISH_LOCALE,
  expectCommandError,
  getStyleAt,
  getValues,
} from '@test/commands';
import {
  buildArraySheet,
  buildStyledSheet,
  buildTableWorkbook,
  STYLE_INDEXES,
} from '@test/sheetParts';
import { buildSheet, getSheetAt, parseCell } from '@test/workbooks';

import { getCell } from '../sheetCells';
import type { Sheet } from '../workbook';
import { setCellText, setCellValue } from './setCellValue';
import { isEmptyEntry } from './undoEntry';

const typeText = (sheet: Sheet, reference: string, text: string): Sheet =>
  applyEntry(sheet, setCellText(sheet, parseCell(reference), text, BRITISH_LOCALE));

it('stores the parsed value', async () => {
  expect(getValues(typeText(await buildSheet({}), 'B2', '12.5'), 'B2')).toEqual([12.5]);
});

it('keeps the format', async () => {
  const sheet = await buildStyledSheet({ cells: { A1: { styleIndex: STYLE_INDEXES.boldYellow } } });
  expect(getStyleAt(typeText(sheet, 'A1', 'Done'), 'A1').fillColor).toBe('#FFFF00');
});

it('replaces a formula, also with its own result', async () => {
  const sheet = await buildSheet({ cells: { A1: { formula: '1+1', value: 2 } } });
  expect(getCell(typeText(sheet, 'A1', '2'), parseCell('A1')).content).toEqual({ value: 2 });
});

it('writes to the first cell of a merged area', async () => {
  const sheet = await buildSheet({ merges: ['A1:B1'] });
  expect(getValues(typeText(sheet, 'B1', 'Done'), 'A1:B1')).toEqual(['Done', null]);
});

it('turns wrapping on for a line break', async () => {
  expect(getStyleAt(typeText(await buildSheet({}), 'A1', 'One\nTwo'), 'A1').wrap).toBe(true);
});

it.each([
  ['a number stored as text', '12', '12'],
  ['a number with more than 15 digits', 0.30000000000000004, '0.3'],
])('changes nothing when the edit text of %s is committed', async (_, value, text) => {
  const sheet = await buildSheet({ cells: { A1: value } });
  expect(isEmptyEntry(setCellText(sheet, parseCell('A1'), text, BRITISH_LOCALE))).toBe(true);
});

it('changes nothing when the value is the same', async () => {
  const sheet = await buildSheet({ cells: { A1: 5 } });
  expect(isEmptyEntry(setCellValue(sheet, parseCell('A1'), 5))).toBe(true);
});

it('drops the overlay entry when the original value is typed back', async () => {
  const sheet = typeText(await buildSheet({ cells: { A1: 5 } }), 'A1', '6');
  expect(typeText(sheet, 'A1', '5').overlay.cells.size).toBe(0);
});

it('rejects a value of more than 32,767 characters', async () => {
  const sheet = await buildSheet({});
  expectCommandError('textTooLong', () => setCellValue(sheet, parseCell('A1'), 'x'.repeat(32_768)));
});

it('rejects a change to a table header', async () => {
  const sheet = getSheetAt(await buildTableWorkbook());
  expectCommandError('tableHeader', () => typeText(sheet, 'A1', 'Code'));
});

it('accepts a change to a table row', async () => {
  const sheet = getSheetAt(await buildTableWorkbook());
  expect(getValues(typeText(sheet, 'A2', 'T9'), 'A2')).toEqual(['T9']);
});

it.each(['B1', 'B2'])('rejects a change to %s, part of an array formula', async (reference) => {
  const sheet = await buildArraySheet();
  expectCommandError('partialArray', () => typeText(sheet, reference, '9'));
});

it('replaces an array formula of one cell', async () => {
  const rowsXml = '<row r="1"><c r="A1"><f t="array" ref="A1">SUM(B1:B2*2)</f><v>0</v></c></row>';
  expect(getValues(typeText(await buildSheet({ rowsXml }), 'A1', '9'), 'A1')).toEqual([9]);
});

it('rejects a change in a pivot table', async () => {
  const sheet = await buildSheet(
    { relationships: [{ id: 'rId1', type: 'pivotTable', target: '../pivot.xml' }] },
    {
      parts: {
        'xl/pivot.xml': '<pivotTableDefinition><location ref="A3:B6"/></pivotTableDefinition>',
      },
    },
  );
  expectCommandError('pivotTable', () => typeText(sheet, 'B4', '9'));
});
