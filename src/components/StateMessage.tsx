import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { colors, maxFontScales } from '@/theme/tokens';

import { Icon } from './Icon';

interface StateMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
}

/** Fills an area that has no content, and says why. */
export const StateMessage = ({
  icon,
  title,
  message,
  isError = false,
  children,
}: StateMessageProps): ReactNode => (
  <ScrollView
    keyboardShouldPersistTaps="always"
    className="flex-1 bg-background"
    contentContainerClassName="grow items-center justify-center p-5"
  >
    <View className="mb-4 size-16 items-center justify-center rounded-full bg-surfaceVariant">
      <Icon name={icon} size={32} color={isError ? colors.error : colors.accent} />
    </View>
    <View aria-live="polite" className="w-full max-w-80 gap-2">
      <Text
        role="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={maxFontScales.title}
        className="text-center font-semibold text-title text-text"
      >
        {title}
      </Text>
      {message && (
        <Text className="text-center font-regular text-body text-textSecondary">{message}</Text>
      )}
      {children}
    </View>
  </ScrollView>
);
