import { crc32, deflateRawSync, type ZlibOptions } from 'node:zlib';

import JSZip from 'jszip/dist/jszip.js';

import { addDeflatedEntry } from '@/xlsx/zip/entries';

/** An archive with one entry, which zlib deflates with `options` as another producer might. */
export const buildDeflatedArchive = (
  path: string,
  bytes: Uint8Array,
  options: ZlibOptions = {},
): Promise<Uint8Array> => {
  const archive = new JSZip();
  addDeflatedEntry(archive, path, {
    compressedBytes: new Uint8Array(deflateRawSync(bytes, options)),
    uncompressedSize: bytes.length,
    checksum: crc32(bytes),
  });
  return archive.generateAsync({ type: 'uint8array' });
};
