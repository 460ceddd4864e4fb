import type { RenderOptions } from './images';
import { addWhiteBackground } from './imagesBackground.service';

const mockForeground = { dispose: jest.fn() };
const mockComposite = {
  saveToTemporaryFileAsync: jest.fn().mockResolvedValue('/cache/opaque.jpg'),
  dispose: jest.fn(),
};
const mockBackground = {
  renderIntoAsync: jest.fn().mockResolvedValue(mockComposite),
  dispose: jest.fn(),
};
const mockImages = {
  loadFromFileAsync: jest.fn().mockResolvedValue(mockForeground),
  createBlankImageAsync: jest.fn().mockResolvedValue(mockBackground),
};
const mockDeleteFile = jest.fn<void, [string]>();

jest.mock('react-native-nitro-image', () => ({
  get Images() {
    return mockImages;
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ delete: () => mockDeleteFile(uri) })),
}));

const JPEG_OPTIONS: RenderOptions = { maxSide: 1600, rotation: 0, format: 'jpeg' };

const { renderImage } = addWhiteBackground({
  renderImage: async (_sourceUri, { format }) => ({
    temporaryUri: `file:///cache/rendered.${format}`,
    pixelWidth: 400,
    pixelHeight: 300,
  }),
});

beforeEach(() => {
  jest.clearAllMocks();
});

it('draws a PNG over white', async () => {
  await renderImage('file:///plan.PNG', JPEG_OPTIONS);
  expect(mockImages.createBlankImageAsync).toHaveBeenCalledWith(400, 300, true, {
    r: 1,
    g: 1,
    b: 1,
  });
  expect(mockBackground.renderIntoAsync).toHaveBeenCalledWith(mockForeground, 0, 0, 400, 300);
});

it('returns the composite as a JPEG at quality 80', async () => {
  const { temporaryUri } = await renderImage('file:///plan.png', JPEG_OPTIONS);
  expect(temporaryUri).toBe('file:///cache/opaque.jpg');
  expect(mockComposite.saveToTemporaryFileAsync).toHaveBeenCalledWith('jpg', 80);
});

it('passes a JPEG source through', async () => {
  const { temporaryUri } = await renderImage('file:///shot.jpg', JPEG_OPTIONS);
  expect(temporaryUri).toBe('file:///cache/rendered.jpeg');
});

it('keeps the transparency of a PNG result', async () => {
  const { temporaryUri } = await renderImage('file:///logo.png', {
    ...JPEG_OPTIONS,
    format: 'png',
  });
  expect(temporaryUri).toBe('file:///cache/rendered.png');
});

it('deletes the intermediate PNG', async () => {
  await renderImage('file:///plan.png', JPEG_OPTIONS);
  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/rendered.png']]);
});

it('disposes of every native image when saving fails', async () => {
  mockComposite.saveToTemporaryFileAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(renderImage('file:///plan.png', JPEG_OPTIONS)).rejects.toThrow('ENOSPC');
  const images = [mockForeground, mockBackground, mockComposite];
  expect(images.map(({ dispose }) => dispose.mock.calls.length)).toEqual([1, 1, 1]);
});
