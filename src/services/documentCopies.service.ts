import { Directory, File } from 'expo-file-system';

import { createUniqueId } from '@/helpers/createUniqueId';
import { assertFileSize } from '@/workbook/fileErrors';

import type { DocumentAccess, DocumentReference } from './documents';
import { toDocumentUri } from './documentUri.service';
import { CACHE_PATH_PREFIX } from './storage';
import { appendChunks, getStorageFile, getStorageUri } from './storageFiles.service';

const COPIES_DIRECTORY = 'copies';
const IMPORTS_DIRECTORY = `${CACHE_PATH_PREFIX}imports`;

const getStorageDirectory = (path: string): Directory => new Directory(getStorageUri(path));

/** A cloud provider can serve a pipe, which `copy` treats as empty and only `bytes` reads. */
const fillEmptyCopy = async (source: File, copy: File): Promise<void> => {
  if (copy.size === 0) appendChunks(copy, await source.bytes());
};

/** Copies `source`, which may have a content URI, to the storage file at `path`. */
export const copyIntoStorage = async (source: File, path: string): Promise<void> => {
  const copy = getStorageFile(path);
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.copy(copy, { overwrite: true });
  await fillEmptyCopy(source, copy);
};

/**
 * Calls `readCopy` with a temporary copy of `source`. The copy is named with the display name, which
 * a content URI does not contain and no other call reveals. Another app chooses that name:
 * `patches/expo-file-system` replaces its slashes, so that the copy stays in `directory`.
 */
export const readNamedCopy = async <Result>(
  source: File,
  readCopy: (copy: File) => Promise<Result>,
): Promise<Result> => {
  assertFileSize(source.size);
  const directory = getStorageDirectory(`${IMPORTS_DIRECTORY}/${createUniqueId()}`);
  directory.create({ intermediates: true });
  try {
    await source.copy(directory);
    const [copy] = directory.list();
    if (!(copy instanceof File)) throw new Error(`copy of ${source.uri} was not created`);
    return await readCopy(copy);
  } finally {
    directory.delete();
  }
};

/** Moves `file`, which belongs to the app, into the kept copies. */
export const moveToCopies = async (
  file: File,
  access: DocumentAccess,
  displayName = file.name,
): Promise<DocumentReference> => {
  const copy = getStorageFile(`${COPIES_DIRECTORY}/${createUniqueId()}.xlsx`);
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.move(copy);
  return { uri: toDocumentUri(copy.uri), displayName, sizeBytes: copy.size, access };
};

/** Adds a kept copy of `source`. The default `displayName` is that of `source`. */
export const createKeptCopy = (
  source: File,
  access: DocumentAccess,
  displayName?: string,
): Promise<DocumentReference> =>
  readNamedCopy(source, async (copy) => {
    await fillEmptyCopy(source, copy);
    return moveToCopies(copy, access, displayName);
  });

/** Also deletes the temporary copies that a crash left behind. */
export const deleteUnusedCopies = async (usedUris: readonly string[]): Promise<void> => {
  const entries = [COPIES_DIRECTORY, IMPORTS_DIRECTORY]
    .map(getStorageDirectory)
    .flatMap((directory) => (directory.exists ? directory.list() : []));
  for (const entry of entries) {
    if (!usedUris.some((uri) => uri.endsWith(`/${entry.name}`))) entry.delete();
  }
};
