import {
  countUndoSteps,
  getSelectedReferences,
  getToastMessage,
  openForm,
  selectReferences,
} from '@test/editorSession';
import { continueLatestDraft, restartApp } from '@test/session';
import { enterValue, readValue } from '@test/sessionEdits';
import { getSheetAt } from '@test/workbooks';

import { useToastStore } from '@/stores/toast.store';
import { getActiveSheet, getSession, selectIsDirty } from '@/stores/workbook.store';

import { copyActiveSheet } from '../sheets/sheetCommands';
import { switchSheet } from '../sheets/switchSheet';
import { redoCommand, showUndoToast, undoCommand } from './history';

const openEditedForm = async () => {
  const device = await openForm({ cells: { B2: 'Old' } }, { sheets: [{ name: 'Notes' }] });
  await enterValue(device, 'B2', 'New');
  return device;
};

describe('undoCommand', () => {
  it('restores the previous value', async () => {
    await undoCommand((await openEditedForm()).services);
    expect(readValue('B2')).toBe('Old');
  });

  it('makes the workbook clean when it reverts the only edit', async () => {
    await undoCommand((await openEditedForm()).services);
    expect(selectIsDirty(getSession())).toBe(false);
  });

  it('returns to the sheet and cells that the command changed', async () => {
    const { services } = await openEditedForm();
    switchSheet(services, getSheetAt(getSession().workbook, 1).id);
    await undoCommand(services);
    expect([getActiveSheet().name, ...getSelectedReferences()]).toEqual(['Site', 'B2']);
  });

  it('returns to the source sheet when it removes a copy', async () => {
    const { services } = await openEditedForm();
    await copyActiveSheet(services, { withoutPhotos: false });
    await undoCommand(services);
    expect(getActiveSheet().name).toBe('Site');
  });

  it('is part of the draft', async () => {
    const device = await openEditedForm();
    await enterValue(device, 'B2', 'Newer');
    await undoCommand(device.services);
    await continueLatestDraft(await restartApp(device));
    expect(readValue('B2')).toBe('New');
  });

  it('reaches back at most 50 commands', async () => {
    const device = await openForm();
    for (let value = 1; value <= 52; value += 1) await enterValue(device, 'A1', value);
    while (countUndoSteps() > 0) await undoCommand(device.services);
    expect(readValue('A1')).toBe(2);
  });
});

describe('redoCommand', () => {
  it('repeats the undone command and selects its cells', async () => {
    const { services } = await openEditedForm();
    await undoCommand(services);
    selectReferences('D9');
    await redoCommand(services);
    expect([readValue('B2'), ...getSelectedReferences()]).toEqual(['New', 'B2']);
  });
});

describe('showUndoToast', () => {
  it('undoes the last command from its button', async () => {
    showUndoToast((await openEditedForm()).services, 'Changed');
    useToastStore.getState().toast?.action?.onPress();
    expect(readValue('B2')).toBe('Old');
  });

  it('closes when another command runs', async () => {
    const device = await openEditedForm();
    showUndoToast(device.services, 'Changed');
    await enterValue(device, 'C3', 1);
    expect(getToastMessage()).toBeUndefined();
  });
});
