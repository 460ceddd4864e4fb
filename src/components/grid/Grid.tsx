import { type ReactNode, useDeferredValue, useRef } from 'react';
import { View } from 'react-native';

import { selectActiveSheet, useSession } from '@/stores/workbook.store';

import { SheetGrid } from './SheetGrid';
import { useGridFrame } from './useGridFrame';
import type { PressCallbacks } from './usePressTarget';

interface GridProps extends PressCallbacks {
  /** The px at the bottom of the grid that a floating control covers. */
  bottomInset: number;
}

/** Fills its parent with the active sheet, which must be loaded. */
export const Grid = ({ bottomInset, ...pressCallbacks }: GridProps): ReactNode => {
  const sheet = useSession(selectActiveSheet);
  const viewRef = useRef<View>(null);
  const { frame, measureGrid } = useGridFrame(viewRef, bottomInset);
  // The first render of the cells is the longest, and a deferred one yields.
  const isMeasured = useDeferredValue(frame !== null);

  return (
    <View ref={viewRef} onLayout={measureGrid} className="flex-1 overflow-hidden bg-sheet">
      {frame && isMeasured && (
        <SheetGrid key={sheet.id} sheet={sheet} frame={frame} {...pressCallbacks} />
      )}
    </View>
  );
};
