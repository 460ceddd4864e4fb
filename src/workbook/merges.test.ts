import { parseRanges } from '@test/commands';
import { buildSheet, parseCell, parseRange } from '@test/workbooks';

import {
  expandToMerges,
  findOverlappingMerges,
  getCellArea,
  isCoveredCell,
  isSingleArea,
} from './merges';

it.each([
  ['C90', 'B2:C100'],
  ['D2', 'D2'],
])('getCellArea of %s is %s', async (reference, expectedReference) => {
  const sheet = await buildSheet({ merges: ['B2:C100'] });
  expect(getCellArea(sheet, parseCell(reference))).toEqual(parseRange(expectedReference));
});

it('finds a tall merged area once', async () => {
  const sheet = await buildSheet({ merges: ['B2:C100', 'E70:E71', 'H1:H2'] });
  expect(findOverlappingMerges(sheet, parseRange('A40:F200'))).toEqual(
    parseRanges('B2:C100 E70:E71'),
  );
});

it('expands a range through a chain of merged areas', async () => {
  const sheet = await buildSheet({ merges: ['B1:B2', 'A2:A3'] });
  expect(expandToMerges(sheet, parseRange('A1:B1'))).toEqual(parseRange('A1:B3'));
});

it.each([
  ['B2', false],
  ['C2', true],
  ['D2', false],
])('isCoveredCell of %s is %s', async (reference, expectedResult) => {
  expect(isCoveredCell(await buildSheet({ merges: ['B2:C3'] }), parseCell(reference))).toBe(
    expectedResult,
  );
});

it.each([
  ['B2:C3', true],
  ['A1', true],
  ['B2:D3', false],
])('isSingleArea of %s is %s', async (reference, expectedResult) => {
  expect(isSingleArea(await buildSheet({ merges: ['B2:C3'] }), parseRange(reference))).toBe(
    expectedResult,
  );
});
