import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { colors, fonts } from '@/theme/tokens';

const MAX_FONT_SCALE = 1.5;
const LINE_HEIGHT = 22;
const VERTICAL_INSET = 11;

export const useCellBarFontScale = (): number =>
  Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

interface CellBarInputProps extends TextInputProps {
  ref: Ref<TextInput>;
  /** The number of lines that a multiline input grows to. */
  maxLineCount?: number;
}

export const CellBarInput = ({
  maxLineCount = 1,
  style,
  ...inputProps
}: CellBarInputProps): ReactNode => {
  const lineHeight = LINE_HEIGHT * Math.max(useCellBarFontScale(), 1);
  const heightLimits = {
    minHeight: lineHeight + 2 * VERTICAL_INSET,
    maxHeight: lineHeight * maxLineCount + 2 * VERTICAL_INSET,
  };
  return (
    <TextInput
      autoCorrect={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentOutline}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multilineInput, heightLimits, style]}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  // Unlike padding, a border clips the lines that do not fit.
  multilineInput: {
    borderTopWidth: VERTICAL_INSET,
    borderBottomWidth: VERTICAL_INSET,
    borderColor: 'transparent',
    lineHeight: LINE_HEIGHT,
  },
});
