import { type TaskOptions, yieldWhenDue } from '@/helpers/task';
import { UnsupportedFileError } from '@/workbook/fileErrors';

import type { BlockBoundary } from './blocks';
import { updateChecksum } from './checksum';
import { splitBytes } from './chunks';
import type { ZipEntry } from './entries';
import type { EntryContent } from './readEntry';

const STEP_BYTES = 64 * 1024;

/** Resolves to the block positions of `content`, each with the checksum of the bytes before it. */
export const verifyChecksum = async (
  entry: ZipEntry,
  { bytes, blockPositions }: EntryContent,
  { onProgress, signal }: TaskOptions,
): Promise<BlockBoundary[]> => {
  let offset = 0;
  let checksum = 0;
  const advanceChecksum = async (endOffset: number): Promise<number> => {
    for (const chunk of splitBytes(bytes.subarray(offset, endOffset), STEP_BYTES)) {
      checksum = updateChecksum(checksum, chunk);
      offset += chunk.length;
      onProgress?.(offset / bytes.length);
      await yieldWhenDue(signal);
    }
    return checksum;
  };

  const boundaries: BlockBoundary[] = [];
  for (const position of blockPositions) {
    boundaries.push({ ...position, checksum: await advanceChecksum(position.offset) });
  }
  if ((await advanceChecksum(bytes.length)) !== entry.checksum) {
    throw new UnsupportedFileError(`part ${entry.zipObject.name} does not match its CRC-32`);
  }
  return boundaries;
};
