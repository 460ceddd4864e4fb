import { createJpeg } from '@test/createJpeg';
import { changeAppState, pickIntoPreview, renderPhotoSource } from '@test/photoScreens';
import { pressControl } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const renderCamera = async (
  reference = 'B2:B4',
  device = createTestDevice(),
): Promise<TestDevice> => {
  await renderPhotoSource(reference, device);
  await pressControl('Camera');
  await screen.findByRole('button', { name: 'Close camera' });
  return device;
};

const takeFirstShot = async (): Promise<void> => {
  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'Retake B2' });
};

const getViewProps = ({ services }: TestDevice) => services.camera.CameraView.mock.lastCall?.[0];

it('names the next cell and what belongs there', async () => {
  await renderCamera();
  await takeFirstShot();
  expect(screen.getByRole('status')).toHaveTextContent('B3Fence');
});

it('counts the shots against the cells', async () => {
  await renderCamera();
  await takeFirstShot();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

it('offers Done from the first shot', async () => {
  await renderCamera();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  await takeFirstShot();
  expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
});

it('disables the shutter once every cell has a photo', async () => {
  await renderCamera('B2');
  await takeFirstShot();
  expect(screen.getByText('Every cell has a photo')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('returns to a cell when its thumbnail is pressed', async () => {
  await renderCamera();
  await takeFirstShot();
  await pressControl('Retake B2');
  expect(await screen.findByRole('status', { name: /^Retake/ })).toHaveTextContent(/^B2Gate/);
});

it('asks before a system back gesture discards shots', async () => {
  await renderCamera();
  await takeFirstShot();
  act(() => router.back());
  await pressControl('Discard 1 photo');
  expect(await screen.findByRole('button', { name: 'Insert Photo' })).toBeOnTheScreen();
});

it('keeps the shots when the user comes back from the preview', async () => {
  await renderCamera();
  await takeFirstShot();
  await pressControl('Done');
  await screen.findByText('Photo 1 of 1');
  act(() => router.back());
  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

it('reports a failed capture and stays on its cell', async () => {
  const { services } = await renderCamera();
  services.camera.capturePhoto.mockRejectedValueOnce(new Error('camera closed'));
  await pressControl('Take photo');
  expect(await screen.findByText('That shot failed')).toBeOnTheScreen();
  expect(screen.getByRole('status')).toHaveTextContent('B2Gate');
});

it('captures with the chosen flash mode', async () => {
  const { services } = await renderCamera();
  await pressControl('Flash auto');
  await takeFirstShot();
  expect(services.camera.capturePhoto).toHaveBeenCalledWith('on');
});

it('turns the torch on', async () => {
  const device = await renderCamera();
  await pressControl('Torch', 'switch');
  expect(getViewProps(device)?.isTorchOn).toBe(true);
});

it('steps the zoom', async () => {
  const device = await renderCamera();
  await pressControl('Zoom 1×');
  expect(getViewProps(device)?.zoom).toBe(2);
});

it('focuses where the viewfinder is tapped', async () => {
  const { services } = await renderCamera();
  await screen.findByRole('button', { name: 'Zoom 1×' });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('viewfinder-tap'), [
      { state: State.ACTIVE, x: 30, y: 40 },
    ]),
  );
  expect(services.camera.focusAtPoint).toHaveBeenCalledWith({ x: 30, y: 40 });
});

it('runs the camera only while the app is in the foreground', async () => {
  const device = await renderCamera();
  await screen.findByRole('button', { name: 'Zoom 1×' });
  changeAppState('background');
  expect(getViewProps(device)?.isActive).toBe(false);
  changeAppState('active');
  expect(getViewProps(device)?.isActive).toBe(true);
});

it('starts the camera again after an error', async () => {
  const device = await renderCamera();
  await takeFirstShot();
  act(() => getViewProps(device)?.onError(new Error('Camera is in use')));
  await pressControl('Try again');
  await pressControl('Take photo');
  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

it('offers the gallery on a device without a camera', async () => {
  const device = createTestDevice();
  device.services.camera.getCapabilities.mockResolvedValue(null);
  await renderCamera('B2', device);
  await screen.findByText('No camera found');
  await pickIntoPreview(device, [createJpeg(40)]);
  expect(await screen.findByRole('img', { name: 'Preview of B2' })).toBeOnTheScreen();
});
