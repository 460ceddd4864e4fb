import { createJpeg, createOrientedJpeg } from '@test/createJpeg';
import { tapCell } from '@test/gridGestures';
import { buildPhotoForm } from '@test/photoForm';
import {
  confirmPreview,
  findSavedPhotos,
  pickIntoPreview,
  renderPreview,
} from '@test/photoScreens';
import { pressControl, renderWorkbook } from '@test/renderApp';
import type { TestDevice } from '@test/testDevice';
import { fireEvent, screen } from 'expo-router/testing-library';

const PHOTO_NAME = /^Photo in B2/;

const renderPhotoActions = async (): Promise<TestDevice> => {
  const device = await renderPreview('B2', [createOrientedJpeg(1)]);
  await confirmPreview();
  await tapCell('B2');
  await screen.findByRole('button', { name: 'Change size' });
  return device;
};

it('acceptance check 6: a deleted photo returns with Undo', async () => {
  const device = await renderPhotoActions();
  await pressControl('Delete');
  await screen.findByText('Photo deleted');
  expect(screen.queryByRole('img', { name: PHOTO_NAME })).toBeNull();

  fireEvent.press(screen.getByText('Undo'));
  expect(await screen.findByRole('img', { name: PHOTO_NAME })).toBeOnTheScreen();
  expect(await findSavedPhotos(device)).toMatchObject([{ reference: 'B2' }]);
});

it("shows the label of the photo's cell", async () => {
  await renderPhotoActions();
  expect(screen.getByRole('heading', { name: 'B2 · Gate' })).toBeOnTheScreen();
});

it('rotates the photo', async () => {
  await renderPhotoActions();
  await pressControl('Rotate');
  expect(await screen.findByText('Keep ratio · 48 × 64 px')).toBeOnTheScreen();
});

it('replaces the photo', async () => {
  const device = await renderPhotoActions();
  await pressControl('Replace');
  await pickIntoPreview(device, [createJpeg(80)]);
  await confirmPreview();
  expect(await findSavedPhotos(device)).toMatchObject([{ reference: 'B2', grayLevel: 80 }]);
});

it('applies a size mode at once', async () => {
  await renderPhotoActions();
  await pressControl('Change size');
  await pressControl('Fill cell', 'radio');
  expect(await screen.findByText('200 × 120 px on the sheet')).toBeOnTheScreen();
});

it('applies a custom size with Apply', async () => {
  await renderPhotoActions();
  await pressControl('Change size');
  await pressControl('Custom', 'radio');
  fireEvent.changeText(screen.getByLabelText('Width'), '50');
  await pressControl('Apply');
  expect(await screen.findByText('50 × 120 px on the sheet')).toBeOnTheScreen();
});

it('opens the viewer', async () => {
  await renderPhotoActions();
  await pressControl('View full screen');
  expect(await screen.findByRole('img', { name: 'Full-screen photo' })).toBeOnTheScreen();
});

it("describes another program's picture", async () => {
  await renderWorkbook(await buildPhotoForm({ pictureRange: 'B2:B2' }));
  await tapCell('B2');
  expect(await screen.findByText('Added in another program · 200 × 120 px')).toBeOnTheScreen();
});
