import { create } from 'zustand';

import type { SaveTarget } from './workbook.store';

/** A draft that has unsaved work and is not open. */
export interface DraftSummary {
  draftId: string;
  saveTarget: SaveTarget;
  /** The unsaved photos, whether inserted or still queued. */
  photoCount: number;
  /** An ISO 8601 timestamp. */
  changedAt: string;
}

export interface UnreadableDraft {
  draftId: string;
  reason: 'newerVersion' | 'damaged';
}

export interface DraftList {
  /** The most recently changed first. */
  drafts: DraftSummary[];
  unreadableDrafts: UnreadableDraft[];
}

interface DraftsStore extends DraftList {
  /** False until the drafts and the recent files have been read at start-up. */
  isLoaded: boolean;
  setDraftList: (draftList: DraftList) => void;
  markDraftOpened: (draftId: string) => void;
  markLoaded: () => void;
}

export const useDraftsStore = create<DraftsStore>()((set) => ({
  drafts: [],
  unreadableDrafts: [],
  isLoaded: false,
  setDraftList: (draftList) => set(draftList),
  markDraftOpened: (draftId) =>
    set(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.draftId !== draftId) })),
  markLoaded: () => set({ isLoaded: true }),
}));
