import type { ViewStyle } from 'react-native';

import { colors } from './tokens';

/** The colors of a chip, a tile or a card that is one of several options. */
export const getOptionStyle = (isSelected = false): ViewStyle =>
  isSelected
    ? { borderColor: colors.accentOutline, backgroundColor: colors.accentContainer }
    : { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant };
