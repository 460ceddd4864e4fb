import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

import type { Font } from '../style';
import { convertPointsToPixels } from '../units';

// Cells are drawn in Carlito, which has Calibri's metrics. These values are from its `hhea` and
// `hmtx` tables; the italic faces are measured as the upright ones.
const UNITS_PER_EM = 2048;
const LINE_HEIGHT_UNITS = 2500;
const FIRST_LISTED_CODE = 0x20;

/** The advance widths of U+0020 to U+007E. */
const REGULAR_ADVANCES = [
  463, 667, 821, 1020, 1038, 1464, 1397, 452, 621, 621, 1020, 1020, 511, 627, 517, 791, 1038, 1038,
  1038, 1038, 1038, 1038, 1038, 1038, 1038, 1038, 548, 548, 1020, 1020, 1020, 949, 1831, 1185, 1114,
  1092, 1260, 1000, 941, 1292, 1276, 516, 653, 1064, 861, 1751, 1322, 1356, 1058, 1378, 1112, 941,
  998, 1314, 1162, 1822, 1063, 998, 959, 628, 791, 628, 1020, 1020, 596, 981, 1076, 866, 1076, 1019,
  625, 964, 1076, 470, 490, 931, 470, 1636, 1076, 1080, 1076, 1076, 714, 801, 686, 1076, 925, 1464,
  887, 927, 809, 644, 943, 644, 1020,
];

const BOLD_ADVANCES = [
  463, 667, 898, 1020, 1038, 1493, 1443, 478, 638, 638, 1020, 1020, 528, 627, 547, 880, 1038, 1038,
  1038, 1038, 1038, 1038, 1038, 1038, 1038, 1038, 565, 565, 1020, 1020, 1020, 949, 1840, 1241, 1148,
  1084, 1291, 999, 940, 1305, 1292, 546, 678, 1120, 866, 1790, 1349, 1385, 1090, 1405, 1153, 968,
  1014, 1337, 1211, 1856, 1128, 1064, 979, 665, 880, 665, 1020, 1020, 615, 1011, 1099, 857, 1099,
  1031, 648, 971, 1099, 503, 523, 983, 503, 1666, 1099, 1101, 1099, 1099, 728, 817, 710, 1099, 969,
  1526, 941, 970, 814, 704, 973, 704, 1020,
];

const AVERAGE_ADVANCE = 1080;

/** Kana, Hangul, CJK ideographs and their punctuation: one em wide, with a line break allowed after each. */
export const FULL_WIDTH_CHARACTERS = '\\u2E80-\\uD7AF\\uF900-\\uFAFF\\uFF01-\\uFF60';

const ADVANCES_BY_PATTERN = [
  { pattern: new RegExp(`[${FULL_WIDTH_CHARACTERS}]`), advance: UNITS_PER_EM },
  // The em dash, arrows and symbols.
  { pattern: /[\u2014\u2190-\u2BFF]/, advance: 1850 },
  // Each half of a surrogate pair, such as an emoji, and Greek and Cyrillic capitals.
  { pattern: /[\uD800-\uDFFF\u0391-\u03A9\u0400-\u042F]/, advance: 1280 },
  // Combining marks, joiners, direction marks and variation selectors.
  { pattern: /[\u0300-\u036F]|[\u200B-\u200F]|[\uFE00-\uFE0F]/, advance: 0 },
  // No-break spaces, the middle dot and single quotation marks.
  { pattern: /[\u00A0\u202F\u00B7\u2018\u2019]/, advance: 480 },
];

/** Estimates a UTF-16 code unit that is not listed, which may be drawn in a system font. */
const estimateAdvance = memoize((code: number): number => {
  const character = String.fromCharCode(code);
  return (
    ADVANCES_BY_PATTERN.find(({ pattern }) => pattern.test(character))?.advance ??
    REGULAR_ADVANCES[deburr(character).charCodeAt(0) - FIRST_LISTED_CODE] ??
    AVERAGE_ADVANCE
  );
});

/** The width in px of `text` on one line, without kerning. */
export const measureText = (text: string, font: Font): number => {
  const advances = font.bold ? BOLD_ADVANCES : REGULAR_ADVANCES;
  let unitCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    unitCount += advances[code - FIRST_LISTED_CODE] ?? estimateAdvance(code);
  }
  return (unitCount / UNITS_PER_EM) * convertPointsToPixels(font.size);
};

/** The distance in px between two baselines. */
export const getLineHeight = (font: Font): number =>
  (LINE_HEIGHT_UNITS / UNITS_PER_EM) * convertPointsToPixels(font.size);
