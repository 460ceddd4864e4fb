import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { getOptionStyle } from '@/theme/optionStyle';
import { colors } from '@/theme/tokens';
import type { BorderPosition, BorderThickness } from '@/workbook/commands/applyBorders';

import { Tile } from '../Tile';

const POSITIONS_PER_ROW = 4;
const POSITION_OPTIONS: { position: BorderPosition; label: string; icon: IconName }[] = [
  { position: 'top', label: 'Top', icon: 'border-top' },
  { position: 'bottom', label: 'Bottom', icon: 'border-bottom' },
  { position: 'left', label: 'Left', icon: 'border-left' },
  { position: 'right', label: 'Right', icon: 'border-right' },
  { position: 'outer', label: 'Outer', icon: 'border-outside' },
  { position: 'inner', label: 'Inner', icon: 'border-inside' },
  { position: 'all', label: 'All', icon: 'border-all' },
  { position: 'none', label: 'None', icon: 'border-none' },
];

const THICKNESS_OPTIONS: { thickness: BorderThickness; label: string; lineWidth: number }[] = [
  { thickness: 'thin', label: 'Thin', lineWidth: 1 },
  { thickness: 'thick', label: 'Thick', lineWidth: 4 },
];

interface OptionGroupProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export const BorderPositionOptions = ({
  value,
  onChange,
}: OptionGroupProps<BorderPosition>): ReactNode => (
  <View role="radiogroup" aria-label="Position" className="gap-2">
    {chunk(POSITION_OPTIONS, POSITIONS_PER_ROW).map((options, rowIndex) => (
      <View key={rowIndex} className="flex-row gap-2">
        {options.map(({ position, label, icon }) => (
          <Tile
            key={position}
            icon={icon}
            label={label}
            isSelected={position === value}
            onPress={() => onChange(position)}
          />
        ))}
      </View>
    ))}
  </View>
);

export const BorderThicknessOptions = ({
  value,
  onChange,
}: OptionGroupProps<BorderThickness>): ReactNode => (
  <View role="radiogroup" aria-label="Thickness" className="grow flex-row gap-2">
    {THICKNESS_OPTIONS.map(({ thickness, label, lineWidth }) => {
      const isSelected = thickness === value;
      const color = isSelected ? colors.accent : colors.text;
      return (
        <Pressable
          key={thickness}
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          onPress={() => onChange(thickness)}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-control border active:opacity-70"
          style={getOptionStyle(isSelected)}
        >
          <View className="w-1/5 max-w-9" style={{ height: lineWidth, backgroundColor: color }} />
          <Text className="font-semibold text-body" style={{ color }}>
            {label}
          </Text>
        </Pressable>
      );
    })}
  </View>
);
