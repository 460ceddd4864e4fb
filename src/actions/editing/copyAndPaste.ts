import type { Services } from '@/services/services';
import { useClipboardStore } from '@/stores/clipboard.store';
import { useSelectionStore } from '@/stores/selection.store';
import { showToast } from '@/stores/toast.store';
import { getActiveSheet } from '@/stores/workbook.store';
import { copyCells } from '@/workbook/clipboard';
import { pasteCells } from '@/workbook/commands/pasteCells';
import { formatRangeReference } from '@/workbook/reference';

import { catchCommandError } from '../commands/commandErrors';
import { showUndoToast } from '../commands/history';
import { runSelectionCommand } from '../commands/runSelectionCommand';
import { confirmPasteLoss } from './confirmLoss';

export const copySelection = (): void => {
  const sheet = getActiveSheet();
  const [range] = useSelectionStore.getState().ranges;
  const clipboard = range && catchCommandError(() => copyCells(sheet, range));
  if (!clipboard) return;
  useClipboardStore.getState().setClipboard(clipboard, { sheetId: sheet.id, range });
  showToast(`Copied ${formatRangeReference(range)}`);
};

export const pasteIntoSelection = async (services: Services): Promise<void> => {
  const { clipboard, clearCopiedRange } = useClipboardStore.getState();
  if (!clipboard) return;
  const outcome = await runSelectionCommand(
    services,
    (sheet, ranges) => pasteCells(sheet, ranges, clipboard),
    confirmPasteLoss,
  );
  if (outcome !== 'rejected') clearCopiedRange();
  if (outcome === 'applied') showUndoToast(services, 'Pasted');
};
