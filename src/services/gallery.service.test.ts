import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { galleryService } from './gallery.service';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);
const getPendingResult = jest.mocked(getPendingResultAsync);

const createResult = (...uris: string[]) => ({
  canceled: false as const,
  assets: uris.map((uri) => ({ uri, width: 4, height: 3 })),
});

beforeEach(() => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });
});

it('returns the photos in the order picked', async () => {
  launchPicker.mockResolvedValue(createResult('file:///b.jpg', 'file:///a.jpg'));
  expect(await galleryService.pickPhotos(3)).toEqual(['file:///b.jpg', 'file:///a.jpg']);
});

it('receives only the chosen photos, without requesting access to the library', async () => {
  await galleryService.pickPhotos(3);
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('returns no photos when the picker is canceled', async () => {
  expect(await galleryService.pickPhotos(3)).toEqual([]);
});

it.each([
  { maxCount: 1, expectedOptions: { selectionLimit: 1, allowsMultipleSelection: false } },
  { maxCount: 3, expectedOptions: { selectionLimit: 3, allowsMultipleSelection: true } },
  { maxCount: 2000, expectedOptions: { selectionLimit: 100, allowsMultipleSelection: true } },
])('limits the selection for maxCount $maxCount', async ({ maxCount, expectedOptions }) => {
  await galleryService.pickPhotos(maxCount);
  expect(launchPicker).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
});

it('asks for the originals, without re-encoding', async () => {
  await galleryService.pickPhotos(3);
  expect(launchPicker).toHaveBeenLastCalledWith(expect.objectContaining({ quality: 1 }));
});

it('returns the photos of a pick that outlived the app', async () => {
  getPendingResult.mockResolvedValue(createResult('file:///a.jpg'));
  expect(await galleryService.getPendingPhotos()).toEqual(['file:///a.jpg']);
});

it('returns no pending photos when there was no such pick', async () => {
  getPendingResult.mockResolvedValue(null);
  expect(await galleryService.getPendingPhotos()).toEqual([]);
});

it('rejects when the pending pick failed', async () => {
  getPendingResult.mockResolvedValue({ code: 'ERR_READ', message: 'cannot read' });
  await expect(galleryService.getPendingPhotos()).rejects.toThrow('ERR_READ');
});
