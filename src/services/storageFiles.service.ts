import { File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { type TaskOptions, yieldWhenDue } from '@/helpers/task';

import { CACHE_PATH_PREFIX } from './storage';

/** Android holds each buffer that it reads or writes on the Java heap, so buffers stay small. */
const CHUNK_BYTES = 2 * 1024 * 1024;

/** iOS shows `Paths.document` in Files, except for names that start with a dot. */
const PRIVATE_DIRECTORY_NAME = '.cellshot';

export const getStorageUri = (path: string): string => {
  const root = `${path}/`.startsWith(CACHE_PATH_PREFIX) ? Paths.cache : Paths.document;
  // Paths.join leaves `[`, `]` and `^` unescaped, and java.net.URI rejects them.
  const escapedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${Paths.join(root, PRIVATE_DIRECTORY_NAME)}/${escapedPath}`;
};

export const getStorageFile = (path: string): File => new File(getStorageUri(path));

export const createEmptyStorageFile = (path: string): File => {
  const file = getStorageFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
};

/**
 * `file` must have a `file:` URI. The handle of a content URI does not retain its
 * ParcelFileDescriptor, so a garbage collection can close it between two reads.
 */
export const readChunks = async (
  file: File,
  onChunk: (chunk: Uint8Array, offset: number) => void,
  { onProgress, signal }: TaskOptions = {},
): Promise<void> => {
  const handle = file.open(FileMode.ReadOnly);
  const { size } = file;
  try {
    for (let offset = 0; offset < size;) {
      const chunk = handle.readBytes(Math.min(CHUNK_BYTES, size - offset));
      if (chunk.length === 0) throw new Error(`${file.uri} ended at byte ${offset} of ${size}`);
      onChunk(chunk, offset);
      offset += chunk.length;
      onProgress?.(offset / size);
      await yieldWhenDue(signal);
    }
  } finally {
    handle.close();
  }
};

/**
 * `file` must exist and have a `file:` URI. Only a handle reports full storage as an error:
 * `File.write` then stops short silently on Android, and raises an NSException on iOS.
 */
export const appendChunks = (file: File, bytes: Uint8Array): void => {
  const handle = file.open(FileMode.Append);
  try {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      handle.writeBytes(bytes.subarray(offset, offset + CHUNK_BYTES));
    }
  } finally {
    handle.close();
  }
};

/**
 * Streams the file through MD5 in native code. `File.md5` blocks JavaScript meanwhile. The legacy
 * API does not, but it streams only on Android: on iOS it loads the whole file.
 */
export const computeFileHash = async (file: File): Promise<string> => {
  const info = Platform.OS === 'android' ? await getInfoAsync(file.uri, { md5: true }) : file;
  const md5 = info.exists ? info.md5 : null;
  if (!md5) throw new Error(`file ${file.uri} cannot be read for hashing`);
  return md5;
};
