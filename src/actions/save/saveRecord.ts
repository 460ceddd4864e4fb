import { z } from 'zod';

import { parseJson } from '@/helpers/parseJson';
import { documentReferenceSchema } from '@/services/documents';
import type { Services } from '@/services/services';
import { useSaveRecoveryStore } from '@/stores/saveRecovery.store';
import { showToast } from '@/stores/toast.store';

/** Has one directory per unfinished save. It is outside the cache, which the system may empty. */
export const SAVES_DIRECTORY = 'saves';

const RECORD_VERSION = 1;

const recordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('create'), directoryUri: z.string(), fileName: z.string() }),
  z.object({
    kind: z.literal('overwrite'),
    target: documentReferenceSchema,
    originalHash: z.string(),
    stagedHash: z.string(),
  }),
]);

const recordFileSchema = z.object({ version: z.literal(RECORD_VERSION), record: recordSchema });

/** Names the user's file that a save is about to write. It is stored before that file is touched. */
export type SaveRecord = z.infer<typeof recordSchema>;

const getSaveFilesDirectory = (saveId: string): string => `${SAVES_DIRECTORY}/${saveId}`;

const getRecordPath = (saveId: string): string => `${getSaveFilesDirectory(saveId)}/record.json`;

export const getStagingPath = (saveId: string): string =>
  `${getSaveFilesDirectory(saveId)}/staging.xlsx`;

export const getBackupPath = (saveId: string): string =>
  `${getSaveFilesDirectory(saveId)}/backup.xlsx`;

export const getInspectionPath = (saveId: string): string =>
  `${getSaveFilesDirectory(saveId)}/inspection.xlsx`;

export const writeSaveRecord = (
  { storage }: Services,
  saveId: string,
  record: SaveRecord,
): Promise<void> => {
  const json = JSON.stringify({ version: RECORD_VERSION, record });
  return storage.writeBytes(getRecordPath(saveId), new TextEncoder().encode(json));
};

/** Returns null for a missing or torn record: the save had not touched the user's file. */
export const readSaveRecord = async (
  { storage }: Services,
  saveId: string,
): Promise<SaveRecord | 'unknownVersion' | null> => {
  const path = getRecordPath(saveId);
  if ((await storage.getFileSize(path)) === null) return null;
  const json = new TextDecoder().decode(await storage.readBytes(path));
  if (parseJson(json, z.unknown()) === null) return null;
  return parseJson(json, recordFileSchema)?.record ?? 'unknownVersion';
};

/** Deletes the record first, so that it never outlives the files that it needs. Never rejects. */
export const deleteSaveFiles = async ({ storage }: Services, saveId: string): Promise<void> => {
  useSaveRecoveryStore.getState().removeInterruptedOverwrite(saveId);
  try {
    await storage.deletePath(getRecordPath(saveId));
    await storage.deletePath(getSaveFilesDirectory(saveId));
  } catch {
    showToast('Cellshot will remove its temporary files the next time it starts');
  }
};
