import { getPhotoBounds, isValidCustomLength } from './photoLayout';

const CELL_SIZE = { width: 200, height: 100 };

it.each([
  ['fill', 1600, 1200, { x: 0, y: 0, width: 200, height: 100 }],
  ['ratio', 1200, 1600, { x: 62.5, y: 0, width: 75, height: 100 }],
  ['ratio', 1600, 400, { x: 0, y: 25, width: 200, height: 50 }],
  ['ratio', 10, 10, { x: 50, y: 0, width: 100, height: 100 }],
  ['original', 1600, 1200, { x: 0, y: 0, width: 1600, height: 1200 }],
] as const)('lays out %s for %d × %d px', (sizeMode, pixelWidth, pixelHeight, expectedBounds) => {
  expect(getPhotoBounds(CELL_SIZE, { size: { sizeMode }, pixelWidth, pixelHeight })).toEqual(
    expectedBounds,
  );
});

it.each([
  [9, false],
  [10, true],
  [4000, true],
  [4001, false],
  [10.5, false],
  [NaN, false],
])('isValidCustomLength(%d) is %s', (length, expectedResult) => {
  expect(isValidCustomLength(length)).toBe(expectedResult);
});
