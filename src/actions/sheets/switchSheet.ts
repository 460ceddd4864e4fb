import type { Services } from '@/services/services';
import { getSession, useWorkbookStore } from '@/stores/workbook.store';

import { appendJournalRecord } from '../drafts/journal';
import { commitCellInput } from '../editing/cellInput';

/** Activates `sheetId`. Returns false when rejected typed text keeps the current sheet active. */
export const switchSheet = (services: Services, sheetId: string): boolean => {
  if (!commitCellInput(services)) return false;
  if (getSession().activeSheetId !== sheetId) {
    useWorkbookStore.getState().activateSheet(sheetId);
    void appendJournalRecord(services, { type: 'activeSheet', activeSheetId: sheetId });
  }
  return true;
};
