import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { DialogHost } from '@/components/DialogHost';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ProgressHost } from '@/components/ProgressHost';
import { ToastHost } from '@/components/ToastHost';
import { fontAssets } from '@/theme/fontAssets';
import { paperTheme } from '@/theme/paperTheme';
import { colors } from '@/theme/tokens';

import { OVERLAY_OPTIONS } from './overlayOptions';
import { useStackScreenOptions } from './useStackScreenOptions';

void preventAutoHideAsync();

export const RootLayout = (): ReactNode => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const screenOptions = useStackScreenOptions();
  // After a font error the app is still usable, in the system font.
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="light" />
        <Stack screenOptions={screenOptions}>
          <Stack.Screen name="index" />
          <Stack.Screen name="recent-file" options={OVERLAY_OPTIONS} />
        </Stack>
        <ToastHost />
        <ProgressHost />
        <DialogHost />
      </PaperProvider>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
};
