/** Returns "1 photo" or "1,200 photos". `noun` must have a regular plural. */
export const formatCount = (count: number, noun: string): string =>
  `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
