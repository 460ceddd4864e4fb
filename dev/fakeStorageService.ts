import type { StorageService } from '@/services/storage';

import { type FileStore, readExistingFile } from './fileStore';

export const getStorageKey = (path: string): string => `storage/${path}`;

export const createFakeStorageService = (store: FileStore): StorageService => ({
  readBytes: (path) => readExistingFile(store, getStorageKey(path)),
  writeBytes: (path, bytes) => store.writeFile(getStorageKey(path), bytes),
  appendBytes: (path, bytes) => store.appendFile(getStorageKey(path), bytes),
  importFile: async (temporaryUri, path) =>
    store.writeFile(getStorageKey(path), await store.readUri(temporaryUri)),
  moveFile: (sourcePath, destinationPath) =>
    store.moveFile(getStorageKey(sourcePath), getStorageKey(destinationPath)),
  deletePath: async (path) => {
    const descendantKeys = await store.listKeys(`${getStorageKey(path)}/`);
    for (const key of [...descendantKeys, getStorageKey(path)]) await store.deleteFile(key);
  },
  listDirectory: async (path) => {
    const prefix = `${getStorageKey(path)}/`;
    const descendantKeys = await store.listKeys(prefix);
    return [...new Set(descendantKeys.map((key) => key.slice(prefix.length).replace(/\/.*/, '')))];
  },
  getFileSize: (path) => store.getFileSize(getStorageKey(path)),
  computeHash: async (path) =>
    store.computeHash(await readExistingFile(store, getStorageKey(path))),
  getUri: (path) => store.getUri(getStorageKey(path)),
});
