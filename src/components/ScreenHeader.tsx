import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { maxFontScales } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { useCloseRoute } from './useCloseRoute';

interface ScreenHeaderProps {
  title: string;
}

export const ScreenHeader = ({ title }: ScreenHeaderProps): ReactNode => {
  const closeRoute = useCloseRoute();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton icon="arrow-left" label="Back" onPress={closeRoute} />
      <Text
        role="heading"
        maxFontSizeMultiplier={maxFontScales.title}
        className="flex-1 font-semibold text-title text-text"
      >
        {title}
      </Text>
    </View>
  );
};
