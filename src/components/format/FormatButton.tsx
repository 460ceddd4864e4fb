import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IconName } from '@/theme/iconName';
import { colors, MIN_TOUCH_TARGET_SIZE, radii } from '@/theme/tokens';

import { Icon } from '../Icon';

/** In a narrower window, all eight buttons fit only with smaller labels that may overhang. */
const MIN_REGULAR_WINDOW_WIDTH = 384;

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
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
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
          maxFontSizeMultiplier={1.5}
          className={`text-center font-medium leading-[13px] ${isNarrow ? '-mx-1 text-[10px]' : 'mx-0.5 text-icon'}`}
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
