import type { PropsWithChildren, ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getLayerKey } from '@/workbook/layout/layers';
import type { Projection } from '@/workbook/layout/rectangle';
import { convertSheetToGridPoint, type PaneFlags } from '@/workbook/layout/viewport';

import { useGridContext } from './GridContext';
import { gridStyles } from './gridStyles';

interface SheetLayerProps extends PropsWithChildren {
  pane: PaneFlags;
  /** What the children's positions were computed with. */
  projection: Projection;
  /** Set for a header, which follows the sheet along this axis only. */
  axis?: 'x' | 'y';
}

const AnimatedLayer = ({ pane, projection, axis, children }: SheetLayerProps): ReactNode => {
  const { viewport, metrics } = useGridContext();
  // The worklet must capture these plain values, not `pane`, which holds the sheet.
  const { hasFrozenRows, hasFrozenColumns } = pane;
  const { x, y, zoom } = projection;
  const pixelRatio = PixelRatio.get();

  const animatedStyle = useAnimatedStyle(() => {
    const origin = { x, y, hasFrozenRows, hasFrozenColumns };
    const point = convertSheetToGridPoint(origin, viewport.get(), metrics.get().headerSize);
    const scale = viewport.get().zoom / zoom;
    return {
      transform: [
        { translateX: axis === 'y' ? 0 : Math.round(point.x * pixelRatio) / pixelRatio },
        { translateY: axis === 'x' ? 0 : Math.round(point.y * pixelRatio) / pixelRatio },
        { scaleX: axis === 'y' ? 1 : scale },
        { scaleY: axis === 'x' ? 1 : scale },
      ],
    };
  });

  return (
    <Animated.View testID="sheet-layer" style={[gridStyles.origin, animatedStyle]}>
      {children}
    </Animated.View>
  );
};

/**
 * Scrolls and zooms its children on the UI thread. A new projection mounts a new view: the children's
 * layout and an existing view's transform would not change in the same frame.
 */
export const SheetLayer = (props: SheetLayerProps): ReactNode => (
  <AnimatedLayer key={getLayerKey(props.projection)} {...props} />
);
