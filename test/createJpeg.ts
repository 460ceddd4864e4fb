import { encode } from 'jpeg-js';

/** Encodes a uniformly gray JPEG. Distinct `grayLevel` values give distinct bytes. */
export const createJpeg = (grayLevel: number, width = 40, height = 30): Uint8Array =>
  new Uint8Array(
    encode({ width, height, data: new Uint8Array(width * height * 4).fill(grayLevel) }, 95).data,
  );
