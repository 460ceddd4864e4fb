import tokens from './tokens.json';

export const { colors, radii, fonts } = tokens;

export const MIN_TOUCH_TARGET_SIZE = 44;
