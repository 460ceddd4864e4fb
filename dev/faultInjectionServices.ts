import noop from 'lodash/noop';

import type { DocumentService } from '@/services/documents';

import { getStorageKey } from './fakeStorageService';
import type { FaultInjectionOptions } from './faultInjection';
import { type FileStore, readExistingFile } from './fileStore';

type GetOptions = () => FaultInjectionOptions;

const isPickedDocument = (uri: string): boolean => uri.startsWith('Downloads/');

/** Applies `isStorageFull` and `fileDelayMs` to `store`. */
export const addStoreFaults = (store: FileStore, getOptions: GetOptions): FileStore => {
  const waitForDelay = async (): Promise<void> => {
    const { fileDelayMs } = getOptions();
    if (fileDelayMs) await new Promise((resolve) => setTimeout(resolve, fileDelayMs));
  };
  const addWriteFaults =
    (write: FileStore['writeFile']): FileStore['writeFile'] =>
    async (key, bytes) => {
      await waitForDelay();
      if (getOptions().isStorageFull) throw new Error(`write of ${key} failed: ENOSPC`);
      await write(key, bytes);
    };

  return {
    ...store,
    readFile: (key) => waitForDelay().then(() => store.readFile(key)),
    writeFile: addWriteFaults((key, bytes) => store.writeFile(key, bytes)),
    appendFile: addWriteFaults((key, bytes) => store.appendFile(key, bytes)),
  };
};

/** Applies the options that concern the user's files to `documents`, which is built on `store`. */
export const addDocumentFaults = (
  documents: DocumentService,
  store: FileStore,
  getOptions: GetOptions,
): DocumentService => ({
  ...documents,
  pickDocument: async () => {
    const document = await documents.pickDocument();
    const { documentAccess: access = 'writable' } = getOptions();
    if (!document) return null;
    if (access === 'writable' || access === 'readOnly') return { ...document, access };
    const temporaryPath = 'cache/picked.xlsx';
    await documents.copyToStorage(document.uri, temporaryPath);
    const copy = await documents.keepCopy(temporaryPath, document.displayName);
    await store.deleteFile(getStorageKey(temporaryPath));
    return { ...copy, access };
  },
  pickDirectory: async () => {
    const { pickedDirectory: name } = getOptions();
    if (name === undefined) return documents.pickDirectory();
    return name === null ? null : { uri: name, displayName: name };
  },
  computeHash: async (uri) =>
    getOptions().isOriginalChanged && isPickedDocument(uri)
      ? 'changed'
      : documents.computeHash(uri),
  getStatus: async (uri) =>
    getOptions().isGrantLost && isPickedDocument(uri)
      ? { status: 'inaccessible' }
      : documents.getStatus(uri),
  writeFromStorage: async (uri, path, options) => {
    const { overwriteFailure } = getOptions();
    if (!overwriteFailure || (await store.getFileSize(uri)) === 0) {
      return documents.writeFromStorage(uri, path, options);
    }
    if (overwriteFailure === 'readOnly') throw new Error(`open of ${uri} failed: EROFS`);
    const bytes = await readExistingFile(store, getStorageKey(path));
    await store.writeFile(uri, bytes.subarray(0, bytes.length / 2));
    options?.onProgress?.(0.5);
    if (overwriteFailure === 'hang') await new Promise(noop);
    throw new Error(`write of ${uri} failed: EIO`);
  },
});
