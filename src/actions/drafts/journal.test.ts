import { buildXlsx } from '@test/buildXlsx';
import { waitForDialog } from '@test/dialogs';
import { continueLatestDraft, openTestSession, restartApp } from '@test/session';
import { enterValue, readValue } from '@test/sessionEdits';
import type { TestDevice } from '@test/testDevice';

import { useDialogStore } from '@/stores/dialog.store';
import { getSession } from '@/stores/workbook.store';

import { appendJournalRecord } from './journal';

let device: TestDevice;

beforeEach(async () => {
  device = await openTestSession(await buildXlsx());
});

const appendRecord = (): Promise<boolean> =>
  appendJournalRecord(device.services, {
    type: 'activeSheet',
    activeSheetId: getSession().activeSheetId,
  });

describe('appendJournalRecord', () => {
  it('resolves true once the record is in storage', async () => {
    expect(await appendRecord()).toBe(true);
  });

  it('keeps the order of records when an earlier write is slower', async () => {
    device.faults.fileDelayMs = 30;
    const firstEdit = enterValue(device, 'A1', 'first');
    await new Promise((resolve) => setTimeout(resolve, 0));
    device.faults.fileDelayMs = 0;
    await Promise.all([firstEdit, enterValue(device, 'A1', 'second')]);

    await continueLatestDraft(await restartApp(device));

    expect(readValue('A1')).toBe('second');
  });

  it('resolves false when the write fails', async () => {
    device.faults.isStorageFull = true;

    expect(await appendRecord()).toBe(false);
  });

  it('reports full storage once for several failed writes', async () => {
    device.faults.isStorageFull = true;

    await appendRecord();
    await appendRecord();

    expect(useDialogStore.getState().pendingDialogs).toMatchObject([
      { title: 'Your phone is out of space' },
    ]);
  });

  it('asks the user to save after any other write error', async () => {
    jest.spyOn(device.services.storage, 'appendBytes').mockRejectedValueOnce(new Error('EIO'));

    await appendRecord();

    expect((await waitForDialog()).message).toContain('Save the file now.');
  });

  it('writes a partly written record again with the next one', async () => {
    const { appendBytes } = device.services.storage;
    jest
      .spyOn(device.services.storage, 'appendBytes')
      .mockImplementationOnce(async (path, bytes) => {
        await appendBytes(path, bytes.subarray(0, 40));
        throw new Error('ENOSPC');
      });
    await enterValue(device, 'A1', 'failed at first');
    await enterValue(device, 'A2', 'written');

    await continueLatestDraft(await restartApp(device));

    expect([readValue('A1'), readValue('A2')]).toEqual(['failed at first', 'written']);
  });
});
