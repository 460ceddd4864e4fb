import type { Services } from '@/services/services';
import { getSession, useWorkbookStore } from '@/stores/workbook.store';
import type { History } from '@/workbook/history';
import { applyPatch, type WorkbookPatch } from '@/workbook/patch';
import { findSheet } from '@/workbook/workbook';

import { appendJournalRecord } from '../drafts/journal';
import { refreshStaleCells } from './refreshStaleCells';

/**
 * Applies `patch` synchronously and activates `sheetId` if that sheet still exists. Resolves when
 * the journal write has ended.
 */
export const commitPatch = async (
  services: Services,
  patch: WorkbookPatch,
  history: History,
  sheetId: string,
): Promise<void> => {
  const { commitChange, activateSheet } = useWorkbookStore.getState();
  const workbook = applyPatch(getSession().workbook, patch);
  commitChange(workbook, history);
  if (findSheet(workbook, sheetId)) activateSheet(sheetId);
  void refreshStaleCells();
  const { activeSheetId } = getSession();
  await appendJournalRecord(services, { type: 'patch', patch, activeSheetId });
};
