import { fakeFileSystem } from '@test/fakeExpoFileSystem';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { closeWorkbook } from '@/actions/drafts/closeWorkbook';
import { openPickedFile, openRecentFile } from '@/actions/open/openActions';
import { overwriteOriginal } from '@/actions/save/overwriteOriginal';
import { repairOverwrite } from '@/actions/save/repairOverwrite';
import { saveAsNew } from '@/actions/save/saveAsNew';
import { pickSaveDirectory } from '@/actions/save/saveDirectory';
import { shareDocument } from '@/actions/save/shareDocument';
import { documentSourceService } from '@/services/documentSource.service';
import { documentTargetService } from '@/services/documentTarget.service';
import type { Services } from '@/services/services';
import { shareService } from '@/services/share.service';
import { storageService } from '@/services/storage.service';
import { useRecentFilesStore } from '@/stores/recentFiles.store';
import { useSaveRecoveryStore } from '@/stores/saveRecovery.store';
import { getActiveSheet, getSession } from '@/stores/workbook.store';
import { getCellText } from '@/workbook/displayText';

import { readSavedText } from './savedText';
import { answerDialogs, buildOriginal, getOutcomeCode } from './saveSession';
import { enterValue } from './sessionEdits';
import { createTestDevice } from './testDevice';
import { parseCell } from './workbooks';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ORIGINAL_PATH = 'Reports/Süd #2 [100%].xlsx';

const services: Services = {
  ...createTestDevice().services,
  storage: storageService,
  documents: { ...documentSourceService, ...documentTargetService },
  sharing: shareService,
};

const readUserText = (userPath = ORIGINAL_PATH): Promise<string> =>
  readSavedText(fakeFileSystem.readUserFile(userPath));

/** Overwrites, and grants the original's directory if iOS asks for it. */
const overwrite = async (): Promise<string> => {
  answerDialogs('Choose folder');
  fakeFileSystem.queuePickedDirectory('Reports');
  return getOutcomeCode(await overwriteOriginal(services));
};

const saveToPickedDirectory = async (): Promise<string> => {
  fakeFileSystem.queuePickedDirectory('Handed in');
  await pickSaveDirectory(services);
  return getOutcomeCode(await saveAsNew(services, 'r1'));
};

/** Reopens the latest recent file after an update of the app, and returns the text of its A1. */
const reopenAfterUpdate = async (): Promise<string> => {
  await closeWorkbook(services);
  fakeFileSystem.clearCache();
  if (Platform.OS === 'ios') {
    fakeFileSystem.revokeGrants();
    fakeFileSystem.moveContainer();
  }
  const [recentFile] = useRecentFilesStore.getState().recentFiles;
  if (recentFile) await openRecentFile(services, recentFile);
  return getCellText(getActiveSheet(), parseCell('A1'));
};

beforeEach(async () => {
  fakeFileSystem.writeUserFile(ORIGINAL_PATH, await buildOriginal());
  fakeFileSystem.queuePickedFile(ORIGINAL_PATH);
  await openPickedFile(services);
  await enterValue({ services }, 'A1', 'Edited');
});

describe('Overwrite through the phone services', () => {
  it("writes to the user's file, and not only to a picker's copy", async () => {
    expect(await overwrite()).toBe('saved');
    expect(await readUserText()).toBe('Edited');
  });

  it('shortens the file', async () => {
    await enterValue({ services }, 'A1', Array.from({ length: 2000 }, (_, index) => index).join());
    await overwrite();
    const longerSize = getSession().saveTarget.sizeBytes;
    await enterValue({ services }, 'A1', 'Short');

    expect(await overwrite()).toBe('saved');
    expect(fakeFileSystem.readUserFile(ORIGINAL_PATH)?.length).toBeLessThan(longerSize);
  });

  it('reopens the new content from the recent files', async () => {
    await overwrite();

    expect(await reopenAfterUpdate()).toBe('Edited');
  });

  it('shares the new content under the name of the file', async () => {
    await overwrite();

    await shareDocument(services, getSession().saveTarget);

    const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
    expect(uri).toMatch(/^file:.*\/S%C3%BCd%20%232%20%5B100%25%5D\.xlsx$/);
    expect(await readSavedText(fakeFileSystem.readUri(uri))).toBe('Edited');
  });

  it('fails in a read-only location and keeps the original', async () => {
    fakeFileSystem.setReadOnly('Reports');

    expect(await overwrite()).toBe('overwriteFailed');
    expect(await readUserText()).toBe('Original');
  });

  it('fails after a lost grant and keeps the file', async () => {
    await overwrite();
    await enterValue({ services }, 'A1', 'Edited again');
    fakeFileSystem.revokeGrants();

    expect(await overwrite()).toMatch(/^original(Inaccessible|Missing)$/);
    expect(await readUserText()).toBe('Edited');
  });

  it('keeps a backup that repairs the file after a write that silently lost bytes', async () => {
    fakeFileSystem.setLossy('Reports');
    expect(await overwrite()).toBe('restoreFailed');
    fakeFileSystem.clearLossy();
    fakeFileSystem.clearCache();
    fakeFileSystem.revokeGrants();
    fakeFileSystem.queuePickedDirectory('Reports');
    answerDialogs('Choose folder');

    for (const { saveId } of useSaveRecoveryStore.getState().interruptedOverwrites) {
      await repairOverwrite(services, saveId, 'restore');
    }

    expect(await readUserText()).toBe('Original');
  });

  it('either saves or keeps the original, however little storage is free', async () => {
    const results = new Set<string>();
    for (let freeBytes = 0; freeBytes < 50_000 && !results.has('saved: Edited'); freeBytes += 97) {
      fakeFileSystem.setFreeBytes(freeBytes);
      results.add(`${await overwrite()}: ${await readUserText()}`);
    }

    expect([...results]).toEqual(['storageFull: Original', 'saved: Edited']);
  });
});

describe('Save as new through the phone services', () => {
  it('writes to a picked directory and keeps the original', async () => {
    expect(await saveToPickedDirectory()).toBe('saved');
    expect(await readUserText('Handed in/r1.xlsx')).toBe('Edited');
    expect(await readUserText()).toBe('Original');
  });

  it('reopens a file in a picked directory from the recent files', async () => {
    await saveToPickedDirectory();

    expect(await reopenAfterUpdate()).toBe('Edited');
  });

  it('reopens a file in the initial directory from the recent files', async () => {
    fakeFileSystem.queuePickedDirectory('Documents');

    const outcome = await saveAsNew(services, 'r1');

    const directoryName = Platform.select({ ios: 'Cellshot', android: 'Documents' });
    expect(outcome).toMatchObject({ savedFile: { directoryName } });
    expect(await reopenAfterUpdate()).toBe('Edited');
  });

  it('overwrites the new file without asking for its directory again', async () => {
    await saveToPickedDirectory();
    await enterValue({ services }, 'A1', 'Edited again');
    answerDialogs();

    await overwriteOriginal(services);

    expect(await readUserText('Handed in/r1.xlsx')).toBe('Edited again');
  });

  it.each(['setReadOnly', 'setLossy'] as const)('leaves no file after %s', async (fault) => {
    fakeFileSystem[fault]('Handed in');

    expect(await saveToPickedDirectory()).toBe('directoryUnwritable');
    expect(fakeFileSystem.listUserFiles()).toEqual([ORIGINAL_PATH]);
  });
});
