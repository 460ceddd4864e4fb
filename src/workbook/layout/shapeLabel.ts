import type { Rectangle, Shape } from '../drawing';
import { DEFAULT_STYLE, type Font } from '../style';
import type { TextBox } from './cellText';
import { getLineHeight } from './fontMetrics';
import { measureLines } from './textBlock';
import { takeFittingLines } from './textFit';
import { joinLines, wrapSpans } from './textLines';

const KIND_LABELS: Record<Shape['kind'], string> = {
  chart: 'Chart',
  shape: 'Shape',
  unsupportedPicture: 'Picture',
};

const LABEL_FONT: Font = { ...DEFAULT_STYLE.font, size: 10, color: '#404040' };
const LABEL_PADDING = 3;
const MIN_LABELED_WIDTH = 44;

/** A check box or option button, whose text starts with the symbol of its state. It needs no outline. */
export const isToggleControl = ({ text }: Shape): boolean => /^[☐☒○●]/.test(text);

/** A shape's own text stands alone. Any other label starts with the kind of object. */
export const getShapeLabel = ({ kind, text }: Shape): string => {
  if (text.trim() === '') return KIND_LABELS[kind];
  return kind === 'shape' ? text : `${KIND_LABELS[kind]}: ${text}`;
};

/** Returns null for a shape without text whose `bounds` are too small for a label. */
export const layOutShapeLabel = (shape: Shape, bounds: Rectangle): TextBox | null => {
  const isTooSmall = bounds.width < MIN_LABELED_WIDTH || bounds.height < getLineHeight(LABEL_FONT);
  if (isTooSmall && shape.text.trim() === '') return null;
  const spans = [{ text: getShapeLabel(shape), font: LABEL_FONT }];
  const lines = takeFittingLines(wrapSpans(spans, bounds.width - 2 * LABEL_PADDING), bounds.height);
  const size = measureLines(lines);
  const alignment = isToggleControl(shape) ? 'left' : 'center';
  const x = bounds.x + (alignment === 'left' ? LABEL_PADDING : (bounds.width - size.width) / 2);
  const y = bounds.y + (bounds.height - size.height) / 2;
  return {
    spans: joinLines(lines),
    bounds: { x, y, ...size },
    lineCount: lines.length,
    alignment,
    rotation: 0,
  };
};
