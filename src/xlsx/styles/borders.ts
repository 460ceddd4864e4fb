import { type Border, BORDER_STYLES, type ResolvedStyle } from '@/workbook/style';

import {
  findChild,
  getBooleanAttribute,
  getEnumAttribute,
  type OptionalElement,
} from '../xml/query';
import { BLACK, type Palette, parseColor } from './colors';

export const parseBorders = (
  border: OptionalElement,
  palette: Palette,
): ResolvedStyle['borders'] => {
  const parseEdge = (localName: string): Border | null => {
    const edge = findChild(border, localName);
    const style = getEnumAttribute(edge, 'style', BORDER_STYLES);
    return style ? { style, color: parseColor(findChild(edge, 'color'), palette) ?? BLACK } : null;
  };
  return {
    top: parseEdge('top'),
    bottom: parseEdge('bottom'),
    // Strict files name these two edges `start` and `end`.
    left: parseEdge('left') ?? parseEdge('start'),
    right: parseEdge('right') ?? parseEdge('end'),
    diagonalUp: getBooleanAttribute(border, 'diagonalUp') ? parseEdge('diagonal') : null,
    diagonalDown: getBooleanAttribute(border, 'diagonalDown') ? parseEdge('diagonal') : null,
  };
};
