import { parseRanges } from '@test/commands';
import { parseCell, parseRange } from '@test/workbooks';

import {
  compareRanges,
  containsRange,
  countCells,
  createRange,
  findCell,
  getBoundingRange,
  intersectRanges,
  listCells,
} from './range';

it('normalizes the corners of a range', () => {
  expect(createRange(parseCell('C1'), parseCell('A5'))).toEqual({
    firstRow: 0,
    firstColumn: 0,
    lastRow: 4,
    lastColumn: 2,
  });
});

it('counts 15 cells in A1:C5', () => {
  expect(countCells(parseRange('A1:C5'))).toBe(15);
});

it.each([
  ['B2:C3', true],
  ['B2:D3', false],
])('containsRange of %s in A1:C3 is %s', (reference, expectedResult) => {
  expect(containsRange(parseRange('A1:C3'), parseRange(reference))).toBe(expectedResult);
});

it('intersects ranges that share a corner', () => {
  expect(intersectRanges(parseRange('A1:B2'), parseRange('B2:C3'))).toEqual(parseRange('B2'));
});

it('finds no intersection of adjacent ranges', () => {
  expect(intersectRanges(parseRange('A1:B2'), parseRange('C1:C2'))).toBeNull();
});

it('bounds two ranges', () => {
  expect(getBoundingRange(parseRange('C1'), parseRange('A2:A3'))).toEqual(parseRange('A1:C3'));
});

it('sorts ranges in row-major order', () => {
  expect(parseRanges('A2 B1 A1').sort(compareRanges)).toEqual(parseRanges('A1 B1 A2'));
});

it('lists cells in row-major order', () => {
  expect(listCells(parseRange('A1:B2'))).toEqual(['A1', 'B1', 'A2', 'B2'].map(parseCell));
});

it('finds the first matching cell of a whole sheet', () => {
  expect(findCell(parseRanges('A1:XFD1048576'), ({ column }) => column === 2)).toEqual(
    parseCell('C1'),
  );
});
