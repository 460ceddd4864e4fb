import JSZip from 'jszip/dist/jszip.js';

import { yieldWhenDue } from '@/helpers/task';
import { FileLimitError, MAX_PART_COUNT, UnsupportedFileError } from '@/workbook/fileErrors';

export type ZipStream = JSZip.JSZipStreamHelper<Uint8Array>;

/** The members of a loaded entry that jszip's type declarations omit. */
interface LoadedZipObject extends JSZip.JSZipObject {
  internalStream: (type: 'uint8array') => ZipStream;
  /** An empty entry has none of these fields. The numbers are signed 32-bit integers. */
  _data: {
    compressedSize?: number;
    uncompressedSize?: number;
    crc32?: number;
    compression?: { magic: string };
  };
}

interface PatchedLoadOptions extends JSZip.JSZipLoadOptions {
  onEntry: (entryCount: number) => void;
}

/** A compressed entry, with the sizes and checksum that the central directory declares. */
export interface ZipEntry {
  zipObject: LoadedZipObject;
  compressedSize: number;
  uncompressedSize: number;
  checksum: number;
}

const DEFLATE_MAGIC = '\x08\x00';

const createEntry = (zipObject: LoadedZipObject): ZipEntry => {
  const { compressedSize = 0, uncompressedSize = 0, crc32 = 0, compression } = zipObject._data;
  // jszip reuses compressed bytes only when an entry is written with its original method.
  zipObject.options.compression = compression?.magic === DEFLATE_MAGIC ? 'DEFLATE' : 'STORE';
  return {
    zipObject,
    compressedSize,
    uncompressedSize: uncompressedSize >>> 0,
    checksum: crc32 >>> 0,
  };
};

const checkEntryCount = (entryCount: number): void => {
  if (entryCount <= MAX_PART_COUNT) return;
  throw new FileLimitError('partCount', `entryCount exceeds MAX_PART_COUNT ${MAX_PART_COUNT}`);
};

/** Reads the central directory. The entries are views of `bytes`: nothing is copied or inflated. */
export const loadEntries = async (bytes: Uint8Array): Promise<ZipEntry[]> => {
  const options: PatchedLoadOptions = { createFolders: false, onEntry: checkEntryCount };
  try {
    const { files } = await JSZip.loadAsync(bytes, options);
    return (Object.values(files) as LoadedZipObject[]).filter(({ dir }) => !dir).map(createEntry);
  } catch (error) {
    if (error instanceof FileLimitError) throw error;
    throw new UnsupportedFileError('bytes is not a readable zip archive', { cause: error });
  }
};

const createStreamError = (cause: Error): Error =>
  new UnsupportedFileError(`zip entry is damaged: ${cause.message}`, { cause });

export const readFirstChunk = (stream: ZipStream): Promise<Uint8Array> =>
  new Promise((resolve, reject) => {
    stream.on('data', (chunk) => {
      stream.pause();
      resolve(chunk);
    });
    stream.on('error', (cause) => reject(createStreamError(cause)));
    stream.on('end', () => resolve(new Uint8Array()));
    stream.resume();
  });

/**
 * Passes each chunk to `consumeChunk`, in order. The stream is paused meanwhile, which provides
 * back-pressure and lets the UI paint: jszip's own scheduling is a microtask on a phone.
 */
export const consumeStream = (
  stream: ZipStream,
  consumeChunk: (chunk: Uint8Array, metadata: JSZip.JSZipMetadata) => Promise<void> | void,
  signal?: AbortSignal,
): Promise<void> =>
  new Promise((resolve, reject) => {
    // One step of jszip can emit several chunks, even after `pause`.
    let queue = Promise.resolve();
    let queuedCount = 0;
    stream.on('data', (chunk, metadata) => {
      stream.pause();
      queuedCount += 1;
      queue = queue.then(async () => {
        await consumeChunk(chunk, metadata);
        await yieldWhenDue(signal);
        queuedCount -= 1;
        if (queuedCount === 0) stream.resume();
      });
      queue.catch(reject);
    });
    stream.on('error', (cause) => reject(createStreamError(cause)));
    stream.on('end', () => resolve(queue));
    stream.resume();
  });
