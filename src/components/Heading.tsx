import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { maxFontScales } from '@/theme/tokens';

interface HeadingProps {
  title: string;
  subtitle?: string;
}

/** The title block of a dialog or a bottom sheet. */
export const Heading = ({ title, subtitle }: HeadingProps): ReactNode => (
  <View className="gap-0.5">
    <Text
      role="heading"
      numberOfLines={3}
      maxFontSizeMultiplier={maxFontScales.title}
      className="font-semibold text-title text-text"
    >
      {title}
    </Text>
    {!!subtitle && <Text className="font-regular text-caption text-textSecondary">{subtitle}</Text>}
  </View>
);
