import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/theme/tokens';

export const useStackScreenOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : 'default',
  contentStyle: { backgroundColor: colors.background },
});
