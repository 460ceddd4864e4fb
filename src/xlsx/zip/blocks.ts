/**
 * A deflate stream (RFC 1951) is a sequence of blocks, packed without regard to byte boundaries.
 * An edited part reuses the original's blocks where it can, because copying a block is hundreds of
 * times as fast as deflating its content again.
 */
import type { ChecksumPoint } from './checksum';

/** How far back a block can refer to earlier content. */
export const WINDOW_BYTES = 32 * 1024;

/** A position between two blocks. */
export interface BlockPosition {
  /** In the inflated content. */
  offset: number;
  /** In the compressed stream, whose bytes are filled from the lowest bit. */
  bitOffset: number;
}

export type BlockBoundary = BlockPosition & ChecksumPoint;

/** `length` bytes that are at `originalOffset` in the original content and at `offset` after editing. */
export interface UnchangedRange {
  originalOffset: number;
  offset: number;
  length: number;
}

/** Consecutive original blocks that inflate to the `length` bytes at `offset` of the edited content. */
export interface BlockRun {
  offset: number;
  length: number;
  start: BlockBoundary;
  end: BlockBoundary;
  /**
   * At least two bytes, because boundaries are `WINDOW_BYTES` apart. The first and the last byte
   * can include bits of the neighboring blocks.
   */
  compressedBytes: Uint8Array;
}

/** A block with fixed codes and no content. It takes 10 bits, so it moves the bit position by 2. */
const EMPTY_FIXED_BLOCK = 0b0000000_01_0;
const FIXED_BLOCK_BIT_SHIFT = 2;
/** An empty stored block is 3 zero bits, padding to a whole byte, and these length fields. */
const STORED_HEADER_BIT_COUNT = 3;
const EMPTY_STORED_LENGTHS = [0x00, 0x00, 0xff, 0xff];

/**
 * A block is reusable when its content and the window before it are unchanged. A run starts at an
 * even `bitOffset`, because `encodeRun` can pad only to those.
 */
export const findReusableRuns = (
  originalCompressedBytes: Uint8Array,
  boundaries: readonly BlockBoundary[],
  ranges: readonly UnchangedRange[],
): BlockRun[] =>
  ranges.flatMap((range) => {
    const minOffset = range.originalOffset + WINDOW_BYTES;
    const maxOffset = range.originalOffset + range.length;
    const candidates = boundaries.filter(
      ({ offset }) => minOffset <= offset && offset <= maxOffset,
    );
    const start = candidates.find(({ bitOffset }) => bitOffset % FIXED_BLOCK_BIT_SHIFT === 0);
    const end = candidates.at(-1);
    if (!start || !end || start === end) return [];
    return {
      offset: range.offset + (start.offset - range.originalOffset),
      length: end.offset - start.offset,
      start,
      end,
      compressedBytes: originalCompressedBytes.subarray(
        Math.floor(start.bitOffset / 8),
        Math.floor(end.bitOffset / 8) + 1,
      ),
    };
  });

const getLowBitMask = (bitCount: number): number => (1 << bitCount) - 1;

/**
 * Pads the blocks of `run` to whole bytes with empty blocks, the same that zlib writes for
 * `Z_PARTIAL_FLUSH` and `Z_SYNC_FLUSH`. The copied bits keep their positions within their bytes.
 */
export const encodeRun = ({ start, end, compressedBytes }: BlockRun): Uint8Array[] => {
  const startBit = start.bitOffset % 8;
  const endBit = end.bitOffset % 8;
  // Block `index` starts at bit `2 * index` of byte `index`, and all of its later bits are zero.
  const fixedBlocks = Array.from(
    { length: startBit / FIXED_BLOCK_BIT_SHIFT },
    (_, index) => EMPTY_FIXED_BLOCK << (index * FIXED_BLOCK_BIT_SHIFT),
  );
  const firstByte = (compressedBytes.at(0) ?? 0) & ~getLowBitMask(startBit);
  const lastByte = (compressedBytes.at(-1) ?? 0) & getLowBitMask(endBit);
  const storedHeaderOverflow = endBit + STORED_HEADER_BIT_COUNT > 8 ? [0] : [];
  return [
    Uint8Array.of(...fixedBlocks, firstByte),
    compressedBytes.subarray(1, -1),
    Uint8Array.of(lastByte, ...storedHeaderOverflow, ...EMPTY_STORED_LENGTHS),
  ];
};
