import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';

interface FindResultRowProps {
  /** The matching cell. Absent for the "Go to" row. */
  reference?: string;
  title: string;
  detail?: string;
  onPress: () => void;
}

export const FindResultRow = ({
  reference,
  title,
  detail,
  onPress,
}: FindResultRowProps): ReactNode => (
  <Pressable
    role="button"
    aria-label={reference ? `${title} in ${reference}` : title}
    accessibilityHint={detail}
    onPress={() => onPress()}
    className="min-h-14 flex-row items-center gap-3 rounded-card bg-surface p-2.5 active:bg-surfaceVariant"
  >
    <View className="min-h-10 min-w-14 items-center justify-center rounded-control bg-accentContainer px-2">
      {reference ? (
        <Text className="font-semibold text-caption text-accent">{reference}</Text>
      ) : (
        <Icon name="crosshairs-gps" size={20} color={colors.accent} />
      )}
    </View>
    <View className="flex-1">
      <Text numberOfLines={2} className="font-medium text-label text-text">
        {title}
      </Text>
      {!!detail && (
        <Text numberOfLines={2} className="font-regular text-caption text-textSecondary">
          {detail}
        </Text>
      )}
    </View>
    <Icon name="chevron-right" size={20} color={colors.textSecondary} />
  </Pressable>
);
