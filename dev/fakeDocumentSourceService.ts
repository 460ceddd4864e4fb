import type { DocumentSourceService } from '@/services/documents';

import { getStorageKey } from './fakeStorageService';
import { type FileStore, readExistingFile } from './fileStore';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

interface DocumentInputs {
  pickFile: () => Promise<NamedFile | null>;
  readSampleFile: () => Promise<NamedFile>;
}

/** A document's URI is its key in `store`. A picked file is kept under `Downloads/`. */
export const createFakeDocumentSourceService = (
  store: FileStore,
  { pickFile, readSampleFile }: DocumentInputs,
): DocumentSourceService => {
  const storeFile = async (directoryUri: string, { name, bytes }: NamedFile) => {
    const uri = `${directoryUri}/${name}`;
    await store.writeFile(uri, bytes);
    return { uri, displayName: name, sizeBytes: bytes.length };
  };

  return {
    pickDocument: async () => {
      const file = await pickFile();
      return file && { ...(await storeFile('Downloads', file)), access: 'writable' };
    },
    getSampleDocument: async () => ({
      ...(await storeFile('Assets', await readSampleFile())),
      access: 'sample',
    }),
    getStatus: async (uri) => {
      const sizeBytes = await store.getFileSize(uri);
      return sizeBytes === null ? { status: 'missing' } : { status: 'available', sizeBytes };
    },
    copyToStorage: async (uri, path) =>
      store.writeFile(getStorageKey(path), await readExistingFile(store, uri)),
  };
};
