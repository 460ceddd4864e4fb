import {
  isRange,
  parseA1Ref,
  type RangeA1,
  stringifyA1Ref,
  type Token,
  tokenize,
} from '@borgar/fx';

import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';

type FormulaShifter = (rowOffset: number, columnOffset: number) => string;

type Coordinate = number | null | undefined;

/** A whole-row or whole-column reference has no coordinate on its other axis. */
const shiftCoordinate = (
  coordinate: Coordinate,
  isAbsolute: boolean | null | undefined,
  offset: number,
): Coordinate => (typeof coordinate === 'number' && !isAbsolute ? coordinate + offset : coordinate);

const isOutOfBounds = (coordinates: Coordinate[], count: number): boolean =>
  coordinates.some(
    (coordinate) => typeof coordinate === 'number' && (coordinate < 0 || coordinate >= count),
  );

const formatShiftedRange = (original: RangeA1, rowOffset: number, columnOffset: number): string => {
  const { top, bottom, left, right, $top, $bottom, $left, $right } = original;
  const range = {
    ...original,
    top: shiftCoordinate(top, $top, rowOffset),
    bottom: shiftCoordinate(bottom, $bottom, rowOffset),
    left: shiftCoordinate(left, $left, columnOffset),
    right: shiftCoordinate(right, $right, columnOffset),
  } as RangeA1;
  const isInvalid =
    isOutOfBounds([range.top, range.bottom], MAX_ROW_COUNT) ||
    isOutOfBounds([range.left, range.right], MAX_COLUMN_COUNT);
  return isInvalid ? '#REF!' : stringifyA1Ref({ range });
};

const createTokenShifter = (token: Token): FormulaShifter => {
  const prefix = token.value.slice(0, token.value.lastIndexOf('!') + 1);
  const reference = isRange(token) ? parseA1Ref(token.value.slice(prefix.length)) : undefined;
  if (!reference || !('range' in reference)) return () => token.value;
  return (rowOffset, columnOffset) =>
    prefix + formatShiftedRange(reference.range, rowOffset, columnOffset);
};

/** Parses `text` once, for a shared formula that many cells use. */
export const createFormulaShifter = (text: string): FormulaShifter => {
  const tokenShifters = tokenize(text).map(createTokenShifter);
  return (rowOffset, columnOffset) =>
    rowOffset === 0 && columnOffset === 0
      ? text
      : tokenShifters.map((shiftToken) => shiftToken(rowOffset, columnOffset)).join('');
};

/** Moves the relative references of `text`. One that leaves the sheet becomes `#REF!`. */
export const shiftFormula = (text: string, rowOffset: number, columnOffset: number): string =>
  createFormulaShifter(text)(rowOffset, columnOffset);
