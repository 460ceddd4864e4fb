import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IconName } from '@/theme/iconName';
import { colors, radii } from '@/theme/tokens';

import { Icon } from './Icon';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.primary, color: colors.text },
  secondary: { backgroundColor: colors.surfaceVariant, color: colors.text },
  destructive: { backgroundColor: colors.surfaceVariant, color: colors.error },
  text: { backgroundColor: 'transparent', color: colors.accent },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** 44 px high instead of 52. */
  isCompact?: boolean;
  disabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's `Button` truncates its label at large font sizes. */
export const Button = ({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isCompact = false,
  disabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactNode => {
  const { backgroundColor, color } = VARIANT_COLORS[variant];
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor, minHeight: isCompact ? 44 : 52, opacity: disabled ? 0.4 : 1 },
        style,
      ]}
    >
      <View className="flex-row items-center justify-center gap-2 px-3 py-2">
        {icon && <Icon name={icon} size={22} color={color} />}
        <Text
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className={`shrink text-center font-semibold ${isCompact ? 'text-body' : 'text-label'}`}
          style={{ color }}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radii.control },
});
