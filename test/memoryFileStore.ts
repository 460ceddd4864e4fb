import { createHash } from 'node:crypto';

import type { FileStore } from '../dev/fileStore';

/** A `FileStore` over `files`, in which a file's URI is its key. */
export const createMemoryFileStore = (files: Map<string, Uint8Array>): FileStore => {
  const getBytes = (key: string): Uint8Array => {
    const bytes = files.get(key);
    if (!bytes) throw new Error(`file ${key} does not exist`);
    return bytes;
  };

  return {
    readFile: async (key) => files.get(key),
    writeFile: async (key, bytes) => void files.set(key, new Uint8Array(bytes)),
    appendFile: async (key, bytes) => {
      files.set(key, new Uint8Array(Buffer.concat([files.get(key) ?? new Uint8Array(), bytes])));
    },
    moveFile: async (sourceKey, destinationKey) => {
      const bytes = getBytes(sourceKey);
      files.delete(sourceKey);
      files.set(destinationKey, bytes);
    },
    deleteFile: async (key) => void files.delete(key),
    listKeys: async (prefix) => [...files.keys()].filter((key) => key.startsWith(prefix)),
    getFileSize: async (key) => files.get(key)?.length ?? null,
    getUri: async (key) => key,
    readUri: async (uri) => getBytes(uri),
    computeHash: async (bytes) => createHash('md5').update(bytes).digest('hex'),
  };
};
