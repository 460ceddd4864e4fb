import { formatCount } from '@/helpers/formatCount';
import { requestConfirmation } from '@/stores/dialog.store';
import type { DraftSummary, UnreadableDraft } from '@/stores/drafts.store';
import { runExclusively } from '@/stores/storageLock.store';

import { type DraftServices, removeDraft } from './refreshDrafts';

const describeLoss = (draft: DraftSummary | UnreadableDraft): string => {
  if ('reason' in draft) return 'Any photos and changes in it will be lost.';
  const { photoCount, saveTarget } = draft;
  return photoCount > 0
    ? `${formatCount(photoCount, 'photo')} and any other unsaved changes to ${saveTarget.displayName} will be lost.`
    : `Your unsaved changes to ${saveTarget.displayName} will be lost.`;
};

/** Deletes `draft` after a confirmation that names what will be lost. */
export const discardDraft = async (
  services: DraftServices,
  draft: DraftSummary | UnreadableDraft,
): Promise<void> => {
  const isConfirmed = await requestConfirmation({
    title: 'Discard unsaved work?',
    message: `${describeLoss(draft)} This can't be undone.`,
    icon: 'trash-can-outline',
    severity: 'error',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) await runExclusively(() => removeDraft(services, draft.draftId));
};
