import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildXlsx } from '@test/buildXlsx';
import { answerDialog } from '@test/dialogs';
import { openTestSession, restartApp } from '@test/session';
import { insertShots, listFileKeys, readValue } from '@test/sessionEdits';
import { createTestDevice, type TestDevice } from '@test/testDevice';

import { closeWorkbook } from '@/actions/drafts/closeWorkbook';
import { openPickedFile, openRecentFile } from '@/actions/open/openActions';
import { overwriteOriginal } from '@/actions/save/overwriteOriginal';
import { type RecentFile, useRecentFilesStore } from '@/stores/recentFiles.store';
import { useStorageLockStore } from '@/stores/storageLock.store';
import { useToastStore } from '@/stores/toast.store';

import { removeRecentFile, shareRecentFile } from './recentFileMenu';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

const listNames = (): string[] =>
  useRecentFilesStore.getState().recentFiles.map((file) => file.displayName);

const getLatestFile = (): RecentFile => {
  const [recentFile] = useRecentFilesStore.getState().recentFiles;
  if (!recentFile) throw new Error('recentFiles is empty');
  return recentFile;
};

const openAndClose = async (name: string, text = name): Promise<void> => {
  const bytes = await buildXlsx({ sheets: [{ cells: { A1: text } }] });
  device.pickFile.mockResolvedValueOnce({ name, bytes });
  await openPickedFile(device.services);
  await closeWorkbook(device.services);
};

const saveFileWithPhoto = async (): Promise<void> => {
  await openTestSession(await buildXlsx(), device);
  await insertShots(device, 'B2', 1);
  await overwriteOriginal(device.services);
};

describe('the list of recent files', () => {
  it('has the file opened last first, and each file once', async () => {
    for (const name of ['a.xlsx', 'b.xlsx', 'c.xlsx', 'a.xlsx']) await openAndClose(name);

    expect(listNames()).toEqual(['a.xlsx', 'c.xlsx', 'b.xlsx']);
  });

  it('holds 20 files', async () => {
    for (let number = 1; number <= 21; number += 1) await openAndClose(`${number}.xlsx`);

    expect(listNames()).toHaveLength(20);
    expect(listNames()).not.toContain('1.xlsx');
  });

  it('replaces the kept copy of a file that is picked again', async () => {
    device.faults.documentAccess = 'needsDirectory';

    await openAndClose('a.xlsx', 'first version');
    await openAndClose('a.xlsx', 'second version');

    expect(listNames()).toEqual(['a.xlsx']);
    expect(listFileKeys(device, 'Copies/')).toEqual([getLatestFile().uri]);
  });

  it.each(['{"state":', '{"state":{"recentFiles":[{"id":1}]},"version":1}'])(
    'starts empty when the stored value is %p',
    async (storedValue) => {
      await AsyncStorage.setItem('cellshot.recentFiles', storedValue);

      await restartApp(device);

      expect(listNames()).toEqual([]);
    },
  );
});

describe('the thumbnail of a recent file', () => {
  it('is absent for a workbook without photos', async () => {
    await openAndClose('a.xlsx');

    expect(getLatestFile().thumbnailPath).toBeNull();
  });

  it('is kept when the workbook is closed right after its save', async () => {
    await saveFileWithPhoto();

    await closeWorkbook(device.services);

    expect(listFileKeys(device, 'storage/')).toEqual([`storage/${getLatestFile().thumbnailPath}`]);
  });

  it('is made from a photo that the opened file already has', async () => {
    await saveFileWithPhoto();
    await closeWorkbook(device.services);
    await removeRecentFile(device.services, getLatestFile());

    await openTestSession(device.files.get('Downloads/report.xlsx'), device);

    expect(getLatestFile().thumbnailPath).toMatch(/^recent\/\w+\.jpg$/);
  });

  it('stays as it was when a new one cannot be made', async () => {
    await saveFileWithPhoto();
    await closeWorkbook(device.services);
    const recentFile = getLatestFile();
    jest.spyOn(device.services.images, 'renderImage').mockRejectedValue(new Error('out of memory'));

    await openRecentFile(device.services, recentFile);
    await useStorageLockStore.getState().queueTail;

    expect(getLatestFile().thumbnailPath).toBe(recentFile.thumbnailPath);
  });
});

describe('openRecentFile', () => {
  beforeEach(() => openAndClose('a.xlsx'));

  it('reads the current content of the file', async () => {
    device.files.set(
      'Downloads/a.xlsx',
      await buildXlsx({ sheets: [{ cells: { A1: 'changed' } }] }),
    );

    await openRecentFile(device.services, getLatestFile());

    expect(readValue('A1')).toBe('changed');
  });

  it('removes a file that no longer exists, with a toast', async () => {
    device.files.delete('Downloads/a.xlsx');

    await openRecentFile(device.services, getLatestFile());

    expect(listNames()).toEqual([]);
    expect(useToastStore.getState().toast?.message).toBe(
      'a.xlsx no longer exists, so it was removed from the list',
    );
  });

  it('keeps a file whose grant is lost', async () => {
    device.faults.isGrantLost = true;

    await Promise.all([openRecentFile(device.services, getLatestFile()), answerDialog('Cancel')]);

    expect(listNames()).toEqual(['a.xlsx']);
  });

  it('offers the picker for a file whose grant is lost', async () => {
    device.faults.isGrantLost = true;
    device.pickFile.mockClear();

    await Promise.all([
      openRecentFile(device.services, getLatestFile()),
      answerDialog('Choose file'),
    ]);

    expect(device.pickFile).toHaveBeenCalledTimes(1);
  });
});

describe('the menu of a recent file', () => {
  it('shares the file under its own name', async () => {
    await openAndClose('a.xlsx');

    await shareRecentFile(device.services, getLatestFile());

    expect(device.services.sharing.shareWorkbook).toHaveBeenCalledWith(
      expect.any(String),
      'a.xlsx',
    );
  });

  it('removes a missing file instead of sharing it', async () => {
    await openAndClose('a.xlsx');
    device.files.delete('Downloads/a.xlsx');

    await shareRecentFile(device.services, getLatestFile());

    expect(listNames()).toEqual([]);
  });

  it("deletes the thumbnail of a removed entry, but not the user's file", async () => {
    await saveFileWithPhoto();
    await closeWorkbook(device.services);

    await removeRecentFile(device.services, getLatestFile());

    expect(listFileKeys(device, 'storage/')).toEqual([]);
    expect(device.files.has('Downloads/report.xlsx')).toBe(true);
  });
});
