import type { PropsWithChildren, ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { colors } from '@/theme/tokens';

import { ButtonRow } from '../ButtonRow';
import { Icon } from '../Icon';

interface RecoveryCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** A card on Home for work that needs a decision. `children` are its compact buttons. */
export const RecoveryCard = ({ icon, title, subtitle, children }: RecoveryCardProps): ReactNode => (
  <View className="gap-3 rounded-card border border-warningOutline bg-surface p-4">
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={26} color={colors.warning} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" numberOfLines={3} className="font-medium text-label text-text">
          {title}
        </Text>
        <Text className="font-regular text-caption text-textSecondary">{subtitle}</Text>
      </View>
    </View>
    <ButtonRow>{children}</ButtonRow>
  </View>
);
