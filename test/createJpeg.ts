import { encode } from 'jpeg-js';

/** Encodes a uniformly gray JPEG. Distinct `grayLevel` values give distinct bytes. */
export const createJpeg = (grayLevel: number, width = 40, height = 30): Uint8Array =>
  new Uint8Array(
    encode({ width, height, data: new Uint8Array(width * height * 4).fill(grayLevel) }, 95).data,
  );

/** Red and green above, yellow and blue below. */
const QUADRANT_PIXELS = [
  [255, 0, 0, 255],
  [0, 255, 0, 255],
  [255, 255, 0, 255],
  [0, 0, 255, 255],
];

/** An APP1 segment whose TIFF directory has one entry: Orientation (0x0112). */
const createExifSegment = (orientation: number): Buffer =>
  Buffer.from(
    `ffe10022457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`.replaceAll(
      ' ',
      '',
    ),
    'hex',
  );

/** Encodes a JPEG whose stored quadrants are red, green, blue and yellow, clockwise from top left. */
export const createOrientedJpeg = (orientation: number, width = 64, height = 48): Uint8Array => {
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index += 1) {
    const isRight = index % width >= width / 2;
    const isBelow = index >= (width * height) / 2;
    data.set(QUADRANT_PIXELS[Number(isBelow) * 2 + Number(isRight)] ?? [], index * 4);
  }
  const jpeg = encode({ width, height, data }, 95).data;
  const parts = [jpeg.subarray(0, 2), createExifSegment(orientation), jpeg.subarray(2)];
  return new Uint8Array(Buffer.concat(parts));
};

/** Reads the orientation that `createOrientedJpeg` wrote. Any other JPEG is upright. */
export const readExifOrientation = (bytes: Uint8Array): number => {
  const exifOffset = Buffer.from(bytes).indexOf('Exif\0\0MM');
  return exifOffset < 0 ? 1 : (bytes[exifOffset + 25] ?? 1);
};
