import type { ReactNode } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';

import { colors } from '@/theme/tokens';

interface LoadingMessageProps {
  message: string;
}

/** Covers its parent during a wait whose progress is unknown. */
export const LoadingMessage = ({ message }: LoadingMessageProps): ReactNode => (
  <View className="absolute inset-0 items-center justify-center gap-3 bg-background px-5">
    <ActivityIndicator aria-hidden size="large" color={colors.accent} />
    <Text className="text-center font-regular text-body text-textSecondary">{message}</Text>
  </View>
);
