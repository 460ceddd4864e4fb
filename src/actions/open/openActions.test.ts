import { buildXlsx } from '@test/buildXlsx';
import { answerDialog, waitForDialog } from '@test/dialogs';
import { openTestSession } from '@test/session';
import { listFileKeys, readValue } from '@test/sessionEdits';
import { createTestDevice, type TestDevice } from '@test/testDevice';

import { useProgressStore } from '@/stores/progress.store';
import { useRecentFilesStore } from '@/stores/recentFiles.store';
import { getSession, selectIsDirty } from '@/stores/workbook.store';

import { openPickedFile, openSample } from './openActions';
import type { OpenOutcome } from './openOutcome';

const REFUSAL_MESSAGE = "This file can't be opened (.xlsx only, not password-protected)";
const MEGABYTE = 1024 * 1024;
/** The signature of a compound file: an .xls workbook or an encrypted .xlsx one. */
const COMPOUND_FILE_BYTES = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');

let device: TestDevice;
let workbookBytes: Uint8Array;

beforeEach(async () => {
  device = createTestDevice();
  workbookBytes = await buildXlsx({ sheets: [{ cells: { A1: 'North gate' } }] });
});

const pickBytes = (bytes: Uint8Array, name = 'report.xlsx'): Promise<OpenOutcome> => {
  device.pickFile.mockResolvedValueOnce({ name, bytes });
  return openPickedFile(device.services);
};

/** Picks a small workbook that the picker reports as `sizeBytes` long. */
const pickFileOfSize = (sizeBytes: number): Promise<OpenOutcome> => {
  const uri = 'Downloads/large.xlsx';
  device.files.set(uri, workbookBytes);
  jest
    .spyOn(device.services.documents, 'pickDocument')
    .mockResolvedValueOnce({ uri, displayName: 'large.xlsx', sizeBytes, access: 'writable' });
  return openPickedFile(device.services);
};

describe('openPickedFile', () => {
  it('opens the workbook with its active sheet loaded and nothing unsaved', async () => {
    await openTestSession(workbookBytes, device);

    expect(readValue('A1')).toBe('North gate');
    expect(selectIsDirty(getSession())).toBe(false);
  });

  it('makes the picked file and its hash the save target', async () => {
    await openTestSession(workbookBytes, device);

    expect(getSession().saveTarget).toMatchObject({
      uri: 'Downloads/report.xlsx',
      expectedHash: await device.services.documents.computeHash('Downloads/report.xlsx'),
    });
  });

  it('opens a workbook whose name has no extension', async () => {
    expect(await pickBytes(workbookBytes, 'DOC-20270109-WA0001')).toBe('workbook');
  });

  it('opens nothing when the picker is canceled', async () => {
    expect(await openPickedFile(device.services)).toBeNull();
  });

  it('leaves no file behind after Cancel in the progress dialog', async () => {
    const unsubscribe = useProgressStore.subscribe(({ task }) => task?.onCancel?.());

    const outcome = await pickBytes(workbookBytes).finally(unsubscribe);

    expect(outcome).toBeNull();
    expect(listFileKeys(device, 'storage/')).toEqual([]);
  });

  it('reports full storage', async () => {
    device.faults.isStorageFull = true;

    void pickFileOfSize(1000);

    expect((await waitForDialog()).title).toBe('Your phone is out of space');
  });

  it('does not call a file that cannot be read unsupported', async () => {
    jest.spyOn(device.services.documents, 'copyToStorage').mockRejectedValue(new Error('EIO'));

    void pickBytes(workbookBytes);

    expect((await waitForDialog()).message).toContain("This file couldn't be read.");
  });
});

describe('a refused file', () => {
  it.each([
    ['Stock 2019.xls', COMPOUND_FILE_BYTES],
    ['encrypted.xlsx', COMPOUND_FILE_BYTES],
    ['stock.csv', Buffer.from('Item,Count\nBolt,12\n')],
    ['empty.xlsx', new Uint8Array()],
  ])('shows the refusal message for %s', async (name, bytes) => {
    void pickBytes(bytes, name);

    expect(await waitForDialog()).toMatchObject({ title: name, message: REFUSAL_MESSAGE });
  });

  it('shows the refusal message for a truncated package', async () => {
    void pickBytes(workbookBytes.subarray(0, 500));

    expect((await waitForDialog()).message).toBe(REFUSAL_MESSAGE);
  });

  it('leaves neither a draft nor a recent file', async () => {
    await Promise.all([pickBytes(COMPOUND_FILE_BYTES), answerDialog('Close')]);

    expect(listFileKeys(device, 'storage/')).toEqual([]);
    expect(useRecentFilesStore.getState().recentFiles).toEqual([]);
  });

  it('opens the picker again after "Choose another"', async () => {
    const outcome = pickBytes(COMPOUND_FILE_BYTES);
    device.pickFile.mockResolvedValueOnce({ name: 'second.xlsx', bytes: workbookBytes });

    await Promise.all([outcome, answerDialog('Choose another')]);

    expect(getSession().saveTarget.displayName).toBe('second.xlsx');
  });
});

describe('the size of a file', () => {
  it('gives no warning at exactly 30 MB', async () => {
    expect(await pickFileOfSize(30 * MEGABYTE)).toBe('workbook');
  });

  it('gives a warning above 30 MB, before anything is loaded', async () => {
    void pickFileOfSize(30 * MEGABYTE + 1);

    expect((await waitForDialog()).title).toBe('This is a large file');
    expect(listFileKeys(device, 'storage/')).toEqual([]);
  });

  it.each([
    ['Open anyway', 'workbook'],
    ['Cancel', null],
  ])('follows "%s" in the warning', async (choiceLabel, expectedOutcome) => {
    const [outcome] = await Promise.all([pickFileOfSize(31 * MEGABYTE), answerDialog(choiceLabel)]);

    expect(outcome).toBe(expectedOutcome);
  });

  it('is refused above 300 MB, before anything is loaded', async () => {
    void pickFileOfSize(300 * MEGABYTE + 1);

    expect((await waitForDialog()).message).toContain('over the 300 MB limit');
    expect(listFileKeys(device, 'storage/')).toEqual([]);
  });
});

describe('openSample', () => {
  it('opens the bundled three-sheet report', async () => {
    await openSample(device.services);

    expect(getSession().saveTarget).toMatchObject({
      displayName: 'Harbour yard.xlsx',
      access: 'sample',
    });
    expect(getSession().workbook.sheets).toHaveLength(3);
  });
});
