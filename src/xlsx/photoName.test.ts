import type { PhotoSize } from '@/workbook/drawing';

import { formatPhotoName, parsePhotoName } from './photoName';

describe.each<[string, PhotoSize]>([
  ['Cellshot photo 3 (v1, 1600x1200, ratio)', { sizeMode: 'ratio' }],
  ['Cellshot photo 3 (v1, 1600x1200, fill)', { sizeMode: 'fill' }],
  ['Cellshot photo 3 (v1, 1600x1200, original)', { sizeMode: 'original' }],
  [
    'Cellshot photo 3 (v1, 1600x1200, custom 300x20)',
    { sizeMode: 'custom', customWidth: 300, customHeight: 20 },
  ],
])('%s', (name, size) => {
  const photo = { size, pixelWidth: 1600, pixelHeight: 1200 };

  it('is formatted', () => {
    expect(formatPhotoName(photo, 3)).toBe(name);
  });

  it('is parsed', () => {
    expect(parsePhotoName(name)).toEqual(photo);
  });
});

it.each([
  'Picture 1',
  'Cellshot photo 3 (v2, 1600x1200, ratio)',
  'Cellshot photo 3 (v1, 0x0, ratio)',
])('does not take %s for a Cellshot photo', (name) => {
  expect(parsePhotoName(name)).toBeUndefined();
});
