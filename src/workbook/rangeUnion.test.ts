import { parseRanges } from '@test/commands';

import { getDisjointRanges } from './rangeUnion';

it.each([
  ['A1:B2', 'A1:B2'],
  ['A1:C3 B2', 'A1:C1 A2:C2 A3:C3'],
  ['A1:B2 B2:C3', 'A1:B1 A2:C2 B3:C3'],
  ['C5 C1 A1', 'A1 C1 C5'],
])('covers %s with %s', (references, expectedReferences) => {
  expect(getDisjointRanges(parseRanges(references))).toEqual(parseRanges(expectedReferences));
});
