import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, Text, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';

interface SourceCardProps {
  icon: IconName;
  iconColor?: string;
  label: string;
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export const SourceCard = ({
  icon,
  iconColor = colors.accent,
  label,
  isBusy,
  disabled,
  onPress,
}: SourceCardProps): ReactNode => (
  <Pressable
    role="button"
    aria-label={label}
    aria-busy={isBusy}
    disabled={disabled}
    onPress={() => onPress()}
    className="flex-1 items-center justify-center gap-1.5 rounded-control bg-surfaceVariant py-6 active:opacity-70 landscape:py-2"
  >
    <View className="h-10 justify-center">
      {isBusy ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        <Icon name={icon} size={36} color={iconColor} />
      )}
    </View>
    <Text className="font-medium text-label text-text">{label}</Text>
  </Pressable>
);
