import clamp from 'lodash/clamp';
import without from 'lodash/without';

import { yieldWhenDue } from '@/helpers/task';
import { skipIfUnreadable } from '@/workbook/fileErrors';
import { BYTES_PER_MEGABYTE } from '@/workbook/limits';

import { parseBoolean } from '../../xml/query';
import { readAttribute, replaceAttributeValues, withAttributes } from '../markup/attributes';
import { listStartTags, replaceStartTags, withContent } from '../markup/elements';
import { listDeletedTabs, type SaveContext } from '../saveContext';
import type { SheetPart } from '../sheet/SheetPart';
import { isSheetListChanged } from './sheetList';

/** A phone takes about a second to rewrite a part of this size. */
const MAX_REWRITE_BYTES = 2 * BYTES_PER_MEGABYTE;

/** Selecting a tab does not justify rewriting a large part, or a legacy dialog or macro sheet. */
const mayRewrite = ({ source }: SaveContext, sheetPart: SheetPart): boolean => {
  const { uncompressedSize } = source.zipPackage.getEntry(sheetPart.sourcePath);
  const isLegacy = ['dialogsheet', 'macrosheet'].includes(sheetPart.source.kind);
  return sheetPart.isChanged || (!isLegacy && uncompressedSize <= MAX_REWRITE_BYTES);
};

/** `sheetViews` is near the start of a sheet part, so the rest is not inflated. */
const listSelectedSheets = async (
  { source }: SaveContext,
  sheetParts: readonly SheetPart[],
): Promise<SheetPart[]> => {
  const selectedSheets: SheetPart[] = [];
  for (const sheetPart of sheetParts) {
    const xml = await skipIfUnreadable(source.zipPackage.readTextStart(sheetPart.sourcePath));
    const [view] = listStartTags(xml ?? '', 'sheetView');
    if (view && parseBoolean(readAttribute(view, 'tabSelected') ?? ''))
      selectedSheets.push(sheetPart);
    await yieldWhenDue();
  }
  return selectedSheets;
};

const setTabSelected = async (sheetPart: SheetPart, isSelected: boolean): Promise<void> => {
  const tabSelected = isSelected ? 1 : undefined;
  (await sheetPart.openEditor())?.editSections('sheetViews', (xml) =>
    replaceStartTags(xml, 'sheetView', (tag) => withAttributes(tag, { tabSelected })),
  );
};

/**
 * Excel groups the active sheet with all selected ones, and repeats each edit on the whole
 * group.
 */
const selectSingleTab = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  activeSheet: SheetPart,
): Promise<void> => {
  const selectedSheets = await listSelectedSheets(context, sheetParts);
  for (const sheetPart of without(selectedSheets, activeSheet)) {
    await setTabSelected(sheetPart, false);
  }
  if (!selectedSheets.includes(activeSheet) && mayRewrite(context, activeSheet)) {
    await setTabSelected(activeSheet, true);
  }
};

const writeWorkbookViews = (
  { workbook, source, workbookEditor }: SaveContext,
  activeSheet: SheetPart,
): void => {
  const activeTab = workbook.sheets.indexOf(activeSheet.sheet);
  const editView = (tag: string): string => {
    const firstSource = source.sheets[Number(readAttribute(tag, 'firstSheet'))];
    const firstIndex = workbook.sheets.findIndex(({ id }) => id === firstSource?.id);
    const firstSheet = clamp(firstIndex, 0, activeTab);
    return withAttributes(tag, { firstSheet: firstSheet || undefined, activeTab });
  };
  workbookEditor.upsertSection('bookViews', (xml) =>
    listStartTags(xml, 'workbookView').length > 0
      ? replaceStartTags(xml, 'workbookView', editView)
      : withContent(xml, editView(`<${workbookEditor.prefix}workbookView/>`)),
  );
};

/** A custom view names its active sheet by `sheetId`, which must not be that of a deleted sheet. */
const writeCustomViews = (context: SaveContext, activeSheet: SheetPart): void => {
  const deletedTabIds = listDeletedTabs(context).map(({ tabId }) => tabId);
  const mapTabId = (text: string): string =>
    deletedTabIds.includes(Number(text)) ? String(activeSheet.tabId) : text;
  context.workbookEditor.editSections('customWorkbookViews', (xml) =>
    replaceAttributeValues(xml, 'customWorkbookView', /^activeSheetId$/, mapTabId),
  );
};

const findOriginalActiveSheet = (
  { source, workbookEditor }: SaveContext,
  sheetParts: readonly SheetPart[],
): SheetPart | undefined => {
  const [view] = listStartTags(workbookEditor.getSections('bookViews'), 'workbookView');
  const activeSource = source.sheets[Number((view && readAttribute(view, 'activeTab')) ?? 0)];
  return sheetParts.find(({ sheet }) => sheet.id === activeSource?.id && !activeSource.isHidden);
};

/** The file keeps its active sheet when that sheet may not be rewritten to deselect it. */
export const writeActiveTab = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  activeSheetId: string,
): Promise<void> => {
  const originalSheet = findOriginalActiveSheet(context, sheetParts);
  const activeSheet =
    originalSheet && !mayRewrite(context, originalSheet)
      ? originalSheet
      : sheetParts.find(({ sheet }) => sheet.id === activeSheetId);
  if (!activeSheet) throw new Error(`activeSheetId ${activeSheetId} is not in workbook.sheets`);
  if (activeSheet === originalSheet && !isSheetListChanged(context.workbook)) return;
  await selectSingleTab(context, sheetParts, activeSheet);
  writeWorkbookViews(context, activeSheet);
  writeCustomViews(context, activeSheet);
};
