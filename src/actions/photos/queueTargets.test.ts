import { parseRange } from '@test/workbooks';

import { formatTargetList } from './queueTargets';

it.each([
  { references: ['B6:D9'], expectedText: 'B6' },
  { references: ['B6', 'B7'], expectedText: 'B6 and B7' },
  { references: ['B6', 'B7', 'B8', 'B9'], expectedText: 'B6, B7, B8 and B9' },
  { references: ['B6', 'B7', 'B8', 'B9', 'B10'], expectedText: 'B6, B7, B8 and 2 more' },
])('lists targets as "$expectedText"', ({ references, expectedText }) => {
  expect(formatTargetList(references.map(parseRange))).toBe(expectedText);
});
