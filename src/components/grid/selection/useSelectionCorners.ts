import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { useSelectionStore } from '@/stores/selection.store';
import type { SceneGeometry } from '@/workbook/layout/scene';
import { listSelectionHandles, type SelectionHandle } from '@/workbook/layout/selectionHandles';
import { getCellArea } from '@/workbook/merges';

export interface SelectionCorners {
  /** Only a single range has handles. */
  handles: readonly SelectionHandle[];
  /** The first corner of the cell that a first long-press marked. */
  anchorCorner: SelectionHandle | undefined;
}

/** The result keeps its identity while the corners stay put, because worklets capture it. */
export const useSelectionCorners = (scene: SceneGeometry): SelectionCorners => {
  const anchorCell = useSelectionStore((state) => state.anchorCell);
  const resizableRange = useSelectionStore(({ ranges, anchorCell, isAddingCells }) =>
    ranges.length === 1 && !anchorCell && !isAddingCells ? ranges[0] : undefined,
  );
  const anchorArea = anchorCell && getCellArea(scene.layout.sheet, anchorCell);
  const corners = {
    handles: resizableRange ? listSelectionHandles(scene, resizableRange) : [],
    anchorCorner: anchorArea ? listSelectionHandles(scene, anchorArea)[0] : undefined,
  };
  const [stableCorners, setStableCorners] = useState(corners);
  if (!isEqual(corners, stableCorners)) setStableCorners(corners);
  return stableCorners;
};
