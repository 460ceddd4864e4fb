import { renderWorkbook } from '@test/renderApp';
import { pressAndSettle, selectCells, settleActions } from '@test/workbookScreen';
import { act, screen } from 'expo-router/testing-library';
import pull from 'lodash/pull';
import { BackHandler } from 'react-native';

type BackPressHandler = () => unknown;

let handlers: BackPressHandler[] = [];

/** As Android does, calls the handlers from the newest until one consumes the press. */
const pressBackButton = async (): Promise<void> => {
  await act(async () => handlers.some((handlePress) => handlePress()));
  await settleActions();
};

beforeEach(() => {
  handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    const handler = listener as BackPressHandler;
    handlers.unshift(handler);
    return { remove: () => void pull(handlers, handler) };
  });
});

describe("Android's back button", () => {
  it('turns drag-select off instead of leaving the workbook', async () => {
    await renderWorkbook();
    await pressAndSettle('Drag-select', 'switch');
    await pressBackButton();
    expect(screen.getByRole('switch', { name: 'Drag-select' })).not.toBeChecked();
  });

  it.each(['Border', 'More'])('closes what %s opened before it closes a mode', async (name) => {
    await renderWorkbook();
    await selectCells('A4');
    await pressAndSettle('Drag-select', 'switch');
    await pressAndSettle(name);
    await pressBackButton();
    expect(screen.queryByRole('button', { name: /^Close/ })).toBeNull();
    expect(screen.getByRole('switch', { name: 'Drag-select' })).toBeChecked();
  });
});
