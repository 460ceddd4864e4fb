const RADIX = 36;

/** Returns an id that is unique across restarts and safe in a file name. */
export const createUniqueId = (): string =>
  `${Date.now().toString(RADIX)}-${Math.random().toString(RADIX).slice(2, 10)}`;
