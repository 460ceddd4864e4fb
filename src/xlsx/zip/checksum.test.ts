import { crc32 } from 'node:zlib';

import { extendChecksum, updateChecksum } from './checksum';

const CHECK_INPUT = new TextEncoder().encode('123456789');

it('gives the standard check value', () => {
  expect(updateChecksum(0, CHECK_INPUT)).toBe(0xcbf43926);
});

it('continues from the checksum of earlier bytes, at an unaligned offset', () => {
  const checksum = updateChecksum(0, CHECK_INPUT.subarray(0, 3));
  expect(updateChecksum(checksum, CHECK_INPUT.subarray(3))).toBe(0xcbf43926);
});

it.each([0, 3, 262_144, 262_145, 600_000])('agrees with zlib on %i bytes', (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => index % 251);
  expect(updateChecksum(0, bytes)).toBe(crc32(bytes));
});

it.each([0, 1, 255, 70_001])('extends a checksum by %i bytes without reading them', (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => index % 251);
  const start = { offset: 8, checksum: crc32('original') };
  const end = { offset: 8 + length, checksum: crc32(bytes, start.checksum) };
  expect(extendChecksum(crc32('edited'), start, end)).toBe(crc32(bytes, crc32('edited')));
});
