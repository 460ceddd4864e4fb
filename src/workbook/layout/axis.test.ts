import {
  createAxis,
  findIndex,
  findNextIndex,
  findPreviousIndex,
  getOffset,
  listTracks,
  resizeAxis,
} from './axis';

/** Index 1 is 50 px, indexes 3 and 4 are hidden, and all others are 20 px. */
const AXIS = createAxis({
  count: 1_048_576,
  defaultSize: 20,
  indexes: [1, 3, 4],
  sizes: [50, 0, 0],
});

describe('getOffset', () => {
  it.each([
    [0, 0],
    [1, 20],
    [2, 70],
    [3, 90],
    [5, 90],
    [6, 110],
    [1_048_576, 20_971_510],
  ])('puts index %i at %i px', (index, expectedOffset) => {
    expect(getOffset(AXIS, index)).toBe(expectedOffset);
  });
});

describe('findIndex', () => {
  it.each([
    [19.9, 0],
    [20, 1],
    [69, 1],
    [70, 2],
    [20_971_490, 1_048_575],
  ])('maps %f px to index %i', (offset, expectedIndex) => {
    expect(findIndex(AXIS, offset)).toBe(expectedIndex);
  });

  it('skips hidden indexes', () => {
    expect(findIndex(AXIS, 90)).toBe(5);
  });

  it('returns the nearest visible index for an offset outside the axis', () => {
    const axis = createAxis({ count: 4, defaultSize: 20, indexes: [0, 3], sizes: [0, 0] });
    expect([findIndex(axis, -100), findIndex(axis, 100)]).toEqual([1, 2]);
  });
});

it('steps over hidden indexes in both directions', () => {
  expect([findNextIndex(AXIS, 2), findPreviousIndex(AXIS, 5)]).toEqual([5, 2]);
});

it('lists the visible tracks that overlap a span', () => {
  expect(listTracks(AXIS, 60, 100)).toEqual([
    { index: 1, start: 20, end: 70 },
    { index: 2, start: 70, end: 90 },
    { index: 5, start: 90, end: 110 },
  ]);
});

describe('resizeAxis', () => {
  it('moves the indexes after a resized one that follows the fixed index', () => {
    expect(getOffset(resizeAxis(AXIS, new Map([[1, 80]]), 0), 2)).toBe(100);
  });

  it('moves the origin instead when the resized index precedes the fixed one', () => {
    const axis = resizeAxis(AXIS, new Map([[2, 60]]), 6);
    expect([getOffset(axis, 0), getOffset(axis, 6)]).toEqual([-40, 110]);
  });
});
