import { StyleSheet, type ViewStyle } from 'react-native';

import type { Rectangle } from '@/workbook/drawing';

export const gridStyles = StyleSheet.create({
  /** Has no size, so a transform on it has its top-left corner as the origin. */
  origin: { position: 'absolute', left: 0, top: 0 },
  absolute: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
  untouchable: { pointerEvents: 'none' },
});

export const getFrameStyle = ({
  x,
  y,
  width,
  height,
}: Rectangle): Pick<ViewStyle, 'left' | 'top' | 'width' | 'height'> => ({
  left: x,
  top: y,
  width,
  height,
});

/** What a screen reader's double tap sends. */
export const ACTIVATE_ACTIONS = [{ name: 'activate' }];
