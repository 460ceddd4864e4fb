import type { Services } from '@/services/services';
import { useSelectionStore } from '@/stores/selection.store';
import { showToast } from '@/stores/toast.store';
import { getActiveSheet } from '@/stores/workbook.store';
import {
  applyBorders,
  type BorderPosition,
  type BorderThickness,
} from '@/workbook/commands/applyBorders';
import { clearCells } from '@/workbook/commands/clearCells';
import { formatCells, toggleBold, toggleWrap } from '@/workbook/commands/formatCells';
import { hasMergedCells, toggleMerge } from '@/workbook/commands/mergeCells';
import { resizeCells } from '@/workbook/commands/resizeCells';
import type { Size } from '@/workbook/drawing';
import type { CellStyle } from '@/workbook/style';

import { showUndoToast } from '../commands/history';
import { type CommandOutcome, runSelectionCommand } from '../commands/runSelectionCommand';
import { confirmFormulaDeletion, confirmMergeLoss } from './confirmLoss';

export const toggleSelectionBold = (services: Services): Promise<CommandOutcome> =>
  runSelectionCommand(services, toggleBold);

export const toggleSelectionWrap = (services: Services): Promise<CommandOutcome> =>
  runSelectionCommand(services, toggleWrap);

export const setSelectionColor = (
  services: Services,
  style: Pick<CellStyle, 'fontColor' | 'fillColor'>,
): Promise<CommandOutcome> =>
  runSelectionCommand(services, (sheet, ranges) => formatCells(sheet, ranges, style));

export const setSelectionBorders = (
  services: Services,
  position: BorderPosition,
  thickness: BorderThickness,
): Promise<CommandOutcome> =>
  runSelectionCommand(services, (sheet, ranges) =>
    applyBorders(sheet, ranges, position, thickness),
  );

export const resizeSelection = (services: Services, size: Partial<Size>): Promise<CommandOutcome> =>
  runSelectionCommand(services, (sheet, ranges) => resizeCells(sheet, ranges, size));

export const clearSelectedCells = async (services: Services): Promise<void> => {
  const outcome = await runSelectionCommand(services, clearCells, confirmFormulaDeletion);
  if (outcome === 'applied') showUndoToast(services, 'Contents deleted');
  if (outcome === 'unchanged') showToast('There is nothing to delete here');
};

export const toggleSelectionMerge = async (services: Services): Promise<void> => {
  const outcome = await runSelectionCommand(services, toggleMerge, confirmMergeLoss);
  if (outcome === 'unchanged') showToast('Select two or more neighbouring cells to merge');
  if (outcome !== 'applied') return;
  const isMerged = hasMergedCells(getActiveSheet(), useSelectionStore.getState().ranges);
  showUndoToast(services, isMerged ? 'Cells merged' : 'Cells unmerged');
};
