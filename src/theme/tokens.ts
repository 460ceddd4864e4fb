import tokens from './tokens.json';

export const { colors, radii, fonts } = tokens;

export const MIN_TOUCH_TARGET_SIZE = 44;

/** Invisible, but not `transparent`, through which Android passes gestures to the grid below. */
export const TOUCH_BLOCKING_COLOR = '#00000001';
