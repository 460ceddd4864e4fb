import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildXlsx } from '@test/buildXlsx';
import { changeAppState } from '@test/photoScreens';
import { pressControl, renderApp, renderWorkbook } from '@test/renderApp';
import { openTestSession, restartApp } from '@test/session';
import { enterValue, insertShots, takeShots } from '@test/sessionEdits';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import noop from 'lodash/noop';

import { closeWorkbook } from '@/actions/drafts/closeWorkbook';

const EMPTY_STATE_TEXT = 'Open an .xlsx file to begin';
const RECENT_FILE_NAME_PATTERN = /^report\.xlsx,/;

let workbookBytes: Uint8Array;

beforeAll(async () => {
  workbookBytes = await buildXlsx();
});

const renderWithRecentFile = async (device = createTestDevice()): Promise<TestDevice> => {
  await openTestSession(workbookBytes, device);
  await closeWorkbook(device.services);
  return renderApp(await restartApp(device));
};

const renderWithDraft = async (
  makeChanges: (device: TestDevice) => Promise<unknown>,
): Promise<void> => {
  const device = await openTestSession(workbookBytes);
  await makeChanges(device);
  await renderApp(await restartApp(device));
};

describe('Home', () => {
  it('acceptance check 1: a fresh install shows the empty state and Open file', async () => {
    await renderApp();

    expect(await screen.findByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open file' })).toBeEnabled();
  });

  it('shows no empty state while the stored state is being read', async () => {
    const device = createTestDevice();
    jest.spyOn(device.services.storage, 'listDirectory').mockReturnValue(new Promise(noop));

    await renderApp(device);

    expect(screen.queryByText(EMPTY_STATE_TEXT)).not.toBeOnTheScreen();
  });

  it('shows the empty state when the stored list is unreadable', async () => {
    await AsyncStorage.setItem('cellshot.recentFiles', '{"state":');

    await renderApp();

    expect(await screen.findByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
  });

  it('opens Settings', async () => {
    await renderApp();

    await pressControl('Settings');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('is shown for an unknown route', async () => {
    await renderApp();

    act(() => router.push('/unknown'));

    expect(await screen.findByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});

describe('opening a file', () => {
  it('shows the sample report', async () => {
    await renderApp();

    await pressControl('Try a sample report');

    expect(await screen.findAllByRole('tab')).toHaveLength(3);
  });

  it('opens one picker for a double tap', async () => {
    const { pickFile } = await renderApp();
    const openButton = screen.getByRole('button', { name: 'Open file' });

    fireEvent.press(openButton);
    fireEvent.press(openButton);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('shows that a picked file has not arrived yet', async () => {
    const { pickFile } = await renderApp();
    pickFile.mockReturnValueOnce(new Promise(noop));

    await pressControl('Open file');

    expect(await screen.findByRole('button', { name: 'Waiting for the file…' })).toBeDisabled();
  });

  it('refuses a .csv file with the message and "Choose another"', async () => {
    const { pickFile } = await renderApp();
    pickFile.mockResolvedValueOnce({ name: 'stock.csv', bytes: Buffer.from('Bolt,12') });

    await pressControl('Open file');

    expect(
      await screen.findByText("This file can't be opened (.xlsx only, not password-protected)"),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another' })).toBeOnTheScreen();
  });

  it('warns about a file above 30 MB', async () => {
    const { pickFile } = await renderApp();
    pickFile.mockResolvedValueOnce({ name: 'large.xlsx', bytes: new Uint8Array(31 * 1024 * 1024) });

    await pressControl('Open file');

    expect(await screen.findByText(/large\.xlsx is 31\.0 MB/)).toBeOnTheScreen();
  });

  it('stays on Home after Cancel in the progress dialog', async () => {
    const { faults } = await renderApp();
    faults.fileDelayMs = 2000;
    await pressControl('Try a sample report');
    await screen.findByRole('progressbar', { name: 'Opening Harbour yard.xlsx' });

    await pressControl('Cancel');

    await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
  });
});

describe('a recent file', () => {
  it('shows its name, when it was last opened and its size', async () => {
    await renderWithRecentFile();

    expect(
      screen.getByRole('button', { name: /^report\.xlsx, Today, \d\d:\d\d · 2 KB$/ }),
    ).toBeOnTheScreen();
  });

  it('is dated yesterday when the app returns to the foreground a day later', async () => {
    await renderWithRecentFile();
    jest.setSystemTime(new Date().setDate(new Date().getDate() + 1));

    changeAppState('active');

    expect(screen.getByText('Yesterday · 2 KB')).toBeOnTheScreen();
  });

  it('is marked as a copy when the picker returned one', async () => {
    const device = createTestDevice();
    device.faults.documentAccess = 'needsDirectory';

    await renderWithRecentFile(device);

    expect(screen.getByText(/ · Copy$/)).toBeOnTheScreen();
  });

  it('leaves the sample report reachable', async () => {
    await renderWithRecentFile();

    expect(screen.getByRole('button', { name: 'Try a sample report' })).toBeOnTheScreen();
  });

  it('reopens on a tap', async () => {
    await renderWithRecentFile();

    await pressControl(RECENT_FILE_NAME_PATTERN);

    expect(await screen.findByLabelText('Cell reference')).toBeOnTheScreen();
  });

  it('is removed with a toast when it no longer exists', async () => {
    const { files } = await renderWithRecentFile();
    files.delete('Downloads/report.xlsx');

    await pressControl(RECENT_FILE_NAME_PATTERN);

    expect(await screen.findByText(/report\.xlsx no longer exists/)).toBeOnTheScreen();
    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
  });

  it('is shared from its menu', async () => {
    const { services } = await renderWithRecentFile();

    await pressControl('Options for report.xlsx');
    await pressControl('Share');

    await waitFor(() => expect(services.sharing.shareWorkbook).toHaveBeenCalledTimes(1));
  });

  it('is removed from its menu', async () => {
    await renderWithRecentFile();

    await pressControl('Options for report.xlsx');
    await pressControl('Remove');

    expect(await screen.findByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
  });
});

describe('a draft card', () => {
  it('names the file and the number of photos', async () => {
    await renderWithDraft((device) => insertShots(device, 'B1:B2', 2));

    expect(screen.getByText('Unsaved work in report')).toBeOnTheScreen();
    expect(screen.getByText(/^2 photos · last change today, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('continues in the workbook with unsaved changes', async () => {
    await renderWithDraft((device) => enterValue(device, 'A1', 'edited'));

    await pressControl('Continue');

    expect(await screen.findByText('Unsaved')).toBeOnTheScreen();
  });

  it('continues in the camera, with the grid under it', async () => {
    await renderWithDraft((device) => takeShots(device, 'B1:B5', 2));

    await pressControl('Continue');
    await pressControl('Close camera');
    await pressControl('Discard 2 photos');

    expect(await screen.findByLabelText('Cell reference')).toBeOnTheScreen();
  });

  it('disappears after a confirmed Discard', async () => {
    await renderWithDraft((device) => enterValue(device, 'A1', 'edited'));

    await pressControl('Discard');
    const dialog = await waitFor(() => screen.UNSAFE_getByProps({ role: 'dialog' }));
    fireEvent.press(within(dialog).getByRole('button', { name: 'Discard' }));

    await waitFor(() =>
      expect(
        screen.queryByText('Unsaved work in report', { includeHiddenElements: true }),
      ).not.toBeOnTheScreen(),
    );
  });

  it('asks for an update when a newer version wrote the draft', async () => {
    const files = new Map([['storage/drafts/d1/journal.jsonl', Buffer.from('{"version":2}')]]);

    await renderApp(createTestDevice(files));

    expect(await screen.findByText(/Update the app to continue it/)).toBeOnTheScreen();
  });
});

describe('Open with', () => {
  it('replaces a workbook with unsaved changes, which Home then offers as a draft', async () => {
    const device = createTestDevice(new Map([['Mail/audit.xlsx', workbookBytes]]));
    const subscribe = jest.spyOn(device.services.documents, 'subscribeToIncomingUrls');
    await renderWorkbook(workbookBytes, device);
    await act(() => enterValue(device, 'A1', 'unsaved'));

    act(() => subscribe.mock.lastCall?.[0]('Mail/audit.xlsx'));
    await screen.findByRole('heading', { name: /^audit/ });
    await pressControl('Back');

    expect(await screen.findByText('Unsaved work in report')).toBeOnTheScreen();
  });
});
