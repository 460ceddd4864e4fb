import { readSavedText } from '@test/savedText';
import { answerDialogs, getOutcomeCode, openEditedSession, ORIGINAL_URI } from '@test/saveSession';
import { continueLatestDraft, restartApp } from '@test/session';
import { enterValue, listFileKeys } from '@test/sessionEdits';

import { undoCommand } from '@/actions/commands/history';
import { useProgressStore } from '@/stores/progress.store';
import { useSaveRecoveryStore } from '@/stores/saveRecovery.store';
import { getSession, selectIsDirty } from '@/stores/workbook.store';

import { overwriteOriginal } from './overwriteOriginal';

describe('overwriteOriginal', () => {
  it('writes the edits to the original', async () => {
    const { services, files } = await openEditedSession();

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe('saved');
    expect(await readSavedText(files.get(ORIGINAL_URI))).toBe('Edited');
  });

  it('deletes the staging file and the backup', async () => {
    const device = await openEditedSession();

    await overwriteOriginal(device.services);

    expect(listFileKeys(device, 'storage/saves/')).toEqual([]);
  });

  it('has exactly the edits on screen after save, undo, restart, Continue and two overwrites', async () => {
    const firstRun = await openEditedSession();
    await enterValue(firstRun, 'A2', 'Undone');
    await overwriteOriginal(firstRun.services);
    await undoCommand(firstRun.services);
    const device = await restartApp(firstRun);
    await continueLatestDraft(device);

    await overwriteOriginal(device.services);
    await enterValue(device, 'A3', 'Added');
    await overwriteOriginal(device.services);

    const bytes = device.files.get(ORIGINAL_URI);
    const texts = await Promise.all(['A1', 'A2', 'A3'].map((cell) => readSavedText(bytes, cell)));
    expect(texts).toEqual(['Edited', '', 'Added']);
  });

  it('keeps an original that another app has changed', async () => {
    const { services, files } = await openEditedSession();
    files.set(ORIGINAL_URI, Uint8Array.of(1));

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe('originalChanged');
    expect(files.get(ORIGINAL_URI)).toEqual(Uint8Array.of(1));
  });

  it('reports a deleted original', async () => {
    const { services, files } = await openEditedSession();
    files.delete(ORIGINAL_URI);

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe('originalMissing');
  });

  it.each([
    [{ isGrantLost: true }, 'originalInaccessible'],
    [{ isStorageFull: true }, 'storageFull'],
    [{ overwriteFailure: 'readOnly' }, 'overwriteFailed'],
    [{ documentAccess: 'readOnly' }, 'overwriteFailed'],
    [{ documentAccess: 'attachment' }, 'overwriteFailed'],
  ] as const)('with %j, fails as %s and changes nothing', async (faults, expectedCode) => {
    const { services, files, originalBytes } = await openEditedSession(faults);

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe(expectedCode);
    expect(files.get(ORIGINAL_URI)).toEqual(originalBytes);
    expect(selectIsDirty(getSession())).toBe(true);
  });

  it('does not touch the original when its backup is incomplete', async () => {
    const { services, files, originalBytes } = await openEditedSession();
    jest
      .spyOn(services.documents, 'copyToStorage')
      .mockImplementation((_uri, path) => services.storage.writeBytes(path, new Uint8Array()));

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe('overwriteFailed');
    expect(files.get(ORIGINAL_URI)).toEqual(originalBytes);
  });

  it('restores the original when the written file does not read back the same', async () => {
    const { services, files, originalBytes } = await openEditedSession();
    jest
      .spyOn(services.documents, 'writeFromStorage')
      .mockImplementationOnce(async (uri) => void files.set(uri, Uint8Array.of(1)));

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe('overwriteFailed');
    expect(files.get(ORIGINAL_URI)).toEqual(originalBytes);
  });

  it('offers the backup on Home when restoring fails too', async () => {
    const { services } = await openEditedSession({ overwriteFailure: 'partialWrite' });

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe('restoreFailed');
    expect(useSaveRecoveryStore.getState().interruptedOverwrites).toHaveLength(1);
  });

  it('succeeds over the partial file of an earlier attempt', async () => {
    const device = await openEditedSession({ overwriteFailure: 'partialWrite' });
    await overwriteOriginal(device.services);
    device.faults.overwriteFailure = undefined;

    await overwriteOriginal(device.services);

    expect(await readSavedText(device.files.get(ORIGINAL_URI))).toBe('Edited');
    expect(listFileKeys(device, 'storage/saves/')).toEqual([]);
  });

  it('cannot be canceled while the original is being written', async () => {
    const { services } = await openEditedSession();
    const cancelHandlers: unknown[] = [];
    jest.spyOn(services.documents, 'writeFromStorage').mockImplementationOnce(async () => {
      cancelHandlers.push(useProgressStore.getState().task?.onCancel);
    });

    await overwriteOriginal(services);

    expect(cancelHandlers).toEqual([undefined]);
  });
});

describe('overwriteOriginal after a picker that returns a copy', () => {
  it("asks for the original's directory once per workbook", async () => {
    const { services, files } = await openEditedSession({ documentAccess: 'needsDirectory' });
    const dialogTitles = answerDialogs('Choose folder');

    await overwriteOriginal(services);
    await enterValue({ services }, 'A1', 'Edited again');
    await overwriteOriginal(services);

    expect(dialogTitles).toEqual(["Choose the original's folder"]);
    expect(await readSavedText(files.get(ORIGINAL_URI))).toBe('Edited again');
  });

  it('asks again after a directory that lacks the original', async () => {
    const { services } = await openEditedSession({ documentAccess: 'needsDirectory' });
    jest
      .spyOn(services.documents, 'pickDirectory')
      .mockResolvedValueOnce({ uri: 'Photos', displayName: 'Photos' });
    const dialogTitles = answerDialogs('Choose folder', 'Choose again');

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe('saved');
    expect(dialogTitles[1]).toBe("It isn't in that folder");
  });

  it('keeps a different file that has the same name', async () => {
    const faults = { documentAccess: 'needsDirectory', pickedDirectory: 'Archive' } as const;
    const { services, files } = await openEditedSession(faults);
    files.set('Archive/report.xlsx', Uint8Array.of(1));
    answerDialogs('Choose folder');

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe('originalChanged');
    expect(files.get('Archive/report.xlsx')).toEqual(Uint8Array.of(1));
  });

  it('is canceled with the directory picker', async () => {
    const faults = { documentAccess: 'needsDirectory', pickedDirectory: null } as const;
    const { services } = await openEditedSession(faults);
    answerDialogs('Choose folder');

    expect(getOutcomeCode(await overwriteOriginal(services))).toBe('canceled');
  });
});
