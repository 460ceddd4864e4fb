import type { DirectoryReference, DocumentTargetService } from '@/services/documents';

import { getStorageKey } from './fakeStorageService';
import { type FileStore, readExistingFile } from './fileStore';

const DOCUMENTS_DIRECTORY: DirectoryReference = { uri: 'Documents', displayName: 'Documents' };

/** A document's URI is its key in `store`. */
export const createFakeDocumentTargetService = (store: FileStore): DocumentTargetService => ({
  computeHash: async (uri) => store.computeHash(await readExistingFile(store, uri)),
  writeFromStorage: async (uri, path) =>
    store.writeFile(uri, await readExistingFile(store, getStorageKey(path))),
  getDefaultDirectory: () => DOCUMENTS_DIRECTORY,
  pickDirectory: async () => DOCUMENTS_DIRECTORY,
  findFile: async (directoryUri, fileName) => {
    const uri = `${directoryUri}/${fileName}`;
    return (await store.getFileSize(uri)) === null ? null : uri;
  },
  createFile: async (directoryUri, fileName) => {
    const uri = `${directoryUri}/${fileName}`;
    await store.writeFile(uri, new Uint8Array());
    return uri;
  },
});
