import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import type { SizeMode } from '@/workbook/drawing';

import { Tile } from '../Tile';
import { SIZE_MODE_LABELS } from './photoSizeInput';

const SIZE_MODE_OPTIONS: { sizeMode: SizeMode; icon: IconName }[] = [
  { sizeMode: 'fill', icon: 'arrow-expand-all' },
  { sizeMode: 'ratio', icon: 'fit-to-screen-outline' },
  { sizeMode: 'original', icon: 'image-size-select-actual' },
  { sizeMode: 'custom', icon: 'ruler-square' },
];

interface SizeModePickerProps {
  selectedMode: SizeMode | null;
  onSelect: (sizeMode: SizeMode) => void;
}

export const SizeModePicker = ({ selectedMode, onSelect }: SizeModePickerProps): ReactNode => (
  <View role="radiogroup" aria-label="Photo size" className="flex-row gap-2">
    {SIZE_MODE_OPTIONS.map(({ sizeMode, icon }) => (
      <Tile
        key={sizeMode}
        icon={icon}
        label={SIZE_MODE_LABELS[sizeMode]}
        isSelected={sizeMode === selectedMode}
        onPress={() => onSelect(sizeMode)}
      />
    ))}
  </View>
);
