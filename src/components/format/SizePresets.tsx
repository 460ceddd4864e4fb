import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { PHOTO_CELL_SIZES } from '@/workbook/commands/resizeCells';
import type { Size } from '@/workbook/drawing';

import { Chip } from '../Chip';

const [SMALL_SIZE, MEDIUM_SIZE, LARGE_SIZE] = PHOTO_CELL_SIZES;
const PRESETS = [
  { label: 'Small', size: SMALL_SIZE },
  { label: 'Medium', size: MEDIUM_SIZE },
  { label: 'Large', size: LARGE_SIZE },
];

interface SizePresetsProps {
  /** The entered lengths in px, or null for an invalid one. */
  width: number | null;
  height: number | null;
  onSelect: (size: Size) => void;
}

export const SizePresets = ({ width, height, onSelect }: SizePresetsProps): ReactNode => (
  <View
    role="radiogroup"
    aria-label="Fit a photo"
    className="flex-row flex-wrap items-center gap-2"
  >
    <Text className="grow font-regular text-caption text-textSecondary">Fit a photo</Text>
    <View className="max-w-full flex-row flex-wrap gap-2">
      {PRESETS.map(({ label, size }) => (
        <Chip
          key={label}
          label={label}
          isSelected={size.width === width && size.height === height}
          onPress={() => onSelect(size)}
        />
      ))}
    </View>
  </View>
);
