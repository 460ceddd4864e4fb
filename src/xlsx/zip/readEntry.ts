import { type TaskOptions, yieldWhenDue } from '@/helpers/task';
import { FileLimitError, MAX_PART_BYTES, UnsupportedFileError } from '@/workbook/fileErrors';

import { type BlockBoundary, WINDOW_BYTES } from './blocks';
import { updateChecksum } from './checksum';
import { splitBytes } from './chunks';
import type { ZipEntry } from './entries';
import { Inflater } from './Inflater';

interface EntryContent {
  bytes: Uint8Array;
  /** The real size and checksum, which differ from the declared ones in a damaged entry. */
  sizeBytes: number;
  checksum: number;
  /** In ascending order, and at least `WINDOW_BYTES` apart. Empty for a stored entry. */
  boundaries: BlockBoundary[];
}

/** Takes 5 to 15 ms without a JIT. */
const STEP_BYTES = 64 * 1024;

/** Receives whatever an entry inflates to beyond its declared size. */
const overflowBuffer = new Uint8Array(STEP_BYTES);

const checkPartSize = ({ zipObject }: ZipEntry, sizeBytes: number): void => {
  if (sizeBytes <= MAX_PART_BYTES) return;
  const message = `part ${zipObject.name} exceeds MAX_PART_BYTES ${MAX_PART_BYTES}`;
  throw new FileLimitError('partSize', message);
};

const copyStoredEntry = async (
  { compressedBytes }: ZipEntry,
  { onProgress, signal }: TaskOptions,
): Promise<EntryContent> => {
  const bytes = new Uint8Array(compressedBytes);
  let checksum = 0;
  for (const chunk of splitBytes(bytes, STEP_BYTES)) {
    checksum = updateChecksum(checksum, chunk);
    onProgress?.((chunk.byteOffset + chunk.length) / bytes.length);
    await yieldWhenDue(signal);
  }
  return { bytes, sizeBytes: bytes.length, checksum, boundaries: [] };
};

const inflateEntry = async (
  entry: ZipEntry,
  { onProgress, signal }: TaskOptions,
): Promise<EntryContent> => {
  const inflater = new Inflater(entry.compressedBytes);
  const bytes = new Uint8Array(entry.uncompressedSize);
  const boundaries: BlockBoundary[] = [];
  let offset = 0;
  let checksum = 0;
  while (!inflater.isFinished) {
    const chunk = inflater.inflateInto(
      offset < bytes.length ? bytes.subarray(offset, offset + STEP_BYTES) : overflowBuffer,
    );
    offset += chunk.length;
    checksum = updateChecksum(checksum, chunk);
    const { bitOffset, isBetweenBlocks } = inflater;
    if (isBetweenBlocks && offset - (boundaries.at(-1)?.offset ?? 0) >= WINDOW_BYTES) {
      boundaries.push({ bitOffset, offset, checksum });
    }
    const fraction = Math.ceil(bitOffset / 8) / entry.compressedBytes.length;
    // The declared size is false. Extrapolating the real one stops a zip bomb early.
    if (offset > bytes.length) checkPartSize(entry, offset / fraction);
    onProgress?.(fraction);
    await yieldWhenDue(signal);
  }
  return { bytes, sizeBytes: offset, checksum, boundaries };
};

/** Returns a new array, verified against the size and checksum that `entry` declares. */
export const readEntry = async (entry: ZipEntry, options: TaskOptions): Promise<EntryContent> => {
  checkPartSize(entry, entry.uncompressedSize);
  const readContent = entry.isDeflated ? inflateEntry : copyStoredEntry;
  const content = await readContent(entry, options);
  if (content.checksum !== entry.checksum || content.sizeBytes !== entry.uncompressedSize) {
    const message = `part ${entry.zipObject.name} does not match its CRC-32 or uncompressedSize`;
    throw new UnsupportedFileError(message);
  }
  return content;
};

/** Returns the first `maxLength` bytes of `entry`, unverified. */
export const readEntryStart = (entry: ZipEntry, maxLength: number): Uint8Array => {
  if (!entry.isDeflated) return entry.compressedBytes.subarray(0, maxLength);
  const inflater = new Inflater(entry.compressedBytes.subarray(0, STEP_BYTES));
  const bytes = new Uint8Array(maxLength);
  let length = 0;
  while (length < maxLength && !inflater.isFinished) {
    length += inflater.inflateInto(bytes.subarray(length)).length;
  }
  return bytes.subarray(0, length);
};
