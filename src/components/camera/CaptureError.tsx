import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';

export const CaptureError = (): ReactNode => (
  <View
    accessible
    role="alert"
    aria-live="assertive"
    className="flex-row items-center gap-2.5 rounded-control border border-error bg-surface p-3"
  >
    <Icon name="alert-circle-outline" color={colors.error} />
    <View className="flex-1">
      <Text className="font-medium text-body text-error">That shot failed</Text>
      <Text className="font-regular text-caption text-text">
        Any earlier photos are safe. Take this one again.
      </Text>
    </View>
  </View>
);
