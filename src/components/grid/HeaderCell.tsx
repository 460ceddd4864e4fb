import { memo, type ReactNode } from 'react';
import { PixelRatio, Text, type TextStyle } from 'react-native';

import { useGridContext } from './GridContext';
import {
  getHeaderBorderStyle,
  getHeaderFont,
  HEADER_BORDER_WIDTH,
  headerStyles,
  LINE_HEIGHT_RATIO,
} from './headerStyles';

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

const getLayoutStyle = (props: HeaderCellProps): TextStyle => {
  const { axis, label, start, end, thickness, maxFontSize } = props;
  const offset = PixelRatio.roundToNearestPixel(start);
  const length = PixelRatio.roundToNearestPixel(end) - offset;
  const height = axis === 'x' ? thickness : length;
  const font = getHeaderFont(length, axis === 'x' ? label.length : LINE_HEIGHT_RATIO, maxFontSize);
  const lineHeight = font.fontSize * LINE_HEIGHT_RATIO;
  return {
    ...(axis === 'x' ? { left: offset, width: length } : { top: offset, width: thickness }),
    ...font,
    height,
    lineHeight,
    paddingTop: Math.max((height - HEADER_BORDER_WIDTH - lineHeight) / 2, 0),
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
        headerStyles.label,
        getHeaderBorderStyle(axis, isRightToLeft),
        isSelected && headerStyles.selected,
        getLayoutStyle(props),
      ]}
    >
      {label}
    </Text>
  );
});
