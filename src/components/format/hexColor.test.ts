import { isLightColor, parseHexColor } from './hexColor';

describe('parseHexColor', () => {
  it.each([
    ['FFF2CC', '#FFF2CC'],
    [' #fff2cc ', '#FFF2CC'],
    ['fc0', '#FFCC00'],
  ])('parses %j', (text, expectedColor) => {
    expect(parseHexColor(text)).toBe(expectedColor);
  });

  it.each(['', 'FFF2C', 'FFF2CC00', 'yellow'])('rejects %j', (text) => {
    expect(parseHexColor(text)).toBeNull();
  });
});

describe('isLightColor', () => {
  it.each([
    ['#FFFF00', true],
    ['#0070C0', false],
  ])('classifies %s', (color, expected) => {
    expect(isLightColor(color)).toBe(expected);
  });
});
