import type { PropsWithChildren, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon } from './Icon';

interface CalloutProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** A warning inside a screen, a sheet or a dialog. `children` is a button under the text. */
export const Callout = ({ title, message, children }: CalloutProps): ReactNode => (
  <View className="gap-3 rounded-control border border-warningOutline bg-surface p-3">
    <View accessible role="alert" aria-live="polite" className="flex-row gap-3">
      <Icon name="alert-outline" size={22} color={colors.warning} />
      <View className="flex-1 gap-0.5">
        <Text className="font-medium text-body text-warning">{title}</Text>
        <Text className="font-regular text-caption text-textSecondary">{message}</Text>
      </View>
    </View>
    {children}
  </View>
);
