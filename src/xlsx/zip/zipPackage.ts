import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { type TaskOptions, yieldWhenDue } from '@/helpers/task';
import { assertFileSize, UnsupportedFileError } from '@/workbook/fileErrors';

import { getPartKey, normalizePartPath } from '../partPaths';
import { parseXmlDocument, type XmlElement } from '../xml/tree';
import type { BlockBoundary } from './blocks';
import { loadEntries, type ZipEntry } from './entries';
import { readEntry, readEntryStart } from './readEntry';
import { verifyChecksum } from './verifyChecksum';

/** The share of reading a part's text that inflating takes. The rest is its checksum. */
const INFLATE_SHARE = 0.625;
const TEXT_START_BYTES = 16 * 1024;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** True when encoding `text` as UTF-8 gives `bytes` again, apart from a byte order mark. */
const isExactUtf8 = (bytes: Uint8Array, text: string): boolean =>
  (getBOMEncoding(bytes) ?? 'utf-8') === 'utf-8' && !text.includes(REPLACEMENT_CHARACTER);

/** An opened package. Its content never changes, and it inflates a part on each request. */
export class ZipPackage {
  /** In archive order, with forward slashes and no leading slash. */
  readonly partPaths: readonly string[];
  private readonly entriesByPath: ReadonlyMap<string, ZipEntry>;
  private readonly pathsByKey: ReadonlyMap<string, string>;
  private readonly boundariesByEntry = new Map<ZipEntry, readonly BlockBoundary[]>();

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

  /** Empty unless `readText` has read the part, and its text encodes to the same bytes again. */
  getBlockBoundaries(path: string): readonly BlockBoundary[] {
    return this.boundariesByEntry.get(this.getEntry(path)) ?? [];
  }

  /** Skips the checksum, which would delay every picture. A damaged one shows as far as it decodes. */
  async readBytes(path: string): Promise<Uint8Array> {
    return (await readEntry(this.getEntry(path), {})).bytes;
  }

  async readText(path: string, { onProgress, signal }: TaskOptions = {}): Promise<string> {
    const entry = this.getEntry(path);
    const content = await readEntry(entry, {
      onProgress: (fraction) => onProgress?.(fraction * INFLATE_SHARE),
      signal,
    });
    const boundaries = await verifyChecksum(entry, content, {
      onProgress: (fraction) => onProgress?.(INFLATE_SHARE + fraction * (1 - INFLATE_SHARE)),
      signal,
    });
    const text = legacyHookDecode(content.bytes);
    if (isExactUtf8(content.bytes, text)) this.boundariesByEntry.set(entry, boundaries);
    await yieldWhenDue(signal);
    return text;
  }

  /** Decodes the first 16 KB of a part, without inflating the rest or verifying its checksum. */
  async readTextStart(path: string): Promise<string> {
    return legacyHookDecode(readEntryStart(this.getEntry(path), TEXT_START_BYTES));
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
