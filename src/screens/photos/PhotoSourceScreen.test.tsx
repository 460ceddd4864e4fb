import { createJpeg } from '@test/createJpeg';
import { readFixture } from '@test/fixtures';
import {
  changeAppState,
  confirmPreview,
  findSavedPhotos,
  pickIntoPreview,
  renderPhotoSource,
} from '@test/photoScreens';
import { pressControl, renderWorkbook } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { selectCells } from '@test/workbookScreen';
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

it('warns that a photo will cover the text of a small cell', async () => {
  await renderWorkbook(readFixture('asset_register.xlsx'));
  await selectCells('A4');
  await pressControl('Insert Photo');
  expect(await screen.findByText('A photo will cover the text in A4')).toBeOnTheScreen();
});

it('does not warn of the placeholder text in a photo box', async () => {
  await renderWorkbook(readFixture('inspection_form.xlsx'));
  await selectCells('A3');
  await pressControl('Insert Photo');
  await screen.findByText('One photo, into A3');
  expect(screen.queryByRole('alert')).toBeNull();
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
