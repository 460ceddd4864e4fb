import { buildXlsx } from '@test/buildXlsx';
import { openTestSession, restartApp } from '@test/session';
import { enterValue, insertShots, listFileKeys, takeShots } from '@test/sessionEdits';
import { createTestDevice, type TestDevice } from '@test/testDevice';

import { undoCommand } from '@/actions/commands/history';
import { openSample } from '@/actions/open/openActions';
import { dispatchQueueEvent } from '@/actions/photos/photoQueue';
import { overwriteOriginal } from '@/actions/save/overwriteOriginal';
import { useDraftsStore } from '@/stores/drafts.store';
import { runExclusively } from '@/stores/storageLock.store';

import { refreshDrafts } from './refreshDrafts';

const DRAFTS_PREFIX = 'storage/drafts/';

const restartWithFile = (key: string, text = ''): Promise<TestDevice> =>
  restartApp({ files: new Map([[key, Buffer.from(text)]]) });

describe('a draft at start-up', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await openTestSession(await buildXlsx());
  });

  it('is deleted when nothing was changed', async () => {
    await restartApp(device);

    expect(listFileKeys(device, DRAFTS_PREFIX)).toEqual([]);
  });

  it('is deleted when every change was undone', async () => {
    await enterValue(device, 'A1', 'undone');
    await undoCommand(device.services);

    await restartApp(device);

    expect(listFileKeys(device, DRAFTS_PREFIX)).toEqual([]);
  });

  it('is deleted when every change was saved', async () => {
    await insertShots(device, 'B2', 1);
    await overwriteOriginal(device.services);

    await restartApp(device);

    expect(listFileKeys(device, DRAFTS_PREFIX)).toEqual([]);
  });

  it('is deleted when the camera was open without a shot', async () => {
    await takeShots(device, 'B2', 0);

    await restartApp(device);

    expect(listFileKeys(device, DRAFTS_PREFIX)).toEqual([]);
  });

  it('is offered when the photo picker was open', async () => {
    await takeShots(device, 'B2', 0);
    await dispatchQueueEvent(device.services, { type: 'pickerToggled', isPickerOpen: true });

    await restartApp(device);

    expect(useDraftsStore.getState().drafts).toHaveLength(1);
  });

  it('is offered with the number of inserted and queued photos', async () => {
    await insertShots(device, 'B1:B2', 2);
    await takeShots(device, 'B3:B9', 3);

    await restartApp(device);

    expect(useDraftsStore.getState().drafts).toMatchObject([
      { photoCount: 5, saveTarget: { displayName: 'report.xlsx' } },
    ]);
  });
});

describe('reclaimStorage', () => {
  it.each([
    ['{"version":2}', 'newerVersion'],
    ['not JSON', 'damaged'],
  ])('keeps and reports a draft whose journal is %p', async (journalText, expectedReason) => {
    const device = await restartWithFile('storage/drafts/d1/journal.jsonl', journalText);

    expect(device.files.has('storage/drafts/d1/journal.jsonl')).toBe(true);
    expect(useDraftsStore.getState().unreadableDrafts).toEqual([
      { draftId: 'd1', reason: expectedReason },
    ]);
  });

  it('keeps a draft when reading its journal fails', async () => {
    const { services, files } = createTestDevice();
    files.set('storage/drafts/d1/journal.jsonl', Buffer.from('{}'));
    jest.spyOn(services.storage, 'readBytes').mockRejectedValue(new Error('EIO'));

    await refreshDrafts(services);

    expect(files.has('storage/drafts/d1/journal.jsonl')).toBe(true);
  });

  it.each([
    ['a draft directory without a journal', 'storage/drafts/d1/base.xlsx'],
    ['the cache of a deleted draft', 'storage/cache/drafts/d1/512.jpeg'],
    ['the thumbnail of no recent file', 'storage/recent/f0.jpg'],
    ['the kept copy of no recent file', 'Copies/f0/report.xlsx'],
  ])('deletes %s', async (_description, key) => {
    const device = await restartWithFile(key);

    expect(device.files.size).toBe(0);
  });

  it('keeps the kept copy of a recent file', async () => {
    const device = createTestDevice();
    await openSample(device.services);

    await restartApp(device);

    expect(listFileKeys(device, 'Copies/')).toHaveLength(1);
  });

  it('leaves the files of an open in progress', async () => {
    const device = createTestDevice();
    const { services } = device;
    const { computeHash } = services.storage;
    let refresh: Promise<void> | undefined;
    device.faults.fileDelayMs = 5;
    jest.spyOn(services.storage, 'computeHash').mockImplementationOnce((path) => {
      refresh = runExclusively(() => refreshDrafts(services));
      return computeHash(path);
    });

    await openSample(services);
    await refresh;

    expect(listFileKeys(device, DRAFTS_PREFIX)).toEqual([
      expect.stringMatching(/base\.xlsx$/),
      expect.stringMatching(/journal\.jsonl$/),
    ]);
  });
});
