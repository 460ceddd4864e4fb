import { crc32 } from 'node:zlib';

import { computeChecksum } from './checksum';

it('gives the standard check value', async () => {
  expect(await computeChecksum(new TextEncoder().encode('123456789'))).toBe(0xcbf43926);
});

it.each([0, 3, 262_144, 262_145, 600_000])('agrees with zlib on %i bytes', async (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => index % 251);
  expect(await computeChecksum(bytes)).toBe(crc32(bytes));
});
