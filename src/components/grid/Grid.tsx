import { type ReactNode, useRef } from 'react';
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

  return (
    <View ref={viewRef} onLayout={measureGrid} className="flex-1 overflow-hidden bg-sheet">
      {frame && <SheetGrid key={sheet.id} sheet={sheet} frame={frame} {...pressCallbacks} />}
    </View>
  );
};
