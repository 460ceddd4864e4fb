import difference from 'lodash/difference';
import noop from 'lodash/noop';

import type {
  DocumentAccess,
  DocumentReference,
  DocumentSourceService,
} from '@/services/documents';

import { getStorageKey } from './fakeStorageService';
import { type FileStore, readExistingFile } from './fileStore';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

interface DocumentInputs {
  pickFile: () => Promise<NamedFile | null>;
  readSampleFile: () => Promise<NamedFile>;
  /** An incoming URL is one that `FileStore.readUri` reads. Its last segment is the file name. */
  subscribeToIncomingUrls?: DocumentSourceService['subscribeToIncomingUrls'];
}

const COPIES_PREFIX = 'Copies/';

/** A document's URI is its key in `store`. A picked file is under `Downloads/`, a kept copy under `Copies/`. */
export const createFakeDocumentSourceService = (
  store: FileStore,
  { pickFile, readSampleFile, subscribeToIncomingUrls = () => noop }: DocumentInputs,
): DocumentSourceService => {
  const storeFile = async (
    directoryUri: string,
    { name, bytes }: NamedFile,
    access: DocumentAccess,
  ): Promise<DocumentReference> => {
    const uri = `${directoryUri}/${name}`;
    await store.writeFile(uri, bytes);
    return { uri, displayName: name, sizeBytes: bytes.length, access };
  };

  const storeCopy = async (file: NamedFile, access: DocumentAccess): Promise<DocumentReference> =>
    storeFile(COPIES_PREFIX + (await store.computeHash(file.bytes)), file, access);

  return {
    pickDocument: async () => {
      const file = await pickFile();
      return file && storeFile('Downloads', file, 'writable');
    },
    getSampleDocument: async () => storeCopy(await readSampleFile(), 'sample'),
    subscribeToIncomingUrls,
    importIncomingDocument: async (url) => {
      const name = decodeURIComponent(url.replace(/.*\//, ''));
      return storeCopy({ name, bytes: await store.readUri(url) }, 'attachment');
    },
    keepCopy: async (path, name) =>
      storeCopy(
        { name, bytes: await readExistingFile(store, getStorageKey(path)) },
        'needsDirectory',
      ),
    deleteUnusedCopies: async (usedUris) => {
      const unusedKeys = difference(await store.listKeys(COPIES_PREFIX), usedUris);
      for (const key of unusedKeys) await store.deleteFile(key);
    },
    getStatus: async (uri) => {
      const sizeBytes = await store.getFileSize(uri);
      return sizeBytes === null ? { status: 'missing' } : { status: 'available', sizeBytes };
    },
    copyToStorage: async (uri, path) =>
      store.writeFile(getStorageKey(path), await readExistingFile(store, uri)),
  };
};
