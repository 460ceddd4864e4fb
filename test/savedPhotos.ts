import ExcelJS from 'exceljs';
import { decode } from 'jpeg-js';

const EMUS_PER_PIXEL = 9525;
const BYTES_PER_PIXEL = 4;

/** Indexed by the bits of red, green and blue. */
const COLOR_NAMES = ['black', 'blue', 'green', 'cyan', 'red', 'magenta', 'yellow', 'white'];

/** Reads the red, green and blue values at fractions of the width and the height. */
type PixelReader = (x: number, y: number) => number[];

interface JpegSummary {
  pixelSize: [width: number, height: number];
  /** The red channel at the center, to the nearest 4, which identifies a `createJpeg` image. */
  grayLevel: number;
  /** The colors of the quadrants, clockwise from the top left, such as `red green blue yellow`. */
  quadrants: string;
  hasExif: boolean;
}

export interface SavedPhoto extends JpegSummary {
  reference: string;
  /** In px from the top-left corner of the cell. Only a one-cell anchor has a size. */
  bounds: { x: number; y: number; width?: number; height?: number };
}

const getColorName = (channels: number[]): string | undefined =>
  COLOR_NAMES[channels.reduce((bits, value) => bits * 2 + Number(value > 127), 0)];

export const summarizeJpeg = (bytes: Uint8Array): JpegSummary => {
  const { width, height, data } = decode(bytes, { useTArray: true });
  const readPixel: PixelReader = (x, y) => {
    const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * BYTES_PER_PIXEL;
    return [...data.subarray(offset, offset + 3)];
  };
  const pixels = [
    readPixel(0.25, 0.25),
    readPixel(0.75, 0.25),
    readPixel(0.75, 0.75),
    readPixel(0.25, 0.75),
  ];
  const [red = 0] = readPixel(0.5, 0.5);
  return {
    pixelSize: [width, height],
    grayLevel: Math.round(red / 4) * 4,
    quadrants: pixels.map(getColorName).join(' '),
    hasExif: Buffer.from(bytes).includes('Exif\0\0'),
  };
};

/** Reads the JPEG pictures of a saved sheet with an independent reader, in stacking order. */
export const readSavedPhotos = async (
  bytes: Uint8Array,
  sheetName?: string,
): Promise<SavedPhoto[]> => {
  const workbook = await new ExcelJS.Workbook().xlsx.load(new Uint8Array(bytes).buffer);
  const sheet = sheetName ? workbook.getWorksheet(sheetName) : workbook.worksheets[0];
  if (!sheet) throw new Error(`sheetName ${sheetName} is not in the saved file`);
  return sheet.getImages().flatMap(({ imageId, range }) => {
    const { buffer, extension } = workbook.getImage(Number(imageId));
    if (!buffer || extension === 'png') return [];
    const { nativeRow, nativeCol, nativeRowOff, nativeColOff } = range.tl;
    const { ext: size } = range as Partial<ExcelJS.ImagePosition>;
    return {
      ...summarizeJpeg(new Uint8Array(buffer)),
      reference: sheet.getCell(nativeRow + 1, nativeCol + 1).address,
      bounds: { x: nativeColOff / EMUS_PER_PIXEL, y: nativeRowOff / EMUS_PER_PIXEL, ...size },
    };
  });
};
