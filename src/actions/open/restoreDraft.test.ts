import { buildXlsx } from '@test/buildXlsx';
import { answerDialog, waitForDialog } from '@test/dialogs';
import { continueLatestDraft, getLatestDraft, openTestSession, restartApp } from '@test/session';
import { enterValue, insertShots, readValue, takeShots } from '@test/sessionEdits';
import type { TestDevice } from '@test/testDevice';
import { getSheetAt } from '@test/workbooks';

import { undoCommand } from '@/actions/commands/history';
import { countUnsavedPhotos } from '@/actions/drafts/countUnsavedPhotos';
import { changeQueueStep } from '@/actions/photos/photoQueue';
import { overwriteOriginal } from '@/actions/save/overwriteOriginal';
import { switchSheet } from '@/actions/sheets/switchSheet';
import { useDraftsStore } from '@/stores/drafts.store';
import { getPhotoQueue } from '@/stores/photoQueue.store';
import { getActiveSheet, getSession, selectIsDirty } from '@/stores/workbook.store';

import { openPickedFile } from './openActions';
import type { OpenOutcome } from './openOutcome';

let bytes: Uint8Array;
let device: TestDevice;

beforeEach(async () => {
  bytes = await buildXlsx({
    sheets: [{ name: 'Site', cells: { A1: 'original' } }, { name: 'Roof' }],
  });
  device = await openTestSession(bytes);
});

const restartAndContinue = async (): Promise<OpenOutcome> => {
  device = await restartApp(device);
  return continueLatestDraft(device);
};

const getDraftKey = (fileName: string): string =>
  `storage/drafts/${getSession().draftId}/${fileName}`;

const editJournalText = (editText: (text: string) => string): void => {
  const key = getDraftKey('journal.jsonl');
  device.files.set(key, Buffer.from(editText(new TextDecoder().decode(device.files.get(key)))));
};

describe('continuing a draft', () => {
  it('restores the edits as unsaved', async () => {
    await enterValue(device, 'A1', 'edited');

    await restartAndContinue();

    expect(readValue('A1')).toBe('edited');
    expect(selectIsDirty(getSession())).toBe(true);
  });

  it('starts with an empty undo history', async () => {
    await enterValue(device, 'A1', 'edited');

    await restartAndContinue();

    expect(getSession().history.undoSteps).toEqual([]);
  });

  it('returns to the sheet that was active', async () => {
    await enterValue(device, 'A1', 'edited');
    switchSheet(device.services, getSheetAt(getSession().workbook, 1).id);

    await restartAndContinue();

    expect(getActiveSheet().name).toBe('Roof');
  });

  it('returns to the camera at the next cell', async () => {
    await takeShots(device, 'B1:B5', 3);

    expect(await restartAndContinue()).toBe('camera');
    expect(getPhotoQueue()).toMatchObject({ currentTargetIndex: 3, photos: { length: 3 } });
  });

  it('returns to the preview', async () => {
    await takeShots(device, 'B1:B5', 3);
    await changeQueueStep(device.services, 'preview');

    expect(await restartAndContinue()).toBe('preview');
  });

  it('leaves the workbook clean when only shots were queued', async () => {
    await takeShots(device, 'B1', 1);

    await restartAndContinue();

    expect(selectIsDirty(getSession())).toBe(false);
  });

  it('restores an undo that followed a save', async () => {
    await enterValue(device, 'A1', 'saved');
    await overwriteOriginal(device.services);
    await undoCommand(device.services);

    await restartAndContinue();

    expect(readValue('A1')).toBe('original');
  });

  it('restores the save target of the last save', async () => {
    await enterValue(device, 'A1', 'saved');
    await overwriteOriginal(device.services);
    const { saveTarget } = getSession();
    await enterValue(device, 'A2', 'unsaved');

    await restartAndContinue();

    expect(getSession().saveTarget).toEqual(saveTarget);
    expect(getSession().hasBeenSaved).toBe(true);
  });

  it('counts only the photos inserted since the last save as unsaved', async () => {
    await insertShots(device, 'B1:B2', 2);
    await overwriteOriginal(device.services);
    await insertShots(device, 'B3', 1);

    await restartAndContinue();

    expect(countUnsavedPhotos()).toBe(1);
  });

  it('works after the source file was deleted', async () => {
    await enterValue(device, 'A2', 'edited');
    device.files.delete('Downloads/report.xlsx');

    await restartAndContinue();

    expect([readValue('A1'), readValue('A2')]).toEqual(['original', 'edited']);
  });

  it('keeps the edits before and after a torn record', async () => {
    await enterValue(device, 'A1', 'before');
    await enterValue(device, 'A2', 'torn');
    editJournalText((text) => text.slice(0, -10));
    await restartAndContinue();
    await enterValue(device, 'A3', 'after');

    await restartAndContinue();

    expect(['A1', 'A2', 'A3'].map(readValue)).toEqual(['before', null, 'after']);
  });

  it('warns when a record in the middle is damaged', async () => {
    await enterValue(device, 'A1', 'damaged');
    await enterValue(device, 'A2', 'intact');
    editJournalText((text) => text.replace('"damaged"', '\0'));

    await restartAndContinue();

    expect((await waitForDialog()).title).toBe("Some changes couldn't be recovered");
  });

  it('no longer offers the draft while it is open', async () => {
    await enterValue(device, 'A1', 'edited');

    await restartAndContinue();

    expect(useDraftsStore.getState().drafts).toEqual([]);
  });

  it('keeps a draft whose base package cannot be read', async () => {
    await insertShots(device, 'B1', 1);
    device.files.set(getDraftKey('base.xlsx'), Buffer.from('damaged'));

    const [outcome] = await Promise.all([restartAndContinue(), answerDialog('OK')]);

    expect(outcome).toBeNull();
    expect(getLatestDraft().photoCount).toBe(1);
  });
});

describe('opening a file that has a draft', () => {
  const reopenFile = async (choiceLabel: string): Promise<OpenOutcome> => {
    await enterValue(device, 'A1', 'edited');
    device = await restartApp(device);
    device.pickFile.mockResolvedValueOnce({ name: 'report.xlsx', bytes });
    const [outcome] = await Promise.all([
      openPickedFile(device.services),
      answerDialog(choiceLabel),
    ]);
    return outcome;
  };

  it('restores the draft after "Continue my work"', async () => {
    await reopenFile('Continue my work');

    expect(readValue('A1')).toBe('edited');
  });

  it('shows the saved file after "Open without it"', async () => {
    await reopenFile('Open without it');

    expect(readValue('A1')).toBe('original');
  });

  it('keeps the draft after "Open without it"', async () => {
    await reopenFile('Open without it');

    await restartAndContinue();

    expect(readValue('A1')).toBe('edited');
  });

  it('opens nothing after Cancel', async () => {
    expect(await reopenFile('Cancel')).toBeNull();
  });
});
