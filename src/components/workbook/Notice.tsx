import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';
import { FloatingCard } from './FloatingCard';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  isWarning?: boolean;
}

/** A short message over the grid. Long text scrolls, and `children` is a trailing button. */
export const Notice = ({
  icon,
  title,
  message,
  isWarning = false,
  children,
}: NoticeProps): ReactNode => (
  <FloatingCard>
    <View aria-live="polite" className="flex-row items-center gap-3 pl-3.5 pr-1.5">
      <Icon name={icon} size={20} color={isWarning ? colors.warning : colors.accent} />
      <ScrollView className="max-h-24 flex-1" contentContainerClassName="py-2.5 pr-2">
        <Text className="font-semibold text-caption text-text">{title}</Text>
        {!!message && (
          <Text className="font-regular text-caption text-textSecondary">{message}</Text>
        )}
      </ScrollView>
      {children}
    </View>
  </FloatingCard>
);
