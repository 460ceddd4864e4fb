import sumBy from 'lodash/sumBy';

import type { Font } from '../style';
import { FULL_WIDTH_CHARACTERS, getLineHeight, measureText } from './fontMetrics';

export interface TextSpan {
  text: string;
  font: Font;
}

/** At least one span, whose text is empty on a blank line. */
export type TextLine = TextSpan[];

/** A line feed, or the text up to the next break opportunity together with its trailing spaces. */
const SEGMENT_PATTERN = new RegExp(
  `\\n|(?:[${FULL_WIDTH_CHARACTERS}]|-*[^\\n \\-${FULL_WIDTH_CHARACTERS}]+-?|-+) *| +`,
  'g',
);

export const measureLineWidth = (line: TextLine): number =>
  sumBy(line, ({ text, font }) => measureText(text, font));

export const measureLineHeight = (line: TextLine): number =>
  line.reduce((height, { font }) => Math.max(height, getLineHeight(font)), 0);

export const measureWidestLine = (lines: readonly TextLine[]): number =>
  lines.reduce((width, line) => Math.max(width, measureLineWidth(line)), 0);

/** A word that is wider than `maxWidth` may break after any character. */
const splitSegments = ({ text, font }: TextSpan, maxWidth: number): string[] =>
  (text.match(SEGMENT_PATTERN) ?? []).flatMap((segment) =>
    measureText(segment.trimEnd(), font) > maxWidth ? Array.from(segment) : segment,
  );

const appendText = (line: TextLine, text: string, font: Font): void => {
  const lastSpan = line.at(-1);
  if (lastSpan?.font === font) lastSpan.text += text;
  else line.push({ text, font });
};

const trimLineEnd = (line: TextLine): TextLine =>
  line.map((span) => (span === line.at(-1) ? { ...span, text: span.text.trimEnd() } : span));

/** Breaks `spans` at line feeds, and wherever a line would become wider than `maxWidth`. */
export const wrapSpans = (spans: readonly TextSpan[], maxWidth: number): TextLine[] => {
  const lines: TextLine[] = [];
  let line: TextLine = [];
  let lineWidth = 0;
  const endLine = (font: Font): void => {
    lines.push(line.length > 0 ? trimLineEnd(line) : [{ text: '', font }]);
    line = [];
    lineWidth = 0;
  };
  const appendSegment = (segment: string, font: Font): void => {
    const inkWidth = measureText(segment.trimEnd(), font);
    if (lineWidth > 0 && inkWidth > 0 && lineWidth + inkWidth > maxWidth) endLine(font);
    appendText(line, segment, font);
    lineWidth += measureText(segment, font);
  };
  for (const span of spans) {
    for (const segment of splitSegments(span, maxWidth)) {
      if (segment === '\n') endLine(span.font);
      else appendSegment(segment, span.font);
    }
    if (span === spans.at(-1)) endLine(span.font);
  }
  return lines;
};

/** Keeps the whole characters of `line` that lie between the distances `start` and `end`. */
export const clipLine = (line: TextLine, start: number, end: number): TextLine => {
  let offset = 0;
  return line.map(({ text, font }) => {
    let clippedText = '';
    for (const character of text) {
      const isPastStart = offset >= start;
      offset += measureText(character, font);
      if (offset > end) break;
      if (isPastStart) clippedText += character;
    }
    return { text: clippedText, font };
  });
};

export const scaleLine = (line: TextLine, scale: number): TextLine =>
  line.map(({ text, font }) => ({ text, font: { ...font, size: font.size * scale } }));

/** Joins `lines` with line feeds, in as few spans as their fonts allow. */
export const joinLines = (lines: readonly TextLine[]): TextSpan[] => {
  const spans: TextSpan[] = [];
  for (const line of lines) {
    const previousSpan = spans.at(-1);
    if (previousSpan) previousSpan.text += '\n';
    for (const { text, font } of line) appendText(spans, text, font);
  }
  return spans;
};
