import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

const CHUNK_BYTES = 1024 * 1024;

export const concatenateBytes = (pieces: readonly Uint8Array[]): Uint8Array => {
  const bytes = new Uint8Array(sumBy(pieces, 'length'));
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
};

/** Returns consecutive views of `bytes`, each of at most `chunkLength`. */
export const splitBytes = (bytes: Uint8Array, chunkLength: number): Uint8Array[] =>
  range(0, bytes.length, chunkLength).map((start) => bytes.subarray(start, start + chunkLength));

/**
 * Joins small writes into chunks of `CHUNK_BYTES`. It reuses one array, because new ones pile up
 * to tens of megabytes between garbage collections.
 */
export class ChunkWriter {
  private readonly buffer = new Uint8Array(CHUNK_BYTES);
  private readonly writeChunk: (chunk: Uint8Array) => Promise<void>;
  private length = 0;

  constructor(writeChunk: (chunk: Uint8Array) => Promise<void>) {
    this.writeChunk = writeChunk;
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    const head = bytes.subarray(0, CHUNK_BYTES - this.length);
    this.buffer.set(head, this.length);
    this.length += head.length;
    if (head.length === bytes.length) return;
    await this.flush();
    await this.writeBytes(bytes.subarray(head.length));
  }

  async flush(): Promise<void> {
    const isFull = this.length === CHUNK_BYTES;
    await this.writeChunk(isFull ? this.buffer : this.buffer.slice(0, this.length));
    this.length = 0;
  }
}
