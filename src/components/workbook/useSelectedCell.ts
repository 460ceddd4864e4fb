import { useShallow } from 'zustand/react/shallow';

import { findSingleCell } from '@/actions/editing/selectedCell';
import { useSelectionStore } from '@/stores/selection.store';
import type { CellPosition } from '@/workbook/range';
import type { Sheet } from '@/workbook/workbook';

/** The selected cell, or null while none or several are selected. */
export const useSelectedCell = (sheet: Sheet): CellPosition | null =>
  useSelectionStore(useShallow(({ ranges }) => findSingleCell(sheet, ranges)));
