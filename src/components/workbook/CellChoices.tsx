import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { chooseCellValue } from '@/actions/editing/chooseCellValue';
import { getTodayValue, isDateCell } from '@/workbook/input/dateCells';
import type { CellPosition } from '@/workbook/range';
import { getCell } from '@/workbook/sheetCells';
import type { Sheet } from '@/workbook/workbook';

import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { useServices } from '../ServicesContext';
import { FloatingCard } from './FloatingCard';
import { useListChoices } from './useListChoices';

/** A longer list shows this many chips, and a button that searches all of its choices. */
const MAX_CHIP_COUNT = 8;

interface CellChoicesProps {
  sheet: Sheet;
  position: CellPosition;
  /** True over the grid, and false inside the typing bar. */
  isFloating?: boolean;
}

/** One-tap values for a cell: the choices of its list, or Today for a date. */
export const CellChoices = ({
  sheet,
  position,
  isFloating = false,
}: CellChoicesProps): ReactNode => {
  const services = useServices();
  const choices = useListChoices(sheet, position);
  if (choices.length === 0 && !isDateCell(sheet, position)) return null;

  const cellValue = getCell(sheet, position).content.value;
  const row = (
    <View className="flex-row items-center px-1.5 py-0.5">
      {choices.length > MAX_CHIP_COUNT && (
        <IconButton
          icon="text-search"
          label="Search choices"
          onPress={() => router.navigate('/workbook/choices')}
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2 px-0.5"
      >
        {choices.length === 0 && (
          <Chip
            label="Today"
            onPress={() => void chooseCellValue(services, getTodayValue(sheet, new Date()))}
          />
        )}
        {choices.slice(0, MAX_CHIP_COUNT).map(({ text, value }) => (
          <Chip
            key={text}
            label={text}
            isSelected={value === cellValue}
            onPress={() => void chooseCellValue(services, value)}
          />
        ))}
      </ScrollView>
    </View>
  );
  if (!isFloating) return row;
  return (
    <View className="max-w-full self-start">
      <FloatingCard>{row}</FloatingCard>
    </View>
  );
};
