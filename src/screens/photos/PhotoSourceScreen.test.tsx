import { createJpeg } from '@test/createJpeg';
import {
  changeAppState,
  confirmPreview,
  findSavedPhotos,
  pickIntoPreview,
  renderPhotoSource,
} from '@test/photoScreens';
import { pressControl } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { screen } from 'expo-router/testing-library';

const renderDeniedCamera = async (): Promise<TestDevice> => {
  const device = createTestDevice();
  device.services.camera.hasPermission.mockReturnValue(false);
  device.services.camera.requestPermission.mockResolvedValue(false);
  await renderPhotoSource('B2', device);
  await pressControl('Camera');
  await screen.findByText('Camera access is off');
  return device;
};

it('names the cells that the photos will go into', async () => {
  await renderPhotoSource('B2:B4');
  expect(screen.getByText('Up to 3 photos, into B2, B3 and B4')).toBeOnTheScreen();
});

it('acceptance check 12: Gallery still inserts photos when the camera is denied', async () => {
  const device = await renderDeniedCamera();
  await pickIntoPreview(device, [createJpeg(40)]);
  await confirmPreview();
  expect(await findSavedPhotos(device)).toMatchObject([{ reference: 'B2', grayLevel: 40 }]);
});

it('links to the system settings when the camera is denied', async () => {
  const { services } = await renderDeniedCamera();
  await pressControl('Open settings');
  expect(services.camera.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('notices a permission granted in the system settings', async () => {
  const { services } = await renderDeniedCamera();
  services.camera.hasPermission.mockReturnValue(true);
  changeAppState('active');
  expect(screen.queryByText('Camera access is off')).toBeNull();
});
