import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';

interface MenuItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Disables the item, and is shown under its label. */
  disabledReason?: string | null;
  isDestructive?: boolean;
}

export const MenuItem = ({
  icon,
  label,
  onPress,
  disabledReason = null,
  isDestructive = false,
}: MenuItemProps): ReactNode => {
  const isDisabled = disabledReason !== null;
  const enabledColor = isDestructive ? colors.error : colors.text;
  const color = isDisabled ? colors.textDisabled : enabledColor;
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      accessibilityHint={disabledReason ?? undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-[50px] flex-row items-center gap-4 px-5 py-1 active:bg-outline"
    >
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <Text className="font-medium text-label" style={{ color }}>
          {label}
        </Text>
        {isDisabled && (
          <Text className="font-regular text-caption text-textSecondary">{disabledReason}</Text>
        )}
      </View>
    </Pressable>
  );
};
