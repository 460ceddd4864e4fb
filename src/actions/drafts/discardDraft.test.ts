import { buildXlsx } from '@test/buildXlsx';
import { answerDialog, waitForDialog } from '@test/dialogs';
import { getLatestDraft, openTestSession, restartApp } from '@test/session';
import { insertShots } from '@test/sessionEdits';
import type { TestDevice } from '@test/testDevice';

import { useDraftsStore } from '@/stores/drafts.store';

import { discardDraft } from './discardDraft';

let device: TestDevice;

beforeEach(async () => {
  device = await openTestSession(await buildXlsx());
  await insertShots(device, 'B2:B4', 3);
  device = await restartApp(device);
});

describe('discardDraft', () => {
  it('names the number of photos that will be lost', async () => {
    void discardDraft(device.services, getLatestDraft());

    expect((await waitForDialog()).message).toBe(
      "3 photos and any other unsaved changes to report.xlsx will be lost. This can't be undone.",
    );
  });

  it("deletes the draft and leaves the user's file", async () => {
    await Promise.all([discardDraft(device.services, getLatestDraft()), answerDialog('Discard')]);

    expect(await device.services.storage.listDirectory('drafts')).toEqual([]);
    expect(device.files.has('Downloads/report.xlsx')).toBe(true);
  });

  it('keeps the draft after Cancel', async () => {
    await Promise.all([discardDraft(device.services, getLatestDraft()), answerDialog('Cancel')]);
    await restartApp(device);

    expect(useDraftsStore.getState().drafts).toHaveLength(1);
  });
});
