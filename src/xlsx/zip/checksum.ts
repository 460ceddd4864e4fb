import once from 'lodash/once';

/** The reflected CRC-32 polynomial. */
const POLYNOMIAL = 0xedb88320;
const BYTES_PER_WORD = 4;
const WORDS_PER_STEP = 4;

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
  const wordCount = WORDS_PER_STEP * Math.floor(bytes.length / (WORDS_PER_STEP * BYTES_PER_WORD));
  const alignedBytes = bytes.byteOffset % BYTES_PER_WORD === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);
  let register = ~checksum;
  // Every index is in bounds, and `?? 0` in place of the casts would add a third to the time.
  for (let index = 0; index < wordCount; index += WORDS_PER_STEP) {
    let word = register ^ (words[index] as number);
    word =
      (low[word & 0xffff] as number) ^ (high[word >>> 16] as number) ^ (words[index + 1] as number);
    word =
      (low[word & 0xffff] as number) ^ (high[word >>> 16] as number) ^ (words[index + 2] as number);
    word =
      (low[word & 0xffff] as number) ^ (high[word >>> 16] as number) ^ (words[index + 3] as number);
    register = (low[word & 0xffff] as number) ^ (high[word >>> 16] as number);
  }
  for (const byte of bytes.subarray(words.byteLength)) register = shiftRegister(register ^ byte, 8);
  return ~register >>> 0;
};

/** The polynomial x^8, whose product with a register is that register shifted by one byte. */
const BYTE_SHIFT_FACTOR = 1 << 23;

/** Multiplies two polynomials modulo `POLYNOMIAL`. The highest bit is the constant term. */
const multiplyPolynomials = (first: number, second: number): number => {
  let product = 0;
  for (let bit = 0; bit < 32; bit += 1) {
    product = shiftRegister(product, 1) ^ ((first >>> bit) & 1 ? second : 0);
  }
  return product;
};

/** Equals `shiftRegister(register, 8 * byteCount)`, in logarithmic time. */
const shiftByBytes = (register: number, byteCount: number): number => {
  let result = register;
  let factor = BYTE_SHIFT_FACTOR;
  for (let exponent = byteCount; exponent > 0; exponent >>>= 1) {
    if (exponent & 1) result = multiplyPolynomials(result, factor);
    factor = multiplyPolynomials(factor, factor);
  }
  return result;
};

/** The `checksum` of the first `offset` bytes of some data. */
export interface ChecksumPoint {
  offset: number;
  checksum: number;
}

/**
 * Equals `updateChecksum(checksum, bytes)` for the bytes from `start` to `end`, without reading
 * them. CRC-32 is linear, so only the difference between the initial checksums needs shifting.
 */
export const extendChecksum = (
  checksum: number,
  start: ChecksumPoint,
  end: ChecksumPoint,
): number =>
  (end.checksum ^ shiftByBytes(checksum ^ start.checksum, end.offset - start.offset)) >>> 0;
