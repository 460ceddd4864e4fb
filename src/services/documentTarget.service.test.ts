import { fakeFileSystem } from '@test/fakeExpoFileSystem';
import { Platform } from 'react-native';

import type { DirectoryReference } from './documents';
import { documentTargetService as documents } from './documentTarget.service';
import { storageService as storage } from './storage.service';

const pickDirectory = async (userPath = 'Reports'): Promise<DirectoryReference> => {
  fakeFileSystem.queuePickedDirectory(userPath);
  const directory = await documents.pickDirectory();
  if (!directory) throw new Error('pickDirectory returned null');
  return directory;
};

const createFilledFile = async (bytes: Uint8Array): Promise<string> => {
  const { uri } = await documents.createFile((await pickDirectory()).uri, 'a.xlsx');
  fakeFileSystem.writeUserFile('Reports/a.xlsx', bytes);
  return uri;
};

describe('documentTargetService', () => {
  it('returns null when the directory picker is canceled', async () => {
    expect(await documents.pickDirectory()).toBeNull();
  });

  it.each([
    ['Documents', 'Documents'],
    ['Documents/Süd 100% #2', 'Süd 100% #2'],
  ])('names the picked directory %s', async (userPath, expectedName) => {
    expect((await pickDirectory(userPath)).displayName).toBe(expectedName);
  });

  it('reports a directory as inaccessible once its grant has ended', async () => {
    const { uri } = await pickDirectory();
    expect(documents.isDirectoryAccessible(uri)).toBe(true);

    fakeFileSystem.revokeGrants();

    expect(documents.isDirectoryAccessible(uri)).toBe(false);
  });

  it('has a default directory on iOS only', () => {
    const expectedName = Platform.select({ ios: 'Cellshot', android: undefined });

    expect(documents.getDefaultDirectory()?.displayName).toBe(expectedName);
  });

  it.each(['Site report.xlsx', '100% #2.xlsx', 'a%20b.xlsx', 'Plan [v2].xlsx', '現場 Süd 📷.xlsx'])(
    'creates and lists %s',
    async (fileName) => {
      const directory = await pickDirectory();

      const { uri } = await documents.createFile(directory.uri, fileName);

      expect(fakeFileSystem.listUserFiles()).toEqual([`Reports/${fileName}`]);
      expect(await documents.listFiles(directory.uri)).toEqual([{ uri, displayName: fileName }]);
    },
  );

  it('never replaces a file when it creates one', async () => {
    await createFilledFile(Uint8Array.of(1));

    await Promise.allSettled([documents.createFile((await pickDirectory()).uri, 'a.xlsx')]);

    expect(fakeFileSystem.readUserFile('Reports/a.xlsx')).toEqual(Uint8Array.of(1));
  });

  it('leaves no tail when the new content is shorter', async () => {
    const uri = await createFilledFile(Uint8Array.of(1, 2, 3));
    await storage.writeBytes('staging', Uint8Array.of(9));

    await documents.writeFromStorage(uri, 'staging');

    expect(fakeFileSystem.readUserFile('Reports/a.xlsx')).toEqual(Uint8Array.of(9));
  });

  it('writes a file of several chunks', async () => {
    const uri = await createFilledFile(Uint8Array.of(1));
    const bytes = Buffer.alloc(5 * 1024 * 1024, 'abcdefg');
    await storage.writeBytes('staging', new Uint8Array(bytes));

    await documents.writeFromStorage(uri, 'staging');

    expect(bytes.equals(fakeFileSystem.readUri(uri))).toBe(true);
  });

  it('does not truncate the target when the source is missing', async () => {
    const uri = await createFilledFile(Uint8Array.of(1));

    await expect(documents.writeFromStorage(uri, 'missing')).rejects.toThrow('does not exist');

    expect(fakeFileSystem.readUserFile('Reports/a.xlsx')).toEqual(Uint8Array.of(1));
  });

  it('rejects the hash of a file whose grant has ended', async () => {
    const uri = await createFilledFile(Uint8Array.of(1));

    fakeFileSystem.revokeGrants();

    await expect(documents.computeHash(uri)).rejects.toThrow('cannot be read');
  });
});
