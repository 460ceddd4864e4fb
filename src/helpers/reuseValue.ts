import isEqual from 'lodash/isEqual';

import { isShallowEqual } from './isShallowEqual';

/** Returns `previous` in place of a deeply equal `value`, so that React can compare by identity. */
export const reuseIfEqual = <Value>(value: Value, previous: Value | undefined): Value =>
  previous !== undefined && isEqual(value, previous) ? previous : value;

/** As `reuseIfEqual`, with a shallow comparison. */
export const reuseIfSameFields = <Value extends object>(
  value: Value,
  previous: Value | undefined,
): Value =>
  previous && isShallowEqual(Object.values(value), Object.values(previous)) ? previous : value;
