import { applyCellValue } from '@test/applyEdits';
import { listMatches, saveParts } from '@test/savedParts';
import { copySheetAt, deleteSheetAt, pasteIntoSheet } from '@test/workbookEdits';
import { buildWorkbook } from '@test/workbooks';

import type { Workbook } from '@/workbook/workbook';

/** "Client" is in A1 of the first sheet. "Gate" is in B1 of both sheets. */
const buildStringWorkbook = (): Promise<Workbook> =>
  buildWorkbook({
    sheets: [
      { rowsXml: '<row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" t="s"><v>1</v></c></row>' },
      { rowsXml: "<row><c><v>0</v></c><c t='s' s='0'>\n <v> 1 </v></c></row>" },
    ],
    sharedStringsXml: '<si><t>Client</t></si><si><t>Gate</t></si>',
  });

const saveStrings = async (workbook: Workbook): Promise<(string | undefined)[]> =>
  listMatches((await saveParts(workbook))['xl/sharedStrings.xml'], /<t\/?>(\w*)/g);

it('erases the text of an overwritten cell from the file', async () => {
  expect(await saveStrings(applyCellValue(await buildStringWorkbook(), 'A1', 7))).toEqual([
    '',
    'Gate',
  ]);
});

it('erases the text that only a deleted sheet used', async () => {
  expect(await saveStrings(deleteSheetAt(await buildStringWorkbook(), 0))).toEqual(['', 'Gate']);
});

it.each([
  ['another sheet', (workbook: Workbook) => applyCellValue(workbook, 'B1', 7)],
  ['a copied sheet', (workbook: Workbook) => deleteSheetAt(copySheetAt(workbook, 0), 0)],
  [
    'a pasted cell',
    (workbook: Workbook) => applyCellValue(pasteIntoSheet(workbook, 'A1', 'A9'), 'A1', 7),
  ],
])('keeps text that %s still uses', async (_, editWorkbook) => {
  expect(await saveStrings(editWorkbook(await buildStringWorkbook()))).toEqual(['Client', 'Gate']);
});
