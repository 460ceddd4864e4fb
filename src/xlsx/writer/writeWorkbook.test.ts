import { applyCellValue } from '@test/applyEdits';
import { buildXlsx, ROOT_NAMESPACES } from '@test/buildXlsx';
import { addPhotos } from '@test/commands';
import { readFixture } from '@test/fixtures';
import { listChangedPaths, readParts, saveParts, saveSheetXml, SHEET_PATH } from '@test/savedParts';
import { editRanges, renameSheetAt } from '@test/workbookEdits';
import { buildWorkbook, getSheetAt, loadWorkbook } from '@test/workbooks';
import mapValues from 'lodash/mapValues';

import { TaskCanceledError } from '@/helpers/task';
import { mergeCells } from '@/workbook/commands/mergeCells';
import { resizeCells } from '@/workbook/commands/resizeCells';

import { readWorkbook } from '../readWorkbook';
import { writeWorkbook } from './writeWorkbook';

it('saves identical parts without edits, whichever sheet is active', async () => {
  const bytes = readFixture('daily_report.xlsx');
  const { workbook } = await readWorkbook(bytes);
  expect(await saveParts(workbook, 1)).toEqual(await readParts(bytes));
});

it('rewrites only the part of the edited sheet', async () => {
  const workbook = await buildWorkbook({ sheets: [{}, {}] });
  expect(await listChangedPaths(applyCellValue(workbook, 'A1', 'Gate'))).toEqual([SHEET_PATH]);
});

it('saves the same parts a second time', async () => {
  const original = await loadWorkbook(readFixture('daily_report.xlsx'));
  const workbook = addPhotos(renameSheetAt(original, 0, '8 Jan'), 'A10:L18');
  expect(await saveParts(workbook)).toEqual(await saveParts(workbook));
});

it('uses the namespace prefix of the sheet for new elements', async () => {
  const parts = { [SHEET_PATH]: '<x:worksheet xmlns:x="urn:main"><x:sheetData/></x:worksheet>' };
  const typed = applyCellValue(await buildWorkbook({ parts }), 'A1', 'Gate');
  const resized = editRanges(resizeCells, typed, 'A1', { width: 140 });
  const xml = await saveSheetXml(addPhotos(editRanges(mergeCells, resized, 'B1:C1'), 'A2'));
  expect(xml?.match(/(?<=<)\w[\w:]*/g)?.join(' ')).toBe(
    'x:worksheet x:cols x:col x:sheetData x:row x:c x:is x:t x:mergeCells x:mergeCell x:drawing',
  );
});

it('adds no transitional namespace to a strict workbook', async () => {
  const transitionalPattern = /http:\/\/schemas\.openxmlformats\.org\/(?!package)(\w+)\/2006/g;
  const parts = mapValues(await readParts(await buildXlsx()), (xml = '') =>
    xml.replace(transitionalPattern, 'http://purl.oclc.org/ooxml/$1'),
  );
  const saved = await saveParts(addPhotos(await buildWorkbook({ parts }), 'B2'));
  expect(saved['xl/drawings/drawing1.xml']).toContain('http://purl.oclc.org/ooxml/drawingml/main');
  expect(Object.values(saved).join('')).not.toMatch(transitionalPattern);
});

it('declares UTF-8 in a rewritten UTF-16 part', async () => {
  const xml = `\ufeff<?xml version="1.0" encoding="utf-16"?><worksheet ${ROOT_NAMESPACES}><sheetData/></worksheet>`;
  const workbook = await buildWorkbook({ parts: { [SHEET_PATH]: Buffer.from(xml, 'utf16le') } });
  expect(await saveSheetXml(applyCellValue(workbook, 'A1', 'Tür'))).toMatch(
    /^<\?xml version="1.0" encoding="UTF-8"\?>.*Tür/,
  );
});

it('keeps the bytes of a damaged sheet while it saves edits to another', async () => {
  const damagedXml = '<worksheet><sheetData><row><c><f>Sheet1!A1';
  const parts = { 'xl/worksheets/sheet2.xml': damagedXml };
  const { workbook } = await readWorkbook(await buildXlsx({ sheets: [{}, {}], parts }));
  await getSheetAt(workbook).source.load();
  const saved = await saveParts(applyCellValue(renameSheetAt(workbook, 0, 'Site'), 'A1', 7));
  expect(saved[SHEET_PATH]).toContain('<v>7</v>');
  expect(saved).toMatchObject(parts);
});

it('writes nothing after its signal is aborted', async () => {
  const workbook = applyCellValue(await buildWorkbook(), 'A1', 7);
  const writeChunk = jest.fn();
  const options = { activeSheetId: 'sheet-0', readPhoto: jest.fn(), writeChunk };
  await expect(
    writeWorkbook(workbook, { ...options, signal: AbortSignal.abort() }),
  ).rejects.toThrow(TaskCanceledError);
  expect(writeChunk).not.toHaveBeenCalled();
});
