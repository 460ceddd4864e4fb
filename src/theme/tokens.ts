import tokens from './tokens.json';

export const { colors, radii, fonts } = tokens;

export const MIN_TOUCH_TARGET_SIZE = 44;

/** Invisible, but not `transparent`, through which Android passes gestures to the grid below. */
export const TOUCH_BLOCKING_COLOR = '#00000001';

/** Limits of the system's font scale. Text that takes neither of them grows without one. */
export const maxFontScales = {
  /** For text that shares a fixed area with a photo or with its neighbors. */
  compact: 1.3,
  /** For text that is large already, or that stays on one line. */
  title: 1.6,
};
