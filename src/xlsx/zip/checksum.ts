import once from 'lodash/once';

/** The reflected CRC-32 polynomial. */
const POLYNOMIAL = 0xedb88320;
const BYTES_PER_WORD = 4;

const shiftRegister = (register: number, bitCount: number): number => {
  let result = register;
  for (let bit = 0; bit < bitCount; bit += 1) {
    result = (result >>> 1) ^ (result & 1 ? POLYNOMIAL : 0);
  }
  return result;
};

/**
 * Tabulates `shiftRegister(halfWord << bitOffset, 32)`. That function is linear over XOR, so each
 * entry is an earlier entry combined with the entry of one bit.
 */
const buildHalfWordTable = (bitOffset: number): Int32Array => {
  const table = new Int32Array(2 ** 16);
  for (let bit = 1; bit < table.length; bit *= 2) {
    const bitEntry = shiftRegister(bit << bitOffset, 32);
    for (let index = 0; index < bit; index += 1)
      table[bit + index] = bitEntry ^ (table[index] ?? 0);
  }
  return table;
};

const getTables = once(() => ({ low: buildHalfWordTable(0), high: buildHalfWordTable(16) }));

/**
 * Returns the CRC-32 of the data so far, given the `checksum` of what precedes `bytes`. Without a
 * JIT, two lookups per word are three times as fast as jszip's lookup per byte. Words are read in
 * the platform's byte order, which is little-endian on every phone.
 */
export const updateChecksum = (checksum: number, bytes: Uint8Array): number => {
  const { low, high } = getTables();
  const wordCount = Math.floor(bytes.length / BYTES_PER_WORD);
  const alignedBytes = bytes.byteOffset % BYTES_PER_WORD === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);
  let register = ~checksum;
  // Every index is in bounds, and `?? 0` in place of the casts would add a third to the time.
  for (let index = 0; index < wordCount; index += 1) {
    register ^= words[index] as number;
    register = (low[register & 0xffff] as number) ^ (high[register >>> 16] as number);
  }
  for (const byte of bytes.subarray(words.byteLength)) register = shiftRegister(register ^ byte, 8);
  return ~register >>> 0;
};
