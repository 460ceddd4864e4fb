import { createContext, use } from 'react';

import type { PressTarget } from './usePressTarget';
import type { ScrollValues } from './useScrollValues';

/** Constant for as long as a sheet is shown. */
interface GridContextValue extends Pick<ScrollValues, 'viewport' | 'metrics'> {
  /** The grid is mirrored for such a sheet, so text and pictures must be mirrored back. */
  isRightToLeft: boolean;
  pressTarget: PressTarget;
}

export const GridContext = createContext<GridContextValue | null>(null);

export const useGridContext = (): GridContextValue => {
  const context = use(GridContext);
  if (!context) throw new Error('useGridContext was called outside GridContext');
  return context;
};
