import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, type TextStyle } from 'react-native';

import { colors, fonts } from '@/theme/tokens';

import { useGridContext } from './GridContext';

interface HeaderCellProps {
  axis: 'x' | 'y';
  label: string;
  /** The edges of the row or column along `axis`, in the px of the header's layer. */
  start: number;
  end: number;
  /** The size of the header across `axis`. */
  thickness: number;
  maxFontSize: number;
  isSelected: boolean;
}

const BORDER_WIDTH = 1;
const MIN_FONT_SIZE = 5;
const LINE_HEIGHT_RATIO = 1.2;

const getLayoutStyle = (props: HeaderCellProps): TextStyle => {
  const { axis, label, start, end, thickness, maxFontSize } = props;
  const offset = PixelRatio.roundToNearestPixel(start);
  const length = PixelRatio.roundToNearestPixel(end) - offset;
  const height = axis === 'x' ? thickness : length;
  const fittingSize = (length - BORDER_WIDTH) / (axis === 'x' ? label.length : LINE_HEIGHT_RATIO);
  const fontSize = Math.max(Math.min(fittingSize, maxFontSize), MIN_FONT_SIZE);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return {
    ...(axis === 'x' ? { left: offset, width: length } : { top: offset, width: thickness }),
    ...(fittingSize < MIN_FONT_SIZE && { color: 'transparent' }),
    height,
    fontSize,
    lineHeight,
    paddingTop: Math.max((height - BORDER_WIDTH - lineHeight) / 2, 0),
  };
};

/** A row number or column letter. Its font shrinks to fit a low row or a narrow column. */
export const HeaderCell = memo(function HeaderCell(props: HeaderCellProps): ReactNode {
  const { isRightToLeft } = useGridContext();
  const { axis, label, isSelected } = props;
  return (
    <Text
      testID={`header-${label}`}
      cssInterop={false}
      allowFontScaling={false}
      style={[
        styles.cell,
        (isRightToLeft ? mirroredBorderStyles : borderStyles)[axis],
        isSelected && styles.selected,
        getLayoutStyle(props),
      ]}
    >
      {label}
    </Text>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    borderColor: colors.gridLine,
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
  x: { borderLeftWidth: BORDER_WIDTH, borderBottomWidth: BORDER_WIDTH },
  y: { borderTopWidth: BORDER_WIDTH, borderRightWidth: BORDER_WIDTH },
});

const mirroredBorderStyles = StyleSheet.create({
  x: {
    borderRightWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    transform: [{ scaleX: -1 }],
  },
  y: { borderTopWidth: BORDER_WIDTH, borderLeftWidth: BORDER_WIDTH, transform: [{ scaleX: -1 }] },
});
