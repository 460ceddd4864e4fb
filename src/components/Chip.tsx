import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { getOptionStyle } from '@/theme/optionStyle';
import { maxFontScales } from '@/theme/tokens';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a radio button, which is green while true. */
  isSelected?: boolean;
}

export const Chip = ({ label, onPress, isSelected }: ChipProps): ReactNode => (
  <Pressable
    role={isSelected === undefined ? 'button' : 'radio'}
    aria-label={label}
    aria-checked={isSelected}
    onPress={() => onPress()}
    className="min-h-11 min-w-11 max-w-60 justify-center active:opacity-70"
  >
    <View
      className="items-center rounded-full border px-3 py-1.5"
      style={getOptionStyle(isSelected)}
    >
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.title}
        className={`font-medium text-[14px] leading-5 ${isSelected ? 'text-accent' : 'text-text'}`}
      >
        {label}
      </Text>
    </View>
  </Pressable>
);
