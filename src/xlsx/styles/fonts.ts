import clamp from 'lodash/clamp';

import { DEFAULT_STYLE, type Font } from '@/workbook/style';
import { convertPointsToPixels } from '@/workbook/units';

import {
  findChild,
  getAttribute,
  getBooleanAttribute,
  getNumberAttribute,
  type OptionalElement,
} from '../xml/query';
import { BLACK, type Palette, parseColor } from './colors';

const MAX_FONT_SIZE = 409;

/** In px, by lower-case font name and then by size in points. */
const MAX_DIGIT_WIDTHS = new Map<string, Record<number, number>>([
  ['calibri', { 11: 7, 14: 10 }],
  ['aptos narrow', { 11: 7 }],
  ['arial', { 8: 6, 10: 7, 11: 8, 12: 9, 14: 11 }],
  ['ms gothic', { 11: 8 }],
  ['ms pgothic', { 11: 8 }],
  ['ms ゴシック', { 11: 8 }],
  ['ms pゴシック', { 11: 8 }],
]);

export const getMaxDigitWidth = ({ name, size }: Font): number =>
  // NFKC, because Japanese files spell the font name in full-width letters.
  MAX_DIGIT_WIDTHS.get(name.normalize('NFKC').toLowerCase())?.[size] ??
  Math.round(convertPointsToPixels(size) / 2);

const hasFlag = (font: OptionalElement, localName: string): boolean => {
  const flag = findChild(font, localName);
  return flag !== undefined && getBooleanAttribute(flag, 'val', true);
};

/** Reads a `font` element, or the `rPr` element of a text run. */
export const parseFont = (
  font: OptionalElement,
  palette: Palette,
  defaultFont = DEFAULT_STYLE.font,
): Font => {
  const name = getAttribute(findChild(font, 'name') ?? findChild(font, 'rFont'), 'val');
  const size = getNumberAttribute(findChild(font, 'sz'), 'val');
  const underline = findChild(font, 'u');
  return {
    name: name ?? defaultFont.name,
    size: size ? clamp(size, 1, MAX_FONT_SIZE) : defaultFont.size,
    color: parseColor(findChild(font, 'color'), palette) ?? BLACK,
    bold: hasFlag(font, 'b'),
    italic: hasFlag(font, 'i'),
    underline: underline !== undefined && getAttribute(underline, 'val') !== 'none',
    strike: hasFlag(font, 'strike'),
  };
};
