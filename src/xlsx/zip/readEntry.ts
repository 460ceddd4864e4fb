import { type TaskOptions, yieldWhenDue } from '@/helpers/task';
import { FileLimitError, MAX_PART_BYTES, UnsupportedFileError } from '@/workbook/fileErrors';

import { type BlockPosition, WINDOW_BYTES } from './blocks';
import type { ZipEntry } from './entries';
import { Inflater } from './Inflater';

export interface EntryContent {
  bytes: Uint8Array;
  /** In ascending order, and at least `WINDOW_BYTES` apart. Empty for a stored entry. */
  blockPositions: BlockPosition[];
}

const MAX_STEP_OUTPUT_BYTES = 256 * 1024;
/** Far more than the start of any real part takes. It bounds the time of `readEntryStart`. */
const MAX_START_INPUT_BYTES = 64 * 1024;

/** Receives whatever an entry inflates to beyond its declared size. */
const overflowBuffer = new Uint8Array(MAX_STEP_OUTPUT_BYTES);

const checkPartSize = ({ zipObject }: ZipEntry, sizeBytes: number): void => {
  if (sizeBytes <= MAX_PART_BYTES) return;
  const message = `part ${zipObject.name} exceeds MAX_PART_BYTES ${MAX_PART_BYTES}`;
  throw new FileLimitError('partSize', message);
};

const checkDeclaredSize = ({ zipObject, uncompressedSize }: ZipEntry, sizeBytes: number): void => {
  if (sizeBytes === uncompressedSize) return;
  const message = `part ${zipObject.name} has ${sizeBytes} bytes, not uncompressedSize ${uncompressedSize}`;
  throw new UnsupportedFileError(message);
};

const inflateEntry = async (
  entry: ZipEntry,
  { onProgress, signal }: TaskOptions,
): Promise<EntryContent> => {
  const inflater = new Inflater(entry.compressedBytes);
  const bytes = new Uint8Array(entry.uncompressedSize);
  const blockPositions: BlockPosition[] = [];
  let offset = 0;
  while (!inflater.isFinished) {
    const output = bytes.subarray(offset, offset + MAX_STEP_OUTPUT_BYTES);
    offset += inflater.inflateInto(output.length > 0 ? output : overflowBuffer);
    const { bitOffset, isBetweenBlocks } = inflater;
    if (isBetweenBlocks && offset - (blockPositions.at(-1)?.offset ?? 0) >= WINDOW_BYTES) {
      blockPositions.push({ bitOffset, offset });
    }
    const fraction = Math.ceil(bitOffset / 8) / entry.compressedBytes.length;
    // The declared size is false. Extrapolating the real one stops a zip bomb early.
    if (offset > bytes.length) checkPartSize(entry, offset / fraction);
    onProgress?.(fraction);
    await yieldWhenDue(signal);
  }
  checkDeclaredSize(entry, offset);
  return { bytes, blockPositions };
};

/** Returns a new array of the size that `entry` declares. Its checksum is not verified. */
export const readEntry = async (entry: ZipEntry, options: TaskOptions): Promise<EntryContent> => {
  checkPartSize(entry, entry.uncompressedSize);
  if (entry.isDeflated) return inflateEntry(entry, options);
  checkDeclaredSize(entry, entry.compressedBytes.length);
  return { bytes: new Uint8Array(entry.compressedBytes), blockPositions: [] };
};

/** Returns the first `maxLength` bytes of `entry`, unverified. */
export const readEntryStart = (entry: ZipEntry, maxLength: number): Uint8Array => {
  if (!entry.isDeflated) return entry.compressedBytes.subarray(0, maxLength);
  const inflater = new Inflater(entry.compressedBytes.subarray(0, MAX_START_INPUT_BYTES));
  const bytes = new Uint8Array(maxLength);
  let length = 0;
  while (length < maxLength && !inflater.isFinished) {
    length += inflater.inflateInto(bytes.subarray(length));
  }
  return bytes.subarray(0, length);
};
