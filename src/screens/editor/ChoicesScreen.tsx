import type { ReactNode } from 'react';

import { chooseCellValue } from '@/actions/editing/chooseCellValue';
import { useServices } from '@/components/ServicesContext';
import { useCloseRoute } from '@/components/useCloseRoute';
import { ListPicker } from '@/components/workbook/ListPicker';
import { useListChoices } from '@/components/workbook/useListChoices';
import { useSelectedCell } from '@/components/workbook/useSelectedCell';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import type { CellValue } from '@/workbook/cell';
import type { CellPosition } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';
import { getCell } from '@/workbook/sheetCells';
import type { Sheet } from '@/workbook/workbook';

import { NotFoundScreen } from '../NotFoundScreen';

interface ChoiceListProps {
  sheet: Sheet;
  position: CellPosition;
}

const ChoiceList = ({ sheet, position }: ChoiceListProps): ReactNode => {
  const services = useServices();
  const closeRoute = useCloseRoute();
  const choices = useListChoices(sheet, position);

  const chooseValue = (value: CellValue): void => {
    if (closeRoute()) void chooseCellValue(services, value);
  };
  return (
    <ListPicker
      title={`Choices for ${formatCellReference(position)}`}
      items={choices}
      selectedValue={getCell(sheet, position).content.value}
      onSelect={chooseValue}
    />
  );
};

/** Searches the choices of the selected cell's list. */
export const ChoicesScreen = (): ReactNode => {
  const sheet = useSession(selectActiveSheet);
  const position = useSelectedCell(sheet);
  return position ? <ChoiceList sheet={sheet} position={position} /> : <NotFoundScreen />;
};
