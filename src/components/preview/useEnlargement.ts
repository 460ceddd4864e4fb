import { useMemo, useState } from 'react';

import { confirmProtectedChange } from '@/actions/commands/confirmProtectedChange';
import { getQueueSheet } from '@/actions/photos/photoQueue';
import { listFilledTargets } from '@/actions/photos/queueTargets';
import type { PhotoQueue } from '@/stores/photoQueueEvents';
import {
  ENLARGED_CELL_SIZE,
  enlargeTargets,
  findSmallTargets,
} from '@/workbook/commands/insertPhotos';
import type { Sheet } from '@/workbook/workbook';

export interface Enlargement {
  /** The number of cells that are too small to show their photo. */
  smallCellCount: number;
  isEnlarging: boolean;
  /** The sheet as it will be after Confirm, apart from the photos. */
  sheet: Sheet;
  toggleEnlargement: () => Promise<void>;
}

export const useEnlargement = (queue: PhotoQueue): Enlargement => {
  // The sheet cannot change under the preview until Confirm, which also leaves it.
  const [sheet] = useState(() => getQueueSheet(queue));
  const [isEnlarging, setIsEnlarging] = useState(false);
  const ranges = useMemo(() => findSmallTargets(sheet, listFilledTargets(queue)), [sheet, queue]);
  const previewSheet = useMemo(
    () => (isEnlarging ? enlargeTargets(sheet, ranges, ENLARGED_CELL_SIZE) : sheet),
    [isEnlarging, sheet, ranges],
  );

  const toggleEnlargement = async (): Promise<void> =>
    setIsEnlarging(
      !isEnlarging &&
        (await confirmProtectedChange({ kind: 'rowFormat' }, { kind: 'columnFormat' })),
    );
  return { smallCellCount: ranges.length, isEnlarging, sheet: previewSheet, toggleEnlargement };
};
