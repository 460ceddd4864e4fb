import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { colors } from '@/theme/tokens';

import { SAVE_NOTICES, type SaveNoticeCode } from './saveMessages';

interface SaveNoticeProps {
  code: SaveNoticeCode;
}

/** Says why the last attempt did not save. */
export const SaveNotice = ({ code }: SaveNoticeProps): ReactNode => {
  const { title, message } = SAVE_NOTICES[code];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row gap-3 rounded-control border border-warningOutline bg-warning/10 p-3"
    >
      <Icon name="alert-outline" color={colors.warning} />
      <View className="flex-1 gap-0.5">
        <Text className="font-medium text-body text-text">{title}</Text>
        <Text className="font-regular text-caption text-textSecondary">{message}</Text>
      </View>
    </View>
  );
};
