import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { getOptionStyle } from '@/theme/optionStyle';
import { colors } from '@/theme/tokens';

import { Icon } from './Icon';

interface RadioCardProps {
  label: string;
  /** For a disabled card, the reason. */
  description: string;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export const RadioCard = ({
  label,
  description,
  isSelected,
  onPress,
  disabled = false,
}: RadioCardProps): ReactNode => {
  const labelColor = disabled ? colors.textDisabled : colors.text;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 rounded-control border px-3 py-2.5 active:opacity-70"
      style={getOptionStyle(isSelected)}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? colors.accent : labelColor}
      />
      <View className="flex-1">
        <Text className="font-medium text-label" style={{ color: labelColor }}>
          {label}
        </Text>
        <Text className="font-regular text-caption text-textSecondary">{description}</Text>
      </View>
    </Pressable>
  );
};
