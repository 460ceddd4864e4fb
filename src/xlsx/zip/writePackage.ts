import JSZip from 'jszip/dist/jszip.js';
import sumBy from 'lodash/sumBy';

import type { TaskOptions } from '@/helpers/task';

import { updateChecksum } from './checksum';
import { ChunkWriter, concatenateBytes } from './chunks';
import { consumeStream, loadEntries, type ZipEntry, type ZipStream } from './entries';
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

/**
 * Deflates through a one-entry archive with `streamFiles`, the only mode in which jszip can be
 * paused inside an entry. The output does not use that mode, because it adds data descriptors,
 * which streaming readers reject on stored entries.
 */
const deflateBytes = async (bytes: Uint8Array, options: TaskOptions): Promise<ZipEntry> => {
  const stream = new JSZip().file('part', bytes).generateInternalStream({
    type: 'uint8array',
    streamFiles: true,
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
  const chunks: Uint8Array[] = [];
  const appendChunk = (chunk: Uint8Array, { percent }: JSZip.JSZipMetadata): void => {
    chunks.push(chunk);
    options.onProgress?.(percent / 100);
  };
  await consumeStream(stream, appendChunk, options.signal);
  const [entry] = await loadEntries(concatenateBytes(chunks));
  if (!entry) throw new Error('the generated archive has no entry');
  return entry;
};

/** The archive goes out of scope here, so that it does not retain the bytes of stored parts. */
const createOutputStream = async (
  source: ZipPackage,
  parts: readonly OutputPart[],
  onDeflate: (deflatedSize: number) => void,
  signal?: AbortSignal,
): Promise<{ stream: ZipStream; pendingReads: PendingRead[] }> => {
  const archive = new JSZip();
  const pendingReads: PendingRead[] = [];
  let deflatedSize = 0;
  for (const part of parts) {
    if (part.kind === 'copied') {
      archive.files[part.path] = source.getEntry(part.sourcePath).zipObject;
    } else if (part.kind === 'stored') {
      const bytes = new Promise<Uint8Array>((resolve) => pendingReads.push({ part, resolve }));
      archive.file(part.path, bytes, { compression: 'STORE', createFolders: false });
    } else {
      const onProgress = (fraction: number): void =>
        onDeflate(deflatedSize + fraction * part.bytes.length);
      archive.files[part.path] = (await deflateBytes(part.bytes, { onProgress, signal })).zipObject;
      deflatedSize += part.bytes.length;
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
  if (part.kind === 'deflated') return part.bytes.length * DEFLATE_COST;
  return part.kind === 'stored' ? part.sizeBytes : source.getEntry(part.sourcePath).compressedSize;
};

/** Streams an archive of `parts`, in their order. `source` is not modified. */
export const writePackage = async (
  source: ZipPackage,
  parts: readonly OutputPart[],
  { writeChunk, onProgress, signal }: WritePackageOptions,
): Promise<void> => {
  const totalCost = sumBy(parts, (part) => estimateCost(source, part));
  let completedCost = 0;
  const reportCost = (cost: number): void => {
    completedCost = cost;
    onProgress?.(cost < totalCost ? cost / totalCost : 1);
  };
  const onDeflate = (deflatedSize: number): void => reportCost(deflatedSize * DEFLATE_COST);
  const { stream, pendingReads } = await createOutputStream(source, parts, onDeflate, signal);

  const writer = new ChunkWriter((chunk) => {
    reportCost(completedCost + chunk.length);
    return writeChunk(chunk);
  });
  let lastReadPath = await readNextPart(pendingReads);
  const writePiece = async (piece: Uint8Array, metadata: JSZip.JSZipMetadata): Promise<void> => {
    await writer.writeBytes(piece);
    if (metadata.currentFile === lastReadPath) lastReadPath = await readNextPart(pendingReads);
  };
  await consumeStream(stream, writePiece, signal);
  await writer.flush();
  reportCost(totalCost);
};
