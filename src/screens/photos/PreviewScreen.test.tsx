import { createJpeg, createOrientedJpeg } from '@test/createJpeg';
import { confirmPreview, findSavedPhotos, renderPreview } from '@test/photoScreens';
import { pressControl } from '@test/renderApp';
import { parseRange } from '@test/workbooks';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useSettingsStore } from '@/stores/settings.store';
import { getActiveSheet } from '@/stores/workbook.store';
import { getRangeSize } from '@/workbook/geometry';

const THREE_PHOTOS = [createJpeg(40), createJpeg(80), createJpeg(120)];

it('acceptance check 3: three gallery photos fill B2:B4 in order', async () => {
  const device = await renderPreview('B2:B4', THREE_PHOTOS);
  await confirmPreview();
  expect(await screen.findAllByRole('img', { name: /^Photo in B[234]/ })).toHaveLength(3);
  expect(await findSavedPhotos(device)).toMatchObject([
    { reference: 'B2', grayLevel: 40 },
    { reference: 'B3', grayLevel: 80 },
    { reference: 'B4', grayLevel: 120 },
  ]);
});

it('acceptance check 4: a sideways photo shows upright, turns clockwise and is saved so', async () => {
  const device = await renderPreview('B2', [createOrientedJpeg(6)]);
  await screen.findByText('As it will sit in the cell · 90 × 120 px');
  await pressControl('Rotate right');
  await screen.findByText('As it will sit in the cell · 160 × 120 px');
  await confirmPreview();
  expect(await findSavedPhotos(device)).toMatchObject([{ quadrants: 'blue yellow red green' }]);
});

it('acceptance check 5: a Keep ratio photo is saved undistorted inside its cell', async () => {
  const device = await renderPreview('B2', [createJpeg(40)]);
  await confirmPreview();
  expect(await findSavedPhotos(device)).toMatchObject([
    { reference: 'B2', bounds: { x: 20, y: 0, width: 160, height: 120 } },
  ]);
});

it('labels a page with its cell and what belongs there', async () => {
  await renderPreview('B2:B4', THREE_PHOTOS);
  await pressControl('Show B3');
  expect(screen.getByRole('heading', { name: 'B3 · Fence' })).toBeOnTheScreen();
});

it.each([
  { label: 'Fill cell', expectedSize: '200 × 120 px' },
  { label: 'Original', expectedSize: '40 × 30 px' },
])('draws the photo at $expectedSize for $label', async ({ label, expectedSize }) => {
  await renderPreview('B2', [createJpeg(40)]);
  await pressControl(label, 'radio');
  expect(await screen.findByText(`As it will sit in the cell · ${expectedSize}`)).toBeOnTheScreen();
});

it('warns of a custom size that is larger than the cell', async () => {
  await renderPreview('B2', [createJpeg(40)]);
  await pressControl('Custom', 'radio');
  fireEvent.changeText(screen.getByLabelText('Width'), '300');
  expect(await screen.findByText('Larger than the cell · 300 × 120 px')).toBeOnTheScreen();
});

it('disables Confirm, with the reason, for an invalid custom size', async () => {
  await renderPreview('B2', [createJpeg(40)]);
  await pressControl('Custom', 'radio');
  fireEvent.changeText(screen.getByLabelText('Height'), '9');
  expect(screen.getByText('Enter whole numbers from 10 to 4000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm 1 photo' })).toBeDisabled();
});

it('starts with the size that was used last', async () => {
  useSettingsStore.getState().setLastPhotoSize({ sizeMode: 'fill' });
  await renderPreview('B2', [createJpeg(40)]);
  expect(screen.getByRole('radio', { name: 'Fill cell' })).toBeChecked();
});

it('swaps the shown photo with the one that is pressed next', async () => {
  const device = await renderPreview('B2:B4', THREE_PHOTOS);
  await pressControl('Swap photos', 'switch');
  await pressControl('Swap with B3');
  await confirmPreview();
  expect(await findSavedPhotos(device)).toMatchObject([
    { reference: 'B2', grayLevel: 80 },
    { reference: 'B3', grayLevel: 40 },
    { reference: 'B4', grayLevel: 120 },
  ]);
});

it('shows the next photo after one is removed', async () => {
  await renderPreview('B2:B4', THREE_PHOTOS);
  await pressControl('Remove photo');
  await screen.findByText('Photo 1 of 2');
  expect(screen.getByRole('heading', { name: 'B3 · Fence' })).toBeOnTheScreen();
});

it('enlarges a small cell in the same undo step as its photo', async () => {
  await renderPreview('D8', [createJpeg(40)]);
  await pressControl('Enlarge 1 cell', 'checkbox');
  await confirmPreview();
  expect(getRangeSize(getActiveSheet(), parseRange('D8'))).toEqual({ width: 200, height: 150 });
  await pressControl('Undo');
  expect(getRangeSize(getActiveSheet(), parseRange('D8'))).toEqual({ width: 64, height: 20 });
});

it('explains a photo that cannot be read', async () => {
  await renderPreview('B2', [new Uint8Array([1, 2, 3])]);
  expect(await screen.findByText("This photo can't be read")).toBeOnTheScreen();
});

it('asks before a system back gesture discards picked photos', async () => {
  await renderPreview('B2:B4', THREE_PHOTOS);
  act(() => router.back());
  expect(await screen.findByText('Discard 3 photos?')).toBeOnTheScreen();
});
