import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { maxFontScales } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Logo } from '../Logo';

export const HomeHeader = (): ReactNode => (
  <View className="flex-row items-center gap-3 pb-4 pl-5 pr-2.5 pt-3">
    <Logo size={36} />
    <Text
      role="heading"
      maxFontSizeMultiplier={maxFontScales.compact}
      className="flex-1 font-bold text-display text-text"
    >
      Cellshot
    </Text>
    <IconButton icon="cog-outline" label="Settings" onPress={() => router.navigate('/settings')} />
  </View>
);
