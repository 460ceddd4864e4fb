import { useStaleCellsStore } from '@/stores/staleCells.store';
import { showToast } from '@/stores/toast.store';
import { getSession, useWorkbookStore } from '@/stores/workbook.store';
import { findStaleCells } from '@/workbook/formulas/staleCells';

/** Never rejects. The result is dropped when another command has changed the workbook meanwhile. */
export const refreshStaleCells = async (): Promise<void> => {
  const { workbook } = getSession();
  try {
    const staleCells = await findStaleCells(workbook);
    if (useWorkbookStore.getState().session?.workbook !== workbook) return;
    useStaleCellsStore.getState().setStaleCells(staleCells);
  } catch {
    showToast("Formulas couldn't be checked, so some totals may be out of date");
  }
};
