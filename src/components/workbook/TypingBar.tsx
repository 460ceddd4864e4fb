import type { ReactNode } from 'react';
import { View } from 'react-native';

import { advanceCellInput } from '@/actions/editing/cellInput';
import type { Sheet } from '@/workbook/workbook';

import { Button } from '../Button';
import { useServices } from '../ServicesContext';
import { CellChoices } from './CellChoices';
import { useSelectedCell } from './useSelectedCell';

interface TypingBarProps {
  sheet: Sheet;
}

/** Sits on the keyboard while the user types. */
export const TypingBar = ({ sheet }: TypingBarProps): ReactNode => {
  const services = useServices();
  const position = useSelectedCell(sheet);
  return (
    <View className="min-h-14 flex-row items-center gap-1 pr-2.5">
      <View className="flex-1">
        {position && <CellChoices sheet={sheet} position={position} />}
      </View>
      <Button isCompact icon="arrow-down" label="Next" onPress={() => advanceCellInput(services)} />
    </View>
  );
};
