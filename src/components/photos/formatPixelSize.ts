import type { Size } from '@/workbook/drawing';

/** Returns "132 × 92 px", with spaces that do not break. */
export const formatPixelSize = ({ width, height }: Size): string =>
  `${Math.round(width)}\u00A0×\u00A0${Math.round(height)}\u00A0px`;
