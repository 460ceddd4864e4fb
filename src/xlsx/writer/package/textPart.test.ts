import { constants, crc32, inflateRawSync } from 'node:zlib';

import { buildDeflatedArchive } from '@test/deflatedArchive';
import fc from 'fast-check';

import type { ZipEntry } from '../../zip/entries';
import { writePackage } from '../../zip/writePackage';
import { openPackage } from '../../zip/zipPackage';
import { TextEditor } from '../markup/TextEditor';
import { encodeTextPart } from './textPart';

const PATH = 'sheet.xml';
const ROW_COUNT = 20_000;
const ROW_XMLS = Array.from(
  { length: ROW_COUNT },
  (_, row) => `<row r="${row}"><t>Pompe à eau 📷 ${(row * 7919) % 100_003}</t></row>`,
);
const XML = ROW_XMLS.join('');
const NEW_ROW_XML = '<row><t>点検済み</t></row>';
const EDITED_ROWS = [3, 9000];
/** A sample of the compressed bytes, far from `EDITED_ROWS`. The position is a fraction. */
const SAMPLE_POSITION = 0.8;
const SAMPLE_BYTES = 2000;
/** Gives many more block boundaries than the default. */
const SMALL_BLOCKS = { memLevel: 4 };

const replaceRows = (xml: string, rows: number[]): string =>
  rows.reduce((text, row) => text.replace(ROW_XMLS[row] ?? '', NEW_ROW_XML), xml);

const getEntry = async (archive: Uint8Array): Promise<ZipEntry> =>
  (await openPackage(archive)).getEntry(PATH);

const saveWithEdits = async (archive: Uint8Array, rows: number[]): Promise<Uint8Array> => {
  const source = await openPackage(archive);
  const xml = await source.readText(PATH);
  const editor = new TextEditor(xml);
  for (const rowXml of rows.map((row) => ROW_XMLS[row] ?? '')) {
    const start = xml.indexOf(rowXml);
    editor.editSpan({ start, end: start + rowXml.length }, () => NEW_ROW_XML);
  }
  const original = { path: PATH, sizeBytes: source.getEntry(PATH).uncompressedSize };
  const chunks: Uint8Array[] = [];
  await writePackage(source, [await encodeTextPart(PATH, editor, original)], {
    writeChunk: async (chunk) => void chunks.push(chunk.slice()),
  });
  return new Uint8Array(Buffer.concat(chunks));
};

/** Inflates with zlib, and throws unless the content has the declared checksum and size. */
const readVerifiedText = async (archive: Uint8Array): Promise<string> => {
  const { compressedBytes, checksum, uncompressedSize } = await getEntry(archive);
  const bytes = inflateRawSync(compressedBytes);
  if (crc32(bytes) !== checksum || bytes.length !== uncompressedSize) {
    throw new Error('the content does not match checksum and uncompressedSize');
  }
  return bytes.toString();
};

const containsOriginalBlocks = async (saved: Uint8Array, archive: Uint8Array): Promise<boolean> => {
  const { compressedBytes } = await getEntry(archive);
  const start = Math.floor(compressedBytes.length * SAMPLE_POSITION);
  return Buffer.from(saved).includes(
    Buffer.from(compressedBytes.subarray(start, start + SAMPLE_BYTES)),
  );
};

describe.each([
  ['small dynamic blocks', SMALL_BLOCKS],
  ['level 1', { ...SMALL_BLOCKS, level: 1 }],
  ['fixed codes', { ...SMALL_BLOCKS, strategy: constants.Z_FIXED }],
  ['stored blocks', { level: 0 }],
  ['no final block', { level: 0, finishFlush: constants.Z_BLOCK }],
])('a part that was deflated with %s', (_, options) => {
  const buildArchive = () => buildDeflatedArchive(PATH, Buffer.from(XML), options);

  it('inflates to the edited text', async () => {
    const saved = await saveWithEdits(await buildArchive(), EDITED_ROWS);
    expect(await readVerifiedText(saved)).toBe(replaceRows(XML, EDITED_ROWS));
  });

  it('keeps the compressed bytes of unedited rows', async () => {
    const archive = await buildArchive();
    const saved = await saveWithEdits(archive, EDITED_ROWS);
    expect(await containsOriginalBlocks(saved, archive)).toBe(true);
  });
});

it('inflates to the edited text wherever the edits are', async () => {
  const archive = await buildDeflatedArchive(PATH, Buffer.from(XML), SMALL_BLOCKS);
  const rowLists = fc.uniqueArray(fc.nat(ROW_COUNT - 1), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(rowLists, async (rows) => {
      const text = await readVerifiedText(await saveWithEdits(archive, rows));
      expect(text === replaceRows(XML, rows)).toBe(true);
    }),
    { numRuns: 30 },
  );
});

it('edits a part again that has reused blocks', async () => {
  const archive = await buildDeflatedArchive(PATH, Buffer.from(XML), SMALL_BLOCKS);
  const saved = await saveWithEdits(await saveWithEdits(archive, EDITED_ROWS), [15_000]);
  expect(await readVerifiedText(saved)).toBe(replaceRows(XML, [...EDITED_ROWS, 15_000]));
});

it.each([
  ['a UTF-8 byte order mark', Buffer.from(`\uFEFF${XML}`), XML],
  ['UTF-16', Buffer.from(`\uFEFF${XML}`, 'utf16le'), XML],
  [
    'bytes that are not UTF-8',
    Buffer.from(XML.replaceAll('📷', 'xxxx'), 'latin1'),
    XML.replaceAll('📷', 'xxxx').replaceAll('à', '\uFFFD'),
  ],
  [
    'another declared encoding',
    Buffer.from(`<?xml version="1.0" encoding="utf8"?>${XML}`),
    `<?xml version="1.0" encoding="UTF-8"?>${XML}`,
  ],
])('writes a long part with %s as plain UTF-8', async (_, bytes, expectedText) => {
  const saved = await saveWithEdits(await buildDeflatedArchive(PATH, bytes, SMALL_BLOCKS), []);
  expect(await readVerifiedText(saved)).toBe(expectedText);
});

it('keeps the compressed bytes of a part that has a byte order mark', async () => {
  const archive = await buildDeflatedArchive(PATH, Buffer.from(`\uFEFF${XML}`), SMALL_BLOCKS);
  const saved = await saveWithEdits(archive, EDITED_ROWS);
  expect(await containsOriginalBlocks(saved, archive)).toBe(true);
});
