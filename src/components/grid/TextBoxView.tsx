import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { ALIGNMENT_FRACTIONS, type TextBox } from '@/workbook/layout/cellText';
import { type Projection, projectRectangle } from '@/workbook/layout/rectangle';
import type { Font } from '@/workbook/style';
import { convertPointsToPixels } from '@/workbook/units';

import { useGridContext } from './GridContext';

interface TextBoxViewProps extends TextProps {
  box: TextBox;
  projection: Projection;
}

/** Hinting and fallback fonts can make text wider than measured, and it must not wrap again. */
const WIDTH_TOLERANCE = 0.25;
const MIN_EXTRA_WIDTH = 6;

const getFontFamily = ({ bold, italic }: Font): string => {
  if (bold) return italic ? 'Carlito_700Bold_Italic' : 'Carlito_700Bold';
  return italic ? 'Carlito_400Regular_Italic' : 'Carlito_400Regular';
};

const getDecoration = ({ underline, strike }: Font): TextStyle['textDecorationLine'] => {
  if (underline) return strike ? 'underline line-through' : 'underline';
  return strike ? 'line-through' : undefined;
};

const getFontStyle = (font: Font, zoom: number): TextStyle => ({
  fontFamily: getFontFamily(font),
  // Android rejects a size of 0, which a file can state.
  fontSize: Math.max(convertPointsToPixels(font.size) * zoom, 1),
  color: font.color,
  textDecorationLine: getDecoration(font),
});

const getBoxStyle = (box: TextBox, projection: Projection, isRightToLeft: boolean): TextStyle => {
  const { x, y, width, height } = projectRectangle(box.bounds, projection);
  const extraWidth = Math.max(width * WIDTH_TOLERANCE, MIN_EXTRA_WIDTH);
  // Moves the aligned edge of the widened view back onto that of `box.bounds`.
  const shift = extraWidth * (0.5 - ALIGNMENT_FRACTIONS[box.alignment]);
  const left = x - extraWidth / 2;
  const style = {
    left: left + shift,
    top: y,
    width: width + extraWidth,
    lineHeight: height / box.lineCount,
  };
  if (box.rotation === 0 && !isRightToLeft) return style;
  const scaleX = isRightToLeft ? -1 : 1;
  return {
    ...style,
    left,
    transform: [{ scaleX }, { rotate: `${box.rotation}deg` }, { translateX: shift }],
  };
};

const isLowerThanFont = ({ spans, bounds }: TextBox): boolean =>
  spans.some(({ font }) => convertPointsToPixels(font.size) > bounds.height);

/** Draws sheet text as one native view. The sheet's zoom sizes it, not the system's font scale. */
export const TextBoxView = ({ box, projection, ...textProps }: TextBoxViewProps): ReactNode => {
  const { isRightToLeft } = useGridContext();
  const onlySpan = box.spans.length === 1 ? box.spans[0] : undefined;
  const style = [
    styles[box.alignment],
    isLowerThanFont(box) && styles.clipped,
    {
      ...getBoxStyle(box, projection, isRightToLeft),
      ...(onlySpan && getFontStyle(onlySpan.font, projection.zoom)),
    },
  ];
  return (
    // NativeWind would otherwise wrap every cell in a component of its own.
    <Text cssInterop={false} allowFontScaling={false} style={style} {...textProps}>
      {onlySpan?.text ??
        box.spans.map(({ text, font }, index) => (
          <Text key={index} cssInterop={false} style={getFontStyle(font, projection.zoom)}>
            {text}
          </Text>
        ))}
    </Text>
  );
};

const BASE_STYLE = { position: 'absolute', includeFontPadding: false } as const;

const styles = StyleSheet.create({
  left: { ...BASE_STYLE, textAlign: 'left' },
  center: { ...BASE_STYLE, textAlign: 'center' },
  right: { ...BASE_STYLE, textAlign: 'right' },
  clipped: { overflow: 'hidden' },
});
