import { Z_BLOCK, Z_OK, zlibInflate, zlibInflateInit2, ZStream } from 'pako';

/** A negative value selects a stream without a zlib header, as in a zip entry. */
const RAW_WINDOW_BITS = -15;

/** Takes about 5 ms without a JIT, however well the content is compressed. */
const STEP_INPUT_BYTES = 16 * 1024;

/** The fields of zlib's `data_type`. */
const UNUSED_BIT_COUNT_MASK = 63;
const LAST_BLOCK_FLAG = 64;
const BLOCK_END_FLAG = 128;

/** Inflates a deflate stream step by step, into arrays that the caller owns. */
export class Inflater {
  /** Also true after invalid or truncated input, which the caller detects from the output. */
  isFinished = false;
  private readonly stream = new ZStream();

  constructor(compressedBytes: Uint8Array) {
    zlibInflateInit2(this.stream, RAW_WINDOW_BITS);
    this.stream.input = compressedBytes;
  }

  /** The number of compressed bits that have been consumed. */
  get bitOffset(): number {
    return this.stream.next_in * 8 - (this.stream.data_type & UNUSED_BIT_COUNT_MASK);
  }

  /** True when a block has just ended and another one follows. */
  get isBetweenBlocks(): boolean {
    const flags = this.stream.data_type & (BLOCK_END_FLAG | LAST_BLOCK_FLAG);
    return flags === BLOCK_END_FLAG && this.stream.next_in < this.stream.input.length;
  }

  /** One step, which also stops at the end of a block. Returns the number of bytes written. */
  inflateInto(output: Uint8Array<ArrayBuffer>): number {
    const { stream } = this;
    stream.avail_in = Math.min(stream.input.length - stream.next_in, STEP_INPUT_BYTES);
    stream.output = output;
    stream.next_out = 0;
    stream.avail_out = output.length;
    this.isFinished = zlibInflate(stream, Z_BLOCK) !== Z_OK;
    return stream.next_out;
  }
}
