import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { colors, MIN_TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { HexColor } from '@/workbook/style';

import { Icon } from '../Icon';
import { useIsShortWindow } from '../useIsShortWindow';
import { isLightColor } from './hexColor';

const SWATCHES_PER_ROW = 5;
const ROW_HEIGHT = 52;
const SWATCH_NAMES: Record<HexColor, string> = {
  '#000000': 'Black',
  '#595959': 'Dark grey',
  '#A6A6A6': 'Grey',
  '#D9D9D9': 'Light grey',
  '#FFFFFF': 'White',
  '#C00000': 'Dark red',
  '#FF0000': 'Red',
  '#ED7D31': 'Orange',
  '#FFC000': 'Amber',
  '#FFFF00': 'Yellow',
  '#00B050': 'Green',
  '#92D050': 'Light green',
  '#00B0F0': 'Light blue',
  '#0070C0': 'Blue',
  '#7030A0': 'Purple',
  '#FFC7CE': 'Pale red',
  '#FCE4D6': 'Pale orange',
  '#FFF2CC': 'Pale yellow',
  '#C6EFCE': 'Pale green',
  '#DDEBF7': 'Pale blue',
};

interface ColorPaletteProps {
  selectedColor: HexColor | null;
  onSelect: (color: HexColor) => void;
}

interface SwatchProps extends ColorPaletteProps {
  color: HexColor;
}

/** The gap between swatches is padding, so that it counts toward the touch target. */
const Swatch = ({ color, selectedColor, onSelect }: SwatchProps): ReactNode => (
  <Pressable
    role="radio"
    aria-label={SWATCH_NAMES[color]}
    aria-checked={color === selectedColor}
    onPress={() => onSelect(color)}
    className="flex-1 p-1 active:opacity-70"
  >
    <View
      className="flex-1 items-center justify-center rounded-control border border-white/20"
      style={{ backgroundColor: color }}
    >
      {color === selectedColor && (
        <Icon name="check" color={isLightColor(color) ? colors.background : colors.text} />
      )}
    </View>
  </Pressable>
);

export const ColorPalette = (props: ColorPaletteProps): ReactNode => {
  const rows = chunk(Object.keys(SWATCH_NAMES), SWATCHES_PER_ROW);
  const rowHeight = useIsShortWindow() ? MIN_TOUCH_TARGET_SIZE : ROW_HEIGHT;
  return (
    <View role="radiogroup" aria-label="Colours" className="-m-1">
      {rows.map((rowColors) => (
        <View key={rowColors[0]} className="flex-row" style={{ height: rowHeight }}>
          {rowColors.map((color) => (
            <Swatch key={color} color={color} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
};
