import { answerDialog, waitForDialog } from '@test/dialogs';
import { openForm, selectReferences } from '@test/editorSession';
import { enterValue, insertShots, readValue } from '@test/sessionEdits';
import { getSheetAt } from '@test/workbooks';

import { useClipboardStore } from '@/stores/clipboard.store';
import { getActiveSheet, getSession } from '@/stores/workbook.store';

import { switchSheet } from '../sheets/switchSheet';
import { copySelection, pasteIntoSelection } from './copyAndPaste';

const openFormAndCopy = async () => {
  const cells = { A1: 'One', A2: 'Two', G1: { formula: '1+1', value: 2 } };
  const device = await openForm({ cells, merges: ['D2:E3'] }, { sheets: [{ name: 'Notes' }] });
  selectReferences('A1:A2');
  copySelection();
  return device;
};

describe('pasteIntoSelection', () => {
  it('writes the copied cells from the top-left of the selection', async () => {
    const { services } = await openFormAndCopy();
    selectReferences('B5');
    await pasteIntoSelection(services);
    expect([readValue('B5'), readValue('B6')]).toEqual(['One', 'Two']);
  });

  it('writes the cells as they were when they were copied', async () => {
    const device = await openFormAndCopy();
    await enterValue(device, 'A1', 'Changed');
    selectReferences('B5');
    await pasteIntoSelection(device.services);
    expect(readValue('B5')).toBe('One');
  });

  it('pastes into another sheet', async () => {
    const { services } = await openFormAndCopy();
    switchSheet(services, getSheetAt(getSession().workbook, 1).id);
    await getActiveSheet().source.load();
    selectReferences('C1');
    await pasteIntoSelection(services);
    expect([getActiveSheet().name, readValue('C2')]).toEqual(['Notes', 'Two']);
  });

  it('removes the outline and keeps the clipboard for another paste', async () => {
    const { services } = await openFormAndCopy();
    selectReferences('B5');
    await pasteIntoSelection(services);
    expect(useClipboardStore.getState().copiedRange).toBeNull();
    expect(useClipboardStore.getState().clipboard).not.toBeNull();
  });

  it('asks before it replaces a formula', async () => {
    const { services } = await openFormAndCopy();
    selectReferences('G1');
    await Promise.all([pasteIntoSelection(services), answerDialog('Cancel')]);
    expect(readValue('G1')).toBe(2);
  });

  it('asks before it replaces a photo', async () => {
    const device = await openForm();
    await insertShots(device, 'B5:B6', 2);
    selectReferences('B5');
    copySelection();
    selectReferences('B6');
    const [, dialog] = await Promise.all([
      pasteIntoSelection(device.services),
      answerDialog('Cancel'),
    ]);
    expect(dialog.title).toBe('Paste over 1 photo?');
  });

  it.each([
    ['D1', 'That would cover only part of a merged cell.'],
    ['A1048576', 'That would go past the last row of the sheet.'],
  ])('says why a paste at %s is rejected', async (reference, expectedMessage) => {
    const { services } = await openFormAndCopy();
    selectReferences(reference);
    await pasteIntoSelection(services);
    expect((await waitForDialog()).message).toContain(expectedMessage);
  });
});

describe('useClipboardStore', () => {
  it('is empty after another workbook opens', async () => {
    await openFormAndCopy();
    await openForm();
    expect(useClipboardStore.getState().clipboard).toBeNull();
  });
});
