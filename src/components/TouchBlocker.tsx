import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TOUCH_BLOCKING_COLOR } from '@/theme/tokens';

/** An invisible cover over its parent that takes every touch. */
export const TouchBlocker = (): ReactNode => (
  <View
    testID="touch-blocker"
    collapsable={false}
    onStartShouldSetResponder={() => true}
    className="absolute inset-0"
    style={{ backgroundColor: TOUCH_BLOCKING_COLOR }}
  />
);
