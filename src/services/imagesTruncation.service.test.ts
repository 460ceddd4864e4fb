import { fakeFileSystem } from '@test/fakeExpoFileSystem';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import { isStorageFullError } from './fileErrors';
import type { RenderedImage, RenderOptions } from './images';
import { addTruncationCheck } from './imagesTruncation.service';

/** Renders with an image service whose result has the content `bytes`. */
const renderBytes = (format: RenderOptions['format'], bytes: number[]): Promise<RenderedImage> => {
  const temporaryUri = fakeFileSystem.addTemporaryFile(Uint8Array.from(bytes));
  return addTruncationCheck({
    renderImage: async () => ({ temporaryUri, pixelWidth: 4, pixelHeight: 3 }),
  }).renderImage('file:///source.jpg', { maxSide: 1600, rotation: 0, format });
};

it('accepts a complete JPEG', async () => {
  expect(await renderBytes('jpeg', [0xff, 0xd8, 0xff, 0xd9])).toMatchObject({ pixelWidth: 4 });
});

it('accepts a complete PNG', async () => {
  expect(await renderBytes('png', [0x89, 0xae, 0x42, 0x60, 0x82])).toMatchObject({ pixelWidth: 4 });
});

if (Platform.OS === 'android') {
  it.each([
    { title: 'a truncated JPEG', format: 'jpeg' as const, bytes: [0xff, 0xd8, 0x01] },
    { title: 'a truncated PNG', format: 'png' as const, bytes: [0x89, 0x50, 0x4e, 0x47] },
    { title: 'an empty file', format: 'jpeg' as const, bytes: [] },
  ])('reports $title as full storage', async ({ format, bytes }) => {
    expect(await renderBytes(format, bytes).catch(isStorageFullError)).toBe(true);
  });

  it('deletes a truncated file', async () => {
    await renderBytes('jpeg', [0xff, 0xd8, 0x01]).catch(noop);

    expect(fakeFileSystem.listAppFiles()).toEqual([]);
  });
}
