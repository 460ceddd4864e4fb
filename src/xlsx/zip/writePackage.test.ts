import { deflateRawSync } from 'node:zlib';

import JSZip from 'jszip';
import sortBy from 'lodash/sortBy';

import { TaskCanceledError, type TaskOptions } from '@/helpers/task';

import { type OutputPart, writePackage } from './writePackage';
import { openPackage, type ZipPackage } from './zipPackage';

const MEGABYTE = 1024 * 1024;
const ROWS_XML = Array.from({ length: 20_000 }, (_, row) => `<row r="${row}">📷</row>`).join('');
const COPIED_SHEET: OutputPart = { kind: 'copied', path: 'sheet.xml', sourcePath: 'sheet.xml' };

const openSource = async (): Promise<ZipPackage> => {
  const zip = new JSZip()
    .file('sheet.xml', Buffer.from(ROWS_XML), { compression: 'DEFLATE' })
    .file('logo.png', 'stored logo', { compression: 'STORE' })
    .file('empty.bin', '');
  return openPackage(await zip.generateAsync({ type: 'uint8array' }));
};

const createPhotoPart = (path: string, onRead = (): void => {}): OutputPart => ({
  kind: 'stored',
  path,
  sizeBytes: MEGABYTE,
  readBytes: async () => {
    onRead();
    return new Uint8Array(MEGABYTE).fill(7);
  },
});

const writeArchive = async (
  source: ZipPackage,
  parts: OutputPart[],
  options: TaskOptions = {},
): Promise<Buffer> => {
  const chunks: Uint8Array[] = [];
  await writePackage(source, parts, {
    ...options,
    writeChunk: async (chunk) => void chunks.push(chunk.slice()),
  });
  return Buffer.concat(chunks);
};

const readEntryText = async (archive: Buffer, path: string): Promise<string | undefined> => {
  const zip = await JSZip.loadAsync(archive, { checkCRC32: true });
  return (await zip.file(path)?.async('nodebuffer'))?.toString();
};

it.each([
  ['sheet.xml', ROWS_XML],
  ['logo.png', 'stored logo'],
  ['empty.bin', ''],
])('copies %s under another path', async (sourcePath, expectedText) => {
  const archive = await writeArchive(await openSource(), [
    { kind: 'copied', path: 'xl/copy', sourcePath },
  ]);
  expect(await readEntryText(archive, 'xl/copy')).toBe(expectedText);
});

it('reuses the compressed bytes of a copied part', async () => {
  const source = await openSource();
  const output = await openPackage(new Uint8Array(await writeArchive(source, [COPIED_SHEET])));
  expect(output.getEntry('sheet.xml').compressedBytes).toEqual(
    source.getEntry('sheet.xml').compressedBytes,
  );
});

it('keeps the bytes of entry names in a legacy code page', async () => {
  const encodeFileName = (name: string): string => name.replace('A', '\x8e').replace('B', '\x90');
  const zip = new JSZip().file('A.png', 'first').file('B.png', 'second');
  const source = await openPackage(await zip.generateAsync({ type: 'uint8array', encodeFileName }));
  const archive = await writeArchive(
    source,
    source.partPaths.map((path) => ({ kind: 'copied', path, sourcePath: path })),
  );
  expect(new Set(archive.toString('latin1').match(/.\.png/g))).toEqual(
    new Set(['\x8e.png', '\x90.png']),
  );
});

it('writes the same archive again from one source', async () => {
  const source = await openSource();
  const firstArchive = await writeArchive(source, [COPIED_SHEET]);
  expect((await writeArchive(source, [COPIED_SHEET])).equals(firstArchive)).toBe(true);
});

describe('a deflated part that spans many windows', () => {
  const part: OutputPart = {
    kind: 'deflated',
    path: 'new.xml',
    bytes: new TextEncoder().encode(ROWS_XML),
  };

  it('inflates to the same text', async () => {
    expect(await readEntryText(await writeArchive(await openSource(), [part]), 'new.xml')).toBe(
      ROWS_XML,
    );
  });

  it('is about as small as zlib makes it at level 1', async () => {
    const archive = await writeArchive(await openSource(), [part]);
    expect(archive.length).toBeLessThan(1.2 * deflateRawSync(ROWS_XML, { level: 1 }).length);
  });
});

it('stores a photo without compression', async () => {
  const archive = await writeArchive(await openSource(), [createPhotoPart('photo.jpeg')]);
  expect(archive.includes(Buffer.alloc(MEGABYTE, 7))).toBe(true);
});

it('keeps the order of the parts and adds no directory entries', async () => {
  const archive = await writeArchive(await openSource(), [
    createPhotoPart('xl/media/a.jpeg'),
    COPIED_SHEET,
  ]);
  expect(Object.keys((await JSZip.loadAsync(archive)).files)).toEqual([
    'xl/media/a.jpeg',
    'sheet.xml',
  ]);
});

it('reads photos no faster than a slow destination accepts them', async () => {
  let unwrittenCount = 0;
  let maxUnwrittenCount = 0;
  const parts = Array.from({ length: 10 }, (_, index) =>
    createPhotoPart(`photo${index}.jpeg`, () => {
      unwrittenCount += 1;
      maxUnwrittenCount = Math.max(maxUnwrittenCount, unwrittenCount);
    }),
  );
  const writeChunk = async (): Promise<void> => {
    await new Promise((resolve) => setTimeout(resolve, 10));
    unwrittenCount -= 1;
  };
  await writePackage(await openSource(), parts, { writeChunk });
  expect(maxUnwrittenCount).toBeLessThanOrEqual(3);
});

it('reports progress that rises to 1', async () => {
  const fractions: number[] = [];
  const parts: OutputPart[] = [
    { kind: 'deflated', path: 'new.xml', bytes: new TextEncoder().encode(ROWS_XML) },
    createPhotoPart('a.jpeg'),
    createPhotoPart('b.jpeg'),
  ];
  await writeArchive(await openSource(), parts, {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions).toEqual([...sortBy(fractions).slice(0, -1), 1]);
});

it('rejects with the error of writeChunk', async () => {
  const writeChunk = (): Promise<void> => Promise.reject(new Error('ENOSPC'));
  const parts = [createPhotoPart('a.jpeg'), createPhotoPart('b.jpeg')];
  await expect(writePackage(await openSource(), parts, { writeChunk })).rejects.toThrow('ENOSPC');
});

it('rejects with the error of readBytes', async () => {
  const missingPhoto = createPhotoPart('b.jpeg', () => {
    throw new Error('ENOENT');
  });
  await expect(
    writeArchive(await openSource(), [createPhotoPart('a.jpeg'), missingPhoto]),
  ).rejects.toThrow('ENOENT');
});

it('stops when the signal is aborted', async () => {
  await expect(
    writeArchive(await openSource(), [COPIED_SHEET], { signal: AbortSignal.abort() }),
  ).rejects.toThrow(TaskCanceledError);
});
