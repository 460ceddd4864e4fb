import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { expandSelectionToMerges } from '@/actions/selection/changeSelection';
import type { GridFrame } from '@/workbook/layout/gridMetrics';
import type { Sheet } from '@/workbook/workbook';

import { CellNavigator } from './CellNavigator';
import { useGridGesture } from './gestures/useGridGesture';
import { useTouchHandlers } from './gestures/useTouchHandlers';
import { GridContext } from './GridContext';
import { gridStyles } from './gridStyles';
import { SceneView } from './SceneView';
import { SelectionMarkers } from './selection/SelectionMarkers';
import { useSelectionCorners } from './selection/useSelectionCorners';
import { type PressCallbacks, usePressTarget } from './usePressTarget';
import { useRevealSelection } from './useRevealSelection';
import { useScene } from './useScene';
import { useScrollValues } from './useScrollValues';

interface SheetGridProps extends PressCallbacks {
  sheet: Sheet;
  frame: GridFrame;
}

/** The grid of one sheet. Mount it with the sheet's id as its key. */
export const SheetGrid = ({ sheet, frame, ...pressCallbacks }: SheetGridProps): ReactNode => {
  const { geometry, controller } = useScene(sheet, frame);
  const scrollValues = useScrollValues(controller, geometry.metrics);
  const pressTarget = usePressTarget(pressCallbacks);
  const corners = useSelectionCorners(geometry);
  const touchHandlers = useTouchHandlers(controller, pressTarget);
  const gesture = useGridGesture(scrollValues, touchHandlers, corners.handles);
  useLayoutEffect(expandSelectionToMerges, [sheet.overlay.merges]);
  useRevealSelection({ controller, scrollValues, sheetId: sheet.id, frame });

  const { isRightToLeft } = geometry.metrics;
  const { viewport, metrics } = scrollValues;
  const context = useMemo(
    () => ({ viewport, metrics, isRightToLeft, pressTarget }),
    [viewport, metrics, isRightToLeft, pressTarget],
  );

  return (
    <GridContext value={context}>
      <GestureDetector gesture={gesture}>
        <View testID="grid" collapsable={false} className="flex-1">
          <CellNavigator layout={geometry.layout} />
          <View style={[StyleSheet.absoluteFill, isRightToLeft && gridStyles.mirrored]}>
            <SceneView controller={controller} />
            <SelectionMarkers {...corners} />
          </View>
        </View>
      </GestureDetector>
    </GridContext>
  );
};
