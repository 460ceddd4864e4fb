import { answerDialog } from '@test/dialogs';
import {
  countUndoSteps,
  getSelectedReferences,
  openForm,
  selectReferences,
  typeText,
} from '@test/editorSession';
import { PASSWORD_PROTECTION_XML, STYLE_INDEXES } from '@test/editorWorkbooks';
import { readValue } from '@test/sessionEdits';

import { type CellInput, useEditorStore } from '@/stores/editor.store';

import {
  advanceCellInput,
  beginCellInput,
  commitCellInput,
  commitDeselectedCellInput,
  flushCellInput,
} from './cellInput';
import { chooseCellValue } from './chooseCellValue';

const DATE_CELL = { styleIndex: STYLE_INDEXES.date };
const FORMULA_CELL = { formula: '1+1', value: 2 };

const getCellInput = (): CellInput | null => useEditorStore.getState().cellInput;

describe('beginCellInput', () => {
  it("starts with the cell's value", async () => {
    const { services } = await openForm({ cells: { B2: 12.5 } });
    selectReferences('B2');
    await beginCellInput(services);
    expect(getCellInput()?.text).toBe('12.5');
  });

  it('narrows a range to its first cell', async () => {
    await typeText((await openForm()).services, 'B2:C4', 'Checked');
    expect(getSelectedReferences()).toEqual(['B2']);
  });

  it('does not start on a formula when the confirmation is canceled', async () => {
    const { services } = await openForm({ cells: { A1: FORMULA_CELL } });
    await Promise.all([typeText(services, 'A1', '5'), answerDialog('Cancel')]);
    expect(getCellInput()).toBeNull();
  });

  it('does not start on a locked cell', async () => {
    const { services } = await openForm({ afterDataXml: PASSWORD_PROTECTION_XML });
    await Promise.all([typeText(services, 'A1', '5'), answerDialog('OK')]);
    expect(getCellInput()).toBeNull();
  });
});

describe('commitCellInput', () => {
  it.each([
    ['12.5', 12.5],
    ['007', '007'],
    ['=1+1', '=1+1'],
    ['Line 1\nLine 2', 'Line 1\nLine 2'],
  ])('stores %j as %j', async (text, expectedValue) => {
    const { services } = await openForm();
    await typeText(services, 'A1', text);
    commitCellInput(services);
    expect(readValue('A1')).toBe(expectedValue);
  });

  it("reads a number in the phone's locale", async () => {
    const { services } = await openForm();
    services.locale.getLocale = () => ({
      languageTag: 'de-DE',
      decimalSeparator: ',',
      groupSeparator: '.',
    });
    await typeText(services, 'A1', '12,5');
    commitCellInput(services);
    expect(readValue('A1')).toBe(12.5);
  });

  it('keeps an invalid date open, with an example', async () => {
    const { services } = await openForm({ cells: { A1: DATE_CELL } });
    await typeText(services, 'A1', 'soon');
    expect(commitCellInput(services)).toBe(false);
    expect(getCellInput()?.errorMessage).toMatch(
      /^This cell takes a date\. Type it like 31\/12\/\d{4}\.$/,
    );
  });

  it('replaces a formula after the confirmation', async () => {
    const { services } = await openForm({ cells: { A1: FORMULA_CELL } });
    await Promise.all([typeText(services, 'A1', '5'), answerDialog('Replace')]);
    commitCellInput(services);
    expect(readValue('A1')).toBe(5);
  });

  it('keeps a formula when nothing was typed', async () => {
    const { services } = await openForm({ cells: { A1: FORMULA_CELL } });
    await Promise.all([typeText(services, 'A1', ''), answerDialog('Replace')]);
    commitCellInput(services);
    expect(countUndoSteps()).toBe(0);
  });
});

describe('flushCellInput', () => {
  it('stores the text and leaves the input open', async () => {
    const { services } = await openForm();
    await typeText(services, 'A1', 'Serial');
    flushCellInput(services);
    expect([readValue('A1'), getCellInput()?.text]).toEqual(['Serial', 'Serial']);
  });
});

describe('commitDeselectedCellInput', () => {
  it('stores the text in the cell that it was typed for', async () => {
    const { services } = await openForm();
    await typeText(services, 'A1', 'Checked');
    selectReferences('C3');
    commitDeselectedCellInput(services);
    expect([readValue('A1'), readValue('C3')]).toEqual(['Checked', null]);
  });

  it('returns to a cell whose text is rejected', async () => {
    const { services } = await openForm({ cells: { A1: DATE_CELL } });
    await typeText(services, 'A1', 'soon');
    selectReferences('C3');
    commitDeselectedCellInput(services);
    expect(getSelectedReferences()).toEqual(['A1']);
  });
});

describe('advanceCellInput', () => {
  it('commits, and continues with the value of the cell below', async () => {
    const { services } = await openForm({ cells: { A2: 'Second' } });
    await typeText(services, 'A1', 'First');
    advanceCellInput(services);
    expect([readValue('A1'), getCellInput()?.text]).toEqual(['First', 'Second']);
  });

  it('moves past the rest of a merged area', async () => {
    const { services } = await openForm({ merges: ['A1:B3'] });
    await typeText(services, 'A1', 'First');
    advanceCellInput(services);
    expect(getSelectedReferences()).toEqual(['A4']);
  });

  it('moves past hidden rows', async () => {
    const { services } = await openForm({
      rowsXml: '<row r="2" hidden="1"/><row r="3" hidden="1"/>',
    });
    await typeText(services, 'A1', 'First');
    advanceCellInput(services);
    expect(getSelectedReferences()).toEqual(['A4']);
  });

  it('selects a formula cell without typing in it', async () => {
    const { services } = await openForm({ cells: { A2: FORMULA_CELL } });
    await typeText(services, 'A1', '1');
    advanceCellInput(services);
    expect([getCellInput(), ...getSelectedReferences()]).toEqual([null, 'A2']);
  });

  it('selects a locked cell without typing in it', async () => {
    const { services } = await openForm({
      cells: { A1: { styleIndex: STYLE_INDEXES.unlocked } },
      afterDataXml: PASSWORD_PROTECTION_XML,
    });
    await typeText(services, 'A1', '1');
    advanceCellInput(services);
    expect([getCellInput(), ...getSelectedReferences()]).toEqual([null, 'A2']);
  });

  it('stays on a cell whose text is rejected', async () => {
    const { services } = await openForm({ cells: { A1: DATE_CELL } });
    await typeText(services, 'A1', 'soon');
    advanceCellInput(services);
    expect(getSelectedReferences()).toEqual(['A1']);
  });

  it('stays on the last row of the sheet', async () => {
    const { services } = await openForm();
    await typeText(services, 'A1048576', 'Last');
    advanceCellInput(services);
    expect(getSelectedReferences()).toEqual(['A1048576']);
  });
});

describe('chooseCellValue', () => {
  it('replaces the text being typed, so that a later commit keeps the choice', async () => {
    const { services } = await openForm();
    await typeText(services, 'A1', 'Rep');
    await chooseCellValue(services, 'Repair');
    commitCellInput(services);
    expect(readValue('A1')).toBe('Repair');
  });
});
