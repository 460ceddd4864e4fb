import {
  formatColumnName,
  formatRangeReference,
  parseCellReference,
  parseColumnName,
  parseRangeReference,
} from './reference';

describe.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [701, 'ZZ'],
  [702, 'AAA'],
  [16_383, 'XFD'],
])('column %d', (column, name) => {
  it(`is formatted as ${name}`, () => {
    expect(formatColumnName(column)).toBe(name);
  });

  it(`is parsed from ${name}7`, () => {
    expect(parseColumnName(`${name}7`)).toBe(column);
  });
});

it.each(['B4', 'b4', ' $B$4 '])('parses %j as a cell', (reference) => {
  expect(parseCellReference(reference)).toEqual({ row: 3, column: 1 });
});

it.each(['B2:C4', 'C4:B2', 'c2 : b4', 'Ｂ２：Ｃ４'])(
  'parses %j as a normalized range',
  (reference) => {
    expect(parseRangeReference(reference)).toEqual({
      firstRow: 1,
      firstColumn: 1,
      lastRow: 3,
      lastColumn: 2,
    });
  },
);

it.each(['', 'B', '4', 'B0', 'B04', 'XFE1', 'A1048577', 'A1:', 'A1:B2:C3'])(
  'rejects %j',
  (reference) => {
    expect(parseRangeReference(reference)).toBeNull();
  },
);

it.each([
  [1, 'B2'],
  [3, 'B2:B4'],
])('formats the range from B2 to row index %d as %s', (lastRow, expectedReference) => {
  expect(formatRangeReference({ firstRow: 1, firstColumn: 1, lastRow, lastColumn: 1 })).toBe(
    expectedReference,
  );
});
