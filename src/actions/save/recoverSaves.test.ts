import { readSavedText } from '@test/savedText';
import { answerDialogs, getOutcomeCode, openEditedSession, ORIGINAL_URI } from '@test/saveSession';
import { continueLatestDraft, restartApp } from '@test/session';
import { listFileKeys } from '@test/sessionEdits';
import type { TestDevice } from '@test/testDevice';

import { useSaveRecoveryStore } from '@/stores/saveRecovery.store';

import { overwriteOriginal } from './overwriteOriginal';
import { repairOverwrite } from './repairOverwrite';

const encodeText = (text: string): Uint8Array => new Uint8Array(Buffer.from(text));

/** Later releases must keep reading these. The hashes are the MD5 of "PK old" and of "PK new". */
const VERSION_1_OVERWRITE_RECORD =
  '{"version":1,"record":{"kind":"overwrite","target":{"uri":"Downloads/report.xlsx","displayName":"report.xlsx","sizeBytes":6,"access":"writable"},"originalHash":"c3e514074661a7b21a1e86f1773bb492","stagedHash":"88c524d02123fe0b8dcd51823876a23c"}}';
const VERSION_1_CREATE_RECORD =
  '{"version":1,"record":{"kind":"create","directoryUri":"Downloads","fileName":"report.xlsx"}}';

/** Starts the app after a crash that left `record`, and `targetText` in the user's file. */
const restartAfterCrash = (record: string, targetText: string): Promise<TestDevice> =>
  restartApp({
    files: new Map([
      ['storage/saves/1/record.json', encodeText(record)],
      ['storage/saves/1/backup.xlsx', encodeText('PK old')],
      ['storage/saves/1/staging.xlsx', encodeText('PK new')],
      [ORIGINAL_URI, encodeText(targetText)],
    ]),
  });

const listInterruptedIds = (): string[] =>
  useSaveRecoveryStore.getState().interruptedOverwrites.map(({ saveId }) => saveId);

describe('recoverSaves', () => {
  it('lists an overwrite that left a partial file', async () => {
    await restartAfterCrash(VERSION_1_OVERWRITE_RECORD, 'PK n');

    expect(listInterruptedIds()).toEqual(['1']);
  });

  it.each(['PK old', 'PK new'])('deletes the backup when the file is "%s"', async (targetText) => {
    const device = await restartAfterCrash(VERSION_1_OVERWRITE_RECORD, targetText);

    expect(listFileKeys(device, 'storage/')).toEqual([]);
  });

  it('deletes the files of a save whose record is torn', async () => {
    const device = await restartAfterCrash('{"version":1,"rec', 'PK old');

    expect(listFileKeys(device, 'storage/')).toEqual([]);
  });

  it('keeps the backup of a record from a newer release', async () => {
    const { files } = await restartAfterCrash('{"version":2}', 'PK n');

    expect(files.has('storage/saves/1/backup.xlsx')).toBe(true);
  });

  it('deletes the partial file of an interrupted Save as new', async () => {
    const { files } = await restartAfterCrash(VERSION_1_CREATE_RECORD, 'PK n');

    expect(files.has(ORIGINAL_URI)).toBe(false);
  });

  it('keeps a new file that another app has saved since', async () => {
    const { files } = await restartAfterCrash(VERSION_1_CREATE_RECORD, 'encrypted');

    expect(files.has(ORIGINAL_URI)).toBe(true);
  });
});

describe('repairOverwrite', () => {
  it.each([
    ['finish', 'PK new'],
    ['restore', 'PK old'],
  ] as const)('with %s, leaves only the file "%s"', async (kind, expectedText) => {
    const { services, files } = await restartAfterCrash(VERSION_1_OVERWRITE_RECORD, 'PK n');

    await repairOverwrite(services, '1', kind);

    expect([...files]).toEqual([[ORIGINAL_URI, encodeText(expectedText)]]);
  });

  it('ignores a second tap', async () => {
    const { services, files } = await restartAfterCrash(VERSION_1_OVERWRITE_RECORD, 'PK n');

    void repairOverwrite(services, '1', 'finish');
    await repairOverwrite(services, '1', 'restore');

    expect(files.get(ORIGINAL_URI)).toEqual(encodeText('PK new'));
  });

  it('keeps the overwrite listed when the write fails', async () => {
    const { services, faults } = await restartAfterCrash(VERSION_1_OVERWRITE_RECORD, 'PK n');
    faults.overwriteFailure = 'readOnly';
    const dialogTitles = answerDialogs();

    await repairOverwrite(services, '1', 'restore');

    expect(dialogTitles).toEqual(["report.xlsx couldn't be written"]);
    expect(listInterruptedIds()).toEqual(['1']);
  });

  it.each([
    ['Keep it as it is', 'replaced'],
    ['Replace it', 'PK new'],
  ])('obeys "%s" for a file that another app has saved since', async (label, expectedText) => {
    const { services, files } = await restartAfterCrash(VERSION_1_OVERWRITE_RECORD, 'replaced');
    answerDialogs(label);

    await repairOverwrite(services, '1', 'finish');

    expect([...files]).toEqual([[ORIGINAL_URI, encodeText(expectedText)]]);
  });

  it('recreates a file that the user has deleted', async () => {
    const { services, files } = await restartAfterCrash(VERSION_1_OVERWRITE_RECORD, 'PK n');
    files.delete(ORIGINAL_URI);
    answerDialogs('Choose folder', 'Put it in that folder');

    await repairOverwrite(services, '1', 'restore');

    expect(files.get(ORIGINAL_URI)).toEqual(encodeText('PK old'));
  });

  it('lets the draft overwrite the finished file', async () => {
    const firstRun = await openEditedSession({ overwriteFailure: 'partialWrite' });
    await overwriteOriginal(firstRun.services);
    const device = await restartApp(firstRun);
    await repairOverwrite(device.services, listInterruptedIds().join(), 'finish');
    expect(await readSavedText(device.files.get(ORIGINAL_URI))).toBe('Edited');
    await continueLatestDraft(device);

    expect(getOutcomeCode(await overwriteOriginal(device.services))).toBe('saved');
  });
});
