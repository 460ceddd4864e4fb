import { changeSizeMode, createPhotoSizeInput, parseCustomLength } from './photoSizeInput';

it.each([
  ['10', 10],
  ['4000', 4000],
  [' 320 ', 320],
  ['３２０', 320],
])('reads the custom length "%s"', (text, expectedLength) => {
  expect(parseCustomLength(text)).toBe(expectedLength);
});

it.each(['', '9', '4001', '12.5', '1,000', '1e3', '-20'])(
  'rejects the custom length "%s"',
  (text) => {
    expect(parseCustomLength(text)).toBeNull();
  },
);

it('starts Custom from the suggested size, within the limits', () => {
  const input = createPhotoSizeInput({ sizeMode: 'ratio' });
  expect(changeSizeMode(input, 'custom', { width: 122.7, height: 4 })).toEqual({
    sizeMode: 'custom',
    widthText: '123',
    heightText: '10',
  });
});

it('keeps a typed custom size across a change of mode', () => {
  const input = { sizeMode: 'fill', widthText: '300', heightText: '200' } as const;
  expect(changeSizeMode(input, 'custom', { width: 50, height: 50 }).widthText).toBe('300');
});
