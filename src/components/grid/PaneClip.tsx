import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '@/theme/tokens';
import type { PaneFlags } from '@/workbook/layout/viewport';

import { useGridContext } from './GridContext';

interface PaneClipProps extends PropsWithChildren {
  pane: PaneFlags;
  style?: ViewStyle;
}

/** An opaque view from the corner of the grid to the far edges of `pane`, which a line marks if frozen. */
export const PaneClip = ({ pane, style, children }: PaneClipProps): ReactNode => {
  const { viewport, metrics } = useGridContext();
  const { hasFrozenRows, hasFrozenColumns } = pane;

  const sizeStyle = useAnimatedStyle(() => {
    const { size, headerSize, frozenSize } = metrics.get();
    const getFrozenEnd = (side: 'width' | 'height'): number =>
      Math.min(
        Math.round(headerSize[side] + frozenSize[side] * viewport.get().zoom) + 1,
        size[side],
      );
    return {
      width: hasFrozenColumns ? getFrozenEnd('width') : size.width,
      height: hasFrozenRows ? getFrozenEnd('height') : size.height,
    };
  });

  return (
    <Animated.View style={[styles.clip, style, sizeStyle]}>
      {children}
      {hasFrozenRows && <View className="absolute inset-x-0 bottom-0 h-px bg-neutral-400" />}
      {hasFrozenColumns && <View className="absolute inset-y-0 right-0 w-px bg-neutral-400" />}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    left: 0,
    top: 0,
    overflow: 'hidden',
    backgroundColor: colors.sheet,
  },
});
