/**
 * The files in `fixtures/version1` are what release 1.0.0 stores on a phone. Never regenerate them:
 * a change of format needs a new version, a migration and a new fixture directory.
 */
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import ExcelJS from 'exceljs';

import { saveAsNew } from '@/actions/save/saveAsNew';
import { useDialogStore } from '@/stores/dialog.store';
import { getPhotoQueue } from '@/stores/photoQueue.store';
import { useRecentFilesStore } from '@/stores/recentFiles.store';
import { useSettingsStore } from '@/stores/settings.store';

import { getFixturePath, readFixture } from './fixtures';
import { confirmKeepRatio } from './photoSession';
import { readSavedPhotos } from './savedPhotos';
import { continueLatestDraft, getLatestDraft, restartApp } from './session';
import type { TestDevice } from './testDevice';

const storeFixtureValue = (name: string): Promise<void> =>
  AsyncStorage.setItem(
    `cellshot.${name}`,
    new TextDecoder().decode(readFixture(`version1/${name}.json`)),
  );

const startWithDraftFixture = (): Promise<TestDevice> => {
  const entries = readdirSync(getFixturePath('version1/draft'), {
    recursive: true,
    encoding: 'utf8',
  })
    .map((name) => name.replaceAll(path.sep, '/'))
    .filter((name) => statSync(getFixturePath(`version1/draft/${name}`)).isFile())
    .map((name) => [`storage/drafts/d1/${name}`, readFixture(`version1/draft/${name}`)] as const);
  return restartApp({ files: new Map(entries) });
};

describe('version 1', () => {
  it('settings are read', async () => {
    await storeFixtureValue('settings');

    await useSettingsStore.persist.rehydrate();

    expect(useSettingsStore.getState()).toMatchObject({
      photoMaxSide: 1024,
      lastPhotoSize: { sizeMode: 'custom', customWidth: 320, customHeight: 240 },
      saveDirectory: { displayName: 'Documents' },
    });
  });

  it('recent files are read', async () => {
    await storeFixtureValue('recentFiles');

    await restartApp({ files: new Map() });

    expect(useRecentFilesStore.getState().recentFiles).toMatchObject([
      { displayName: 'Daily report.xlsx', access: 'writable', sizeBytes: 102_400 },
      { displayName: 'Asset register.xlsx', access: 'readOnly' },
      { displayName: 'Block C facade.xlsx', access: 'needsDirectory' },
      { displayName: 'Playground audit.xlsx', access: 'attachment' },
      { displayName: 'Harbour yard.xlsx', access: 'sample' },
    ]);
  });
});

describe('a version 1 draft', () => {
  it('is offered with its unsaved photos', async () => {
    await startWithDraftFixture();

    expect(getLatestDraft()).toMatchObject({
      photoCount: 3,
      saveTarget: { displayName: 'report.xlsx' },
    });
  });

  it('is read without a warning about lost records', async () => {
    await continueLatestDraft(await startWithDraftFixture());

    expect(useDialogStore.getState().pendingDialogs).toEqual([]);
  });

  it('continues in the camera with its queue', async () => {
    expect(await continueLatestDraft(await startWithDraftFixture())).toBe('camera');
    expect(getPhotoQueue()).toMatchObject({ currentTargetIndex: 4, skippedTargetIndexes: [3] });
  });
});

describe('the file saved from a version 1 draft', () => {
  let savedBytes: Uint8Array;
  let savedWorkbook: ExcelJS.Workbook;

  beforeEach(async () => {
    const device = await startWithDraftFixture();
    await continueLatestDraft(device);
    await confirmKeepRatio(device);
    await saveAsNew(device.services, 'r1');
    savedBytes = device.files.get('Documents/r1.xlsx') ?? new Uint8Array();
    savedWorkbook = await new ExcelJS.Workbook().xlsx.load(new Uint8Array(savedBytes).buffer);
  });

  const getSavedCell = (reference: string, sheetName = 'Totals'): ExcelJS.Cell | undefined =>
    savedWorkbook.getWorksheet(sheetName)?.getCell(reference);

  it('has the copied, renamed and moved sheet, and not the deleted one', () => {
    expect(savedWorkbook.worksheets.map(({ name }) => name)).toEqual(['8 Jan', '7 Jan', 'Totals']);
  });

  it('has the typed values, except the undone one', () => {
    expect(getSavedCell('S5', '8 Jan')?.value).toBe(30);
    expect(getSavedCell('A3')?.value).toBe('Süd 🏗️\n"roof"');
    expect(getSavedCell('A4')?.value).toBeNull();
  });

  it('has the pasted formula', () => {
    expect(getSavedCell('Z23')?.formula).toBe('SUM(Z20:Z22)');
  });

  it('has the formats and borders', () => {
    expect(getSavedCell('A3')?.style).toMatchObject({
      font: { bold: true, color: { argb: 'FFC00000' } },
      fill: { fgColor: { argb: 'FFFFFF00' } },
      alignment: { wrapText: true },
      border: { top: { style: 'thick' } },
    });
  });

  it('has the added merge and not the removed one', () => {
    expect(getSavedCell('B7')?.master.address).toBe('A6');
    expect(getSavedCell('A4', '8 Jan')?.isMerged).toBe(false);
  });

  it('has the row height and the column width', () => {
    const sheet = savedWorkbook.getWorksheet('Totals');

    // 120 px by 140 px, where a digit of the default font, Arial 11, is 8 px wide.
    expect([sheet?.getRow(2).height, sheet?.getColumn('D').width]).toEqual([90, 17.5]);
  });

  it('has the logo only on the sheet where it was not deleted', () => {
    const imageCounts = ['7 Jan', '8 Jan'].map(
      (name) => savedWorkbook.getWorksheet(name)?.getImages().length,
    );

    expect(imageCounts).toEqual([2, 1]);
  });

  it('has the inserted photo, and the queued ones swapped and rotated', async () => {
    expect(await readSavedPhotos(savedBytes, 'Totals')).toMatchObject([
      { reference: 'D2', grayLevel: 8 },
      { reference: 'D3', grayLevel: 16, pixelSize: [40, 30] },
      { reference: 'D4', grayLevel: 12, pixelSize: [30, 40] },
    ]);
  });
});
