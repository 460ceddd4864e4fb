import JSZip from 'jszip/dist/jszip.js';
import sumBy from 'lodash/sumBy';

import type { TaskOptions } from '@/helpers/task';

import { type BlockRun, findReusableRuns, type UnchangedRange } from './blocks';
import { updateChecksum } from './checksum';
import { ChunkWriter } from './chunks';
import { consumeStream, type ZipStream } from './consumeStream';
import { deflateBytes, type DeflateOptions } from './deflateBytes';
import { addDeflatedEntry } from './entries';
import type { ZipPackage } from './zipPackage';

/** A part of the opened package, written with its compressed bytes, possibly under another path. */
interface CopiedPart {
  kind: 'copied';
  path: string;
  sourcePath: string;
}

interface DeflatedPart {
  kind: 'deflated';
  path: string;
  bytes: Uint8Array;
  /** The part of the opened package that `bytes` is an edited version of. */
  original?: { path: string; unchangedRanges: readonly UnchangedRange[] };
}

/** Written without compression. `readBytes` is called shortly before the bytes are written. */
interface StoredPart {
  kind: 'stored';
  path: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export type OutputPart = CopiedPart | DeflatedPart | StoredPart;

interface WritePackageOptions extends TaskOptions {
  /** Receives up to 1 MB at a time. `chunk` is overwritten once the returned promise resolves. */
  writeChunk: (chunk: Uint8Array) => Promise<void>;
}

/** A stored part whose bytes jszip is waiting for. */
interface PendingRead {
  part: StoredPart;
  resolve: (bytes: Uint8Array) => void;
}

// `patches/` adds this hook. The checksum of new photos is the largest cost of saving a form.
Object.assign(JSZip.external, { crc32: updateChecksum });

/** For progress: deflating a byte takes about as long as writing this many. */
const DEFLATE_COST = 50;

const listBlockRuns = (source: ZipPackage, { original }: DeflatedPart): BlockRun[] =>
  original
    ? findReusableRuns(
        source.getEntry(original.path).compressedBytes,
        source.getBlockBoundaries(original.path),
        original.unchangedRanges,
      )
    : [];

/** The archive goes out of scope here, so that it does not retain the bytes of stored parts. */
const createOutputStream = async (
  source: ZipPackage,
  parts: readonly OutputPart[],
  deflateOptions: DeflateOptions,
): Promise<{ stream: ZipStream; pendingReads: PendingRead[] }> => {
  const archive = new JSZip();
  const pendingReads: PendingRead[] = [];
  for (const part of parts) {
    if (part.kind === 'copied') {
      archive.files[part.path] = source.getEntry(part.sourcePath).zipObject;
    } else if (part.kind === 'stored') {
      const bytes = new Promise<Uint8Array>((resolve) => pendingReads.push({ part, resolve }));
      archive.file(part.path, bytes, { compression: 'STORE', createFolders: false });
    } else {
      const content = await deflateBytes(part.bytes, listBlockRuns(source, part), deflateOptions);
      addDeflatedEntry(archive, part.path, content);
    }
  }
  return { stream: archive.generateInternalStream({ type: 'uint8array' }), pendingReads };
};

/** Supplies the bytes of the next stored part, and returns its path. */
const readNextPart = async (pendingReads: PendingRead[]): Promise<string | undefined> => {
  const pendingRead = pendingReads.shift();
  pendingRead?.resolve(await pendingRead.part.readBytes());
  return pendingRead?.part.path;
};

const estimateCost = (source: ZipPackage, part: OutputPart): number => {
  if (part.kind === 'stored') return part.sizeBytes;
  if (part.kind === 'copied') return source.getEntry(part.sourcePath).compressedBytes.length;
  const runs = listBlockRuns(source, part);
  const deflatedLength = part.bytes.length - sumBy(runs, 'length');
  return deflatedLength * DEFLATE_COST + sumBy(runs, (run) => run.compressedBytes.length);
};

/** Streams an archive of `parts`, in their order. `source` is not modified. */
export const writePackage = async (
  source: ZipPackage,
  parts: readonly OutputPart[],
  { writeChunk, onProgress, signal }: WritePackageOptions,
): Promise<void> => {
  const totalCost = sumBy(parts, (part) => estimateCost(source, part));
  let completedCost = 0;
  const addCost = (cost: number): void => {
    completedCost += cost;
    onProgress?.(completedCost < totalCost ? completedCost / totalCost : 1);
  };
  const onDeflate = (byteCount: number): void => addCost(byteCount * DEFLATE_COST);
  const { stream, pendingReads } = await createOutputStream(source, parts, { onDeflate, signal });

  const writer = new ChunkWriter((chunk) => {
    addCost(chunk.length);
    return writeChunk(chunk);
  });
  let lastReadPath = await readNextPart(pendingReads);
  const writePiece = async (piece: Uint8Array, metadata: JSZip.JSZipMetadata): Promise<void> => {
    await writer.writeBytes(piece);
    if (metadata.currentFile === lastReadPath) lastReadPath = await readNextPart(pendingReads);
  };
  await consumeStream(stream, writePiece, signal);
  await writer.flush();
  onProgress?.(1);
};
