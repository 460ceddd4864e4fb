import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { type TaskOptions, yieldWhenDue } from '@/helpers/task';
import {
  assertFileSize,
  FileLimitError,
  MAX_PART_BYTES,
  UnsupportedFileError,
} from '@/workbook/fileErrors';

import { getPartKey, normalizePartPath } from '../partPaths';
import { parseXmlDocument, type XmlElement } from '../xml/tree';
import { updateChecksum } from './checksum';
import { consumeStream, loadEntries, readFirstChunk, type ZipEntry } from './entries';

const checkPartSize = (path: string, sizeBytes: number): void => {
  if (sizeBytes <= MAX_PART_BYTES) return;
  throw new FileLimitError('partSize', `part ${path} exceeds MAX_PART_BYTES ${MAX_PART_BYTES}`);
};

const inflateEntry = async (
  { zipObject, uncompressedSize, checksum }: ZipEntry,
  { onProgress, signal }: TaskOptions,
): Promise<Uint8Array> => {
  checkPartSize(zipObject.name, uncompressedSize);
  const bytes = new Uint8Array(uncompressedSize);
  let inflatedSize = 0;
  let actualChecksum = 0;
  const appendChunk = (chunk: Uint8Array, { percent }: { percent: number }): void => {
    inflatedSize += chunk.length;
    onProgress?.(percent / 100);
    if (inflatedSize <= uncompressedSize) {
      bytes.set(chunk, inflatedSize - chunk.length);
      actualChecksum = updateChecksum(actualChecksum, chunk);
    } else {
      // The declared size is false, so jszip fails at the end. Extrapolating stops a zip bomb early.
      checkPartSize(zipObject.name, (inflatedSize * 100) / percent);
    }
  };
  await consumeStream(zipObject.internalStream('uint8array'), appendChunk, signal);
  if (actualChecksum !== checksum) {
    throw new UnsupportedFileError(`part ${zipObject.name} does not match its CRC-32`);
  }
  return bytes;
};

/** An opened package. It is immutable, and inflates a part on each request. */
export class ZipPackage {
  /** In archive order, with forward slashes and no leading slash. */
  readonly partPaths: readonly string[];
  private readonly entriesByPath: ReadonlyMap<string, ZipEntry>;
  private readonly pathsByKey: ReadonlyMap<string, string>;

  constructor(entries: ZipEntry[]) {
    this.entriesByPath = new Map(
      entries.map((entry) => [normalizePartPath(entry.zipObject.name), entry]),
    );
    this.partPaths = [...this.entriesByPath.keys()];
    this.pathsByKey = new Map(this.partPaths.map((path) => [getPartKey(path), path]));
  }

  /** Returns the member of `partPaths` that equals `path`, ignoring case and percent-encoding. */
  findPartPath(path: string): string | undefined {
    return this.entriesByPath.has(path) ? path : this.pathsByKey.get(getPartKey(path));
  }

  getEntry(path: string): ZipEntry {
    const entry = this.entriesByPath.get(this.findPartPath(path) ?? path);
    if (!entry) throw new UnsupportedFileError(`part ${path} is not in the package`);
    return entry;
  }

  async readBytes(path: string, options: TaskOptions = {}): Promise<Uint8Array> {
    return inflateEntry(this.getEntry(path), options);
  }

  async readText(path: string, options: TaskOptions = {}): Promise<string> {
    const text = legacyHookDecode(await this.readBytes(path, options));
    await yieldWhenDue(options.signal);
    return text;
  }

  /** Decodes the first 16 KB of a part, without inflating the rest or verifying its checksum. */
  async readTextStart(path: string): Promise<string> {
    const stream = this.getEntry(path).zipObject.internalStream('uint8array');
    return legacyHookDecode(await readFirstChunk(stream));
  }

  /** Returns the root element as a new tree, which the caller may modify. */
  async readXml(path: string, options: TaskOptions = {}): Promise<XmlElement> {
    return parseXmlDocument(await this.readText(path, options), options.signal);
  }
}

export const openPackage = async (bytes: Uint8Array): Promise<ZipPackage> => {
  assertFileSize(bytes.length);
  return new ZipPackage(await loadEntries(bytes));
};
