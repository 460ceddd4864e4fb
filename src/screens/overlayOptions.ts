import type { NativeStackNavigationOptions } from 'expo-router';

import { TOUCH_BLOCKING_COLOR } from '@/theme/tokens';

/** For a route that is a bottom sheet or a dialog over the previous screen. */
export const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  // On iOS, `transparentModal` would cover the root layout's dialogs and toasts.
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: TOUCH_BLOCKING_COLOR },
};
