import { createJournal, openJournalWriter } from '@/actions/drafts/journal';
import { runWithProgress } from '@/actions/runWithProgress';
import { createUniqueId } from '@/helpers/createUniqueId';
import { yieldWhenDue } from '@/helpers/task';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { type InitialSession, useWorkbookStore } from '@/stores/workbook.store';
import { EMPTY_HISTORY } from '@/workbook/history';
import { getSheet } from '@/workbook/workbook';

import { createBasePackage, loadInitialSheet, readBasePackage } from './basePackage';

/** Opens `document` in a new draft. After a rejection, `reclaimStorage` deletes what was written. */
export const createSession = (services: Services, document: DocumentReference): Promise<void> =>
  runWithProgress(`Opening ${document.displayName}`, async (reporter) => {
    const draftId = createUniqueId();
    const expectedHash = await createBasePackage(services, draftId, document.uri, reporter);
    const { workbook, activeSheetId } = await readBasePackage(services, draftId, reporter);
    await loadInitialSheet(getSheet(workbook, activeSheetId), reporter);
    const session: InitialSession = {
      draftId,
      workbook,
      activeSheetId,
      savedWorkbook: workbook,
      savedRevision: EMPTY_HISTORY.revision,
      saveTarget: { ...document, expectedHash },
      hasBeenSaved: false,
    };
    await createJournal(services, session);
    await yieldWhenDue(reporter.signal);
    openJournalWriter(draftId, 0);
    useWorkbookStore.getState().openSession(session);
  });
