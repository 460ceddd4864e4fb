import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { redirectSystemPath } from '../../app/+native-intent';
import { subscribeToIncomingUrls } from './incomingDocuments.service';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  getInitialURL: jest.fn(async () => null),
  getLinkingURL: jest.fn(() => null),
}));

const FILE_URL = Platform.OS === 'ios' ? 'file:///Inbox/a.xlsx' : 'content://mail/attachments/1';

const emitUrl = (url: string): void => jest.mocked(addEventListener).mock.lastCall?.[1]({ url });

describe('subscribeToIncomingUrls', () => {
  it('reports the file that launched the app', async () => {
    if (Platform.OS === 'ios') jest.mocked(getLinkingURL).mockReturnValueOnce(FILE_URL);
    else jest.mocked(getInitialURL).mockResolvedValueOnce(FILE_URL);

    expect(await new Promise((resolve) => subscribeToIncomingUrls(resolve))).toBe(FILE_URL);
  });

  it('reports a file that arrives while the app runs', () => {
    const listener = jest.fn();
    subscribeToIncomingUrls(listener);

    emitUrl(FILE_URL);

    expect(listener.mock.calls).toEqual([[FILE_URL]]);
  });

  it('ignores a deep link', () => {
    const listener = jest.fn();
    subscribeToIncomingUrls(listener);

    emitUrl('cellshot://settings');

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = subscribeToIncomingUrls(listener);

    unsubscribe();
    emitUrl(FILE_URL);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('redirectSystemPath', () => {
  it('starts at Home when a file launches the app', () => {
    expect(redirectSystemPath({ path: FILE_URL, initial: true })).toBe('/');
  });

  it('stays on the current screen when a file arrives later', () => {
    expect(redirectSystemPath({ path: FILE_URL, initial: false })).toBeNull();
  });

  it('passes a deep link to the router', () => {
    expect(redirectSystemPath({ path: 'cellshot://settings', initial: false })).toBe(
      'cellshot://settings',
    );
  });
});
