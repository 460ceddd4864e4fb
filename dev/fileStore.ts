/** The byte store under the fake file services: IndexedDB in a browser, memory in tests. */
export interface FileStore {
  readFile: (key: string) => Promise<Uint8Array | undefined>;
  writeFile: (key: string, bytes: Uint8Array) => Promise<void>;
  appendFile: (key: string, bytes: Uint8Array) => Promise<void>;
  /** Atomic, like a rename within one file system. */
  moveFile: (sourceKey: string, destinationKey: string) => Promise<void>;
  deleteFile: (key: string) => Promise<void>;
  listKeys: (prefix: string) => Promise<string[]>;
  getFileSize: (key: string) => Promise<number | null>;
  /** Returns a URI for the file's current content. */
  getUri: (key: string) => Promise<string>;
  /** Reads a `getUri` result, or a temporary URI from the camera, the gallery or `ImageService`. */
  readUri: (uri: string) => Promise<Uint8Array>;
  computeHash: (bytes: Uint8Array) => Promise<string>;
}

export const readExistingFile = async (store: FileStore, key: string): Promise<Uint8Array> => {
  const bytes = await store.readFile(key);
  if (!bytes) throw new Error(`file ${key} does not exist`);
  return bytes;
};
