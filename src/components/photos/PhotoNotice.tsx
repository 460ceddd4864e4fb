import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';

export interface PhotoNoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains why there is no picture where one belongs. Its children are the buttons that help. */
export const PhotoNotice = ({ icon, title, message, children }: PhotoNoticeProps): ReactNode => (
  <ScrollView contentContainerClassName="grow items-center justify-center p-4">
    <View aria-live="polite" className="w-full max-w-[300px] items-center gap-2">
      <View className="size-16 items-center justify-center rounded-full bg-surfaceVariant">
        <Icon name={icon} size={32} color={colors.warning} />
      </View>
      <Text role="heading" className="text-center font-semibold text-title text-text">
        {title}
      </Text>
      <Text className="text-center font-regular text-body text-textSecondary">{message}</Text>
      {children && <View className="mt-3 gap-2.5 self-stretch">{children}</View>}
    </View>
  </ScrollView>
);
