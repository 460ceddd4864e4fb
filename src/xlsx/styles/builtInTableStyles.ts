import type { Table, TableRegionStyle } from '@/workbook/source';
import type { HexColor } from '@/workbook/style';

import { applyTint, BLACK, type Palette, WHITE } from './colors';

type RegionStyles = Table['regionStyles'];

/** The shades of one theme color that the built-in styles use. */
interface Shades {
  base: HexColor;
  lightest: HexColor;
  light: HexColor;
  line: HexColor;
  body: HexColor;
  dark: HexColor;
  text: HexColor;
}

type StyleFamily = (shades: Shades) => RegionStyles;

/** A family has a neutral style, followed by one for each of the six accent colors. */
const FAMILY_SIZE = 7;
const FIRST_ACCENT_INDEX = 4;

const NEUTRAL_SHADES: Shades = {
  base: BLACK,
  lightest: '#D9D9D9',
  light: '#A6A6A6',
  line: BLACK,
  body: '#737373',
  dark: '#404040',
  text: BLACK,
};

const BOLD_EDGES: RegionStyles = {
  headerRow: { bold: true },
  totalRow: { bold: true },
  firstColumn: { bold: true },
  lastColumn: { bold: true },
};

const getShades = (palette: Palette, accentNumber: number): Shades => {
  const base = accentNumber > 0 && palette.themeColors[FIRST_ACCENT_INDEX + accentNumber - 1];
  if (!base) return NEUTRAL_SHADES;
  const dark = applyTint(base, -0.25);
  return {
    base,
    lightest: applyTint(base, 0.8),
    light: applyTint(base, 0.6),
    line: applyTint(base, 0.4),
    body: base,
    dark,
    text: dark,
  };
};

const createInverted = (fillColor: HexColor): TableRegionStyle => ({
  fillColor,
  fontColor: WHITE,
  bold: true,
});

const createStripes = (style: TableRegionStyle): RegionStyles => ({
  firstRowStripe: style,
  firstColumnStripe: style,
});

const createInvertedEdges = (fillColor: HexColor): RegionStyles => ({
  headerRow: createInverted(fillColor),
  firstColumn: createInverted(fillColor),
  lastColumn: createInverted(fillColor),
});

const STYLE_FAMILIES: Record<string, StyleFamily[]> = {
  Light: [
    ({ base, lightest, text }) => ({
      wholeTable: { fontColor: text },
      headerRow: { bold: true, borderColor: base },
      ...createStripes({ fillColor: lightest }),
    }),
    ({ base }) => ({ wholeTable: { borderColor: base }, headerRow: createInverted(base) }),
    ({ base, lightest }) => ({
      wholeTable: { borderColor: base },
      ...createStripes({ fillColor: lightest }),
    }),
  ],
  Medium: [
    ({ base, lightest, line }) => ({
      wholeTable: { borderColor: line },
      headerRow: createInverted(base),
      ...createStripes({ fillColor: lightest }),
    }),
    ({ base, lightest, light }) => ({
      wholeTable: { fillColor: lightest, borderColor: WHITE },
      totalRow: createInverted(base),
      ...createInvertedEdges(base),
      ...createStripes({ fillColor: light }),
    }),
    ({ base }) => ({
      ...createInvertedEdges(base),
      ...createStripes({ fillColor: NEUTRAL_SHADES.lightest }),
    }),
    ({ lightest, light, line }) => ({
      wholeTable: { fillColor: lightest, borderColor: line },
      ...createStripes({ fillColor: light }),
    }),
  ],
  Dark: [
    ({ body, dark }) => ({
      wholeTable: { fillColor: body, fontColor: WHITE },
      ...createInvertedEdges(dark),
      headerRow: createInverted(BLACK),
      totalRow: createInverted(applyTint(body, -0.5)),
      ...createStripes({ fillColor: dark }),
    }),
  ],
};

/** `TableStyleDark8` is neutral, and 9 to 11 each pair an odd accent with the following one. */
const createTwoColorStyle = (palette: Palette, pairNumber: number): RegionStyles => {
  const { lightest, light } = getShades(palette, 2 * pairNumber - 1);
  return {
    wholeTable: { fillColor: lightest },
    headerRow: { fillColor: getShades(palette, 2 * pairNumber).base, fontColor: WHITE },
    ...createStripes({ fillColor: light }),
  };
};

/** Approximates a style such as `TableStyleMedium2`, which a file names but does not define. */
export const getBuiltInTableStyle = (name: string, palette: Palette): RegionStyles => {
  const [, category = '', number] = /^TableStyle(Light|Medium|Dark)(\d+)$/.exec(name) ?? [];
  const familyIndex = Math.floor((Number(number) - 1) / FAMILY_SIZE);
  const accentNumber = (Number(number) - 1) % FAMILY_SIZE;
  const regionStyles =
    category === 'Dark' && familyIndex === 1
      ? createTwoColorStyle(palette, accentNumber)
      : STYLE_FAMILIES[category]?.[familyIndex]?.(getShades(palette, accentNumber));
  return regionStyles ? { ...BOLD_EDGES, ...regionStyles } : {};
};
