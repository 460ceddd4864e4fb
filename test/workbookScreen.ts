import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressControl } from './renderApp';

/** Longer than any debounce or transition of the workbook screen. */
const SETTLE_TIMEOUT_MS = 300;

/** Lets the actions that a press has started run to their end. */
export const settleActions = (): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(SETTLE_TIMEOUT_MS));

export const pressAndSettle = async (name: string | RegExp, role?: string): Promise<void> => {
  await pressControl(name, role);
  await settleActions();
};

/** Selects `reference`, such as `B2` or `B2:B4`, through the reference box. */
export const selectCells = async (reference: string): Promise<void> => {
  await waitFor(() => expect(screen.getByLabelText('Cell reference')).toBeEnabled());
  fireEvent.changeText(screen.getByLabelText('Cell reference'), reference);
  fireEvent(screen.getByLabelText('Cell reference'), 'submitEditing');
  await screen.findByLabelText('Cell content');
};

/** Starts typing in `reference` and enters `text`, without committing it. */
export const typeText = async (reference: string, text: string): Promise<void> => {
  await selectCells(reference);
  fireEvent(screen.getByLabelText('Cell content'), 'focus');
  await screen.findByRole('button', { name: 'Confirm typing' });
  fireEvent.changeText(screen.getByLabelText('Cell content'), text);
};

export const chooseOverflowItem = async (itemName: string): Promise<void> => {
  await pressAndSettle('More');
  await pressAndSettle(itemName, 'menuitem');
};

export const openSheetMenu = async (sheetName: string): Promise<void> => {
  fireEvent(await screen.findByRole('tab', { name: sheetName }), 'longPress');
  await settleActions();
};

export const getTabNames = (): unknown[] =>
  screen.getAllByRole('tab').map((tab): unknown => tab.props.accessibilityLabel);
