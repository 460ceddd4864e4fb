import { buildXlsx } from '@test/buildXlsx';
import { getLatestDraft, openTestSession, restartApp } from '@test/session';
import { enterValue, insertShots, listFileKeys, readValue } from '@test/sessionEdits';
import type { TestDevice } from '@test/testDevice';

import { useDraftsStore } from '@/stores/drafts.store';
import { useWorkbookStore } from '@/stores/workbook.store';

import { closeWorkbook, suspendWorkbook } from './closeWorkbook';

let device: TestDevice;

beforeEach(async () => {
  device = await openTestSession(await buildXlsx());
  await insertShots(device, 'B2', 1);
});

describe('closeWorkbook', () => {
  it('ends the session', async () => {
    await closeWorkbook(device.services);

    expect(useWorkbookStore.getState().session).toBeNull();
  });

  it('deletes every file of the draft', async () => {
    await closeWorkbook(device.services);

    expect(listFileKeys(device, 'storage/')).toEqual([]);
  });

  it('leaves no journal when an append is still in progress', async () => {
    device.faults.fileDelayMs = 20;
    const edit = enterValue(device, 'A1', 'late');
    await new Promise((resolve) => setTimeout(resolve, 0));

    await Promise.all([closeWorkbook(device.services), edit]);

    expect(listFileKeys(device, 'storage/')).toEqual([]);
  });

  it('leaves no partial draft when the deletion stops after its first step', async () => {
    const { deletePath } = device.services.storage;
    jest
      .spyOn(device.services.storage, 'deletePath')
      .mockRejectedValue(new Error('EIO'))
      .mockImplementationOnce(deletePath);
    await closeWorkbook(device.services);

    await restartApp(device);

    expect(useDraftsStore.getState()).toMatchObject({ drafts: [], unreadableDrafts: [] });
    expect(listFileKeys(device, 'storage/')).toEqual([]);
  });
});

describe('suspendWorkbook', () => {
  it('offers the unsaved work as a draft', async () => {
    await suspendWorkbook(device.services);

    expect(getLatestDraft().photoCount).toBe(1);
  });

  it('keeps the session open while its last edit cannot be written', async () => {
    device.faults.isStorageFull = true;
    await enterValue(device, 'A1', 'only in memory');

    expect(await suspendWorkbook(device.services)).toBe(false);
    expect(readValue('A1')).toBe('only in memory');
  });
});
