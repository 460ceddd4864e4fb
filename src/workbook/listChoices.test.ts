import { applyCellValue } from '@test/applyEdits';
import { buildWorkbook, getSheetAt, parseCell } from '@test/workbooks';
import escape from 'lodash/escape';

import { loadListChoices } from './listChoices';
import type { Workbook } from './workbook';

const buildForm = (afterDataXml: string): Promise<Workbook> =>
  buildWorkbook({
    sheets: [
      { cells: { A3: 'Status', E1: 'North', E2: 'South' }, afterDataXml },
      { name: 'Lists', cells: { A1: 'Header', A2: 'Pass', A3: 'Repair', A5: 'Pass' } },
    ],
    afterSheetsXml:
      '<definedNames><definedName name="Status">Lists!$A$2:$A$3</definedName></definedNames>',
  });

const buildListForm = (formula: string): Promise<Workbook> =>
  buildForm(
    `<dataValidations><dataValidation type="list" sqref="B2:B9"><formula1>${escape(formula)}</formula1></dataValidation></dataValidations>`,
  );

const loadChoices = (workbook: Workbook, reference = 'B3') =>
  loadListChoices(workbook, getSheetAt(workbook), parseCell(reference));

const loadChoiceTexts = async (workbook: Workbook) =>
  (await loadChoices(workbook)).map(({ text }) => text);

it.each([
  ['a literal list', '"Good, Worn,Missing"', ['Good', 'Worn', 'Missing']],
  ['a range', '$E$1:$E$2', ['North', 'South']],
  ['a defined name', 'Status', ['Pass', 'Repair']],
  ['a whole column, without blanks and repeats', 'Lists!$A:$A', ['Header', 'Pass', 'Repair']],
  ['the list that the neighboring cell names', 'INDIRECT(A2)', ['Pass', 'Repair']],
  ['a growing list', 'OFFSET(Lists!$A$1,1,0,COUNTA(Lists!$A:$A)-1)', ['Pass', 'Repair']],
  ['no choices from a formula that needs evaluating', 'IF(A1=1,E1:E2,Status)', []],
])('reads %s', async (_, formula, expectedTexts) => {
  expect(await loadChoiceTexts(await buildListForm(formula))).toEqual(expectedTexts);
});

it('reads a cross-sheet list from the x14 extension', async () => {
  const workbook = await buildForm(
    '<extLst><ext uri="{CCE6A557-97BC-4b89-ADB6-D9C93CAAB3DF}" xmlns:x14="http://schemas.microsoft.com/office/spreadsheetml/2009/9/main">' +
      '<x14:dataValidations xmlns:xm="http://schemas.microsoft.com/office/excel/2006/main"><x14:dataValidation type="list">' +
      '<x14:formula1><xm:f>Lists!$A$2:$A$3</xm:f></x14:formula1><xm:sqref>B3</xm:sqref></x14:dataValidation></x14:dataValidations></ext></extLst>',
  );
  expect(await loadChoiceTexts(workbook)).toEqual(['Pass', 'Repair']);
});

it('gives a literal number a numeric value, and keeps a leading zero as text', async () => {
  const choices = await loadChoices(await buildListForm('"5,007"'));
  expect(choices.map(({ value }) => value)).toEqual([5, '007']);
});

it('shows an edit of the list', async () => {
  const workbook = applyCellValue(await buildListForm('$E$1:$E$2'), 'E2', 'East');
  expect(await loadChoiceTexts(workbook)).toEqual(['North', 'East']);
});

it('has no choices outside the validated range', async () => {
  expect(await loadChoices(await buildListForm('Status'), 'C3')).toEqual([]);
});
