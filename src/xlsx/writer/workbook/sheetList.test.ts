import { applyCellValue } from '@test/applyEdits';
import { readFixture } from '@test/fixtures';
import { buildPivotWorkbook } from '@test/linkedWorkbooks';
import {
  listChangedPaths,
  listMatches,
  type Parts,
  saveParts,
  WORKBOOK_PATH,
} from '@test/savedParts';
import { copySheetAt, deleteSheetAt, moveSheetAt, renameSheetAt } from '@test/workbookEdits';
import { buildWorkbook, loadWorkbook } from '@test/workbooks';

const SELECTED_SHEET = { beforeDataXml: '<sheetViews><sheetView tabSelected="1"/></sheetViews>' };
const UNSELECTED_SHEET = { beforeDataXml: '<sheetViews><sheetView/></sheetViews>' };
const PRINT_AREAS = {
  sheets: [{}, {}],
  afterSheetsXml:
    '<definedNames><definedName name="_xlnm.Print_Area" localSheetId="1">Sheet2!$A$1</definedName></definedNames>',
};

const listSelectedPaths = (parts: Parts): string[] =>
  Object.keys(parts).filter((path) => parts[path]?.includes('tabSelected'));

it('lists a copy with a new sheetId and its own relationship', async () => {
  const saved = await saveParts(moveSheetAt(copySheetAt(await buildWorkbook(), 0), 1, 'left'));
  expect(saved[WORKBOOK_PATH]).toContain(
    '<sheets><sheet name="Sheet1 (2)" sheetId="2" r:id="rId4"/><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>',
  );
});

it('keeps a print area with its sheet when the sheet moves', async () => {
  const saved = await saveParts(moveSheetAt(await buildWorkbook(PRINT_AREAS), 1, 'left'));
  expect(saved[WORKBOOK_PATH]).toContain('localSheetId="0">Sheet2!$A$1<');
});

it('removes definedNames with the last name of a deleted sheet', async () => {
  const saved = await saveParts(deleteSheetAt(await buildWorkbook(PRINT_AREAS), 1));
  expect(saved[WORKBOOK_PATH]).not.toContain('definedName');
});

it('removes the pivot and slicer caches of a deleted sheet', async () => {
  const saved = await saveParts(deleteSheetAt(await buildPivotWorkbook(), 1));
  expect(JSON.stringify(saved)).not.toMatch(/pivot|slicer|extLst|definedName/i);
});

it('keeps the pivot cache that a copy still uses', async () => {
  const saved = await saveParts(deleteSheetAt(copySheetAt(await buildPivotWorkbook(), 1), 1));
  expect(saved[WORKBOOK_PATH]).toContain('<pivotCache cacheId="1" r:id="rIdPivot"/>');
  expect(saved).toHaveProperty(['xl/pivotCache1.xml']);
});

it('lists the current sheets and print areas in the document properties', async () => {
  const copied = copySheetAt(await loadWorkbook(readFixture('daily_report.xlsx')), 0);
  const workbook = renameSheetAt(renameSheetAt(copied, 0, 'Monday'), 1, 'Tuesday');
  expect(
    listMatches((await saveParts(workbook))['docProps/app.xml'], /<vt:\w+>([^<]+)/g).join(),
  ).toBe(
    'Worksheets,3,Named Ranges,3,Monday,Tuesday,Totals,Monday!Print_Area,Tuesday!Print_Area,Totals!Print_Area',
  );
});

describe('the active sheet', () => {
  it('is the only selected sheet', async () => {
    const workbook = await buildWorkbook({
      sheets: [SELECTED_SHEET, SELECTED_SHEET, UNSELECTED_SHEET],
    });
    const saved = await saveParts(copySheetAt(workbook, 0), 3);
    expect(listSelectedPaths(saved)).toEqual(['xl/worksheets/sheet3.xml']);
    expect(saved[WORKBOOK_PATH]).toContain(
      '<bookViews><workbookView activeTab="3"/></bookViews><sheets>',
    );
  });

  it('replaces a deleted sheet in every view', async () => {
    const workbook = await buildWorkbook({
      sheets: [UNSELECTED_SHEET, SELECTED_SHEET],
      beforeSheetsXml: '<bookViews><workbookView firstSheet="1" activeTab="1"/></bookViews>',
      afterSheetsXml:
        '<customWorkbookViews><customWorkbookView activeSheetId="2"/></customWorkbookViews>',
    });
    const xml = (await saveParts(deleteSheetAt(workbook, 1)))[WORKBOOK_PATH];
    expect(xml).toMatch(/<workbookView activeTab="0"\/>.*activeSheetId="1"/);
  });

  it('stays the same when switching would rewrite a large sheet', async () => {
    const largeSheet = { ...SELECTED_SHEET, afterDataXml: ' '.repeat(3_000_000) };
    const workbook = await buildWorkbook({ sheets: [largeSheet, UNSELECTED_SHEET] });
    expect(await listChangedPaths(applyCellValue(workbook, 'A1', 7, 1), 1)).toEqual([
      'xl/worksheets/sheet2.xml',
    ]);
  });
});

it('keeps a custom view whose active sheet was already missing', async () => {
  const afterSheetsXml =
    '<customWorkbookViews><customWorkbookView activeSheetId="5"/></customWorkbookViews>';
  const saved = await saveParts(copySheetAt(await buildWorkbook({ afterSheetsXml }), 0));
  expect(saved[WORKBOOK_PATH]).toContain(afterSheetsXml);
});
