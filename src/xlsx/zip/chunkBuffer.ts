const CHUNK_BYTES = 1024 * 1024;

/** Joins small writes into chunks of `CHUNK_BYTES`. Each chunk is a new array. */
export class ChunkBuffer {
  private pieces: Uint8Array[] = [];
  private sizeBytes = 0;

  get isFull(): boolean {
    return this.sizeBytes >= CHUNK_BYTES;
  }

  append(piece: Uint8Array): void {
    this.pieces.push(piece);
    this.sizeBytes += piece.length;
  }

  /** Returns everything that was appended since the last call. */
  takeBytes(): Uint8Array {
    const bytes = new Uint8Array(this.sizeBytes);
    let offset = 0;
    for (const piece of this.pieces) {
      bytes.set(piece, offset);
      offset += piece.length;
    }
    this.pieces = [];
    this.sizeBytes = 0;
    return bytes;
  }
}
