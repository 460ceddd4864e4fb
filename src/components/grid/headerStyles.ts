import { StyleSheet, type TextStyle } from 'react-native';

import { colors, fonts } from '@/theme/tokens';

export const HEADER_BORDER_WIDTH = 1;
export const LINE_HEIGHT_RATIO = 1.2;
const MIN_FONT_SIZE = 5;

/** Fits a label that takes `lengthInEms` into a row or column of `length`, or else hides it. */
export const getHeaderFont = (
  length: number,
  lengthInEms: number,
  maxFontSize: number,
): TextStyle & { fontSize: number } => {
  const fittingSize = (length - HEADER_BORDER_WIDTH) / lengthInEms;
  return fittingSize < MIN_FONT_SIZE
    ? { fontSize: MIN_FONT_SIZE, color: 'transparent' }
    : { fontSize: Math.min(fittingSize, maxFontSize) };
};

export const headerStyles = StyleSheet.create({
  label: {
    position: 'absolute',
    borderColor: colors.gridLine,
    backgroundColor: colors.gridHeader,
    color: colors.gridHeaderText,
    fontFamily: fonts.medium,
    textAlign: 'center',
    includeFontPadding: false,
  },
  selected: {
    backgroundColor: colors.gridHeaderSelected,
    color: colors.gridHeaderSelectedText,
    fontFamily: fonts.semibold,
  },
});

const borderStyles = StyleSheet.create({
  x: { borderLeftWidth: HEADER_BORDER_WIDTH, borderBottomWidth: HEADER_BORDER_WIDTH },
  y: { borderTopWidth: HEADER_BORDER_WIDTH, borderRightWidth: HEADER_BORDER_WIDTH },
});

const mirroredBorderStyles = StyleSheet.create({
  x: {
    borderRightWidth: HEADER_BORDER_WIDTH,
    borderBottomWidth: HEADER_BORDER_WIDTH,
    transform: [{ scaleX: -1 }],
  },
  y: {
    borderTopWidth: HEADER_BORDER_WIDTH,
    borderLeftWidth: HEADER_BORDER_WIDTH,
    transform: [{ scaleX: -1 }],
  },
});

/** Also mirrors the label back on a right-to-left sheet. */
export const getHeaderBorderStyle = (axis: 'x' | 'y', isRightToLeft: boolean): TextStyle =>
  (isRightToLeft ? mirroredBorderStyles : borderStyles)[axis];
