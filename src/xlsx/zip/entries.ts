import JSZip from 'jszip/dist/jszip.js';

import { FileLimitError, MAX_PART_COUNT, UnsupportedFileError } from '@/workbook/fileErrors';

/** The members of a loaded entry that jszip's type declarations omit. */
interface LoadedZipObject extends JSZip.JSZipObject {
  /** An empty entry has none of these fields. The numbers are signed 32-bit integers. */
  _data: {
    compressedContent?: Uint8Array;
    uncompressedSize?: number;
    crc32?: number;
    compression?: { magic: string };
  };
}

interface PatchedLoadOptions extends JSZip.JSZipLoadOptions {
  onEntry: (entryCount: number) => void;
}

/** The bytes of an entry as the archive holds them, with the size and checksum of its content. */
export interface CompressedContent {
  compressedBytes: Uint8Array;
  uncompressedSize: number;
  checksum: number;
}

/** The size and checksum are those that the central directory declares. */
export interface ZipEntry extends CompressedContent {
  zipObject: LoadedZipObject;
  isDeflated: boolean;
}

/** `patches/` exposes this constructor. jszip writes its instances without compressing them again. */
interface PatchedJsZip {
  CompressedObject: new (
    compressedSize: number,
    uncompressedSize: number,
    crc32: number,
    compression: { magic: string },
    compressedContent: Uint8Array,
  ) => Uint8Array;
}

const DEFLATE_MAGIC = '\x08\x00';

const createEntry = (zipObject: LoadedZipObject): ZipEntry => {
  const { compressedContent, uncompressedSize = 0, crc32 = 0, compression } = zipObject._data;
  const isDeflated = compression?.magic === DEFLATE_MAGIC;
  // jszip reuses compressed bytes only when an entry is written with its original method.
  zipObject.options.compression = isDeflated ? 'DEFLATE' : 'STORE';
  return {
    zipObject,
    isDeflated,
    compressedBytes: compressedContent ?? new Uint8Array(),
    uncompressedSize: uncompressedSize >>> 0,
    checksum: crc32 >>> 0,
  };
};

export const addDeflatedEntry = (
  archive: JSZip,
  path: string,
  { compressedBytes, uncompressedSize, checksum }: CompressedContent,
): void => {
  const content = new (JSZip as JSZip & PatchedJsZip).CompressedObject(
    compressedBytes.length,
    uncompressedSize,
    checksum,
    { magic: DEFLATE_MAGIC },
    compressedBytes,
  );
  archive.file(path, content, { compression: 'DEFLATE', createFolders: false });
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
