import { applyCommandAt } from '@test/applyEdits';
import { buildTable } from '@test/buildTable';
import { buildWorkbook, getSheetAt } from '@test/workbooks';

import { copySheet, deleteSheet, renameSheet } from '../commands/sheets';
import type { Workbook } from '../workbook';
import { copyFormula, translateFormula } from './translateFormula';

const buildReport = (): Promise<Workbook> => {
  const { sheet, parts } = buildTable('A1:A3', ['Value']);
  return buildWorkbook({ sheets: [{ name: 'Site', ...sheet }, { name: 'Totals' }], parts });
};

const buildRenamedReport = async (name: string) =>
  applyCommandAt(await buildReport(), 0, (sheet, workbook) =>
    renameSheet(workbook, sheet.id, name),
  );

const buildReportWithCopy = async () =>
  applyCommandAt(await buildReport(), 0, (sheet, workbook) => copySheet(workbook, sheet.id));

describe('after Site is renamed to 8 Jan', () => {
  it.each([
    ['quotes the new name', 'SUM(Site!A1:A3)', "SUM('8 Jan'!A1:A3)"],
    ['ignores the case of the old name', 'SITE!A1', "'8 Jan'!A1"],
    ['renames the end of a sheet span', 'SUM(Site:Totals!A1)', "SUM('8 Jan:Totals'!A1)"],
    ['renames the prefix of a local name', 'Site!Rate', "'8 Jan'!Rate"],
    ['renames the prefix of a broken reference', 'Site!#REF!', "'8 Jan'!#REF!"],
    ['keeps the name inside a string', '"Site!A1"', '"Site!A1"'],
    ['keeps a reference to another workbook', "[1]Site!A1+'[1]Site'!A1", "[1]Site!A1+'[1]Site'!A1"],
  ])('%s', async (_, text, expectedText) => {
    expect(translateFormula(await buildRenamedReport('8 Jan'), null, { text })).toBe(expectedText);
  });
});

it('doubles an apostrophe in a new sheet name', async () => {
  expect(translateFormula(await buildRenamedReport("Jo's"), null, { text: 'Site!A1' })).toBe(
    "'Jo''s'!A1",
  );
});

it('points a copy at itself and leaves other sheets alone', async () => {
  const workbook = await buildReportWithCopy();
  expect(translateFormula(workbook, getSheetAt(workbook, 1), { text: 'Site!A1+Totals!A1' })).toBe(
    "'Site (2)'!A1+Totals!A1",
  );
});

it("uses a copy's own table name", async () => {
  const workbook = await buildReportWithCopy();
  const copy = { ...getSheetAt(workbook, 1), tableNames: { Assets: 'Assets2' } };
  expect(
    translateFormula({ ...workbook, sheets: [copy] }, copy, {
      text: 'SUM(Assets[Value])/ROWS(Assets)',
    }),
  ).toBe('SUM(Assets2[Value])/ROWS(Assets2)');
});

it('turns references to a deleted sheet and its table into #REF!', async () => {
  const workbook = applyCommandAt(await buildReport(), 0, (sheet, report) =>
    deleteSheet(report, sheet.id),
  );
  expect(translateFormula(workbook, null, { text: 'Site!A1+SUM(Assets[Value])' })).toBe(
    '#REF!+SUM(#REF!)',
  );
});

it('keeps a formula pasted into a copy pointing at the source sheet', async () => {
  const workbook = await buildReportWithCopy();
  const copy = getSheetAt(workbook, 1);
  const formula = copyFormula({ text: 'Site!A1' }, getSheetAt(workbook, 2), copy, 1, 0);
  expect(translateFormula(workbook, copy, formula)).toBe('Site!A2');
});

it('keeps a formula pasted out of a copy pointing at the copy', async () => {
  const workbook = await buildReportWithCopy();
  const totals = getSheetAt(workbook, 2);
  const formula = copyFormula({ text: 'Site!A1' }, getSheetAt(workbook, 1), totals, 0, 0);
  expect(translateFormula(workbook, totals, formula)).toBe("'Site (2)'!A1");
});
