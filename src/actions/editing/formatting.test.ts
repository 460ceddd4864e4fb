import { answerDialog } from '@test/dialogs';
import {
  countUndoSteps,
  getToastMessage,
  openForm,
  readStyle,
  selectReferences,
} from '@test/editorSession';
import { PASSWORD_PROTECTION_XML } from '@test/editorWorkbooks';
import { insertShots, readValue } from '@test/sessionEdits';

import { getActiveSheet } from '@/stores/workbook.store';
import { getMerges } from '@/workbook/merges';
import { getPictures } from '@/workbook/pictures';

import {
  clearSelectedCells,
  setSelectionColor,
  toggleSelectionBold,
  toggleSelectionMerge,
} from './formatting';

describe('toggleSelectionBold', () => {
  it('formats several ranges as one undo step', async () => {
    const { services } = await openForm();
    selectReferences('A1', 'C3:C4');
    await toggleSelectionBold(services);
    expect(['A1', 'B2', 'C4'].map((cell) => readStyle(cell).font.bold)).toEqual([
      true,
      false,
      true,
    ]);
    expect(countUndoSteps()).toBe(1);
  });

  it('changes nothing on a protected sheet', async () => {
    const { services } = await openForm({ afterDataXml: PASSWORD_PROTECTION_XML });
    selectReferences('A1');
    await Promise.all([toggleSelectionBold(services), answerDialog('OK')]);
    expect(countUndoSteps()).toBe(0);
  });
});

describe('clearSelectedCells', () => {
  it('removes values and photos and keeps the formatting', async () => {
    const device = await openForm({ cells: { A1: 'Note' } });
    await insertShots(device, 'A2', 1);
    selectReferences('A1:A2');
    await setSelectionColor(device.services, { fillColor: '#FFFF00' });
    await clearSelectedCells(device.services);
    expect([readValue('A1'), getPictures(getActiveSheet()), readStyle('A1').fillColor]).toEqual([
      null,
      [],
      '#FFFF00',
    ]);
  });

  it.each([
    ['Cancel', 2],
    ['Delete', null],
  ])('asks before deleting a formula, and %s leaves %j', async (label, expectedValue) => {
    const { services } = await openForm({ cells: { A1: { formula: '1+1', value: 2 } } });
    selectReferences('A1');
    await Promise.all([clearSelectedCells(services), answerDialog(label)]);
    expect(readValue('A1')).toBe(expectedValue);
  });

  it('offers no Undo for cells that were already empty', async () => {
    const { services } = await openForm();
    selectReferences('A1:B2');
    await clearSelectedCells(services);
    expect(getToastMessage()).toBe('There is nothing to delete here');
  });
});

describe('toggleSelectionMerge', () => {
  it('merges without asking when nothing is discarded', async () => {
    const { services } = await openForm({ cells: { A1: 'Title' } });
    selectReferences('A1:B1');
    await toggleSelectionMerge(services);
    expect(getToastMessage()).toBe('Cells merged');
  });

  it('unmerges a merged area', async () => {
    const { services } = await openForm({ merges: ['A1:B1'] });
    selectReferences('A1');
    await toggleSelectionMerge(services);
    expect(getMerges(getActiveSheet())).toEqual([]);
  });

  it('asks first, naming the values and photos that it would discard', async () => {
    const device = await openForm({ cells: { A1: 'One', A2: 'Two', A3: 'Three' } });
    await insertShots(device, 'A1:A2', 2);
    selectReferences('A1:A3');
    const [, dialog] = await Promise.all([
      toggleSelectionMerge(device.services),
      answerDialog('Cancel'),
    ]);
    expect(dialog.message).toContain('2 values and 1 photo will be discarded');
    expect(getMerges(getActiveSheet())).toEqual([]);
  });

  it('explains that one cell cannot be merged', async () => {
    const { services } = await openForm();
    selectReferences('A1');
    await toggleSelectionMerge(services);
    expect(getToastMessage()).toBe('Select two or more neighbouring cells to merge');
  });
});
