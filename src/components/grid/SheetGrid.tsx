import { type ReactNode, useEffect, useMemo } from 'react';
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
import { Headers } from './Headers';
import { Pane } from './Pane';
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
  const { scene, controller } = useScene(sheet, frame);
  const scrollValues = useScrollValues(controller, scene.metrics);
  const pressTarget = usePressTarget(pressCallbacks);
  const corners = useSelectionCorners(scene);
  const touchHandlers = useTouchHandlers(controller, pressTarget);
  const gesture = useGridGesture(scrollValues, touchHandlers, corners.handles);
  useEffect(expandSelectionToMerges, [sheet.overlay.merges]);
  useRevealSelection({ controller, scrollValues, sheetId: sheet.id, frame });

  const { isRightToLeft } = scene.metrics;
  const { viewport, metrics } = scrollValues;
  const context = useMemo(
    () => ({ viewport, metrics, isRightToLeft, pressTarget }),
    [viewport, metrics, isRightToLeft, pressTarget],
  );

  return (
    <GridContext value={context}>
      <GestureDetector gesture={gesture}>
        <View testID="grid" collapsable={false} className="flex-1">
          <CellNavigator layout={scene.layout} />
          <View style={[StyleSheet.absoluteFill, isRightToLeft && gridStyles.mirrored]}>
            {scene.panes.map((pane) => (
              <Pane key={pane.key} pane={pane} zoom={scene.zoom} />
            ))}
            <Headers scene={scene} />
            <SelectionMarkers {...corners} />
          </View>
        </View>
      </GestureDetector>
    </GridContext>
  );
};
