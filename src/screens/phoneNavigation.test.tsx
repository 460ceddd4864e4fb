import { buildXlsx } from '@test/buildXlsx';
import { pressControl, renderApp, renderWorkbook } from '@test/renderApp';
import { openTestSession } from '@test/session';
import { enterValue, takeShots } from '@test/sessionEdits';
import { screen } from 'expo-router/testing-library';
import { ScreenStackItem } from 'react-native-screens';

let workbookBytes: Uint8Array;

beforeAll(async () => {
  workbookBytes = await buildXlsx();
});

describe('after the routes restart while a workbook is open', () => {
  it('returns to the workbook with its unsaved edits', async () => {
    const device = await openTestSession(workbookBytes);
    await enterValue(device, 'A1', 'unsaved');

    await renderApp(device);

    expect(await screen.findByText('Unsaved')).toBeOnTheScreen();
  });

  it('returns to the camera with its shots', async () => {
    const device = await openTestSession(workbookBytes);
    await takeShots(device, 'B1:B5', 2);

    await renderApp(device);

    expect(await screen.findByText('2 of 5')).toBeOnTheScreen();
  });
});

it('limits the iOS back swipe to the screen edge in both stacks', async () => {
  await renderWorkbook(workbookBytes);

  expect(screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props)).toMatchObject([
    { fullScreenSwipeEnabled: false },
    { fullScreenSwipeEnabled: false },
    { fullScreenSwipeEnabled: false },
  ]);
});

describe('an invisible layer over the grid has a background, which stops Android gestures', () => {
  it('under the menu', async () => {
    await renderWorkbook(workbookBytes);

    await pressControl('More');

    expect(screen.getByLabelText('Close menu')).toHaveStyle({ backgroundColor: '#00000001' });
  });

  it('under a bottom sheet', async () => {
    await renderWorkbook(workbookBytes);

    await pressControl('More');
    await pressControl('Sheet options', 'menuitem');

    expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props).toMatchObject({
      contentStyle: expect.arrayContaining([{ backgroundColor: '#00000001' }]) as unknown,
    });
  });
});
