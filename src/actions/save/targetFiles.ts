import type { TaskOptions } from '@/helpers/task';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import type { PendingOverwrite } from '@/stores/saveRecovery.store';

import { isSameFileName } from './fileName';
import { getInspectionPath } from './saveRecord';
import { isTruncatedZip } from './truncatedZip';

interface HashedFile {
  /** A storage path. */
  path: string;
  hash: string;
}

/** Writes `source` over the user's file at `uri`, and rejects unless it reads back the same. */
export const writeAndVerify = async (
  { documents }: Services,
  uri: string,
  source: HashedFile,
  options?: TaskOptions,
): Promise<void> => {
  await documents.writeFromStorage(uri, source.path, options);
  const hash = await documents.computeHash(uri);
  if (hash !== source.hash) throw new Error(`${uri} has hash ${hash}, expected ${source.hash}`);
};

export const findFileUri = async (
  { documents }: Services,
  directoryUri: string,
  fileName: string,
): Promise<string | undefined> =>
  (await documents.listFiles(directoryUri)).find(({ displayName }) =>
    isSameFileName(displayName, fileName),
  )?.uri;

/** Returns a reference that outlives the app: `target`, or a kept copy of the file at `path`. */
export const createDurableReference = async (
  { documents }: Services,
  target: DocumentReference,
  path: string,
): Promise<DocumentReference> =>
  target.access === 'needsDirectory' ? documents.keepCopy(path, target.displayName) : target;

/** True when the target is the whole original or the whole staging file. */
export const hasKnownContent = async (
  { documents }: Services,
  { target, originalHash, stagedHash }: PendingOverwrite,
): Promise<boolean> => [originalHash, stagedHash].includes(await documents.computeHash(target.uri));

/** Tells what an interrupted write left behind from a whole file that another app saved since. */
export const isPartialFile = async (
  { documents, storage }: Services,
  uri: string,
  saveId: string,
): Promise<boolean> => {
  const path = getInspectionPath(saveId);
  try {
    await documents.copyToStorage(uri, path);
    return isTruncatedZip(await storage.readBytes(path));
  } finally {
    await storage.deletePath(path);
  }
};
