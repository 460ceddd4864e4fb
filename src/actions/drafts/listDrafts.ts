import orderBy from 'lodash/orderBy';

import { DRAFTS_DIRECTORY, getJournalPath } from '@/actions/storagePaths';
import type { Services } from '@/services/services';
import type { DraftList, DraftSummary, UnreadableDraft } from '@/stores/drafts.store';
import { countQueuedPhotos, isPhotoQueueResumable } from '@/stores/photoQueueEvents';

import { readJournal } from './journal';
import { type Journal, UnreadableJournalError } from './journalFormat';
import { hasUnsavedEdits, replayDraftState } from './replayJournal';

/** Returns null when `journal` holds nothing unsaved. */
const summarizeJournal = (draftId: string, journal: Journal): DraftSummary | null => {
  const { saveTarget, queue } = replayDraftState(journal);
  if (!hasUnsavedEdits(journal) && !isPhotoQueueResumable(queue)) return null;
  const lastChange = journal.entries.filter(({ record }) => record.type !== 'activeSheet').at(-1);
  const photoCount = (lastChange?.insertedPhotoCount ?? 0) + countQueuedPhotos(queue);
  return { draftId, saveTarget, photoCount, changedAt: (lastChange ?? journal.header).createdAt };
};

/** Lists the drafts that must be kept: those with unsaved work, and those that cannot be read. */
export const listDrafts = async (services: Pick<Services, 'storage'>): Promise<DraftList> => {
  const drafts: DraftSummary[] = [];
  const unreadableDrafts: UnreadableDraft[] = [];
  for (const draftId of await services.storage.listDirectory(DRAFTS_DIRECTORY)) {
    try {
      if ((await services.storage.getFileSize(getJournalPath(draftId))) === null) continue;
      const draft = summarizeJournal(draftId, await readJournal(services, draftId));
      if (draft) drafts.push(draft);
    } catch (error) {
      const reason = error instanceof UnreadableJournalError ? error.reason : 'damaged';
      unreadableDrafts.push({ draftId, reason });
    }
  }
  return { drafts: orderBy(drafts, 'changedAt', 'desc'), unreadableDrafts };
};
