import { listChangedPaths, saveParts, SHEET_PATH } from '@test/savedParts';
import { readFirstSheet } from '@test/savedText';
import { saveWorkbook } from '@test/saveWorkbook';
import { editRanges } from '@test/workbookEdits';
import { buildWorkbook } from '@test/workbooks';
import type { Style } from 'exceljs';

import { applyBorders } from '@/workbook/commands/applyBorders';
import { formatCells } from '@/workbook/commands/formatCells';
import { CellFormatLimitError } from '@/workbook/fileErrors';
import type { Workbook } from '@/workbook/workbook';

const STYLES_PATH = 'xl/styles.xml';

/** A1 is a centered, unlocked percentage in italic Arial, with a dotted left border. */
const buildStyledWorkbook = (): Promise<Workbook> =>
  buildWorkbook({
    sheets: [{ cells: { A1: { value: 1, styleIndex: 1 } } }],
    stylesXml:
      '<fonts><font><sz val="11"/></font><font><i/><color theme="4"/><name val="Arial"/></font></fonts>' +
      '<borders><border/><border><left style="dotted"/><diagonal/></border></borders>' +
      '<cellXfs><xf/><xf numFmtId="9" fontId="1" borderId="1"><alignment horizontal="center"/><protection locked="0"/></xf></cellXfs>',
  });

const readSavedStyle = async (workbook: Workbook): Promise<Partial<Style>> =>
  (await readFirstSheet(await saveWorkbook(workbook))).getCell('A1').style;

it('keeps every other property of a cell that is made bold and wrapped', async () => {
  const workbook = editRanges(formatCells, await buildStyledWorkbook(), 'A1', {
    bold: true,
    wrap: true,
  });
  expect(await readSavedStyle(workbook)).toMatchObject({
    numFmt: '0%',
    font: { bold: true, italic: true, name: 'Arial', color: { theme: 4 } },
    border: { left: { style: 'dotted' } },
    alignment: { horizontal: 'center', wrapText: true },
    protection: { locked: false },
  });
});

it('writes text and fill colors', async () => {
  const colors = { fontColor: '#FF0000', fillColor: '#FFFF00' };
  expect(
    await readSavedStyle(editRanges(formatCells, await buildStyledWorkbook(), 'A1', colors)),
  ).toMatchObject({
    font: { color: { argb: 'FFFF0000' } },
    fill: { pattern: 'solid', fgColor: { argb: 'FFFFFF00' } },
  });
});

it('adds a border edge in schema order', async () => {
  const workbook = editRanges(applyBorders, await buildStyledWorkbook(), 'A1', 'top', 'thick');
  expect((await saveParts(workbook))[STYLES_PATH]).toContain(
    '<border><left style="dotted"/><top style="thick"><color rgb="FF000000"/></top><diagonal/></border>',
  );
});

it('appends one record for all cells of the same format', async () => {
  const workbook = editRanges(formatCells, await buildWorkbook(), 'A1:J10', { bold: true });
  expect((await saveParts(workbook))[STYLES_PATH]).toMatch(
    /<fonts count="2">.*<cellXfs count="2">/,
  );
});

it('reuses an equal record, however it is spelled', async () => {
  const workbook = await buildWorkbook({
    stylesXml:
      '<fonts><font/><font>\n <b></b>\n</font></fonts><fills><fill/><fill/></fills><borders><border/></borders>' +
      '<cellXfs><xf fontId="0"/><xf applyFont="1" fontId="1" /></cellXfs>',
  });
  expect(await listChangedPaths(editRanges(formatCells, workbook, 'A1', { bold: true }))).toEqual([
    SHEET_PATH,
  ]);
});

it('never gives a new fill the reserved index 1', async () => {
  const workbook = await buildWorkbook({ stylesXml: '<fills><fill/></fills>' });
  const saved = await saveParts(editRanges(formatCells, workbook, 'A1', { fillColor: '#FFFF00' }));
  expect(saved[STYLES_PATH]).toMatch(/"gray125".*"solid".*fillId="2"/);
});

it('does not reuse an equal fill that is stored at the reserved index 1', async () => {
  const workbook = await buildWorkbook({
    stylesXml:
      '<fills><fill/><fill><patternFill patternType="solid"><fgColor rgb="FFFFFF00"/><bgColor indexed="64"/></patternFill></fill></fills>',
  });
  const saved = await saveParts(editRanges(formatCells, workbook, 'A1', { fillColor: '#FFFF00' }));
  expect(saved[STYLES_PATH]).toContain('fillId="2"');
});

it('adds the styles part to a file that has none', async () => {
  const workbook = await buildWorkbook({ parts: { [STYLES_PATH]: null } });
  expect(
    await readSavedStyle(editRanges(formatCells, workbook, 'A1', { bold: true })),
  ).toMatchObject({
    font: { bold: true, name: 'Calibri', size: 11 },
  });
});

it('does not give a new font an index that other cells already refer to', async () => {
  const workbook = await buildWorkbook({
    stylesXml: '<fonts><font><sz val="10"/></font></fonts><cellXfs><xf/><xf fontId="1"/></cellXfs>',
  });
  const saved = await saveParts(editRanges(formatCells, workbook, 'A1', { bold: true }));
  expect(saved[STYLES_PATH]).toContain('</font><font/><font><b/><sz val="10"/></font></fonts>');
});

it('rejects a save that needs more than 65,490 cell formats', async () => {
  const workbook = await buildWorkbook({
    stylesXml: `<cellXfs>${'<xf/>'.repeat(65_490)}</cellXfs>`,
  });
  await expect(
    saveWorkbook(editRanges(formatCells, workbook, 'A1', { bold: true })),
  ).rejects.toThrow(CellFormatLimitError);
});
