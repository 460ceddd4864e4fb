import { decodeXstring, encodeXstring } from './escape';

describe.each([
  ['a carriage return', 'a\r\nb', 'a_x000D_\nb'],
  ['a control character', '\u0001', '_x0001_'],
  ['the text of an escape', '_x000D_', '_x005F_x000D_'],
  ['an incomplete escape before a control character', '_x0041\u0001', '_x005F_x0041_x0001_'],
  ['a lone surrogate', '\ud83d', '_xD83D_'],
  ['an emoji', '📷', '📷'],
])('%s', (_, text, xstring) => {
  it('is encoded', () => {
    expect(encodeXstring(text)).toBe(xstring);
  });

  it('is decoded', () => {
    expect(decodeXstring(xstring)).toBe(text);
  });
});
