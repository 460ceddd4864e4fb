import { yieldWhenDue } from '@/helpers/task';
import { applyPhotoQueueEvent, type PhotoQueue } from '@/stores/photoQueueEvents';
import type { Session } from '@/stores/workbook.store';
import { applyPatch } from '@/workbook/patch';
import type { Workbook } from '@/workbook/workbook';

import type { Journal, JournalRecord } from './journalFormat';

/** The part of a draft that the journal determines without the base package. */
interface DraftState extends Pick<Session, 'activeSheetId' | 'saveTarget' | 'hasBeenSaved'> {
  queue: PhotoQueue | null;
}

const applyRecord = (state: DraftState, record: JournalRecord): DraftState => {
  switch (record.type) {
    case 'patch':
    case 'activeSheet':
      return { ...state, activeSheetId: record.activeSheetId };
    case 'photoQueue':
      return { ...state, queue: applyPhotoQueueEvent(state.queue, record.event) };
    case 'saved':
      return { ...state, saveTarget: record.saveTarget, hasBeenSaved: true };
  }
};

export const replayDraftState = ({ header, entries }: Journal): DraftState =>
  entries
    .map(({ record }) => record)
    .reduce<DraftState>(applyRecord, {
      activeSheetId: header.activeSheetId,
      saveTarget: header.saveTarget,
      hasBeenSaved: false,
      queue: null,
    });

export const hasUnsavedEdits = ({ entries, hasLostEntries }: Journal): boolean =>
  hasLostEntries || (entries.at(-1)?.isDirty ?? false);

export const replayPatches = async (
  { entries }: Journal,
  baseWorkbook: Workbook,
  signal: AbortSignal,
): Promise<Pick<Session, 'workbook' | 'savedWorkbook'>> => {
  let workbook = baseWorkbook;
  let savedWorkbook = baseWorkbook;
  for (const { record } of entries) {
    if (record.type === 'patch') workbook = applyPatch(workbook, record.patch);
    if (record.type === 'saved') savedWorkbook = workbook;
    await yieldWhenDue(signal);
  }
  return { workbook, savedWorkbook };
};
