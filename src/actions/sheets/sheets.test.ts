import { answerDialog } from '@test/dialogs';
import { getSheetNames, openForm, typeText } from '@test/editorSession';
import { buildFormWithDamagedSheet, STYLE_INDEXES } from '@test/editorWorkbooks';
import { continueLatestDraft, openTestSession, restartApp } from '@test/session';
import { enterValue, insertShots, readValue } from '@test/sessionEdits';
import { getSheetAt } from '@test/workbooks';

import { getActiveSheet, getSession } from '@/stores/workbook.store';
import { getPictures } from '@/workbook/pictures';

import { undoCommand } from '../commands/history';
import { flushJournal } from '../drafts/journal';
import { deleteActiveSheet } from './deleteActiveSheet';
import { copyActiveSheet, moveActiveSheet, renameActiveSheet } from './sheetCommands';
import { switchSheet } from './switchSheet';

const SECOND_SHEET = { sheets: [{ name: 'Notes' }] };

const getSheetId = (sheetIndex: number): string => getSheetAt(getSession().workbook, sheetIndex).id;

describe('switchSheet', () => {
  it('records the active sheet in the draft', async () => {
    const device = await openForm({}, SECOND_SHEET);
    await enterValue(device, 'A1', 'Checked');
    switchSheet(device.services, getSheetId(1));
    await flushJournal(device.services);
    await continueLatestDraft(await restartApp(device));
    expect(getActiveSheet().name).toBe('Notes');
  });

  it('commits the text being typed to the sheet that it leaves', async () => {
    const { services } = await openForm({}, SECOND_SHEET);
    await typeText(services, 'A1', 'Checked');
    switchSheet(services, getSheetId(1));
    switchSheet(services, getSheetId(0));
    expect(readValue('A1')).toBe('Checked');
  });

  it('stays on a sheet whose typed text is rejected', async () => {
    const { services } = await openForm(
      { cells: { A1: { styleIndex: STYLE_INDEXES.date } } },
      SECOND_SHEET,
    );
    await typeText(services, 'A1', 'soon');
    switchSheet(services, getSheetId(1));
    expect(getActiveSheet().name).toBe('Site');
  });
});

describe('copyActiveSheet', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])(
    'with withoutPhotos %j activates a copy that has %i photos',
    async (withoutPhotos, expectedCount) => {
      const device = await openForm();
      await insertShots(device, 'B2', 1);
      await copyActiveSheet(device.services, { withoutPhotos });
      expect(getActiveSheet().name).toBe('Site (2)');
      expect(getPictures(getActiveSheet())).toHaveLength(expectedCount);
    },
  );
});

describe('moveActiveSheet', () => {
  it('changes nothing in a workbook whose structure is locked', async () => {
    const beforeSheetsXml = '<workbookProtection workbookPassword="CC1A" lockStructure="1"/>';
    const { services } = await openForm({}, { ...SECOND_SHEET, beforeSheetsXml });
    const [, dialog] = await Promise.all([moveActiveSheet(services, 'right'), answerDialog('OK')]);
    expect(dialog.title).toBe('This workbook is protected');
    expect(getSheetNames()).toEqual(['Site', 'Notes']);
  });
});

describe('renameActiveSheet', () => {
  it('keeps a name that a damaged sheet may refer to', async () => {
    const { services } = await openTestSession(await buildFormWithDamagedSheet());
    await Promise.all([renameActiveSheet(services, 'Yard'), answerDialog('OK')]);
    expect(getSheetNames()).toEqual(['Site', 'Notes']);
  });

  it('renames a copy although another sheet is damaged', async () => {
    const { services } = await openTestSession(await buildFormWithDamagedSheet());
    await copyActiveSheet(services, { withoutPhotos: false });
    await renameActiveSheet(services, 'Yard');
    expect(getSheetNames()).toEqual(['Site', 'Yard', 'Notes']);
  });
});

describe('deleteActiveSheet', () => {
  it.each([
    ['Cancel', ['Site', 'Notes']],
    ['Delete sheet', ['Notes']],
  ])('asks first, and %s leaves %j', async (label, expectedNames) => {
    const { services } = await openForm({}, SECOND_SHEET);
    await Promise.all([deleteActiveSheet(services), answerDialog(label)]);
    expect(getSheetNames()).toEqual(expectedNames);
  });

  it('is undone by returning to the restored sheet', async () => {
    const { services } = await openForm({}, SECOND_SHEET);
    await Promise.all([deleteActiveSheet(services), answerDialog('Delete sheet')]);
    await undoCommand(services);
    expect(getActiveSheet().name).toBe('Site');
  });

  it('names the sheet whose formula prevents the deletion', async () => {
    const { services } = await openForm(
      {},
      { sheets: [{ name: 'Totals', cells: { A1: { formula: 'Site!A1' } } }] },
    );
    const [, dialog] = await Promise.all([deleteActiveSheet(services), answerDialog('OK')]);
    expect(dialog.message).toMatch(/^“Totals” uses its cells/);
    expect(getSheetNames()).toEqual(['Site', 'Totals']);
  });

  it('keeps a sheet that a damaged sheet may refer to', async () => {
    const { services } = await openTestSession(await buildFormWithDamagedSheet());
    await Promise.all([deleteActiveSheet(services), answerDialog('OK')]);
    expect(getSheetNames()).toEqual(['Site', 'Notes']);
  });
});
