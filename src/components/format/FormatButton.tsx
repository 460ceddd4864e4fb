import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IconName } from '@/theme/iconName';
import { colors, maxFontScales, MIN_TOUCH_TARGET_SIZE, radii } from '@/theme/tokens';

import { Icon } from '../Icon';

/** In a narrower window, all eight buttons fit only if the longest label overhangs its button. */
const MIN_REGULAR_WINDOW_WIDTH = 384;

const useLabelSpacingClassName = (): string => {
  const { width, fontScale } = useWindowDimensions();
  // With enlarged text the bar scrolls, so it has no width to save.
  if (fontScale > 1) return 'mx-1.5';
  return width < MIN_REGULAR_WINDOW_WIDTH ? '-mx-0.5 tracking-[-0.4px]' : 'mx-0.5';
};

interface FormatButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled: boolean;
  /** When defined, the button is a switch, which is green while true. */
  isActive?: boolean;
}

export const FormatButton = ({
  icon,
  label,
  onPress,
  disabled,
  isActive,
}: FormatButtonProps): ReactNode => {
  const spacingClassName = useLabelSpacingClassName();
  const enabledColor = isActive ? colors.accent : colors.text;
  const color = disabled ? colors.textDisabled : enabledColor;
  return (
    <TouchableRipple
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View className="items-center py-1">
        <View
          className={`rounded-lg px-2 py-0.5 ${isActive ? 'bg-accentContainer' : 'bg-transparent'}`}
        >
          <Icon name={icon} size={22} color={color} />
        </View>
        <Text
          maxFontSizeMultiplier={maxFontScales.title}
          className={`text-center font-medium text-icon leading-[13px] ${spacingClassName}`}
          style={{ color }}
        >
          {label.replace(' ', '\n')}
        </Text>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET_SIZE, borderRadius: radii.control },
});
