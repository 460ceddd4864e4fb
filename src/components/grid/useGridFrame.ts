import { type RefObject, useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import { useObstructionStore } from '@/stores/obstruction.store';
import type { GridFrame } from '@/workbook/layout/gridMetrics';

/** The header and one row. Scrolling cannot clear an obstruction that leaves less, so it is ignored. */
const MIN_UNCOVERED_HEIGHT = 44;

/** Measures the view in `viewRef`. `frame` is null until then; pass `measureGrid` as its `onLayout`. */
export const useGridFrame = (
  viewRef: RefObject<View | null>,
  bottomInset: number,
): { frame: GridFrame | null; measureGrid: () => void } => {
  const [{ width, height, bottom }, setMeasurement] = useState({ width: 0, height: 0, bottom: 0 });
  const windowHeight = useWindowDimensions().height;
  const bottomSheetHeight = useObstructionStore((state) => state.bottomSheetHeight);

  const measureGrid = useCallback(() => {
    viewRef.current?.measure((_x, _y, width, height, _pageX, pageY) => {
      // A screen that the navigator has hidden has no size.
      if (width > 0 && height > 0) setMeasurement({ width, height, bottom: pageY + height });
    });
  }, [viewRef]);
  useLayoutEffect(measureGrid, [measureGrid]);

  const bottomSheetOverlap = bottomSheetHeight > 0 ? bottom - windowHeight + bottomSheetHeight : 0;
  const overlaps = [bottomInset, bottomSheetOverlap];
  const coveredHeight = Math.max(
    0,
    ...overlaps.filter((overlap) => height - overlap >= MIN_UNCOVERED_HEIGHT),
  );
  const frame = useMemo(
    () => (width > 0 ? { size: { width, height }, coveredHeight } : null),
    [width, height, coveredHeight],
  );
  return { frame, measureGrid };
};
