import { getJournalPath } from '@/actions/storagePaths';
import { isStorageFullError } from '@/services/fileErrors';
import type { Services } from '@/services/services';
import { showAlertOnce } from '@/stores/dialog.store';
import { getSession, type InitialSession, selectIsDirty } from '@/stores/workbook.store';

import { countInsertedPhotos } from './countUnsavedPhotos';
import {
  decodeJournal,
  encodeEntries,
  encodeHeader,
  type Journal,
  type JournalEntry,
  type JournalRecord,
} from './journalFormat';

type JournalServices = Pick<Services, 'storage'>;

interface JournalWriter {
  path: string;
  lastSequenceNumber: number;
  /** The entries that have not reached storage yet. */
  pendingEntries: JournalEntry[];
  lastWrite: Promise<boolean>;
}

let activeWriter: JournalWriter | null = null;

const getWriter = (): JournalWriter => {
  if (!activeWriter) throw new Error('activeWriter is null: openJournalWriter was not called');
  return activeWriter;
};

/** Directs later appends to the journal of `draftId`. */
export const openJournalWriter = (draftId: string, lastSequenceNumber: number): void => {
  const path = getJournalPath(draftId);
  activeWriter = { path, lastSequenceNumber, pendingEntries: [], lastWrite: Promise.resolve(true) };
};

/** A draft exists from the moment that its journal does, so the header appears by an atomic move. */
export const createJournal = async (
  { storage }: JournalServices,
  { draftId, saveTarget, activeSheetId }: InitialSession,
): Promise<void> => {
  const path = getJournalPath(draftId);
  const temporaryPath = `${path}.tmp`;
  const createdAt = new Date().toISOString();
  await storage.writeBytes(temporaryPath, encodeHeader({ createdAt, saveTarget, activeSheetId }));
  await storage.moveFile(temporaryPath, path);
};

export const readJournal = async (
  { storage }: JournalServices,
  draftId: string,
): Promise<Journal> => decodeJournal(await storage.readBytes(getJournalPath(draftId)));

const reportWriteError = (error: unknown): void => {
  const isStorageFull = isStorageFullError(error);
  const title = isStorageFull ? 'Your phone is out of space' : "Your work couldn't be backed up";
  const advice = isStorageFull ? 'Free up some space, then save.' : 'Save the file now.';
  showAlertOnce({
    title,
    message: `Your latest changes are still here, but they would be lost if Cellshot closed. ${advice}`,
    icon: 'alert-outline',
    severity: 'warning',
  });
};

const writePendingEntries = async (
  { storage }: JournalServices,
  { path, pendingEntries }: JournalWriter,
): Promise<boolean> => {
  const entryCount = pendingEntries.length;
  try {
    if (entryCount > 0) await storage.appendBytes(path, encodeEntries(pendingEntries));
    pendingEntries.splice(0, entryCount);
    return true;
  } catch (error) {
    reportWriteError(error);
    return false;
  }
};

/** Resolves with whether every record appended so far has reached storage. */
export const flushJournal = (services: JournalServices): Promise<boolean> => {
  const writer = getWriter();
  writer.lastWrite = writer.lastWrite.then(() => writePendingEntries(services, writer));
  return writer.lastWrite;
};

/**
 * Appends `record` to the open session's journal. The session must already reflect the record.
 * After a write error it tells the user, keeps the record for the next append and resolves false.
 */
export const appendJournalRecord = (
  services: JournalServices,
  record: JournalRecord,
): Promise<boolean> => {
  const session = getSession();
  const writer = getWriter();
  writer.lastSequenceNumber += 1;
  writer.pendingEntries.push({
    sequenceNumber: writer.lastSequenceNumber,
    createdAt: new Date().toISOString(),
    isDirty: selectIsDirty(session),
    insertedPhotoCount: countInsertedPhotos(session),
    record,
  });
  return flushJournal(services);
};

/** Drops the entries that are not written yet, and resolves when no write is in progress. */
export const discardPendingEntries = async (): Promise<void> => {
  const writer = getWriter();
  writer.pendingEntries = [];
  await writer.lastWrite;
};
