import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { buildPhotoForm } from './photoForm';
import { listSavedPhotos, setPickerResult } from './photoSession';
import { pressControl, renderWorkbook } from './renderApp';
import type { SavedPhoto } from './savedPhotos';
import { createTestDevice, type TestDevice } from './testDevice';
import { selectCells } from './workbookScreen';

/** Renders the form of `buildPhotoForm`, and opens the source sheet for `reference`. */
export const renderPhotoSource = async (
  reference: string,
  device = createTestDevice(),
): Promise<TestDevice> => {
  await renderWorkbook(await buildPhotoForm(), device);
  await selectCells(reference);
  await pressControl('Insert Photo');
  await screen.findByText('Insert photos');
  return device;
};

export const pickIntoPreview = async (device: TestDevice, photos: Uint8Array[]): Promise<void> => {
  setPickerResult(device, photos);
  await pressControl(/gallery$/i);
  await screen.findByRole('button', { name: /^Confirm/ });
};

export const renderPreview = async (
  reference: string,
  photos: Uint8Array[],
): Promise<TestDevice> => {
  const device = await renderPhotoSource(reference);
  await pickIntoPreview(device, photos);
  return device;
};

export const confirmPreview = async (): Promise<void> => {
  await pressControl(/^Confirm/);
  await screen.findByRole('button', { name: 'Insert Photo' });
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Confirm/ })).toBeNull());
};

/** `waitFor` advances the fake timers, which the writer and the reader wait on. */
export const findSavedPhotos = async (device: TestDevice): Promise<SavedPhoto[]> =>
  await waitFor(() => listSavedPhotos(device));

/** React Native's Jest preset replaces `AppState` with a mock that only records its listeners. */
export const changeAppState = (status: AppStateStatus): void =>
  act(() => {
    AppState.currentState = status;
    for (const [, listener] of jest.mocked(AppState).addEventListener.mock.calls) listener(status);
  });
