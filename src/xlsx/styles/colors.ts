import clamp from 'lodash/clamp';

import type { HexColor } from '@/workbook/style';

import {
  findChild,
  findChildren,
  getAttribute,
  getNumberAttribute,
  type OptionalElement,
} from '../xml/query';

export interface Palette {
  /** By the `theme` attribute of a color. */
  themeColors: readonly HexColor[];
  indexedColors: readonly HexColor[];
}

export const BLACK: HexColor = '#000000';
export const WHITE: HexColor = '#FFFFFF';

/** In the order of the `theme` attribute, which lists each light color before its dark one. */
const DEFAULT_THEME_COLORS = {
  lt1: WHITE,
  dk1: BLACK,
  lt2: '#E7E6E6',
  dk2: '#44546A',
  accent1: '#4472C4',
  accent2: '#ED7D31',
  accent3: '#A5A5A5',
  accent4: '#FFC000',
  accent5: '#5B9BD5',
  accent6: '#70AD47',
  hlink: '#0563C1',
  folHlink: '#954F72',
};

/** ECMA-376 part 1, 18.8.27. Higher indexes are system colors, which resolve as automatic. */
const DEFAULT_INDEXED_COLORS = `
  #000000 #FFFFFF #FF0000 #00FF00 #0000FF #FFFF00 #FF00FF #00FFFF
  #000000 #FFFFFF #FF0000 #00FF00 #0000FF #FFFF00 #FF00FF #00FFFF
  #800000 #008000 #000080 #808000 #800080 #008080 #C0C0C0 #808080
  #9999FF #993366 #FFFFCC #CCFFFF #660066 #FF8080 #0066CC #CCCCFF
  #000080 #FF00FF #FFFF00 #00FFFF #800080 #800000 #008080 #0000FF
  #00CCFF #CCFFFF #CCFFCC #FFFF99 #99CCFF #FF99CC #CC99FF #FFCC99
  #3366FF #33CCCC #99CC00 #FFCC00 #FF9900 #FF6600 #666699 #969696
  #003366 #339966 #003300 #333300 #993300 #993366 #333399 #333333`
  .trim()
  .split(/\s+/);

/** Parses `RRGGBB` or `AARRGGBB`. Excel ignores the alpha, which many producers write as zero. */
const parseRgb = (text = ''): HexColor | undefined =>
  /[0-9a-f]{6}$/i.test(text) ? `#${text.slice(-6).toUpperCase()}` : undefined;

const parseChannels = (color: HexColor): number[] =>
  [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);

const formatChannels = (channels: number[]): HexColor => {
  const bytes = channels.map((channel) => Math.round(clamp(channel, 0, 1) * 255));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
};

/** `weight` is the share of `second`, from 0 to 1. */
export const mixColors = (first: HexColor, second: HexColor, weight: number): HexColor => {
  const secondChannels = parseChannels(second);
  return formatChannels(
    parseChannels(first).map(
      (channel, index) => channel * (1 - weight) + (secondChannels[index] ?? 0) * weight,
    ),
  );
};

/** The largest chroma that an HSL color can have at `lightness`. */
const getMaxChroma = (lightness: number): number => 1 - Math.abs(2 * lightness - 1);

/** Changes the HSL lightness, and keeps the hue and saturation (ECMA-376 part 1, 18.8.19). */
export const applyTint = (color: HexColor, tint: number): HexColor => {
  if (tint === 0) return color;
  const channels = parseChannels(color);
  const lightness = (Math.max(...channels) + Math.min(...channels)) / 2;
  const newLightness = tint < 0 ? lightness * (1 + tint) : lightness * (1 - tint) + tint;
  const chromaScale = getMaxChroma(newLightness) / (getMaxChroma(lightness) || 1);
  return formatChannels(
    channels.map((channel) => newLightness + (channel - lightness) * chromaScale),
  );
};

const parseThemeColor = (slot: OptionalElement): HexColor | undefined =>
  parseRgb(
    getAttribute(findChild(slot, 'srgbClr'), 'val') ??
      getAttribute(findChild(slot, 'sysClr'), 'lastClr'),
  );

/** `colors` is the section of the styles part that may replace the indexed colors. */
export const parsePalette = (theme: OptionalElement, colors: OptionalElement): Palette => {
  const scheme = findChild(theme, 'themeElements', 'clrScheme');
  const customColors = findChildren(findChild(colors, 'indexedColors'), 'rgbColor');
  return {
    themeColors: Object.entries(DEFAULT_THEME_COLORS).map(
      ([name, color]) => parseThemeColor(findChild(scheme, name)) ?? color,
    ),
    indexedColors: DEFAULT_INDEXED_COLORS.map(
      (color, index) => parseRgb(getAttribute(customColors[index], 'rgb')) ?? color,
    ),
  };
};

/** Resolves a CT_Color. Returns undefined for a missing or automatic color. */
export const parseColor = (element: OptionalElement, palette: Palette): HexColor | undefined => {
  const color =
    palette.themeColors[getNumberAttribute(element, 'theme') ?? -1] ??
    parseRgb(getAttribute(element, 'rgb')) ??
    palette.indexedColors[getNumberAttribute(element, 'indexed') ?? -1];
  return color && applyTint(color, getNumberAttribute(element, 'tint') ?? 0);
};
