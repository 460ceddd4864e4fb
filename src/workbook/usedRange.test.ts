import { applyCellValue } from '@test/applyEdits';
import { addPhotos } from '@test/commands';
import { buildSheet, buildWorkbook, getSheetAt, parseRange } from '@test/workbooks';

import { getUsedRange } from './usedRange';

it.each([
  ['A1', {}],
  ['A1:C5', { cells: { C2: 1, B5: 2 } }],
  ['A1:E9', { merges: ['D8:E9'] }],
])('is %s for %j', async (expectedReference, definition) => {
  expect(getUsedRange(await buildSheet(definition))).toEqual(parseRange(expectedReference));
});

it('includes an edited cell', async () => {
  expect(getUsedRange(getSheetAt(applyCellValue(await buildWorkbook(), 'F7', 1)))).toEqual(
    parseRange('A1:F7'),
  );
});

it.each(['fill', 'ratio'] as const)('ends at the cell of a %s photo', async (sizeMode) => {
  const workbook = addPhotos(await buildWorkbook(), 'F7', { sizeMode });
  expect(getUsedRange(getSheetAt(workbook))).toEqual(parseRange('A1:F7'));
});
