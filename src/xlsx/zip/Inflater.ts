import { Z_BLOCK, Z_OK, zlibInflate, zlibInflateInit2, ZStream } from 'pako';

/** A negative value selects a stream without a zlib header, as in a zip entry. */
const RAW_WINDOW_BITS = -15;

/** The fields of zlib's `data_type`. */
const UNUSED_BIT_COUNT_MASK = 63;
const LAST_BLOCK_FLAG = 64;
const BLOCK_END_FLAG = 128;

/** Inflates a deflate stream step by step, into arrays that the caller owns. */
export class Inflater {
  /** Also true after invalid or truncated input, which the caller's checksum then reveals. */
  isFinished = false;
  private readonly stream = new ZStream();

  constructor(compressedBytes: Uint8Array) {
    zlibInflateInit2(this.stream, RAW_WINDOW_BITS);
    this.stream.input = compressedBytes;
    this.stream.avail_in = compressedBytes.length;
  }

  /** The number of compressed bits that have been consumed. */
  get bitOffset(): number {
    return this.stream.next_in * 8 - (this.stream.data_type & UNUSED_BIT_COUNT_MASK);
  }

  /** True when a block has just ended and another one follows. */
  get isBetweenBlocks(): boolean {
    const flags = this.stream.data_type & (BLOCK_END_FLAG | LAST_BLOCK_FLAG);
    return flags === BLOCK_END_FLAG && this.stream.avail_in > 0;
  }

  /** Stops when `output` is full or a block ends. Returns the part of `output` that it wrote. */
  inflateInto(output: Uint8Array<ArrayBuffer>): Uint8Array {
    const { stream } = this;
    stream.output = output;
    stream.next_out = 0;
    stream.avail_out = output.length;
    this.isFinished = zlibInflate(stream, Z_BLOCK) !== Z_OK;
    return output.subarray(0, stream.next_out);
  }
}
