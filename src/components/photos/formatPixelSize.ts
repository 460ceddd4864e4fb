import type { Size } from '@/workbook/drawing';

export const formatPixelSize = ({ width, height }: Size): string =>
  `${Math.round(width)} × ${Math.round(height)} px`;
