import { buildXlsx } from '@test/buildXlsx';
import { answerDialog } from '@test/dialogs';
import { continueLatestDraft, getLatestDraft, openTestSession } from '@test/session';
import { enterValue, listFileKeys, readValue, takeShots } from '@test/sessionEdits';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { parseCell } from '@test/workbooks';

import { refreshDrafts } from '@/actions/drafts/refreshDrafts';
import { takePhoto } from '@/actions/photos/takePhoto';
import { runWithProgress } from '@/actions/runWithProgress';
import { useEditorStore } from '@/stores/editor.store';
import { useToastStore } from '@/stores/toast.store';
import { getSession } from '@/stores/workbook.store';

import { openIncomingUrl } from './openIncomingUrl';
import type { OpenOutcome } from './openOutcome';

const ATTACHMENT_URL = 'Mail/audit.xlsx';

let device: TestDevice;

beforeEach(async () => {
  device = createTestDevice();
  device.files.set(ATTACHMENT_URL, await buildXlsx({ sheets: [{ cells: { A1: 'attachment' } }] }));
});

const openAttachment = (): Promise<OpenOutcome> => openIncomingUrl(device.services, ATTACHMENT_URL);

/** Runs `step` at the end of a task that shows progress, after an incoming file has been copied. */
const runBlockingTask = <Result>(step: () => Result): Promise<Result> =>
  runWithProgress('Saving', () => new Promise((resolve) => setTimeout(resolve, 20)).then(step));

describe('openIncomingUrl', () => {
  it('opens the file as an attachment', async () => {
    await openAttachment();

    expect(getSession().saveTarget).toMatchObject({
      displayName: 'audit.xlsx',
      access: 'attachment',
    });
  });

  it('offers the picker when the URL cannot be read', async () => {
    device.files.delete(ATTACHMENT_URL);
    device.pickFile.mockResolvedValueOnce({ name: 'picked.xlsx', bytes: await buildXlsx() });

    await Promise.all([openAttachment(), answerDialog('Choose file')]);

    expect(getSession().saveTarget.displayName).toBe('picked.xlsx');
  });

  it('reads the URL before it expires, although a task is running', async () => {
    await Promise.all([
      runBlockingTask(() => device.files.delete(ATTACHMENT_URL)),
      openAttachment(),
    ]);

    expect(readValue('A1')).toBe('attachment');
  });

  it('keeps its copy when storage is reclaimed before the file opens', async () => {
    await Promise.all([runBlockingTask(() => refreshDrafts(device.services)), openAttachment()]);

    expect(readValue('A1')).toBe('attachment');
  });
});

describe('openIncomingUrl while another workbook is open', () => {
  beforeEach(async () => {
    await openTestSession(await buildXlsx(), device);
  });

  it('keeps the unsaved edits as a draft', async () => {
    await enterValue(device, 'A1', 'unsaved');

    await openAttachment();
    await continueLatestDraft(device);

    expect(readValue('A1')).toBe('unsaved');
  });

  it('keeps the text that was being typed', async () => {
    useEditorStore.getState().startCellInput(getSession().activeSheetId, parseCell('A1'), '');
    useEditorStore.getState().setInputText('half typed');

    await openAttachment();
    await continueLatestDraft(device);

    expect(readValue('A1')).toBe('half typed');
  });

  it('keeps the shots of an open camera', async () => {
    await takeShots(device, 'B1:B5', 2);

    await openAttachment();

    expect(getLatestDraft().photoCount).toBe(2);
  });

  it('says where the unsaved work is', async () => {
    await enterValue(device, 'A1', 'unsaved');

    await openAttachment();

    expect(useToastStore.getState().toast?.message).toBe(
      'Your unsaved work in report.xlsx is kept on Home',
    );
  });

  it('deletes the draft of a workbook without changes', async () => {
    const { draftId } = getSession();

    await openAttachment();

    expect(listFileKeys(device, `storage/drafts/${draftId}`)).toEqual([]);
  });

  it('leaves it open when the incoming file is not a workbook', async () => {
    device.files.set(ATTACHMENT_URL, new TextEncoder().encode('%PDF-1.7'));

    await Promise.all([openAttachment(), answerDialog('Close')]);

    expect(getSession().saveTarget.displayName).toBe('report.xlsx');
  });

  it('deletes the working copy of an incoming file that is not a workbook', async () => {
    device.files.set(ATTACHMENT_URL, new TextEncoder().encode('%PDF-1.7'));
    const expectedKeys = listFileKeys(device, 'storage/drafts/');

    await Promise.all([openAttachment(), answerDialog('Close')]);

    expect(listFileKeys(device, 'storage/drafts/')).toEqual(expectedKeys);
  });

  it('keeps a shot that is still being taken', async () => {
    const { camera } = device.services;
    await takeShots(device, 'B1:B5', 0);
    const captureSlowly = () =>
      new Promise((resolve) => setTimeout(resolve, 100)).then(() => camera.capturePhoto('off'));

    await Promise.all([takePhoto(device.services, captureSlowly), openAttachment()]);

    expect(getLatestDraft().photoCount).toBe(1);
  });

  it('lets a running task finish on the open workbook', async () => {
    const task = runBlockingTask(() => getSession().saveTarget.displayName);

    await openAttachment();

    expect(await task).toBe('report.xlsx');
  });
});
