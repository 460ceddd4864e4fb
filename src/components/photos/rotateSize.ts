import type { Size } from '@/workbook/drawing';

/** `degrees` is a multiple of 90. */
export const rotateSize = ({ width, height }: Size, degrees: number): Size =>
  degrees % 180 === 0 ? { width, height } : { width: height, height: width };
