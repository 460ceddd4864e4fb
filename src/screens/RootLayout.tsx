import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { DialogHost } from '@/components/DialogHost';
import { ProgressHost } from '@/components/ProgressHost';
import { ToastHost } from '@/components/ToastHost';
import { fontAssets } from '@/theme/fontAssets';
import { paperTheme } from '@/theme/paperTheme';
import { colors } from '@/theme/tokens';

import { useStackScreenOptions } from './useStackScreenOptions';

export const RootLayout = (): ReactNode => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const screenOptions = useStackScreenOptions();
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="light" />
        <Stack screenOptions={screenOptions} />
        <ToastHost />
        <ProgressHost />
        <DialogHost />
      </PaperProvider>
    </GestureHandlerRootView>
  );
};
