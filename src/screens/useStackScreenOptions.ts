import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/theme/tokens';

export const useStackScreenOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which takes over the grid's and pager's pans.
  fullScreenGestureEnabled: false,
  animation: useReducedMotion() ? 'none' : 'default',
  contentStyle: { backgroundColor: colors.background },
});
