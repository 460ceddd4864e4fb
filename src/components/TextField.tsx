import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fonts } from '@/theme/tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  /** The accessible name. */
  label: string;
  prefix?: string;
  suffix?: string;
  isInvalid?: boolean;
  /** Required inside `BottomSheetScreen`, so that the sheet rises above the keyboard. */
  isInBottomSheet?: boolean;
}

export const TextField = ({
  label,
  prefix,
  suffix,
  isInvalid = false,
  isInBottomSheet = false,
  textAlign,
  ...inputProps
}: TextFieldProps): ReactNode => {
  const Input = isInBottomSheet ? BottomSheetTextInput : TextInput;
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-control border bg-inputBackground px-3 ${
        isInvalid ? 'border-error' : 'border-inputBackground'
      }`}
    >
      {prefix && <Text className="font-regular text-label text-textSecondary">{prefix}</Text>}
      <Input
        aria-label={label}
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentOutline}
        {...inputProps}
        style={[styles.input, { textAlign }]}
      />
      {suffix && <Text className="font-regular text-label text-textSecondary">{suffix}</Text>}
    </View>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
