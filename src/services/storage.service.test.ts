import { fakeFileSystem } from '@test/fakeExpoFileSystem';

import { TaskCanceledError } from '@/helpers/task';

import { isStorageFullError } from './fileErrors';
import { storageService as storage } from './storage.service';

const BYTES = Uint8Array.of(1, 2, 3);
const FIVE_MEGABYTES = new Uint8Array(Buffer.alloc(5 * 1024 * 1024, 'abcdefg'));

describe('storageService', () => {
  it('creates the parent directories of a new file', async () => {
    await storage.writeBytes('drafts/a/base.xlsx', BYTES);

    expect(await storage.readBytes('drafts/a/base.xlsx')).toEqual(BYTES);
  });

  it('leaves no tail when a file is replaced by a shorter one', async () => {
    await storage.writeBytes('file', BYTES);
    await storage.writeBytes('file', Uint8Array.of(9));

    expect(await storage.readBytes('file')).toEqual(Uint8Array.of(9));
  });

  it('creates a file on the first append and extends it on the next', async () => {
    await storage.appendBytes('drafts/journal', BYTES);
    await storage.appendBytes('drafts/journal', Uint8Array.of(4));

    expect(await storage.readBytes('drafts/journal')).toEqual(Uint8Array.of(1, 2, 3, 4));
  });

  it('writes only the viewed part of a buffer', async () => {
    await storage.writeBytes('file', BYTES.subarray(1, 2));

    expect(await storage.readBytes('file')).toEqual(Uint8Array.of(2));
  });

  it('reads back a file of several chunks', async () => {
    await storage.writeBytes('file', FIVE_MEGABYTES);

    expect(Buffer.compare(await storage.readBytes('file'), FIVE_MEGABYTES)).toBe(0);
  });

  it('reports progress after each chunk', async () => {
    const onProgress = jest.fn();
    await storage.writeBytes('file', FIVE_MEGABYTES);

    await storage.readBytes('file', { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });

  it('stops reading when the signal is aborted', async () => {
    const controller = new AbortController();
    await storage.writeBytes('file', FIVE_MEGABYTES);

    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(storage.readBytes('file', options)).rejects.toThrow(TaskCanceledError);
  });

  it('rejects a read of a missing file', async () => {
    await expect(storage.readBytes('missing')).rejects.toThrow('ENOENT');
  });

  it('rejects an append that does not fit with a storage-full error', async () => {
    fakeFileSystem.setFreeBytes(2);

    const error: unknown = await storage
      .appendBytes('file', BYTES)
      .catch((cause: unknown) => cause);

    expect(isStorageFullError(error)).toBe(true);
  });

  it.each([
    'Site report.xlsx',
    '100% #2?.xlsx',
    'a%20b.xlsx',
    'Plan [v2]^.xlsx',
    '現場 Süd 📷.xlsx',
  ])('keeps the file name %s', async (fileName) => {
    await storage.writeBytes(`cache/shares/${fileName}`, BYTES);

    expect(await storage.listDirectory('cache/shares')).toEqual([fileName]);
  });

  it('hashes a file with MD5', async () => {
    await storage.writeBytes('file', new TextEncoder().encode('abc'));

    expect(await storage.computeHash('file')).toBe('900150983cd24fb0d6963f7d28e17f72');
  });

  it('moves a temporary file out of the cache', async () => {
    await storage.importFile(fakeFileSystem.addTemporaryFile(BYTES), 'drafts/a/photo.jpg');
    fakeFileSystem.clearCache();

    expect(await storage.readBytes('drafts/a/photo.jpg')).toEqual(BYTES);
  });

  it('replaces the destination of a move', async () => {
    await storage.writeBytes('source', BYTES);
    await storage.writeBytes('destination', Uint8Array.of(9));

    await storage.moveFile('source', 'destination');

    expect(await storage.readBytes('destination')).toEqual(BYTES);
    expect(await storage.getFileSize('source')).toBeNull();
  });

  it('keeps the destination when the source of a move is missing', async () => {
    await storage.writeBytes('destination', BYTES);

    await expect(storage.moveFile('missing', 'destination')).rejects.toThrow('does not exist');

    expect(await storage.readBytes('destination')).toEqual(BYTES);
  });

  it.each(['drafts/a/photos/1.jpg', 'drafts/a'])('deletes %s', async (path) => {
    await storage.writeBytes('drafts/a/photos/1.jpg', BYTES);

    await storage.deletePath(path);

    expect(fakeFileSystem.listAppFiles()).toEqual([]);
  });

  it('ignores the deletion of a missing path', async () => {
    await expect(storage.deletePath('missing')).resolves.toBeUndefined();
  });

  it('lists no entries for a missing directory', async () => {
    expect(await storage.listDirectory('missing')).toEqual([]);
  });

  it('stores a path with the cache prefix in the cache', async () => {
    await storage.writeBytes('cache/thumbnail', BYTES);

    fakeFileSystem.clearCache();

    expect(await storage.getFileSize('cache/thumbnail')).toBeNull();
  });

  it('finds a file after the container has moved', async () => {
    await storage.writeBytes('file', BYTES);

    fakeFileSystem.moveContainer();

    expect(await storage.readBytes('file')).toEqual(BYTES);
  });
});
