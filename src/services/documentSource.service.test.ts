import { fakeFileSystem } from '@test/fakeExpoFileSystem';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentReference } from './documents';
import { documentSourceService as documents } from './documentSource.service';
import { storageService } from './storage.service';

const USER_PATH = 'Reports/Süd [2] 100%.xlsx';
const FILE_NAME = 'Süd [2] 100%.xlsx';
const BYTES = Uint8Array.of(80, 75, 3, 4, 5);

const IS_ANDROID = Platform.OS === 'android';

type Provider = Parameters<typeof fakeFileSystem.queuePickedFile>[1];

beforeEach(() => fakeFileSystem.writeUserFile(USER_PATH, BYTES));

const pickDocument = async (provider?: Provider): Promise<DocumentReference> => {
  fakeFileSystem.queuePickedFile(USER_PATH, provider);
  const document = await documents.pickDocument();
  if (!document) throw new Error('pickDocument returned null');
  return document;
};

const importAttachment = (): Promise<DocumentReference> =>
  documents.importIncomingDocument(fakeFileSystem.createAttachmentUri(USER_PATH));

const readDocument = async ({ uri }: DocumentReference): Promise<Uint8Array> => {
  await documents.copyToStorage(uri, 'drafts/d1/base.xlsx');
  return storageService.readBytes('drafts/d1/base.xlsx');
};

describe('pickDocument', () => {
  it('returns null when the picker is canceled', async () => {
    expect(await documents.pickDocument()).toBeNull();
  });

  it('returns the name and the size of the file', async () => {
    expect(await pickDocument()).toMatchObject({ displayName: FILE_NAME, sizeBytes: 5 });
  });

  it('returns a document that is readable after the cache is emptied', async () => {
    const document = await pickDocument();

    fakeFileSystem.clearCache();

    expect(await readDocument(document)).toEqual(BYTES);
  });
});

describe('copyToStorage', () => {
  it('replaces a longer file at the destination', async () => {
    await storageService.writeBytes('drafts/d1/base.xlsx', new Uint8Array(20));

    expect(await readDocument(await pickDocument())).toEqual(BYTES);
  });

  it('rejects when storage is full', async () => {
    const document = await pickDocument();

    fakeFileSystem.setFreeBytes(2);

    await expect(readDocument(document)).rejects.toThrow(/space/);
  });
});

describe('importIncomingDocument', () => {
  it('returns an attachment with its display name', async () => {
    expect(await importAttachment()).toMatchObject({
      displayName: FILE_NAME,
      sizeBytes: 5,
      access: 'attachment',
    });
  });

  it('returns a document that is readable after the temporary grant has ended', async () => {
    const document = await importAttachment();

    fakeFileSystem.revokeGrants();

    expect(await readDocument(document)).toEqual(BYTES);
  });

  it('leaves only the kept copy in the storage of the app', async () => {
    await importAttachment();

    expect(fakeFileSystem.listAppFiles()).toEqual([expect.stringContaining('/.cellshot/copies/')]);
  });

  it('rejects a URL that the app may not read', async () => {
    await expect(documents.importIncomingDocument('file:///other-app/a.xlsx')).rejects.toThrow(
      'a.xlsx',
    );
  });
});

describe('getSampleDocument', () => {
  it('returns a kept copy of the bundled asset under the name of the sample', async () => {
    const asset = { localUri: fakeFileSystem.addTemporaryFile(BYTES) } as Asset;
    jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => asset } as Asset);

    const document = await documents.getSampleDocument();
    fakeFileSystem.clearCache();

    expect(document).toMatchObject({ displayName: 'Harbour yard.xlsx', access: 'sample' });
    expect(await readDocument(document)).toEqual(BYTES);
  });
});

describe('a kept copy', () => {
  it('leaves the storage file that it was made from', async () => {
    await storageService.writeBytes('saves/staged.xlsx', BYTES);

    const document = await documents.keepCopy('saves/staged.xlsx', 'r1.xlsx');

    expect(await readDocument(document)).toEqual(BYTES);
    expect(await storageService.getFileSize('saves/staged.xlsx')).toBe(5);
  });

  it('is available after an update has moved the container', async () => {
    const { uri } = await importAttachment();

    fakeFileSystem.moveContainer();

    expect(await documents.getStatus(uri)).toEqual({ status: 'available', sizeBytes: 5 });
  });

  it('is deleted unless its URI is in use', async () => {
    const usedDocument = await importAttachment();
    const unusedDocument = await importAttachment();

    await documents.deleteUnusedCopies([usedDocument.uri]);

    expect(await documents.getStatus(usedDocument.uri)).toMatchObject({ status: 'available' });
    expect(await documents.getStatus(unusedDocument.uri)).toEqual({ status: 'missing' });
  });
});

if (IS_ANDROID) {
  describe('an Android document', () => {
    it.each<[Provider, string]>([
      ['local', 'writable'],
      ['downloads', 'writable'],
      ['cloud', 'readOnly'],
    ])('from the %s provider is %s and has its display name', async (provider, expectedAccess) => {
      expect(await pickDocument(provider)).toMatchObject({
        displayName: FILE_NAME,
        access: expectedAccess,
      });
    });

    it('leaves no copy behind when it is picked', async () => {
      await pickDocument('downloads');

      expect(fakeFileSystem.listAppFiles()).toEqual([]);
    });

    it('is read from a cloud provider whose native copy is empty', async () => {
      expect(await readDocument(await pickDocument('cloud'))).toEqual(BYTES);
    });

    it('is missing after it was deleted', async () => {
      const { uri } = await pickDocument();

      fakeFileSystem.deleteUserPath(USER_PATH);

      expect(await documents.getStatus(uri)).toEqual({ status: 'missing' });
    });

    it('is inaccessible after its grant was lost', async () => {
      const { uri } = await pickDocument();

      fakeFileSystem.revokeGrants();

      expect(await documents.getStatus(uri)).toEqual({ status: 'inaccessible' });
    });

    it('is inaccessible when its cloud provider does not find it', async () => {
      const { uri } = await pickDocument('cloud');

      fakeFileSystem.deleteUserPath(USER_PATH);

      expect(await documents.getStatus(uri)).toEqual({ status: 'inaccessible' });
    });
  });
} else {
  describe('an iOS document', () => {
    it('needs its directory for an overwrite, because the picker returns a copy', async () => {
      expect((await pickDocument()).access).toBe('needsDirectory');
    });

    it("is opened in place when it arrives from the app's own directory", async () => {
      const file = new File(Paths.document, 'r1.xlsx');
      file.write(BYTES);

      const document = await documents.importIncomingDocument(
        file.uri.replace('/var/', '/private/var/'),
      );

      expect(document).toEqual({
        uri: 'app-documents:/r1.xlsx',
        displayName: 'r1.xlsx',
        sizeBytes: 5,
        access: 'writable',
      });
    });
  });
}
