import { useCallback, useLayoutEffect, useRef } from 'react';

import { applyTap } from '@/actions/selection/changeSelection';
import type { Picture } from '@/workbook/drawing';
import type { SelectionTarget } from '@/workbook/selection';

export interface PressCallbacks {
  /** Called after the picture's cell has been selected. */
  onPicturePress: (pictureId: string) => void;
  onSelectedCellPress: () => void;
}

export type PressTarget = (target: SelectionTarget, picture?: Picture) => void;

/** Handles a tap or a screen reader's activation. Its identity is stable, so it renders no cell. */
export const usePressTarget = (callbacks: PressCallbacks): PressTarget => {
  const callbacksRef = useRef(callbacks);
  useLayoutEffect(() => {
    callbacksRef.current = callbacks;
  });

  return useCallback((target, picture) => {
    const outcome = applyTap(target, picture);
    if (outcome === 'selectedCellPressed') callbacksRef.current.onSelectedCellPress();
    if (outcome === 'picturePressed' && picture) callbacksRef.current.onPicturePress(picture.id);
  }, []);
};
