import { isRange, parseA1Ref, type RangeA1, stringifyA1Ref, tokenize } from '@borgar/fx';

import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';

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

const shiftReference = (text: string, rowOffset: number, columnOffset: number): string => {
  const prefix = text.slice(0, text.lastIndexOf('!') + 1);
  const reference = parseA1Ref(text.slice(prefix.length));
  if (!reference || !('range' in reference)) return text;
  const { top, bottom, left, right, $top, $bottom, $left, $right } = reference.range;
  const range = {
    ...reference.range,
    top: shiftCoordinate(top, $top, rowOffset),
    bottom: shiftCoordinate(bottom, $bottom, rowOffset),
    left: shiftCoordinate(left, $left, columnOffset),
    right: shiftCoordinate(right, $right, columnOffset),
  } as RangeA1;
  const isInvalid =
    isOutOfBounds([range.top, range.bottom], MAX_ROW_COUNT) ||
    isOutOfBounds([range.left, range.right], MAX_COLUMN_COUNT);
  return prefix + (isInvalid ? '#REF!' : stringifyA1Ref({ range }));
};

/** Moves the relative references of `text`. One that leaves the sheet becomes `#REF!`. */
export const shiftFormula = (text: string, rowOffset: number, columnOffset: number): string => {
  if (rowOffset === 0 && columnOffset === 0) return text;
  return tokenize(text)
    .map((token) =>
      isRange(token) ? shiftReference(token.value, rowOffset, columnOffset) : token.value,
    )
    .join('');
};
