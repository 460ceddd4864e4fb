import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type TaskOptions, yieldWhenDue } from '@/helpers/task';

import { CACHE_PATH_PREFIX, type StorageService } from './storage';

/** Android holds each buffer that it reads or writes on the Java heap, so buffers stay small. */
const CHUNK_BYTES = 2 * 1024 * 1024;

/** iOS shows `Paths.document` in Files, except for names that start with a dot. */
const PRIVATE_DIRECTORY_NAME = '.cellshot';

const resolveUri = (path: string): string =>
  Paths.join(
    path.startsWith(CACHE_PATH_PREFIX) ? Paths.cache : Paths.document,
    PRIVATE_DIRECTORY_NAME,
    path,
  );

export const getStorageFile = (path: string): File => new File(resolveUri(path));

export const createEmptyStorageFile = (path: string): File => {
  const file = getStorageFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
};

export const readChunks = async (
  file: File,
  onChunk: (chunk: Uint8Array, offset: number) => void,
  { onProgress, signal }: TaskOptions = {},
): Promise<void> => {
  const { size } = file;
  const handle = file.open(FileMode.ReadOnly);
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

export const computeFileHash = (file: File): string => {
  const { md5 } = file;
  if (!md5) throw new Error(`md5 of ${file.uri} is unavailable`);
  return md5;
};

const appendChunks = (file: File, bytes: Uint8Array): void => {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    file.write(bytes.slice(offset, offset + CHUNK_BYTES), { append: true });
  }
};

const moveToStorage = async (source: File, path: string): Promise<void> => {
  const destination = getStorageFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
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
    const uri = resolveUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  listDirectory: async (path) => {
    const directory = new Directory(resolveUri(path));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  getFileSize: async (path) => {
    const file = getStorageFile(path);
    return file.exists ? file.size : null;
  },
  computeHash: async (path) => computeFileHash(getStorageFile(path)),
  getUri: async (path) => getStorageFile(path).uri,
};
