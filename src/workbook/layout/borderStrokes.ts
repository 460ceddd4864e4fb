import type { Border, BorderStyle } from '../style';

interface BorderStroke {
  /** In px at 100% zoom. */
  width: number;
  /** Alternating dash and gap lengths in px, as Excel draws them. */
  dashes?: readonly number[];
}

/** In ascending precedence. `double` is drawn as two thin lines. */
export const BORDER_STROKES: Record<BorderStyle, BorderStroke> = {
  hair: { width: 1, dashes: [1, 1] },
  dotted: { width: 1, dashes: [2, 2] },
  dashDotDot: { width: 1, dashes: [9, 3, 3, 3, 3, 3] },
  dashDot: { width: 1, dashes: [9, 3, 3, 3] },
  dashed: { width: 1, dashes: [3, 1] },
  thin: { width: 1 },
  mediumDashDotDot: { width: 2, dashes: [9, 3, 3, 3, 3, 3] },
  slantDashDot: { width: 2, dashes: [11, 1, 5, 1] },
  mediumDashDot: { width: 2, dashes: [9, 3, 3, 3] },
  mediumDashed: { width: 2, dashes: [9, 3] },
  medium: { width: 2 },
  thick: { width: 3 },
  double: { width: 1 },
};

const PRECEDENCE = Object.keys(BORDER_STROKES);

/** The border that shows on an edge which two cells share: the heavier one, or else the later. */
export const resolveSharedBorder = (
  earlier: Border | null,
  later: Border | null,
): Border | null => {
  if (!earlier || !later) return earlier ?? later;
  return PRECEDENCE.indexOf(earlier.style) > PRECEDENCE.indexOf(later.style) ? earlier : later;
};
