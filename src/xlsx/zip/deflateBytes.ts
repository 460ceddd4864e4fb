import { Deflate, Z_FINISH, type Z_FlushMode, Z_SYNC_FLUSH } from 'pako';

import { yieldWhenDue } from '@/helpers/task';

import { type BlockRun, encodeRun } from './blocks';
import { extendChecksum, updateChecksum } from './checksum';
import { concatenateBytes, splitBytes } from './chunks';
import type { CompressedContent } from './entries';

export interface DeflateOptions {
  /** Receives the number of bytes that each step has deflated. */
  onDeflate?: (byteCount: number) => void;
  signal?: AbortSignal;
}

/** Takes about 10 ms without a JIT. */
const STEP_BYTES = 32 * 1024;

/** Deflates the parts of `bytes` that `runs`, which are in ascending order, do not cover. */
export const deflateBytes = async (
  bytes: Uint8Array,
  runs: readonly BlockRun[],
  { onDeflate, signal }: DeflateOptions,
): Promise<CompressedContent> => {
  const pieces: Uint8Array[] = [];
  let checksum = 0;

  // Each gap has its own deflater, so that it refers to no content before it.
  const deflateGap = async (gap: Uint8Array, flushMode: Z_FlushMode): Promise<void> => {
    const deflater = new Deflate({ raw: true, level: 1 });
    deflater.onData = (piece): void => void pieces.push(piece);
    for (const chunk of splitBytes(gap, STEP_BYTES)) {
      deflater.push(chunk);
      checksum = updateChecksum(checksum, chunk);
      onDeflate?.(chunk.length);
      await yieldWhenDue(signal);
    }
    deflater.push(new Uint8Array(), flushMode);
  };

  let offset = 0;
  for (const run of runs) {
    await deflateGap(bytes.subarray(offset, run.offset), Z_SYNC_FLUSH);
    pieces.push(...encodeRun(run));
    checksum = extendChecksum(checksum, run.start, run.end);
    offset = run.offset + run.length;
  }
  await deflateGap(bytes.subarray(offset), Z_FINISH);
  return { compressedBytes: concatenateBytes(pieces), uncompressedSize: bytes.length, checksum };
};
