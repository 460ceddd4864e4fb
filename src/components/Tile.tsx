import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { getOptionStyle } from '@/theme/optionStyle';
import { colors, maxFontScales } from '@/theme/tokens';

import { Icon } from './Icon';

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** When defined, the tile is a radio button, which is green while true. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

/** An icon over a label. Tiles in a `flex-row` share its width equally. */
export const Tile = ({
  icon,
  label,
  onPress,
  isSelected,
  isDestructive = false,
  disabled = false,
}: TileProps): ReactNode => {
  const unselectedColor = isDestructive ? colors.error : colors.text;
  const color = isSelected ? colors.accent : unselectedColor;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-[68px] flex-1 items-center justify-center gap-1 rounded-control border py-2 active:opacity-70 ${disabled ? 'opacity-40' : 'opacity-100'}`}
      style={getOptionStyle(isSelected)}
    >
      <Icon name={icon} color={color} />
      <Text
        maxFontSizeMultiplier={maxFontScales.compact}
        className="text-center font-medium text-[12px] leading-4"
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
};
