import type { DocumentTargetService } from '@/services/documentTarget';

import { getStorageKey } from './fakeStorageService';
import { type FileStore, readExistingFile } from './fileStore';

/** A document's URI is its key in `store`, and a directory's URI is its name. */
export const createFakeDocumentTargetService = (store: FileStore): DocumentTargetService => ({
  computeHash: async (uri) => store.computeHash(await readExistingFile(store, uri)),
  writeFromStorage: async (uri, path) =>
    store.writeFile(uri, await readExistingFile(store, getStorageKey(path))),
  getDefaultDirectory: () => ({ uri: 'Documents', displayName: 'Documents' }),
  pickDirectory: async () => ({ uri: 'Downloads', displayName: 'Downloads' }),
  isDirectoryAccessible: () => true,
  listFiles: async (directoryUri) => {
    const prefix = `${directoryUri}/`;
    const uris = await store.listKeys(prefix);
    return uris.map((uri) => ({ uri, displayName: uri.slice(prefix.length) }));
  },
  createFile: async (directoryUri, fileName) => {
    const uri = `${directoryUri}/${fileName}`;
    if ((await store.getFileSize(uri)) !== null) throw new Error(`file ${uri} already exists`);
    await store.writeFile(uri, new Uint8Array());
    return { uri, displayName: fileName, sizeBytes: 0, access: 'writable' };
  },
  deleteFile: (uri) => store.deleteFile(uri),
});
