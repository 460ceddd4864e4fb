import type { RenderOptions } from './images';
import { imageService } from './images.service';

const mockSource = { width: 0, height: 0, scale: 1, release: jest.fn() };
const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  crop: jest.fn(),
  resize: jest.fn(),
  flip: jest.fn(),
  rotate: jest.fn(),
  renderAsync: jest.fn(),
  release: jest.fn(),
};
const mockLoadImage = jest.fn();
const mockClearDiskCache = jest.fn();

jest.mock('expo-image', () => ({
  get Image() {
    return { loadAsync: mockLoadImage, clearDiskCache: mockClearDiskCache };
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const renderImage = (options: Partial<RenderOptions> = {}) =>
  imageService.renderImage('file:///source.jpg', {
    maxSide: 1600,
    rotation: 0,
    format: 'jpeg',
    ...options,
  });

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockSource, { width: 1600, height: 1200, scale: 1 });
  mockLoadImage.mockResolvedValue(mockSource);
  mockContext.renderAsync.mockResolvedValue(mockImage);
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///result.jpg', width: 1199, height: 1600 });
});

it('decodes at no more than maxSide', async () => {
  await renderImage({ maxSide: 1024 });
  expect(mockLoadImage).toHaveBeenCalledWith(
    { uri: 'file:///source.jpg' },
    { maxWidth: 1024, maxHeight: 1024 },
  );
});

it('saves a JPEG at quality 0.8', async () => {
  await renderImage();
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('reports the size that the manipulator returns', async () => {
  expect(await renderImage({ rotation: 90 })).toEqual({
    temporaryUri: 'file:///result.jpg',
    pixelWidth: 1199,
    pixelHeight: 1600,
  });
});

it("applies only the user's rotation", async () => {
  await renderImage({ rotation: 270 });
  expect(mockContext.rotate.mock.calls).toEqual([[270]]);
});

it('does not enlarge a small image', async () => {
  Object.assign(mockSource, { width: 800, height: 600 });
  await renderImage();
  expect(mockContext.resize).not.toHaveBeenCalled();
});

it('measures the decoded image in pixels, not points', async () => {
  Object.assign(mockSource, { width: 900, height: 1200, scale: 2 });
  await renderImage();
  expect(mockContext.resize).toHaveBeenCalledWith({ height: 1600 });
});

it('converts a crop to pixels, and ignores its padding', async () => {
  await renderImage({ crop: { left: 0.25, top: -0.1, right: 0.25, bottom: 0.5 } });
  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 400,
    originY: 0,
    width: 800,
    height: 600,
  });
});

it('releases every reference when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(renderImage()).rejects.toThrow('ENOSPC');
  const references = [mockSource, mockContext, mockImage];
  expect(references.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

it('leaves no copy of the original in the disk cache', async () => {
  await renderImage();
  expect(mockClearDiskCache).toHaveBeenCalledTimes(1);
});

it('loads an image only after the previous one is released', async () => {
  const releaseCounts: number[] = [];
  mockLoadImage.mockImplementation(async () => {
    releaseCounts.push(mockSource.release.mock.calls.length);
    return mockSource;
  });
  await Promise.all([renderImage(), renderImage(), renderImage()]);
  expect(releaseCounts).toEqual([0, 1, 2]);
});

it('renders the next image after one that cannot be decoded', async () => {
  mockLoadImage.mockRejectedValueOnce(new Error('Failed to load an image'));
  const results = await Promise.allSettled([renderImage(), renderImage()]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
