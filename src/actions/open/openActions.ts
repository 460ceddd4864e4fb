import { suspendWorkbook } from '@/actions/drafts/closeWorkbook';
import { refreshDrafts } from '@/actions/drafts/refreshDrafts';
import { resolveRecentFile } from '@/actions/recentFiles/resolveRecentFile';
import type { Services } from '@/services/services';
import { useDraftsStore } from '@/stores/drafts.store';
import type { RecentFile } from '@/stores/recentFiles.store';
import { runExclusively } from '@/stores/storageLock.store';

import { offerPickerForInaccessibleFile } from './openDialogs';
import { handleOpenError, openDocument, pickAndOpenDocument } from './openDocument';
import type { OpenOutcome } from './openOutcome';
import { restoreDraft } from './restoreDraft';

/**
 * Runs `openWorkbook` under the storage lock, after the open workbook, if any, has become a draft.
 * When nothing was opened, the files that the attempt wrote are reclaimed.
 */
export const runOpenTask = (
  services: Services,
  openWorkbook: () => Promise<OpenOutcome>,
): Promise<OpenOutcome> =>
  runExclusively(async () => {
    if (!(await suspendWorkbook(services))) return null;
    const outcome = await openWorkbook();
    if (!outcome) await refreshDrafts(services);
    return outcome;
  });

export const openPickedFile = (services: Services): Promise<OpenOutcome> =>
  runOpenTask(services, () => pickAndOpenDocument(services));

export const openSample = (services: Services): Promise<OpenOutcome> =>
  runOpenTask(services, () =>
    services.documents.getSampleDocument().then(
      (document) => openDocument(services, document),
      (error: unknown) => handleOpenError(services, error),
    ),
  );

export const openRecentFile = (services: Services, recentFile: RecentFile): Promise<OpenOutcome> =>
  runOpenTask(services, async () => {
    const document = await resolveRecentFile(services, recentFile);
    if (document === 'missing') return null;
    if (document !== 'inaccessible') return openDocument(services, document);
    const shouldPick = await offerPickerForInaccessibleFile(recentFile.displayName);
    return shouldPick ? pickAndOpenDocument(services) : null;
  });

export const continueDraft = (services: Services, draftId: string): Promise<OpenOutcome> =>
  runOpenTask(services, async () => {
    const draft = useDraftsStore.getState().drafts.find((summary) => summary.draftId === draftId);
    return draft ? restoreDraft(services, draft) : null;
  });
