import type { ReactNode } from 'react';

import { describeDraft } from '@/actions/drafts/describeDraft';
import { discardDraft } from '@/actions/drafts/discardDraft';
import { removeXlsxExtension } from '@/helpers/removeXlsxExtension';
import { type DraftSummary, type UnreadableDraft, useDraftsStore } from '@/stores/drafts.store';

import { Button } from '../Button';
import { useServices } from '../ServicesContext';
import { RecoveryCard } from './RecoveryCard';

const UNREADABLE_DRAFT_TEXTS = {
  newerVersion: {
    title: 'Unsaved work from a newer Cellshot',
    subtitle: 'It is safe on this phone. Update the app to continue it.',
  },
  damaged: {
    title: "Unsaved work that can't be read",
    subtitle: 'It stays on this phone until you discard it. Restart Cellshot to try again.',
  },
};

interface DiscardButtonProps {
  draft: DraftSummary | UnreadableDraft;
}

const DiscardButton = ({ draft }: DiscardButtonProps): ReactNode => {
  const services = useServices();
  return <Button isCompact label="Discard" onPress={() => void discardDraft(services, draft)} />;
};

interface DraftCardsProps {
  onContinue: (draftId: string) => void;
}

export const DraftCards = ({ onContinue }: DraftCardsProps): ReactNode => {
  const { drafts, unreadableDrafts } = useDraftsStore();
  return (
    <>
      {drafts.map((draft) => (
        <RecoveryCard
          key={draft.draftId}
          icon="history"
          title={`Unsaved work in ${removeXlsxExtension(draft.saveTarget.displayName)}`}
          subtitle={describeDraft(draft)}
        >
          <DiscardButton draft={draft} />
          <Button
            isCompact
            label="Continue"
            variant="primary"
            onPress={() => onContinue(draft.draftId)}
          />
        </RecoveryCard>
      ))}
      {unreadableDrafts.map((draft) => (
        <RecoveryCard
          key={draft.draftId}
          icon="file-alert-outline"
          {...UNREADABLE_DRAFT_TEXTS[draft.reason]}
        >
          <DiscardButton draft={draft} />
        </RecoveryCard>
      ))}
    </>
  );
};
