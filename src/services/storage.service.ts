import { Directory, File, Paths } from 'expo-file-system';

import type { StorageService } from './storage';
import {
  appendChunks,
  computeFileHash,
  createEmptyStorageFile,
  getStorageFile,
  getStorageUri,
  readChunks,
} from './storageFiles.service';

const moveToStorage = async (source: File, path: string): Promise<void> => {
  // `move` deletes the destination before it looks for the source.
  if (!source.exists) throw new Error(`source ${source.uri} does not exist`);
  const parentDirectory = new Directory(getStorageUri(Paths.dirname(path)));
  parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(getStorageFile(path), { overwrite: true });
};

export const storageService: StorageService = {
  readBytes: async (path, options) => {
    const file = getStorageFile(path);
    const bytes = new Uint8Array(file.size);
    await readChunks(file, (chunk, offset) => bytes.set(chunk, offset), options);
    return bytes;
  },
  writeBytes: async (path, bytes) => appendChunks(createEmptyStorageFile(path), bytes),
  appendBytes: async (path, bytes) => {
    const file = getStorageFile(path);
    appendChunks(file.exists ? file : createEmptyStorageFile(path), bytes);
  },
  importFile: async (temporaryUri, path) => moveToStorage(new File(temporaryUri), path),
  moveFile: async (sourcePath, destinationPath) =>
    moveToStorage(getStorageFile(sourcePath), destinationPath),
  deletePath: async (path) => {
    const uri = getStorageUri(path);
    const entry = [new File(uri), new Directory(uri)].find(({ exists }) => exists);
    entry?.delete();
  },
  listDirectory: async (path) => {
    const directory = new Directory(getStorageUri(path));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  getFileSize: async (path) => {
    const file = getStorageFile(path);
    return file.exists ? file.size : null;
  },
  computeHash: async (path) => computeFileHash(getStorageFile(path)),
  getUri: async (path) => getStorageUri(path),
};
