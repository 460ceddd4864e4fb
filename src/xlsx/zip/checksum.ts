import { crc32 } from '@exodus/bytes/crc.js';

import { yieldWhenDue } from '@/helpers/task';

const SLICE_BYTES = 256 * 1024;

/** `crc32` takes no seed, but XORing a seed into the first four bytes is equivalent. */
const extendChecksum = (checksum: number, bytes: Uint8Array): number => {
  const seededBytes = new Uint8Array(bytes);
  const view = new DataView(seededBytes.buffer);
  view.setUint32(0, view.getUint32(0, true) ^ checksum, true);
  return crc32(seededBytes);
};

/** The CRC-32 of `bytes`, computed in slices so that the UI can paint. */
export const computeChecksum = async (bytes: Uint8Array, signal?: AbortSignal): Promise<number> => {
  const firstSliceLength = bytes.length % SLICE_BYTES;
  let checksum = crc32(bytes.subarray(0, firstSliceLength));
  for (let start = firstSliceLength; start < bytes.length; start += SLICE_BYTES) {
    checksum = extendChecksum(checksum, bytes.subarray(start, start + SLICE_BYTES));
    await yieldWhenDue(signal);
  }
  return checksum;
};
