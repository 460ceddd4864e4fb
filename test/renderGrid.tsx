import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Grid } from '@/components/grid/Grid';
import { ServicesContext } from '@/components/ServicesContext';
import { getSession } from '@/stores/workbook.store';
import { loadSheets } from '@/workbook/workbook';

import { buildXlsx, type SheetDefinition } from './buildXlsx';
import { waitForGrid } from './gridGestures';
import { openTestSession } from './session';
import { mockMeasuredSize } from './setupLayout';
import type { TestDevice } from './testDevice';

interface RenderedGrid extends TestDevice {
  onPicturePress: jest.Mock;
  onSelectedCellPress: jest.Mock;
}

/** Renders only the grid of the open session, at its size on a 390 × 844 phone. Turns on fake timers. */
export const renderSessionGrid = async (device: TestDevice): Promise<RenderedGrid> => {
  const callbacks = { onPicturePress: jest.fn(), onSelectedCellPress: jest.fn() };
  await loadSheets(getSession().workbook.sheets);
  jest.useFakeTimers();
  mockMeasuredSize({ width: 390, height: 624 });
  render(
    <ServicesContext value={device.services}>
      <GestureHandlerRootView>
        <Grid bottomInset={0} {...callbacks} />
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  await waitForGrid();
  return { ...device, ...callbacks };
};

export const renderGrid = async (...sheets: SheetDefinition[]): Promise<RenderedGrid> =>
  renderSessionGrid(await openTestSession(await buildXlsx({ sheets })));

export const listHiddenElements = (testId: string): ReturnType<typeof screen.queryAllByTestId> =>
  screen.queryAllByTestId(testId, { includeHiddenElements: true });
