import { readSavedText } from '@test/savedText';
import { getOutcomeCode, openEditedSession, ORIGINAL_URI } from '@test/saveSession';
import { enterValue, listFileKeys } from '@test/sessionEdits';

import { useProgressStore } from '@/stores/progress.store';
import { useRecentFilesStore } from '@/stores/recentFiles.store';
import { getSession, selectIsDirty } from '@/stores/workbook.store';

import { overwriteOriginal } from './overwriteOriginal';
import { saveAsNew } from './saveAsNew';
import { pickSaveDirectory } from './saveDirectory';

/** Calls `listener` once, when the progress dialog first shows `detail`. */
const subscribeToPhase = (detail: string, listener: () => void): void => {
  const unsubscribe = useProgressStore.subscribe(({ task }) => {
    if (task?.detail !== detail) return;
    unsubscribe();
    listener();
  });
};

describe('saveAsNew', () => {
  it('writes the edits to the new file and leaves the original unchanged', async () => {
    const { services, files, originalBytes } = await openEditedSession();

    await saveAsNew(services, 'r1');

    expect(await readSavedText(files.get('Documents/r1.xlsx'))).toBe('Edited');
    expect(files.get(ORIGINAL_URI)).toEqual(originalBytes);
  });

  it('marks the workbook as saved', async () => {
    await saveAsNew((await openEditedSession()).services, 'r1');

    expect(selectIsDirty(getSession())).toBe(false);
  });

  it('makes the new file the target of the next overwrite', async () => {
    const { services, files, originalBytes } = await openEditedSession();
    await saveAsNew(services, 'r1');
    await enterValue({ services }, 'A1', 'Edited again');

    await overwriteOriginal(services);

    expect(await readSavedText(files.get('Documents/r1.xlsx'))).toBe('Edited again');
    expect(files.get(ORIGINAL_URI)).toEqual(originalBytes);
  });

  it('puts the new file first in the recent files', async () => {
    await saveAsNew((await openEditedSession()).services, 'r1');

    const { recentFiles } = useRecentFilesStore.getState();
    expect(recentFiles.map(({ displayName }) => displayName)).toEqual(['r1.xlsx', 'report.xlsx']);
  });

  it('writes to the directory that was picked last', async () => {
    const { services, files } = await openEditedSession({ pickedDirectory: 'Reports' });
    await pickSaveDirectory(services);

    await saveAsNew(services, 'r1');

    expect(files.has('Reports/r1.xlsx')).toBe(true);
  });

  it('keeps a file that has the same name, and suggests a free name', async () => {
    const { services, files } = await openEditedSession();
    files.set('Documents/R1.xlsx', Uint8Array.of(1));

    const outcome = await saveAsNew(services, 'r1');

    expect(outcome).toMatchObject({ error: { code: 'nameTaken', availableName: 'r1 (2).xlsx' } });
    expect(files.get('Documents/R1.xlsx')).toEqual(Uint8Array.of(1));
  });

  it('deletes the staging file', async () => {
    const device = await openEditedSession();

    await saveAsNew(device.services, 'r1');

    expect(listFileKeys(device, 'storage/saves/')).toEqual([]);
  });

  it('ignores a second call during a save', async () => {
    const { services } = await openEditedSession();

    const outcomes = await Promise.all([saveAsNew(services, 'r1'), saveAsNew(services, 'r1')]);

    expect(outcomes.map(getOutcomeCode)).toEqual(['saved', 'canceled']);
  });

  it('leaves an edit that is made during the save unsaved', async () => {
    const { services, files } = await openEditedSession();
    subscribeToPhase('Writing the file', () => void enterValue({ services }, 'A1', 'Late'));

    await saveAsNew(services, 'r1');

    expect(await readSavedText(files.get('Documents/r1.xlsx'))).toBe('Edited');
    expect(selectIsDirty(getSession())).toBe(true);
  });

  it('creates no file when it is canceled', async () => {
    const device = await openEditedSession();
    subscribeToPhase('Putting the workbook together', () =>
      useProgressStore.getState().task?.onCancel?.(),
    );

    expect(getOutcomeCode(await saveAsNew(device.services, 'r1'))).toBe('canceled');
    expect(listFileKeys(device, 'Documents/')).toEqual([]);
  });

  it('reports full storage and stays unsaved', async () => {
    const { services } = await openEditedSession({ isStorageFull: true });

    expect(getOutcomeCode(await saveAsNew(services, 'r1'))).toBe('storageFull');
    expect(selectIsDirty(getSession())).toBe(true);
  });

  it('deletes a new file that does not read back the same', async () => {
    const device = await openEditedSession();
    jest.spyOn(device.services.documents, 'writeFromStorage').mockResolvedValue();

    expect(getOutcomeCode(await saveAsNew(device.services, 'r1'))).toBe('directoryUnwritable');
    expect(listFileKeys(device, 'Documents/')).toEqual([]);
  });
});
