import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';

interface PhotoPlaceholderProps {
  hasFailed: boolean;
}

export const PhotoPlaceholder = ({ hasFailed }: PhotoPlaceholderProps): ReactNode => (
  <View aria-hidden className="absolute inset-0 items-center justify-center">
    {hasFailed ? (
      <Icon name="image-broken-variant" color={colors.error} />
    ) : (
      <ActivityIndicator color={colors.textSecondary} />
    )}
  </View>
);
