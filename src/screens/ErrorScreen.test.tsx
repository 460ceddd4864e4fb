import { buildXlsx } from '@test/buildXlsx';
import { pressControl, renderWorkbook } from '@test/renderApp';
import { enterValue, readValue } from '@test/sessionEdits';
import { createTestDevice } from '@test/testDevice';
import { selectCells } from '@test/workbookScreen';
import { act, screen } from 'expo-router/testing-library';
import noop from 'lodash/noop';

const FailingCameraView = (): never => {
  throw new Error('CameraView failed to render');
};

beforeEach(async () => {
  const device = createTestDevice();
  device.services.camera.CameraView.mockImplementation(FailingCameraView);
  await renderWorkbook(await buildXlsx(), device);
  await act(() => enterValue(device, 'A1', 'unsaved'));
  await selectCells('B2');
  await pressControl('Insert Photo');
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  await pressControl(/^Camera/);
});

afterEach(() => jest.mocked(console).error.mockRestore());

describe('a render error', () => {
  it('shows the error screen with the details', async () => {
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByText('Error: CameraView failed to render')).toBeOnTheScreen();
  });

  it('keeps the unsaved work as a draft that Home continues', async () => {
    await pressControl('Back to Home');
    await pressControl('Continue');
    await screen.findByText('Unsaved');

    expect(readValue('A1')).toBe('unsaved');
  });
});
