import type { PropsWithChildren, ReactNode } from 'react';
import { Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getHandlePoint, type SelectionHandle } from '@/workbook/layout/selectionHandles';

import { useGridContext } from '../GridContext';
import { gridStyles } from '../gridStyles';
import type { SelectionCorners } from './useSelectionCorners';

const START_LABEL_WIDTH = 72;

interface CornerMarkerProps extends PropsWithChildren {
  corner: SelectionHandle;
  /** The width that is kept on screen after the corner, for as long as the corner itself is. */
  width?: number;
}

/** Keeps its children at `corner` without scaling them, and hides them under headers and frozen panes. */
const CornerMarker = ({ corner, width = 0, children }: CornerMarkerProps): ReactNode => {
  const { viewport, metrics } = useGridContext();
  const animatedStyle = useAnimatedStyle(() => {
    const point = getHandlePoint(corner, viewport.get(), metrics.get());
    const gridWidth = metrics.get().size.width;
    const { x, y } = point ?? { x: 0, y: 0 };
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: x < gridWidth ? Math.min(x, gridWidth - width) : x },
        { translateY: y },
      ],
    };
  });
  return (
    <Animated.View style={[gridStyles.origin, gridStyles.untouchable, animatedStyle]}>
      {children}
    </Animated.View>
  );
};

/** The drag handles of the selection, or the label of the cell that a first long-press marked. */
export const SelectionMarkers = ({ handles, anchorCorner }: SelectionCorners): ReactNode => {
  const { isRightToLeft } = useGridContext();
  return (
    <>
      {handles.map((handle) => (
        <CornerMarker key={handle.corner} corner={handle}>
          <View
            testID={`selection-handle-${handle.corner}`}
            className="absolute -left-2 -top-2 size-4 rounded-full border-2 border-sheet bg-selection"
          />
        </CornerMarker>
      ))}
      {anchorCorner && (
        <CornerMarker corner={anchorCorner} width={START_LABEL_WIDTH}>
          <View
            className="absolute -left-px -top-5 h-5 items-center justify-center rounded-t-md bg-primary"
            style={[{ width: START_LABEL_WIDTH }, isRightToLeft && gridStyles.mirrored]}
          >
            <Text allowFontScaling={false} className="font-semibold text-icon text-text">
              Start here
            </Text>
          </View>
        </CornerMarker>
      )}
    </>
  );
};
