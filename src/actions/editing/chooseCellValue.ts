import type { Services } from '@/services/services';
import { useEditorStore } from '@/stores/editor.store';
import { getActiveSheet } from '@/stores/workbook.store';
import type { CellValue } from '@/workbook/cell';
import { setCellValue } from '@/workbook/commands/setCellValue';
import { getEditText } from '@/workbook/input/editText';

import { runSelectionCommand } from '../commands/runSelectionCommand';
import { confirmFormulaReplacement } from './confirmLoss';
import { findSelectedCell } from './selectedCell';

/** Sets the selected cell to a list choice or a date. It replaces any text being typed. */
export const chooseCellValue = async (services: Services, value: CellValue): Promise<void> => {
  const position = findSelectedCell();
  if (!position) return;
  const { cellInput, markInputCommitted } = useEditorStore.getState();
  const outcome = await runSelectionCommand(
    services,
    (sheet) => setCellValue(sheet, position, value),
    confirmFormulaReplacement,
  );
  if (outcome !== 'rejected' && cellInput && useEditorStore.getState().cellInput === cellInput) {
    markInputCommitted(getEditText(getActiveSheet(), position, services.locale.getLocale()));
  }
};
