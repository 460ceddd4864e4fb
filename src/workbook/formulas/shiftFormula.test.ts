import { shiftFormula } from './shiftFormula';

it.each([
  ['moves a relative reference', 'A1+B2', 'B3+C4'],
  ['keeps the absolute parts of a reference', '$A$1+$A1+A$1', '$A$1+$A3+B$1'],
  ['moves both corners of a range', 'SUM(A1:B2)', 'SUM(B3:C4)'],
  ['moves whole columns and rows', 'SUM(A:A,1:2)', 'SUM(B:B,3:4)'],
  ['keeps a sheet prefix', "'7 Jan'!A1", "'7 Jan'!B3"],
  ['keeps text that looks like a reference', '"A1"&LOG10(A1)', '"A1"&LOG10(B3)'],
  ['keeps names and table references', 'Rate*Assets[Value]', 'Rate*Assets[Value]'],
])('%s', (_, formula, expectedFormula) => {
  expect(shiftFormula(formula, 2, 1)).toBe(expectedFormula);
});

it('turns a reference that leaves the sheet into #REF!', () => {
  expect(shiftFormula('A1+A5', -2, 0)).toBe('#REF!+A3');
});
