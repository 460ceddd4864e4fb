import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
}

export const ScreenHeader = ({ title }: ScreenHeaderProps): ReactNode => (
  <View className="min-h-14 flex-row items-center gap-1 px-2">
    <IconButton icon="arrow-left" label="Back" onPress={() => router.back()} />
    <Text role="heading" className="flex-1 font-semibold text-title text-text">
      {title}
    </Text>
  </View>
);
