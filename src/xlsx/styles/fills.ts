import type { HexColor } from '@/workbook/style';

import { findChild, findChildren, getAttribute, type OptionalElement } from '../xml/query';
import type { XmlElement } from '../xml/tree';
import { BLACK, mixColors, type Palette, parseColor, WHITE } from './colors';

/** The share of the cell that each ST_PatternType covers with the foreground color. */
const PATTERN_COVERAGE = new Map(
  Object.entries({
    solid: 1,
    darkGray: 0.75,
    darkTrellis: 0.75,
    mediumGray: 0.5,
    darkHorizontal: 0.5,
    darkVertical: 0.5,
    darkDown: 0.5,
    darkUp: 0.5,
    darkGrid: 0.5,
    lightGrid: 0.4375,
    lightTrellis: 0.375,
    lightGray: 0.25,
    lightHorizontal: 0.25,
    lightVertical: 0.25,
    lightDown: 0.25,
    lightUp: 0.25,
    gray125: 0.125,
    gray0625: 0.0625,
  }),
);

const parseGradientColor = (gradient: XmlElement, palette: Palette): HexColor | null => {
  const [first, second = first] = findChildren(gradient, 'stop').map((stop) =>
    parseColor(findChild(stop, 'color'), palette),
  );
  return first && second ? mixColors(first, second, 0.5) : null;
};

/** Reduces a `fill` to one color: a pattern or gradient gives the average of its colors. */
export const parseFillColor = (fill: OptionalElement, palette: Palette): HexColor | null => {
  const gradient = findChild(fill, 'gradientFill');
  if (gradient) return parseGradientColor(gradient, palette);
  const pattern = findChild(fill, 'patternFill');
  const coverage = PATTERN_COVERAGE.get(getAttribute(pattern, 'patternType') ?? 'none');
  if (!coverage) return null;
  const background = parseColor(findChild(pattern, 'bgColor'), palette) ?? WHITE;
  const foreground = parseColor(findChild(pattern, 'fgColor'), palette) ?? BLACK;
  return mixColors(background, foreground, coverage);
};

/** In a differential format (`dxf`), the color of a solid fill is its `bgColor`. */
export const parseDifferentialFillColor = (
  fill: OptionalElement,
  palette: Palette,
): HexColor | null =>
  parseColor(findChild(fill, 'patternFill', 'bgColor'), palette) ?? parseFillColor(fill, palette);
