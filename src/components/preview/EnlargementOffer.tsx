import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { formatCount } from '@/helpers/formatCount';
import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';
import type { Enlargement } from './useEnlargement';

export const EnlargementOffer = ({
  smallCellCount,
  isEnlarging,
  toggleEnlargement,
}: Enlargement): ReactNode => {
  const label = `Enlarge ${formatCount(smallCellCount, 'cell')}`;
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isEnlarging}
      onPress={() => void toggleEnlargement()}
      className={`flex-row items-center gap-3 rounded-control border px-3 py-2 active:opacity-70 ${
        isEnlarging ? 'border-accentOutline bg-accentContainer' : 'border-warningOutline bg-surface'
      }`}
    >
      <Icon
        name={isEnlarging ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isEnlarging ? colors.accent : colors.warning}
      />
      <View className="flex-1">
        <Text className="font-medium text-body text-text">{label}</Text>
        <Text className="font-regular text-caption text-textSecondary">
          {smallCellCount === 1 ? 'It is' : 'They are'} too small to show a photo
        </Text>
      </View>
    </Pressable>
  );
};
