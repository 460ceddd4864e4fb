import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';

const TextLine = (): ReactNode => <View className="h-[5px] w-8 rounded-full bg-outline" />;

interface IllustrationRowProps extends PropsWithChildren {
  height: number;
  backgroundColor: string;
}

const IllustrationRow = ({
  height,
  backgroundColor,
  children,
}: IllustrationRowProps): ReactNode => {
  const textCell = (
    <View className="w-16 items-center justify-center" style={{ backgroundColor }}>
      <TextLine />
    </View>
  );
  return (
    <View className="flex-row gap-[3px]" style={{ height }}>
      {textCell}
      {children}
      {textCell}
    </View>
  );
};

/** A small sheet in which one cell holds a photo and the next is selected for one. */
export const EmptyIllustration = (): ReactNode => (
  <View aria-hidden className="gap-[3px] overflow-hidden rounded-card">
    <IllustrationRow height={28} backgroundColor={colors.surfaceVariant}>
      <View className="w-24 items-center justify-center bg-surfaceVariant">
        <TextLine />
      </View>
    </IllustrationRow>
    <IllustrationRow height={72} backgroundColor={colors.surface}>
      <View className="w-24 items-center justify-center bg-primary">
        <Icon name="image-filter-hdr" size={44} />
      </View>
    </IllustrationRow>
    <IllustrationRow height={72} backgroundColor={colors.surface}>
      <View className="w-24 items-center justify-center border-2 border-accentOutline bg-accentContainer">
        <Icon name="camera-plus-outline" size={30} color={colors.accent} />
      </View>
    </IllustrationRow>
  </View>
);
