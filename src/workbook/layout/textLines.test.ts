import { DEFAULT_STYLE } from '../style';
import { measureText } from './fontMetrics';
import { clipLine, wrapSpans } from './textLines';

/** 16 px, at which a digit is 8.11 px wide and a space 3.62 px. */
const font = { ...DEFAULT_STYLE.font, size: 12 };

const wrapText = (text: string, maxWidth: number): string[] =>
  wrapSpans([{ text, font }], maxWidth).map((line) => line.map((span) => span.text).join(''));

describe('measureText', () => {
  it('uses the advance widths of Carlito', () => {
    expect(measureText('00 00', font)).toBeCloseTo(36.05);
  });

  it('measures an accented letter as its base letter', () => {
    expect(measureText('í', font)).toBeCloseTo(3.67);
  });

  it('measures an ideograph as one em', () => {
    expect(measureText('分電盤', font)).toBe(48);
  });
});

describe('wrapSpans', () => {
  it.each([
    ['at the last space that fits', '11 22 33', ['11 22', '33']],
    ['after a hyphen', '111-222', ['111-', '222']],
    ['inside a word that is wider than a line', '1234567', ['1234', '567']],
    ['between ideographs', '1 分電盤', ['1 分', '電盤']],
    ['at each line feed', '1\n\n2', ['1', '', '2']],
  ])('breaks %s', (_name, text, expectedLines) => {
    expect(wrapText(text, 38)).toEqual(expectedLines);
  });

  it('keeps leading spaces', () => {
    expect(wrapText('  1', 38)).toEqual(['  1']);
  });

  it('keeps the font of a run that continues on the next line', () => {
    const boldFont = { ...font, bold: true };
    expect(
      wrapSpans(
        [
          { text: '11 ', font },
          { text: '22 33', font: boldFont },
        ],
        38,
      ),
    ).toEqual([
      [
        { text: '11 ', font },
        { text: '22', font: boldFont },
      ],
      [{ text: '33', font: boldFont }],
    ]);
  });
});

it('never cuts an emoji in half', () => {
  expect(clipLine([{ text: '😀😀', font }], 0, 32)).toEqual([{ text: '😀', font }]);
});
