import { findReferringSheet } from '@/workbook/formulas/findReferringSheet';
import { findSheetByOriginalName, translateFormula } from '@/workbook/formulas/translateFormula';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { WORKBOOK_NAME_PREFIX } from './copy/definedNames';
import { listTableIds } from './copy/tables';
import { listAttributeValues } from './markup/attributes';
import { listDataSources } from './references/dataSources';
import { replacePartFormulas } from './references/partFormulas';
import { createSaveContext, getOriginalTab, type SaveContext } from './saveContext';
import { openOriginalPart } from './sheet/SheetPart';
import { listPivotCachePaths, listSlicerCaches } from './workbook/caches';

const listPartFormulas = async (context: SaveContext, sheet: Sheet): Promise<string[]> => {
  const formulas = new Set<string>();
  const sheetPart = openOriginalPart(context, sheet);
  if (!sheetPart) return [];
  await replacePartFormulas(sheetPart, (text) => {
    formulas.add(text.replace(WORKBOOK_NAME_PREFIX, ''));
    return text;
  });
  return [...formulas];
};

/** Whether the table or defined name `rangeName` needs the sheet `sheetId`. */
const isRangeOnSheet = (workbook: Workbook, rangeName: string, sheetId: string): boolean => {
  const definedName = workbook.source.definedNames.find(
    ({ name }) => name.toLowerCase() === rangeName.toLowerCase(),
  );
  const formula = { text: definedName?.formula ?? rangeName };
  const remainder = { ...workbook, sheets: workbook.sheets.filter(({ id }) => id !== sheetId) };
  return translateFormula(remainder, null, formula) !== translateFormula(workbook, null, formula);
};

/** A pivot cache belongs to the workbook, so a copied pivot table still reads the source sheet. */
const hasPivotSourceOn = async (
  context: SaveContext,
  sheetPath: string,
  sheetId: string,
): Promise<boolean> => {
  const { workbook, output } = context;
  const cachePaths = await listPivotCachePaths(context, [sheetPath]);
  const cacheXmls = await Promise.all(cachePaths.map((path) => output.readText(path)));
  return cacheXmls
    .flatMap(listDataSources)
    .some(({ sheetName, rangeName }) =>
      sheetName
        ? findSheetByOriginalName(workbook, null, sheetName)?.id === sheetId
        : isRangeOnSheet(workbook, rangeName, sheetId),
    );
};

/** Whether a slicer or timeline filters a pivot table or a table of the sheet `sheetId`. */
const hasSlicerFor = async (
  context: SaveContext,
  sheetPath: string,
  sheetId: string,
): Promise<boolean> => {
  const tab = context.originalTabs.get(sheetId);
  const xml = (await listSlicerCaches(context, [sheetPath])).map((cache) => cache.xml).join('');
  if (!tab?.path || !xml) return false;
  const tableIds = await listTableIds(context.output, [tab.path]);
  return (
    listAttributeValues(xml, 'pivotTable', 'tabId').includes(String(tab.tabId)) ||
    listAttributeValues(xml, 'tableSlicerCache', 'tableId').some((id) =>
      tableIds.includes(Number(id)),
    )
  );
};

/**
 * The name of another sheet that deleting the sheet `sheetId` would break, through a formula,
 * validation, conditional format, chart, control, pivot table or slicer. Null when there is none.
 */
export const findSheetReferrer = async (
  workbook: Workbook,
  sheetId: string,
): Promise<string | null> => {
  const context = await createSaveContext(workbook);
  for (const { id, name, source } of workbook.sheets) {
    const { path } = getOriginalTab(context, source.id);
    if (id === sheetId || !path) continue;
    if (await hasPivotSourceOn(context, path, sheetId)) return name;
    // A copy has no slicers.
    if (id === source.id && (await hasSlicerFor(context, path, sheetId))) return name;
  }
  const sheet = await findReferringSheet(workbook, sheetId, (otherSheet) =>
    listPartFormulas(context, otherSheet),
  );
  return sheet?.name ?? null;
};
